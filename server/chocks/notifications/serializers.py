from rest_framework import serializers

from chocks.core.fields import BoundedListField
from chocks.notifications.models import Alert
from chocks.notifications.sockets import SocketEventSerializer


class AlertSerializer(serializers.ModelSerializer):
    class Meta:
        model = Alert
        fields = read_only_fields = [
            "id",
            "type",
            "title",
            "body",
            "target_kind",
            "target_id",
            "target_date",
            "is_read",
            "created_at",
        ]


class ReadAlertsSerializer(serializers.Serializer):
    alert_ids = BoundedListField(child=serializers.UUIDField(), max_length=500)


class AlertSettingsSerializer(serializers.Serializer):
    ppr = serializers.BooleanField()
    events = serializers.BooleanField()
    groups = serializers.BooleanField()


class InstallationInputSerializer(serializers.Serializer):
    installation_id = serializers.UUIDField()


class PushTokenSerializer(serializers.Serializer):
    push_token = serializers.UUIDField()


class ReadyEventSerializer(SocketEventSerializer):
    """The token was accepted. Events from before this one were not delivered."""

    event_type = "ready"


class AlertsChangedEventSerializer(SocketEventSerializer):
    """The user may have a new alert."""

    event_type = "alertsChanged"
