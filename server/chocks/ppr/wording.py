"""The user-facing text that emails, alerts and embedded pages share."""

from datetime import datetime

from django.utils.dateformat import format as format_date

from chocks.core.uk_time import UK_TIME_ZONE
from chocks.ppr.models import BookOut, Movement, Ppr

Row = tuple[str, str]


def format_uk_time(instant: datetime) -> str:
    """Return text such as `Sat 9 Jan, 10:35 UK time`."""
    return f"{format_date(instant.astimezone(UK_TIME_ZONE), 'D j M, H:i')} UK time"


def format_duration(minutes: int) -> str:
    return f"{minutes // 60}:{minutes % 60:02d}"


def get_status_word(ppr: Ppr) -> str:
    return "withdrawn" if ppr.is_withdrawn else str(ppr.status)


def describe_movement(movement: Ppr | BookOut) -> str:
    instant = movement.eta if isinstance(movement, Ppr) else movement.etd
    return f"{movement.registration} on {format_uk_time(instant)}"


def remove_empty_rows(rows: list[Row]) -> list[Row]:
    return [(label, value) for label, value in rows if value]


def list_aircraft_rows(movement: Movement) -> list[Row]:
    return [
        ("Aircraft", " · ".join(filter(None, [movement.registration, movement.aircraft_type]))),
        ("On board", str(movement.persons_on_board)),
        ("Pilot", movement.pilot_name),
        ("Mobile", movement.phone),
        ("Notes", movement.notes),
    ]


def list_ppr_rows(ppr: Ppr) -> list[Row]:
    return remove_empty_rows(
        [
            ("Arrive", format_uk_time(ppr.eta)),
            ("Depart", format_uk_time(ppr.etd) if ppr.etd else ""),
            ("From", ppr.origin),
            *list_aircraft_rows(ppr),
        ]
    )


def list_book_out_rows(book_out: BookOut) -> list[Row]:
    minutes = book_out.endurance_minutes
    return remove_empty_rows(
        [
            ("Depart", format_uk_time(book_out.etd)),
            ("To", book_out.destination),
            ("Endurance", format_duration(minutes) if minutes else ""),
            *list_aircraft_rows(book_out),
        ]
    )
