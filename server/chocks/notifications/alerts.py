from collections.abc import Iterable
from dataclasses import asdict, dataclass
from datetime import date
from uuid import UUID

from django.db import transaction
from django.db.models import Model, QuerySet
from django.forms import model_to_dict

from chocks.accounts.models import User
from chocks.notifications.models import Alert, OutboxBroadcast
from chocks.notifications.serializers import AlertsChangedEventSerializer
from chocks.notifications.sockets import broadcast_event, send_event

BATCH_SIZE = 2000


@dataclass(frozen=True, kw_only=True)
class AlertContent:
    type: Alert.Type
    # A user receives at most one alert with this key.
    idempotency_key: str
    title: str
    body: str
    target_kind: Alert.TargetKind
    target_id: UUID
    target_date: date | None = None


def store_alerts(users: QuerySet[User], content: AlertContent) -> list[UUID]:
    """Store an alert for each of `users` who has its type enabled, and return their IDs."""
    recipients = users.exclude(disabled_alert_types__type=content.type)
    user_ids = list(recipients.values_list("id", flat=True))
    values = asdict(content)
    alerts = [Alert(user_id=user_id, **values) for user_id in user_ids]
    Alert.objects.bulk_create(alerts, batch_size=BATCH_SIZE, ignore_conflicts=True)
    return user_ids


def send_alert(user_ids: Iterable[UUID], content: AlertContent) -> None:
    recipient_ids = store_alerts(User.objects.filter(id__in=user_ids), content)
    send_event(recipient_ids, AlertsChangedEventSerializer({}))


def broadcast_alert(content: AlertContent) -> None:
    """Alert every user who has `content.type` enabled."""
    store_alerts(User.objects.all(), content)
    broadcast_event(AlertsChangedEventSerializer({}))


@transaction.atomic
def send_next_broadcast() -> bool:
    """Send one broadcast that no other worker has locked. Return whether there was one."""
    broadcast = OutboxBroadcast.objects.select_for_update(skip_locked=True).first()
    if broadcast is None:
        return False
    broadcast_alert(AlertContent(**model_to_dict(broadcast, exclude=["id"])))
    broadcast.delete()
    return True


def delete_alerts(alert_type: Alert.Type, targets: QuerySet[Model]) -> None:
    """Delete the alerts about `targets`. Clients choose IDs, so other types can share them."""
    conditions = {"type": alert_type, "target_id__in": targets.values("pk")}
    # This waits for a broadcast that is being sent, so that the next statement finds its alerts.
    OutboxBroadcast.objects.filter(**conditions).delete()
    Alert.objects.filter(**conditions).delete()


def get_alert_settings(user: User) -> dict[str, bool]:
    disabled_types = set(user.disabled_alert_types.values_list("type", flat=True))
    return {alert_type: alert_type not in disabled_types for alert_type in Alert.Type.values}


@transaction.atomic
def update_alert_settings(user: User, changes: dict[str, bool]) -> None:
    for alert_type, is_enabled in changes.items():
        if is_enabled:
            user.disabled_alert_types.filter(type=alert_type).delete()
        else:
            user.disabled_alert_types.get_or_create(type=alert_type)
