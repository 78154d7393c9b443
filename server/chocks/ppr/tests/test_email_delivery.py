import pytest

from chocks.notifications.models import OutboxEmail
from chocks.ppr.tests.requests import get_outcome, send_decision
from tests.processes import (
    HOST,
    find_free_port,
    run_celery,
    run_redis,
    run_smtp_server,
    wait_until,
)

pytestmark = [pytest.mark.integration, pytest.mark.django_db(transaction=True)]

SUBJECT = "PPR confirmed: Popham, Fri 8 Jan, 13:00 UK time"


@pytest.fixture
def redis_port(settings, monkeypatch):
    """The port of the broker and the channel layer. The test starts Redis on it."""
    port = find_free_port()
    url = f"redis://{HOST}:{port}"
    backend = "channels_redis.pubsub.RedisPubSubChannelLayer"
    settings.CHANNEL_LAYERS = {"default": {"BACKEND": backend, "CONFIG": {"hosts": [url]}}}
    settings.CELERY_TASK_ALWAYS_EAGER = False
    monkeypatch.setenv("CELERY_BROKER_URL", url)
    return port


@pytest.fixture
def smtp_port():
    return find_free_port()


def run_worker(smtp_port):
    return run_celery("worker", "--pool=solo", "--without-mingle", smtp_port=smtp_port)


def wait_for_empty_outbox():
    wait_until(lambda: not OutboxEmail.objects.exists())


def test_worker_sends_a_decision_as_text_and_html(operator_client, ppr, redis_port, smtp_port):
    with run_redis(redis_port), run_smtp_server(smtp_port) as messages, run_worker(smtp_port):
        send_decision(operator_client, ppr, "confirmed")
        wait_for_empty_outbox()
    [message] = messages
    content_types = [part.get_content_type() for part in message.get_payload()]
    assert (message["Subject"], content_types) == (SUBJECT, ["text/plain", "text/html"])


def test_email_leaves_when_redis_and_then_smtp_return(
    operator_client, ppr, redis_port, smtp_port, tmp_path
):
    assert get_outcome(send_decision(operator_client, ppr, "confirmed")) == "confirmed"
    beat = run_celery("beat", f"--schedule={tmp_path / 'schedule'}", smtp_port=smtp_port)
    with run_redis(redis_port), run_worker(smtp_port), beat:
        wait_until(lambda: OutboxEmail.objects.get().attempt_count > 0)
        with run_smtp_server(smtp_port) as messages:
            wait_for_empty_outbox()
    assert [message["Subject"] for message in messages] == [SUBJECT]
