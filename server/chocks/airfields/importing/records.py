"""The source-independent form of imported airfields."""

from dataclasses import dataclass


@dataclass(frozen=True)
class ImportedRunway:
    designator: str
    true_heading_deg: int | None
    length_m: int | None
    width_m: int | None
    surface: str | None
    is_closed: bool


@dataclass(frozen=True)
class ImportedAirfield:
    ourairports_id: int
    icao: str | None
    name: str
    town: str | None
    latitude: float
    longitude: float
    elevation_ft: int | None
    runways: list[ImportedRunway]
