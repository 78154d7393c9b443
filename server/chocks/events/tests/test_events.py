import icalendar
import pytest

from chocks.accounts.services import delete_account
from chocks.airfields.tests.factories import AirfieldFactory
from chocks.contributions.tests.requests import post_approval, post_proposal, submit_proposal
from chocks.notifications.tasks import send_due_broadcasts
from tests.clients import create_client
from tests.factories import UserFactory

EVENT = {
    "title": "Summer fly-in",
    "description": "Barbecue from noon",
    "startsAt": "2027-06-12T09:00:00Z",
    "endsAt": "2027-06-12T15:00:00Z",
}


@pytest.fixture(autouse=True)
def freeze_time(time_machine):
    time_machine.move_to("2027-06-01T12:00Z")


@pytest.fixture
def airfield(db):
    return AirfieldFactory(name="Popham Airfield", operators=[UserFactory()])


@pytest.fixture
def proposal(airfield):
    return {"kind": "event", "airfieldId": airfield.id, **EVENT}


@pytest.fixture
def event_id(pilot, proposal):
    return publish_proposal(pilot, proposal)


def publish_proposal(contributor, proposal):
    contribution_id = submit_proposal(contributor, proposal)
    post_approval(contribution_id)
    send_due_broadcasts()
    return contribution_id


def fetch_events():
    return create_client().get("/api/v1/events").json()["results"]


def test_a_pending_event_is_not_listed(pilot, proposal):
    submit_proposal(pilot, proposal)

    assert fetch_events() == []


def test_a_guest_sees_an_approved_event(airfield, event_id):
    assert fetch_events() == [{"id": event_id, "airfieldId": str(airfield.id), **EVENT}]


@pytest.mark.parametrize(("time", "expected_count"), [("14:59", 1), ("15:01", 0)])
def test_an_event_is_listed_until_it_ends(event_id, time_machine, time, expected_count):
    time_machine.move_to(f"2027-06-12T{time}Z")

    assert len(fetch_events()) == expected_count


def test_an_airfield_made_private_hides_its_events(airfield, event_id):
    airfield.is_private = True
    airfield.save()

    assert fetch_events() == []


def test_an_event_is_deleted_with_the_account_that_posted_it(pilot, event_id):
    delete_account(pilot)

    assert fetch_events() == []


def test_approving_twice_alerts_once(pilot, event_id):
    post_approval(event_id)
    send_due_broadcasts()

    assert list(pilot.alerts.values_list("title", "body")) == [
        ("New fly-in: Summer fly-in", "Popham Airfield, Sat 12 Jun")
    ]


def test_a_pilot_with_event_alerts_off_is_not_alerted(pilot, pilot_client, proposal):
    pilot_client.patch("/api/v1/alerts/settings", {"events": False})

    publish_proposal(UserFactory(), proposal)

    assert pilot.alerts.count() == 0


@pytest.mark.parametrize(
    "times",
    [
        {"endsAt": "2027-06-12T09:00:00Z"},
        {"endsAt": "2027-06-27T09:00:00Z"},
        {"startsAt": "2027-05-01T09:00:00Z", "endsAt": "2027-05-01T15:00:00Z"},
        {"startsAt": "2030-05-01T09:00:00Z", "endsAt": "2030-05-01T15:00:00Z"},
    ],
    ids=["zero length", "fifteen days", "past", "three years ahead"],
)
def test_invalid_times_are_refused(pilot, proposal, times):
    assert list(post_proposal(pilot, proposal | times).json()["fields"]) == ["proposal.endsAt"]


def test_an_event_that_ended_in_the_queue_cannot_be_approved(pilot, proposal, time_machine):
    contribution_id = submit_proposal(pilot, proposal)
    time_machine.move_to("2027-06-13T12:00Z")

    assert post_approval(contribution_id).json()["code"] == "proposal_outdated"


@pytest.mark.parametrize(
    ("role", "expected_count"), [("poster", 0), ("operator", 0), ("moderator", 0), ("other", 1)]
)
def test_who_can_remove_an_event(pilot, airfield, event_id, role, expected_count):
    user = {
        "poster": pilot,
        "operator": airfield.operators.get(),
        "moderator": UserFactory(is_moderator=True),
        "other": UserFactory(),
    }[role]

    create_client(user).delete(f"/api/v1/events/{event_id}")

    assert len(fetch_events()) == expected_count


def test_removing_an_event_removes_its_alerts(pilot, pilot_client, event_id):
    pilot_client.delete(f"/api/v1/events/{event_id}")

    assert pilot.alerts.count() == 0


def test_the_calendar_file_has_the_times_in_utc(guest_client, event_id):
    content = guest_client.get(f"/api/v1/events/{event_id}/fly-in.ics").content

    assert b"DTSTART:20270612T090000Z\r\nDTEND:20270612T150000Z" in content


def test_a_calendar_app_can_ask_for_its_own_media_type(guest_client, event_id):
    url = f"/api/v1/events/{event_id}/fly-in.ics"

    assert guest_client.get(url, HTTP_ACCEPT="text/calendar").status_code == 200


def test_line_breaks_stay_text_in_the_calendar_file(pilot, guest_client, proposal):
    description = "Lunch; tea\nEND:VEVENT\nBEGIN:VEVENT"
    event_id = publish_proposal(pilot, proposal | {"description": description})

    content = guest_client.get(f"/api/v1/events/{event_id}/fly-in.ics").content

    entries = icalendar.Calendar.from_ical(content).walk("VEVENT")
    assert [entry["description"] for entry in entries] == [description]


@pytest.mark.parametrize("event_count", [1, 5])
def test_list_query_count(pilot, proposal, django_assert_num_queries, event_count):
    for _ in range(event_count):
        publish_proposal(pilot, proposal)

    with django_assert_num_queries(2):
        fetch_events()
