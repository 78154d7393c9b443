from collections.abc import Iterable
from uuid import UUID

from django.db.models import QuerySet

from chocks.accounts.models import User
from chocks.airfields.models import Airfield
from chocks.flyouts.models import FlyOut


def list_fly_outs(user: User) -> QuerySet[FlyOut]:
    return FlyOut.objects.filter_visible_to(user).prefetch_related("members__user")


def list_member_user_ids(fly_out: FlyOut) -> list[UUID]:
    return list(fly_out.members.order_by().values_list("user_id", flat=True))


def filter_airfield_viewers(airfield: Airfield, user_ids: Iterable[UUID]) -> set[UUID]:
    """Return those of `user_ids` who may see `airfield`. A public airfield needs no query."""
    if not airfield.is_private and not airfield.is_removed:
        return set(user_ids)
    return {
        user.id
        for user in User.objects.filter(id__in=user_ids)
        if Airfield.objects.filter_visible_to(user).contains(airfield)
    }
