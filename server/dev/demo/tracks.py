import math
from datetime import datetime
from typing import Any

from chocks.airfields.models import Airfield

POINT_COUNT = 160
CRUISE_HEIGHT_FT = 2700


def build_track_points(
    departure: Airfield, arrival: Airfield, start: datetime, end: datetime
) -> list[dict[str, Any]]:
    """Return a gently curved track with a climb, a cruise and a descent."""
    points = []
    for index in range(POINT_COUNT + 1):
        elapsed = index / POINT_COUNT
        # The first and last parts of the block time are spent on the ground.
        progress = min(max((elapsed - 0.14) / 0.78, 0), 1)
        arc = math.sin(math.pi * progress)
        height_ft = CRUISE_HEIGHT_FT * math.tanh(2.2 * arc) * (1 + 0.08 * math.sin(11 * progress))
        ground_ft = interpolate_value(
            departure.elevation_ft or 0, arrival.elevation_ft or 0, progress
        )
        detour_deg = 0.16 * arc - 0.12 * math.sin(2 * math.pi * progress)
        points.append(
            {
                "timestamp_ms": int((start + (end - start) * elapsed).timestamp() * 1000),
                "latitude": interpolate_value(departure.latitude, arrival.latitude, progress),
                "longitude": interpolate_value(departure.longitude, arrival.longitude, progress)
                + detour_deg,
                "altitude_ft": round(ground_ft + height_ft),
                "speed_kt": 90 if 0 < progress < 1 else 8,
            }
        )
    return points


def interpolate_value(start: float, end: float, fraction: float) -> float:
    return start + (end - start) * fraction
