from rest_framework import serializers

from chocks.airfields.models import Airfield, Frequency, Notice, Runway, Source

# The published fields that any pilot may suggest a correction to.
AIRFIELD_DETAIL_FIELDS = [
    "name",
    "icao",
    "town",
    "latitude",
    "longitude",
    "elevation_ft",
    "runways",
    "frequencies",
    "overhead_join",
    "overhead_height_ft",
    "circuit_notes",
    "briefing",
    "opening_hours",
    "landing_fee_gbp",
    "fee_notes",
    "fuels",
    "facilities",
    "is_ppr_required",
    "ppr_notes",
    "ppr_form_url_template",
    "phone",
    "email",
    "website_url",
    "webcam_url",
]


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
            "circuit_direction",
            "circuit_height_ft",
        ]


class FrequencySerializer(serializers.ModelSerializer):
    class Meta:
        model = Frequency
        fields = read_only_fields = ["label", "mhz", "confirmed_on"]


class NoticeSerializer(serializers.ModelSerializer):
    class Meta:
        model = Notice
        fields = read_only_fields = ["id", "text", "valid_from", "valid_until"]


class AirfieldSourceSerializer(serializers.ModelSerializer):
    class Meta:
        model = Source
        fields = read_only_fields = ["name", "updated_on"]


class AirfieldSerializer(serializers.ModelSerializer):
    runways = RunwaySerializer(many=True)
    frequencies = FrequencySerializer(many=True)
    notices = NoticeSerializer(many=True)
    sources = AirfieldSourceSerializer(many=True)

    class Meta:
        model = Airfield
        fields = read_only_fields = [
            "id",
            *AIRFIELD_DETAIL_FIELDS,
            "search_keywords",
            "auto_accepts_ppr",
            "is_private",
            "has_operator",
            "notices",
            "sources",
        ]


class GuideQuerySerializer(serializers.Serializer):
    since_version = serializers.IntegerField(min_value=0, default=0)


class GuideChangesSerializer(serializers.Serializer):
    version = serializers.IntegerField(help_text="The sinceVersion of the next request.")
    is_complete = serializers.BooleanField(help_text="If true, it replaces the stored guide.")
    airfields = AirfieldSerializer(many=True)
    removed_ids = serializers.ListField(child=serializers.UUIDField())


class PrivateGuideQuerySerializer(serializers.Serializer):
    digest = serializers.CharField(allow_blank=True, max_length=64, default="")


class PrivateGuideSerializer(serializers.Serializer):
    digest = serializers.CharField(help_text="The digest of the next request.")
    airfields = AirfieldSerializer(many=True, allow_null=True, help_text="Null if unchanged.")
