import pytest

from chocks.airfields.tests.factories import AirfieldFactory
from tests.clients import create_client
from tests.factories import UserFactory


@pytest.fixture
def airfield(db):
    return AirfieldFactory(operators=[UserFactory()])


@pytest.fixture
def operator_client(airfield):
    return create_client(airfield.operators.get())
