from chocks.airfields.importing.command import ImportCommand, read_text
from chocks.airfields.importing.openaip import parse_openaip
from chocks.airfields.importing.records import ImportReport, SourceRecord
from chocks.airfields.models import Source


class Command(ImportCommand):
    help = "Import openAIP's UK airport export. Its licence is CC BY-NC 4.0: non-commercial use."
    source_name = Source.Name.OPENAIP
    default_location = "https://storage.openaip.net/openaip-system-exports/gb_apt.json"

    def read_records(self, location: str, report: ImportReport) -> list[SourceRecord]:
        return parse_openaip(read_text(location), report)
