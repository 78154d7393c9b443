from django.urls import path

from chocks.notifications import views

urlpatterns = [
    path("alerts", views.AlertsView.as_view()),
    path("alerts/read", views.ReadAlertsView.as_view()),
    path("alerts/settings", views.AlertSettingsView.as_view()),
    path("installations", views.InstallationsView.as_view()),
    path("installations/<uuid:push_token>/alerts", views.InstallationAlertsView.as_view()),
    path("socket", views.SocketView.as_view()),
]
