"""A queue of contributions, and a history for the demo pilot. All are samples."""

from datetime import timedelta
from typing import Any

from django.utils import timezone

from chocks.contributions.models import Contribution
from chocks.contributions.proposals import validate_proposal
from chocks.contributions.services import (
    approve_contribution,
    reject_contribution,
    submit_contribution,
)
from dev.demo.accounts import get_demo_user
from dev.demo.airfields import get_demo_airfield
from dev.demo.events import build_event_times
from dev.demo.records import get_demo_id

RUNWAY = {
    "true_heading_deg": None,
    "length_m": 520,
    "width_m": 20,
    "surface": "grass",
    "is_closed": False,
    "circuit_direction": "left",
    "circuit_height_ft": 700,
}
NEW_AIRFIELD = {
    "name": "Hollow Barn Farm",
    "town": "Andover, Hampshire",
    "latitude": 51.226,
    "longitude": -1.585,
    "elevation_ft": 360,
    "is_private": False,
    "runways": [RUNWAY | {"designator": "09"}, RUNWAY | {"designator": "27"}],
}


def submit_sample(
    key: str, role: str, age_days: int, proposal: dict[str, Any], note: str = ""
) -> Contribution:
    contribution = submit_contribution(
        contributor=get_demo_user(role),
        id=get_demo_id(f"contribution/{key}"),
        proposal=validate_proposal(proposal),
        note=note,
    )
    contribution.created_at = timezone.now() - timedelta(days=age_days)
    contribution.save()
    return contribution


def build_proposal(kind: str, icao: str, **values: Any) -> dict[str, Any]:
    return {"kind": kind, "airfield_id": get_demo_airfield(icao).id, **values}


def create_history() -> None:
    reviewer = get_demo_user("moderator")
    proposal = {"kind": "aircraftType", "name": "Sling 2", "aircraft_class": "sep"}
    approved = submit_sample("approved", "pilot", 21, proposal)
    approve_contribution(reviewer=reviewer, contribution_id=approved.id)

    proposal = build_proposal("correction", "EGHJ", changes={"is_ppr_required": False})
    rejected = submit_sample("rejected", "pilot", 12, proposal)
    reason = "The airfield still asks for PPR"
    reject_contribution(reviewer=reviewer, contribution_id=rejected.id, reason=reason)


def create_queue() -> None:
    changes = {"landing_fee_gbp": "18.00", "fee_notes": "Singles. Microlights £10"}
    proposal = build_proposal("correction", "EGHO", changes=changes)
    submit_sample("fee", "pilot", 4, proposal, "From the price list in the tower.")

    proposal = {"kind": "airfield", "details": NEW_AIRFIELD}
    submit_sample("airfield", "member", 3, proposal, "The owner is happy to have visitors.")

    proposal = build_proposal("operatorClaim", "EGLS", role="Airfield manager")
    submit_sample("claim", "admin", 2, proposal, "Ring the tower on any weekday and ask for me.")

    proposal = {"kind": "aircraftType", "name": "Sonex", "aircraft_class": "sep"}
    submit_sample("type", "member", 1, proposal)

    proposal = build_proposal(
        "event",
        "EGTU",
        title="Cream tea fly-in",
        description="Half-price landings for all. This is a sample, not a real event.",
        **build_event_times(days_after_next_saturday=21, day_count=1),
    )
    submit_sample("event", "pilot", 0, proposal)


def refresh_pending_event() -> None:
    pending = Contribution.objects.filter(status=Contribution.Status.PENDING)
    for contribution in pending.filter(id=get_demo_id("contribution/event")):
        contribution.proposal |= build_event_times(days_after_next_saturday=21, day_count=1)
        contribution.save()


def load_demo_data() -> None:
    if not Contribution.objects.exists():
        create_history()
        create_queue()
    refresh_pending_event()
