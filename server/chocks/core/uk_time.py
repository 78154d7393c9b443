from datetime import date, datetime, time, timedelta
from zoneinfo import ZoneInfo

from django.utils import timezone

UK_TIME_ZONE = ZoneInfo("Europe/London")


def get_uk_today() -> date:
    return timezone.localdate(timezone=UK_TIME_ZONE)


def get_uk_day_bounds(day: date) -> tuple[datetime, datetime]:
    """Return the half-open interval of instants that fall on `day` in UK local time."""
    start = datetime.combine(day, time.min, UK_TIME_ZONE)
    return start, start + timedelta(days=1)


def get_uk_day_start(*, days_ahead: int = 0) -> datetime:
    return get_uk_day_bounds(get_uk_today() + timedelta(days=days_ahead))[0]
