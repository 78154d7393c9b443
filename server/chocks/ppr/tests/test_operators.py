import pytest

from chocks.airfields.tests.factories import AirfieldFactory
from chocks.notifications.models import OutboxEmail
from chocks.ppr.tests.factories import PprFactory, build_book_out_body, build_ppr_body
from chocks.ppr.tests.requests import get_outcome
from tests.clients import create_client


def get_url(airfield, resource):
    return f"/api/v1/operator/airfields/{airfield.id}/{resource}"


def list_entries(client, airfield, direction):
    return client.get(get_url(airfield, "traffic")).json()[direction]


def list_registrations(client, airfield, direction):
    return [
        entry["movement"]["registration"] for entry in list_entries(client, airfield, direction)
    ]


def set_completion(client, movement_id, kind, is_completed=True):
    body = {"kind": kind, "isCompleted": is_completed}
    return client.put(f"/api/v1/operator/traffic/{movement_id}", body)


def create_visit(airfield, **values):
    return PprFactory(airfield=airfield, status="confirmed", **values)


def test_inbound_omits_a_pending_request(operator_client, airfield, ppr):
    assert list_entries(operator_client, airfield, "inbound") == []


def test_inbound_follows_the_25_hour_day_of_the_clock_change(operator, airfield, time_machine):
    time_machine.move_to("2027-10-31T12:00Z")
    create_visit(airfield, registration="G-PREV", eta="2027-10-30T22:59Z")
    create_visit(airfield, registration="G-FRST", eta="2027-10-30T23:00Z")
    create_visit(airfield, registration="G-LAST", eta="2027-10-31T23:59Z")
    create_visit(airfield, registration="G-NEXT", eta="2027-11-01T00:00Z")
    assert list_registrations(create_client(operator), airfield, "inbound") == ["G-FRST", "G-LAST"]


def test_outbound_merges_visitors_and_book_outs_by_time(operator_client, pilot_client, airfield):
    create_visit(airfield, registration="G-OPEN")
    create_visit(airfield, registration="G-STAY", eta="2027-01-06T10:00Z", etd="2027-01-08T15:00Z")
    pilot_client.post("/api/v1/book-outs", build_book_out_body(airfield, registration="G-HOME"))
    registrations = list_registrations(operator_client, airfield, "outbound")
    assert registrations == ["G-HOME", "G-STAY", "G-OPEN"]


def test_repeated_landing_keeps_the_first_time(operator_client, airfield, time_machine):
    visit = create_visit(airfield)
    set_completion(operator_client, visit.id, "arrival")
    time_machine.move_to("2027-01-08T12:05Z")
    set_completion(operator_client, visit.id, "arrival")
    [entry] = list_entries(operator_client, airfield, "inbound")
    assert entry["completedAt"] == "2027-01-08T12:00:00Z"


def test_departure_can_be_cleared(operator_client, airfield):
    visit = create_visit(airfield, departed_at="2027-01-08T11:00Z")
    set_completion(operator_client, visit.id, "departure", is_completed=False)
    [entry] = list_entries(operator_client, airfield, "outbound")
    assert entry["completedAt"] is None


def test_phoned_book_out_can_depart(operator_client, airfield):
    body = build_book_out_body(airfield, pilotName="", phone="", enduranceMinutes=None)
    operator_client.post(get_url(airfield, "book-outs"), body)
    set_completion(operator_client, body["id"], "bookOut")
    [entry] = list_entries(operator_client, airfield, "outbound")
    assert entry["completedAt"] == "2027-01-08T12:00:00Z"


def test_phoned_arrival_earlier_today_is_confirmed_without_email(operator_client, airfield):
    body = build_ppr_body(airfield, pilotName="", phone="", eta="2027-01-08T09:00Z")
    response = operator_client.post(get_url(airfield, "ppr"), body)
    assert (get_outcome(response), OutboxEmail.objects.count()) == ("confirmed", 0)


def test_replacing_a_phoned_arrival_sends_no_email(operator_client, airfield):
    first_id = operator_client.post(get_url(airfield, "ppr"), build_ppr_body(airfield)).json()["id"]
    body = build_ppr_body(airfield, replacesId=first_id)
    response = operator_client.post(get_url(airfield, "ppr"), body)
    assert (get_outcome(response), OutboxEmail.objects.count()) == ("confirmed", 0)


def test_inbox_starts_today(operator_client, airfield):
    PprFactory(airfield=airfield, registration="G-PREV", eta="2027-01-07T23:59Z")
    PprFactory(airfield=airfield, registration="G-TODY", eta="2027-01-08T00:00Z")
    results = operator_client.get(get_url(airfield, "ppr")).json()["results"]
    assert [result["registration"] for result in results] == ["G-TODY"]


@pytest.mark.parametrize(("resource", "expected_query_count"), [("ppr", 4), ("traffic", 5)])
def test_query_count_is_constant(
    operator_client, airfield, django_assert_num_queries, resource, expected_query_count
):
    PprFactory.create_batch(5, airfield=airfield, status="confirmed")
    with django_assert_num_queries(expected_query_count):
        operator_client.get(get_url(airfield, resource))


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("get", "airfields/{airfield_id}/ppr"),
        ("post", "airfields/{airfield_id}/ppr"),
        ("post", "airfields/{airfield_id}/book-outs"),
        ("get", "airfields/{airfield_id}/traffic"),
        ("get", "ppr/{ppr_id}"),
        ("put", "ppr/{ppr_id}/decision"),
        ("put", "traffic/{ppr_id}"),
    ],
)
def test_operator_of_another_airfield_gets_404(pilot, pilot_client, airfield, method, path):
    AirfieldFactory(operators=[pilot])
    path = path.format(airfield_id=airfield.id, ppr_id=create_visit(airfield, pilot=pilot).id)
    body = {"status": "declined", "message": "", "kind": "arrival", "isCompleted": True}
    assert getattr(pilot_client, method)(f"/api/v1/operator/{path}", body).status_code == 404


def test_pilot_cannot_mark_their_book_out_departed(pilot_client, airfield):
    body = build_book_out_body(airfield)
    pilot_client.post("/api/v1/book-outs", body)
    assert set_completion(pilot_client, body["id"], "bookOut").status_code == 404
