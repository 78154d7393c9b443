from uuid import UUID

from rest_framework import serializers

from chocks.airfields.models import AccessRequest


class AccessCodeSerializer(serializers.Serializer):
    access_code = serializers.CharField(max_length=20)


class AccessRequestInputSerializer(AccessCodeSerializer):
    message = serializers.CharField(max_length=300, allow_blank=True, default="")


class PilotAccessRequestSerializer(serializers.ModelSerializer):
    airfield_id = serializers.SerializerMethodField(help_text="Null unless approved.")

    class Meta:
        model = AccessRequest
        read_only_fields = ["id", "access_code", "status", "created_at"]
        fields = [*read_only_fields, "airfield_id"]

    def get_airfield_id(self, access_request: AccessRequest) -> UUID | None:
        is_approved = access_request.status == AccessRequest.Status.APPROVED
        return access_request.airfield_id if is_approved else None


class OperatorAccessRequestSerializer(serializers.ModelSerializer):
    pilot_name = serializers.CharField(source="pilot.name")
    pilot_email = serializers.CharField(source="pilot.email")

    class Meta:
        model = AccessRequest
        read_only_fields = ["id", "message", "status", "created_at"]
        fields = [*read_only_fields, "pilot_name", "pilot_email"]


class AccessDecisionSerializer(serializers.Serializer):
    status = serializers.ChoiceField(
        [AccessRequest.Status.APPROVED.value, AccessRequest.Status.REVOKED.value]
    )
