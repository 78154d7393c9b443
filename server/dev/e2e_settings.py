"""Development settings on a separate database, which each end-to-end run recreates."""

from dev.settings import *  # noqa: F403
from dev.settings import DATABASES

DATABASES["default"]["NAME"] += "_e2e"

LOGGING = {
    "version": 1,
    "disable_existing_loggers": False,
    "loggers": {
        "django.channels.server": {"level": "ERROR"},
        "django.request": {"level": "ERROR"},
    },
}
