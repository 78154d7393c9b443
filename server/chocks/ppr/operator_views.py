from uuid import UUID

from django.db.models import QuerySet
from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema
from rest_framework.generics import ListAPIView
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from chocks.accounts.authentication import get_request_user
from chocks.airfields.selectors import get_operated_airfield
from chocks.core.uk_time import get_uk_day_start, get_uk_today
from chocks.core.validation import validate_data
from chocks.ppr.input_serializers import (
    PhonedBookOutSerializer,
    PhonedPprSerializer,
    PprDecisionSerializer,
)
from chocks.ppr.models import Movement, Ppr
from chocks.ppr.selectors import list_operated_pprs
from chocks.ppr.serializers import PprSerializer, TrafficCompletionSerializer, TrafficSerializer
from chocks.ppr.services import Sender, create_book_out, create_ppr
from chocks.ppr.traffic import get_traffic, set_completion
from chocks.ppr.transitions import decide_ppr

PHONE_SENDER = Sender(Movement.Source.PHONE)


class InboxView(ListAPIView):
    """The airfield's PPRs from today onwards, soonest first."""

    serializer_class = PprSerializer

    def get_queryset(self) -> QuerySet[Ppr]:
        airfield = get_operated_airfield(get_request_user(self.request), self.kwargs["airfield_id"])
        return airfield.pprs.filter(eta__gte=get_uk_day_start())

    @extend_schema(request=PhonedPprSerializer, responses=PprSerializer)
    def post(self, request: Request, airfield_id: UUID) -> Response:
        """Record a confirmed PPR for a pilot who phoned."""
        airfield = get_operated_airfield(get_request_user(request), airfield_id)
        details = validate_data(PhonedPprSerializer, request.data)
        ppr = create_ppr(airfield=airfield, sender=PHONE_SENDER, details=details)
        return Response(PprSerializer(ppr).data)


class PhonedBookOutsView(APIView):
    @extend_schema(request=PhonedBookOutSerializer, responses={204: None})
    def post(self, request: Request, airfield_id: UUID) -> Response:
        airfield = get_operated_airfield(get_request_user(request), airfield_id)
        details = validate_data(PhonedBookOutSerializer, request.data)
        create_book_out(airfield=airfield, sender=PHONE_SENDER, details=details)
        return Response(status=204)


class OperatorPprView(APIView):
    @extend_schema(responses=PprSerializer)
    def get(self, request: Request, ppr_id: UUID) -> Response:
        ppr = get_object_or_404(list_operated_pprs(get_request_user(request)), id=ppr_id)
        return Response(PprSerializer(ppr).data)


class PprDecisionView(APIView):
    @extend_schema(request=PprDecisionSerializer, responses=PprSerializer)
    def put(self, request: Request, ppr_id: UUID) -> Response:
        body = validate_data(PprDecisionSerializer, request.data)
        ppr = decide_ppr(operator=get_request_user(request), ppr_id=ppr_id, **body)
        return Response(PprSerializer(ppr).data)


class TrafficView(APIView):
    @extend_schema(responses=TrafficSerializer)
    def get(self, request: Request, airfield_id: UUID) -> Response:
        airfield = get_operated_airfield(get_request_user(request), airfield_id)
        return Response(TrafficSerializer(get_traffic(airfield, get_uk_today())).data)


class TrafficCompletionView(APIView):
    @extend_schema(request=TrafficCompletionSerializer, responses={204: None})
    def put(self, request: Request, movement_id: UUID) -> Response:
        body = validate_data(TrafficCompletionSerializer, request.data)
        set_completion(operator=get_request_user(request), movement_id=movement_id, **body)
        return Response(status=204)
