"""What the adapters of outside data services share."""

from collections.abc import Iterator
from contextlib import contextmanager
from typing import Any

import httpx
from django.conf import settings

from chocks.core.database import release_connection

# What reading a JSON document of an unexpected shape raises.
MALFORMED_DATA_ERRORS = (ArithmeticError, AttributeError, LookupError, TypeError, ValueError)


class SourceError(Exception):
    """An outside service is unconfigured or unreachable, or its response is unusable."""


def send_request(
    method: str, url: str, *, timeout_seconds: float, bearer_token: str = "", **options: Any
) -> httpx.Response:
    headers = {"User-Agent": settings.OUTBOUND_USER_AGENT}
    if bearer_token:
        headers["Authorization"] = f"Bearer {bearer_token}"
    release_connection()
    return httpx.request(method, url, headers=headers, timeout=timeout_seconds, **options)


@contextmanager
def translate_errors(service_name: str) -> Iterator[None]:
    """Raise SourceError for any failure. Its message omits the URL, which can hold an API key."""
    try:
        yield
    except httpx.HTTPStatusError as error:
        raise SourceError(f"{service_name} returned status {error.response.status_code}.") from None
    except httpx.HTTPError as error:
        raise SourceError(f"{service_name} request failed: {type(error).__name__}.") from None
    except MALFORMED_DATA_ERRORS as error:
        raise SourceError(f"{service_name} returned malformed data: {error!r}.") from error
