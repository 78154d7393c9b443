"""Reads the query parameters of a Weather Underground upload."""

from collections.abc import Mapping
from datetime import UTC, datetime, timedelta
from typing import Any

from django.utils import timezone

from chocks.core.units import HPA_PER_INHG, KNOTS_PER_MPH
from chocks.weather.measurements import build_wind, scale_value

MAX_CLOCK_ERROR = timedelta(minutes=5)
DIRECTION_RANGE_DEG = (0, 360)
SPEED_RANGE_MPH = (0, 200)
TEMPERATURE_RANGE_F = (-60, 140)
PRESSURE_RANGE_INHG = (24, 33)


def read_measurement(
    query: Mapping[str, Any], names: list[str], valid_range: tuple[int, int]
) -> float | None:
    """Return the first value of `names` in `valid_range`. Stations send -9999 for a missing one."""
    for name in names:
        try:
            value = float(query[name])
        except (KeyError, ValueError):
            continue
        if valid_range[0] <= value <= valid_range[1]:
            return value
    return None


def read_speed_kt(query: Mapping[str, Any], names: list[str]) -> float | None:
    return scale_value(read_measurement(query, names, SPEED_RANGE_MPH), KNOTS_PER_MPH)


def read_temperature_c(query: Mapping[str, Any], name: str) -> float | None:
    temperature_f = read_measurement(query, [name], TEMPERATURE_RANGE_F)
    return None if temperature_f is None else round((temperature_f - 32) / 1.8, 1)


def parse_reading(query: Mapping[str, Any]) -> dict[str, Any]:
    """Raise ValueError if `query` has no usable measurement."""
    pressure_inhg = read_measurement(query, ["baromin"], PRESSURE_RANGE_INHG)
    reading = {
        "wind": build_wind(
            read_measurement(query, ["winddir_avg2m", "winddir"], DIRECTION_RANGE_DEG),
            read_speed_kt(query, ["windspdmph_avg2m", "windspeedmph"]),
            read_speed_kt(query, ["windgustmph_10m", "windgustmph"]),
        ),
        "temperature_c": read_temperature_c(query, "tempf"),
        "dew_point_c": read_temperature_c(query, "dewptf"),
        "pressure_hpa": scale_value(pressure_inhg, HPA_PER_INHG),
    }
    if all(value is None for value in reading.values()):
        raise ValueError("The upload has no valid wind, temperature or pressure.")
    return reading


def parse_observation_time(text: str) -> datetime:
    """Raise ValueError unless `text` is `now` or a UTC time that is not in the future."""
    now = timezone.now()
    if text == "now":
        return now
    try:
        observed_at = datetime.strptime(text, "%Y-%m-%d %H:%M:%S").replace(tzinfo=UTC)
    except ValueError:
        raise ValueError("dateutc must be 'now' or YYYY-MM-DD HH:MM:SS.") from None
    if observed_at > now + MAX_CLOCK_ERROR:
        raise ValueError("dateutc is in the future. It must be in UTC.")
    return min(observed_at, now)
