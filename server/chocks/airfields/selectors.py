from collections.abc import Iterable
from uuid import UUID

from django.contrib.auth.models import AnonymousUser
from django.shortcuts import get_object_or_404

from chocks.accounts.models import User
from chocks.airfields.models import AccessRequest, Airfield


def get_visible_airfield(user: User | AnonymousUser, airfield_id: UUID) -> Airfield:
    """Raise Http404 alike for an airfield that is absent and one that `user` may not see."""
    return get_object_or_404(Airfield.objects.filter_visible_to(user), id=airfield_id)


def get_operated_airfield(user: User, airfield_id: UUID) -> Airfield:
    """Raise Http404 unless `user` operates the airfield."""
    return get_object_or_404(Airfield.objects.filter_operated_by(user), id=airfield_id)


def filter_airfield_viewers(airfield: Airfield, user_ids: Iterable[UUID]) -> set[UUID]:
    """The inverse of `filter_visible_to`, in constant queries. A public airfield needs none."""
    if airfield.is_removed:
        return set()
    if not airfield.is_private:
        return set(user_ids)
    approvals = airfield.access_requests.filter(status=AccessRequest.Status.APPROVED)
    viewer_ids = {
        *airfield.operators.values_list("id", flat=True),
        *approvals.values_list("pilot_id", flat=True),
    }
    return viewer_ids.intersection(user_ids)
