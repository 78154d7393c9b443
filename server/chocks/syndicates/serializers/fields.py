from decimal import Decimal
from typing import Any

from rest_framework import serializers

MAX_AMOUNT = Decimal("9999.99")
MAX_READING = Decimal("99999.99")


class QuantityField(serializers.DecimalField):
    """Pounds, hours or litres, to two decimal places. With `max_value`, it is non-negative."""

    def __init__(self, **kwargs: Any) -> None:
        min_value = Decimal(0) if "max_value" in kwargs else None
        super().__init__(max_digits=12, decimal_places=2, min_value=min_value, **kwargs)


class SyndicatePersonSerializer(serializers.Serializer):
    id = serializers.UUIDField()
    name = serializers.CharField(allow_blank=True)
