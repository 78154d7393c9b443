from datetime import timedelta
from hashlib import sha256
from typing import Any

from django.core.cache import caches
from rest_framework.exceptions import Throttled
from rest_framework.request import Request
from rest_framework.throttling import BaseThrottle


def enforce_rate_limit(*, scope: str, identity: str, limit: int, window: timedelta) -> None:
    """Count one use by `identity` and raise Throttled after `limit` uses within `window`.

    The counter is atomic across processes, unlike the history list of DRF's own throttles.
    """
    cache = caches["throttles"]
    key = f"{scope}:{sha256(identity.encode()).hexdigest()}"
    is_first_use = cache.add(key, 1, timeout=window.total_seconds())
    if not is_first_use and cache.incr(key) > limit:
        raise Throttled(detail=f"Limit of {limit} requests exceeded for scope {scope!r}.")


class ClientThrottle(BaseThrottle):
    """Limits requests per user, or per client address for guests. Subclasses set the rate."""

    limit: int
    window: timedelta

    def allow_request(self, request: Request, view: Any) -> bool:
        enforce_rate_limit(
            scope=type(self).__name__,
            identity=str(request.user.pk or self.get_ident(request)),
            limit=self.limit,
            window=self.window,
        )
        return True
