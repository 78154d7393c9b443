import datetime

from rest_framework import serializers

from chocks.core.fields import RegistrationField
from chocks.core.invite_codes import InviteCodeSerializer
from chocks.core.uk_time import get_uk_today
from chocks.notifications.sockets import SocketEventSerializer

MAX_DAYS_AHEAD = 365


class FlyOutAircraftSerializer(serializers.Serializer):
    registration = RegistrationField(allow_blank=True)


class FlyOutDetailsSerializer(serializers.Serializer):
    destination_id = serializers.UUIDField()
    date = serializers.DateField(help_text="In UK time.")
    note = serializers.CharField(max_length=200, allow_blank=True)

    def validate_date(self, day: datetime.date) -> datetime.date:
        today = get_uk_today()
        if not today <= day <= today + datetime.timedelta(days=MAX_DAYS_AHEAD):
            raise serializers.ValidationError(f"date must be 0 to {MAX_DAYS_AHEAD} days ahead.")
        return day


class NewFlyOutSerializer(FlyOutDetailsSerializer, FlyOutAircraftSerializer):
    id = serializers.UUIDField()


class FlyOutJoinSerializer(InviteCodeSerializer, FlyOutAircraftSerializer):
    """An invite code, in either case, and the aircraft of the user who joins."""


class FlyOutMemberSerializer(FlyOutAircraftSerializer):
    id = serializers.UUIDField()
    user_id = serializers.UUIDField()
    name = serializers.CharField(source="user.name", allow_blank=True)


class FlyOutSerializer(FlyOutDetailsSerializer):
    id = serializers.UUIDField()
    organiser_id = serializers.UUIDField(help_text="A member's userId.")
    invite_code = serializers.CharField()
    members = FlyOutMemberSerializer(many=True)


class FlyOutsChangedEventSerializer(SocketEventSerializer):
    """One of the user's Fly-Outs has changed, or is no longer theirs."""

    event_type = "flyOutsChanged"
