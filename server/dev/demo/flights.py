"""Two years of flying for the demo pilot, ending a few days before today."""

from dataclasses import dataclass
from datetime import UTC, datetime, time, timedelta
from decimal import Decimal
from random import Random
from typing import Any

from chocks.airfields.models import Airfield
from chocks.core.uk_time import get_uk_today
from chocks.logbook.models import Track
from dev.demo.accounts import get_demo_user
from dev.demo.airfields import get_demo_airfield
from dev.demo.flight_records import build_flight_record
from dev.demo.records import get_demo_id, push_demo_records
from dev.demo.tracks import build_track_points

HOME = "EGHP"
GROUP_AIRCRAFT = {
    "registration": "G-DEMO",
    "aircraft_type": "PA-28",
    "aircraft_class": "sep",
    "hourly_rate_gbp": "150.00",
    "rate_basis": "tacho",
}
CLUB_AIRCRAFT = {
    "registration": "G-TEST",
    "aircraft_type": "C152",
    "aircraft_class": "sep",
    "hourly_rate_gbp": "150.00",
    "rate_basis": "block",
}
INSTRUCTION_RATE_GBP = Decimal(48)
LATEST_TACHO = Decimal("3412.6")
# The tacho hours that each other member flies between two of the pilot's days.
OTHER_MEMBER_HOURS = {"member": Decimal("1.3"), "admin": Decimal("0.9")}
TRACKED_FLIGHT_COUNT = 8
# ICAO code: typical block minutes from home, and a sample landing fee.
DESTINATIONS = {
    "EGHN": (45, "15"),
    "EGHA": (45, "14"),
    "EGBP": (45, "20"),
    "EGHR": (35, "22.50"),
    "EGTU": (70, "12"),
    "EGBK": (65, "12"),
    "EGKH": (60, "15"),
    "EGBS": (75, "10"),
    "EGBT": (50, "18"),
}


@dataclass(frozen=True)
class Leg:
    days_ago: int
    start: time
    block_minutes: int
    departure: str = HOME
    arrival: str = HOME
    landing_count: int = 1
    landing_fee_gbp: str | None = None
    is_lesson: bool = False
    training_mark: str | None = None
    remarks: str = ""


def plan_legs() -> list[Leg]:
    """Return the same legs on every run, newest first."""
    random = Random(1)
    legs = [
        Leg(5, time(13, 35), 42, "EGHN", HOME),
        Leg(
            5,
            time(10, 42),
            48,
            HOME,
            "EGHN",
            landing_fee_gbp="15",
            remarks="Smooth over the Solent.",
        ),
        Leg(20, time(11, 10), 45, landing_count=5, remarks="Flapless and glide approaches."),
        Leg(101, time(10, 5), 35, landing_count=3, is_lesson=True, training_mark="refresher"),
        Leg(402, time(11, 30), 65, landing_count=4, is_lesson=True, remarks="Club check."),
    ]
    for base_days_ago in range(34, 730, 18):
        days_ago = base_days_ago + random.randint(0, 6)
        start = time(9, random.randint(15, 55))
        if random.random() < 0.3:
            legs.append(
                Leg(days_ago, start, random.randint(40, 70), landing_count=random.choice([1, 4]))
            )
            continue
        destination, (minutes, fee) = random.choice(list(DESTINATIONS.items()))
        legs.append(
            Leg(
                days_ago,
                start,
                minutes + random.randint(0, 9),
                HOME,
                destination,
                landing_fee_gbp=fee,
            )
        )
        legs.append(
            Leg(
                days_ago, start.replace(hour=13), minutes + random.randint(-4, 6), destination, HOME
            )
        )
    return sorted(legs, key=lambda leg: (-leg.days_ago, leg.start), reverse=True)


def build_flight(index: int, leg: Leg, airfields: dict[str | None, Airfield]) -> dict[str, Any]:
    off_blocks_at = datetime.combine(get_uk_today() - timedelta(days=leg.days_ago), leg.start, UTC)
    on_blocks_at = off_blocks_at + timedelta(minutes=leg.block_minutes)
    has_track = index < TRACKED_FLIGHT_COUNT and leg.departure != leg.arrival
    return build_flight_record(
        id=get_demo_id(f"flight/{index}"),
        date=off_blocks_at.date(),
        departure=leg.departure,
        departure_airfield_id=airfields[leg.departure].id,
        arrival=leg.arrival,
        arrival_airfield_id=airfields[leg.arrival].id,
        off_blocks_at=off_blocks_at,
        takeoff_at=off_blocks_at + timedelta(minutes=7),
        landing_at=on_blocks_at - timedelta(minutes=4),
        on_blocks_at=on_blocks_at,
        block_minutes=leg.block_minutes,
        day_takeoff_count=leg.landing_count,
        day_landing_count=leg.landing_count,
        landing_fees_gbp=leg.landing_fee_gbp,
        training_mark=leg.training_mark,
        remarks=leg.remarks,
        track_id=get_demo_id(f"track/{index}") if has_track else None,
    )


def build_lesson_values(block_minutes: int) -> dict[str, Any]:
    return CLUB_AIRCRAFT | {
        "capacity": "put",
        "captain": "Demo Instructor",
        "aircraft_cost_gbp": Decimal(CLUB_AIRCRAFT["hourly_rate_gbp"]) * block_minutes / 60,
        "instruction_rate_gbp": INSTRUCTION_RATE_GBP,
        "instruction_cost_gbp": INSTRUCTION_RATE_GBP * block_minutes / 60,
    }


def build_tacho_values(tacho_end: Decimal, block_minutes: int) -> dict[str, Any]:
    tacho_hours = round(Decimal(block_minutes - 5) / 60, 1)
    return GROUP_AIRCRAFT | {
        "meter_start": tacho_end - tacho_hours,
        "meter_end": tacho_end,
        "aircraft_cost_gbp": round(tacho_hours * Decimal(GROUP_AIRCRAFT["hourly_rate_gbp"]), 2),
    }


def build_flights(airfields: dict[str | None, Airfield]) -> list[dict[str, Any]]:
    flights = []
    tacho = LATEST_TACHO
    legs = plan_legs()
    days_ago = legs[0].days_ago
    for index, leg in enumerate(legs):
        if leg.is_lesson:
            values = build_lesson_values(leg.block_minutes)
        else:
            if leg.days_ago != days_ago:
                days_ago = leg.days_ago
                tacho -= sum(OTHER_MEMBER_HOURS.values())
            values = build_tacho_values(tacho, leg.block_minutes)
            values["syndicate_flight_id"] = get_demo_id(f"syndicate-flight/{days_ago}")
            tacho = values["meter_start"]
        flights.append(build_flight(index, leg, airfields) | values)
    return flights


def load_airfields() -> dict[str | None, Airfield]:
    return {icao: get_demo_airfield(icao) for icao in {HOME, *DESTINATIONS}}


def load_demo_data() -> None:
    pilot = get_demo_user("pilot")
    airfields = load_airfields()
    fleet = [
        {**aircraft, "id": get_demo_id(f"aircraft/{aircraft['registration']}")}
        for aircraft in (GROUP_AIRCRAFT, CLUB_AIRCRAFT)
    ]
    flights = build_flights(airfields)
    push_demo_records(pilot, "aircraft", fleet)
    push_demo_records(pilot, "flight", flights)

    for flight in flights:
        if flight["track_id"] is not None:
            points = build_track_points(
                airfields[flight["departure"]],
                airfields[flight["arrival"]],
                flight["off_blocks_at"],
                flight["on_blocks_at"],
            )
            Track.objects.update_or_create(
                owner=pilot, track_id=flight["track_id"], defaults={"points": points}
            )
