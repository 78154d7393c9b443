"""Turns a description into filters with a model behind an OpenAI-compatible API."""

import json
from typing import Any

from django.conf import settings

from chocks.airfield_search.serializers import SURFACES, InterpretationSerializer
from chocks.airfields.models import Airfield
from chocks.core.sources import SourceError, send_request, translate_errors

TIMEOUT_SECONDS = 5

INSTRUCTIONS = (
    "Convert a UK private pilot's description of an airfield into search filters. "
    "Set only what it asks for, and leave the rest null, empty or false. "
    "'Miles' are nautical miles. Runway lengths are in metres. A hard surface is asphalt or "
    "concrete. Food or drink means the cafe facility. requires_any_fuel is for fuel of no stated "
    "grade. Copy the words of any requirement that the filters cannot express, such as a place "
    "name, a price or a flying time, into ignored_words."
)


def build_object_schema(**properties: Any) -> dict[str, Any]:
    """Strict mode requires every property and forbids others."""
    return {
        "type": "object",
        "properties": properties,
        "required": list(properties),
        "additionalProperties": False,
    }


NULLABLE_NUMBER = {"anyOf": [{"type": "number"}, {"type": "null"}]}
RESPONSE_SCHEMA = build_object_schema(
    filters=build_object_schema(
        surface={"anyOf": [{"type": "string", "enum": SURFACES}, {"type": "null"}]},
        max_distance_nm=NULLABLE_NUMBER,
        min_runway_length_m=NULLABLE_NUMBER,
        max_runway_length_m=NULLABLE_NUMBER,
        facilities={"type": "array", "items": {"type": "string", "enum": Airfield.Facility.values}},
        fuels={"type": "array", "items": {"type": "string", "enum": Airfield.Fuel.values}},
        requires_any_fuel={"type": "boolean"},
    ),
    ignored_words={"type": "array", "items": {"type": "string"}},
)


def request_completion(text: str) -> Any:
    body = {
        "model": settings.LANGUAGE_MODEL_NAME,
        "messages": [
            {"role": "system", "content": INSTRUCTIONS},
            {"role": "user", "content": text},
        ],
        "response_format": {
            "type": "json_schema",
            "json_schema": {"name": "airfield_filters", "strict": True, "schema": RESPONSE_SCHEMA},
        },
    }
    with translate_errors("The language model"):
        response = send_request(
            "POST",
            f"{settings.LANGUAGE_MODEL_URL.rstrip('/')}/chat/completions",
            json=body,
            bearer_token=settings.LANGUAGE_MODEL_API_KEY,
            timeout_seconds=TIMEOUT_SECONDS,
        )
        choice = response.raise_for_status().json()["choices"][0]
        if choice["message"].get("refusal") or choice.get("finish_reason") == "length":
            raise SourceError("The language model refused the request or truncated its response.")
        return json.loads(choice["message"]["content"])


def interpret_with_model(text: str) -> dict[str, Any]:
    serializer = InterpretationSerializer(data=request_completion(text))
    if not serializer.is_valid():
        raise SourceError("The language model returned invalid filters.")
    interpretation = serializer.validated_data
    # Only the user's own words are echoed, so no generated text reaches the screen.
    ignored_words = [
        word for word in interpretation["ignored_words"] if word.lower() in text.lower()
    ]
    return {"filters": interpretation["filters"], "ignored_words": ignored_words}
