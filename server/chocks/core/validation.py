from typing import Any

from rest_framework.serializers import BaseSerializer


def validate_data(serializer_class: type[BaseSerializer], data: Any) -> dict[str, Any]:
    """Return the validated form of `data`, or raise ValidationError."""
    serializer = serializer_class(data=data)
    serializer.is_valid(raise_exception=True)
    return serializer.validated_data
