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
