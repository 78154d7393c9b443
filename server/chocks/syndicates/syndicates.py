from typing import Any
from uuid import UUID

from django.db import transaction

from chocks.accounts.models import User
from chocks.core.codes import generate_code
from chocks.core.uk_time import get_uk_today
from chocks.syndicates.access import lock_syndicate, require_admin
from chocks.syndicates.errors import OutdatedOpeningHoursError
from chocks.syndicates.memberships import INVITE_CODE_LENGTH, add_member
from chocks.syndicates.models import Membership, Syndicate
from chocks.syndicates.overviews import get_overview
from chocks.syndicates.rates import change_hourly_rate


@transaction.atomic
def create_syndicate(*, user: User, id: UUID, **settings: Any) -> None:
    """Create a syndicate with `user` as its admin. A retry with the same `id` updates it."""
    syndicate, is_created = Syndicate.objects.get_or_create(
        id=id,
        defaults={
            **settings,
            "invite_code": generate_code(INVITE_CODE_LENGTH),
            "opening_date": get_uk_today(),
            "rate_start_date": get_uk_today(),
        },
    )
    if is_created:
        add_member(syndicate, user, Membership.Role.ADMIN)
    else:
        update_syndicate(user=user, syndicate_id=id, **settings)


def require_consistent_hours(before: dict[str, Any], after: dict[str, Any]) -> None:
    """Refuse to lower a total whose opening figure is unchanged, which would postpone a check."""
    for name in ["engine_hours", "airframe_hours"]:
        is_unchanged = before[f"opening_{name}"] == after[f"opening_{name}"]
        if is_unchanged and after[name] is not None and after[name] < before[name]:
            raise OutdatedOpeningHoursError


@transaction.atomic
def update_syndicate(*, user: User, syndicate_id: UUID, **settings: Any) -> None:
    membership = lock_syndicate(user, syndicate_id)
    require_admin(membership)
    before = get_overview(user, syndicate_id)
    if settings["hourly_rate_gbp"] != before["hourly_rate_gbp"]:
        change_hourly_rate(membership.syndicate, settings["hourly_rate_gbp"])
    if settings["opening_meter_reading"] != before["opening_meter_reading"]:
        settings["opening_date"] = get_uk_today()
    Syndicate.objects.filter(id=syndicate_id).update(**settings)
    require_consistent_hours(before, get_overview(user, syndicate_id))
