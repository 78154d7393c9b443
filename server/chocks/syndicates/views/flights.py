from uuid import UUID

from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from chocks.core.validation import validate_data
from chocks.syndicates.flights import correct_flight, log_flight
from chocks.syndicates.models import SyndicateFlight
from chocks.syndicates.serializers.flights import (
    NewSyndicateFlightSerializer,
    StatementQuerySerializer,
    StatementSerializer,
    SyndicateChargeSerializer,
    SyndicateFlightInputSerializer,
    SyndicateFlightSerializer,
)
from chocks.syndicates.statements import build_statement
from chocks.syndicates.views.base import MemberView, UserView


class FlightListView(MemberView):
    @extend_schema(responses=SyndicateFlightSerializer(many=True))
    def get(self, request: Request, syndicate_id: UUID) -> Response:
        flights = self.membership.syndicate.flights.select_related("pilot")
        return self.respond_with_page(
            flights.prefetch_related("corrections__author"),
            SyndicateFlightSerializer,
            membership=self.membership,
        )

    @extend_schema(request=NewSyndicateFlightSerializer, responses={201: SyndicateChargeSerializer})
    def post(self, request: Request, syndicate_id: UUID) -> Response:
        body = validate_data(NewSyndicateFlightSerializer, request.data)
        flight = log_flight(user=self.user, syndicate_id=syndicate_id, **body)
        return Response(SyndicateChargeSerializer(flight).data, status=201)


class FlightView(MemberView):
    @extend_schema(responses=SyndicateFlightSerializer)
    def get(self, request: Request, syndicate_id: UUID, flight_id: UUID) -> Response:
        flights = self.membership.syndicate.flights.prefetch_related("corrections__author")
        flight = get_object_or_404(flights, id=flight_id)
        context = {"membership": self.membership}
        return Response(SyndicateFlightSerializer(flight, context=context).data)

    @extend_schema(request=SyndicateFlightInputSerializer, responses=SyndicateChargeSerializer)
    def put(self, request: Request, syndicate_id: UUID, flight_id: UUID) -> Response:
        body = validate_data(SyndicateFlightInputSerializer, request.data)
        flight = correct_flight(
            user=self.user, syndicate_id=syndicate_id, flight_id=flight_id, **body
        )
        return Response(SyndicateChargeSerializer(flight).data)

    @extend_schema(responses={204: None})
    def delete(self, request: Request, syndicate_id: UUID, flight_id: UUID) -> Response:
        """Mark the flight as void."""
        correct_flight(user=self.user, syndicate_id=syndicate_id, flight_id=flight_id, is_void=True)
        return Response(status=204)


class StatementView(MemberView):
    @extend_schema(parameters=[StatementQuerySerializer], responses=StatementSerializer)
    def get(self, request: Request, syndicate_id: UUID) -> Response:
        query = validate_data(StatementQuerySerializer, request.query_params)
        statement = build_statement(membership=self.membership, **query)
        return Response(StatementSerializer(statement).data)


class ChargeListView(UserView):
    @extend_schema(responses=SyndicateChargeSerializer(many=True))
    def get(self, request: Request) -> Response:
        """List the user's own charges, including those from syndicates that they have left."""
        flights = SyndicateFlight.objects.filter(pilot=self.user).select_related("syndicate")
        return self.respond_with_page(flights, SyndicateChargeSerializer)
