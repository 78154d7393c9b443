from datetime import timedelta
from typing import Any
from uuid import UUID

from django.db.models import QuerySet
from drf_spectacular.utils import extend_schema
from rest_framework.generics import ListAPIView
from rest_framework.permissions import BasePermission
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from chocks.accounts.authentication import get_request_user
from chocks.contributions import services
from chocks.contributions.models import AircraftType, Contribution
from chocks.contributions.serializers import (
    AircraftTypeSerializer,
    ContributionInputSerializer,
    ContributionRejectionSerializer,
    ContributionSerializer,
    ReviewItemSerializer,
)
from chocks.core.throttles import WriteThrottle
from chocks.core.validation import validate_data
from chocks.core.views import TokenlessView


class ContributionThrottle(WriteThrottle):
    limit = 50
    window = timedelta(days=1)


class IsModerator(BasePermission):
    def has_permission(self, request: Request, view: Any) -> bool:
        return get_request_user(request).is_moderator


class ContributionsView(ListAPIView):
    serializer_class = ContributionSerializer
    throttle_classes = [ContributionThrottle]

    def get_queryset(self) -> QuerySet[Contribution]:
        return get_request_user(self.request).contributions.all()

    @extend_schema(request=ContributionInputSerializer, responses=ContributionSerializer)
    def post(self, request: Request) -> Response:
        contributor = get_request_user(request)
        body = validate_data(ContributionInputSerializer, request.data)
        contribution = services.submit_contribution(contributor=contributor, **body)
        return Response(ContributionSerializer(contribution).data)


class ContributionView(APIView):
    @extend_schema(responses={204: None})
    def delete(self, request: Request, contribution_id: UUID) -> Response:
        services.withdraw_contribution(
            contributor=get_request_user(request), contribution_id=contribution_id
        )
        return Response(status=204)


class ReviewQueueView(ListAPIView):
    permission_classes = [IsModerator]
    serializer_class = ReviewItemSerializer
    queryset = (
        Contribution.objects.filter(status=Contribution.Status.PENDING)
        .select_related("contributor", "airfield")
        .prefetch_related("airfield__runways", "airfield__frequencies")
        .order_by("created_at", "id")
    )


class ApprovalView(APIView):
    permission_classes = [IsModerator]

    @extend_schema(request=None, responses={204: None})
    def post(self, request: Request, contribution_id: UUID) -> Response:
        services.approve_contribution(
            reviewer=get_request_user(request), contribution_id=contribution_id
        )
        return Response(status=204)


class RejectionView(APIView):
    permission_classes = [IsModerator]

    @extend_schema(request=ContributionRejectionSerializer, responses={204: None})
    def post(self, request: Request, contribution_id: UUID) -> Response:
        body = validate_data(ContributionRejectionSerializer, request.data)
        services.reject_contribution(
            reviewer=get_request_user(request), contribution_id=contribution_id, **body
        )
        return Response(status=204)


class AircraftTypesView(TokenlessView, ListAPIView):
    serializer_class = AircraftTypeSerializer
    queryset = AircraftType.objects.all()
