from typing import Any

from rest_framework import serializers

from chocks.core.fields import BoundedListField, CoordinatesSerializer, FiniteFloatField

MAX_TRACK_POINT_COUNT = 20_000
MAX_SAFE_INTEGER = 2**53


def is_number_within(value: Any, limit: int) -> bool:
    """False for a bool, NaN and infinity."""
    return type(value) in (int, float) and -limit <= value <= limit


def is_canonical_point(point: Any) -> bool:
    """Whether `point` has exactly the required fields, with valid values in their stored form."""
    match point:
        case {
            "latitude": latitude,
            "longitude": longitude,
            "timestamp_ms": timestamp_ms,
            "altitude_ft": altitude_ft,
            "speed_kt": speed_kt,
            **other_values,
        }:
            return (
                is_number_within(latitude, 90)
                and is_number_within(longitude, 180)
                and type(timestamp_ms) is int
                and 0 <= timestamp_ms <= MAX_SAFE_INTEGER
                and (altitude_ft is None or is_number_within(altitude_ft, MAX_SAFE_INTEGER))
                and (speed_kt is None or is_number_within(speed_kt, MAX_SAFE_INTEGER))
                and not other_values
            )
    return False


class TrackPointSerializer(CoordinatesSerializer):
    timestamp_ms = serializers.IntegerField(min_value=0, max_value=MAX_SAFE_INTEGER)
    altitude_ft = FiniteFloatField(allow_null=True)
    speed_kt = FiniteFloatField(allow_null=True)
    is_landing = serializers.BooleanField(required=False)

    def run_validation(self, data: Any = serializers.empty) -> Any:
        # Validating each field would take most of an upload's time.
        return data if is_canonical_point(data) else super().run_validation(data)


class TrackSerializer(serializers.Serializer):
    points = BoundedListField(child=TrackPointSerializer(), max_length=MAX_TRACK_POINT_COUNT)
