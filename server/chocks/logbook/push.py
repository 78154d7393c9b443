from dataclasses import dataclass, field
from typing import Any
from uuid import UUID

from django.db import connection, transaction
from rest_framework.exceptions import ValidationError

from chocks.accounts.models import User
from chocks.core.error_handlers import flatten_field_errors
from chocks.core.errors import ApiError
from chocks.logbook.models import Logbook, SyncedRecord, Tombstone
from chocks.logbook.pull import SYNCED_MODELS, ServerChange, build_server_change
from chocks.logbook.quotas import RecordQuota
from chocks.logbook.record_serializers import RECORD_MODELS, RECORD_SERIALIZERS


class SyncEpochChangedError(ApiError):
    status_code = 409
    default_code = "sync_epoch_changed"
    default_detail = "syncEpoch is outdated. Pull before pushing."


@dataclass(frozen=True)
class LocalChange:
    kind: str
    id: UUID
    record: Any
    base_revision: int
    edit_sequence: int


@dataclass
class PushResult:
    accepted: list[dict[str, Any]] = field(default_factory=list)
    conflicts: list[ServerChange] = field(default_factory=list)
    rejected: list[dict[str, Any]] = field(default_factory=list)
    over_quota_ids: list[UUID] = field(default_factory=list)


@transaction.atomic
def push_changes(
    *, owner: User, installation_id: UUID, sync_epoch: UUID, changes: list[LocalChange]
) -> PushResult:
    """Store a batch of one installation's changes with a constant number of queries."""
    logbook, _ = Logbook.objects.select_for_update().get_or_create(owner=owner)
    if sync_epoch != logbook.sync_epoch:
        raise SyncEpochChangedError

    stored_rows = fetch_rows(owner, [change.id for change in changes])
    quota = RecordQuota(owner)
    result = PushResult()
    new_rows = []
    for change in changes:
        try:
            row = build_row(owner, installation_id, change)
        except ValidationError as error:
            field_errors = flatten_field_errors(error.detail)
            result.rejected.append({"id": change.id, "field_errors": field_errors})
            continue

        stored_row = stored_rows.get(change.id)
        if stored_row is not None and not supersedes_row(row, stored_row, change.base_revision):
            if is_already_stored(row, stored_row):
                result.accepted.append({"id": change.id, "revision": stored_row.revision})
            else:
                result.conflicts.append(build_server_change(stored_row))
        elif quota.reserve_row(row, stored_row):
            logbook.revision += 1
            row.revision = logbook.revision
            new_rows.append(row)
            result.accepted.append({"id": change.id, "revision": row.revision})
        else:
            result.over_quota_ids.append(change.id)

    replace_rows(owner, new_rows)
    logbook.save(update_fields=["revision"])
    return result


def build_row(owner: User, installation_id: UUID, change: LocalChange) -> SyncedRecord:
    """Return the unsaved row for `change`, or raise ValidationError."""
    metadata: dict[str, Any] = {
        "owner_id": owner.id,
        "installation_id": installation_id,
        "edit_sequence": change.edit_sequence,
    }
    if change.record is None:
        return Tombstone(kind=change.kind, record_id=change.id, **metadata)
    values = RECORD_SERIALIZERS[change.kind].run_validation(change.record)
    if values["record_id"] != change.id:
        raise ValidationError({"id": [f"record.id differs from the change's id {change.id}."]})
    return RECORD_MODELS[change.kind](**values, **metadata)


def supersedes_row(row: SyncedRecord, stored_row: SyncedRecord, base_revision: int) -> bool:
    if base_revision == stored_row.revision:
        return True
    # After a lost response, an installation's base_revision lags behind its own last write.
    is_same_writer = row.installation_id == stored_row.installation_id
    return is_same_writer and row.edit_sequence > stored_row.edit_sequence


def is_already_stored(row: SyncedRecord, stored_row: SyncedRecord) -> bool:
    return build_server_change(row).record == build_server_change(stored_row).record


def fetch_rows(owner: User, record_ids: list[UUID]) -> dict[UUID, SyncedRecord]:
    return {
        row.record_id: row
        for model in SYNCED_MODELS
        for row in model.objects.filter(owner=owner, record_id__in=record_ids)
    }


def replace_rows(owner: User, rows: list[SyncedRecord]) -> None:
    """Delete and insert, because a deletion or its undo moves a record between tables."""
    record_ids = [row.record_id for row in rows]
    for model in SYNCED_MODELS:
        model.objects.filter(owner=owner, record_id__in=record_ids).delete()
        if model_rows := [row for row in rows if isinstance(row, model)]:
            insert_rows(model, model_rows)


def insert_rows(model: type[SyncedRecord], rows: list[SyncedRecord]) -> None:
    """Insert with COPY, because bulk_create spends most of its time compiling placeholders."""
    fields = [field for field in model._meta.concrete_fields if not field.primary_key]
    column_names = ", ".join(f'"{field.column}"' for field in fields)
    statement = f'COPY "{model._meta.db_table}" ({column_names}) FROM STDIN'
    with connection.cursor() as cursor, cursor.copy(statement) as copy:
        for row in rows:
            copy.write_row(
                [
                    field.get_db_prep_save(field.value_from_object(row), cursor.db)
                    for field in fields
                ]
            )
