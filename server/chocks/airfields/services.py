"""Changes that operators and moderators make to the guide. Callers validate the values."""

from typing import Any

from django.db import transaction

from chocks.accounts.models import User
from chocks.airfields.models import Airfield, Source
from chocks.airfields.versions import lock_guide, publish_airfield
from chocks.core.uk_time import get_uk_today

RELATED_LIST_FIELDS = {"runways", "frequencies"}


def save_values(airfield: Airfield, values: dict[str, Any]) -> None:
    """Save without publishing. A list of dicts replaces `runways` or `frequencies`."""
    for field_name, value in values.items():
        if field_name in RELATED_LIST_FIELDS:
            rows = getattr(airfield, field_name)
            rows.all().delete()
            rows.bulk_create(rows.model(airfield=airfield, **row) for row in value)
        else:
            setattr(airfield, field_name, value)
    airfield.save(update_fields=values.keys() - RELATED_LIST_FIELDS)


@transaction.atomic
def edit_airfield(airfield: Airfield, changes: dict[str, Any], *, source: Source.Name) -> None:
    """Save and publish `changes`, and protect their fields from later imports."""
    lock_guide()
    airfield.refresh_from_db()
    save_values(airfield, changes | {"edited_fields": sorted({*airfield.edited_fields, *changes})})
    airfield.sources.update_or_create(name=source, defaults={"updated_on": get_uk_today()})
    publish_airfield(airfield)


@transaction.atomic
def create_airfield(values: dict[str, Any], *, source: Source.Name) -> Airfield:
    airfield = Airfield.objects.create(latitude=values["latitude"], longitude=values["longitude"])
    edit_airfield(airfield, values | {"is_removed": False}, source=source)
    return airfield


@transaction.atomic
def appoint_operator(airfield: Airfield, user: User) -> None:
    airfield.operators.add(user)
    publish_airfield(airfield)


@transaction.atomic
def delete_airfield(airfield: Airfield) -> None:
    """Delete `airfield` and its records. If it was ever public, an empty row announces that."""
    lock_guide()
    Airfield.objects.filter(id=airfield.id).delete()
    if airfield.has_been_public:
        tombstone = Airfield.objects.create(
            id=airfield.id, latitude=0, longitude=0, is_removed=True, has_been_public=True
        )
        publish_airfield(tombstone)
