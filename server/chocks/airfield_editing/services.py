from typing import Any

from django.db import transaction

from chocks.airfield_editing.conflicts import EditConflictError, has_conflict
from chocks.airfields.models import Airfield, Source
from chocks.airfields.services import create_airfield, edit_airfield
from chocks.airfields.versions import lock_guide
from chocks.core.errors import ApiError
from chocks.core.uk_time import get_uk_today


class IcaoInUseError(ApiError):
    status_code = 409
    default_code = "icao_in_use"
    default_detail = "icao belongs to another public airfield."


class ReviewRequiredError(ApiError):
    status_code = 409
    default_code = "review_required"
    default_detail = "An airfield that has never been public requires a publication contribution."


def check_icao_is_unused(icao: str | None, *, current_icao: str | None = None) -> None:
    """Requires a transaction, which holds the guide's lock until the change is saved."""
    lock_guide()
    is_new_code = icao is not None and icao != current_icao
    if is_new_code and Airfield.objects.filter_public().filter(icao=icao).exists():
        raise IcaoInUseError


@transaction.atomic
def apply_operator_edit(
    airfield: Airfield, changes: dict[str, Any], previous_values: dict[str, Any]
) -> None:
    """Saving the frequencies also records that the operator confirmed them today."""
    lock_guide()
    airfield.refresh_from_db()
    if has_conflict(airfield, changes, previous_values):
        raise EditConflictError
    icao = changes.get("icao", airfield.icao)
    becomes_public = airfield.is_private and changes.get("is_private") is False
    if becomes_public and not airfield.has_been_public:
        raise ReviewRequiredError
    check_icao_is_unused(icao, current_icao=None if becomes_public else airfield.icao)
    for frequency in changes.get("frequencies", []):
        frequency["confirmed_on"] = get_uk_today()
    edit_airfield(airfield, changes, source=Source.Name.OPERATOR)


@transaction.atomic
def apply_correction(airfield: Airfield, changes: dict[str, Any]) -> None:
    """A frequency keeps its operator's confirmation only if the correction leaves it unchanged."""
    check_icao_is_unused(changes.get("icao"), current_icao=airfield.icao)
    confirmations = {(row.label, row.mhz): row.confirmed_on for row in airfield.frequencies.all()}
    for frequency in changes.get("frequencies", []):
        frequency["confirmed_on"] = confirmations.get((frequency["label"], frequency["mhz"]))
    edit_airfield(airfield, changes, source=Source.Name.MODERATOR)


@transaction.atomic
def add_airfield(details: dict[str, Any]) -> Airfield:
    check_icao_is_unused(details.get("icao"))
    return create_airfield(details, source=Source.Name.MODERATOR)


@transaction.atomic
def make_airfield_public(airfield: Airfield) -> None:
    check_icao_is_unused(airfield.icao)
    edit_airfield(airfield, {"is_private": False}, source=Source.Name.MODERATOR)
