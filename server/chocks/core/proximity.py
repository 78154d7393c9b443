from collections.abc import Iterable
from math import cos, radians
from typing import NamedTuple, TypeVar

from django.db.models import Q

from chocks.core.geo import Coordinates, compute_distance_nm

NM_PER_DEGREE = 60

Located = TypeVar("Located", bound=Coordinates)


class Point(NamedTuple):
    latitude: float
    longitude: float


class Bounds(NamedTuple):
    south: float
    west: float
    north: float
    east: float

    def __str__(self) -> str:
        return ",".join(f"{degrees:g}" for degrees in self)

    def build_filter(self) -> Q:
        return Q(latitude__range=(self.south, self.north), longitude__range=(self.west, self.east))


def compute_bounds(centre: Coordinates, radius_nm: float) -> Bounds:
    latitude_span = radius_nm / NM_PER_DEGREE
    longitude_span = min(180, latitude_span / cos(radians(centre.latitude)))
    return Bounds(
        south=centre.latitude - latitude_span,
        west=centre.longitude - longitude_span,
        north=centre.latitude + latitude_span,
        east=centre.longitude + longitude_span,
    )


def list_within_radius(
    candidates: Iterable[Located], centre: Coordinates, radius_nm: float
) -> list[Located]:
    """Return the `candidates` within `radius_nm` of `centre`, nearest first."""
    return sorted(
        (item for item in candidates if compute_distance_nm(centre, item) <= radius_nm),
        key=lambda item: compute_distance_nm(centre, item),
    )
