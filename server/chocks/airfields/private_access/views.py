from datetime import timedelta
from uuid import UUID

from django.db.models import QuerySet
from drf_spectacular.utils import extend_schema
from rest_framework.generics import ListAPIView
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from chocks.accounts.authentication import get_request_user
from chocks.airfields.models import AccessRequest
from chocks.airfields.private_access import services
from chocks.airfields.private_access.serializers import (
    AccessCodeSerializer,
    AccessDecisionSerializer,
    AccessRequestInputSerializer,
    OperatorAccessRequestSerializer,
    PilotAccessRequestSerializer,
)
from chocks.airfields.selectors import get_operated_airfield
from chocks.core.throttles import WriteThrottle
from chocks.core.validation import validate_data


class AccessCodeThrottle(WriteThrottle):
    limit = 10
    window = timedelta(hours=1)


class PilotAccessRequestsView(ListAPIView):
    serializer_class = PilotAccessRequestSerializer
    throttle_classes = [AccessCodeThrottle]

    def get_queryset(self) -> QuerySet[AccessRequest]:
        return get_request_user(self.request).access_requests.all()

    @extend_schema(request=AccessRequestInputSerializer, responses=PilotAccessRequestSerializer)
    def post(self, request: Request) -> Response:
        pilot = get_request_user(request)
        body = validate_data(AccessRequestInputSerializer, request.data)
        access_request = services.request_access(pilot=pilot, **body)
        return Response(PilotAccessRequestSerializer(access_request).data)


class OperatorAccessRequestsView(ListAPIView):
    serializer_class = OperatorAccessRequestSerializer

    def get_queryset(self) -> QuerySet[AccessRequest]:
        airfield = get_operated_airfield(get_request_user(self.request), self.kwargs["airfield_id"])
        return airfield.access_requests.select_related("pilot")


class AccessDecisionView(APIView):
    @extend_schema(request=AccessDecisionSerializer, responses=OperatorAccessRequestSerializer)
    def put(self, request: Request, request_id: UUID) -> Response:
        body = validate_data(AccessDecisionSerializer, request.data)
        access_request = services.decide_access(
            operator=get_request_user(request), request_id=request_id, status=body["status"]
        )
        return Response(OperatorAccessRequestSerializer(access_request).data)


class AccessCodeView(APIView):
    @extend_schema(responses=AccessCodeSerializer)
    def get(self, request: Request, airfield_id: UUID) -> Response:
        airfield = get_operated_airfield(get_request_user(request), airfield_id)
        return Response(AccessCodeSerializer(airfield).data)

    @extend_schema(request=None, responses=AccessCodeSerializer)
    def post(self, request: Request, airfield_id: UUID) -> Response:
        """Replace the code. Existing requests and approvals are unaffected."""
        airfield = get_operated_airfield(get_request_user(request), airfield_id)
        services.replace_access_code(airfield)
        return Response(AccessCodeSerializer(airfield).data)
