"""Correcting a sent form creates a second record, so its result page can cancel the first."""

from collections.abc import Callable
from datetime import timedelta
from typing import Any

from django.db import transaction
from django.db.models import QuerySet

from chocks.ppr.models import BookOut, Movement, Ppr

CORRECTION_WINDOW = timedelta(hours=1)


def list_earlier_movements(movement: Ppr | BookOut) -> QuerySet[Any]:
    """Return the expected records that the same address sent through this form shortly before."""
    return (
        type(movement)
        .objects.filter_expected()
        .filter(
            airfield=movement.airfield_id,
            email=movement.email,
            source=Movement.Source.WEBSITE,
            created_at__gt=movement.created_at - CORRECTION_WINDOW,
            created_at__lt=movement.created_at,
        )
        # The records of all deleted accounts share the empty address.
        .exclude(email="")
        .order_by("created_at")
    )


@transaction.atomic
def cancel_earlier_movement(
    movement: Ppr | BookOut, earlier_id: str, cancel_locked_movement: Callable[[Any], None]
) -> bool:
    """Return whether `earlier_id` matched one of the earlier records."""
    for earlier in list_earlier_movements(movement).select_for_update():
        if str(earlier.id) == earlier_id:
            cancel_locked_movement(earlier)
            return True
    return False
