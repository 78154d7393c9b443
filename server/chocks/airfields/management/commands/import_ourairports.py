from pathlib import Path
from typing import Any

import httpx
from django.core.management.base import BaseCommand, CommandError, CommandParser

from chocks.airfields.importing.ourairports import parse_ourairports
from chocks.airfields.importing.store import remove_missing_airfields, store_airfields

DEFAULT_SOURCE = "https://davidmegginson.github.io/ourairports-data"


def read_source_file(source: str, file_name: str) -> str:
    try:
        if source.startswith(("http://", "https://")):
            url = f"{source.rstrip('/')}/{file_name}"
            return httpx.get(url, timeout=60).raise_for_status().text
        return (Path(source) / file_name).read_text(encoding="utf-8-sig")
    except (httpx.HTTPError, OSError) as error:
        raise CommandError(f"Cannot read {file_name} from {source}: {error}") from error


class Command(BaseCommand):
    help = "Import the airfields of the UK and the Crown Dependencies from OurAirports."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("source", nargs="?", default=DEFAULT_SOURCE, help="URL or directory")

    def handle(self, *args: Any, source: str, **options: Any) -> None:
        airfields = parse_ourairports(
            airports_csv=read_source_file(source, "airports.csv"),
            runways_csv=read_source_file(source, "runways.csv"),
        )
        if not airfields:
            raise CommandError(f"airports.csv from {source} contains no UK airfield.")
        changed_count = store_airfields(airfields)
        removed_count = remove_missing_airfields(airfields)
        self.stdout.write(
            f"{len(airfields)} airfields: {changed_count} changed, {removed_count} removed."
        )
