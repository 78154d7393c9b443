"""Decides which stored airfield a record from another source describes."""

from chocks.airfields.importing.records import ImportedAirfield, SourceRecord
from chocks.airfields.models import Airfield
from chocks.core.geo import Coordinates, compute_distance_nm
from chocks.core.units import METRES_PER_NM

MAX_SAME_SITE_DISTANCE_NM = 1500 / METRES_PER_NM
# Codes are reassigned, so an equal code beyond this distance belongs to another airfield.
MAX_SAME_CODE_DISTANCE_NM = 5


def is_same_site(first: Coordinates, second: Coordinates) -> bool:
    return compute_distance_nm(first, second) <= MAX_SAME_SITE_DISTANCE_NM


def has_same_code(imported: ImportedAirfield, airfield: Airfield) -> bool:
    return (
        imported.icao is not None
        and imported.icao == airfield.icao
        and compute_distance_nm(imported, airfield) <= MAX_SAME_CODE_DISTANCE_NM
    )


def rank_pair(pair: tuple[SourceRecord, Airfield]) -> tuple[bool, float]:
    record, airfield = pair
    return not has_same_code(record.airfield, airfield), compute_distance_nm(
        record.airfield, airfield
    )


def match_records(records: list[SourceRecord], candidates: list[Airfield]) -> dict[str, Airfield]:
    """Map external IDs one-to-one to `candidates`: equal codes first, then the nearest pairs."""
    pairs = [
        (record, airfield)
        for record in records
        for airfield in candidates
        if has_same_code(record.airfield, airfield) or is_same_site(record.airfield, airfield)
    ]
    matches: dict[str, Airfield] = {}
    unmatched_airfields = set(candidates)
    for record, airfield in sorted(pairs, key=rank_pair):
        if record.external_id not in matches and airfield in unmatched_airfields:
            matches[record.external_id] = airfield
            unmatched_airfields.remove(airfield)
    return matches
