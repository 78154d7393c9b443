import socket

import pytest

from chocks.core.cache import FallbackRedisCache
from tests.api.operations import LABELS, discard_changes, send_request
from tests.api.permissions import EXPECTED_STATUSES, get_authorised_role
from tests.clients import create_client

pytestmark = pytest.mark.django_db


@pytest.fixture(autouse=True)
def stop_redis(settings, monkeypatch):
    """Point the caches and the channel layer at a port that is bound but refuses connections."""
    monkeypatch.setattr(FallbackRedisCache, "retry_time", 0.0)
    with socket.socket() as server:
        server.bind(("127.0.0.1", 0))
        url = f"redis://127.0.0.1:{server.getsockname()[1]}"
        cache = {"BACKEND": "chocks.core.cache.FallbackRedisCache", "LOCATION": url}
        settings.CACHES = {"default": cache, "throttles": cache}
        backend = "channels_redis.pubsub.RedisPubSubChannelLayer"
        settings.CHANNEL_LAYERS = {"default": {"BACKEND": backend, "CONFIG": {"hosts": [url]}}}
        yield


def test_every_operation_gives_its_usual_status(users, django_capture_on_commit_callbacks):
    for label in LABELS:
        role = get_authorised_role(label)
        with discard_changes(), django_capture_on_commit_callbacks(execute=True):
            response = send_request(create_client(users[role]), label)

        assert response.status_code == EXPECTED_STATUSES[label][role], label


def test_throttles_still_apply(guest_client):
    responses = [send_request(guest_client, "POST /auth/request-code") for _ in range(6)]

    assert [response.status_code for response in responses] == [204] * 5 + [429]


def test_health_check_reports_a_degraded_server(guest_client):
    response = guest_client.get("/health")

    assert (response.status_code, response.json()) == (200, {"status": "degraded"})
