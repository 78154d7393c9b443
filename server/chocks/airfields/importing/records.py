"""The source-independent form of imported airfields, and the rules that both parsers share."""

import re
from collections import Counter
from dataclasses import dataclass, field
from datetime import date

from chocks.airfields.runways import is_plausible_heading

MAX_TEXT_LENGTH = 100


class InvalidDownloadError(Exception):
    """The download is empty, truncated or in another format."""


@dataclass(frozen=True)
class ImportedRunway:
    designator: str
    true_heading_deg: int | None
    length_m: int | None
    width_m: int | None
    surface: str | None
    is_closed: bool
    circuit_direction: str | None = None


@dataclass(frozen=True)
class ImportedFrequency:
    label: str | None
    mhz: str


@dataclass(frozen=True)
class ImportedAirfield:
    """Each attribute is a field of Airfield."""

    icao: str | None
    name: str
    town: str | None
    latitude: float
    longitude: float
    elevation_ft: int | None
    runways: list[ImportedRunway]
    search_keywords: list[str] = field(default_factory=list)
    frequencies: list[ImportedFrequency] = field(default_factory=list)
    fuels: list[str] = field(default_factory=list)
    facilities: list[str] = field(default_factory=list)
    is_ppr_required: bool | None = None
    overhead_join: str | None = None

    def __post_init__(self) -> None:
        if not (-90 <= self.latitude <= 90 and -180 <= self.longitude <= 180):
            raise ValueError(f"Position {self.latitude}, {self.longitude} is out of range.")
        if not self.name or max(len(self.name), len(self.town or "")) > MAX_TEXT_LENGTH:
            raise ValueError(
                f"name is empty, or name or town exceeds {MAX_TEXT_LENGTH} characters."
            )


@dataclass(frozen=True)
class SourceRecord:
    external_id: str
    airfield: ImportedAirfield
    is_closed: bool = False
    # None if the source does not date its records.
    updated_on: date | None = None
    # True if a download truncated at a line break could have produced this runway list.
    may_lack_runways: bool = False


@dataclass
class ImportReport:
    created_count: int = 0
    changed_count: int = 0
    removed_count: int = 0
    skipped_counts: Counter[str] = field(default_factory=Counter)

    def count_skipped(self, reason: str) -> None:
        self.skipped_counts[reason] += 1


def find_icao_code(*candidates: str) -> str | None:
    return next((code for code in candidates if re.fullmatch(r"EG[A-Z]{2}", code)), None)


def parse_designator(text: str) -> str | None:
    """Return `text` with a two-digit number, or None if it is not a runway designator."""
    match = re.fullmatch(r"(\d{1,2})([A-Z]?)", text.strip().upper())
    return f"{int(match[1]):02d}{match[2]}" if match and 1 <= int(match[1]) <= 36 else None


def validate_heading(heading_deg: float, designator: str, report: ImportReport) -> int | None:
    """Return the rounded heading, or None if it contradicts `designator`."""
    if is_plausible_heading(heading_deg, designator):
        return round(heading_deg) % 360 or 360
    report.count_skipped("headings that contradict their designator")
    return None


def round_dimension(metres: float) -> int | None:
    """Both sources write 0 for an unknown length or width."""
    return round(metres) if metres >= 1 else None
