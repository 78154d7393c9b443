import pytest

from chocks.ppr.models import BookOut
from chocks.ppr.tests.factories import build_book_out_body
from tests.clients import create_client
from tests.factories import UserFactory

URL = "/api/v1/book-outs"


@pytest.fixture
def book_out(pilot_client, airfield):
    pilot_client.post(URL, build_book_out_body(airfield))
    return BookOut.objects.get()


def list_own_ids(client):
    return [result["id"] for result in client.get(URL).json()["results"]]


def list_outbound_destinations(operator_client, airfield):
    traffic = operator_client.get(f"/api/v1/operator/airfields/{airfield.id}/traffic").json()
    return [entry["movement"]["destination"] for entry in traffic["outbound"]]


def test_repeated_book_out_is_stored_once(pilot_client, airfield):
    body = build_book_out_body(airfield)
    statuses = [pilot_client.post(URL, body).status_code for _ in range(2)]
    assert (statuses, BookOut.objects.count()) == ([204, 204], 1)


def test_second_book_out_for_the_same_flight_is_refused(pilot_client, airfield, book_out):
    assert pilot_client.post(URL, build_book_out_body(airfield)).json()["code"] == "already_sent"


@pytest.mark.parametrize(
    ("etd", "expected_status"),
    [("2027-01-08T11:44Z", 400), ("2027-01-08T11:45Z", 204), ("2027-01-10T00:00Z", 400)],
)
def test_time_limits(pilot_client, airfield, etd, expected_status):
    response = pilot_client.post(URL, build_book_out_body(airfield, etd=etd))
    assert response.status_code == expected_status


def test_replacement_is_the_only_departure(pilot_client, operator_client, airfield, book_out):
    edits = {"destination": "Sandown", "etd": "2027-01-08T13:00Z"}
    pilot_client.post(URL, build_book_out_body(airfield, replacesId=book_out.id, **edits))
    assert list_outbound_destinations(operator_client, airfield) == ["Sandown"]


def test_cancelled_book_out_leaves_the_traffic(pilot_client, operator_client, airfield, book_out):
    pilot_client.post(f"{URL}/{book_out.id}/cancel")
    assert list_outbound_destinations(operator_client, airfield) == []


def test_removal_by_an_operator_alerts_the_pilot(pilot, operator_client, book_out):
    operator_client.post(f"{URL}/{book_out.id}/cancel")
    alert = pilot.alerts.values_list("title", "target_kind", "target_id").get()
    assert alert == ("Book-out removed", "bookOut", book_out.id)


def test_repeated_removal_emails_a_website_visitor_once(operator_client, book_out, read_emails):
    BookOut.objects.update(pilot=None, email="amy@example.com", etd="2027-01-08T13:00Z")
    for _ in range(2):
        operator_client.post(f"{URL}/{book_out.id}/cancel")
    subjects = [email.subject for email in read_emails("amy@example.com")]
    assert subjects == ["Book-out removed: Popham, Fri 8 Jan, 13:00 UK time"]


def test_pilots_own_cancellation_sends_nothing(pilot, pilot_client, book_out, read_emails):
    pilot_client.post(f"{URL}/{book_out.id}/cancel")
    assert (pilot.alerts.count(), read_emails(pilot.email)) == (0, [])


def test_cancelled_book_out_cannot_depart(pilot_client, operator_client, book_out):
    pilot_client.post(f"{URL}/{book_out.id}/cancel")
    body = {"kind": "bookOut", "isCompleted": True}
    assert operator_client.put(f"/api/v1/operator/traffic/{book_out.id}", body).status_code == 404


def test_departed_book_out_cannot_be_cancelled(pilot_client, book_out):
    BookOut.objects.update(departed_at="2027-01-08T12:00Z")
    assert pilot_client.post(f"{URL}/{book_out.id}/cancel").json()["code"] == "already_departed"


def test_operator_does_not_list_a_pilots_book_out(operator_client, book_out):
    assert list_own_ids(operator_client) == []


@pytest.mark.parametrize(
    ("now", "expected_count"), [("2027-01-08T23:59Z", 1), ("2027-01-09T00:00Z", 0)]
)
def test_book_out_is_listed_until_its_day_ends(pilot, book_out, time_machine, now, expected_count):
    time_machine.move_to(now)
    assert len(list_own_ids(create_client(pilot))) == expected_count


def test_website_book_out_joins_a_later_account_of_its_address(book_out):
    BookOut.objects.update(source="website", pilot=None, email="amy@example.com")
    assert list_own_ids(create_client(UserFactory(email="amy@example.com"))) == [str(book_out.id)]
