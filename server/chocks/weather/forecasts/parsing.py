"""Converts Open-Meteo responses to the shape of ForecastSerializer."""

from datetime import UTC, datetime, timedelta
from typing import Any

from chocks.core.uk_time import UK_TIME_ZONE
from chocks.core.units import FEET_PER_METRE
from chocks.weather.forecasts.atmosphere import (
    CloudLevel,
    Thermal,
    compute_condensation_height_ft,
    compute_thermal,
    estimate_cloud_base_ft,
)
from chocks.weather.measurements import Wind, build_wind

PRESSURE_LEVELS_HPA = [1000, 975, 950, 925, 900, 850, 800, 750, 700]
WIND_VARIABLES = ["wind_direction_10m", "wind_speed_10m", "wind_gusts_10m"]
THERMAL_VARIABLES = [
    "sensible_heat_flux",
    "boundary_layer_height",
    "temperature_2m",
    "dew_point_2m",
]
DETAILED_DAY_COUNT = 2

Row = dict[str, Any]


def list_rows(section: dict[str, list[Any]]) -> list[Row]:
    """Transpose a section's parallel arrays into one row for each time."""
    return [dict(zip(section, row, strict=True)) for row in zip(*section.values(), strict=True)]


def parse_time(row: Row) -> datetime:
    return datetime.fromtimestamp(row["time"], UTC).astimezone(UK_TIME_ZONE)


def parse_wind(row: Row) -> Wind | None:
    return build_wind(*(row.get(name) for name in WIND_VARIABLES))


def parse_cloud_levels(row: Row, ground_m: float) -> list[CloudLevel]:
    levels = []
    for pressure_hpa in PRESSURE_LEVELS_HPA:
        altitude_m = row.get(f"geopotential_height_{pressure_hpa}hPa")
        cover_percent = row.get(f"cloud_cover_{pressure_hpa}hPa")
        if altitude_m is not None and cover_percent is not None and altitude_m >= ground_m:
            height_ft = round((altitude_m - ground_m) * FEET_PER_METRE)
            levels.append(CloudLevel(height_ft=height_ft, cover_percent=round(cover_percent)))
    return levels


def parse_thermals(body: Row) -> dict[int, Thermal]:
    """Key the thermals by Unix time, omitting each hour that lacks an input."""
    return {
        row["time"]: compute_thermal(*(row[name] for name in THERMAL_VARIABLES))
        for row in list_rows(body["hourly"])
        if all(row.get(name) is not None for name in THERMAL_VARIABLES)
    }


def parse_conditions(row: Row, cloud_levels: list[CloudLevel]) -> Row:
    temperature_c, dew_point_c = row.get("temperature_2m"), row.get("dew_point_2m")
    condensation_height_ft = 0.0
    if temperature_c is not None and dew_point_c is not None:
        condensation_height_ft = compute_condensation_height_ft(temperature_c, dew_point_c)
    cloud_base_ft = estimate_cloud_base_ft(cloud_levels, condensation_height_ft)
    return {
        "wind": parse_wind(row),
        "qnh_hpa": row.get("pressure_msl"),
        "visibility_m": row.get("visibility"),
        "cloud_base_ft": cloud_base_ft,
        "is_clear_of_low_cloud": bool(cloud_levels) and cloud_base_ft is None,
        "temperature_c": temperature_c,
        "dew_point_c": dew_point_c,
    }


def parse_hour(row: Row, ground_m: float, thermals: dict[int, Thermal]) -> Row:
    return {
        "starts_at": parse_time(row),
        "weather_code": row.get("weather_code"),
        "temperature_c": row.get("temperature_2m"),
        "wind": parse_wind(row),
        "cloud_levels": parse_cloud_levels(row, ground_m),
        "thermal": thermals.get(row["time"]),
    }


def parse_day(row: Row, daylight_rows: list[Row]) -> Row:
    # A response keeps one UTC offset, so after a clock change a day can start at 23:00.
    day = (parse_time(row) + timedelta(hours=12)).date()
    winds = [parse_wind(hour) for hour in daylight_rows if parse_time(hour).date() == day]
    return {
        "date": day,
        "weather_code": row.get("weather_code"),
        "min_temperature_c": row.get("temperature_2m_min"),
        "max_temperature_c": row.get("temperature_2m_max"),
        "daylight_winds": [wind for wind in winds if wind],
    }


def parse_forecast(body: Row, thermals: dict[int, Thermal]) -> Row:
    current, ground_m = body["current"], body["elevation"]
    hourly_rows = list_rows(body["hourly"])
    nearest_row = min(hourly_rows, key=lambda row: abs(row["time"] - current["time"]))
    daylight_rows = [row for row in hourly_rows if row.get("is_day")]
    days = [parse_day(row, daylight_rows) for row in list_rows(body["daily"])]
    detailed_dates = [day["date"] for day in days[:DETAILED_DAY_COUNT]]
    return {
        "conditions": parse_conditions(current, parse_cloud_levels(nearest_row, ground_m)),
        "hours": [
            parse_hour(row, ground_m, thermals)
            for row in daylight_rows
            if parse_time(row).date() in detailed_dates
        ],
        "days": days,
    }
