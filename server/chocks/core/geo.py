from math import asin, cos, radians, sin, sqrt
from typing import Protocol

EARTH_RADIUS_NM = 3440.065


class Coordinates(Protocol):
    @property
    def latitude(self) -> float: ...

    @property
    def longitude(self) -> float: ...


def compute_distance_nm(start: Coordinates, end: Coordinates) -> float:
    """Return the great-circle distance."""
    haversine = (
        sin(radians(end.latitude - start.latitude) / 2) ** 2
        + cos(radians(start.latitude))
        * cos(radians(end.latitude))
        * sin(radians(end.longitude - start.longitude) / 2) ** 2
    )
    return 2 * EARTH_RADIUS_NM * asin(min(1, sqrt(haversine)))
