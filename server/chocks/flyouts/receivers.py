from typing import Any

from django.dispatch import receiver

from chocks.accounts.models import User
from chocks.accounts.services import account_deleting
from chocks.flyouts.models import FlyOut, Member
from chocks.flyouts.services import end_membership


@receiver(account_deleting)
def leave_all_fly_outs(user: User, **kwargs: Any) -> None:
    FlyOut.objects.filter(organiser=user).update(note="")
    members = Member.objects.filter(user=user).select_related("fly_out").order_by("fly_out_id")
    for member in members.select_for_update(of=["fly_out"]):
        end_membership(member)
