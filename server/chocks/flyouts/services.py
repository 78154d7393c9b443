from typing import Any
from uuid import UUID

from django.db import transaction
from django.shortcuts import get_object_or_404
from rest_framework.exceptions import PermissionDenied

from chocks.accounts.models import User
from chocks.airfields.selectors import filter_airfield_viewers, get_visible_airfield
from chocks.core.codes import generate_code
from chocks.core.invite_codes import InvalidInviteCodeError
from chocks.flyouts.errors import FlyOutFullError, PrivateDestinationError, TooManyFlyOutsError
from chocks.flyouts.models import INVITE_CODE_LENGTH, FlyOut, Member
from chocks.flyouts.notices import announce_cancellation, announce_move, announce_removal
from chocks.flyouts.selectors import list_member_user_ids
from chocks.flyouts.serializers import FlyOutsChangedEventSerializer
from chocks.notifications.sockets import send_event

MAX_MEMBER_COUNT = 50
MAX_FLY_OUTS_PER_USER = 50


def send_change_event(fly_out: FlyOut) -> None:
    """Call it before deleting a member, so that their phone is told too."""
    send_event(list_member_user_ids(fly_out), FlyOutsChangedEventSerializer({}))


def generate_unused_code() -> str:
    while True:
        invite_code = generate_code(INVITE_CODE_LENGTH)
        if not FlyOut.objects.filter(invite_code=invite_code).exists():
            return invite_code


def lock_fly_out(user: User, fly_out_id: UUID) -> FlyOut:
    """Lock the row, then authorise `user`, so that a concurrent removal is respected."""
    get_object_or_404(FlyOut.objects.select_for_update(), id=fly_out_id)
    return get_object_or_404(FlyOut.objects.filter_visible_to(user), id=fly_out_id)


def require_organiser(fly_out: FlyOut, user: User) -> None:
    if fly_out.organiser_id != user.id:
        raise PermissionDenied("This operation is restricted to the organiser.")


def add_member(fly_out: FlyOut, user: User, registration: str) -> None:
    if fly_out.members.count() >= MAX_MEMBER_COUNT:
        raise FlyOutFullError
    if FlyOut.objects.filter_visible_to(user).count() >= MAX_FLY_OUTS_PER_USER:
        raise TooManyFlyOutsError
    fly_out.members.create(user=user, registration=registration)
    send_change_event(fly_out)


@transaction.atomic
def create_fly_out(*, user: User, id: UUID, registration: str, **details: Any) -> None:
    """Create a Fly-Out with `user` as its organiser. A retry with the same `id` updates it."""
    get_visible_airfield(user, details["destination_id"])
    fly_out, is_created = FlyOut.objects.get_or_create(
        id=id, defaults={**details, "organiser": user, "invite_code": generate_unused_code()}
    )
    if is_created:
        add_member(fly_out, user, registration)
    else:
        update_fly_out(user=user, fly_out_id=id, **details)
        set_registration(user=user, fly_out_id=id, registration=registration)


@transaction.atomic
def update_fly_out(*, user: User, fly_out_id: UUID, **details: Any) -> None:
    fly_out = lock_fly_out(user, fly_out_id)
    require_organiser(fly_out, user)
    destination = get_visible_airfield(user, details["destination_id"])
    user_ids = set(list_member_user_ids(fly_out))
    is_redirected = destination.id != fly_out.destination_id
    if is_redirected and filter_airfield_viewers(destination, user_ids) != user_ids:
        raise PrivateDestinationError("A member has no access to destinationId.")
    FlyOut.objects.filter(id=fly_out_id).update(**details)
    send_change_event(fly_out)
    if is_redirected or details["date"] != fly_out.date:
        announce_move(fly_out, FlyOut.objects.get(id=fly_out_id))


@transaction.atomic
def cancel_fly_out(*, user: User, fly_out_id: UUID) -> None:
    fly_out = lock_fly_out(user, fly_out_id)
    require_organiser(fly_out, user)
    send_change_event(fly_out)
    announce_cancellation(fly_out)
    fly_out.delete()


@transaction.atomic
def join_fly_out(*, user: User, invite_code: str, registration: str) -> FlyOut:
    fly_outs = FlyOut.objects.filter_upcoming().select_for_update()
    fly_out = fly_outs.filter(invite_code=invite_code).first()
    if fly_out is None:
        raise InvalidInviteCodeError
    if not filter_airfield_viewers(fly_out.destination, [user.id]):
        raise PrivateDestinationError
    if not fly_out.members.filter(user=user).exists():
        add_member(fly_out, user, registration)
    return fly_out


@transaction.atomic
def set_registration(*, user: User, fly_out_id: UUID, registration: str) -> None:
    fly_out = lock_fly_out(user, fly_out_id)
    fly_out.members.filter(user=user).update(registration=registration)
    send_change_event(fly_out)


def end_membership(member: Member) -> None:
    """The earliest remaining member succeeds an organiser. An empty Fly-Out is deleted."""
    fly_out = member.fly_out
    send_change_event(fly_out)
    member.delete()
    successor = fly_out.members.first()
    if successor is None:
        fly_out.delete()
    elif member.user_id == fly_out.organiser_id:
        fly_out.organiser_id = successor.user_id
        fly_out.save(update_fields=["organiser"])


@transaction.atomic
def remove_member(*, user: User, fly_out_id: UUID, member_id: UUID) -> None:
    fly_out = lock_fly_out(user, fly_out_id)
    member = get_object_or_404(fly_out.members.select_for_update(), id=member_id)
    if member.user_id != user.id:
        require_organiser(fly_out, user)
        # The removed member knows the current code.
        fly_out.invite_code = generate_unused_code()
        fly_out.save(update_fields=["invite_code"])
        announce_removal(fly_out, member.user_id)
    end_membership(member)
