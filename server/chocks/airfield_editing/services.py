from typing import Any
from uuid import UUID

from django.db import transaction
from django.http import Http404
from django.utils import timezone

from chocks.airfields.models import Airfield, Notice, Source
from chocks.airfields.services import create_airfield, edit_airfield
from chocks.airfields.versions import lock_guide, publish_airfield
from chocks.core.errors import ApiError
from chocks.core.uk_time import get_uk_today

MAX_NOTICE_COUNT = 20


class IcaoInUseError(ApiError):
    status_code = 409
    default_code = "icao_in_use"
    default_detail = "icao belongs to another public airfield."


class TooManyNoticesError(ApiError):
    default_code = "too_many_notices"
    default_detail = f"The airfield already has {MAX_NOTICE_COUNT} unexpired notices."


def check_icao_is_unused(icao: str | None, *, current_icao: str | None = None) -> None:
    """Requires a transaction, which holds the guide's lock until the change is saved."""
    lock_guide()
    is_new_code = icao is not None and icao != current_icao
    if is_new_code and Airfield.objects.filter_public().filter(icao=icao).exists():
        raise IcaoInUseError


@transaction.atomic
def apply_operator_edit(airfield: Airfield, changes: dict[str, Any]) -> None:
    """Saving the frequencies also records that the operator confirmed them today."""
    check_icao_is_unused(changes.get("icao"), current_icao=airfield.icao)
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
def save_notice(airfield: Airfield, notice_id: UUID, values: dict[str, Any]) -> None:
    """Create or replace a notice, and delete the airfield's expired ones."""
    lock_guide()
    if Notice.objects.filter(id=notice_id).exclude(airfield=airfield).exists():
        raise Http404
    airfield.notices.filter(valid_until__lte=timezone.now()).delete()
    if airfield.notices.exclude(id=notice_id).count() >= MAX_NOTICE_COUNT:
        raise TooManyNoticesError
    airfield.notices.update_or_create(id=notice_id, defaults=values)
    publish_airfield(airfield)


@transaction.atomic
def delete_notice(airfield: Airfield, notice_id: UUID) -> None:
    lock_guide()
    airfield.notices.filter(id=notice_id).delete()
    publish_airfield(airfield)
