from rest_framework import serializers

from chocks.hospitality.models import Venue


class HospitalityQuerySerializer(serializers.Serializer):
    airfield_ids = serializers.ListField(child=serializers.UUIDField(), min_length=1, max_length=30)
    venue_limit = serializers.IntegerField(min_value=1, max_value=30, default=30)


class VenueSerializer(serializers.ModelSerializer):
    class Meta:
        model = Venue
        fields = read_only_fields = [
            "id",
            "kind",
            "name",
            "latitude",
            "longitude",
            "opening_hours",
            "phone",
        ]


class AirfieldVenuesSerializer(serializers.Serializer):
    airfield_id = serializers.UUIDField()
    venue_count = serializers.IntegerField()
    venues = VenueSerializer(many=True, help_text="Nearest first, up to venueLimit.")


class HospitalitySerializer(serializers.Serializer):
    is_sample = serializers.BooleanField()
    airfields = AirfieldVenuesSerializer(many=True)
