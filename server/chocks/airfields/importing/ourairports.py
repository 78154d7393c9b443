"""Parses the OurAirports CSV files."""

import csv
import io
import re
from collections import defaultdict

from chocks.airfields.importing.records import ImportedAirfield, ImportedRunway

COUNTRY_CODES = {"GB", "IM", "JE", "GG"}
AIRPORT_TYPES = {"small_airport", "medium_airport", "large_airport"}
METRES_PER_FOOT = 0.3048
MAX_HEADING_DEVIATION_DEG = 30
SURFACE_SPELLINGS = {
    "grass": {"grass", "grs", "g", "gre", "gra", "turf"},
    "asphalt": {"asphalt", "asp", "asph", "tarmac", "pem", "concrete/asphalt"},
    "concrete": {"concrete", "con"},
    "gravel": {"gravel", "gvl", "graded hardcore"},
    "sand": {"sand"},
}

Row = dict[str, str]


def parse_ourairports(*, airports_csv: str, runways_csv: str) -> list[ImportedAirfield]:
    runways_by_airport: dict[str, list[ImportedRunway]] = defaultdict(list)
    for row in csv.DictReader(io.StringIO(runways_csv)):
        ends = (parse_runway_end(row, "le"), parse_runway_end(row, "he"))
        runways_by_airport[row["airport_ref"]] += [end for end in ends if end is not None]
    return [
        ImportedAirfield(
            ourairports_id=int(row["id"]),
            icao=find_icao_code(row),
            name=row["name"],
            town=row["municipality"] or None,
            latitude=round(float(row["latitude_deg"]), 5),
            longitude=round(float(row["longitude_deg"]), 5),
            elevation_ft=int(row["elevation_ft"]) if row["elevation_ft"] else None,
            runways=runways_by_airport[row["id"]],
        )
        for row in csv.DictReader(io.StringIO(airports_csv))
        if row["iso_country"] in COUNTRY_CODES and row["type"] in AIRPORT_TYPES
    ]


def find_icao_code(row: Row) -> str | None:
    codes = (row["icao_code"], row["gps_code"], row["ident"])
    return next((code for code in codes if re.fullmatch(r"EG[A-Z]{2}", code)), None)


def parse_runway_end(row: Row, prefix: str) -> ImportedRunway | None:
    """Return the end with column `prefix`, or None if its ident is not a runway designator."""
    match = re.fullmatch(r"(\d{1,2})([A-Z]?)", row[f"{prefix}_ident"])
    if match is None or not 1 <= int(match[1]) <= 36:
        return None
    number = int(match[1])
    return ImportedRunway(
        designator=f"{number:02d}{match[2]}",
        true_heading_deg=parse_heading(row[f"{prefix}_heading_degT"], number),
        length_m=convert_feet_to_metres(row["length_ft"]),
        width_m=convert_feet_to_metres(row["width_ft"]),
        surface=parse_surface(row["surface"]),
        is_closed=row["closed"] == "1",
    )


def parse_heading(text: str, runway_number: int) -> int | None:
    """Return the heading, or None if it is missing or contradicts `runway_number`."""
    if not text:
        return None
    heading_deg = round(float(text))
    deviation_deg = abs((heading_deg - runway_number * 10 + 180) % 360 - 180)
    return heading_deg if deviation_deg <= MAX_HEADING_DEVIATION_DEG else None


def parse_surface(text: str) -> str | None:
    for surface, spellings in SURFACE_SPELLINGS.items():
        if text.lower() in spellings:
            return surface
    return "mixed" if "/" in text else None


def convert_feet_to_metres(text: str) -> int | None:
    return round(float(text) * METRES_PER_FOOT) if text else None
