from django.urls import path

from chocks.events import views

urlpatterns = [
    path("events", views.EventsView.as_view()),
    path("events/<uuid:event_id>", views.EventView.as_view()),
    path("events/<uuid:event_id>/fly-in.ics", views.EventCalendarFileView.as_view()),
]
