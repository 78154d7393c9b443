from rest_framework import serializers

from chocks.weather.measurements import WindSerializer


class StationReadingSerializer(serializers.Serializer):
    wind = WindSerializer(allow_null=True)
    temperature_c = serializers.FloatField(allow_null=True)
    dew_point_c = serializers.FloatField(allow_null=True)
    pressure_hpa = serializers.FloatField(allow_null=True, help_text="Uncalibrated: not a QNH.")


class StationObservationSerializer(serializers.Serializer):
    observed_at = serializers.DateTimeField()
    reading = StationReadingSerializer()


class StationStatusSerializer(serializers.Serializer):
    station_id = serializers.CharField(allow_null=True, help_text="Null without a station.")
    observation = StationObservationSerializer(allow_null=True)


class StationKeySerializer(serializers.Serializer):
    key = serializers.CharField()
