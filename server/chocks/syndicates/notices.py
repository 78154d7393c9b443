"""Tells a member what an admin has changed for them. Call these inside the transaction."""

from datetime import date
from decimal import Decimal
from uuid import UUID

from django.utils.dateformat import format as format_date

from chocks.core.uk_time import UK_TIME_ZONE
from chocks.notifications.group_notices import send_group_notice
from chocks.notifications.models import Alert
from chocks.notifications.sockets import SocketEventSerializer, send_event
from chocks.syndicates.models import Booking, Syndicate, SyndicateFlight


class SyndicatesChangedEventSerializer(SocketEventSerializer):
    """An admin has changed the user's booking, charge or membership."""

    event_type = "syndicatesChanged"


def format_period(booking: Booking) -> str:
    """Return text such as `Sat 9 Jan, 10:00 – 12:00`."""
    start = booking.starts_at.astimezone(UK_TIME_ZONE)
    end = booking.ends_at.astimezone(UK_TIME_ZONE)
    end_format = "H:i" if end.date() == start.date() else "D j M, H:i"
    return f"{format_date(start, 'D j M, H:i')} – {format_date(end, end_format)}"


def format_cost(cost_gbp: Decimal) -> str:
    return f"£{cost_gbp:,.2f}" if cost_gbp >= 0 else f"a £{-cost_gbp:,.2f} credit"


def notify_member(
    syndicate: Syndicate,
    user_id: UUID | None,
    *,
    title: str,
    body: str,
    target_date: date | None = None,
) -> None:
    """`user_id` is None for a deleted account."""
    if user_id is None:
        return
    send_event([user_id], SyndicatesChangedEventSerializer({}))
    send_group_notice(
        [user_id],
        title=title,
        body=body,
        target_kind=Alert.TargetKind.SYNDICATE,
        target_id=syndicate.id,
        target_date=target_date,
    )


def notify_booking_member(booking: Booking, *, title: str, body: str) -> None:
    start_date = booking.starts_at.astimezone(UK_TIME_ZONE).date()
    notify_member(
        booking.syndicate, booking.member_id, title=title, body=body, target_date=start_date
    )


def announce_moved_booking(previous: Booking, booking: Booking) -> None:
    notify_booking_member(
        booking,
        title=f"{booking.syndicate.registration} booking moved",
        body=(
            f"An admin moved your booking to {format_period(booking)} UK time.\n"
            f"It was {format_period(previous)}."
        ),
    )


def announce_cancelled_booking(booking: Booking) -> None:
    notify_booking_member(
        booking,
        title=f"{booking.syndicate.registration} booking cancelled",
        body=f"An admin cancelled your booking for {format_period(booking)} UK time.",
    )


def announce_changed_cost(flight: SyndicateFlight, previous_cost_gbp: Decimal) -> None:
    notify_member(
        flight.syndicate,
        flight.pilot_id,
        title=f"{flight.syndicate.registration} flight corrected",
        body=(
            f"An admin corrected your flight of {format_date(flight.date, 'D j M')} "
            f"from {format_cost(previous_cost_gbp)} to {format_cost(flight.cost_gbp)}."
        ),
    )


def announce_void_flight(flight: SyndicateFlight) -> None:
    notify_member(
        flight.syndicate,
        flight.pilot_id,
        title=f"{flight.syndicate.registration} flight removed",
        body=(
            f"An admin removed your flight of {format_date(flight.date, 'D j M')} "
            "from the log and from your statement."
        ),
    )


def announce_removal(syndicate: Syndicate, user_id: UUID) -> None:
    notify_member(
        syndicate,
        user_id,
        title=f"Removed from {syndicate.name}",
        body="An admin removed you, which cancels your coming bookings.",
    )
