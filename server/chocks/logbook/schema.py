from typing import Any


def allow_overlapping_records(result: dict[str, Any], **kwargs: Any) -> dict[str, Any]:
    """Declare LogbookRecord with anyOf. A flight has every field of an aircraft, so oneOf fails."""
    record_schema = result["components"]["schemas"]["LogbookRecord"]
    record_schema["anyOf"] = record_schema.pop("oneOf")
    return result
