import logging
from datetime import timedelta
from typing import Any, NamedTuple

from django.conf import settings
from rest_framework.exceptions import Throttled

from chocks.core.sources import SourceError, send_request, translate_errors
from chocks.core.throttles import enforce_rate_limit
from chocks.weather.forecasts.atmosphere import Thermal
from chocks.weather.forecasts.parsing import (
    DETAILED_DAY_COUNT,
    PRESSURE_LEVELS_HPA,
    THERMAL_VARIABLES,
    WIND_VARIABLES,
    parse_forecast,
    parse_thermals,
)

logger = logging.getLogger(__name__)

SERVICE_NAME = "Open-Meteo"
FREE_URL = "https://api.open-meteo.com/v1/forecast"
CUSTOMER_URL = "https://customer-api.open-meteo.com/v1/forecast"
TIMEOUT_SECONDS = 3

# One forecast counts as 4.6 calls against limits of 600 a minute, 5,000 an hour and 10,000 a day.
FREE_FORECAST_LIMITS = {
    timedelta(minutes=1): 120,
    timedelta(hours=1): 1000,
    timedelta(days=1): 2000,
}

SURFACE_VARIABLES = [*WIND_VARIABLES, "temperature_2m", "dew_point_2m"]
LEVEL_VARIABLES = [
    f"{name}_{pressure_hpa}hPa"
    for name in ("cloud_cover", "geopotential_height")
    for pressure_hpa in PRESSURE_LEVELS_HPA
]
FORECAST_QUERY = {
    "current": ",".join([*SURFACE_VARIABLES, "pressure_msl", "visibility"]),
    "hourly": ",".join([*SURFACE_VARIABLES, "weather_code", "is_day", *LEVEL_VARIABLES]),
    "daily": "weather_code,temperature_2m_min,temperature_2m_max",
    "wind_speed_unit": "kn",
    "forecast_days": 7,
}
# The default models for the UK have no heat flux.
THERMAL_QUERY = {
    "hourly": ",".join(THERMAL_VARIABLES),
    "models": "ncep_gfs_seamless",
    "forecast_days": DETAILED_DAY_COUNT,
}


class Site(NamedTuple):
    latitude: float
    longitude: float
    elevation_m: int | None


def enforce_free_limits() -> None:
    try:
        for window, limit in FREE_FORECAST_LIMITS.items():
            enforce_rate_limit(scope="open-meteo", identity=str(window), limit=limit, window=window)
    except Throttled as error:
        raise SourceError(str(error)) from error


class OpenMeteo:
    is_sample = False

    def fetch_forecast(self, site: Site) -> dict[str, Any]:
        if not settings.OPEN_METEO_API_KEY:
            enforce_free_limits()
        with translate_errors(SERVICE_NAME):
            return parse_forecast(self.fetch_json(site, FORECAST_QUERY), self.fetch_thermals(site))

    def fetch_thermals(self, site: Site) -> dict[int, Thermal]:
        """Return no thermals on failure, so that the rest of the forecast is still served."""
        try:
            with translate_errors(SERVICE_NAME):
                return parse_thermals(self.fetch_json(site, THERMAL_QUERY))
        except SourceError as error:
            logger.warning("Thermal forecast failed: %s", error)
            return {}

    def fetch_json(self, site: Site, query: dict[str, Any]) -> dict[str, Any]:
        params = query | {
            "latitude": site.latitude,
            "longitude": site.longitude,
            "timezone": "Europe/London",
            "timeformat": "unixtime",
        }
        if site.elevation_m is not None:
            params["elevation"] = site.elevation_m
        url = FREE_URL
        if settings.OPEN_METEO_API_KEY:
            url = CUSTOMER_URL
            params["apikey"] = settings.OPEN_METEO_API_KEY
        response = send_request("GET", url, params=params, timeout_seconds=TIMEOUT_SECONDS)
        return response.raise_for_status().json()
