from typing import Any

from django.dispatch import receiver

from chocks.accounts.models import User
from chocks.accounts.services import account_deleting
from chocks.syndicates.memberships import end_membership, lacks_admin
from chocks.syndicates.models import Booking, Membership, Syndicate, SyndicateFlight


def leave_all_syndicates(user: User) -> None:
    """Where `user` was the only admin, promote the member who joined first."""
    syndicates = Syndicate.objects.filter(memberships__user=user).order_by("id")
    for syndicate in syndicates.select_for_update(of=["self"]):
        if membership := syndicate.memberships.filter(user=user).first():
            end_membership(membership)
        if lacks_admin(syndicate):
            successor = syndicate.memberships.earliest("joined_at", "id")
            successor.role = Membership.Role.ADMIN
            successor.save()


def delete_abandoned_syndicates() -> None:
    """Delete each syndicate that has no member and holds no existing user's charges."""
    charged_ids = SyndicateFlight.objects.exclude(pilot=None).values("syndicate_id")
    Syndicate.objects.filter(memberships=None).exclude(id__in=charged_ids).delete()


@receiver(account_deleting)
def anonymise_member(user: User, **kwargs: Any) -> None:
    leave_all_syndicates(user)
    Booking.objects.filter(member=user).update(member=None, note="")
    SyndicateFlight.objects.filter(pilot=user).update(pilot=None)
    delete_abandoned_syndicates()
