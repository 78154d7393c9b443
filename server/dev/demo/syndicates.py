"""Demo Flying Group: the demo pilot's flights in G-DEMO, other members' flights, and bookings."""

from dataclasses import dataclass
from datetime import datetime, time, timedelta
from decimal import Decimal
from itertools import groupby
from operator import itemgetter
from typing import Any

from chocks.accounts.models import User
from chocks.core.uk_time import UK_TIME_ZONE, get_uk_today
from chocks.syndicates.bookings import list_overlapping_bookings
from chocks.syndicates.models import Booking, Syndicate
from dev.demo.accounts import get_demo_user
from dev.demo.flight_records import build_flight_record
from dev.demo.flights import GROUP_AIRCRAFT, OTHER_MEMBER_HOURS, build_flights, load_airfields
from dev.demo.records import get_demo_id, push_demo_records

INVITE_CODE = "TEAM2468"
FUEL_PRICE_GBP = Decimal("2.20")
OPENING_AIRFRAME_HOURS = Decimal("7214.3")
HOURS_TO_CHECK = Decimal("18.4")
TAXI_MINUTES = 7


@dataclass(frozen=True)
class DemoBooking:
    role: str
    day_offset: int
    start: time
    duration_hours: int
    note: str
    kind: str = Booking.Kind.FLIGHT


DEMO_BOOKINGS = [
    DemoBooking("admin", 0, time(8, 30), 2, "Circuits"),
    DemoBooking("pilot", 0, time(10, 30), 5, "Fly-Out to Sandown"),
    DemoBooking("pilot", 1, time(9, 30), 3, "Compton Abbas"),
    DemoBooking("member", 1, time(13, 30), 2, "Local"),
    DemoBooking("member", 2, time(11), 3, "Goodwood"),
    DemoBooking("admin", 3, time(13), 2, "Local"),
    DemoBooking("admin", 4, time(8), 33, "New tyres and brake pads", Booking.Kind.MAINTENANCE),
    DemoBooking("member", 7, time(9), 31, "Night stop in Devon"),
    DemoBooking("pilot", 9, time(11), 5, "Kemble"),
]


def build_pilot_flight(legs: list[dict[str, Any]]) -> dict[str, Any]:
    """Combine one day's logbook `legs`, newest first, into one syndicate flight."""
    return {
        "id": legs[0]["syndicate_flight_id"],
        "pilot": get_demo_user("pilot"),
        "date": legs[0]["date"],
        "meter_start": legs[-1]["meter_start"],
        "meter_end": legs[0]["meter_end"],
        "fuel_paid_gbp": 0,
    }


def build_preceding_flight(following: dict[str, Any], role: str) -> dict[str, Any]:
    fuel_litres = 45 if role == "member" else None
    return {
        "id": get_demo_id(f"syndicate-flight/before/{following['id']}"),
        "pilot": get_demo_user(role),
        "date": following["date"] - timedelta(days=1),
        "meter_start": following["meter_start"] - OTHER_MEMBER_HOURS[role],
        "meter_end": following["meter_start"],
        "fuel_litres": fuel_litres,
        "fuel_paid_gbp": (fuel_litres or 0) * FUEL_PRICE_GBP,
    }


def build_syndicate_flights() -> list[dict[str, Any]]:
    """Return flights with continuous tacho readings, newest first."""
    entries = [entry for entry in build_flights(load_airfields()) if entry["syndicate_flight_id"]]
    flights = []
    for _, legs in groupby(entries, itemgetter("syndicate_flight_id")):
        flights.append(build_pilot_flight(list(legs)))
        for role in OTHER_MEMBER_HOURS:
            flights.append(build_preceding_flight(flights[-1], role))
    return flights


def load_syndicate(opening_reading: Decimal, latest_reading: Decimal) -> Syndicate:
    airframe_hours = OPENING_AIRFRAME_HOURS + latest_reading - opening_reading
    syndicate, is_created = Syndicate.objects.get_or_create(
        id=get_demo_id("syndicate"),
        defaults={
            "name": "Demo Flying Group",
            "registration": GROUP_AIRCRAFT["registration"],
            "aircraft_type": GROUP_AIRCRAFT["aircraft_type"],
            "aircraft_class": GROUP_AIRCRAFT["aircraft_class"],
            "meter_kind": GROUP_AIRCRAFT["rate_basis"],
            "hourly_rate_gbp": GROUP_AIRCRAFT["hourly_rate_gbp"],
            "fuel_price_per_litre_gbp": FUEL_PRICE_GBP,
            "opening_date": get_uk_today() - timedelta(days=740),
            "opening_meter_reading": opening_reading,
            "opening_engine_hours": Decimal("1046.5"),
            "opening_airframe_hours": OPENING_AIRFRAME_HOURS,
            "check_due_airframe_hours": airframe_hours + HOURS_TO_CHECK,
            "invite_code": INVITE_CODE,
        },
    )
    if is_created:
        for demo_role, role in {"admin": "admin", "pilot": "member", "member": "member"}.items():
            syndicate.memberships.create(user=get_demo_user(demo_role), role=role)
    return syndicate


def load_flight(syndicate: Syndicate, values: dict[str, Any]) -> None:
    defaults = values | {"hourly_rate_gbp": GROUP_AIRCRAFT["hourly_rate_gbp"]}
    syndicate.flights.get_or_create(id=values["id"], defaults=defaults)
    syndicate.flights.filter(id=values["id"], corrections=None).update(date=values["date"])


def build_logbook_entry(flight: dict[str, Any]) -> dict[str, Any]:
    """Return a local flight from home that is linked to the syndicate's `flight`."""
    tacho_hours = flight["meter_end"] - flight["meter_start"]
    block_minutes = int(tacho_hours * 60) + TAXI_MINUTES
    off_blocks_at = datetime.combine(flight["date"], time(11), UK_TIME_ZONE)
    return build_flight_record(
        **GROUP_AIRCRAFT,
        id=get_demo_id(f"flight/{flight['id']}"),
        syndicate_flight_id=flight["id"],
        date=flight["date"],
        off_blocks_at=off_blocks_at,
        on_blocks_at=off_blocks_at + timedelta(minutes=block_minutes),
        block_minutes=block_minutes,
    )


def load_member_logbook(member: User, flights: list[dict[str, Any]]) -> None:
    aircraft = GROUP_AIRCRAFT | {"id": get_demo_id(f"aircraft/{member.email}")}
    entries = [build_logbook_entry(flight) for flight in flights if flight["pilot"] == member]
    push_demo_records(member, "aircraft", [aircraft])
    push_demo_records(member, "flight", entries)


def load_bookings(syndicate: Syndicate) -> None:
    """Add bookings around today, on days that have none. No existing booking is changed."""
    bookings = []
    for index, demo in enumerate(DEMO_BOOKINGS):
        date = get_uk_today() + timedelta(days=demo.day_offset)
        starts_at = datetime.combine(date, demo.start, UK_TIME_ZONE)
        ends_at = starts_at + timedelta(hours=demo.duration_hours)
        same_days = list_overlapping_bookings(
            syndicate_id=syndicate.id,
            starts_at=starts_at.replace(hour=0, minute=0),
            ends_at=ends_at.replace(hour=23, minute=59),
        )
        if not same_days.exists():
            bookings.append(
                Booking(
                    id=get_demo_id(f"booking/{date}/{index}"),
                    syndicate=syndicate,
                    member=get_demo_user(demo.role),
                    kind=demo.kind,
                    starts_at=starts_at,
                    ends_at=ends_at,
                    note=demo.note,
                )
            )
    member_ids = set(syndicate.memberships.values_list("user_id", flat=True))
    Booking.objects.bulk_create(
        [booking for booking in bookings if booking.member_id in member_ids], ignore_conflicts=True
    )


def load_demo_data() -> None:
    flights = build_syndicate_flights()
    syndicate = load_syndicate(flights[-1]["meter_start"], flights[0]["meter_end"])
    for values in flights:
        load_flight(syndicate, values)
    for role in OTHER_MEMBER_HOURS:
        load_member_logbook(get_demo_user(role), flights)
    load_bookings(syndicate)
