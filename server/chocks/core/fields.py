import math
import re
from typing import Any

from rest_framework import serializers

PHONE_PATTERN = r"^\+?[0-9 ()-]{7,29}$"
MIN_PHONE_DIGIT_COUNT = 7


class FiniteFloatField(serializers.FloatField):
    """Rejects NaN and infinity, which pass range validators but have no JSON form."""

    def to_internal_value(self, data: Any) -> float:
        value = super().to_internal_value(data)
        if not math.isfinite(value):
            self.fail("invalid")
        return value


class BoundedListField(serializers.ListField):
    """Checks `max_length` first. ListField checks it only after validating every item."""

    max_length: int

    def to_internal_value(self, data: Any) -> list[Any]:
        if isinstance(data, list) and len(data) > self.max_length:
            self.fail("max_length", max_length=self.max_length)
        return super().to_internal_value(data)


class SingleLineField(serializers.CharField):
    def to_internal_value(self, data: Any) -> str:
        return " ".join(super().to_internal_value(data).split())


class RegistrationField(SingleLineField):
    """Converts `gabcd` to `G-ABCD`."""

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(max_length=20, **kwargs)

    def to_internal_value(self, data: Any) -> str:
        return re.sub(r"^G ?([A-Z]{4})$", r"G-\1", super().to_internal_value(data).upper())


class PhoneField(serializers.RegexField):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(PHONE_PATTERN, **kwargs)

    def to_internal_value(self, data: Any) -> str:
        phone = super().to_internal_value(data)
        if sum(map(str.isdigit, phone)) < MIN_PHONE_DIGIT_COUNT:
            self.fail("invalid")
        return phone


class CoordinatesSerializer(serializers.Serializer):
    latitude = FiniteFloatField(min_value=-90, max_value=90)
    longitude = FiniteFloatField(min_value=-180, max_value=180)
