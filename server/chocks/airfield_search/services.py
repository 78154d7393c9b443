import logging
from math import inf
from typing import Any

from django.conf import settings

from chocks.airfield_search.keywords import interpret_keywords
from chocks.airfield_search.language_model import interpret_with_model
from chocks.airfields.models import Airfield, AirfieldQuerySet, Runway
from chocks.core.proximity import Point, list_within_radius
from chocks.core.sources import SourceError

logger = logging.getLogger(__name__)

RUNWAY_SURFACES = {
    "grass": [Runway.Surface.GRASS],
    "hard": [Runway.Surface.ASPHALT, Runway.Surface.CONCRETE],
}


def interpret_description(text: str) -> dict[str, Any]:
    if settings.LANGUAGE_MODEL_URL:
        try:
            return interpret_with_model(text)
        except SourceError as error:
            logger.warning("Falling back to the keyword interpreter: %s", error)
    return interpret_keywords(text)


def filter_by_runway(airfields: AirfieldQuerySet, filters: dict[str, Any]) -> AirfieldQuerySet:
    """One open runway must meet the surface and length filters together."""
    lookups = {
        "surface__in": RUNWAY_SURFACES.get(filters["surface"]),
        "length_m__gte": filters["min_runway_length_m"],
        "length_m__lte": filters["max_runway_length_m"],
    }
    conditions = {lookup: value for lookup, value in lookups.items() if value is not None}
    if not conditions:
        return airfields
    runways = Runway.objects.filter(is_closed=False, **conditions)
    return airfields.filter(id__in=runways.values("airfield_id"))


def search_airfields(
    airfields: AirfieldQuerySet, filters: dict[str, Any], origin: Point | None
) -> list[Airfield]:
    matches = filter_by_runway(airfields, filters).filter(
        facilities__contains=filters["facilities"], fuels__contains=filters["fuels"]
    )
    if filters["requires_any_fuel"]:
        matches = matches.exclude(fuels=[])
    matches = matches.only("latitude", "longitude").order_by("name")
    if origin is None:
        return list(matches)
    return list_within_radius(matches, origin, filters["max_distance_nm"] or inf)
