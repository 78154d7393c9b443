from rest_framework import serializers

from chocks.weather.measurements import WindSerializer


class ConditionsSerializer(serializers.Serializer):
    wind = WindSerializer(allow_null=True)
    qnh_hpa = serializers.FloatField(allow_null=True)
    visibility_m = serializers.IntegerField(allow_null=True)
    cloud_base_ft = serializers.IntegerField(allow_null=True, help_text="Above ground.")
    is_clear_of_low_cloud = serializers.BooleanField(
        help_text="If false, a null cloudBaseFt is unknown."
    )
    temperature_c = serializers.FloatField(allow_null=True)
    dew_point_c = serializers.FloatField(allow_null=True)


class CloudLevelSerializer(serializers.Serializer):
    height_ft = serializers.IntegerField(help_text="Above ground.")
    cover_percent = serializers.IntegerField()


class ThermalSerializer(serializers.Serializer):
    strength_kt = serializers.FloatField()
    height_ft = serializers.IntegerField(help_text="Above ground.")


class ForecastHourSerializer(serializers.Serializer):
    starts_at = serializers.DateTimeField()
    weather_code = serializers.IntegerField(allow_null=True, help_text="WMO code.")
    temperature_c = serializers.FloatField(allow_null=True)
    wind = WindSerializer(allow_null=True)
    cloud_levels = CloudLevelSerializer(many=True, help_text="Ascending. Empty if unknown.")
    thermal = ThermalSerializer(allow_null=True)


class ForecastDaySerializer(serializers.Serializer):
    date = serializers.DateField()
    weather_code = serializers.IntegerField(allow_null=True, help_text="WMO code.")
    min_temperature_c = serializers.FloatField(allow_null=True)
    max_temperature_c = serializers.FloatField(allow_null=True)
    daylight_winds = WindSerializer(many=True)


class ForecastSerializer(serializers.Serializer):
    fetched_at = serializers.DateTimeField()
    conditions = ConditionsSerializer()
    hours = ForecastHourSerializer(many=True, help_text="The daylight hours of the first two days.")
    days = ForecastDaySerializer(many=True)
