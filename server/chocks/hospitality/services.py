from collections.abc import Sequence
from math import floor
from typing import Any

from django.conf import settings
from django.db import transaction
from django.utils.module_loading import import_string

from chocks.airfields.models import Airfield
from chocks.core.proximity import Bounds, compute_bounds, list_within_radius
from chocks.core.units import NM_PER_STATUTE_MILE
from chocks.hospitality.models import Venue
from chocks.hospitality.overpass import Overpass

SEARCH_RADIUS_NM = 3 * NM_PER_STATUTE_MILE


def get_venue_source() -> Overpass:
    return import_string(settings.VENUE_SOURCE)()


def list_import_tiles() -> list[Bounds]:
    """Return the 1° squares around airfields. A square does not disclose a private position."""
    corners: set[tuple[int, int]] = set()
    for airfield in Airfield.objects.filter(is_removed=False).only("latitude", "longitude"):
        south, west, north, east = map(floor, compute_bounds(airfield, SEARCH_RADIUS_NM))
        corners |= {(south, west), (south, east), (north, west), (north, east)}
    return [Bounds(south, west, south + 1, west + 1) for south, west in sorted(corners)]


def import_tile(tile: Bounds) -> None:
    """Replace the venues in `tile`. A SourceError leaves the stored ones unchanged."""
    venues = get_venue_source().fetch_venues(tile)
    with transaction.atomic():
        Venue.objects.filter(tile.build_filter()).delete()
        Venue.objects.bulk_create(
            venues,
            batch_size=2000,
            update_conflicts=True,
            unique_fields=["id"],
            update_fields=["kind", "name", "latitude", "longitude", "opening_hours", "phone"],
        )


def list_nearby_venues(airfields: Sequence[Airfield], venue_limit: int) -> list[dict[str, Any]]:
    """Return the nearest venues of each of `airfields` that has any, in one query."""
    candidates = Venue.objects.none()
    for airfield in airfields:
        bounds = compute_bounds(airfield, SEARCH_RADIUS_NM)
        candidates |= Venue.objects.filter(bounds.build_filter())
    return [
        {"airfield_id": airfield.id, "venue_count": len(venues), "venues": venues[:venue_limit]}
        for airfield in airfields
        if (venues := list_within_radius(candidates, airfield, SEARCH_RADIUS_NM))
    ]
