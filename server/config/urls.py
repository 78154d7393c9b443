from django.urls import include, path

from chocks.core.health import check_health

api_patterns = [
    path("", include("chocks.accounts.urls")),
    path("", include("chocks.airfields.urls")),
    path("", include("chocks.logbook.urls")),
]

urlpatterns = [
    path("api/v1/", include(api_patterns)),
    path("health", check_health),
]

handler404 = "chocks.core.error_handlers.handle_not_found"
handler500 = "chocks.core.error_handlers.handle_server_error"
