from typing import Any

from drf_spectacular.openapi import AutoSchema
from rest_framework import serializers


class ErrorSerializer(serializers.Serializer):
    code = serializers.CharField()
    message = serializers.CharField()
    # The serializer metaclass moves this declaration, so `Serializer.fields` is not shadowed.
    fields = serializers.DictField(child=serializers.ListField(child=serializers.CharField()))  # type: ignore[assignment]


class ErrorAwareSchema(AutoSchema):
    """Documents the shared error body as the default response of every operation."""

    def get_operation(self, *args: Any, **kwargs: Any) -> dict[str, Any] | None:
        operation = super().get_operation(*args, **kwargs)
        if operation is not None:
            error = self.resolve_serializer(ErrorSerializer(), "response")
            operation["responses"]["default"] = {
                "description": "Error",
                "content": {"application/json": {"schema": error.ref}},
            }
        return operation
