from rest_framework import serializers

from chocks.airfields.models import Airfield
from chocks.core.fields import BoundedListField, CoordinatesSerializer, FiniteFloatField

MAX_DESCRIPTION_LENGTH = 200
MAX_DISTANCE_NM = 1000
MAX_RUNWAY_LENGTH_M = 6000
SURFACES = ["grass", "hard"]


class DescriptionSerializer(serializers.Serializer):
    text = serializers.CharField(max_length=MAX_DESCRIPTION_LENGTH)


class SearchFiltersSerializer(serializers.Serializer):
    surface = serializers.ChoiceField(SURFACES, allow_null=True)
    max_distance_nm = FiniteFloatField(min_value=1, max_value=MAX_DISTANCE_NM, allow_null=True)
    min_runway_length_m = FiniteFloatField(
        min_value=1, max_value=MAX_RUNWAY_LENGTH_M, allow_null=True
    )
    max_runway_length_m = FiniteFloatField(
        min_value=1, max_value=MAX_RUNWAY_LENGTH_M, allow_null=True
    )
    facilities = BoundedListField(
        child=serializers.ChoiceField(Airfield.Facility.values), max_length=len(Airfield.Facility)
    )
    fuels = BoundedListField(
        child=serializers.ChoiceField(Airfield.Fuel.values), max_length=len(Airfield.Fuel)
    )
    requires_any_fuel = serializers.BooleanField()


class InterpretationSerializer(serializers.Serializer):
    filters = SearchFiltersSerializer()
    ignored_words = serializers.ListField(
        child=serializers.CharField(), help_text="The words that no filter expresses."
    )


class AirfieldSearchSerializer(serializers.Serializer):
    filters = SearchFiltersSerializer()
    origin = CoordinatesSerializer(allow_null=True)

    def validate(self, attrs: dict) -> dict:
        if attrs["filters"]["max_distance_nm"] and attrs["origin"] is None:
            raise serializers.ValidationError({"origin": "maxDistanceNm requires an origin."})
        return attrs


class AirfieldMatchesSerializer(serializers.Serializer):
    airfield_ids = serializers.ListField(
        child=serializers.UUIDField(), help_text="Nearest first, or by name without an origin."
    )
