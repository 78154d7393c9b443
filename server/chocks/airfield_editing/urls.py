from django.urls import path

from chocks.airfield_editing import views

urlpatterns = [
    path("airfields/<uuid:airfield_id>/photo", views.AirfieldPhotoView.as_view()),
    path("operator/airfields/<uuid:airfield_id>", views.OperatorAirfieldView.as_view()),
    path("operator/airfields/<uuid:airfield_id>/photo", views.OperatorPhotoView.as_view()),
    path(
        "operator/airfields/<uuid:airfield_id>/notices/<uuid:notice_id>",
        views.OperatorNoticeView.as_view(),
    ),
]
