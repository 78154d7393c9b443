from datetime import datetime, timedelta

from django.db import models
from django.utils import timezone
from rest_framework import serializers

from chocks.core.fields import CoordinatesSerializer
from chocks.notifications.sockets import SocketEventSerializer
from chocks.positions.inbound import InboundRole
from chocks.positions.models import POSITION_LIFETIME
from chocks.ppr.serializers import MovementSerializer

# A fix dated in the future would outrank every true fix until that time.
MAX_CLOCK_SKEW = timedelta(minutes=2)


class SharingKind(models.TextChoices):
    FLY_OUT = "flyOut"
    PPR = "ppr"


class FixSerializer(CoordinatesSerializer):
    altitude_ft = serializers.IntegerField(min_value=-5000, max_value=100_000, allow_null=True)
    speed_kt = serializers.IntegerField(min_value=0, max_value=1000, allow_null=True)
    track_deg = serializers.IntegerField(min_value=0, max_value=360, allow_null=True)
    recorded_at = serializers.DateTimeField()


class PositionInputSerializer(FixSerializer):
    kind = serializers.ChoiceField(SharingKind.choices)
    context_id = serializers.UUIDField(help_text="The ID of the Fly-Out or the PPR.")

    def validate_recorded_at(self, recorded_at: datetime) -> datetime:
        now = timezone.now()
        if not now - POSITION_LIFETIME <= recorded_at <= now + MAX_CLOCK_SKEW:
            raise serializers.ValidationError(
                f"recordedAt must be at most {POSITION_LIFETIME} ago and {MAX_CLOCK_SKEW} ahead."
            )
        return recorded_at


class PositionSerializer(FixSerializer):
    aircraft_id = serializers.UUIDField(help_text="The ID of the Fly-Out member or the PPR.")


class PositionEventSerializer(SocketEventSerializer):
    """An aircraft has moved. A null `position` removes it from the map."""

    event_type = "position"
    map_id = serializers.UUIDField(help_text="The ID of the Fly-Out, or of a PPR's airfield.")
    aircraft_id = serializers.UUIDField()
    position = PositionSerializer(allow_null=True)


class ArrivalSerializer(serializers.Serializer):
    id = serializers.UUIDField()
    eta = serializers.DateTimeField()
    landed_at = serializers.DateTimeField(allow_null=True)
    aircraft_type = serializers.CharField(allow_blank=True)
    is_own = serializers.BooleanField()
    registration = serializers.CharField(allow_null=True, help_text="Null for an observer.")
    details = MovementSerializer(allow_null=True, help_text="Null except for an operator.")


class InboundScheduleSerializer(serializers.Serializer):
    date = serializers.DateField()
    role = serializers.ChoiceField(InboundRole.choices)
    arrivals = ArrivalSerializer(many=True)
