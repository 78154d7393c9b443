from collections.abc import Callable

from django.conf import settings
from django.http import HttpRequest, HttpResponse, JsonResponse

from chocks.core.error_handlers import build_error_body

Handler = Callable[[HttpRequest], HttpResponse]


def limit_body_size(get_response: Handler) -> Handler:
    """Apply DATA_UPLOAD_MAX_MEMORY_SIZE to streamed bodies, which Django does not limit."""

    def handle_request(request: HttpRequest) -> HttpResponse:
        max_bytes = settings.DATA_UPLOAD_MAX_MEMORY_SIZE
        content_length = request.headers.get("Content-Length", "")
        if content_length.isdecimal() and int(content_length) > max_bytes:
            message = f"Content-Length {content_length} exceeds {max_bytes} bytes."
            return JsonResponse(build_error_body("too_large", message), status=413)
        return get_response(request)

    return handle_request
