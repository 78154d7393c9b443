from rest_framework import serializers

from chocks.airfields.models import Airfield
from chocks.ppr.models import BookOut, Ppr
from chocks.ppr.traffic import TrafficKind

MOVEMENT_FIELDS = [
    "id",
    "source",
    "pilot_name",
    "phone",
    "email",
    "registration",
    "aircraft_type",
    "persons_on_board",
    "notes",
    "created_at",
]


class PprAirfieldSerializer(serializers.ModelSerializer):
    class Meta:
        model = Airfield
        fields = read_only_fields = ["id", "name", "icao", "phone"]


class PprSerializer(serializers.ModelSerializer):
    airfield = PprAirfieldSerializer()

    class Meta:
        model = Ppr
        read_only_fields = [
            *MOVEMENT_FIELDS,
            "eta",
            "etd",
            "origin",
            "status",
            "is_withdrawn",
            "operator_message",
            "landed_at",
            "departed_at",
        ]
        fields = [*read_only_fields, "airfield"]


class BookOutSerializer(serializers.ModelSerializer):
    airfield = PprAirfieldSerializer()

    class Meta:
        model = BookOut
        read_only_fields = [
            *MOVEMENT_FIELDS,
            "etd",
            "destination",
            "endurance_minutes",
            "is_cancelled",
            "departed_at",
        ]
        fields = [*read_only_fields, "airfield"]


class MovementSerializer(serializers.ModelSerializer):
    """A PPR or a book-out. The fields that only the other kind has are null."""

    origin = serializers.CharField(allow_null=True)
    destination = serializers.CharField(allow_null=True)
    endurance_minutes = serializers.IntegerField(allow_null=True)

    class Meta:
        # DRF rejects the abstract Movement, so a subclass supplies the shared fields.
        model = Ppr
        read_only_fields = MOVEMENT_FIELDS
        fields = [*MOVEMENT_FIELDS, "origin", "destination", "endurance_minutes"]


class TrafficEntrySerializer(serializers.Serializer):
    kind = serializers.ChoiceField(TrafficKind.choices)
    movement = MovementSerializer()
    estimated_at = serializers.DateTimeField(allow_null=True)
    completed_at = serializers.DateTimeField(allow_null=True)


class TrafficSerializer(serializers.Serializer):
    date = serializers.DateField()
    inbound = TrafficEntrySerializer(many=True)
    outbound = TrafficEntrySerializer(many=True)


class TrafficCompletionSerializer(serializers.Serializer):
    kind = serializers.ChoiceField(TrafficKind.choices)
    is_completed = serializers.BooleanField()
