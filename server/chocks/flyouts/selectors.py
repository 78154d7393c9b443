from uuid import UUID

from django.db.models import QuerySet

from chocks.accounts.models import User
from chocks.flyouts.models import FlyOut


def list_fly_outs(user: User) -> QuerySet[FlyOut]:
    return FlyOut.objects.filter_visible_to(user).prefetch_related("members__user")


def list_member_user_ids(fly_out: FlyOut) -> list[UUID]:
    return list(fly_out.members.order_by().values_list("user_id", flat=True))
