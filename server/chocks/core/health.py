from django.core.cache import cache
from django.db import OperationalError, connection
from django.http import HttpRequest, JsonResponse

from chocks.core.cache import is_fallback_active


def check_health(request: HttpRequest) -> JsonResponse:
    """Respond 503 without PostgreSQL. Requests succeed without Redis, so that gives 200."""
    try:
        with connection.cursor() as cursor:
            cursor.execute("SELECT 1")
    except OperationalError:
        return JsonResponse({"status": "unavailable"}, status=503)
    cache.get("health")
    return JsonResponse({"status": "degraded" if is_fallback_active() else "ok"})
