"""Derives an airfield's fields from its stored source records, whatever their import order."""

from typing import Any

from chocks.airfields.importing.matching import is_same_site
from chocks.airfields.models import Airfield, ClosedSite, Source

SOURCE_PRECEDENCE = [Source.Name.OURAIRPORTS, Source.Name.OPENAIP]


def merge_sources(airfield: Airfield, closed_sites: list[ClosedSite]) -> dict[str, Any]:
    """Return the first known value of each field that no operator or moderator has set."""
    sources_by_name = {source.name: source for source in airfield.sources.all()}
    sources = [sources_by_name[name] for name in SOURCE_PRECEDENCE if name in sources_by_name]
    if not sources:
        return {}
    values: dict[str, Any] = {"is_removed": is_closed(airfield, sources[0], closed_sites)}
    for source in sources:
        for field_name, value in source.imported_values.items():
            if values.get(field_name) in (None, []):
                values[field_name] = value
    return {name: value for name, value in values.items() if name not in airfield.edited_fields}


def is_closed(airfield: Airfield, primary_source: Source, closed_sites: list[ClosedSite]) -> bool:
    if airfield.has_operator:
        return False
    if primary_source.name == Source.Name.OURAIRPORTS:
        return primary_source.reports_closure
    return primary_source.reports_closure or any(
        is_same_site(airfield, site) for site in closed_sites
    )
