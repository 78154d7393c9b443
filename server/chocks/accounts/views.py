from datetime import timedelta

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from chocks.accounts import services
from chocks.accounts.authentication import get_request_user
from chocks.accounts.serializers import (
    AccessTokenSerializer,
    CodeRequestSerializer,
    CodeVerificationSerializer,
    ProfileInputSerializer,
    ProfileSerializer,
    RefreshTokenSerializer,
    SessionSerializer,
)
from chocks.core.throttles import ClientThrottle
from chocks.core.validation import validate_data
from chocks.core.views import TokenlessView


class CodeRequestThrottle(ClientThrottle):
    limit = 30
    window = timedelta(hours=1)


class CodeVerificationThrottle(ClientThrottle):
    limit = 60
    window = timedelta(hours=1)


class RequestCodeView(TokenlessView):
    throttle_classes = [CodeRequestThrottle]

    @extend_schema(request=CodeRequestSerializer, responses={204: None})
    def post(self, request: Request) -> Response:
        services.send_sign_in_code(**validate_data(CodeRequestSerializer, request.data))
        return Response(status=204)


class VerifyCodeView(TokenlessView):
    throttle_classes = [CodeVerificationThrottle]

    @extend_schema(request=CodeVerificationSerializer, responses=SessionSerializer)
    def post(self, request: Request) -> Response:
        session = services.create_session(**validate_data(CodeVerificationSerializer, request.data))
        return Response(SessionSerializer(session).data)


class RefreshView(TokenlessView):
    @extend_schema(request=RefreshTokenSerializer, responses=AccessTokenSerializer)
    def post(self, request: Request) -> Response:
        body = validate_data(RefreshTokenSerializer, request.data)
        return Response({"access_token": services.refresh_access_token(**body)})


class SignOutView(TokenlessView):
    @extend_schema(request=RefreshTokenSerializer, responses={204: None})
    def post(self, request: Request) -> Response:
        services.revoke_session(**validate_data(RefreshTokenSerializer, request.data))
        return Response(status=204)


class AccountView(APIView):
    @extend_schema(responses=ProfileSerializer)
    def get(self, request: Request) -> Response:
        return Response(ProfileSerializer(get_request_user(request)).data)

    @extend_schema(request=ProfileInputSerializer, responses=ProfileSerializer)
    def put(self, request: Request) -> Response:
        user = get_request_user(request)
        body = validate_data(ProfileInputSerializer, request.data)
        user.name, user.phone = body["name"], body["phone"]
        user.save(update_fields=["name", "phone"])
        return Response(ProfileSerializer(user).data)

    @extend_schema(responses={204: None})
    def delete(self, request: Request) -> Response:
        services.delete_account(get_request_user(request))
        return Response(status=204)
