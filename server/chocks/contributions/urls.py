from django.urls import path

from chocks.contributions import views

urlpatterns = [
    path("aircraft-types", views.AircraftTypesView.as_view()),
    path("contributions", views.ContributionsView.as_view()),
    path("contributions/<uuid:contribution_id>", views.ContributionView.as_view()),
    path("review-queue", views.ReviewQueueView.as_view()),
    path("review-queue/<uuid:contribution_id>/approve", views.ApprovalView.as_view()),
    path("review-queue/<uuid:contribution_id>/reject", views.RejectionView.as_view()),
]
