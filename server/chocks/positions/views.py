from uuid import UUID

from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from chocks.accounts.authentication import get_request_user
from chocks.airfields.selectors import get_visible_airfield
from chocks.core.uk_time import get_uk_day_bounds
from chocks.core.validation import validate_data
from chocks.flyouts.models import FlyOut
from chocks.positions.inbound import get_inbound_schedule, list_inbound_positions
from chocks.positions.models import Position
from chocks.positions.serializers import (
    InboundScheduleSerializer,
    PositionInputSerializer,
    PositionSerializer,
    SharingKind,
)
from chocks.positions.services import delete_position, share_for_ppr, share_with_fly_out


class OwnPositionView(APIView):
    @extend_schema(request=PositionInputSerializer, responses={204: None})
    def post(self, request: Request) -> Response:
        """Share a fix. One that is no newer than the stored position is accepted and ignored."""
        user = get_request_user(request)
        fix = validate_data(PositionInputSerializer, request.data)
        kind, context_id = fix.pop("kind"), fix.pop("context_id")
        if kind == SharingKind.FLY_OUT:
            share_with_fly_out(user=user, fly_out_id=context_id, fix=fix)
        else:
            share_for_ppr(user=user, ppr_id=context_id, fix=fix)
        return Response(status=204)

    @extend_schema(responses={204: None})
    def delete(self, request: Request) -> Response:
        delete_position(get_request_user(request))
        return Response(status=204)


class FlyOutPositionsView(APIView):
    @extend_schema(responses=PositionSerializer(many=True))
    def get(self, request: Request, fly_out_id: UUID) -> Response:
        fly_outs = FlyOut.objects.filter_visible_to(get_request_user(request))
        fly_out = get_object_or_404(fly_outs, id=fly_out_id)
        # A postponed Fly-Out can hold positions from its earlier date.
        day_start, _ = get_uk_day_bounds(fly_out.date)
        positions = Position.objects.filter_unexpired().filter(
            member__fly_out=fly_out, recorded_at__gte=day_start
        )
        return Response(PositionSerializer(positions, many=True).data)


class InboundScheduleView(APIView):
    @extend_schema(responses=InboundScheduleSerializer)
    def get(self, request: Request, airfield_id: UUID) -> Response:
        user = get_request_user(request)
        schedule = get_inbound_schedule(user, get_visible_airfield(user, airfield_id))
        return Response(InboundScheduleSerializer(schedule).data)


class InboundPositionsView(APIView):
    @extend_schema(responses=PositionSerializer(many=True))
    def get(self, request: Request, airfield_id: UUID) -> Response:
        user = get_request_user(request)
        positions = list_inbound_positions(user, get_visible_airfield(user, airfield_id))
        return Response(PositionSerializer(positions, many=True).data)
