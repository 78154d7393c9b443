"""Converts every failure into the one error body: `code`, `message` and `fields`."""

from typing import Any

from django.http import Http404, HttpRequest, JsonResponse
from rest_framework.exceptions import NotFound, ValidationError
from rest_framework.response import Response
from rest_framework.views import exception_handler


def flatten_field_errors(detail: Any, path: str = "") -> dict[str, list[str]]:
    """Map each dotted field path in a nested ValidationError `detail` to its messages."""
    if isinstance(detail, list) and all(isinstance(entry, str) for entry in detail):
        return {path or "non_field_errors": [str(entry) for entry in detail]} if detail else {}
    children = detail.items() if isinstance(detail, dict) else enumerate(detail)
    fields: dict[str, list[str]] = {}
    for key, child in children:
        fields |= flatten_field_errors(child, f"{path}.{key}" if path else str(key))
    return fields


def build_error_body(
    code: str, message: str, fields: dict[str, list[str]] | None = None
) -> dict[str, Any]:
    return {"code": code, "message": message, "fields": fields or {}}


def handle_api_exception(exception: Exception, context: dict[str, Any]) -> Response | None:
    if isinstance(exception, Http404):
        exception = NotFound()
    response = exception_handler(exception, context)
    if response is None:
        return None
    if isinstance(exception, ValidationError):
        fields = flatten_field_errors(exception.detail)
        response.data = build_error_body("invalid", "Request validation failed.", fields)
    else:
        detail = response.data["detail"]
        response.data = build_error_body(detail.code, str(detail))
    return response


def handle_bad_request(request: HttpRequest, exception: Exception) -> JsonResponse:
    return JsonResponse(build_error_body("invalid", "Bad request."), status=400)


def handle_not_found(request: HttpRequest, exception: Exception) -> JsonResponse:
    return JsonResponse(build_error_body("not_found", "Not found."), status=404)


def handle_server_error(request: HttpRequest) -> JsonResponse:
    return JsonResponse(build_error_body("server_error", "Internal server error."), status=500)
