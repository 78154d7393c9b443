from django.db import transaction
from django.db.models import Max
from django.utils import timezone

from chocks.airfields.models import Airfield, GuideVersion


def get_guide_version() -> int:
    return GuideVersion.objects.aggregate(latest=Max("version", default=0))["latest"]


def lock_guide() -> None:
    """Block other writers until the transaction ends, so that versions commit in order."""
    GuideVersion.objects.select_for_update().get_or_create(version=0)


def allocate_guide_version() -> int:
    """Return a new version. Requires a transaction.

    Versions follow the clock, so a database restored from a backup never reissues a lost one.
    """
    lock_guide()
    timestamp_ms = int(timezone.now().timestamp() * 1000)
    return GuideVersion.objects.create(version=max(get_guide_version() + 1, timestamp_ms)).version


@transaction.atomic
def publish_airfields(airfields: list[Airfield]) -> None:
    if not airfields:
        return
    rows = Airfield.objects.filter(id__in=[airfield.id for airfield in airfields])
    rows.update(version=allocate_guide_version())
    rows.filter_public().update(has_been_public=True)


def publish_airfield(airfield: Airfield) -> None:
    """Send the saved state of `airfield` to phones. Call it in the transaction of the change."""
    publish_airfields([airfield])
    airfield.refresh_from_db(fields=["version", "has_been_public"])
