"""A flight is charged at the hourly rate of its date, however late it is logged."""

from datetime import date, timedelta
from decimal import Decimal

from chocks.core.uk_time import get_uk_today
from chocks.syndicates.models import Syndicate


def get_hourly_rate(syndicate: Syndicate, flight_date: date) -> Decimal:
    former_rate = syndicate.former_rates.filter(last_date__gte=flight_date).first()
    return former_rate.hourly_rate_gbp if former_rate else syndicate.hourly_rate_gbp


def change_hourly_rate(syndicate: Syndicate, hourly_rate_gbp: Decimal) -> None:
    """Apply `hourly_rate_gbp` from today. A rate that was also set today is discarded."""
    today = get_uk_today()
    if syndicate.rate_start_date != today:
        syndicate.former_rates.create(
            hourly_rate_gbp=syndicate.hourly_rate_gbp, last_date=today - timedelta(days=1)
        )
    syndicate.hourly_rate_gbp, syndicate.rate_start_date = hourly_rate_gbp, today
    syndicate.save(update_fields=["hourly_rate_gbp", "rate_start_date"])
