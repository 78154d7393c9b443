from collections.abc import Callable
from functools import cache
from typing import Any

from rest_framework.serializers import BaseSerializer


@cache
def get_shared_serializer(serializer_class: Callable[[], BaseSerializer]) -> BaseSerializer:
    """Building a serializer's fields costs more than using them, so one instance is reused."""
    return serializer_class()


def validate_data(serializer_class: Callable[[], BaseSerializer], data: Any) -> dict[str, Any]:
    """Return the validated form of `data`, or raise ValidationError."""
    return get_shared_serializer(serializer_class).run_validation(data)
