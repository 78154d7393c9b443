from copy import copy
from typing import Any
from uuid import UUID

from django.db import transaction
from django.shortcuts import get_object_or_404

from chocks.accounts.models import User
from chocks.syndicates.access import lock_syndicate, require_admin
from chocks.syndicates.errors import IdInUseError
from chocks.syndicates.models import SyndicateFlight
from chocks.syndicates.notices import announce_changed_cost, announce_void_flight
from chocks.syndicates.rates import get_hourly_rate


def apply_correction(
    flight: SyndicateFlight, author: User, values: dict[str, Any], *, is_from_retry: bool = False
) -> None:
    """A date that crosses a rate change also changes the rate, unless `values` has its own."""
    hourly_rate_gbp = get_hourly_rate(flight.syndicate, values.get("date", flight.date))
    if hourly_rate_gbp != get_hourly_rate(flight.syndicate, flight.date):
        values = {"hourly_rate_gbp": hourly_rate_gbp} | values
    changes = [
        {"field": field, "old_value": getattr(flight, field), "new_value": value}
        for field, value in values.items()
        if getattr(flight, field) != value
    ]
    if not changes:
        return
    for field, value in values.items():
        setattr(flight, field, value)
    flight.save()
    flight.corrections.create(author=author, changes=changes, is_from_retry=is_from_retry)


@transaction.atomic
def log_flight(*, user: User, syndicate_id: UUID, id: UUID, **values: Any) -> SyndicateFlight:
    """Log a flight at the syndicate's rate on its date.

    A retry with the same `id` can carry an edit made after a lost response. It is applied as a
    correction, unless `correct_flight` has changed the flight since.
    """
    syndicate = lock_syndicate(user, syndicate_id).syndicate
    flight, is_created = SyndicateFlight.objects.get_or_create(
        id=id,
        defaults={
            **values,
            "syndicate": syndicate,
            "pilot": user,
            "hourly_rate_gbp": get_hourly_rate(syndicate, values["date"]),
        },
    )
    if (flight.syndicate_id, flight.pilot_id) != (syndicate_id, user.id):
        raise IdInUseError
    if not is_created and not flight.corrections.filter(is_from_retry=False).exists():
        apply_correction(flight, user, values, is_from_retry=True)
    return flight


@transaction.atomic
def correct_flight(
    *, user: User, syndicate_id: UUID, flight_id: UUID, **values: Any
) -> SyndicateFlight:
    """A pilot corrects their own readings. Only an admin changes a rate or another's flight."""
    membership = lock_syndicate(user, syndicate_id)
    flight = get_object_or_404(membership.syndicate.flights, id=flight_id)
    if flight.pilot_id != user.id or "hourly_rate_gbp" in values:
        require_admin(membership)
    previous = copy(flight)
    apply_correction(flight, user, values)
    if flight.pilot_id != user.id and not previous.is_void:
        if flight.is_void:
            announce_void_flight(flight)
        elif flight.cost_gbp != previous.cost_gbp:
            announce_changed_cost(flight, previous.cost_gbp)
    return flight
