"""Creates PPRs and book-outs for the API, the embedded forms and operators' phoned entries."""

from dataclasses import dataclass
from datetime import timedelta
from typing import Any, TypeVar
from uuid import UUID

from django.db import IntegrityError, transaction
from django.db.models import Q, QuerySet
from django.utils import timezone
from rest_framework.exceptions import Throttled

from chocks.accounts.models import User
from chocks.airfields.models import Airfield
from chocks.ppr import notifications
from chocks.ppr.errors import AlreadySentError, NoOperatorError
from chocks.ppr.models import BookOut, Movement, Ppr
from chocks.ppr.time_limits import validate_book_out_time, validate_ppr_times
from chocks.ppr.transitions import cancel_locked_book_out, cancel_locked_ppr

MAX_MOVEMENTS_PER_HOUR = 20

MovementT = TypeVar("MovementT", Ppr, BookOut)


@dataclass(frozen=True)
class Sender:
    """`email` is a verified address, or empty for a phoned entry."""

    source: Movement.Source
    email: str = ""
    pilot: User | None = None


def lock_airfield(airfield: Airfield) -> None:
    """Serialise creation at `airfield`, so that a repeated request finds the first one's row."""
    Airfield.objects.select_for_update(no_key=True).only("id").get(id=airfield.id)


def enforce_hourly_limit(model: type[MovementT], email: str) -> None:
    # Counting rows, unlike the cache-based throttles, works while Redis is down.
    window_start = timezone.now() - timedelta(hours=1)
    recent_count = model.objects.filter(email=email, created_at__gt=window_start).count()
    if recent_count >= MAX_MOVEMENTS_PER_HOUR:
        raise Throttled(detail=f"Limit of {MAX_MOVEMENTS_PER_HOUR} requests an hour exceeded.")


def insert_movement(
    model: type[MovementT], airfield: Airfield, sender: Sender, values: dict[str, Any]
) -> MovementT:
    if not airfield.has_operator:
        raise NoOperatorError
    if sender.email:
        enforce_hourly_limit(model, sender.email)
    try:
        return model.objects.create(airfield=airfield, **vars(sender), **values)
    except IntegrityError as error:
        raise AlreadySentError from error


def lock_conflicts(
    movements: QuerySet[MovementT], is_same_flight: Q, replaces_id: UUID | None
) -> list[MovementT]:
    """Return the `movements` that a new one replaces. Without `replaces_id`, any is an error."""
    conflicts = list(movements.filter(is_same_flight | Q(id=replaces_id)).select_for_update())
    if conflicts and replaces_id is None:
        raise AlreadySentError
    return conflicts


def is_auto_accepting(airfield: Airfield) -> bool:
    """Auto-accept pauses while the airfield has runways and all of them are closed."""
    closed_flags = set(airfield.runways.values_list("is_closed", flat=True))
    return airfield.auto_accepts_ppr and closed_flags != {True}


@transaction.atomic
def create_ppr(*, airfield: Airfield, sender: Sender, details: dict[str, Any]) -> Ppr:
    """`details` is the output of PprDetailsSerializer. An exact repeat returns the stored PPR."""
    lock_airfield(airfield)
    values = dict(details)
    replaces_id = values.pop("replaces_id", None)
    own_pprs = Ppr.objects.filter(airfield=airfield, email=sender.email)
    if stored_ppr := own_pprs.filter(**values).first():
        return stored_ppr
    validate_ppr_times(eta=values["eta"], etd=values["etd"], source=sender.source)
    is_same_flight = Q(registration=values["registration"], eta=values["eta"])
    for replaced_ppr in lock_conflicts(own_pprs.filter_expected(), is_same_flight, replaces_id):
        cancel_locked_ppr(replaced_ppr)

    is_confirmed = sender.source == Movement.Source.PHONE or is_auto_accepting(airfield)
    status = Ppr.Status.CONFIRMED if is_confirmed else Ppr.Status.PENDING
    ppr = insert_movement(Ppr, airfield, sender, {**values, "status": status})
    notifications.announce_request(ppr)
    return ppr


@transaction.atomic
def create_book_out(*, airfield: Airfield, sender: Sender, details: dict[str, Any]) -> BookOut:
    """`details` is the output of BookOutDetailsSerializer. Idempotent, like `create_ppr`."""
    lock_airfield(airfield)
    values = dict(details)
    replaces_id = values.pop("replaces_id", None)
    own_book_outs = BookOut.objects.filter(airfield=airfield, email=sender.email)
    if stored_book_out := own_book_outs.filter(**values).first():
        return stored_book_out
    validate_book_out_time(etd=values["etd"], source=sender.source)
    is_same_flight = Q(registration=values["registration"], etd=values["etd"])
    expected_book_outs = own_book_outs.filter_expected()
    for replaced_book_out in lock_conflicts(expected_book_outs, is_same_flight, replaces_id):
        cancel_locked_book_out(replaced_book_out)

    book_out = insert_movement(BookOut, airfield, sender, values)
    notifications.send_change_event(book_out)
    return book_out
