import datetime
from decimal import Decimal
from typing import Any

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from chocks.core.uk_time import get_uk_today
from chocks.core.validation import get_shared_serializer
from chocks.syndicates.models import Syndicate, SyndicateFlight
from chocks.syndicates.serializers.fields import (
    MAX_AMOUNT,
    MAX_READING,
    QuantityField,
    SyndicatePersonSerializer,
)

MAX_FLIGHT_HOURS = Decimal(24)


class SyndicateReadingsSerializer(serializers.Serializer):
    date = serializers.DateField()
    meter_start = QuantityField(max_value=MAX_READING)
    meter_end = QuantityField(max_value=MAX_READING)
    airframe_hours = QuantityField(max_value=MAX_FLIGHT_HOURS, allow_null=True)
    fuel_litres = QuantityField(max_value=MAX_AMOUNT, allow_null=True)

    def validate_date(self, date: datetime.date) -> datetime.date:
        if date > get_uk_today():
            raise serializers.ValidationError(f"date {date} is in the future.")
        return date

    def validate(self, values: dict[str, Any]) -> dict[str, Any]:
        if not 0 < values["meter_end"] - values["meter_start"] <= MAX_FLIGHT_HOURS:
            raise serializers.ValidationError(
                {"meter_end": f"meterEnd must exceed meterStart, by {MAX_FLIGHT_HOURS} at most."}
            )
        return values


class NewSyndicateFlightSerializer(SyndicateReadingsSerializer):
    id = serializers.UUIDField()
    fuel_paid_gbp = QuantityField(max_value=MAX_AMOUNT)


class SyndicateFlightInputSerializer(SyndicateReadingsSerializer):
    fuel_paid_gbp = QuantityField(max_value=MAX_AMOUNT)
    hourly_rate_gbp = QuantityField(max_value=MAX_AMOUNT, required=False, help_text="Admins only.")


class SyndicateChargeSerializer(NewSyndicateFlightSerializer):
    syndicate_id = serializers.UUIDField()
    syndicate_name = serializers.CharField(source="syndicate.name")
    registration = serializers.CharField(source="syndicate.registration")
    meter_kind = serializers.ChoiceField(Syndicate.MeterKind.choices, source="syndicate.meter_kind")
    hourly_rate_gbp = QuantityField()
    charge_gbp = QuantityField(help_text="Meter hours × hourlyRateGbp.")
    cost_gbp = QuantityField(help_text="chargeGbp − fuelPaidGbp. Negative for a credit.")
    is_void = serializers.BooleanField()


class SyndicateFlightChangeSerializer(serializers.Serializer):
    field = serializers.ChoiceField([*SyndicateFlightInputSerializer().fields, "is_void"])
    old_value = serializers.CharField(allow_null=True)
    new_value = serializers.CharField(allow_null=True)


class SyndicateCorrectionSerializer(serializers.Serializer):
    id = serializers.IntegerField()
    author = SyndicatePersonSerializer(allow_null=True)
    created_at = serializers.DateTimeField()
    changes = SyndicateFlightChangeSerializer(many=True)


class SyndicateBillingSerializer(serializers.Serializer):
    charge = SyndicateChargeSerializer(source="*")
    corrections = SyndicateCorrectionSerializer(many=True)


class SyndicateFlightSerializer(SyndicateReadingsSerializer):
    """`billing` is null unless the user is the flight's pilot or an admin."""

    id = serializers.UUIDField()
    pilot = SyndicatePersonSerializer(allow_null=True)
    is_void = serializers.BooleanField()
    billing = serializers.SerializerMethodField()

    @extend_schema_field(SyndicateBillingSerializer(allow_null=True))
    def get_billing(self, flight: SyndicateFlight) -> dict[str, Any] | None:
        membership = self.context["membership"]
        if not membership.is_admin and flight.pilot_id != membership.user_id:
            return None
        return get_shared_serializer(SyndicateBillingSerializer).to_representation(flight)


class StatementQuerySerializer(serializers.Serializer):
    month = serializers.RegexField(r"^(19|20)[0-9]{2}-(0[1-9]|1[0-2])$")


class StatementTotalsSerializer(serializers.Serializer):
    meter_hours = QuantityField()
    charges_gbp = QuantityField()
    fuel_credit_gbp = QuantityField()
    due_gbp = QuantityField()


class StatementAccountSerializer(serializers.Serializer):
    pilot = SyndicatePersonSerializer(allow_null=True)
    totals = StatementTotalsSerializer()
    charges = SyndicateChargeSerializer(many=True)


class StatementSerializer(serializers.Serializer):
    totals = StatementTotalsSerializer()
    accounts = StatementAccountSerializer(many=True)
