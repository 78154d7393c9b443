from dataclasses import asdict
from typing import Any

from django.db import transaction
from django.forms.models import model_to_dict

from chocks.airfields.importing.records import ImportedAirfield
from chocks.airfields.models import Airfield, Runway
from chocks.airfields.versions import allocate_guide_version


@transaction.atomic
def store_airfields(imported_airfields: list[ImportedAirfield]) -> int:
    """Create or update airfields and return how many changed. The rest keep their version."""
    stored_airfields = Airfield.objects.prefetch_related("runways").in_bulk(
        field_name="ourairports_id"
    )
    changed_count = 0
    for imported in imported_airfields:
        values: dict[str, Any] = asdict(imported) | {"is_removed": False}
        runways = values.pop("runways")
        stored = stored_airfields.get(imported.ourairports_id)
        if stored is not None and has_values(stored, values, runways):
            continue
        airfield, _ = Airfield.objects.update_or_create(
            ourairports_id=imported.ourairports_id,
            defaults=values | {"version": allocate_guide_version()},
        )
        airfield.runways.all().delete()
        Runway.objects.bulk_create(Runway(airfield=airfield, **runway) for runway in runways)
        changed_count += 1
    return changed_count


@transaction.atomic
def remove_missing_airfields(imported_airfields: list[ImportedAirfield]) -> int:
    """Mark previously imported airfields as removed if `imported_airfields` lacks them."""
    missing = Airfield.objects.filter(ourairports_id__isnull=False, is_removed=False).exclude(
        ourairports_id__in=[airfield.ourairports_id for airfield in imported_airfields]
    )
    return missing.update(is_removed=True, version=allocate_guide_version()) if missing else 0


def has_values(airfield: Airfield, values: dict[str, Any], runways: list[dict[str, Any]]) -> bool:
    stored_runways = [
        model_to_dict(runway, exclude=["id", "airfield"]) for runway in airfield.runways.all()
    ]
    return model_to_dict(airfield, fields=list(values)) == values and stored_runways == runways
