from typing import Any
from uuid import UUID

from django.db import transaction

from chocks.accounts.models import User
from chocks.events.models import Event


@transaction.atomic
def publish_event(*, event_id: UUID, posted_by: User, values: dict[str, Any]) -> None:
    """`values` is the validated data of EventInputSerializer."""
    Event.objects.create(id=event_id, posted_by=posted_by, **values)
