"""Development settings: PostgreSQL is the only service required."""

from config.settings.base import *  # noqa: F403
from config.settings.base import BASE_DIR, INSTALLED_APPS, MEMORY_CACHE, MIDDLEWARE, env

DEBUG = True
SECRET_KEY = "development-only-secret-key-that-is-not-secret"
ALLOWED_HOSTS = ["*"]
ROOT_URLCONF = "dev.urls"
ASGI_APPLICATION = "dev.asgi.application"

DATABASES = {"default": env.db("DATABASE_URL", default="postgres:///chocks")}

# Daphne gives `runserver` WebSockets.
INSTALLED_APPS = ["daphne", *INSTALLED_APPS, "corsheaders", "dev"]
MIDDLEWARE = ["corsheaders.middleware.CorsMiddleware", *MIDDLEWARE, "dev.scheduler.run_due_tasks"]
CORS_ALLOWED_ORIGIN_REGEXES = [r"^http://(localhost|127\.0\.0\.1):\d+$"]

CACHES = {
    "default": MEMORY_CACHE,
    # A cache that stores nothing disables throttling, so demo accounts can sign in repeatedly.
    "throttles": {"BACKEND": "django.core.cache.backends.dummy.DummyCache"},
}
CHANNEL_LAYERS = {"default": {"BACKEND": "channels.layers.InMemoryChannelLayer"}}
CELERY_TASK_ALWAYS_EAGER = True
CELERY_BROKER_URL = "memory://"

EMAIL_BACKEND = "dev.mailbox.MailboxBackend"
DEFAULT_FROM_EMAIL = "Chocks <hello@chocks.example>"
MAILBOX_DIRECTORY = BASE_DIR / ".data" / "mailbox"
EMAIL_CODE_GENERATOR = "dev.demo.accounts.generate_demo_code"

SAMPLE_SOURCES = {
    "FORECAST_SOURCE": "dev.samples.forecasts.SampleForecasts",
    "REPORT_SOURCE": "dev.samples.reports.SampleReports",
    "VENUE_SOURCE": "dev.samples.places.SampleVenues",
    "FUEL_PRICE_SOURCE": "dev.samples.places.SampleFuelPrices",
}
if not env.bool("USE_LIVE_SOURCES", default=False):
    vars().update(SAMPLE_SOURCES)
