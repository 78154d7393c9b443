"""Sends events to users' WebSockets. Delivery is best effort: clients refetch on reconnection."""

import asyncio
from collections.abc import Iterable
from typing import Any, ClassVar
from uuid import UUID

from asgiref.sync import async_to_sync
from channels.layers import get_channel_layer
from django.db import transaction
from rest_framework import serializers

from chocks.core.camel_case import render_json

BROADCAST_GROUP = "broadcast"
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
        return render_json(self.data).decode()


def get_user_group(user_id: UUID) -> str:
    return f"user.{user_id}"


async def publish_message(groups: list[str], message: dict[str, Any]) -> None:
    channel_layer = get_channel_layer()
    for group in groups:
        async with asyncio.timeout(PUBLISH_TIMEOUT_SECONDS):
            await channel_layer.group_send(group, message)


def publish_on_commit(groups: list[str], message: dict[str, Any]) -> None:
    # robust=True logs a failure instead of raising it, so a request succeeds while Redis is down.
    transaction.on_commit(lambda: async_to_sync(publish_message)(groups, message), robust=True)


def send_event(user_ids: Iterable[UUID], event: SocketEventSerializer) -> None:
    """Send `event` to the users' open sockets after the current transaction, if any, commits."""
    groups = [get_user_group(user_id) for user_id in set(user_ids)]
    publish_on_commit(groups, {"type": "forward_event", "text": event.render_json()})


def broadcast_event(event: SocketEventSerializer) -> None:
    publish_on_commit([BROADCAST_GROUP], {"type": "forward_event", "text": event.render_json()})


def close_sockets(user_id: UUID) -> None:
    publish_on_commit([get_user_group(user_id)], {"type": "close_socket"})
