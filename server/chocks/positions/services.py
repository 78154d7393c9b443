from typing import Any
from uuid import UUID

from django.db import IntegrityError, transaction
from django.shortcuts import get_object_or_404

from chocks.accounts.models import User
from chocks.core.errors import ApiError
from chocks.core.uk_time import get_uk_today
from chocks.flyouts.models import FlyOut, Member
from chocks.positions.audiences import Audience, get_audience, get_fly_out_audience
from chocks.positions.models import Position
from chocks.ppr.models import Ppr

Fix = dict[str, Any]


class SharingEndedError(ApiError):
    status_code = 409
    default_code = "sharing_ended"
    default_detail = "contextId is not one of the user's Fly-Outs or inbound PPRs today."


def delete_position(user: User) -> None:
    position = Position.objects.filter(user=user).select_related("member__fly_out", "ppr").first()
    if position:
        Position.objects.filter(user=user).delete()
        get_audience(position).send_removal(position)


def insert_position(position: Position) -> bool:
    """Return False if the insertion conflicts, as it does for a user who already has a position."""
    try:
        with transaction.atomic():
            position.save(force_insert=True)
    except IntegrityError:
        return False
    return True


@transaction.atomic
def replace_position(position: Position) -> bool:
    """Replace whatever the user shares, unless it is newer. Return whether it was replaced."""
    # The user's row serves as the lock, since their position's row is about to be deleted.
    User.objects.select_for_update(no_key=True).filter(id=position.user_id).first()
    if Position.objects.filter(user=position.user, recorded_at__gte=position.recorded_at).exists():
        return False
    delete_position(position.user)
    position.save(force_insert=True)
    return True


def store_position(position: Position, fix: Fix) -> bool:
    """Return False for a late fix. The cheapest and most frequent case is tried first."""
    older_positions = Position.objects.filter(
        member=position.member_id, ppr=position.ppr_id, recorded_at__lt=position.recorded_at
    )
    if older_positions.update(**fix) > 0 or insert_position(position):
        return True
    try:
        return replace_position(position)
    except IntegrityError as error:
        # The member or the PPR was deleted during this request.
        raise SharingEndedError from error


def publish_position(position: Position, fix: Fix, audience: Audience) -> bool:
    """Store `position` and send it to `audience`. Return False for a late fix."""
    if position.user_id not in audience.user_ids:
        raise SharingEndedError
    is_stored = store_position(position, fix)
    if is_stored:
        audience.send_position(position)
    return is_stored


def share_with_fly_out(*, user: User, fly_out_id: UUID, fix: Fix) -> None:
    # This is the most frequent request, so one query finds both the sender and the audience.
    rows = (
        Member.objects.filter(fly_out_id=fly_out_id, fly_out__date=get_uk_today())
        .order_by()
        .values_list(
            "user_id", "id", "fly_out__destination__is_private", "fly_out__destination__is_removed"
        )
    )
    member_ids = {user_id: member_id for user_id, member_id, _, _ in rows}
    audience = Audience(fly_out_id, set(member_ids))
    if any(is_private or is_removed for _, _, is_private, is_removed in rows):
        audience = get_fly_out_audience(get_object_or_404(FlyOut, id=fly_out_id))
    publish_position(Position(user=user, member_id=member_ids.get(user.id), **fix), fix, audience)


def share_for_ppr(*, user: User, ppr_id: UUID, fix: Fix) -> None:
    pprs = Ppr.objects.filter_inbound_on(get_uk_today()).select_related("airfield")
    ppr = pprs.filter(id=ppr_id, pilot=user, landed_at=None).first()
    if ppr is None:
        raise SharingEndedError
    previous = Position.objects.filter(ppr=ppr).select_related("ppr__airfield").first()
    position = Position(user=user, ppr=ppr, **fix)
    audience = get_audience(position)
    if publish_position(position, fix, audience) and previous:
        # An aircraft that flies out of the visitors' radius leaves their maps.
        former_user_ids = get_audience(previous).user_ids - audience.user_ids
        Audience(audience.map_id, former_user_ids).send_removal(previous)
