from datetime import datetime, time, timedelta
from typing import Any

from django.utils import timezone

from chocks.core.uk_time import UK_TIME_ZONE, get_uk_day_start, get_uk_today
from chocks.notifications.models import Alert
from chocks.ppr.models import BookOut, Ppr
from chocks.ppr.notifications import alert_pilot
from dev.demo.accounts import get_demo_user
from dev.demo.airfields import get_demo_airfield
from dev.demo.records import get_demo_id

# ICAO code, days ahead, ETA, ETD, status and the operator's message.
PILOT_PPRS = [
    ("EGHN", -12, "11:00", "14:00", "declined", "Sorry, the runway is waterlogged."),
    ("EGHN", -5, "10:50", "13:30", "confirmed", ""),
    ("EGHA", 1, "10:35", "11:20", "confirmed", "Park on the front row, past the pumps."),
    ("EGBP", 9, "12:15", "15:00", "pending", ""),
]
# Registration, type, origin, days ahead, ETA, ETD, status and notes.
HOME_VISITS = [
    ("G-DMAA", "C152", "Goodwood", 0, "09:40", "11:15", "confirmed", ""),
    ("G-DMAB", "EV-97", "Sywell", 0, "11:05", "14:00", "confirmed", "Needs 40 litres of UL91."),
    ("G-DMAC", "RV-7", "Dunkeswell", 0, "13:20", "15:30", "confirmed", ""),
    (
        "G-DMAD",
        "DR400",
        "Headcorn",
        1,
        "11:30",
        "14:30",
        "pending",
        "First visit. Staying for lunch.",
    ),
    ("G-DMAE", "C42", "Shobdon", 2, "10:15", "12:00", "pending", "Student on a solo navex."),
    ("G-DMAF", "Cub", "White Waltham", 2, "12:45", "15:00", "confirmed", ""),
]
# Registration, type, destination and ETD.
HOME_BOOK_OUTS = [("G-DMBA", "C42", "Local", "10:00"), ("G-DMBB", "PA-28", "Sandown", "12:30")]


def get_instant(days_ahead: int, clock_time: str) -> datetime:
    day = get_uk_today() + timedelta(days=days_ahead)
    return datetime.combine(day, time.fromisoformat(clock_time), UK_TIME_ZONE)


def get_completion_time(estimated_at: datetime) -> datetime | None:
    completed_at = estimated_at + timedelta(minutes=4)
    return completed_at if completed_at < timezone.now() else None


def store_movement(model: Any, key: str, icao: str, **values: Any) -> Any:
    """Recreate the row on each new day. Within a day, a user's changes to it are kept."""
    movement_id = get_demo_id(f"movement/{key}")
    deleted_count, _ = model.objects.filter(
        id=movement_id, created_at__lt=get_uk_day_start()
    ).delete()
    if deleted_count:
        Alert.objects.filter(target_id=movement_id).delete()
    defaults = {
        "airfield": get_demo_airfield(icao),
        "source": Ppr.Source.APP,
        "pilot_name": "Demo Visitor",
        "phone": "07700 900200",
        "persons_on_board": 2,
        **values,
    }
    return model.objects.get_or_create(id=movement_id, defaults=defaults)[0]


def load_pilot_pprs() -> None:
    pilot = get_demo_user("pilot")
    for icao, days_ahead, eta, etd, status, message in PILOT_PPRS:
        ppr = store_movement(
            Ppr,
            f"pilot/{days_ahead}",
            icao,
            pilot=pilot,
            pilot_name=pilot.name,
            phone=pilot.phone,
            email=pilot.email,
            registration="G-DEMO",
            aircraft_type="PA-28",
            origin="Popham",
            eta=get_instant(days_ahead, eta),
            etd=get_instant(days_ahead, etd),
            status=status,
            operator_message=message,
        )
        if status != Ppr.Status.PENDING and ppr.status == status:
            alert_pilot(ppr)
        if days_ahead < 0:
            Ppr.objects.filter(id=ppr.id).update(created_at=ppr.eta - timedelta(hours=20))
            alerts = pilot.alerts.filter(target_id=ppr.id)
            alerts.update(is_read=True, created_at=ppr.eta - timedelta(hours=18))


def load_home_traffic() -> None:
    for registration, aircraft_type, origin, days_ahead, eta, etd, status, notes in HOME_VISITS:
        store_movement(
            Ppr,
            registration,
            "EGHP",
            email="visitor@demo.chocks.example",
            registration=registration,
            aircraft_type=aircraft_type,
            origin=origin,
            eta=get_instant(days_ahead, eta),
            etd=get_instant(days_ahead, etd),
            landed_at=get_completion_time(get_instant(days_ahead, eta)),
            departed_at=get_completion_time(get_instant(days_ahead, etd)),
            status=status,
            notes=notes,
        )
    for registration, aircraft_type, destination, etd in HOME_BOOK_OUTS:
        store_movement(
            BookOut,
            registration,
            "EGHP",
            registration=registration,
            aircraft_type=aircraft_type,
            destination=destination,
            etd=get_instant(0, etd),
            departed_at=get_completion_time(get_instant(0, etd)),
            endurance_minutes=210,
        )


def load_demo_data() -> None:
    load_pilot_pprs()
    load_home_traffic()
