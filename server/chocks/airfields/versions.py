from chocks.airfields.models import GuideVersion


def get_guide_version() -> int:
    return GuideVersion.objects.values_list("version", flat=True).first() or 0


def allocate_guide_version() -> int:
    """Return the next version. Requires a transaction, whose row lock orders the commits."""
    counter, _ = GuideVersion.objects.select_for_update().get_or_create(id=1)
    counter.version += 1
    counter.save(update_fields=["version"])
    return counter.version
