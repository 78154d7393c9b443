from rest_framework import serializers

from chocks.airfields.models import Airfield, Runway


class RunwaySerializer(serializers.ModelSerializer):
    class Meta:
        model = Runway
        fields = read_only_fields = [
            "designator",
            "true_heading_deg",
            "length_m",
            "width_m",
            "surface",
            "is_closed",
        ]


class AirfieldSerializer(serializers.ModelSerializer):
    runways = RunwaySerializer(many=True)

    class Meta:
        model = Airfield
        read_only_fields = ["id", "icao", "name", "town", "latitude", "longitude", "elevation_ft"]
        fields = [*read_only_fields, "runways"]


class GuideQuerySerializer(serializers.Serializer):
    since_version = serializers.IntegerField(min_value=0, default=0)


class GuideChangesSerializer(serializers.Serializer):
    version = serializers.IntegerField(help_text="The sinceVersion of the next request.")
    airfields = AirfieldSerializer(many=True)
    removed_ids = serializers.ListField(child=serializers.UUIDField())
