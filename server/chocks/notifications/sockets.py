"""Sends events to users' WebSockets. Delivery is best effort: clients refetch on reconnection."""

import asyncio
from collections.abc import Iterable
from typing import ClassVar
from uuid import UUID

from asgiref.sync import async_to_sync
from channels.layers import get_channel_layer
from rest_framework import serializers

from chocks.core.camel_case import render_json
from chocks.core.validation import get_shared_serializer
from chocks.notifications.deferred_calls import defer_call
from chocks.notifications.relay import RELAY_GROUP, RelayMessage

PUBLISH_TIMEOUT_SECONDS = 2


class SocketEventSerializer(serializers.Serializer):
    """The base of every event. Each direct subclass joins `SocketEvent` in the OpenAPI file."""

    event_type: ClassVar[str]

    def get_fields(self) -> dict[str, serializers.Field]:
        type_field = serializers.ChoiceField(
            [self.event_type], default=self.event_type, read_only=True
        )
        return {"type": type_field, **super().get_fields()}

    def render_json(self) -> str:
        return render_json(
            get_shared_serializer(type(self)).to_representation(self.instance)
        ).decode()


async def publish_message(message: RelayMessage) -> None:
    async with asyncio.timeout(PUBLISH_TIMEOUT_SECONDS):
        await get_channel_layer().group_send(RELAY_GROUP, message)


def defer_message(message: RelayMessage) -> None:
    defer_call(lambda: async_to_sync(publish_message)(message))


def send_event(user_ids: Iterable[UUID], event: SocketEventSerializer) -> None:
    """Send `event` to the users' open sockets after the current transaction, if any, commits."""
    recipient_ids = [str(user_id) for user_id in set(user_ids)]
    defer_message({"user_ids": recipient_ids, "text": event.render_json()})


def broadcast_event(event: SocketEventSerializer) -> None:
    defer_message({"user_ids": None, "text": event.render_json()})


def close_sockets(user_id: UUID) -> None:
    defer_message({"user_ids": [str(user_id)], "text": None})
