"""JSON bodies with camelCase keys.

djangorestframework-camel-case runs a regular expression for every key of every row, which dominates
the time of a logbook page or a track. These classes convert each distinct key once.
"""

import json
import re
from collections.abc import Callable
from functools import cache, lru_cache
from typing import IO, Any

from rest_framework.exceptions import ParseError
from rest_framework.parsers import JSONParser
from rest_framework.renderers import JSONRenderer


@lru_cache(maxsize=2000)
def convert_to_camel_case(key: str) -> str:
    return re.sub(r"_([a-z0-9])", lambda match: match[1].upper(), key)


def convert_to_snake_case(key: str) -> str:
    return re.sub(r"[A-Z]", r"_\g<0>", key).lower()


def convert_keys(data: Any, convert_key: Callable[[str], str]) -> Any:
    if isinstance(data, dict):
        return {convert_key(key): convert_keys(value, convert_key) for key, value in data.items()}
    if isinstance(data, list):
        return [convert_keys(item, convert_key) for item in data]
    return data


def parse_json(content: bytes | str) -> Any:
    try:
        # A client chooses these keys, so their cache lasts for one body.
        return convert_keys(json.loads(content), cache(convert_to_snake_case))
    except (RecursionError, ValueError) as error:
        raise ParseError(f"The body is not valid JSON: {error}.") from error


def render_json(data: Any) -> bytes:
    return CamelCaseRenderer().render(data)


class CamelCaseParser(JSONParser):
    def parse(self, stream: IO[Any], *args: Any, **kwargs: Any) -> Any:
        return parse_json(stream.read())


class CamelCaseRenderer(JSONRenderer):
    # An error message can quote a lone surrogate from the request, which has no UTF-8 form.
    ensure_ascii = True

    def render(self, data: Any, *args: Any, **kwargs: Any) -> bytes:
        return super().render(convert_keys(data, convert_to_camel_case), *args, **kwargs)
