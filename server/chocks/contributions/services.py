from collections.abc import Iterable
from typing import Any
from uuid import UUID

from django.db import transaction
from django.db.models import QuerySet
from django.shortcuts import get_object_or_404
from rest_framework.exceptions import ValidationError

from chocks.accounts.models import User
from chocks.airfield_editing.conflicts import EditConflictError, has_conflict, read_details
from chocks.airfield_editing.services import add_airfield, apply_correction, make_airfield_public
from chocks.airfields.models import Airfield
from chocks.airfields.serializers import AIRFIELD_DETAIL_FIELDS
from chocks.airfields.services import appoint_operator
from chocks.airfields.versions import lock_guide
from chocks.contributions.models import AircraftType, Contribution
from chocks.contributions.proposals import validate_proposal
from chocks.core.errors import ApiError
from chocks.events.services import publish_event


class AlreadyReviewedError(ApiError):
    status_code = 409
    default_code = "already_reviewed"


class AirfieldNotPublicError(ApiError):
    status_code = 404
    default_code = "airfield_not_public"
    default_detail = "airfieldId matches no public airfield."


class ProposalOutdatedError(ApiError):
    status_code = 409
    default_code = "proposal_outdated"


def get_target_airfield(proposal: dict[str, Any]) -> Airfield:
    """A private airfield is refused, since the contribution would disclose it to moderators."""
    airfield = Airfield.objects.filter_public().filter(id=proposal["airfield_id"]).first()
    if airfield is None:
        raise AirfieldNotPublicError
    return airfield


def list_unpublished_airfields(operator: User) -> QuerySet[Airfield]:
    return Airfield.objects.filter_operated_by(operator).filter(has_been_public=False)


def build_airfield_values(airfield: Airfield, field_names: Iterable[str]) -> dict[str, Any]:
    """Return the fields of a Contribution that record `airfield` at submission."""
    return {
        "airfield": airfield,
        "airfield_name": airfield.name,
        "previous_values": read_details(airfield, field_names),
    }


def submit_contribution(
    *,
    contributor: User,
    id: UUID,
    proposal: dict[str, Any],
    note: str,
    previous_values: dict[str, Any] | None = None,
) -> Contribution:
    """Idempotent. A stored proposal never changes, so a moderator approves what they read."""
    values = {"contributor": contributor, "proposal": proposal, "note": note}
    if proposal["kind"] == Contribution.Kind.PUBLICATION:
        airfields = list_unpublished_airfields(contributor)
        airfield = get_object_or_404(airfields, id=proposal["airfield_id"])
        values |= build_airfield_values(airfield, AIRFIELD_DETAIL_FIELDS)
    elif "airfield_id" in proposal:
        airfield, changes = get_target_airfield(proposal), proposal.get("changes", {})
        values |= build_airfield_values(airfield, changes)
        if previous_values and has_conflict(airfield, changes, previous_values):
            raise EditConflictError
    Contribution.objects.get_or_create(id=id, defaults=values)
    return get_object_or_404(contributor.contributions, id=id)


def lock_pending_contribution(
    contributions: QuerySet[Contribution], contribution_id: UUID
) -> Contribution:
    contribution = get_object_or_404(contributions.select_for_update(), id=contribution_id)
    if contribution.status != Contribution.Status.PENDING:
        raise AlreadyReviewedError(f"status is {contribution.status!r}, not 'pending'.")
    return contribution


@transaction.atomic
def withdraw_contribution(*, contributor: User, contribution_id: UUID) -> None:
    lock_pending_contribution(contributor.contributions.all(), contribution_id).delete()


def approve_correction(contribution: Contribution, proposal: dict[str, Any]) -> None:
    lock_guide()
    airfield = get_target_airfield(proposal)
    if has_conflict(airfield, proposal["changes"], contribution.previous_values):
        raise ProposalOutdatedError("A corrected field has changed since submission.")
    apply_correction(airfield, proposal["changes"])


def approve_publication(contribution: Contribution, proposal: dict[str, Any]) -> None:
    lock_guide()
    airfields = list_unpublished_airfields(contribution.contributor)
    airfield = airfields.filter(id=proposal["airfield_id"]).first()
    if (
        airfield is None
        or read_details(airfield, AIRFIELD_DETAIL_FIELDS) != contribution.previous_values
    ):
        raise ProposalOutdatedError("The airfield has changed since submission.")
    make_airfield_public(airfield)


def apply_proposal(contribution: Contribution, proposal: dict[str, Any]) -> None:
    contributor = contribution.contributor
    match proposal.pop("kind"):
        case Contribution.Kind.CORRECTION:
            approve_correction(contribution, proposal)
        case Contribution.Kind.AIRFIELD:
            airfield = contribution.airfield = add_airfield(proposal["details"])
            if airfield.is_private:
                appoint_operator(airfield, contributor)
        case Contribution.Kind.AIRCRAFT_TYPE:
            AircraftType.objects.get_or_create(name__iexact=proposal["name"], defaults=proposal)
        case Contribution.Kind.EVENT:
            get_target_airfield(proposal)
            publish_event(event_id=contribution.id, posted_by=contributor, values=proposal)
        case Contribution.Kind.OPERATOR_CLAIM:
            appoint_operator(get_target_airfield(proposal), contributor)
        case Contribution.Kind.PUBLICATION:
            approve_publication(contribution, proposal)


@transaction.atomic
def approve_contribution(*, reviewer: User, contribution_id: UUID) -> None:
    contribution = lock_pending_contribution(Contribution.objects.all(), contribution_id)
    try:
        proposal = validate_proposal(contribution.proposal)
    except ValidationError as error:
        raise ProposalOutdatedError(f"proposal is no longer valid: {error.detail}") from error
    apply_proposal(contribution, proposal)
    contribution.status = Contribution.Status.APPROVED
    contribution.reviewer = reviewer
    contribution.save()


@transaction.atomic
def reject_contribution(*, reviewer: User, contribution_id: UUID, reason: str) -> None:
    contribution = lock_pending_contribution(Contribution.objects.all(), contribution_id)
    contribution.status = Contribution.Status.REJECTED
    contribution.reviewer = reviewer
    contribution.reason = reason
    contribution.save()
