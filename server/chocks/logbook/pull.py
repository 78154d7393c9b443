from dataclasses import dataclass
from typing import Any
from uuid import UUID

from chocks.accounts.models import User
from chocks.logbook.models import Logbook, SyncedRecord, Tombstone
from chocks.logbook.record_serializers import RECORD_MODELS, RECORD_SERIALIZERS

PAGE_SIZE = 1000
SYNCED_MODELS = [*RECORD_MODELS.values(), Tombstone]
KIND_BY_MODEL = {model: kind for kind, model in RECORD_MODELS.items()}


@dataclass(frozen=True)
class ServerChange:
    kind: str
    id: UUID
    revision: int
    record: dict[str, Any] | None


@dataclass(frozen=True)
class PullResult:
    sync_epoch: UUID
    revision: int
    has_more: bool
    changes: list[ServerChange]


def build_server_change(row: SyncedRecord) -> ServerChange:
    if isinstance(row, Tombstone):
        return ServerChange(row.kind, row.record_id, row.revision, record=None)
    kind = KIND_BY_MODEL[type(row)]
    record = RECORD_SERIALIZERS[kind].to_representation(row)
    return ServerChange(kind, row.record_id, row.revision, record)


def pull_changes(*, owner: User, since_revision: int) -> PullResult:
    """Return one page of the changes after `since_revision`, in revision order."""
    logbook, _ = Logbook.objects.get_or_create(owner=owner)
    rows: list[SyncedRecord] = []
    for model in SYNCED_MODELS:
        # The upper bound excludes a push that commits between two of these queries.
        rows += model.objects.filter(
            owner=owner, revision__gt=since_revision, revision__lte=logbook.revision
        ).order_by("revision")[: PAGE_SIZE + 1]
    page = sorted(rows, key=lambda row: row.revision)[:PAGE_SIZE]
    has_more = len(rows) > PAGE_SIZE
    return PullResult(
        sync_epoch=logbook.sync_epoch,
        revision=page[-1].revision if has_more else logbook.revision,
        has_more=has_more,
        changes=[build_server_change(row) for row in page],
    )
