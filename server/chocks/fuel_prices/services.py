from datetime import datetime, timedelta
from typing import Any

from django.conf import settings
from django.db import transaction
from django.db.models import Max, prefetch_related_objects
from django.utils import timezone
from django.utils.module_loading import import_string

from chocks.core.errors import ApiError
from chocks.core.geo import Coordinates
from chocks.core.proximity import compute_bounds, list_within_radius
from chocks.core.sources import SourceError
from chocks.core.units import NM_PER_STATUTE_MILE
from chocks.fuel_prices.fuel_finder import FuelFinder
from chocks.fuel_prices.models import Forecourt, FuelImport, FuelPrice

FULL_IMPORT_INTERVAL = timedelta(days=1)
INCREMENTAL_OVERLAP = timedelta(minutes=30)
MAX_IMPORT_AGE = timedelta(hours=1)
SEARCH_RADIUS_NM = 15 * NM_PER_STATUTE_MILE
MAX_FORECOURT_COUNT = 12


class FuelPricesUnavailableError(ApiError):
    status_code = 503
    default_code = "fuel_prices_unavailable"
    default_detail = "No Fuel Finder import has succeeded in the last hour."


def get_fuel_price_source() -> FuelFinder:
    return import_string(settings.FUEL_PRICE_SOURCE)()


def get_last_import_time() -> datetime | None:
    return FuelImport.objects.aggregate(latest=Max("started_at"))["latest"]


def store_changes(forecourts: list[Forecourt], prices: list[FuelPrice]) -> None:
    Forecourt.objects.bulk_create(
        {forecourt.id: forecourt for forecourt in forecourts}.values(),
        batch_size=2000,
        update_conflicts=True,
        unique_fields=["id"],
        update_fields=["name", "address", "latitude", "longitude", "is_closed"],
    )
    known_ids = set(Forecourt.objects.values_list("id", flat=True))
    unique_prices = {(price.forecourt_id, price.grade): price for price in prices}
    FuelPrice.objects.bulk_create(
        [price for price in unique_prices.values() if price.forecourt_id in known_ids],
        batch_size=2000,
        update_conflicts=True,
        unique_fields=["forecourt", "grade"],
        update_fields=["pence_per_litre", "updated_at"],
    )


def import_fuel_prices() -> None:
    """Import the latest changes. These omit removals, so everything is replaced once a day."""
    now = timezone.now()
    last_import_time = get_last_import_time()
    recent_imports = FuelImport.objects.filter(started_at__gt=now - FULL_IMPORT_INTERVAL)
    since = None
    if last_import_time and recent_imports.filter(is_full=True).exists():
        since = last_import_time - INCREMENTAL_OVERLAP
    is_full = since is None

    forecourts, prices = get_fuel_price_source().fetch_changes(since)
    if is_full and not (forecourts and prices):
        raise SourceError("The full Fuel Finder download has no forecourts or no prices.")
    with transaction.atomic():
        if is_full:
            Forecourt.objects.all().delete()
        store_changes(forecourts, prices)
        FuelImport.objects.update_or_create(is_full=is_full, defaults={"started_at": now})


def get_nearby_prices(position: Coordinates) -> dict[str, Any]:
    checked_at = get_last_import_time()
    if checked_at is None or timezone.now() - checked_at > MAX_IMPORT_AGE:
        raise FuelPricesUnavailableError
    candidates = Forecourt.objects.filter(
        compute_bounds(position, SEARCH_RADIUS_NM).build_filter(),
        is_closed=False,
        prices__isnull=False,
    ).distinct()
    forecourts = list_within_radius(candidates, position, SEARCH_RADIUS_NM)[:MAX_FORECOURT_COUNT]
    prefetch_related_objects(forecourts, "prices")
    return {
        "is_sample": get_fuel_price_source().is_sample,
        "checked_at": checked_at,
        "forecourts": forecourts,
    }
