from datetime import datetime, timedelta
from math import cos, sin, tau
from random import Random

from django.utils import timezone

from chocks.airfields.models import Airfield
from chocks.core.proximity import Bounds, Point, compute_bounds
from chocks.fuel_prices.fuel_finder import FuelFinder
from chocks.fuel_prices.parsing import Record
from chocks.hospitality.models import Venue
from chocks.hospitality.overpass import Overpass

ID_PREFIX = "sample/"

AIRFIELD_CAFE_NAMES = ["The Windsock Café", "The Old Tower Café", "Propeller Café", "The Crew Room"]
VENUE_NAMES = {
    "The Plough": "pub",
    "The Fox and Hounds": "pub",
    "The Wheatsheaf": "pub",
    "The Red Lion": "pub",
    "The Royal Oak": "pub",
    "Orchard Farm Shop": "cafe",
    "Mill Lane Tea Room": "cafe",
    "The Walled Garden": "restaurant",
    "The Granary": "restaurant",
    "Spice Cottage": "restaurant",
}
OPENING_HOURS: dict[str, list[str | None]] = {
    "cafe": ["Mo-Su 08:30-16:00", "Tu-Su 09:00-16:30", "Mo-Fr 09:00-15:00; Sa,Su 08:30-17:00"],
    "pub": ["Mo-Su 12:00-23:00", "Mo-Sa 11:30-23:00; Su 12:00-21:00", None],
    "restaurant": ["We-Su 12:00-22:00", "Tu-Sa 12:00-14:30,18:00-22:00", None],
}
FORECOURT_NAMES = [
    f"{place} {business}"
    for place in ("CROSSWAYS", "HILLTOP", "BRIDGE", "TURNPIKE", "OAKLEY", "WESTGATE", "PARKSIDE")
    for business in ("SERVICE STATION", "GARAGE", "SERVICES")
]
ROAD_NAMES = ["LONDON ROAD", "STATION ROAD", "HIGH STREET", "THE BYPASS", "MILL ROAD"]
TYPICAL_PENCE = {"E10": 145.9, "B7_STANDARD": 153.9, "E5": 163.9, "B7_PREMIUM": 172.9}


def generate_point(random: Random, airfield: Airfield, distance_nm: float) -> Point:
    bounds, bearing = compute_bounds(airfield, distance_nm), random.uniform(0, tau)
    return Point(
        airfield.latitude + (bounds.north - airfield.latitude) * cos(bearing),
        airfield.longitude + (bounds.east - airfield.longitude) * sin(bearing),
    )


def build_venues(airfield: Airfield) -> list[Venue]:
    random = Random(airfield.name)
    entries = [
        (name, kind, random.uniform(0.4, 2.5))
        for name, kind in random.sample(list(VENUE_NAMES.items()), random.randint(3, 6))
    ]
    if Airfield.Facility.CAFE in airfield.facilities:
        entries.append((random.choice(AIRFIELD_CAFE_NAMES), "cafe", 0.1))
    return [
        Venue(
            id=f"{ID_PREFIX}{airfield.id}/{name}",
            kind=kind,
            name=name,
            opening_hours=random.choice(OPENING_HOURS[kind]),
            # Ofcom reserves this range for drama.
            phone=f"01632 960{random.randint(200, 899)}" if random.random() < 0.75 else None,
            **generate_point(random, airfield, distance_nm)._asdict(),
        )
        for name, kind, distance_nm in entries
    ]


class SampleVenues(Overpass):
    is_sample = True

    def fetch_venues(self, bounds: Bounds) -> list[Venue]:
        south, west, north, east = bounds
        surroundings = Bounds(south - 0.1, west - 0.1, north + 0.1, east + 0.1)
        airfields = Airfield.objects.filter_public().filter(surroundings.build_filter())
        return [
            venue
            for airfield in airfields
            for venue in build_venues(airfield)
            if south <= venue.latitude <= north and west <= venue.longitude <= east
        ]


def build_forecourt_record(airfield: Airfield, name: str, index: int) -> Record:
    random = Random(airfield.name + name)
    grade_count = random.choice([2, 3, 3, 4, 4, 4, 4, 4]) if index else 4
    markup_pence = random.randint(-5, 8)
    updated_at = timezone.now() - timedelta(hours=random.randint(2, 120))
    point = generate_point(random, airfield, 2 * index + random.uniform(0.8, 2.6))
    return {
        "node_id": f"{ID_PREFIX}{airfield.id}/{index}",
        "trading_name": name,
        "location": {"address_line_1": random.choice(ROAD_NAMES), **point._asdict()},
        "fuel_prices": [
            {
                "fuel_type": grade,
                "price": round(pence + markup_pence, 1),
                "price_last_updated": updated_at.isoformat(),
            }
            for grade, pence in list(TYPICAL_PENCE.items())[:grade_count]
        ],
    }


class SampleFuelPrices(FuelFinder):
    is_sample = True
    is_configured = True

    def fetch_records(self, path: str, since: datetime | None) -> list[Record]:
        """Each record has the fields of both paths. Nothing changes between full imports."""
        if since:
            return []
        return [
            build_forecourt_record(airfield, name, index)
            for airfield in Airfield.objects.filter_public()
            for index, name in enumerate(Random(airfield.name).sample(FORECOURT_NAMES, 3))
        ]
