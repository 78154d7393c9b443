from contextlib import AsyncExitStack
from datetime import timedelta

import pytest
from channels.db import database_sync_to_async
from channels.testing import WebsocketCommunicator
from django.db import transaction
from rest_framework_simplejwt.tokens import AccessToken

from chocks.accounts.services import delete_account
from chocks.notifications import consumer
from chocks.notifications.serializers import AlertsChangedEventSerializer, ReadyEventSerializer
from chocks.notifications.sockets import broadcast_event, send_event
from chocks.notifications.tests.sockets import (
    TIMEOUT_SECONDS,
    open_socket,
    receive_close_code,
    receive_event,
)
from config.asgi import application
from tests.factories import UserFactory

pytestmark = pytest.mark.django_db(transaction=True)

EVENT = AlertsChangedEventSerializer({})
send_event_async = database_sync_to_async(send_event)


async def test_user_receives_their_event(pilot):
    async with open_socket(pilot) as socket:
        await send_event_async([pilot.id], EVENT)
        assert await receive_event(socket) == {"type": "alertsChanged"}


async def test_user_receives_a_broadcast(pilot):
    async with open_socket(pilot) as socket:
        await database_sync_to_async(broadcast_event)(EVENT)
        assert await receive_event(socket) == {"type": "alertsChanged"}


async def test_event_for_another_user_is_not_received(pilot):
    async with open_socket(pilot) as socket:
        await send_event_async([UserFactory.build().id], ReadyEventSerializer({}))
        await send_event_async([pilot.id], EVENT)
        assert await receive_event(socket) == {"type": "alertsChanged"}


async def test_event_of_a_rolled_back_transaction_is_not_sent(pilot):
    @transaction.atomic
    def send_and_roll_back():
        send_event([pilot.id], ReadyEventSerializer({}))
        transaction.set_rollback(True)

    async with open_socket(pilot) as socket:
        await database_sync_to_async(send_and_roll_back)()
        await send_event_async([pilot.id], EVENT)
        assert await receive_event(socket) == {"type": "alertsChanged"}


@pytest.mark.parametrize(
    "text",
    ['{"accessToken": "wrong"}', "{}", "null", "not JSON", "[" * 450 + "]" * 450, "x" * 5000],
    ids=lambda text: text[:24],
)
async def test_invalid_first_message_closes_the_socket(text):
    async with open_socket() as socket:
        await socket.send_to(text)
        assert await receive_close_code(socket) == 4401


async def test_socket_without_a_token_times_out(monkeypatch):
    monkeypatch.setattr(consumer, "AUTHENTICATION_TIMEOUT_SECONDS", 0)
    async with open_socket() as socket:
        assert await receive_close_code(socket) == 4401


async def test_socket_closes_when_its_token_expires(pilot, time_machine):
    time_machine.move_to("2027-01-08T12:00:00.9Z", tick=False)
    token = AccessToken.for_user(pilot)
    token.set_exp(lifetime=timedelta(seconds=1))
    async with open_socket() as socket:
        await socket.send_json_to({"accessToken": str(token)})
        assert await receive_event(socket) == {"type": "ready"}
        assert await receive_close_code(socket) == 4401


async def test_account_deletion_closes_the_socket(pilot):
    async with open_socket(pilot) as socket:
        await database_sync_to_async(delete_account)(pilot)
        assert await receive_close_code(socket) == 4401


async def test_unknown_path_is_refused():
    socket = WebsocketCommunicator(application, "/unknown")
    is_connected, _ = await socket.connect(TIMEOUT_SECONDS)
    await socket.disconnect(timeout=TIMEOUT_SECONDS)
    assert not is_connected


async def test_socket_still_receives_after_an_earlier_one_closes(pilot):
    async with AsyncExitStack() as stack:
        async with open_socket(pilot):
            later_socket = await stack.enter_async_context(open_socket(pilot))

        await database_sync_to_async(send_event)([pilot.id], AlertsChangedEventSerializer({}))

        assert await receive_event(later_socket) == {"type": "alertsChanged"}
