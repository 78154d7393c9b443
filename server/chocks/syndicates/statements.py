from typing import Any

from django.db.models import QuerySet

from chocks.accounts.models import User
from chocks.syndicates.models import Membership, SyndicateFlight


def list_month_flights(month: str) -> QuerySet[SyndicateFlight]:
    """Return the chargeable flights of `month`, which has the form `YYYY-MM`."""
    year, month_number = map(int, month.split("-"))
    return SyndicateFlight.objects.filter(is_void=False, date__year=year, date__month=month_number)


def compute_totals(flights: list[SyndicateFlight]) -> dict[str, Any]:
    return {
        "meter_hours": sum(flight.meter_hours for flight in flights),
        "charges_gbp": sum(flight.charge_gbp for flight in flights),
        "fuel_credit_gbp": sum(flight.fuel_paid_gbp for flight in flights),
        "due_gbp": sum(flight.cost_gbp for flight in flights),
    }


def build_statement(*, membership: Membership, month: str) -> dict[str, Any]:
    """An admin's statement covers every pilot who flew in `month`; a member's only their own."""
    flights = list_month_flights(month).filter(syndicate=membership.syndicate)
    if not membership.is_admin:
        flights = flights.filter(pilot_id=membership.user_id)
    oldest_first = list(flights.select_related("pilot", "syndicate").reverse())

    flights_by_pilot: dict[User | None, list[SyndicateFlight]] = {}
    for flight in oldest_first:
        flights_by_pilot.setdefault(flight.pilot, []).append(flight)
    return {
        "totals": compute_totals(oldest_first),
        "accounts": [
            {"pilot": pilot, "totals": compute_totals(charges), "charges": charges}
            for pilot, charges in flights_by_pilot.items()
        ],
    }
