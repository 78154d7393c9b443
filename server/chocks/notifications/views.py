from django.db.models import QuerySet
from django.shortcuts import get_object_or_404
from drf_spectacular.utils import PolymorphicProxySerializer, extend_schema
from rest_framework.generics import ListAPIView
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from chocks.accounts.authentication import get_request_user
from chocks.core.errors import ApiError
from chocks.core.validation import validate_data
from chocks.notifications.alerts import get_alert_settings, update_alert_settings
from chocks.notifications.models import Alert
from chocks.notifications.serializers import (
    AlertSerializer,
    AlertSettingsSerializer,
    InstallationInputSerializer,
    PushTokenSerializer,
    ReadAlertsSerializer,
)
from chocks.notifications.sockets import SocketEventSerializer


class AlertsView(ListAPIView):
    serializer_class = AlertSerializer

    def get_queryset(self) -> QuerySet[Alert]:
        return get_request_user(self.request).alerts.all()


class ReadAlertsView(APIView):
    @extend_schema(request=ReadAlertsSerializer, responses={204: None})
    def post(self, request: Request) -> Response:
        alert_ids = validate_data(ReadAlertsSerializer, request.data)["alert_ids"]
        get_request_user(request).alerts.filter(id__in=alert_ids).update(is_read=True)
        return Response(status=204)


class AlertSettingsView(APIView):
    serializer_class = AlertSettingsSerializer

    def get(self, request: Request) -> Response:
        return Response(get_alert_settings(get_request_user(request)))

    def patch(self, request: Request) -> Response:
        serializer = AlertSettingsSerializer(data=request.data, partial=True)
        serializer.is_valid(raise_exception=True)
        update_alert_settings(get_request_user(request), serializer.validated_data)
        return self.get(request)


class InstallationsView(APIView):
    @extend_schema(request=InstallationInputSerializer, responses=PushTokenSerializer)
    def post(self, request: Request) -> Response:
        """Register a phone for alerts. Idempotent."""
        body = validate_data(InstallationInputSerializer, request.data)
        installation, _ = get_request_user(request).installations.get_or_create(**body)
        return Response(PushTokenSerializer(installation).data)


class InstallationAlertsView(ListAPIView):
    """The unread alerts that were created after the phone registered."""

    serializer_class = AlertSerializer

    def get_queryset(self) -> QuerySet[Alert]:
        user = get_request_user(self.request)
        installation = get_object_or_404(user.installations, push_token=self.kwargs["push_token"])
        return user.alerts.filter(is_read=False, created_at__gte=installation.registered_at)


class UpgradeRequiredError(ApiError):
    status_code = 426
    default_code = "upgrade_required"
    default_detail = "This path accepts only WebSocket connections."


class SocketView(APIView):
    @extend_schema(
        responses={
            101: PolymorphicProxySerializer(
                component_name="SocketEvent",
                serializers=lambda: sorted(
                    SocketEventSerializer.__subclasses__(), key=lambda event: event.event_type
                ),
                resource_type_field_name=None,
            )
        }
    )
    def get(self, request: Request) -> Response:
        """Open the user's WebSocket.

        Instead of a header, the client sends one AccessToken message. It then receives SocketEvent
        messages. Close code 4401 means that the token is missing, invalid or expired.
        """
        raise UpgradeRequiredError
