from django.db.models import Q, QuerySet

from chocks.accounts.models import User
from chocks.airfields.models import Airfield
from chocks.events.models import Event


def list_public_events() -> QuerySet[Event]:
    """An event is hidden while its airfield is private or removed."""
    return Event.objects.filter(airfield__in=Airfield.objects.filter_public())


def list_removable_events(user: User) -> QuerySet[Event]:
    if user.is_moderator:
        return Event.objects.all()
    operated_airfields = Airfield.objects.filter_operated_by(user)
    return Event.objects.filter(Q(posted_by=user) | Q(airfield__in=operated_airfields))
