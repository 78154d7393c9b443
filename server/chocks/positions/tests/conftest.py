import pytest

from chocks.airfields.tests.factories import AirfieldFactory
from chocks.flyouts.tests.factories import FlyOutFactory
from chocks.ppr.tests.factories import PprFactory
from tests.factories import UserFactory


@pytest.fixture(autouse=True)
def fix_clock(time_machine):
    time_machine.move_to("2027-07-10T12:00Z", tick=False)


@pytest.fixture
def fly_out(pilot):
    return FlyOutFactory(users=[pilot])


@pytest.fixture
def operator(db):
    return UserFactory()


@pytest.fixture
def airfield(operator):
    return AirfieldFactory(latitude=51, longitude=-1, operators=[operator])


@pytest.fixture
def ppr(airfield, pilot):
    return PprFactory(airfield=airfield, pilot=pilot, status="confirmed", notes="Needs fuel")


@pytest.fixture
def visitor(airfield):
    return PprFactory(airfield=airfield, status="confirmed", eta="2027-07-10T15:00Z").pilot
