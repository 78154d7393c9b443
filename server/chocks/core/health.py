from django.core.cache import cache
from django.db import connection
from django.http import HttpRequest, JsonResponse


def check_health(request: HttpRequest) -> JsonResponse:
    """Respond 200 if the database and the cache answer. A failure in either gives 500."""
    with connection.cursor() as cursor:
        cursor.execute("SELECT 1")
    cache.get("health")
    return JsonResponse({"status": "ok"})
