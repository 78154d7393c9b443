"""Helpers for async tests, which need `pytest.mark.django_db(transaction=True)`."""

from contextlib import asynccontextmanager

from channels.testing import WebsocketCommunicator
from rest_framework_simplejwt.tokens import AccessToken

from config.asgi import application

TIMEOUT_SECONDS = 20


@asynccontextmanager
async def open_socket(user=None):
    """Yield a connected socket, which is authenticated if `user` is given."""
    socket = WebsocketCommunicator(application, "/api/v1/socket")
    await socket.connect(TIMEOUT_SECONDS)
    if user is not None:
        await socket.send_json_to({"accessToken": str(AccessToken.for_user(user))})
        assert await receive_event(socket) == {"type": "ready"}
    yield socket
    await socket.disconnect(timeout=TIMEOUT_SECONDS)


async def receive_event(socket):
    return await socket.receive_json_from(TIMEOUT_SECONDS)


async def receive_close_code(socket):
    return (await socket.receive_output(TIMEOUT_SECONDS))["code"]
