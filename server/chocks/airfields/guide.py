"""Builds what phones download: the public guide, and each user's private airfields."""

import gzip
from hashlib import sha256
from typing import Any
from uuid import UUID

from django.core.cache import cache

from chocks.accounts.models import User
from chocks.airfields.models import Airfield, AirfieldQuerySet, GuideVersion
from chocks.airfields.serializers import AirfieldSerializer
from chocks.airfields.versions import get_guide_version
from chocks.core.camel_case import render_json

RESPONSE_LIFETIME_SECONDS = 60 * 60
AIRFIELD_LIFETIME_SECONDS = 24 * 60 * 60


def get_compressed_changes(since_version: int) -> bytes:
    """Return gzipped JSON. A `since_version` that this database never issued gets everything."""
    if not GuideVersion.objects.filter(version=since_version).exists():
        since_version = 0
    # Read the version first: an edit that commits meanwhile is then sent again, not skipped.
    version = get_guide_version()
    cache_key = f"airfield-guide:{since_version}:{version}"
    content = cache.get(cache_key)
    if content is None:
        content = gzip.compress(render_changes(since_version, version), compresslevel=6)
        cache.set(cache_key, content, RESPONSE_LIFETIME_SECONDS)
    return content


def get_airfield_key(airfield_id: UUID, version: int) -> str:
    return f"airfield:{airfield_id}:{version}"


def render_airfields(airfields: AirfieldQuerySet) -> bytes:
    """Return a JSON array. Each airfield is cached, so that an edit serialises only one again."""
    keys = {row[0]: get_airfield_key(*row) for row in airfields.values_list("id", "version")}
    cached_items = cache.get_many(keys.values())
    missing_ids = [airfield_id for airfield_id, key in keys.items() if key not in cached_items]
    serializer = AirfieldSerializer()
    new_items = {
        keys[airfield.id]: render_json(serializer.to_representation(airfield))
        for airfield in airfields.filter(id__in=missing_ids).prefetch_details()
    }
    cache.set_many(new_items, AIRFIELD_LIFETIME_SECONDS)
    return b"[%b]" % b",".join((cached_items | new_items).values())


def render_changes(since_version: int, version: int) -> bytes:
    """Return the JSON that GuideChangesSerializer describes."""
    is_complete = since_version == 0
    changed = Airfield.objects.filter(version__gt=since_version)
    removed = changed.filter(has_been_public=True).exclude(id__in=changed.filter_public())
    removed_ids = [] if is_complete else list(removed.values_list("id", flat=True))
    return b'{"version":%d,"isComplete":%b,"removedIds":%b,"airfields":%b}' % (
        version,
        render_json(is_complete),
        render_json(removed_ids),
        render_airfields(changed.filter_public()),
    )


def get_private_guide(user: User, stored_digest: str) -> dict[str, Any]:
    """The digest covers IDs and versions, so an approval, a revocation or an edit changes it."""
    airfields = Airfield.objects.filter_visible_to(user).filter(is_private=True).order_by("id")
    digest = sha256(str(list(airfields.values_list("id", "version"))).encode()).hexdigest()
    return {
        "digest": digest,
        "airfields": None if digest == stored_digest else airfields.prefetch_details(),
    }
