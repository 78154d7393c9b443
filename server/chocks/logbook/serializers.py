from drf_spectacular.utils import PolymorphicProxySerializer, extend_schema_field
from rest_framework import serializers

from chocks.core.fields import BoundedListField
from chocks.logbook.record_serializers import RECORD_SERIALIZERS

MAX_BATCH_SIZE = 500


@extend_schema_field(
    PolymorphicProxySerializer(
        component_name="LogbookRecord",
        serializers=[type(serializer) for serializer in RECORD_SERIALIZERS.values()],
        resource_type_field_name=None,
    )
)
class RecordField(serializers.Field):
    """Passes a record through unvalidated, so that one invalid record cannot fail its batch."""

    def to_internal_value(self, data: object) -> object:
        return data

    def to_representation(self, value: object) -> object:
        return value


class ChangeSerializer(serializers.Serializer):
    kind = serializers.ChoiceField(choices=list(RECORD_SERIALIZERS))
    id = serializers.UUIDField()
    record = RecordField(allow_null=True, help_text="Null for a deletion.")


class LocalChangeSerializer(ChangeSerializer):
    base_revision = serializers.IntegerField(min_value=0)
    edit_sequence = serializers.IntegerField(min_value=0, max_value=2**31 - 1)


class ServerChangeSerializer(ChangeSerializer):
    revision = serializers.IntegerField()


class PushSerializer(serializers.Serializer):
    installation_id = serializers.UUIDField()
    sync_epoch = serializers.UUIDField()
    changes = BoundedListField(child=LocalChangeSerializer(), max_length=MAX_BATCH_SIZE)

    def validate_changes(self, changes: list[dict]) -> list[dict]:
        if len({change["id"] for change in changes}) < len(changes):
            raise serializers.ValidationError("Each id must occur once in a batch.")
        return changes


class AcceptedChangeSerializer(serializers.Serializer):
    id = serializers.UUIDField()
    revision = serializers.IntegerField()


class RejectedChangeSerializer(serializers.Serializer):
    id = serializers.UUIDField()
    field_errors = serializers.DictField(child=serializers.ListField(child=serializers.CharField()))


class PushResultSerializer(serializers.Serializer):
    accepted = AcceptedChangeSerializer(many=True)
    conflicts = ServerChangeSerializer(many=True)
    rejected = RejectedChangeSerializer(many=True)
    over_quota_ids = serializers.ListField(
        child=serializers.UUIDField(), help_text="Valid changes that the account has no room for."
    )


class PullQuerySerializer(serializers.Serializer):
    since_revision = serializers.IntegerField(min_value=0)


class PullResultSerializer(serializers.Serializer):
    sync_epoch = serializers.UUIDField()
    revision = serializers.IntegerField(help_text="The sinceRevision of the next pull.")
    has_more = serializers.BooleanField()
    changes = ServerChangeSerializer(many=True)
