from rest_framework import serializers

from chocks.core.fields import BoundedListField

MAX_CHANGE_COUNT = 2000


class MyAirfieldsSerializer(serializers.Serializer):
    home_id = serializers.UUIDField(allow_null=True)
    favourite_ids = serializers.ListField(child=serializers.UUIDField())
    operated_ids = serializers.ListField(child=serializers.UUIDField())


class MyAirfieldChangesSerializer(serializers.Serializer):
    home_id = serializers.UUIDField(allow_null=True, required=False)
    added_favourite_ids = BoundedListField(
        child=serializers.UUIDField(), max_length=MAX_CHANGE_COUNT, default=list
    )
    removed_favourite_ids = BoundedListField(
        child=serializers.UUIDField(), max_length=MAX_CHANGE_COUNT, default=list
    )
