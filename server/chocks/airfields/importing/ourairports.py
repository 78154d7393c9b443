"""Parses the OurAirports CSV files. Its frequency file is mostly out of date and is not read."""

import csv
import io
from collections import defaultdict

from chocks.airfields.importing.records import (
    MAX_TEXT_LENGTH,
    ImportedAirfield,
    ImportedRunway,
    ImportReport,
    InvalidDownloadError,
    SourceRecord,
    find_icao_code,
    parse_designator,
    round_dimension,
    validate_heading,
)
from chocks.core.units import METRES_PER_FOOT

COUNTRY_CODES = {"GB", "IM", "JE", "GG"}
AIRPORT_TYPES = {"small_airport", "medium_airport", "large_airport", "closed"}
SURFACE_SPELLINGS = {
    "grass": {"grass", "grs", "g", "gre", "gra", "turf"},
    "asphalt": {"asphalt", "asp", "asph", "tarmac", "pem", "concrete/asphalt"},
    "concrete": {"concrete", "con"},
    "gravel": {"gravel", "gvl", "graded hardcore"},
    "sand": {"sand"},
}

Row = dict[str, str]


def parse_ourairports(
    *, airports_csv: str, runways_csv: str, report: ImportReport
) -> list[SourceRecord]:
    airport_rows = read_rows(airports_csv, "airports.csv", {"id", "type", "iso_country"})
    runway_rows = read_rows(runways_csv, "runways.csv", {"airport_ref", "le_ident", "he_ident"})
    runway_rows_by_airport = defaultdict(list)
    for row in runway_rows:
        runway_rows_by_airport[row["airport_ref"]].append(row)

    records = []
    for row in airport_rows:
        if row["iso_country"] not in COUNTRY_CODES:
            continue
        if row["type"] not in AIRPORT_TYPES:
            report.count_skipped(f"sites of type {row['type']}")
            continue
        try:
            airfield = parse_airfield(row, runway_rows_by_airport[row["id"]], report)
        except (KeyError, ValueError, ArithmeticError):
            report.count_skipped("malformed records")
            continue
        records.append(
            SourceRecord(
                external_id=row["id"],
                airfield=airfield,
                is_closed=row["type"] == "closed",
                may_lack_runways=not airfield.runways
                or row["id"] == runway_rows[-1]["airport_ref"],
            )
        )
    return records


def read_rows(text: str, file_name: str, required_columns: set[str]) -> list[Row]:
    try:
        rows = list(csv.DictReader(io.StringIO(text), strict=True))
    except csv.Error as error:
        raise InvalidDownloadError(f"{file_name} is truncated or malformed: {error}.") from error
    if not rows or not required_columns <= rows[0].keys():
        raise InvalidDownloadError(
            f"{file_name} has no rows with columns {sorted(required_columns)}."
        )
    if any(None in row.values() for row in rows):
        raise InvalidDownloadError(f"{file_name} is truncated: a row has too few columns.")
    return rows


def parse_airfield(row: Row, runway_rows: list[Row], report: ImportReport) -> ImportedAirfield:
    runway_ends = (
        parse_runway_end(runway_row, prefix, report)
        for runway_row in runway_rows
        for prefix in ("le", "he")
        if row["type"] != "closed"
    )
    return ImportedAirfield(
        icao=find_icao_code(row["icao_code"], row["gps_code"], row["ident"]),
        name=row["name"].strip(),
        town=row["municipality"].strip() or None,
        latitude=round(float(row["latitude_deg"]), 5),
        longitude=round(float(row["longitude_deg"]), 5),
        elevation_ft=int(row["elevation_ft"]) if row["elevation_ft"] else None,
        runways=[end for end in runway_ends if end is not None],
        search_keywords=parse_keywords(row["keywords"]),
    )


def parse_keywords(text: str) -> list[str]:
    """Keywords are mostly other names, such as Shoreham for Brighton City. A few are URLs."""
    keywords = (keyword.strip()[:MAX_TEXT_LENGTH] for keyword in text.split(","))
    return [keyword for keyword in keywords if keyword and "://" not in keyword]


def parse_runway_end(row: Row, prefix: str, report: ImportReport) -> ImportedRunway | None:
    designator = parse_designator(row[f"{prefix}_ident"])
    if designator is None:
        report.count_skipped("runway ends without a valid designator")
        return None
    heading = row[f"{prefix}_heading_degT"]
    return ImportedRunway(
        designator=designator,
        true_heading_deg=validate_heading(float(heading), designator, report) if heading else None,
        length_m=round_dimension(float(row["length_ft"] or 0) * METRES_PER_FOOT),
        width_m=round_dimension(float(row["width_ft"] or 0) * METRES_PER_FOOT),
        surface=parse_surface(row["surface"]),
        is_closed=row["closed"] == "1",
    )


def parse_surface(text: str) -> str | None:
    for surface, spellings in SURFACE_SPELLINGS.items():
        if text.strip().lower() in spellings:
            return surface
    return "mixed" if "/" in text else None
