from typing import Any

from django.core.management.base import BaseCommand, CommandError, CommandParser

from chocks.accounts.models import User


class Command(BaseCommand):
    help = "Give an existing account the moderator role, or remove it."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("email")
        parser.add_argument("--revoke", action="store_true", help="Remove the role instead.")

    def handle(self, *args: Any, email: str, revoke: bool, **options: Any) -> None:
        if not User.objects.filter(email=email.lower()).update(is_moderator=not revoke):
            raise CommandError(f"No account has email {email!r}. Its owner must sign in first.")
        self.stdout.write(f"{email} is {'no longer' if revoke else 'now'} a moderator.")
