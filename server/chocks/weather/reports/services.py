import logging
from typing import Any

from chocks.core.sources import SourceError
from chocks.weather.models import Report
from chocks.weather.reports.decoding import decode_metar, decode_taf
from chocks.weather.reports.selectors import get_report_source

logger = logging.getLogger(__name__)

REPLACED_FIELDS = [
    "station_name",
    "latitude",
    "longitude",
    "raw_text",
    "issued_at",
    "expires_at",
    "decoded",
]


def decode_report(report: Report) -> dict[str, Any] | None:
    """Return None if the parser fails, so that the raw text is still shown."""
    decode_text = decode_metar if report.kind == Report.Kind.METAR else decode_taf
    try:
        return decode_text(report.raw_text, report.issued_at.date())
    except Exception:
        logger.exception("Cannot decode %r.", report.raw_text)
        return None


def store_reports(kind: Report.Kind, reports: list[Report]) -> None:
    """Keep the latest report of each station. A cancelled TAF is stored as already expired."""
    latest_by_icao = {report.icao: report for report in Report.objects.filter(kind=kind)}
    for report in reports:
        latest = latest_by_icao.get(report.icao)
        is_newer = latest is None or (
            report.issued_at >= latest.issued_at and report.raw_text != latest.raw_text
        )
        if is_newer and not report.raw_text.endswith(" NIL"):
            latest_by_icao[report.icao] = report

    new_reports = [report for report in latest_by_icao.values() if report.pk is None]
    for report in new_reports:
        if "CNL" in report.raw_text.split():
            report.expires_at = report.issued_at
        else:
            report.decoded = decode_report(report)
    Report.objects.bulk_create(
        new_reports,
        update_conflicts=True,
        unique_fields=["kind", "icao"],
        update_fields=REPLACED_FIELDS,
    )


def import_reports() -> None:
    for kind in Report.Kind:
        try:
            store_reports(kind, get_report_source().fetch_reports(kind))
        except SourceError as error:
            logger.warning("Import of %s reports failed: %s", kind, error)
