"""Development settings on a separate database, which each end-to-end run recreates."""

from dev.settings import *  # noqa: F403
from dev.settings import DATABASES, SAMPLE_SOURCES

DATABASES["default"]["NAME"] += "_e2e"
# Without a pool, each request starts a PostgreSQL process.
DATABASES["default"].setdefault("OPTIONS", {})["pool"] = {"max_size": 16}

# No outside service is called, whatever the environment selects.
vars().update(SAMPLE_SOURCES)
LANGUAGE_MODEL_URL = ""
SAMPLE_WEATHER_OVERRIDES = {
    "wind_direction_deg": 270,
    "wind_speed_kt": 15,
    "gust_kt": 22,
    "qnh_hpa": 1020,
}

LOGGING = {
    "version": 1,
    "disable_existing_loggers": False,
    "loggers": {
        "django.channels.server": {"level": "ERROR"},
        "django.request": {"level": "ERROR"},
    },
}
