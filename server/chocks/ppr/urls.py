from django.urls import path

from chocks.ppr.operator_views import (
    InboxView,
    OperatorPprView,
    PhonedBookOutsView,
    PprDecisionView,
    TrafficCompletionView,
    TrafficView,
)
from chocks.ppr.views import BookOutsView, CancelBookOutView, CancelPprView, PprsView

urlpatterns = [
    path("ppr", PprsView.as_view()),
    path("ppr/<uuid:ppr_id>/cancel", CancelPprView.as_view()),
    path("book-outs", BookOutsView.as_view()),
    path("book-outs/<uuid:book_out_id>/cancel", CancelBookOutView.as_view()),
    path("operator/airfields/<uuid:airfield_id>/ppr", InboxView.as_view()),
    path("operator/airfields/<uuid:airfield_id>/book-outs", PhonedBookOutsView.as_view()),
    path("operator/airfields/<uuid:airfield_id>/traffic", TrafficView.as_view()),
    path("operator/ppr/<uuid:ppr_id>", OperatorPprView.as_view()),
    path("operator/ppr/<uuid:ppr_id>/decision", PprDecisionView.as_view()),
    path("operator/traffic/<uuid:movement_id>", TrafficCompletionView.as_view()),
]
