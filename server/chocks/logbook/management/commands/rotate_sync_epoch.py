from typing import Any
from uuid import uuid4

from django.core.management.base import BaseCommand

from chocks.logbook.models import Logbook


class Command(BaseCommand):
    help = "Run after restoring a backup: every phone then pushes its whole logbook again."

    def handle(self, *args: Any, **options: Any) -> None:
        logbook_count = Logbook.objects.update(sync_epoch=uuid4())
        self.stdout.write(f"Changed the sync epoch of {logbook_count} logbooks.")
