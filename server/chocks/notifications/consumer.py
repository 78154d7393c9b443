import asyncio
import time
from typing import Any
from uuid import UUID

from channels.db import database_sync_to_async
from channels.generic.websocket import AsyncWebsocketConsumer
from rest_framework.exceptions import APIException

from chocks.accounts.authentication import BearerAuthentication, get_token_user
from chocks.accounts.serializers import AccessTokenSerializer
from chocks.core.camel_case import parse_json
from chocks.core.validation import validate_data
from chocks.notifications.serializers import ReadyEventSerializer
from chocks.notifications.sockets import BROADCAST_GROUP, get_user_group

AUTHENTICATION_TIMEOUT_SECONDS = 10
MAX_MESSAGE_LENGTH = 900
UNAUTHORISED_CLOSE_CODE = 4401


def authenticate_message(text: str) -> tuple[UUID, float]:
    """Return the user ID and the expiry timestamp of the access token in the JSON `text`."""
    if len(text) > MAX_MESSAGE_LENGTH:
        raise ValueError(f"Message length {len(text)} exceeds {MAX_MESSAGE_LENGTH}.")
    credentials = validate_data(AccessTokenSerializer, parse_json(text))
    token = BearerAuthentication().get_validated_token(credentials["access_token"].encode())
    return get_token_user(token).id, token["exp"]


class UserConsumer(AsyncWebsocketConsumer):
    """Sends a user's events. The client's only message is its access token."""

    is_authenticated = False
    close_task: asyncio.Task[None]

    async def connect(self) -> None:
        self.close_task = asyncio.create_task(self.close_after(AUTHENTICATION_TIMEOUT_SECONDS))
        await self.accept()

    async def disconnect(self, code: int) -> None:
        self.close_task.cancel()

    async def receive(self, text_data: str | None = None, bytes_data: bytes | None = None) -> None:
        if self.is_authenticated:
            return
        self.close_task.cancel()
        try:
            user_id, expiry = await database_sync_to_async(authenticate_message)(text_data or "")
        except (ValueError, APIException):
            await self.close(UNAUTHORISED_CLOSE_CODE)
            return
        self.is_authenticated = True
        self.close_task = asyncio.create_task(self.close_after(expiry - time.time()))
        # The base class discards the members of `groups` on disconnection.
        self.groups = [get_user_group(user_id), BROADCAST_GROUP]
        for group in self.groups:
            await self.channel_layer.group_add(group, self.channel_name)
        await self.send(ReadyEventSerializer({}).render_json())

    async def close_after(self, delay_seconds: float) -> None:
        await asyncio.sleep(delay_seconds)
        await self.close(UNAUTHORISED_CLOSE_CODE)

    async def dispatch(self, message: dict[str, Any]) -> None:
        # The base class switches threads for each message, to close old database connections.
        # Forwarding uses none, and is the most frequent message.
        if message["type"] == "forward_event":
            await self.send(message["text"])
        else:
            await super().dispatch(message)

    async def close_socket(self, message: dict[str, Any]) -> None:
        await self.close(UNAUTHORISED_CLOSE_CODE)
