import logging
from datetime import timedelta

from django.core.cache import cache

from chocks.core.sources import SourceError
from chocks.fuel_prices.services import get_fuel_price_source, import_fuel_prices
from config.celery import app

logger = logging.getLogger(__name__)

REFRESH_INTERVAL = timedelta(minutes=5)
# Fuel Finder allows each client one request at a time.
LOCK_KEY = "fuel-finder:import"
TIME_LIMIT_SECONDS = 20 * 60


@app.task(time_limit=TIME_LIMIT_SECONDS)
def refresh_fuel_prices() -> None:
    if not get_fuel_price_source().is_configured:
        return
    if not cache.add(LOCK_KEY, True, TIME_LIMIT_SECONDS):
        return
    try:
        import_fuel_prices()
    except SourceError as error:
        logger.warning("Fuel price import failed: %s", error)
    finally:
        cache.delete(LOCK_KEY)


app.add_periodic_task(REFRESH_INTERVAL, refresh_fuel_prices.s(), expires=REFRESH_INTERVAL.seconds)
