from chocks.airfields.importing.command import ImportCommand, read_text
from chocks.airfields.importing.ourairports import parse_ourairports
from chocks.airfields.importing.records import ImportReport, SourceRecord
from chocks.airfields.models import Source


class Command(ImportCommand):
    help = "Import UK airfields from a directory with OurAirports' airports.csv and runways.csv."
    source_name = Source.Name.OURAIRPORTS
    default_location = "https://davidmegginson.github.io/ourairports-data"

    def read_records(self, location: str, report: ImportReport) -> list[SourceRecord]:
        directory = location.rstrip("/")
        return parse_ourairports(
            airports_csv=read_text(f"{directory}/airports.csv"),
            runways_csv=read_text(f"{directory}/runways.csv"),
            report=report,
        )
