import asyncio
import json

import httpx
import pytest
from django.utils import timezone
from rest_framework_simplejwt.tokens import AccessToken

from chocks.flyouts.tests.factories import FlyOutFactory
from chocks.positions.tests.requests import build_position_body
from tests.cluster import connect_socket, run_cluster
from tests.processes import HOST

pytestmark = [pytest.mark.integration, pytest.mark.django_db(transaction=True)]

TIMEOUT_SECONDS = 60


@pytest.fixture
def ports(transactional_db):
    with run_cluster(process_count=2) as ports:
        yield ports


@pytest.fixture
def fly_out(pilot):
    return FlyOutFactory(users=[pilot])


async def test_position_posted_to_one_process_reaches_a_socket_on_another(ports, fly_out, pilot):
    async with (
        await connect_socket(ports[0], str(AccessToken.for_user(fly_out.organiser))) as socket,
        httpx.AsyncClient(timeout=TIMEOUT_SECONDS, trust_env=False) as client,
    ):
        await client.post(
            f"http://{HOST}:{ports[1]}/api/v1/positions",
            json=build_position_body(fly_out, recordedAt=timezone.now().isoformat()),
            headers={"Authorization": f"Bearer {AccessToken.for_user(pilot)}"},
        )
        event = json.loads(await asyncio.wait_for(socket.recv(), TIMEOUT_SECONDS))

    assert event["position"]["latitude"] == 51.1


def test_processes_share_their_throttle_counts(ports):
    urls = [f"http://{HOST}:{port}/api/v1/auth/request-code" for port in ports * 3]

    with httpx.Client(timeout=TIMEOUT_SECONDS, trust_env=False) as client:
        statuses = [client.post(url, json={"email": "a@example.com"}).status_code for url in urls]

    assert statuses == [204] * 5 + [429]
