from datetime import datetime, timedelta

from django.utils import timezone

from chocks.core.uk_time import get_uk_day_start
from chocks.ppr.errors import EtaInPastError, EtaTooLateError, EtdOutOfRangeError, InvalidStayError
from chocks.ppr.models import Movement

MAX_DAYS_AHEAD = 90
MAX_STAY = timedelta(days=31)
# A pilot who books out at the holding point gives a time that has just passed.
BOOK_OUT_TOLERANCE = timedelta(minutes=15)


def get_earliest_time(source: str) -> datetime:
    """An operator may record a movement from earlier today. A pilot may not."""
    return get_uk_day_start() if source == Movement.Source.PHONE else timezone.now()


def validate_ppr_times(*, eta: datetime, etd: datetime | None, source: str) -> None:
    if eta <= get_earliest_time(source):
        raise EtaInPastError
    if eta >= get_uk_day_start(days_ahead=MAX_DAYS_AHEAD + 1):
        raise EtaTooLateError(f"eta is more than {MAX_DAYS_AHEAD} UK calendar days ahead.")
    if etd is not None and not eta < etd <= eta + MAX_STAY:
        raise InvalidStayError(f"etd must follow eta by at most {MAX_STAY.days} days.")


def validate_book_out_time(*, etd: datetime, source: str) -> None:
    if not get_earliest_time(source) - BOOK_OUT_TOLERANCE <= etd < get_uk_day_start(days_ahead=2):
        raise EtdOutOfRangeError("etd must be between now and the end of the next UK day.")
