from uuid import UUID

from django.db import transaction
from django.shortcuts import get_object_or_404
from django.utils import timezone

from chocks.accounts.models import User
from chocks.core.codes import generate_code
from chocks.core.invite_codes import InvalidInviteCodeError
from chocks.syndicates.access import lock_syndicate, require_admin
from chocks.syndicates.errors import LastAdminError, SyndicateFullError, TooManySyndicatesError
from chocks.syndicates.models import Booking, Membership, Syndicate
from chocks.syndicates.notices import announce_removal

INVITE_CODE_LENGTH = 8
MAX_MEMBER_COUNT = 100
MAX_SYNDICATES_PER_USER = 20


def add_member(syndicate: Syndicate, user: User, role: str) -> None:
    if syndicate.memberships.count() >= MAX_MEMBER_COUNT:
        raise SyndicateFullError
    if Membership.objects.filter(user=user).count() >= MAX_SYNDICATES_PER_USER:
        raise TooManySyndicatesError
    syndicate.memberships.create(user=user, role=role)


@transaction.atomic
def set_invite_code(*, user: User, syndicate_id: UUID, invite_code: str | None) -> None:
    require_admin(lock_syndicate(user, syndicate_id))
    Syndicate.objects.filter(id=syndicate_id).update(invite_code=invite_code)


def replace_invite_code(*, user: User, syndicate_id: UUID) -> None:
    invite_code = generate_code(INVITE_CODE_LENGTH)
    set_invite_code(user=user, syndicate_id=syndicate_id, invite_code=invite_code)


@transaction.atomic
def join_syndicate(*, user: User, invite_code: str) -> Syndicate:
    syndicate = Syndicate.objects.select_for_update().filter(invite_code=invite_code).first()
    if syndicate is None:
        raise InvalidInviteCodeError
    if not syndicate.memberships.filter(user=user).exists():
        add_member(syndicate, user, Membership.Role.MEMBER)
    return syndicate


def lacks_admin(syndicate: Syndicate) -> bool:
    roles = set(syndicate.memberships.values_list("role", flat=True))
    return roles == {Membership.Role.MEMBER}


@transaction.atomic
def change_role(*, user: User, syndicate_id: UUID, member_id: UUID, role: str) -> None:
    actor = lock_syndicate(user, syndicate_id)
    require_admin(actor)
    membership = get_object_or_404(actor.syndicate.memberships, user_id=member_id)
    membership.role = role
    membership.save()
    if lacks_admin(actor.syndicate):
        raise LastAdminError


def end_membership(membership: Membership) -> None:
    """Release the member's coming bookings. Nobody can join after the last member has left."""
    syndicate = membership.syndicate
    syndicate.bookings.filter(
        member_id=membership.user_id, kind=Booking.Kind.FLIGHT, starts_at__gt=timezone.now()
    ).delete()
    membership.delete()
    if not syndicate.memberships.exists():
        syndicate.invite_code = None
        syndicate.save(update_fields=["invite_code"])


@transaction.atomic
def remove_member(*, user: User, syndicate_id: UUID, member_id: UUID) -> None:
    actor = lock_syndicate(user, syndicate_id)
    syndicate = actor.syndicate
    if member_id != user.id:
        require_admin(actor)
        # The removed member knows the current code.
        if syndicate.invite_code is not None:
            replace_invite_code(user=user, syndicate_id=syndicate_id)
    end_membership(get_object_or_404(syndicate.memberships, user_id=member_id))
    if lacks_admin(syndicate):
        raise LastAdminError
    if member_id != user.id:
        announce_removal(syndicate, member_id)
