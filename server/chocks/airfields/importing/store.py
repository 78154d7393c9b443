"""Stores an import. Only a record marked closed removes an airfield; a missing one never does."""

from dataclasses import asdict
from typing import Any

from django.db import transaction

from chocks.airfields.importing.matching import match_records
from chocks.airfields.importing.merging import merge_sources
from chocks.airfields.importing.records import ImportReport, SourceRecord
from chocks.airfields.models import Airfield, ClosedSite, Source
from chocks.airfields.services import save_values
from chocks.airfields.versions import lock_guide, publish_airfields
from chocks.core.uk_time import get_uk_today


@transaction.atomic
def store_records(
    source_name: Source.Name, records: list[SourceRecord], report: ImportReport
) -> None:
    """Publish the airfields that `records` change. The others keep their version."""
    lock_guide()
    records = list({record.external_id: record for record in records}.values())
    previous_values = merge_all_sources()
    save_sources(source_name, records, report)
    if source_name == Source.Name.OURAIRPORTS:
        save_closed_sites(records)

    changed_airfields = []
    for airfield, values in merge_all_sources().items():
        if values != previous_values.get(airfield):
            count_change(report, airfield, values, is_new=airfield not in previous_values)
            save_values(airfield, values)
            changed_airfields.append(airfield)
    publish_airfields(changed_airfields)


def merge_all_sources() -> dict[Airfield, dict[str, Any]]:
    closed_sites = list(ClosedSite.objects.all())
    airfields = Airfield.objects.prefetch_related("sources", "operators")
    return {airfield: merge_sources(airfield, closed_sites) for airfield in airfields}


def save_sources(
    source_name: Source.Name, records: list[SourceRecord], report: ImportReport
) -> None:
    sources = {source.external_id: source for source in Source.objects.filter(name=source_name)}
    new_records = []
    for record in records:
        if record.external_id in sources:
            update_source(sources[record.external_id], record)
        elif record.is_closed:
            report.count_skipped("closed airfields")
        else:
            new_records.append(record)

    matches = match_records(new_records, list(Airfield.objects.exclude(sources__name=source_name)))
    for record in new_records:
        airfield = matches.get(record.external_id) or Airfield.objects.create(
            latitude=record.airfield.latitude, longitude=record.airfield.longitude
        )
        source = Source(airfield=airfield, name=source_name, external_id=record.external_id)
        update_source(source, record)


def update_source(source: Source, record: SourceRecord) -> None:
    values = asdict(record.airfield)
    stored_runways = source.imported_values.get("runways", [])
    if record.may_lack_runways and len(values["runways"]) < len(stored_runways):
        values["runways"] = stored_runways
    if values != source.imported_values or record.is_closed != source.reports_closure:
        source.imported_values = values
        source.reports_closure = record.is_closed
        source.updated_on = record.updated_on or get_uk_today()
        source.save()


def save_closed_sites(records: list[SourceRecord]) -> None:
    ClosedSite.objects.filter(id__in=[record.external_id for record in records]).delete()
    ClosedSite.objects.bulk_create(
        ClosedSite(
            id=record.external_id,
            latitude=record.airfield.latitude,
            longitude=record.airfield.longitude,
        )
        for record in records
        if record.is_closed
    )


def count_change(
    report: ImportReport, airfield: Airfield, values: dict[str, Any], *, is_new: bool
) -> None:
    is_removal = values.get("is_removed") and not airfield.is_removed
    if is_new and is_removal:
        report.count_skipped("airfields at a site that OurAirports marks closed")
    elif is_new:
        report.created_count += 1
    elif is_removal:
        report.removed_count += 1
    else:
        report.changed_count += 1
