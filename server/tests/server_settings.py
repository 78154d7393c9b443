"""A server process on the test database, with production's use of Redis and its pool."""

from config.settings.base import env
from tests.settings import *  # noqa: F403
from tests.settings import CACHES, DATABASES

EMAIL_BACKEND = "django.core.mail.backends.locmem.EmailBackend"
ALLOWED_HOSTS = ["127.0.0.1"]
DATABASES["default"]["NAME"] = env.str("TEST_DATABASE_NAME")
DATABASES["default"]["CONN_HEALTH_CHECKS"] = True
DATABASES["default"].setdefault("OPTIONS", {})["pool"] = {"min_size": 2, "max_size": 16}
CACHES["throttles"] = {
    "BACKEND": "chocks.core.cache.FallbackRedisCache",
    "LOCATION": env.str("TEST_REDIS_URL"),
}
CHANNEL_LAYERS = {
    "default": {
        "BACKEND": "channels_redis.pubsub.RedisPubSubChannelLayer",
        "CONFIG": {"hosts": [env.str("TEST_REDIS_URL")]},
    }
}
