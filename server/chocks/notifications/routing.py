from channels.generic.websocket import AsyncWebsocketConsumer
from channels.routing import URLRouter
from django.urls import path, re_path

from chocks.notifications.consumer import UserConsumer


class UnknownPathConsumer(AsyncWebsocketConsumer):
    """Refuses the handshake. Without a matching route, URLRouter raises ValueError."""

    async def connect(self) -> None:
        await self.close()


socket_router = URLRouter(
    [path("api/v1/socket", UserConsumer.as_asgi()), re_path("", UnknownPathConsumer.as_asgi())]
)
