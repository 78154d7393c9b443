from unittest.mock import Mock

import pytest
from channels.testing import HttpCommunicator
from django.http import HttpResponse
from django.urls import path

from chocks.notifications.deferred_calls import defer_call
from chocks.notifications.tests.sockets import TIMEOUT_SECONDS
from config.asgi import application

pytestmark = pytest.mark.django_db(transaction=True)


@pytest.fixture
def serve_request(settings):
    """Return a function that serves one ASGI request, whose view defers `callbacks`."""

    async def serve_view(callbacks, on_response=lambda: None):
        def handle_request(request):
            for callback in callbacks:
                defer_call(callback)
            return HttpResponse()

        async def run_application(scope, receive, send):
            async def send_message(message):
                if message["type"] == "http.response.body":
                    on_response()

            await application(scope, receive, send_message)

        settings.ROOT_URLCONF = (path("", handle_request),)
        client = HttpCommunicator(run_application, "GET", "/", headers=[(b"host", b"testserver")])
        await client.send_input({"type": "http.request"})
        await client.wait(TIMEOUT_SECONDS)

    return serve_view


async def test_callback_runs_after_the_response_is_sent(serve_request):
    steps = []
    await serve_request([lambda: steps.append("callback")], lambda: steps.append("response"))
    assert steps == ["response", "callback"]


async def test_failed_callback_does_not_stop_the_next(serve_request):
    next_callback = Mock()
    await serve_request([Mock(side_effect=TimeoutError), next_callback])
    next_callback.assert_called_once()
