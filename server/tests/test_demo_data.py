"""`prepare_database` loads the demo data at every start of the development server."""

import pytest
import time_machine

from chocks.airfields.models import Airfield
from chocks.airfields.services import edit_airfield
from chocks.logbook.models import Flight
from chocks.logbook.tests.devices import Device, build_change, build_deletion
from chocks.ppr.models import Ppr
from chocks.ppr.tests.factories import PprFactory
from chocks.syndicates.models import Booking
from dev.demo.accounts import get_demo_user
from dev.management.commands.prepare_database import load_demo_data
from tests.api.operations import discard_changes
from tests.clients import create_client

pytestmark = pytest.mark.django_db

LATER_TIMES = {
    "23:59 UK time": "2027-07-10T22:59:59Z",
    "clocks go back": "2027-10-31T01:30Z",
    "29 February": "2028-02-29T00:00Z",
    "clocks go forward": "2028-03-26T01:00Z",
}


@pytest.fixture(scope="module", autouse=True)
def load_initial_data(django_db_setup, django_db_blocker):
    with django_db_blocker.unblock(), time_machine.travel("2027-07-09T09:00Z"), discard_changes():
        load_demo_data()
        yield


def edit_demo_data():
    pilot = get_demo_user("pilot")
    device = Device(pilot)
    changes = device.pull_changes()["changes"]
    edited, deleted, *_ = [change for change in changes if change["kind"] == "flight"]
    device.push_changes(
        build_change(edited["record"], base_revision=edited["revision"], remarks="Edited"),
        build_deletion(deleted["record"], base_revision=deleted["revision"]),
    )
    airfield = Airfield.objects.get(icao="EGHP")
    edit_airfield(airfield, {"icao": None, "briefing": "Edited"}, source="operator")
    PprFactory(pilot=pilot, airfield=airfield, notes="Edited")
    Booking.objects.filter(member=pilot).update(note="Edited")


def read_edited_data():
    return [
        Flight.objects.count(),
        Flight.objects.values().get(remarks="Edited"),
        Airfield.objects.get(briefing="Edited"),
        Ppr.objects.values().get(notes="Edited"),
        *Booking.objects.values().filter(note="Edited"),
    ]


def test_later_loads_keep_a_users_edits():
    edit_demo_data()
    expected = read_edited_data()

    for description, instant in LATER_TIMES.items():
        with time_machine.travel(instant):
            load_demo_data()

        assert read_edited_data() == expected, description


def test_deleted_demo_account_is_recreated():
    create_client(get_demo_user("pilot")).delete("/api/v1/account")

    load_demo_data()

    assert get_demo_user("pilot").name == "Demo Pilot"
