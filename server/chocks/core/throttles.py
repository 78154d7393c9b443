from datetime import timedelta
from hashlib import sha256
from typing import Any

from django.core.cache import caches
from rest_framework.exceptions import Throttled
from rest_framework.permissions import SAFE_METHODS
from rest_framework.request import Request
from rest_framework.throttling import BaseThrottle


def increment_counter(key: str, window: timedelta) -> int:
    """Return the new count. It is atomic across processes, unlike DRF's own throttles."""
    cache = caches["throttles"]
    cache.add(key, 0, window.total_seconds())
    try:
        count = cache.incr(key)
    except ValueError:
        # The window ended after `add`.
        return 1
    if count == 1:
        # If the window ends during `incr`, Redis recreates the key without an expiry.
        cache.touch(key, window.total_seconds())
    return count


def enforce_rate_limit(*, scope: str, identity: str, limit: int, window: timedelta) -> None:
    """Count one use by `identity` and raise Throttled after `limit` uses within `window`."""
    if increment_counter(f"{scope}:{sha256(identity.encode()).hexdigest()}", window) > limit:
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


class WriteThrottle(ClientThrottle):
    """For a view that also lists: reads are neither counted nor limited."""

    def allow_request(self, request: Request, view: Any) -> bool:
        return request.method in SAFE_METHODS or super().allow_request(request, view)
