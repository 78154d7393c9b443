from typing import Any

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from chocks.airfield_editing.conflicts import read_details
from chocks.airfield_editing.serializers import AirfieldDetailsSerializer, PreviousValuesField
from chocks.contributions.models import AircraftType, Contribution
from chocks.contributions.proposals import ProposalField


class ContributionInputSerializer(serializers.Serializer):
    id = serializers.UUIDField(help_text="A repeated ID returns the existing contribution.")
    proposal = ProposalField()
    note = serializers.CharField(max_length=500, allow_blank=True)
    previous_values = PreviousValuesField()


class ContributionSerializer(serializers.ModelSerializer):
    proposal = ProposalField()
    airfield_id = serializers.UUIDField(allow_null=True)
    previous_values = serializers.SerializerMethodField()

    class Meta:
        model = Contribution
        read_only_fields = ["id", "note", "airfield_name", "status", "reason", "created_at"]
        fields = [*read_only_fields, "proposal", "airfield_id", "previous_values"]

    @extend_schema_field(AirfieldDetailsSerializer)
    def get_previous_values(self, contribution: Contribution) -> dict[str, Any]:
        return contribution.previous_values


class ContributorSerializer(serializers.Serializer):
    name = serializers.CharField()
    email = serializers.CharField()


class ReviewItemSerializer(ContributionSerializer):
    contributor = ContributorSerializer()
    current_values = serializers.SerializerMethodField()

    class Meta(ContributionSerializer.Meta):
        fields = [*ContributionSerializer.Meta.fields, "contributor", "current_values"]

    @extend_schema_field(AirfieldDetailsSerializer)
    def get_current_values(self, contribution: Contribution) -> dict[str, Any]:
        airfield = contribution.airfield
        if airfield is None or airfield.is_private:
            return contribution.previous_values
        return read_details(airfield, contribution.previous_values)


class ContributionRejectionSerializer(serializers.Serializer):
    reason = serializers.CharField(max_length=300)


class AircraftTypeSerializer(serializers.ModelSerializer):
    class Meta:
        model = AircraftType
        fields = read_only_fields = ["name", "aircraft_class"]
