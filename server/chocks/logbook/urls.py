from django.urls import path

from chocks.logbook import views

urlpatterns = [
    path("logbook/changes", views.ChangesView.as_view()),
    path("logbook/tracks/<uuid:track_id>", views.TrackView.as_view()),
]
