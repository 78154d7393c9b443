from typing import Any
from uuid import UUID

from django.db import transaction
from django.db.models import QuerySet
from django.utils.formats import date_format

from chocks.accounts.models import User
from chocks.core.uk_time import UK_TIME_ZONE
from chocks.events.models import Event
from chocks.notifications.alerts import AlertContent, delete_alerts
from chocks.notifications.broadcasts import queue_broadcast
from chocks.notifications.models import Alert


@transaction.atomic
def publish_event(*, event_id: UUID, posted_by: User, values: dict[str, Any]) -> None:
    """Create the event and alert pilots. `values` is the data of EventInputSerializer."""
    event = Event.objects.create(id=event_id, posted_by=posted_by, **values)
    start_date = date_format(event.starts_at.astimezone(UK_TIME_ZONE), "D j M")
    queue_broadcast(
        AlertContent(
            type=Alert.Type.EVENTS,
            idempotency_key=f"event/{event.id}",
            title=f"New fly-in: {event.title}",
            body=f"{event.airfield.name}, {start_date}",
            target_kind=Alert.TargetKind.EVENT,
            target_id=event.id,
        )
    )


@transaction.atomic
def remove_events(events: QuerySet[Event]) -> None:
    delete_alerts(Alert.Type.EVENTS, events)
    events.delete()
