from datetime import timedelta
from decimal import Decimal

import httpx
import pytest
from django.core.cache import cache

from chocks.fuel_prices.models import Forecourt, FuelPrice
from chocks.fuel_prices.tasks import LOCK_KEY, refresh_fuel_prices


@pytest.fixture
def imported_service(service):
    """The service after a full import of one forecourt, with no further records."""
    service.add_forecourt()
    refresh_fuel_prices()
    service.records.clear()
    return service


def test_status_404_ends_paging(service):
    service.add_forecourt("First")
    service.add_forecourt("Second")

    refresh_fuel_prices()

    assert FuelPrice.objects.count() == 2


def test_repeated_forecourt_is_stored_once(service):
    service.add_forecourt()
    service.add_forecourt()

    refresh_fuel_prices()

    assert FuelPrice.objects.count() == 1


def test_token_is_reused(imported_service):
    refresh_fuel_prices()

    assert imported_service.token_route.call_count == 1


def test_expired_token_is_renewed(imported_service):
    imported_service.valid_token = None
    imported_service.add_forecourt(price=159.9)

    refresh_fuel_prices()

    assert FuelPrice.objects.get().pence_per_litre == Decimal("159.9")


def test_persistent_403_is_retried_only_once(service):
    service.batch_route.side_effect = lambda request: httpx.Response(403)

    refresh_fuel_prices()

    assert service.batch_route.call_count == 2


def test_later_import_requests_an_overlapping_window(imported_service):
    refresh_fuel_prices()

    params = imported_service.batch_route.calls.last.request.url.params
    assert params["effective-start-timestamp"] == "2027-01-08 11:30:00"


def test_status_404_for_changes_confirms_the_prices(imported_service, fetch_prices, time_machine):
    time_machine.shift(timedelta(minutes=5))

    refresh_fuel_prices()

    assert fetch_prices()["checkedAt"] == "2027-01-08T12:05:00Z"


def test_daily_import_removes_delisted_forecourts(imported_service, time_machine):
    imported_service.add_forecourt("Hilltop")
    time_machine.shift(timedelta(days=1))

    refresh_fuel_prices()

    assert Forecourt.objects.get().name == "Hilltop"


def test_empty_daily_import_removes_nothing(imported_service, time_machine):
    time_machine.shift(timedelta(days=1))

    refresh_fuel_prices()

    assert Forecourt.objects.get().name == "Crossways"


@pytest.mark.parametrize(
    "failure", [httpx.Response(429), httpx.Response(504), httpx.Response(200, json={"error": 1})]
)
def test_failure_in_a_later_batch_changes_nothing(imported_service, time_machine, failure):
    imported_service.add_forecourt("Hilltop")
    imported_service.failure = failure
    time_machine.shift(timedelta(days=1))

    refresh_fuel_prices()

    assert Forecourt.objects.get().name == "Crossways"


def test_numbers_sent_as_strings_are_accepted(service):
    service.add_forecourt(latitude="51.2", price="0120.0000")

    refresh_fuel_prices()

    assert FuelPrice.objects.get().pence_per_litre == 120


@pytest.mark.parametrize("trading_name", ["CROSSWAYS", "ESSO CROSSWAYS"])
def test_name_includes_the_brand_once(service, trading_name):
    service.add_forecourt(trading_name, brand_name="ESSO")

    refresh_fuel_prices()

    assert Forecourt.objects.get().name == "ESSO CROSSWAYS"


def test_nothing_is_requested_without_credentials(service, settings):
    settings.FUEL_FINDER_CLIENT_ID = ""

    refresh_fuel_prices()

    assert service.token_route.call_count == 0


def test_imports_do_not_overlap(service):
    cache.add(LOCK_KEY, True)

    refresh_fuel_prices()

    assert service.batch_route.call_count == 0
