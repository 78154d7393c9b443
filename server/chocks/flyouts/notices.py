"""Tells members what the organiser has changed. Call these inside the transaction."""

from collections.abc import Iterable
from uuid import UUID

from django.utils.dateformat import format as format_date

from chocks.airfields.selectors import filter_airfield_viewers
from chocks.flyouts.models import FlyOut
from chocks.flyouts.selectors import list_member_user_ids
from chocks.notifications.group_notices import send_group_notice
from chocks.notifications.models import Alert

PPR_REMINDER = "Any PPR of yours stays as it is."


def describe_trip(fly_out: FlyOut) -> str:
    """Return text such as `Sandown on Sat 9 Jan`."""
    return f"{fly_out.destination.name} on {format_date(fly_out.date, 'D j M')}"


def notify_members(fly_out: FlyOut, user_ids: Iterable[UUID], *, title: str, body: str) -> None:
    """Omit the organiser, and anyone who may not see the destination that `body` names."""
    send_group_notice(
        filter_airfield_viewers(fly_out.destination, user_ids) - {fly_out.organiser_id},
        title=title,
        body=body,
        target_kind=Alert.TargetKind.FLY_OUT,
        target_id=fly_out.id,
    )


def announce_move(previous: FlyOut, fly_out: FlyOut) -> None:
    notify_members(
        previous,
        list_member_user_ids(fly_out),
        title="Fly-Out changed",
        body=f"It’s now {describe_trip(fly_out)}, not {describe_trip(previous)}.\n{PPR_REMINDER}",
    )


def announce_cancellation(fly_out: FlyOut) -> None:
    notify_members(
        fly_out,
        list_member_user_ids(fly_out),
        title="Fly-Out cancelled",
        body=f"The trip to {describe_trip(fly_out)} is off.\n{PPR_REMINDER}",
    )


def announce_removal(fly_out: FlyOut, user_id: UUID) -> None:
    notify_members(
        fly_out,
        [user_id],
        title="Removed from a Fly-Out",
        body=f"The organiser removed you from the trip to {describe_trip(fly_out)}.",
    )
