"""Phones queue these changes offline, so an ID that is no longer visible is skipped."""

from typing import Any
from uuid import UUID

from chocks.accounts.models import User
from chocks.airfields.models import Airfield, Favourite, Home


def get_my_airfields(user: User) -> dict[str, Any]:
    visible_ids = (
        Airfield.objects.filter_visible_to(user).order_by("id").values_list("id", flat=True)
    )
    return {
        "home_id": visible_ids.filter(homes__pilot=user).first(),
        "favourite_ids": visible_ids.filter(favourites__pilot=user),
        "operated_ids": visible_ids.filter(operators=user),
    }


def set_home(pilot: User, airfield_id: UUID | None) -> None:
    if airfield_id is None:
        Home.objects.filter(pilot=pilot).delete()
    elif Airfield.objects.filter_visible_to(pilot).filter(id=airfield_id).exists():
        Home.objects.update_or_create(pilot=pilot, defaults={"airfield_id": airfield_id})


def change_favourites(pilot: User, *, added_ids: list[UUID], removed_ids: list[UUID]) -> None:
    added_airfields = Airfield.objects.filter_visible_to(pilot).filter(id__in=added_ids)
    Favourite.objects.bulk_create(
        (Favourite(pilot=pilot, airfield=airfield) for airfield in added_airfields),
        ignore_conflicts=True,
    )
    pilot.favourites.filter(airfield_id__in=removed_ids).delete()
