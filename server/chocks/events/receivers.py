from typing import Any

from django.dispatch import receiver

from chocks.accounts.models import User
from chocks.accounts.services import account_deleting
from chocks.events.models import Event
from chocks.events.services import remove_events


@receiver(account_deleting)
def remove_posted_events(user: User, **kwargs: Any) -> None:
    """A description is the user's own text, and often has their contact details."""
    remove_events(Event.objects.filter(posted_by=user))
