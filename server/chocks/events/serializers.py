from datetime import datetime, timedelta
from typing import Any

from django.utils import timezone
from rest_framework import serializers

from chocks.events.models import Event

MAX_DURATION = timedelta(days=14)
MAX_LEAD_TIME = timedelta(days=731)


class EventSerializer(serializers.ModelSerializer):
    airfield_id = serializers.UUIDField()

    class Meta:
        model = Event
        read_only_fields = ["id", "title", "description", "starts_at", "ends_at"]
        fields = [*read_only_fields, "airfield_id"]


class EventInputSerializer(serializers.Serializer):
    airfield_id = serializers.UUIDField()
    title = serializers.CharField(max_length=80)
    description = serializers.CharField(max_length=2000, allow_blank=True)
    starts_at = serializers.DateTimeField()
    ends_at = serializers.DateTimeField()

    def validate_ends_at(self, ends_at: datetime) -> datetime:
        if not timedelta(0) < ends_at - timezone.now() <= MAX_LEAD_TIME:
            message = f"{ends_at} is not within the next {MAX_LEAD_TIME.days} days."
            raise serializers.ValidationError(message)
        return ends_at

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if not timedelta(0) < attrs["ends_at"] - attrs["starts_at"] <= MAX_DURATION:
            message = f"{attrs['ends_at']} is not within {MAX_DURATION.days} days after startsAt."
            raise serializers.ValidationError({"ends_at": message})
        return attrs
