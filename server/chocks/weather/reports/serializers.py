from rest_framework import serializers

from chocks.weather.forecasts.serializers import ConditionsSerializer
from chocks.weather.measurements import WindSerializer


class CloudLayerSerializer(serializers.Serializer):
    cover = serializers.ChoiceField(["FEW", "SCT", "BKN", "OVC", "VV"])
    base_ft = serializers.IntegerField(allow_null=True, help_text="Above the aerodrome.")
    convective_type = serializers.ChoiceField(["CB", "TCU"], allow_null=True)


class ReportElementsSerializer(serializers.Serializer):
    wind = WindSerializer(allow_null=True)
    wind_range_deg = serializers.ListField(
        child=serializers.IntegerField(), help_text="The two extremes of a varying direction."
    )
    visibility_m = serializers.IntegerField(allow_null=True)
    codes = serializers.ListField(
        child=serializers.CharField(), help_text="Groups such as -SHRA, 3000SW and CAVOK."
    )
    clouds = CloudLayerSerializer(many=True)


class ReportPeriodSerializer(serializers.Serializer):
    change = serializers.ChoiceField(["BECMG", "TEMPO"], allow_null=True)
    probability_percent = serializers.IntegerField(allow_null=True)
    starts_at = serializers.DateTimeField(allow_null=True)
    ends_at = serializers.DateTimeField(allow_null=True)
    elements = ReportElementsSerializer()


class DecodedMetarSerializer(serializers.Serializer):
    conditions = ConditionsSerializer()
    elements = ReportElementsSerializer()
    trends = ReportPeriodSerializer(many=True)


class DecodedTafSerializer(serializers.Serializer):
    periods = ReportPeriodSerializer(many=True)


class ReportSerializer(serializers.Serializer):
    icao = serializers.CharField()
    station_name = serializers.CharField()
    latitude = serializers.FloatField()
    longitude = serializers.FloatField()
    raw_text = serializers.CharField()
    issued_at = serializers.DateTimeField()


class MetarSerializer(ReportSerializer):
    decoded = DecodedMetarSerializer(allow_null=True)


class TafSerializer(ReportSerializer):
    expires_at = serializers.DateTimeField()
    decoded = DecodedTafSerializer(allow_null=True)
