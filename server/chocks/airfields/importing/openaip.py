"""Parses openAIP's airport export. The numeric keys are openAIP's enumeration values."""

import json
import re
from datetime import datetime
from decimal import Decimal
from typing import Any

from chocks.airfields.importing.records import (
    MAX_TEXT_LENGTH,
    ImportedAirfield,
    ImportedFrequency,
    ImportedRunway,
    ImportReport,
    InvalidDownloadError,
    SourceRecord,
    find_icao_code,
    parse_designator,
    round_dimension,
    validate_heading,
)
from chocks.airfields.runways import compute_heading_deviation_deg
from chocks.core.units import METRES_PER_FOOT

CLOSED_TYPE = 8
EXCLUDED_TYPES = {4: "heliport", 7: "heliport", 10: "water"}
ACTIVE_OPERATIONS = 0
METRES_PER_UNIT = {0: 1, 1: METRES_PER_FOOT}
MHZ_PER_UNIT = {1: Decimal("0.001"), 2: Decimal(1)}
SURFACES = {
    0: "asphalt",
    1: "concrete",
    2: "grass",
    3: "sand",
    5: "asphalt",
    7: "asphalt",
    12: "gravel",
}
# The value 2, "both", is openAIP's default and carries no information.
CIRCUIT_DIRECTIONS = {0: "right", 1: "left", 2: None}
FUELS = {0: "mogas", 1: "avgas", 3: "jetA1", 6: "ul91"}
FACILITIES = {2: "customs", 3: "accommodation", 5: "cafe", 6: "toilets", 9: "camping"}
GLIDING_FREQUENCY_TYPE = 8
MIN_VOICE_MHZ = 118
MAX_VOICE_MHZ = 137
ABBREVIATIONS = {"AFIS", "APP", "ATC", "ATIS", "GND", "LARS", "MATZ", "RAF", "RNAS", "TWR"}

JsonObject = dict[str, Any]


def parse_openaip(text: str, report: ImportReport) -> list[SourceRecord]:
    records = []
    for airport in read_airports(text):
        try:
            if airport["type"] in EXCLUDED_TYPES:
                report.count_skipped(f"sites of type {EXCLUDED_TYPES[airport['type']]}")
            else:
                records.append(parse_record(airport, report))
        except (LookupError, TypeError, ValueError, AttributeError, ArithmeticError):
            report.count_skipped("malformed records")
    return records


def read_airports(text: str) -> list[JsonObject]:
    """Accept the export, which is an array, or a saved API response, which has `items`."""
    try:
        document = json.loads(text)
    except json.JSONDecodeError as error:
        raise InvalidDownloadError(f"The export is truncated or is not JSON: {error}.") from error
    airports = document.get("items") if isinstance(document, dict) else document
    if not isinstance(airports, list):
        raise InvalidDownloadError("The export is not an array of airports; use gb_apt.json.")
    return airports


def parse_record(airport: JsonObject, report: ImportReport) -> SourceRecord:
    return SourceRecord(
        external_id=airport["_id"],
        airfield=parse_airfield(airport, report),
        is_closed=airport["type"] == CLOSED_TYPE,
        updated_on=datetime.fromisoformat(airport["updatedAt"]).date(),
    )


def parse_airfield(airport: JsonObject, report: ImportReport) -> ImportedAirfield:
    """A false flag is openAIP's default, so it becomes None. `private` is undefined and unused."""
    longitude, latitude = airport["geometry"]["coordinates"][:2]
    elevation = airport.get("elevation")
    services = airport.get("services", {})
    runways = (parse_runway(runway, report) for runway in airport.get("runways", []))
    frequencies = (parse_frequency(entry, report) for entry in airport.get("frequencies", []))
    has_overhead_hazard = airport.get("winchOnly") or airport.get("skydiveActivity")
    return ImportedAirfield(
        icao=find_icao_code(airport.get("icaoCode") or ""),
        name=convert_to_title_case(airport["name"]),
        town=None,
        latitude=round(latitude, 5),
        longitude=round(longitude, 5),
        elevation_ft=round(convert_to_metres(elevation) / METRES_PER_FOOT) if elevation else None,
        runways=[runway for runway in runways if runway is not None],
        frequencies=[frequency for frequency in frequencies if frequency is not None],
        fuels=translate_codes(services.get("fuelTypes", []), FUELS),
        facilities=translate_codes(services.get("passengerFacilities", []), FACILITIES),
        is_ppr_required=True if airport.get("ppr") else None,
        overhead_join="prohibited" if has_overhead_hazard else None,
    )


def parse_runway(runway: JsonObject, report: ImportReport) -> ImportedRunway | None:
    designator = parse_designator(runway["designator"])
    if designator is None:
        report.count_skipped("runway ends without a valid designator")
        return None
    if runway.get("takeOffOnly"):
        report.count_skipped("runway ends for take-off only")
        return None
    dimension = runway.get("dimension", {})
    return ImportedRunway(
        designator=designator,
        true_heading_deg=parse_heading(runway.get("trueHeading"), designator, report),
        length_m=round_dimension(convert_to_metres(dimension.get("length"))),
        width_m=round_dimension(convert_to_metres(dimension.get("width"))),
        surface=SURFACES.get(runway.get("surface", {}).get("mainComposite")),
        is_closed=runway.get("operations", ACTIVE_OPERATIONS) != ACTIVE_OPERATIONS,
        circuit_direction=CIRCUIT_DIRECTIONS.get(runway.get("turnDirection", 2)),
    )


def parse_heading(heading_deg: float | None, designator: str, report: ImportReport) -> int | None:
    if heading_deg is None:
        return None
    if compute_heading_deviation_deg(heading_deg, designator) == 0:
        report.count_skipped("headings that only repeat their designator")
        return None
    return validate_heading(heading_deg, designator, report)


def parse_frequency(frequency: JsonObject, report: ImportReport) -> ImportedFrequency | None:
    mhz = Decimal(frequency["value"]) * MHZ_PER_UNIT[frequency["unit"]]
    if not MIN_VOICE_MHZ <= mhz < MAX_VOICE_MHZ:
        report.count_skipped("frequencies outside the VHF voice band")
        return None
    # The other types do not determine a callsign: 10 covers both Radio and Information.
    default_label = "Gliding" if frequency.get("type") == GLIDING_FREQUENCY_TYPE else None
    label = convert_to_title_case(frequency.get("name") or "")[:MAX_TEXT_LENGTH]
    return ImportedFrequency(label=label or default_label, mhz=f"{mhz:.3f}")


def convert_to_metres(measurement: JsonObject | None) -> float:
    return measurement["value"] * METRES_PER_UNIT[measurement["unit"]] if measurement else 0


def translate_codes(codes: list[int], names_by_code: dict[int, str]) -> list[str]:
    return [name for code, name in names_by_code.items() if code in codes]


def convert_to_title_case(text: str) -> str:
    return re.sub(
        r"\b[A-Z][A-Z']+\b",
        lambda word: word[0] if word[0] in ABBREVIATIONS else word[0].capitalize(),
        text.strip(),
    )
