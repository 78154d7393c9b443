from typing import Any

from rest_framework import serializers


class BoundedListField(serializers.ListField):
    """Checks `max_length` first. ListField checks it only after validating every item."""

    max_length: int

    def to_internal_value(self, data: Any) -> list[Any]:
        if isinstance(data, list) and len(data) > self.max_length:
            self.fail("max_length", max_length=self.max_length)
        return super().to_internal_value(data)
