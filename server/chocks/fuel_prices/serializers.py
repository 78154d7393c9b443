from rest_framework import serializers

from chocks.fuel_prices.models import Forecourt, FuelPrice


class FuelPriceSerializer(serializers.ModelSerializer):
    class Meta:
        model = FuelPrice
        fields = read_only_fields = ["grade", "pence_per_litre", "updated_at", "is_plausible"]


class ForecourtSerializer(serializers.ModelSerializer):
    prices = FuelPriceSerializer(many=True)

    class Meta:
        model = Forecourt
        read_only_fields = ["id", "name", "address", "latitude", "longitude"]
        fields = [*read_only_fields, "prices"]


class NearbyFuelSerializer(serializers.Serializer):
    is_sample = serializers.BooleanField()
    checked_at = serializers.DateTimeField()
    forecourts = ForecourtSerializer(many=True, help_text="Nearest first.")
