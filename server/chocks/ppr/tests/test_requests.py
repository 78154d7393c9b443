from functools import partial
from uuid import uuid4

import pytest

from chocks.airfields.tests.factories import AirfieldFactory, RunwayFactory
from chocks.ppr.models import Ppr
from chocks.ppr.tests.factories import PprFactory, build_book_out_body, build_ppr_body
from chocks.ppr.tests.requests import get_outcome
from tests.clients import create_client
from tests.concurrency import run_concurrently


def request_ppr(client, airfield, **values):
    return client.post("/api/v1/ppr", build_ppr_body(airfield, **values))


def test_request_is_pending_without_auto_accept(pilot_client, airfield):
    assert get_outcome(request_ppr(pilot_client, airfield)) == "pending"


@pytest.mark.parametrize(
    ("closed_flags", "expected_status"),
    [([], "confirmed"), ([True, False], "confirmed"), ([True, True], "pending")],
)
def test_auto_accept_pauses_while_every_runway_is_closed(
    pilot_client, operator, closed_flags, expected_status
):
    airfield = AirfieldFactory(operators=[operator], auto_accepts_ppr=True)
    for is_closed in closed_flags:
        RunwayFactory(airfield=airfield, is_closed=is_closed)
    assert get_outcome(request_ppr(pilot_client, airfield)) == expected_status


@pytest.mark.parametrize(
    ("values", "expected_outcome"),
    [
        ({"eta": "2027-01-08T12:00:00Z"}, "eta_in_past"),
        ({"eta": "2027-01-08T12:01:00Z"}, "pending"),
        # The 90th day is in summer time, so it ends at 23:00 UTC.
        ({"eta": "2027-04-08T22:59:00Z"}, "pending"),
        ({"eta": "2027-04-08T23:00:00Z"}, "eta_too_late"),
        ({"etd": "2027-01-09T10:35:00Z"}, "invalid_stay"),
        ({"etd": "2027-01-11T09:00:00Z"}, "pending"),
        ({"etd": "9999-12-31T23:59:00Z"}, "invalid_stay"),
        ({"personsOnBoard": 0}, "invalid"),
        ({"personsOnBoard": 9}, "pending"),
        ({"personsOnBoard": 10}, "invalid"),
        ({"phone": ""}, "invalid"),
        ({"phone": "-------"}, "invalid"),
    ],
    ids=str,
)
def test_request_limits(pilot_client, airfield, values, expected_outcome):
    assert get_outcome(request_ppr(pilot_client, airfield, **values)) == expected_outcome


def test_registration_is_normalised(pilot_client, airfield):
    response = request_ppr(pilot_client, airfield, registration=" gabcd")
    assert response.json()["registration"] == "G-ABCD"


@pytest.mark.parametrize(
    ("path", "build_body"), [("ppr", build_ppr_body), ("book-outs", build_book_out_body)]
)
def test_airfield_without_operator_takes_nothing(pilot_client, path, build_body):
    response = pilot_client.post(f"/api/v1/{path}", build_body(AirfieldFactory()))
    assert get_outcome(response) == "no_operator"


def test_private_airfield_without_access_is_not_found(pilot_client, operator):
    airfield = AirfieldFactory(operators=[operator], is_private=True)
    assert get_outcome(request_ppr(pilot_client, airfield)) == "not_found"


@pytest.mark.django_db(transaction=True)
def test_simultaneous_repeats_make_one_request(pilot, airfield, mailoutbox):
    body = build_ppr_body(airfield)
    requests = [partial(create_client(pilot).post, "/api/v1/ppr", body) for _ in range(4)]
    outcomes = [get_outcome(response) for response in run_concurrently(requests)]
    assert (outcomes, Ppr.objects.count(), len(mailoutbox)) == (["pending"] * 4, 1, 1)


def test_retry_after_the_eta_returns_the_stored_request(pilot_client, airfield, time_machine):
    body = build_ppr_body(airfield, eta="2027-01-08T12:01:00Z")
    pilot_client.post("/api/v1/ppr", body)
    time_machine.move_to("2027-01-08T12:02Z")
    assert get_outcome(pilot_client.post("/api/v1/ppr", body)) == "pending"


def test_retry_with_changed_details_is_refused(pilot_client, airfield):
    ppr_id = request_ppr(pilot_client, airfield).json()["id"]
    response = request_ppr(pilot_client, airfield, id=ppr_id, eta="2027-01-09T15:00:00Z")
    assert get_outcome(response) == "already_sent"


def test_second_request_for_the_same_flight_is_refused(pilot_client, airfield):
    request_ppr(pilot_client, airfield)
    assert get_outcome(request_ppr(pilot_client, airfield)) == "already_sent"


def test_id_of_another_pilots_request_is_refused(pilot_client, airfield):
    other_id = PprFactory(airfield=airfield).id
    assert get_outcome(request_ppr(pilot_client, airfield, id=other_id)) == "already_sent"


@pytest.mark.parametrize("send_count", [1, 2])
def test_replacement_cancels_the_first_request(pilot_client, airfield, ppr, send_count):
    body = build_ppr_body(airfield, replacesId=ppr.id, personsOnBoard=3)
    for _ in range(send_count):
        pilot_client.post("/api/v1/ppr", body)
    stored = list(Ppr.objects.values_list("status", "persons_on_board"))
    assert stored == [("cancelled", 2), ("pending", 3)]


def test_replacement_cancels_the_same_flight_from_an_earlier_form(pilot_client, airfield):
    first_id = request_ppr(pilot_client, airfield).json()["id"]
    request_ppr(pilot_client, airfield, replacesId=uuid4())
    assert Ppr.objects.get(id=first_id).status == "cancelled"


def test_refused_replacement_keeps_the_first_request(pilot, pilot_client, airfield):
    [ppr, *_] = PprFactory.create_batch(20, airfield=airfield, pilot=pilot)
    response = request_ppr(pilot_client, airfield, replacesId=ppr.id)
    assert (get_outcome(response), Ppr.objects.get(id=ppr.id).status) == ("throttled", "pending")


def test_replacement_cannot_cancel_another_pilots_request(pilot_client, airfield):
    other_id = PprFactory(airfield=airfield).id
    request_ppr(pilot_client, airfield, replacesId=other_id)
    assert Ppr.objects.get(id=other_id).status == "pending"


def test_21st_request_in_an_hour_is_throttled(pilot, pilot_client, airfield):
    PprFactory.create_batch(20, airfield=airfield, pilot=pilot)
    assert get_outcome(request_ppr(pilot_client, airfield)) == "throttled"


def test_pilot_lists_only_their_own_requests(pilot_client, ppr):
    PprFactory(airfield=ppr.airfield)
    results = pilot_client.get("/api/v1/ppr").json()["results"]
    assert [result["id"] for result in results] == [str(ppr.id)]


def test_list_query_count_is_constant(pilot, pilot_client, django_assert_num_queries):
    PprFactory.create_batch(5, pilot=pilot)
    with django_assert_num_queries(3):
        pilot_client.get("/api/v1/ppr")


def test_ppr_is_hidden_from_a_pilot_without_access_to_its_airfield(pilot, pilot_client):
    PprFactory(pilot=pilot, airfield__is_private=True)

    assert pilot_client.get("/api/v1/ppr").json()["results"] == []
