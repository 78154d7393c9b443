import pytest

from chocks.airfields.tests.factories import AirfieldFactory
from chocks.notifications.tasks import send_due_emails
from chocks.ppr.tests.factories import PprFactory
from tests.clients import create_client
from tests.factories import UserFactory


@pytest.fixture(autouse=True)
def fix_clock(time_machine):
    time_machine.move_to("2027-01-08T12:00Z", tick=False)


@pytest.fixture
def operator(db):
    return UserFactory(email="tower@example.com")


@pytest.fixture
def operator_client(operator):
    return create_client(operator)


@pytest.fixture
def airfield(operator):
    return AirfieldFactory(name="Popham", operators=[operator])


@pytest.fixture
def ppr(airfield, pilot):
    return PprFactory(airfield=airfield, pilot=pilot)


@pytest.fixture
def read_emails(mailoutbox):
    """Return a function that sends the outbox and lists the messages to one address."""

    def read_messages(address):
        send_due_emails()
        return [message for message in mailoutbox if message.to == [address]]

    return read_messages
