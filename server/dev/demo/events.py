"""Sample fly-ins on the coming weekends. None of them is a real event."""

from calendar import SATURDAY
from datetime import datetime, time, timedelta
from typing import NamedTuple

from chocks.core.uk_time import UK_TIME_ZONE, get_uk_today
from chocks.events.models import Event
from dev.demo.airfields import get_demo_airfield
from dev.demo.records import get_demo_id


class SampleEvent(NamedTuple):
    title: str
    icao: str
    days_after_next_saturday: int
    day_count: int
    description: str


SAMPLE_EVENTS = [
    SampleEvent("Breakfast club", "EGHN", 1, 1, "Free landing with any cooked breakfast."),
    SampleEvent("Taildragger day", "EGHA", 7, 1, "Vintage types park on the front row."),
    SampleEvent("Microlight meet", "EGHP", 15, 1, "Trade stands, and a talk on strip flying."),
    SampleEvent("Charity fly-in", "EGBP", 28, 1, "Landing fees go to the air ambulance."),
    SampleEvent("Homebuilders’ weekend", "EGBK", 35, 2, "Book a slot. Camping under the wing."),
    SampleEvent("Wings and wheels", "EGBS", 57, 1, "Classic cars, aircraft and a barbecue."),
    SampleEvent(
        "West coast gathering", "EGEO", 70, 2, "Island hops on Saturday, weather allowing."
    ),
]


def build_event_times(days_after_next_saturday: int, day_count: int) -> dict[str, datetime]:
    today = get_uk_today()
    next_saturday = today + timedelta(days=(SATURDAY - today.weekday()) % 7)
    first_day = next_saturday + timedelta(days=days_after_next_saturday)
    last_day = first_day + timedelta(days=day_count - 1)
    return {
        "starts_at": datetime.combine(first_day, time(10), UK_TIME_ZONE),
        "ends_at": datetime.combine(last_day, time(15, 30), UK_TIME_ZONE),
    }


def load_demo_data() -> None:
    """Keep the dates in the future. A sample that a user removed stays removed."""
    is_first_load = not Event.objects.exists()
    for sample in SAMPLE_EVENTS:
        event_id = get_demo_id(f"event/{sample.icao}")
        times = build_event_times(sample.days_after_next_saturday, sample.day_count)
        if is_first_load:
            get_demo_airfield(sample.icao).events.create(
                id=event_id,
                title=sample.title,
                description=f"{sample.description}\nThis is a sample, not a real event.",
                **times,
            )
        Event.objects.filter(id=event_id).update(**times)
