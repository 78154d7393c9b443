from uuid import UUID

from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from chocks.accounts.authentication import get_request_user
from chocks.core.invite_codes import JoinThrottle
from chocks.core.validation import validate_data
from chocks.flyouts import services
from chocks.flyouts.selectors import list_fly_outs
from chocks.flyouts.serializers import (
    FlyOutAircraftSerializer,
    FlyOutDetailsSerializer,
    FlyOutJoinSerializer,
    FlyOutSerializer,
    NewFlyOutSerializer,
)


def respond_with_fly_out(request: Request, fly_out_id: UUID, status: int = 200) -> Response:
    fly_out = get_object_or_404(list_fly_outs(get_request_user(request)), id=fly_out_id)
    return Response(FlyOutSerializer(fly_out).data, status=status)


class FlyOutListView(APIView):
    # MAX_FLY_OUTS_PER_USER bounds the list, so it has no pages.
    @extend_schema(responses=FlyOutSerializer(many=True))
    def get(self, request: Request) -> Response:
        return Response(FlyOutSerializer(list_fly_outs(get_request_user(request)), many=True).data)

    @extend_schema(request=NewFlyOutSerializer, responses={201: FlyOutSerializer})
    def post(self, request: Request) -> Response:
        body = validate_data(NewFlyOutSerializer, request.data)
        services.create_fly_out(user=get_request_user(request), **body)
        return respond_with_fly_out(request, body["id"], status=201)


class JoinFlyOutView(APIView):
    throttle_classes = [JoinThrottle]

    @extend_schema(request=FlyOutJoinSerializer, responses=FlyOutSerializer)
    def post(self, request: Request) -> Response:
        body = validate_data(FlyOutJoinSerializer, request.data)
        fly_out = services.join_fly_out(user=get_request_user(request), **body)
        return respond_with_fly_out(request, fly_out.id)


class FlyOutView(APIView):
    @extend_schema(request=FlyOutDetailsSerializer, responses=FlyOutSerializer)
    def put(self, request: Request, fly_out_id: UUID) -> Response:
        body = validate_data(FlyOutDetailsSerializer, request.data)
        services.update_fly_out(user=get_request_user(request), fly_out_id=fly_out_id, **body)
        return respond_with_fly_out(request, fly_out_id)

    @extend_schema(responses={204: None})
    def delete(self, request: Request, fly_out_id: UUID) -> Response:
        services.cancel_fly_out(user=get_request_user(request), fly_out_id=fly_out_id)
        return Response(status=204)


class FlyOutAircraftView(APIView):
    @extend_schema(request=FlyOutAircraftSerializer, responses=FlyOutSerializer)
    def put(self, request: Request, fly_out_id: UUID) -> Response:
        body = validate_data(FlyOutAircraftSerializer, request.data)
        services.set_registration(user=get_request_user(request), fly_out_id=fly_out_id, **body)
        return respond_with_fly_out(request, fly_out_id)


class FlyOutMemberView(APIView):
    @extend_schema(responses={204: None})
    def delete(self, request: Request, fly_out_id: UUID, member_id: UUID) -> Response:
        user = get_request_user(request)
        services.remove_member(user=user, fly_out_id=fly_out_id, member_id=member_id)
        return Response(status=204)
