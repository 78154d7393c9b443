from typing import Any
from uuid import UUID

from django.db import transaction
from django.http import Http404
from django.utils import timezone

from chocks.airfield_editing.conflicts import EditConflictError
from chocks.airfields.models import Airfield, Notice
from chocks.airfields.versions import lock_guide, publish_airfield
from chocks.core.errors import ApiError

MAX_NOTICE_COUNT = 20


class TooManyNoticesError(ApiError):
    default_code = "too_many_notices"
    default_detail = f"The airfield already has {MAX_NOTICE_COUNT} unexpired notices."


@transaction.atomic
def save_notice(
    airfield: Airfield,
    notice_id: UUID,
    *,
    previous_values: dict[str, Any] | None = None,
    **values: Any,
) -> None:
    """Create or replace a notice, and delete the airfield's expired ones."""
    lock_guide()
    if Notice.objects.filter(id=notice_id).exclude(airfield=airfield).exists():
        raise Http404
    airfield.notices.filter(valid_until__lte=timezone.now()).delete()
    if airfield.notices.exclude(id=notice_id).count() >= MAX_NOTICE_COUNT:
        raise TooManyNoticesError
    stored_values = airfield.notices.filter(id=notice_id).values(*values).first()
    if previous_values and stored_values not in (None, previous_values, values):
        raise EditConflictError
    airfield.notices.update_or_create(id=notice_id, defaults=values)
    publish_airfield(airfield)


@transaction.atomic
def delete_notice(airfield: Airfield, notice_id: UUID) -> None:
    lock_guide()
    airfield.notices.filter(id=notice_id).delete()
    publish_airfield(airfield)
