"""Each syndicate as one member sees it, in a constant number of queries."""

from decimal import Decimal
from typing import Any
from uuid import UUID

from django.db.models import DecimalField, F, OuterRef, Subquery, Sum
from django.db.models.expressions import Combinable
from django.db.models.functions import Coalesce
from django.http import Http404

from chocks.accounts.models import User
from chocks.core.uk_time import get_uk_today
from chocks.syndicates.models import FormerRate, Membership, Syndicate, SyndicateFlight
from chocks.syndicates.statements import list_month_flights

METER_HOURS = F("meter_end") - F("meter_start")
# A flight made before the opening reading is charged, but the opening hours already include it.
FLIGHTS_SINCE_OPENING = SyndicateFlight.objects.filter(
    syndicate=OuterRef("id"), is_void=False
).exclude(
    date__lte=F("syndicate__opening_date"), meter_end__lte=F("syndicate__opening_meter_reading")
)


def sum_since_opening(hours: Combinable) -> Coalesce:
    totals = FLIGHTS_SINCE_OPENING.values("syndicate").annotate(total=Sum(hours)).values("total")
    return Coalesce(Subquery(totals), 0, output_field=DecimalField())


def load_syndicates_with_hours(user: User) -> list[dict[str, Any]]:
    syndicates = Syndicate.objects.filter(memberships__user=user).annotate(
        meter_reading=Coalesce(
            Subquery(FLIGHTS_SINCE_OPENING.values("meter_end")[:1]), "opening_meter_reading"
        ),
        engine_hours=F("opening_engine_hours") + sum_since_opening(METER_HOURS),
        airframe_hours=F("opening_airframe_hours")
        + sum_since_opening(Coalesce("airframe_hours", METER_HOURS)),
        role=F("memberships__role"),
        joined_at=F("memberships__joined_at"),
    )
    return [dict(row) for row in syndicates.order_by("joined_at").values()]


def compute_hours_to_check(syndicate: dict[str, Any]) -> Decimal | None:
    due_hours, hours = syndicate["check_due_airframe_hours"], syndicate["airframe_hours"]
    return None if due_hours is None or hours is None else due_hours - hours


def list_overviews(user: User) -> list[dict[str, Any]]:
    syndicates = load_syndicates_with_hours(user)
    syndicate_ids = [syndicate["id"] for syndicate in syndicates]
    memberships = Membership.objects.select_related("user").filter(syndicate_id__in=syndicate_ids)
    former_rates = FormerRate.objects.filter(syndicate_id__in=syndicate_ids)
    month = get_uk_today().strftime("%Y-%m")
    flights = list_month_flights(month).filter(pilot=user)

    def build_overview(syndicate: dict[str, Any]) -> dict[str, Any]:
        is_admin = syndicate["role"] == Membership.Role.ADMIN
        return syndicate | {
            "invite_code": syndicate["invite_code"] if is_admin else None,
            "hours_to_check": compute_hours_to_check(syndicate),
            "members": [entry for entry in memberships if entry.syndicate_id == syndicate["id"]],
            "former_rates": [rate for rate in former_rates if rate.syndicate_id == syndicate["id"]],
            "month": month,
            "month_due_gbp": sum(
                flight.cost_gbp for flight in flights if flight.syndicate_id == syndicate["id"]
            ),
        }

    return [build_overview(syndicate) for syndicate in syndicates]


def get_overview(user: User, syndicate_id: UUID) -> dict[str, Any]:
    for overview in list_overviews(user):
        if overview["id"] == syndicate_id:
            return overview
    raise Http404
