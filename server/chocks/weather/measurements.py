from typing import TypedDict

from rest_framework import serializers


class Wind(TypedDict):
    direction_deg: int | None
    speed_kt: int
    gust_kt: int | None


class WindSerializer(serializers.Serializer):
    direction_deg = serializers.IntegerField(allow_null=True, help_text="True. Null if variable.")
    speed_kt = serializers.IntegerField()
    gust_kt = serializers.IntegerField(allow_null=True)


def build_wind(
    direction_deg: float | None,
    speed_kt: float | None,
    gust_kt: float | None,
    *,
    is_variable: bool = False,
) -> Wind | None:
    """Return None for an unknown wind. A gust that does not exceed `speed_kt` is dropped."""
    if speed_kt is None or (direction_deg is None and not is_variable and speed_kt != 0):
        return None
    rounded_gust_kt = round(gust_kt or 0)
    return Wind(
        direction_deg=None if direction_deg is None else round(direction_deg),
        speed_kt=round(speed_kt),
        gust_kt=rounded_gust_kt if rounded_gust_kt > round(speed_kt) else None,
    )


def scale_value(value: float | None, factor: float) -> float | None:
    return None if value is None else round(value * factor, 2)
