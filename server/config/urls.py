from django.urls import include, path

from chocks.core.health import check_health

api_patterns = [
    # Patterns are tried in order, and positions are the most frequent request.
    path("", include("chocks.positions.urls")),
    path("", include("chocks.accounts.urls")),
    path("", include("chocks.airfields.urls")),
    path("", include("chocks.logbook.urls")),
    path("", include("chocks.notifications.urls")),
    path("", include("chocks.ppr.urls")),
    path("", include("chocks.weather.urls")),
    path("", include("chocks.hospitality.urls")),
    path("", include("chocks.fuel_prices.urls")),
    path("", include("chocks.airfield_search.urls")),
    path("", include("chocks.airfield_editing.urls")),
    path("", include("chocks.syndicates.urls")),
    path("", include("chocks.events.urls")),
    path("", include("chocks.contributions.urls")),
    path("", include("chocks.flyouts.urls")),
]

urlpatterns = [
    path("api/v1/", include(api_patterns)),
    path("embed/", include("chocks.ppr.embed_urls")),
    path("health", check_health),
]

handler400 = "chocks.core.error_handlers.handle_bad_request"
handler404 = "chocks.core.error_handlers.handle_not_found"
handler500 = "chocks.core.error_handlers.handle_server_error"
