"""Status changes. Each locks the row, and repeating one changes and sends nothing."""

from uuid import UUID

from django.db import transaction
from django.shortcuts import get_object_or_404
from django.utils import timezone

from chocks.accounts.models import User
from chocks.core.uk_time import get_uk_day_start
from chocks.ppr import notifications
from chocks.ppr.errors import AlreadyDepartedError, PprClosedError
from chocks.ppr.models import BookOut, Ppr
from chocks.ppr.selectors import (
    list_operated_book_outs,
    list_operated_pprs,
    list_own_book_outs,
    list_own_pprs,
)


def require_open_ppr(ppr: Ppr) -> None:
    if ppr.status not in (Ppr.Status.PENDING, Ppr.Status.CONFIRMED):
        raise PprClosedError(f"The PPR has status {ppr.status!r}.")
    if ppr.landed_at is not None:
        raise PprClosedError(f"The aircraft landed at {ppr.landed_at.isoformat()}.")


@transaction.atomic
def decide_ppr(*, operator: User, ppr_id: UUID, status: str, message: str) -> Ppr:
    """Confirm or decline, until the end of the ETA's day. Declining a confirmation withdraws it."""
    ppr = get_object_or_404(list_operated_pprs(operator).select_for_update(), id=ppr_id)
    if ppr.status == status:
        if ppr.operator_message != message:
            raise PprClosedError(f"The PPR already has status {status!r}, with another message.")
        return ppr
    require_open_ppr(ppr)
    if ppr.eta < get_uk_day_start():
        raise PprClosedError(f"eta {ppr.eta.isoformat()} is before today.")
    ppr.is_withdrawn = ppr.status == Ppr.Status.CONFIRMED
    ppr.status = status
    ppr.operator_message = message
    ppr.save(update_fields=["is_withdrawn", "status", "operator_message"])
    notifications.announce_decision(ppr)
    return ppr


def cancel_locked_ppr(ppr: Ppr) -> None:
    ppr.status = Ppr.Status.CANCELLED
    ppr.save(update_fields=["status"])
    notifications.announce_cancellation(ppr)


@transaction.atomic
def cancel_ppr(*, pilot: User, ppr_id: UUID) -> Ppr:
    ppr = get_object_or_404(list_own_pprs(pilot).select_for_update(), id=ppr_id)
    if ppr.status == Ppr.Status.CANCELLED:
        return ppr
    require_open_ppr(ppr)
    if ppr.eta <= timezone.now():
        raise PprClosedError(f"eta {ppr.eta.isoformat()} has passed.")
    cancel_locked_ppr(ppr)
    return ppr


def cancel_locked_book_out(book_out: BookOut) -> None:
    book_out.is_cancelled = True
    book_out.save(update_fields=["is_cancelled"])
    notifications.send_change_event(book_out)


@transaction.atomic
def cancel_book_out(*, user: User, book_out_id: UUID) -> BookOut:
    """`user` is the pilot, or an operator of the airfield."""
    book_outs = list_own_book_outs(user) | list_operated_book_outs(user)
    book_out = get_object_or_404(book_outs.select_for_update(), id=book_out_id)
    if book_out.departed_at is not None:
        raise AlreadyDepartedError(f"The aircraft departed at {book_out.departed_at.isoformat()}.")
    if book_out.is_cancelled:
        return book_out
    cancel_locked_book_out(book_out)
    if book_out.pilot_id != user.id:
        notifications.announce_removed_book_out(book_out)
    return book_out
