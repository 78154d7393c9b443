"""Builds what phones download: the public guide, and each user's private airfields."""

import gzip
from collections import defaultdict
from hashlib import sha256
from typing import Any
from uuid import UUID

from django.core.cache import cache
from django.db.models import Exists, OuterRef, QuerySet

from chocks.accounts.models import User
from chocks.airfields.models import (
    Airfield,
    AirfieldQuerySet,
    Frequency,
    GuideVersion,
    Notice,
    Runway,
    Source,
)
from chocks.airfields.serializers import (
    AirfieldSerializer,
    AirfieldSourceSerializer,
    FrequencySerializer,
    GuideChangesSerializer,
    NoticeSerializer,
    RunwaySerializer,
)
from chocks.airfields.versions import get_guide_version
from chocks.core.camel_case import render_json

RESPONSE_LIFETIME_SECONDS = 60 * 60

Row = dict[str, Any]


def get_compressed_changes(since_version: int) -> bytes:
    """Return gzipped JSON. A `since_version` that this database never issued gets everything."""
    if not GuideVersion.objects.filter(version=since_version).exists():
        since_version = 0
    # Read the version first: an edit that commits meanwhile is then sent again, not skipped.
    version = get_guide_version()
    cache_key = f"airfield-guide:{since_version}:{version}"
    content = cache.get(cache_key)
    if content is None:
        changes = GuideChangesSerializer(load_changes(since_version, version)).data
        content = gzip.compress(render_json(changes), compresslevel=6)
        cache.set(cache_key, content, RESPONSE_LIFETIME_SECONDS)
    return content


def load_changes(since_version: int, version: int) -> dict[str, Any]:
    is_complete = since_version == 0
    changed = Airfield.objects.filter(version__gt=since_version)
    removed = changed.filter(has_been_public=True).exclude(id__in=changed.filter_public())
    return {
        "version": version,
        "is_complete": is_complete,
        "removed_ids": [] if is_complete else list(removed.values_list("id", flat=True)),
        "airfields": load_airfield_rows(changed.filter_public()),
    }


def load_airfield_rows(airfields: AirfieldQuerySet) -> list[Row]:
    """Load the fields of AirfieldSerializer as dicts. Prefetching takes several times as long."""
    nested_rows = {
        "runways": load_nested_rows(airfields, Runway.objects.all(), RunwaySerializer.Meta.fields),
        "frequencies": load_nested_rows(
            airfields, Frequency.objects.all(), FrequencySerializer.Meta.fields
        ),
        "notices": load_nested_rows(
            airfields, Notice.objects.filter_unexpired(), NoticeSerializer.Meta.fields
        ),
        "sources": load_nested_rows(
            airfields, Source.objects.all(), AirfieldSourceSerializer.Meta.fields
        ),
    }
    column_names = [name for name in AirfieldSerializer.Meta.fields if name not in nested_rows]
    operators = Airfield.operators.through.objects.filter(airfield=OuterRef("id"))
    # The annotation has the name of a model property, which cannot clash in a dict.
    annotated = airfields.annotate(has_operator=Exists(operators))  # type: ignore[no-redef]
    return [
        row | {name: rows_by_id[row["id"]] for name, rows_by_id in nested_rows.items()}
        for row in annotated.values(*column_names)
    ]


def load_nested_rows(
    airfields: AirfieldQuerySet, related: QuerySet[Any], field_names: list[str]
) -> defaultdict[UUID, list[Row]]:
    """Group the rows of `related` that belong to `airfields` by airfield ID."""
    rows_by_id = defaultdict(list)
    for row in related.filter(airfield__in=airfields).values("airfield_id", *field_names):
        rows_by_id[row["airfield_id"]].append(row)
    return rows_by_id


def get_private_guide(user: User, stored_digest: str) -> dict[str, Any]:
    """The digest covers IDs and versions, so an approval, a revocation or an edit changes it."""
    airfields = Airfield.objects.filter_visible_to(user).filter(is_private=True).order_by("id")
    digest = sha256(str(list(airfields.values_list("id", "version"))).encode()).hexdigest()
    return {
        "digest": digest,
        "airfields": None if digest == stored_digest else airfields.prefetch_details(),
    }
