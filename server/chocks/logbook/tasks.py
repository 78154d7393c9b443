from datetime import timedelta

from django.db.models import Exists, OuterRef
from django.utils import timezone

from chocks.logbook.models import Flight, Track
from config.celery import app

# An undo or a conflict resolution can restore a deleted flight, which then needs its track.
ORPHAN_RETENTION = timedelta(days=30)


@app.task
def delete_orphaned_tracks() -> None:
    has_flight = Exists(
        Flight.objects.filter(owner=OuterRef("owner"), track_id=OuterRef("track_id"))
    )
    now = timezone.now()
    Track.objects.filter(has_flight, orphaned_at__isnull=False).update(orphaned_at=None)
    Track.objects.filter(~has_flight, orphaned_at__isnull=True).update(orphaned_at=now)
    Track.objects.filter(orphaned_at__lte=now - ORPHAN_RETENTION).delete()


app.add_periodic_task(timedelta(days=1), delete_orphaned_tracks.s())
