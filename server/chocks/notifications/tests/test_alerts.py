from datetime import timedelta
from uuid import uuid4

from django.utils import timezone

from chocks.accounts.models import User
from chocks.notifications.alerts import AlertContent, delete_alerts, send_alert
from chocks.notifications.broadcasts import queue_broadcast
from chocks.notifications.models import Alert
from chocks.notifications.tasks import delete_expired_alerts, send_due_broadcasts
from tests.clients import create_client
from tests.factories import UserFactory

INSTALLATION = {"installationId": str(uuid4())}


def build_content(title="Winter fly-in", target_id=None):
    return AlertContent(
        type=Alert.Type.EVENTS,
        idempotency_key=title,
        title=title,
        body="Popham",
        target_kind=Alert.TargetKind.EVENT,
        target_id=target_id or uuid4(),
    )


def broadcast_alert(content):
    queue_broadcast(content)
    send_due_broadcasts()


def list_titles(client, url="/api/v1/alerts"):
    return [alert["title"] for alert in client.get(url).json()["results"]]


def register_installation(client):
    """Return the URL of the installation's alerts."""
    push_token = client.post("/api/v1/installations", INSTALLATION).json()["pushToken"]
    return f"/api/v1/installations/{push_token}/alerts"


def test_user_lists_only_their_own_alerts(pilot, pilot_client):
    send_alert([pilot.id], build_content("Mine"))
    send_alert([UserFactory().id], build_content("Theirs"))
    assert list_titles(pilot_client) == ["Mine"]


def test_repeated_broadcast_alerts_once(pilot_client):
    broadcast_alert(build_content())
    broadcast_alert(build_content())
    assert list_titles(pilot_client) == ["Winter fly-in"]


def test_queueing_a_broadcast_leaves_its_alerts_to_the_worker(pilot_client):
    queue_broadcast(build_content())
    assert list_titles(pilot_client) == []


def test_broadcast_query_count_is_constant(db, django_assert_num_queries):
    UserFactory.create_batch(20)
    with django_assert_num_queries(10):
        broadcast_alert(build_content())


def test_deleting_alerts_stops_their_queued_broadcast(pilot, pilot_client):
    queue_broadcast(build_content(target_id=pilot.id))
    delete_alerts(Alert.Type.EVENTS, User.objects.all())
    send_due_broadcasts()
    assert list_titles(pilot_client) == []


def test_disabled_type_stores_no_alert(pilot_client):
    pilot_client.patch("/api/v1/alerts/settings", {"events": False})
    broadcast_alert(build_content())
    assert list_titles(pilot_client) == []


def test_switch_leaves_the_other_type_unchanged(pilot_client):
    pilot_client.patch("/api/v1/alerts/settings", {"events": False, "ppr": False})
    response = pilot_client.patch("/api/v1/alerts/settings", {"ppr": True})
    assert response.json() == {"ppr": True, "events": False, "groups": True}


def test_installation_receives_only_alerts_after_its_first_registration(pilot_client):
    broadcast_alert(build_content("Before"))
    register_installation(pilot_client)
    broadcast_alert(build_content("After"))
    assert list_titles(pilot_client, register_installation(pilot_client)) == ["After"]


def test_installation_does_not_receive_a_read_alert(pilot_client):
    url = register_installation(pilot_client)
    broadcast_alert(build_content())
    pilot_client.post("/api/v1/alerts/read", {"alertIds": [Alert.objects.get().id]})
    assert list_titles(pilot_client, url) == []


def test_push_token_of_another_user_is_not_found(pilot_client):
    url = register_installation(pilot_client)
    assert create_client(UserFactory()).get(url).status_code == 404


def test_user_cannot_mark_another_users_alert_read(pilot_client):
    send_alert([UserFactory().id], build_content())
    pilot_client.post("/api/v1/alerts/read", {"alertIds": [Alert.objects.get().id]})
    assert not Alert.objects.get().is_read


def test_alerts_are_deleted_after_90_days(pilot_client):
    broadcast_alert(build_content("Old"))
    Alert.objects.update(created_at=timezone.now() - timedelta(days=91))
    broadcast_alert(build_content("New"))
    delete_expired_alerts()
    assert list_titles(pilot_client) == ["New"]
