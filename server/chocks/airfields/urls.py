from django.urls import path

from chocks.airfields.my_airfields.views import MyAirfieldsView
from chocks.airfields.private_access.views import (
    AccessCodeView,
    AccessDecisionView,
    OperatorAccessRequestsView,
    PilotAccessRequestsView,
)
from chocks.airfields.views import GuideView, PrivateGuideView

urlpatterns = [
    path("airfields", GuideView.as_view()),
    path("airfields/private", PrivateGuideView.as_view()),
    path("my-airfields", MyAirfieldsView.as_view()),
    path("access-requests", PilotAccessRequestsView.as_view()),
    path("operator/access-requests/<uuid:request_id>", AccessDecisionView.as_view()),
    path("operator/airfields/<uuid:airfield_id>/access-code", AccessCodeView.as_view()),
    path(
        "operator/airfields/<uuid:airfield_id>/access-requests",
        OperatorAccessRequestsView.as_view(),
    ),
]
