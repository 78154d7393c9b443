"""One serializer for each kind of synced record."""

from typing import Any

from rest_framework import serializers

from chocks.core.fields import BoundedListField
from chocks.logbook import models

SYNC_FIELDS = ["owner", "record_id", "revision", "installation_id", "edit_sequence"]


class RecordSerializer(serializers.ModelSerializer):
    id = serializers.UUIDField(source="record_id")

    def get_fields(self) -> dict[str, serializers.Field]:
        """Require every field and keep text unchanged: a push replaces the whole record."""
        fields = super().get_fields()
        for field in fields.values():
            field.required = True
            if isinstance(field, serializers.CharField):
                field.trim_whitespace = False
        return fields


class AircraftSerializer(RecordSerializer):
    class Meta:
        model = models.Aircraft
        exclude = SYNC_FIELDS


class FlightSerializer(RecordSerializer):
    class Meta:
        model = models.Flight
        exclude = SYNC_FIELDS
        extra_kwargs = {"block_minutes": {"max_value": models.MAX_BLOCK_MINUTES}}

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        for name in ("night_minutes", "ifr_minutes", "instrument_minutes"):
            if attrs[name] > attrs["block_minutes"]:
                message = f"{attrs[name]} exceeds blockMinutes {attrs['block_minutes']}."
                raise serializers.ValidationError({name: message})
        return attrs


class AmountChangeSerializer(serializers.Serializer):
    from_date = serializers.DateField()
    amount_gbp = serializers.DecimalField(**models.AMOUNT)


class ExpenseSerializer(RecordSerializer):
    amount_changes = BoundedListField(child=AmountChangeSerializer(), max_length=200)

    class Meta:
        model = models.Expense
        exclude = SYNC_FIELDS


class QualificationSerializer(RecordSerializer):
    class Meta:
        model = models.Qualification
        exclude = SYNC_FIELDS


class BroughtForwardSerializer(RecordSerializer):
    class Meta:
        model = models.BroughtForward
        exclude = SYNC_FIELDS


# Building a serializer's fields costs more than using them, so each instance is reused.
RECORD_SERIALIZERS: dict[str, RecordSerializer] = {
    "aircraft": AircraftSerializer(),
    "flight": FlightSerializer(),
    "expense": ExpenseSerializer(),
    "qualification": QualificationSerializer(),
    "broughtForward": BroughtForwardSerializer(),
}

RECORD_MODELS: dict[str, Any] = {
    kind: serializer.Meta.model for kind, serializer in RECORD_SERIALIZERS.items()
}
