import math
from typing import Any

from rest_framework import serializers


class FiniteFloatField(serializers.FloatField):
    """Rejects NaN and infinity, which pass range validators but have no JSON form."""

    def to_internal_value(self, data: Any) -> float:
        value = super().to_internal_value(data)
        if not math.isfinite(value):
            self.fail("invalid")
        return value
