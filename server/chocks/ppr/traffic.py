"""An airfield's movements on one day. A visit is both an arrival and a departure."""

from dataclasses import dataclass
from datetime import date, datetime
from uuid import UUID

from django.db import models, transaction
from django.db.models import Q
from django.shortcuts import get_object_or_404
from django.utils import timezone

from chocks.accounts.models import User
from chocks.airfields.models import Airfield
from chocks.core.uk_time import get_uk_day_bounds
from chocks.ppr.models import BookOut, Ppr
from chocks.ppr.notifications import send_change_event
from chocks.ppr.selectors import list_operated_book_outs, list_operated_pprs


class TrafficKind(models.TextChoices):
    ARRIVAL = "arrival"
    DEPARTURE = "departure"
    BOOK_OUT = "bookOut"


@dataclass(frozen=True)
class TrafficEntry:
    kind: TrafficKind
    movement: Ppr | BookOut
    estimated_at: datetime | None
    completed_at: datetime | None


@dataclass(frozen=True)
class Traffic:
    date: date
    inbound: list[TrafficEntry]
    outbound: list[TrafficEntry]


def list_outbound(airfield: Airfield, day: date) -> list[TrafficEntry]:
    """A visitor who gave no ETD is listed last on the day of arrival."""
    start, end = get_uk_day_bounds(day)
    departs_on_day = Q(etd__gte=start, etd__lt=end)
    visits = airfield.pprs.filter(
        departs_on_day | Q(etd=None, eta__gte=start, eta__lt=end), status=Ppr.Status.CONFIRMED
    )
    entries = [TrafficEntry(TrafficKind.DEPARTURE, ppr, ppr.etd, ppr.departed_at) for ppr in visits]
    entries += [
        TrafficEntry(TrafficKind.BOOK_OUT, book_out, book_out.etd, book_out.departed_at)
        for book_out in airfield.book_outs.filter(departs_on_day, is_cancelled=False)
    ]
    return sorted(entries, key=lambda entry: (entry.estimated_at or end, entry.movement.created_at))


def get_traffic(airfield: Airfield, day: date) -> Traffic:
    arrivals = Ppr.objects.filter_inbound_on(day).filter(airfield=airfield)
    inbound = [TrafficEntry(TrafficKind.ARRIVAL, ppr, ppr.eta, ppr.landed_at) for ppr in arrivals]
    return Traffic(day, inbound, list_outbound(airfield, day))


@transaction.atomic
def set_completion(*, operator: User, movement_id: UUID, kind: str, is_completed: bool) -> None:
    """Record or clear the landing or departure. A repeated request keeps the first time."""
    movement: Ppr | BookOut
    if kind == TrafficKind.BOOK_OUT:
        book_outs = list_operated_book_outs(operator).filter(is_cancelled=False)
        movement = get_object_or_404(book_outs.select_for_update(), id=movement_id)
    else:
        pprs = list_operated_pprs(operator).filter(status=Ppr.Status.CONFIRMED)
        movement = get_object_or_404(pprs.select_for_update(), id=movement_id)
    field_name = "landed_at" if kind == TrafficKind.ARRIVAL else "departed_at"
    completed_at = getattr(movement, field_name) or timezone.now()
    setattr(movement, field_name, completed_at if is_completed else None)
    movement.save(update_fields=[field_name])
    send_change_event(movement)
