from datetime import timedelta
from typing import Any

from django.utils import timezone
from rest_framework import serializers

from chocks.syndicates.models import Booking
from chocks.syndicates.serializers.fields import SyndicatePersonSerializer

MAX_DURATION = timedelta(days=90)
MAX_LEAD_TIME = timedelta(days=730)


class BookingPeriodSerializer(serializers.Serializer):
    starts_at = serializers.DateTimeField()
    ends_at = serializers.DateTimeField()


class BookingQuerySerializer(BookingPeriodSerializer):
    syndicate_id = serializers.UUIDField()


class BookingInputSerializer(BookingPeriodSerializer):
    note = serializers.CharField(max_length=200, allow_blank=True)

    def validate(self, values: dict[str, Any]) -> dict[str, Any]:
        if not timedelta(0) < values["ends_at"] - values["starts_at"] <= MAX_DURATION:
            raise serializers.ValidationError(
                {"ends_at": f"endsAt must be after startsAt, by {MAX_DURATION.days} days at most."}
            )
        if values["starts_at"] > timezone.now() + MAX_LEAD_TIME:
            raise serializers.ValidationError(
                {"starts_at": f"startsAt must be within {MAX_LEAD_TIME.days} days."}
            )
        return values


class NewBookingSerializer(BookingInputSerializer):
    id = serializers.UUIDField()
    syndicate_id = serializers.UUIDField()
    kind = serializers.ChoiceField(Booking.Kind.choices)


class BookingSerializer(NewBookingSerializer):
    registration = serializers.CharField(source="syndicate.registration")
    member = SyndicatePersonSerializer(allow_null=True)
