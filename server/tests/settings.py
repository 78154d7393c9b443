from config.settings.base import *  # noqa: F403
from config.settings.base import MEMORY_CACHE
from dev import settings as dev_settings

SECRET_KEY = "test-only-secret-key-that-is-not-secret"
DATABASES = dev_settings.DATABASES
CHANNEL_LAYERS = dev_settings.CHANNEL_LAYERS
DEFAULT_FROM_EMAIL = dev_settings.DEFAULT_FROM_EMAIL

CACHES = {name: MEMORY_CACHE | {"LOCATION": name} for name in ("default", "throttles")}
STORAGES = {
    "default": {"BACKEND": "django.core.files.storage.InMemoryStorage"},
    "staticfiles": {"BACKEND": "django.contrib.staticfiles.storage.StaticFilesStorage"},
}
CELERY_TASK_ALWAYS_EAGER = True
CELERY_BROKER_URL = "memory://"

# The only source that a request reaches without credentials.
FORECAST_SOURCE = dev_settings.SAMPLE_SOURCES["FORECAST_SOURCE"]
# Credentials in the environment must not reach the tests.
OPEN_METEO_API_KEY = FUEL_FINDER_CLIENT_ID = FUEL_FINDER_CLIENT_SECRET = LANGUAGE_MODEL_URL = ""
