from typing import Any

from rest_framework import serializers

from chocks.core.fields import RegistrationField
from chocks.logbook.models import AircraftClass
from chocks.syndicates.models import Membership, Syndicate
from chocks.syndicates.serializers.fields import MAX_AMOUNT, MAX_READING, QuantityField


class SyndicateSettingsSerializer(serializers.Serializer):
    name = serializers.CharField(max_length=60)
    registration = RegistrationField()
    aircraft_type = serializers.CharField(max_length=60)
    aircraft_class = serializers.ChoiceField(AircraftClass.choices)
    meter_kind = serializers.ChoiceField(Syndicate.MeterKind.choices)
    hourly_rate_gbp = QuantityField(max_value=MAX_AMOUNT)
    fuel_price_per_litre_gbp = QuantityField(max_value=MAX_AMOUNT, allow_null=True)
    opening_meter_reading = QuantityField(max_value=MAX_READING)
    opening_engine_hours = QuantityField(max_value=MAX_READING, allow_null=True)
    opening_airframe_hours = QuantityField(max_value=MAX_READING, allow_null=True)
    check_due_airframe_hours = QuantityField(max_value=MAX_READING, allow_null=True)
    check_due_date = serializers.DateField(allow_null=True)

    def validate(self, values: dict[str, Any]) -> dict[str, Any]:
        has_due_hours = values["check_due_airframe_hours"] is not None
        if has_due_hours and values["opening_airframe_hours"] is None:
            raise serializers.ValidationError(
                {"opening_airframe_hours": "checkDueAirframeHours requires openingAirframeHours."}
            )
        return values


class NewSyndicateSerializer(SyndicateSettingsSerializer):
    id = serializers.UUIDField()


class SyndicateRoleSerializer(serializers.Serializer):
    role = serializers.ChoiceField(Membership.Role.choices)


class SyndicateMemberSerializer(SyndicateRoleSerializer):
    id = serializers.UUIDField(source="user.id")
    name = serializers.CharField(source="user.name", allow_blank=True)


class FormerRateSerializer(serializers.Serializer):
    hourly_rate_gbp = QuantityField()
    last_date = serializers.DateField(help_text="The last flight date that has this rate.")


class SyndicateSerializer(NewSyndicateSerializer, SyndicateRoleSerializer):
    joined_at = serializers.DateTimeField()
    invite_code = serializers.CharField(
        allow_null=True, help_text="Null if revoked, or if the user is not an admin."
    )
    members = SyndicateMemberSerializer(many=True)
    former_rates = FormerRateSerializer(many=True, help_text="Oldest first.")
    meter_reading = QuantityField()
    engine_hours = QuantityField(allow_null=True)
    airframe_hours = QuantityField(allow_null=True)
    hours_to_check = QuantityField(allow_null=True, help_text="Negative if the check is overdue.")
    month = serializers.CharField(help_text="The current month, as YYYY-MM.")
    month_due_gbp = QuantityField(help_text="The user's amount due for `month`.")
