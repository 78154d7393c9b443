"""Settings shared by production, development and tests."""

from datetime import timedelta
from pathlib import Path
from typing import Any

import environ

BASE_DIR = Path(__file__).resolve().parents[2]

env = environ.Env()

INSTALLED_APPS = [
    "django.contrib.auth",
    "django.contrib.contenttypes",
    "django.contrib.postgres",
    "django.contrib.staticfiles",
    "rest_framework",
    "rest_framework_simplejwt.token_blacklist",
    "drf_spectacular",
    "chocks.core",
    "chocks.accounts",
    "chocks.airfields",
    "chocks.logbook",
    "chocks.notifications",
    "chocks.ppr",
    "chocks.weather",
    "chocks.hospitality",
    "chocks.fuel_prices",
    "chocks.airfield_search",
    "chocks.airfield_editing",
    "chocks.syndicates",
    "chocks.events",
    "chocks.contributions",
    "chocks.flyouts",
    "chocks.positions",
]

MIDDLEWARE = [
    "django.middleware.security.SecurityMiddleware",
    "django.middleware.gzip.GZipMiddleware",
    "chocks.core.middleware.limit_body_size",
    "django.middleware.common.CommonMiddleware",
    "django.middleware.csrf.CsrfViewMiddleware",
    "django.middleware.clickjacking.XFrameOptionsMiddleware",
    "djangorestframework_camel_case.middleware.CamelCaseMiddleWare",
]

ROOT_URLCONF = "config.urls"
ASGI_APPLICATION = "config.asgi.application"
APPEND_SLASH = False
AUTH_USER_MODEL = "accounts.User"
DEFAULT_AUTO_FIELD = "django.db.models.BigAutoField"
LANGUAGE_CODE = "en-gb"
TIME_ZONE = "UTC"

TEMPLATES = [{"BACKEND": "django.template.backends.django.DjangoTemplates", "APP_DIRS": True}]
STATIC_URL = "static/"
STATIC_ROOT = BASE_DIR / ".data" / "static"
MEDIA_URL = "media/"
MEDIA_ROOT = BASE_DIR / ".data" / "media"
# The default of 300 entries would evict throttle counters before their window ends.
MEMORY_CACHE = {
    "BACKEND": "django.core.cache.backends.locmem.LocMemCache",
    "OPTIONS": {"MAX_ENTRIES": 50_000},
}

DATA_UPLOAD_MAX_MEMORY_SIZE = 10 * 1024 * 1024

EMAIL_TIMEOUT = 8
EMAIL_CODE_GENERATOR = "chocks.accounts.email_codes.generate_random_code"

CELERY_TASK_IGNORE_RESULT = True

FORECAST_SOURCE = "chocks.weather.forecasts.open_meteo.OpenMeteo"
REPORT_SOURCE = "chocks.weather.reports.aviation_weather.AviationWeather"
VENUE_SOURCE = "chocks.hospitality.overpass.Overpass"
FUEL_PRICE_SOURCE = "chocks.fuel_prices.fuel_finder.FuelFinder"

OUTBOUND_USER_AGENT = "Chocks/1.0 (development)"
OPEN_METEO_API_KEY = env.str("OPEN_METEO_API_KEY", default="")
OVERPASS_URL = env.str("OVERPASS_URL", default="https://overpass-api.de/api/interpreter")
FUEL_FINDER_CLIENT_ID = env.str("FUEL_FINDER_CLIENT_ID", default="")
FUEL_FINDER_CLIENT_SECRET = env.str("FUEL_FINDER_CLIENT_SECRET", default="")
LANGUAGE_MODEL_URL = env.str("LANGUAGE_MODEL_URL", default="")
LANGUAGE_MODEL_NAME = env.str("LANGUAGE_MODEL_NAME") if LANGUAGE_MODEL_URL else ""
LANGUAGE_MODEL_API_KEY = env.str("LANGUAGE_MODEL_API_KEY", default="")

REST_FRAMEWORK: dict[str, Any] = {
    "DEFAULT_AUTHENTICATION_CLASSES": ["chocks.accounts.authentication.BearerAuthentication"],
    "DEFAULT_PERMISSION_CLASSES": ["rest_framework.permissions.IsAuthenticated"],
    "DEFAULT_PARSER_CLASSES": ["chocks.core.camel_case.CamelCaseParser"],
    "DEFAULT_RENDERER_CLASSES": ["chocks.core.camel_case.CamelCaseRenderer"],
    "DEFAULT_PAGINATION_CLASS": "chocks.core.pagination.OffsetPagination",
    "DEFAULT_SCHEMA_CLASS": "chocks.core.schema.ErrorAwareSchema",
    "EXCEPTION_HANDLER": "chocks.core.error_handlers.handle_api_exception",
    "NUM_PROXIES": 0,
    "TEST_REQUEST_DEFAULT_FORMAT": "json",
}

JSON_CAMEL_CASE = {"JSON_UNDERSCOREIZE": {"no_underscore_before_number": True}}

SIMPLE_JWT = {
    "ACCESS_TOKEN_LIFETIME": timedelta(hours=1),
    "REFRESH_TOKEN_LIFETIME": timedelta(days=180),
}

SPECTACULAR_SETTINGS = {
    "TITLE": "Chocks API",
    "VERSION": "1",
    "OAS_VERSION": "3.1.0",
    "CAMELIZE_NAMES": True,
    "SCHEMA_PATH_PREFIX": "/api/v1",
    "SCHEMA_PATH_PREFIX_TRIM": True,
    "SERVERS": [{"url": "/api/v1"}],
    "ENUM_GENERATE_CHOICE_DESCRIPTION": False,
    "POSTPROCESSING_HOOKS": [
        "drf_spectacular.contrib.djangorestframework_camel_case.camelize_serializer_fields",
        "chocks.logbook.schema.allow_overlapping_records",
    ],
}
