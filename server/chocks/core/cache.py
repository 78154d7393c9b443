import logging
import time
from functools import partialmethod
from typing import Any

from django.conf import settings
from django.core.cache.backends.locmem import LocMemCache
from django.core.cache.backends.redis import RedisCache
from redis import RedisError

logger = logging.getLogger(__name__)

RETRY_DELAY_SECONDS = 10


class FallbackRedisCache(RedisCache):
    """Uses the process's own memory while Redis is unreachable.

    Requests then still succeed, and throttles still apply, though each process counts separately.
    """

    # Shared by all instances, because Django creates one for each request.
    retry_time = 0.0

    def __init__(self, server: str, params: dict[str, Any]) -> None:
        super().__init__(server, params)
        self.fallback = LocMemCache(f"{server}/{self.key_prefix}", settings.MEMORY_CACHE)

    def call_method(self, name: str, *args: Any, **kwargs: Any) -> Any:
        """After a failure Redis is skipped, so that a request waits for one timeout at most."""
        if not is_fallback_active():
            try:
                return getattr(super(), name)(*args, **kwargs)
            except RedisError as error:
                logger.error("Redis failed; retrying in %s s: %s", RETRY_DELAY_SECONDS, error)
                FallbackRedisCache.retry_time = time.monotonic() + RETRY_DELAY_SECONDS
        return getattr(self.fallback, name)(*args, **kwargs)

    add = partialmethod(call_method, "add")
    clear = partialmethod(call_method, "clear")
    delete = partialmethod(call_method, "delete")
    get = partialmethod(call_method, "get")
    incr = partialmethod(call_method, "incr")
    set = partialmethod(call_method, "set")
    touch = partialmethod(call_method, "touch")


def is_fallback_active() -> bool:
    return time.monotonic() < FallbackRedisCache.retry_time
