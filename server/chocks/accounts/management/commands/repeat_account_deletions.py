from typing import Any

from django.core.management.base import BaseCommand

from chocks.accounts.deletion_log import repeat_logged_deletions


class Command(BaseCommand):
    help = "Run after restoring a backup: deletes the accounts that were deleted after it was made."

    def handle(self, *args: Any, **options: Any) -> None:
        self.stdout.write(f"Deleted {repeat_logged_deletions()} restored accounts.")
