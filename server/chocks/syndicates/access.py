from uuid import UUID

from django.shortcuts import get_object_or_404
from rest_framework.exceptions import PermissionDenied

from chocks.accounts.models import User
from chocks.syndicates.models import Membership, Syndicate


def get_membership(user: User, syndicate_id: UUID) -> Membership:
    """Raise Http404 unless `user` is a member, exactly as for a syndicate that does not exist."""
    memberships = Membership.objects.select_related("syndicate")
    return get_object_or_404(memberships, user=user, syndicate_id=syndicate_id)


def lock_syndicate(user: User, syndicate_id: UUID) -> Membership:
    """Lock the syndicate's row until the transaction ends, and return the membership of `user`.

    The membership is read after the lock, so it reflects a concurrent removal or role change.
    """
    get_object_or_404(Syndicate.objects.select_for_update(), id=syndicate_id)
    return get_membership(user, syndicate_id)


def require_admin(membership: Membership) -> None:
    if not membership.is_admin:
        raise PermissionDenied("This operation requires the admin role.")
