"""Detects an edit that would overwrite a change that its author has not seen."""

import json
from collections.abc import Iterable
from typing import Any

from chocks.airfield_editing.serializers import AirfieldDetailsSerializer
from chocks.airfields.models import Airfield
from chocks.core.errors import ApiError

DETAIL_FIELDS = AirfieldDetailsSerializer().fields


class EditConflictError(ApiError):
    status_code = 409
    default_code = "edit_conflict"
    default_detail = "The stored values differ from previousValues."


def serialise_details(details: dict[str, Any]) -> dict[str, Any]:
    """Return the JSON form of `details`, without the keys that are not in DETAIL_FIELDS."""
    return {
        name: None if value is None else DETAIL_FIELDS[name].to_representation(value)
        for name, value in details.items()
        if name in DETAIL_FIELDS
    }


def read_details(airfield: Airfield, field_names: Iterable[str]) -> dict[str, Any]:
    return serialise_details({name: getattr(airfield, name) for name in field_names})


def is_same_value(first: Any, second: Any) -> bool:
    """Compare two JSON values. Lists are equal in any order."""
    if isinstance(first, list) and isinstance(second, list):
        return sorted(map(encode_entry, first)) == sorted(map(encode_entry, second))
    return first == second


def encode_entry(entry: Any) -> str:
    return json.dumps(entry, sort_keys=True)


def has_conflict(
    airfield: Airfield, changes: dict[str, Any], previous_values: dict[str, Any]
) -> bool:
    """Whether a field of `changes` now has neither its value in `previous_values` nor its new one.

    A field that `previous_values` omits is not checked.
    """
    new_values = serialise_details(changes)
    return any(
        not is_same_value(value, previous_values[name])
        and not is_same_value(value, new_values[name])
        for name, value in read_details(airfield, changes.keys() & previous_values.keys()).items()
    )
