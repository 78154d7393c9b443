import asyncio
import time
from typing import Any

from channels.db import database_sync_to_async
from channels.generic.websocket import AsyncWebsocketConsumer
from rest_framework.exceptions import APIException

from chocks.accounts.authentication import BearerAuthentication, get_token_user
from chocks.accounts.serializers import AccessTokenSerializer
from chocks.core.camel_case import parse_json
from chocks.core.validation import validate_data
from chocks.notifications.relay import UNAUTHORISED_CLOSE_CODE, relay
from chocks.notifications.serializers import ReadyEventSerializer

AUTHENTICATION_TIMEOUT_SECONDS = 10
MAX_MESSAGE_LENGTH = 900


def authenticate_message(text: str) -> tuple[str, float]:
    """Return the user ID and the expiry timestamp of the access token in the JSON `text`."""
    if len(text) > MAX_MESSAGE_LENGTH:
        raise ValueError(f"Message length {len(text)} exceeds {MAX_MESSAGE_LENGTH}.")
    credentials = validate_data(AccessTokenSerializer, parse_json(text))
    token = BearerAuthentication().get_validated_token(credentials["access_token"].encode())
    return str(get_token_user(token).id), token["exp"]


class UserConsumer(AsyncWebsocketConsumer):
    """A user's socket. The client's only message is its access token."""

    # The relay receives for all sockets, so they need no channels of their own.
    channel_layer_alias = None

    user_id: str | None = None
    close_task: asyncio.Task[None]

    async def __call__(self, *args: Any) -> None:
        try:
            await super().__call__(*args)
        finally:
            # Unlike `disconnect`, this also runs after an error.
            if self.user_id:
                await relay.remove_socket(self.user_id, self)

    async def connect(self) -> None:
        self.close_task = asyncio.create_task(self.close_after(AUTHENTICATION_TIMEOUT_SECONDS))
        await self.accept()

    async def disconnect(self, code: int) -> None:
        self.close_task.cancel()

    async def receive(self, text_data: str | None = None, bytes_data: bytes | None = None) -> None:
        if self.user_id:
            return
        self.close_task.cancel()
        try:
            user_id, expiry = await database_sync_to_async(authenticate_message)(text_data or "")
        except (ValueError, APIException):
            await self.close(UNAUTHORISED_CLOSE_CODE)
            return

        await relay.add_socket(user_id, self)
        self.user_id = user_id
        self.close_task = asyncio.create_task(self.close_after(expiry - time.time()))
        await self.send(ReadyEventSerializer({}).render_json())

    async def close_after(self, delay_seconds: float) -> None:
        await asyncio.sleep(delay_seconds)
        await self.close(UNAUTHORISED_CLOSE_CODE)
