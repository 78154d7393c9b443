"""Passes messages from the channel layer to this process's sockets.

Every process receives every message and selects its own recipients. An event for ten users
therefore costs one Redis command, where a group for each user would cost ten.
"""

import asyncio
import logging
from typing import TypedDict

from channels.generic.websocket import AsyncWebsocketConsumer
from channels.layers import get_channel_layer

logger = logging.getLogger(__name__)

RELAY_GROUP = "sockets"
UNAUTHORISED_CLOSE_CODE = 4401


class RelayMessage(TypedDict):
    # None selects every user.
    user_ids: list[str] | None
    # None closes the sockets.
    text: str | None


class Relay:
    """Subscribes to RELAY_GROUP for as long as it has sockets."""

    channel_name: str
    receive_task: asyncio.Task[None]

    def __init__(self) -> None:
        self.sockets_by_user_id: dict[str, set[AsyncWebsocketConsumer]] = {}
        self.lock = asyncio.Lock()

    async def add_socket(self, user_id: str, socket: AsyncWebsocketConsumer) -> None:
        async with self.lock:
            if not self.sockets_by_user_id:
                self.channel_name = await get_channel_layer().new_channel()
                await get_channel_layer().group_add(RELAY_GROUP, self.channel_name)
                self.receive_task = asyncio.create_task(self.receive_messages())
            self.sockets_by_user_id.setdefault(user_id, set()).add(socket)

    async def remove_socket(self, user_id: str, socket: AsyncWebsocketConsumer) -> None:
        async with self.lock:
            self.sockets_by_user_id[user_id].remove(socket)
            if not self.sockets_by_user_id[user_id]:
                del self.sockets_by_user_id[user_id]
            if not self.sockets_by_user_id:
                self.receive_task.cancel()
                await get_channel_layer().group_discard(RELAY_GROUP, self.channel_name)

    def list_sockets(self, user_ids: list[str] | None) -> list[AsyncWebsocketConsumer]:
        return [
            socket
            for user_id in (self.sockets_by_user_id if user_ids is None else user_ids)
            for socket in self.sockets_by_user_id.get(user_id, ())
        ]

    async def receive_messages(self) -> None:
        while True:
            message: RelayMessage = await get_channel_layer().receive(self.channel_name)
            for socket in self.list_sockets(message["user_ids"]):
                await deliver_message(socket, message)


async def deliver_message(socket: AsyncWebsocketConsumer, message: RelayMessage) -> None:
    try:
        if message["text"] is None:
            await socket.close(UNAUTHORISED_CLOSE_CODE)
        else:
            await socket.send(message["text"])
    except Exception as error:
        # A socket that has just closed must not end the relay. The error type varies by server.
        logger.info("Socket delivery failed: %r", error)


relay = Relay()
