from datetime import timedelta
from uuid import uuid4

import factory
from django.utils import timezone

from chocks.airfields.tests.factories import AirfieldFactory
from chocks.ppr.models import BookOut, Movement, Ppr
from tests.factories import UserFactory


class MovementFactory(factory.django.DjangoModelFactory):
    airfield = factory.SubFactory(AirfieldFactory)
    pilot = factory.SubFactory(UserFactory)
    source = Movement.Source.APP
    pilot_name = "Amy Johnson"
    phone = "07700 900123"
    email = factory.SelfAttribute("pilot.email", default="")
    registration = "G-ABCD"
    aircraft_type = "PA-28"
    persons_on_board = 2


class PprFactory(MovementFactory):
    """A pending PPR whose ETA is an hour away."""

    class Meta:
        model = Ppr

    eta = factory.LazyFunction(lambda: timezone.now() + timedelta(hours=1))
    origin = "Sandown"


class BookOutFactory(MovementFactory):
    class Meta:
        model = BookOut

    etd = factory.LazyFunction(timezone.now)


def build_movement_body(airfield):
    return {
        "id": str(uuid4()),
        "airfieldId": str(airfield.id),
        "pilotName": "Amy Johnson",
        "phone": "07700 900123",
        "registration": "G-ABCD",
        "aircraftType": "PA-28",
        "personsOnBoard": 2,
        "notes": "",
    }


def build_ppr_body(airfield, **values):
    times = {"eta": "2027-01-09T10:35:00Z", "etd": None}
    return {**build_movement_body(airfield), **times, "origin": "Sandown", **values}


def build_book_out_body(airfield, **values):
    flight = {"etd": "2027-01-08T12:20:00Z", "destination": "Local", "enduranceMinutes": 210}
    return {**build_movement_body(airfield), **flight, **values}
