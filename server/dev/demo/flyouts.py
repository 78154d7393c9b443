"""Today's Fly-Out to Sandown and its inbound PPRs. `dev.demo_traffic` moves the aircraft."""

from datetime import datetime, timedelta
from typing import NamedTuple
from uuid import UUID

from chocks.accounts.models import User
from chocks.airfields.models import Airfield
from chocks.core.uk_time import get_uk_day_bounds, get_uk_today
from chocks.flyouts.models import FlyOut
from chocks.flyouts.tasks import delete_past_fly_outs
from chocks.ppr.models import Ppr
from dev.demo.accounts import get_demo_email, get_demo_user
from dev.demo.airfields import get_demo_airfield
from dev.demo.ppr import get_instant
from dev.demo.records import get_demo_id

DESTINATION_ICAO = "EGHN"
FLY_OUT_ID = get_demo_id("fly-out")
LATER_FLY_OUT_ID = get_demo_id("later-fly-out")
INVITE_CODE = "SEA234"


class DemoAircraft(NamedTuple):
    registration: str
    aircraft_type: str
    origin: str
    # Where each run starts, as seen from the destination.
    bearing_deg: int
    distance_nm: int
    speed_kt: int
    altitude_ft: int
    # The age of each fix when it is sent.
    delay: timedelta = timedelta(0)


FLY_OUT_AIRCRAFT = [
    DemoAircraft("G-DMFA", "RV-7", "Compton Abbas", 297, 32, 125, 3400),
    DemoAircraft("G-DMFB", "C172", "Blackbushe", 17, 34, 102, 2300),
    DemoAircraft("G-DMFC", "C42", "Shoreham", 68, 30, 72, 1900),
    DemoAircraft("G-DMFD", "Cub", "Thruxton", 328, 33, 64, 1600, delay=timedelta(minutes=7)),
]
INBOUND_AIRCRAFT = [
    DemoAircraft("G-DMPA", "DR400", "Goodwood", 50, 14, 108, 2400),
    DemoAircraft("G-DMPB", "EV-97", "Old Sarum", 305, 14, 82, 1800),
    DemoAircraft("G-DMPC", "C152", "White Waltham", 8, 24, 90, 2700),
]


def get_aircraft_user(aircraft: DemoAircraft) -> User:
    profile = {"name": f"Demo {aircraft.aircraft_type} Pilot", "phone": "07700 900300"}
    email = get_demo_email(aircraft.registration.lower())
    return User.objects.get_or_create(email=email, defaults=profile)[0]


def get_ppr_id(registration: str) -> UUID:
    return get_demo_id(f"inbound/{registration}")


def limit_to_today(instant: datetime) -> datetime:
    return min(instant, get_uk_day_bounds(get_uk_today())[1] - timedelta(minutes=1))


def load_fly_out(destination: Airfield) -> None:
    fly_out, is_created = FlyOut.objects.get_or_create(
        id=FLY_OUT_ID,
        defaults={
            "destination": destination,
            "date": get_uk_today(),
            "note": "Lunch at the café, then a walk to the beach.",
            "organiser": get_demo_user("pilot"),
            "invite_code": INVITE_CODE,
        },
    )
    if is_created:
        fly_out.members.create(user=fly_out.organiser, registration="G-DEMO")
        fly_out.members.create(user=get_demo_user("member"), registration="G-TEST")
        for aircraft in FLY_OUT_AIRCRAFT:
            user = get_aircraft_user(aircraft)
            fly_out.members.create(user=user, registration=aircraft.registration)


def load_later_fly_out() -> None:
    details = {
        "destination": get_demo_airfield("EGBP"),
        "date": get_uk_today() + timedelta(days=9),
        "organiser": get_demo_user("admin"),
        "invite_code": "KEM234",
    }
    fly_out, is_created = FlyOut.objects.get_or_create(id=LATER_FLY_OUT_ID, defaults=details)
    if is_created:
        fly_out.members.create(user=fly_out.organiser, registration="G-TEST")
        fly_out.members.create(user=get_demo_user("pilot"), registration="G-DEMO")


def load_ppr(
    destination: Airfield, pilot: User, registration: str, **details: str | datetime
) -> None:
    ppr_id = get_ppr_id(registration)
    Ppr.objects.filter(id=ppr_id, eta__lt=get_uk_day_bounds(get_uk_today())[0]).delete()
    defaults = {
        "airfield": destination,
        "source": Ppr.Source.APP,
        "status": Ppr.Status.CONFIRMED,
        "pilot": pilot,
        "pilot_name": pilot.name,
        "phone": pilot.phone,
        "email": pilot.email,
        "registration": registration,
        "persons_on_board": 2,
        "eta": get_instant(0, "11:45"),
    }
    Ppr.objects.get_or_create(id=ppr_id, defaults=defaults | details)


def load_demo_data() -> None:
    """Recreate the rows on each new day. Within a day, a user's changes to them are kept."""
    destination = get_demo_airfield(DESTINATION_ICAO)
    delete_past_fly_outs()
    load_fly_out(destination)
    load_later_fly_out()
    for role, registration, aircraft_type in [
        ("pilot", "G-DEMO", "PA-28"),
        ("member", "G-TEST", "C152"),
    ]:
        load_ppr(
            destination,
            get_demo_user(role),
            registration,
            aircraft_type=aircraft_type,
            origin="Popham",
            etd=get_instant(0, "14:30"),
        )
    for aircraft in INBOUND_AIRCRAFT:
        details = {"aircraft_type": aircraft.aircraft_type, "origin": aircraft.origin}
        load_ppr(destination, get_aircraft_user(aircraft), aircraft.registration, **details)
