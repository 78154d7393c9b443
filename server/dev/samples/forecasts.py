from datetime import datetime, timedelta
from statistics import median_high
from typing import Any

from django.utils import timezone

from chocks.core.uk_time import get_uk_day_bounds, get_uk_today
from chocks.core.units import FEET_PER_METRE
from chocks.weather.forecasts.open_meteo import OpenMeteo, Site
from chocks.weather.forecasts.parsing import PRESSURE_LEVELS_HPA, Row
from dev.samples.climate import SampleWeather, compute_weather

MEDIUM_CLOUD_BASE_FT = 7000


def compute_cover_percent(weather: SampleWeather, height_ft: float) -> float:
    if height_ft >= MEDIUM_CLOUD_BASE_FT:
        return min(100, weather.medium_cover_percent)
    depth_ft = 1200 + 25 * weather.low_cover_percent
    is_in_layer = 0 <= height_ft - weather.cloud_base_ft <= depth_ft
    return weather.low_cover_percent if is_in_layer else 0


def build_row(site: Site, instant: datetime) -> Row:
    weather = compute_weather(site, instant)
    heating = max(0, weather.insolation) * (1 - weather.low_cover_percent / 130)
    row = {
        "time": int(instant.timestamp()),
        "wind_direction_10m": weather.wind_direction_deg,
        "wind_speed_10m": weather.wind_speed_kt,
        "wind_gusts_10m": weather.gust_kt,
        "temperature_2m": round(weather.temperature_c, 1),
        "dew_point_2m": round(weather.dew_point_c, 1),
        "pressure_msl": round(weather.qnh_hpa),
        "visibility": weather.visibility_m,
        "weather_code": weather.weather_code,
        "is_day": weather.insolation > 0,
        "sensible_heat_flux": 330 * heating - 15,
        "boundary_layer_height": 250 + 2200 * heating,
    }
    for pressure_hpa in PRESSURE_LEVELS_HPA:
        altitude_m = 44330 * (1 - (pressure_hpa / weather.qnh_hpa) ** 0.1903)
        height_ft = (altitude_m - (site.elevation_m or 0)) * FEET_PER_METRE
        row[f"geopotential_height_{pressure_hpa}hPa"] = altitude_m
        row[f"cloud_cover_{pressure_hpa}hPa"] = compute_cover_percent(weather, height_ft)
    return row


def summarise_day(rows: list[Row]) -> Row:
    return {
        "time": rows[0]["time"],
        "weather_code": median_high(row["weather_code"] for row in rows if row["is_day"]),
        "temperature_2m_min": min(row["temperature_2m"] for row in rows),
        "temperature_2m_max": max(row["temperature_2m"] for row in rows),
    }


def build_section(rows: list[Row]) -> dict[str, list[Any]]:
    return {name: [row[name] for row in rows] for name in rows[0]}


class SampleForecasts(OpenMeteo):
    is_sample = True

    def fetch_json(self, site: Site, query: dict[str, Any]) -> dict[str, Any]:
        midnight, _ = get_uk_day_bounds(get_uk_today())
        days = [
            [build_row(site, midnight + timedelta(days=day, hours=hour)) for hour in range(24)]
            for day in range(query["forecast_days"])
        ]
        return {
            "elevation": site.elevation_m or 0,
            "current": build_row(site, timezone.now()),
            "hourly": build_section([row for rows in days for row in rows]),
            "daily": build_section([summarise_day(rows) for rows in days]),
        }
