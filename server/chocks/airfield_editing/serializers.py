"""The validation that an operator's edit, a correction and a new airfield share."""

from decimal import Decimal
from typing import Any
from urllib.parse import urlsplit

from django.contrib.postgres.fields import ArrayField
from django.core.validators import URLValidator
from django.utils import timezone
from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from chocks.airfields.models import Airfield, Runway
from chocks.airfields.runways import DESIGNATOR_PATTERN, is_plausible_heading
from chocks.airfields.serializers import AIRFIELD_DETAIL_FIELDS
from chocks.core.fields import BoundedListField, FiniteFloatField, PhoneField

CHANNEL_STEP_MHZ = Decimal("0.005")
MAX_RUNWAY_COUNT = 24
MAX_FREQUENCY_COUNT = 20
# The British Isles, including the Channel Islands and Shetland.
LATITUDE_RANGE: dict[str, Any] = {"min_value": 49, "max_value": 61}
LONGITUDE_RANGE: dict[str, Any] = {"min_value": -11, "max_value": 2}
OPTIONAL: dict[str, Any] = {"required": False, "allow_null": True}
PREVIOUS_VALUES_HELP = "The values before editing. If one has changed since, it is edit_conflict."


class WebUrlField(serializers.CharField):
    """An HTTP or HTTPS URL. Its path and query may contain `{placeholder}` text."""

    def to_internal_value(self, data: Any) -> str:
        url = super().to_internal_value(data)
        URLValidator(schemes=["http", "https"])(url)
        if "@" in urlsplit(url).netloc:
            raise serializers.ValidationError("The URL must not contain credentials.")
        return url


class RunwayInputSerializer(serializers.Serializer):
    designator = serializers.RegexField(DESIGNATOR_PATTERN)
    true_heading_deg = serializers.IntegerField(min_value=1, max_value=360, allow_null=True)
    length_m = serializers.IntegerField(min_value=20, max_value=6000, allow_null=True)
    width_m = serializers.IntegerField(min_value=1, max_value=1000, allow_null=True)
    surface = serializers.ChoiceField(Runway.Surface.values, allow_null=True)
    is_closed = serializers.BooleanField()
    circuit_direction = serializers.ChoiceField(Runway.CircuitDirection.values, allow_null=True)
    circuit_height_ft = serializers.IntegerField(min_value=200, max_value=3000, allow_null=True)

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        heading_deg, designator = attrs["true_heading_deg"], attrs["designator"]
        if heading_deg is not None and not is_plausible_heading(heading_deg, designator):
            message = f"{heading_deg} contradicts designator {designator!r}."
            raise serializers.ValidationError({"true_heading_deg": message})
        return attrs


class FrequencyInputSerializer(serializers.Serializer):
    # The serializer metaclass moves this declaration, so `Field.label` is not shadowed.
    label = serializers.CharField(max_length=100, allow_null=True)  # type: ignore[assignment]
    mhz = serializers.DecimalField(
        max_digits=6, decimal_places=3, min_value=Decimal(108), max_value=Decimal("136.990")
    )

    def validate_mhz(self, mhz: Decimal) -> Decimal:
        if mhz % CHANNEL_STEP_MHZ:
            raise serializers.ValidationError(f"{mhz} is not a multiple of {CHANNEL_STEP_MHZ}.")
        return mhz


class AirfieldDetailsSerializer(serializers.ModelSerializer):
    """The fields that any pilot may correct. An absent field is left unchanged."""

    icao = serializers.RegexField(r"^[A-Z]{4}$", **OPTIONAL)
    latitude = FiniteFloatField(required=False, **LATITUDE_RANGE)
    longitude = FiniteFloatField(required=False, **LONGITUDE_RANGE)
    runways: serializers.ListSerializer = serializers.ListSerializer(
        child=RunwayInputSerializer(), max_length=MAX_RUNWAY_COUNT, required=False
    )
    frequencies: serializers.ListSerializer = serializers.ListSerializer(
        child=FrequencyInputSerializer(), max_length=MAX_FREQUENCY_COUNT, required=False
    )
    phone = PhoneField(**OPTIONAL)
    ppr_form_url_template = WebUrlField(max_length=500, **OPTIONAL)
    website_url = WebUrlField(max_length=200, **OPTIONAL)
    webcam_url = WebUrlField(max_length=200, **OPTIONAL)

    serializer_field_mapping = {
        **serializers.ModelSerializer.serializer_field_mapping,
        ArrayField: BoundedListField,
    }

    class Meta:
        model = Airfield
        fields = AIRFIELD_DETAIL_FIELDS
        extra_kwargs = {
            "name": {"required": False},
            "elevation_ft": {"min_value": -50, "max_value": 4500},
            "overhead_height_ft": {"min_value": 500, "max_value": 5000},
            "landing_fee_gbp": {"min_value": Decimal(0)},
            "fuels": {"allow_empty": True, "max_length": len(Airfield.Fuel)},
            "facilities": {"allow_empty": True, "max_length": len(Airfield.Facility)},
        }

    def validate_runways(self, runways: list[dict[str, Any]]) -> list[dict[str, Any]]:
        # Parallel hard and grass runways can share their designators.
        if len({(runway["designator"], runway["surface"]) for runway in runways}) < len(runways):
            raise serializers.ValidationError("Two runways have equal designator and surface.")
        return runways

    def validate_fuels(self, fuels: list[str]) -> list[str]:
        return list(dict.fromkeys(fuels))

    def validate_facilities(self, facilities: list[str]) -> list[str]:
        return list(dict.fromkeys(facilities))

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if ("latitude" in attrs) != ("longitude" in attrs):
            raise serializers.ValidationError("latitude and longitude must be given together.")
        return attrs


@extend_schema_field(AirfieldDetailsSerializer)
class PreviousValuesField(serializers.DictField):
    """Is only compared, never validated or stored: an imported value can break the input rules."""

    def __init__(self) -> None:
        super().__init__(required=False, help_text=PREVIOUS_VALUES_HELP)


class OperatorEditSerializer(AirfieldDetailsSerializer):
    """The details, and the settings that only an operator changes."""

    previous_values = PreviousValuesField()

    class Meta(AirfieldDetailsSerializer.Meta):
        fields = [
            *AirfieldDetailsSerializer.Meta.fields,
            "auto_accepts_ppr",
            "is_private",
            "previous_values",
        ]


class NewAirfieldSerializer(AirfieldDetailsSerializer):
    """The details of an airfield that is not in the guide."""

    name = serializers.CharField(max_length=100)
    latitude = FiniteFloatField(**LATITUDE_RANGE)
    longitude = FiniteFloatField(**LONGITUDE_RANGE)
    is_private = serializers.BooleanField()

    class Meta(AirfieldDetailsSerializer.Meta):
        fields = [*AirfieldDetailsSerializer.Meta.fields, "is_private"]


class NoticeValuesSerializer(serializers.Serializer):
    text = serializers.CharField(max_length=500)
    valid_from = serializers.DateTimeField()
    valid_until = serializers.DateTimeField(allow_null=True)


class NoticeInputSerializer(NoticeValuesSerializer):
    previous_values = NoticeValuesSerializer(required=False, help_text=PREVIOUS_VALUES_HELP)

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        valid_until = attrs["valid_until"]
        if valid_until is not None and valid_until <= max(attrs["valid_from"], timezone.now()):
            message = f"{valid_until} must be after validFrom and in the future."
            raise serializers.ValidationError({"valid_until": message})
        return attrs


class PhotoUploadSerializer(serializers.Serializer):
    photo = serializers.FileField()


class AirfieldPhotoSerializer(serializers.Serializer):
    url = serializers.ImageField(source="photo", allow_null=True, help_text="The URL can expire.")
