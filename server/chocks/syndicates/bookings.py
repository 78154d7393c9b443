from copy import copy
from datetime import datetime
from typing import Any
from uuid import UUID

from django.db import transaction
from django.db.models import QuerySet
from django.shortcuts import get_object_or_404
from django.utils import timezone
from rest_framework.exceptions import ValidationError

from chocks.accounts.models import User
from chocks.syndicates.access import lock_syndicate, require_admin
from chocks.syndicates.errors import IdInUseError, SlotTakenError
from chocks.syndicates.models import Booking, Membership
from chocks.syndicates.notices import announce_cancelled_booking, announce_moved_booking


def list_overlapping_bookings(
    *, syndicate_id: UUID, starts_at: datetime, ends_at: datetime
) -> QuerySet[Booking]:
    return Booking.objects.filter(
        syndicate_id=syndicate_id, starts_at__lt=ends_at, ends_at__gt=starts_at
    )


def require_write_access(membership: Membership, booking: Booking) -> None:
    if booking.member_id != membership.user_id or booking.kind == Booking.Kind.MAINTENANCE:
        require_admin(membership)


def require_future_end(ends_at: datetime) -> None:
    if ends_at <= timezone.now():
        raise ValidationError({"ends_at": ["endsAt must be in the future."]})


def require_free_slot(booking: Booking) -> None:
    """The caller holds the syndicate's lock: the exclusion constraint alone can deadlock."""
    overlapping = list_overlapping_bookings(
        syndicate_id=booking.syndicate_id, starts_at=booking.starts_at, ends_at=booking.ends_at
    )
    if overlapping.exclude(id=booking.id).exists():
        raise SlotTakenError


@transaction.atomic
def create_booking(*, user: User, **values: Any) -> Booking:
    """Book the aircraft for `user`. A retry with the same `id` replaces the first attempt."""
    booking = Booking(member=user, **values)
    membership = lock_syndicate(user, booking.syndicate_id)
    require_write_access(membership, booking)
    require_future_end(booking.ends_at)
    if existing := Booking.objects.filter(id=booking.id).first():
        identity = (existing.syndicate_id, existing.member_id, existing.kind)
        if identity != (booking.syndicate_id, user.id, booking.kind):
            raise IdInUseError
    require_free_slot(booking)
    booking.save(force_insert=existing is None)
    return booking


def lock_booking(user: User, booking_id: UUID) -> Booking:
    membership = lock_syndicate(user, get_object_or_404(Booking, id=booking_id).syndicate_id)
    booking = get_object_or_404(membership.syndicate.bookings, id=booking_id)
    require_write_access(membership, booking)
    return booking


@transaction.atomic
def update_booking(
    *, user: User, booking_id: UUID, starts_at: datetime, ends_at: datetime, note: str
) -> Booking:
    booking = lock_booking(user, booking_id)
    # A member who returns early may shorten the booking to a time that has passed.
    if starts_at != booking.starts_at:
        require_future_end(ends_at)
    previous = copy(booking)
    booking.starts_at, booking.ends_at, booking.note = starts_at, ends_at, note
    require_free_slot(booking)
    booking.save()
    is_moved = (starts_at, ends_at) != (previous.starts_at, previous.ends_at)
    if is_moved and booking.member_id != user.id:
        announce_moved_booking(previous, booking)
    return booking


@transaction.atomic
def cancel_booking(*, user: User, booking_id: UUID) -> None:
    booking = lock_booking(user, booking_id)
    if booking.member_id != user.id:
        announce_cancelled_booking(booking)
    booking.delete()
