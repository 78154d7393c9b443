"""Storage limits of one account. They are several times what a flying career needs."""

from django.db.models import Count, Func, IntegerField, QuerySet, Sum

from chocks.accounts.models import User
from chocks.core.errors import ApiError
from chocks.logbook.models import SyncedRecord, Tombstone, Track
from chocks.logbook.record_serializers import RECORD_MODELS

MAX_RECORD_COUNT = 100_000
# Records and tombstones together.
MAX_ROW_COUNT = 1_000_000
MAX_TRACK_COUNT = 30_000
MAX_TRACK_STORAGE_BYTES = 1024**3


class TrackQuotaExceededError(ApiError):
    status_code = 409
    default_code = "track_quota_exceeded"


def has_content(row: SyncedRecord | None) -> bool:
    return row is not None and not isinstance(row, Tombstone)


class RecordQuota:
    """Counts the rows of `owner` during a push, which holds the lock on the owner's Logbook."""

    def __init__(self, owner: User) -> None:
        self.record_count = sum(
            model.objects.filter(owner=owner).count() for model in RECORD_MODELS.values()
        )
        self.row_count = self.record_count + Tombstone.objects.filter(owner=owner).count()

    def reserve_row(self, row: SyncedRecord, stored_row: SyncedRecord | None) -> bool:
        """Count `row` if it fits. An edit or deletion of a stored record always does."""
        added_record_count = has_content(row) - has_content(stored_row)
        added_row_count = int(stored_row is None)
        if added_record_count > 0 and self.record_count >= MAX_RECORD_COUNT:
            return False
        if added_row_count > 0 and self.row_count >= MAX_ROW_COUNT:
            return False
        self.record_count += added_record_count
        self.row_count += added_row_count
        return True


def enforce_track_quota(tracks: QuerySet[Track]) -> None:
    """Raise TrackQuotaExceededError if `tracks` leave no room for another."""
    # pg_column_size reads a value's compressed size without loading the value.
    stored_bytes = Func("points", function="pg_column_size", output_field=IntegerField())
    usage = tracks.aggregate(track_count=Count("pk"), byte_count=Sum(stored_bytes, default=0))
    if usage["track_count"] >= MAX_TRACK_COUNT or usage["byte_count"] >= MAX_TRACK_STORAGE_BYTES:
        raise TrackQuotaExceededError(
            f"The account stores {usage['track_count']} tracks in {usage['byte_count']} bytes. "
            f"The limits are {MAX_TRACK_COUNT} tracks and {MAX_TRACK_STORAGE_BYTES} bytes."
        )
