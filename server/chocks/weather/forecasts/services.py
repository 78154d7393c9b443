import logging
import time
from datetime import timedelta
from typing import Any

from django.conf import settings
from django.core.cache import cache
from django.utils import timezone
from django.utils.module_loading import import_string

from chocks.airfields.models import Airfield
from chocks.core.database import release_connection
from chocks.core.sources import SourceError
from chocks.core.units import FEET_PER_METRE
from chocks.weather.forecasts.open_meteo import OpenMeteo, Site

logger = logging.getLogger(__name__)

REFRESH_AGE = timedelta(minutes=30)
RETENTION_SECONDS = 12 * 60 * 60
RETRY_DELAY_SECONDS = 60
# Shorter than the app's request timeout.
WAIT_TIMEOUT_SECONDS = 7
POLL_INTERVAL_SECONDS = 0.05


def get_forecast_source() -> OpenMeteo:
    return import_string(settings.FORECAST_SOURCE)()


def build_site(airfield: Airfield) -> Site:
    """Round the position to about 1 km, which is finer than the model's grid."""
    elevation_ft = airfield.elevation_ft
    elevation_m = None if elevation_ft is None else round(elevation_ft / FEET_PER_METRE)
    return Site(round(airfield.latitude, 2), round(airfield.longitude, 2), elevation_m)


def wait_for_fetch(status_key: str) -> None:
    release_connection()
    deadline = time.monotonic() + WAIT_TIMEOUT_SECONDS
    while cache.get(status_key) == "running" and time.monotonic() < deadline:
        time.sleep(POLL_INTERVAL_SECONDS)


def refresh_forecast(site: Site, forecast_key: str) -> None:
    """Fetch at most once in RETRY_DELAY_SECONDS across all processes. Other callers wait for it."""
    status_key = f"{forecast_key}:status"
    if not cache.add(status_key, "running", RETRY_DELAY_SECONDS):
        wait_for_fetch(status_key)
        return
    try:
        forecast = get_forecast_source().fetch_forecast(site)
        cache.set(forecast_key, forecast | {"fetched_at": timezone.now()}, RETENTION_SECONDS)
    except SourceError as error:
        logger.warning("Forecast refresh failed: %s", error)
    finally:
        cache.set(status_key, "finished", RETRY_DELAY_SECONDS)


def get_forecast(airfield: Airfield) -> dict[str, Any] | None:
    """Return the latest forecast: an older one if the source fails, or None without any."""
    site = build_site(airfield)
    forecast_key = f"forecast:{site.latitude}:{site.longitude}:{site.elevation_m}"
    forecast = cache.get(forecast_key)
    if forecast and timezone.now() - forecast["fetched_at"] < REFRESH_AGE:
        return forecast
    refresh_forecast(site, forecast_key)
    return cache.get(forecast_key)
