from rest_framework import serializers

from chocks.weather.forecasts.serializers import ForecastSerializer
from chocks.weather.reports.serializers import MetarSerializer, TafSerializer
from chocks.weather.stations.serializers import StationObservationSerializer


class WeatherSnapshotSerializer(serializers.Serializer):
    is_sample = serializers.BooleanField()
    forecast = ForecastSerializer(allow_null=True)
    metar = MetarSerializer(allow_null=True)
    taf = TafSerializer(allow_null=True)
    station = StationObservationSerializer(allow_null=True)
