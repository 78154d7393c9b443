"""Settings of the Celery worker that an integration test starts."""

from config.settings.base import env
from tests.settings import *  # noqa: F403
from tests.settings import DATABASES

DATABASES["default"]["NAME"] = env.str("TEST_DATABASE_NAME")
CELERY_TASK_ALWAYS_EAGER = False
EMAIL_HOST = "127.0.0.1"
EMAIL_PORT = env.int("TEST_SMTP_PORT")
