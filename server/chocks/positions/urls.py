from django.urls import path

from chocks.positions import views

urlpatterns = [
    path("positions", views.OwnPositionView.as_view()),
    path("fly-outs/<uuid:fly_out_id>/positions", views.FlyOutPositionsView.as_view()),
    path("airfields/<uuid:airfield_id>/inbound", views.InboundScheduleView.as_view()),
    path("airfields/<uuid:airfield_id>/inbound/positions", views.InboundPositionsView.as_view()),
]
