from typing import Any
from uuid import NAMESPACE_URL, UUID, uuid5

from chocks.accounts.models import User
from chocks.core.uk_time import get_uk_today
from chocks.logbook.models import Logbook
from chocks.logbook.push import LocalChange, push_changes


def get_demo_id(key: str) -> UUID:
    """Return the same ID for `key` on every run, so that a demo row is updated, not doubled."""
    return uuid5(NAMESPACE_URL, f"chocks-demo/{key}")


def push_demo_records(owner: User, kind: str, records: list[dict[str, Any]]) -> None:
    """Push `records` as a phone would, with one edit a day.

    A record that the user has changed conflicts with this push, and so stays as they left it.
    """
    logbook, _ = Logbook.objects.get_or_create(owner=owner)
    edit_sequence = get_uk_today().toordinal()
    result = push_changes(
        owner=owner,
        installation_id=get_demo_id("installation"),
        sync_epoch=logbook.sync_epoch,
        changes=[
            LocalChange(kind, record["id"], record, base_revision=0, edit_sequence=edit_sequence)
            for record in records
        ],
    )
    if result.rejected:
        raise ValueError(f"Invalid demo records of kind {kind!r}: {result.rejected}")
