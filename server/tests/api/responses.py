from datetime import timedelta

import httpx

from tests.api.operations import SCHEMA


def validate_response(label, response):
    """Fail on a server error, or on a response that the OpenAPI file does not describe."""
    assert response.status_code < 500, response.content
    method, path = label.split()
    converted = httpx.Response(
        response.status_code,
        headers=dict(response.headers),
        content=response.content,
        request=httpx.Request(method, response.wsgi_request.build_absolute_uri("/")),
    )
    converted.elapsed = timedelta(0)
    SCHEMA[path][method].validate_response(converted)
