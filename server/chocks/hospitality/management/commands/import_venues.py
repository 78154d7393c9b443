from typing import Any

from django.core.management.base import BaseCommand, CommandError

from chocks.core.sources import SourceError
from chocks.hospitality.models import Venue
from chocks.hospitality.services import import_tile, list_import_tiles


class Command(BaseCommand):
    help = "Import the cafés, pubs and restaurants around every airfield from OpenStreetMap."

    def handle(self, *args: Any, **options: Any) -> None:
        tiles = list_import_tiles()
        failure_count = 0
        for tile in tiles:
            try:
                import_tile(tile)
            except SourceError as error:
                failure_count += 1
                self.stderr.write(f"Tile {tile}: {error}")
        if failure_count:
            raise CommandError(f"{failure_count} of {len(tiles)} tiles failed and are unchanged.")
        self.stdout.write(f"{Venue.objects.count()} venues stored from {len(tiles)} tiles.")
