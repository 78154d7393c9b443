"""Builds what phones download: the public guide, and each user's private airfields."""

import gzip
from hashlib import sha256
from typing import Any

from django.core.cache import cache
from djangorestframework_camel_case.render import CamelCaseJSONRenderer

from chocks.accounts.models import User
from chocks.airfields.models import Airfield, GuideVersion
from chocks.airfields.serializers import GuideChangesSerializer
from chocks.airfields.versions import get_guide_version

CACHE_TIMEOUT_SECONDS = 60 * 60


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
        cache.set(cache_key, content, CACHE_TIMEOUT_SECONDS)
    return content


def render_changes(since_version: int, version: int) -> bytes:
    is_complete = since_version == 0
    changed = Airfield.objects.filter(version__gt=since_version)
    removed = changed.filter(has_been_public=True).exclude(id__in=changed.filter_public())
    changes = {
        "version": version,
        "is_complete": is_complete,
        "airfields": changed.filter_public().prefetch_details(),
        "removed_ids": [] if is_complete else removed.values_list("id", flat=True),
    }
    return CamelCaseJSONRenderer().render(GuideChangesSerializer(changes).data)


def get_private_guide(user: User, stored_digest: str) -> dict[str, Any]:
    """The digest covers IDs and versions, so an approval, a revocation or an edit changes it."""
    airfields = Airfield.objects.filter_visible_to(user).filter(is_private=True).order_by("id")
    digest = sha256(str(list(airfields.values_list("id", "version"))).encode()).hexdigest()
    return {
        "digest": digest,
        "airfields": None if digest == stored_digest else airfields.prefetch_details(),
    }
