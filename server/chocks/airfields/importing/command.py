from pathlib import Path
from typing import Any

import httpx
from django.core.management.base import BaseCommand, CommandError, CommandParser

from chocks.airfields.importing.records import ImportReport, InvalidDownloadError, SourceRecord
from chocks.airfields.importing.store import store_records
from chocks.airfields.models import Source

DOWNLOAD_TIMEOUT_SECONDS = 60


def read_text(location: str) -> str:
    """Read UTF-8 text from `location`, a URL or a file path."""
    try:
        if location.startswith(("http://", "https://")):
            response = httpx.get(location, timeout=DOWNLOAD_TIMEOUT_SECONDS, follow_redirects=True)
            return response.raise_for_status().content.decode("utf-8-sig")
        return Path(location).read_text(encoding="utf-8-sig")
    except (httpx.HTTPError, OSError, UnicodeDecodeError) as error:
        raise InvalidDownloadError(f"Cannot read {location}: {error}.") from error


class ImportCommand(BaseCommand):
    source_name: Source.Name
    default_location: str

    def read_records(self, location: str, report: ImportReport) -> list[SourceRecord]:
        raise NotImplementedError

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument(
            "location", nargs="?", default=self.default_location, help="URL or path"
        )

    def handle(self, *args: Any, location: str, **options: Any) -> None:
        report = ImportReport()
        try:
            records = self.read_records(location, report)
        except InvalidDownloadError as error:
            raise CommandError(f"{error} Nothing was changed.") from error
        if not records:
            raise CommandError(f"{location} contains no valid UK airfield. Nothing was changed.")
        store_records(self.source_name, records, report)
        self.stdout.write(
            f"{report.created_count} airfields created, {report.changed_count} changed, "
            f"{report.removed_count} removed."
        )
        for reason, count in report.skipped_counts.most_common():
            self.stdout.write(f"Skipped {reason}: {count}")
