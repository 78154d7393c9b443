from dataclasses import asdict

from chocks.notifications.alerts import AlertContent
from chocks.notifications.deferred_calls import defer_task
from chocks.notifications.models import OutboxBroadcast
from chocks.notifications.tasks import send_due_broadcasts


def queue_broadcast(content: AlertContent) -> None:
    """Store `content` in the current transaction. A worker alerts every user after commit."""
    OutboxBroadcast.objects.create(**asdict(content))
    defer_task(send_due_broadcasts)
