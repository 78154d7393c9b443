"""Creates PPRs and book-outs for the API, the embedded forms and operators' phoned entries."""

from dataclasses import dataclass
from datetime import timedelta
from typing import Any, TypeVar

from django.db import IntegrityError, transaction
from django.utils import timezone
from rest_framework.exceptions import Throttled

from chocks.accounts.models import User
from chocks.airfields.models import Airfield
from chocks.ppr import notifications
from chocks.ppr.errors import AlreadySentError, NoOperatorError
from chocks.ppr.models import BookOut, Movement, Ppr
from chocks.ppr.time_limits import validate_book_out_time, validate_ppr_times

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


def is_auto_accepting(airfield: Airfield) -> bool:
    """Auto-accept pauses while the airfield has runways and all of them are closed."""
    closed_flags = set(airfield.runways.values_list("is_closed", flat=True))
    return airfield.auto_accepts_ppr and closed_flags != {True}


@transaction.atomic
def create_ppr(*, airfield: Airfield, sender: Sender, details: dict[str, Any]) -> Ppr:
    """`details` is the output of PprDetailsSerializer. An exact repeat returns the stored PPR."""
    lock_airfield(airfield)
    own_pprs = Ppr.objects.filter(airfield=airfield, email=sender.email)
    if stored_ppr := own_pprs.filter(**details).first():
        return stored_ppr
    validate_ppr_times(eta=details["eta"], etd=details["etd"], source=sender.source)
    same_flight = own_pprs.filter(registration=details["registration"], eta=details["eta"])
    if same_flight.filter_active().exists():
        raise AlreadySentError

    is_confirmed = sender.source == Movement.Source.PHONE or is_auto_accepting(airfield)
    status = Ppr.Status.CONFIRMED if is_confirmed else Ppr.Status.PENDING
    ppr = insert_movement(Ppr, airfield, sender, {**details, "status": status})
    notifications.announce_request(ppr)
    return ppr


@transaction.atomic
def create_book_out(*, airfield: Airfield, sender: Sender, details: dict[str, Any]) -> BookOut:
    """`details` is the output of BookOutDetailsSerializer. Idempotent, like `create_ppr`."""
    lock_airfield(airfield)
    if stored_book_out := airfield.book_outs.filter(email=sender.email, **details).first():
        return stored_book_out
    validate_book_out_time(etd=details["etd"], source=sender.source)
    book_out = insert_movement(BookOut, airfield, sender, details)
    notifications.send_change_event(book_out)
    return book_out
