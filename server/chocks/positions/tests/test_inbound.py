import pytest

from chocks.airfields.tests.factories import AirfieldFactory
from chocks.positions.tests.requests import (
    LATITUDE_AT_14_NM,
    LATITUDE_AT_16_NM,
    get_positions,
    list_latitudes,
    post_position,
)
from chocks.ppr.tests.factories import PprFactory
from chocks.ppr.traffic import set_completion
from tests.clients import create_client
from tests.factories import UserFactory


def get_schedule(user, airfield):
    return create_client(user).get(f"/api/v1/airfields/{airfield.id}/inbound")


def list_arrivals(user, airfield):
    return get_schedule(user, airfield).json()["arrivals"]


@pytest.mark.parametrize("send_request", [get_schedule, get_positions])
def test_guest_is_refused(airfield, send_request):
    assert send_request(None, airfield).status_code == 401


@pytest.mark.parametrize("send_request", [get_schedule, get_positions])
def test_hidden_airfield_is_not_found(pilot, send_request):
    assert send_request(pilot, AirfieldFactory(is_private=True)).status_code == 404


def test_schedule_holds_only_todays_confirmed_pprs(airfield, ppr, operator):
    PprFactory(airfield=airfield, status="pending")
    PprFactory(airfield=airfield, status="confirmed", eta="2027-07-10T23:00Z")
    PprFactory(status="confirmed")

    assert [arrival["id"] for arrival in list_arrivals(operator, airfield)] == [str(ppr.id)]


def test_observer_sees_only_times_and_types(airfield, ppr):
    assert list_arrivals(UserFactory(), airfield) == [
        {
            "id": str(ppr.id),
            "eta": "2027-07-10T13:00:00Z",
            "landedAt": None,
            "aircraftType": "PA-28",
            "isOwn": False,
            "registration": None,
            "details": None,
        }
    ]


def test_pending_ppr_does_not_make_a_visitor(airfield):
    pilot = PprFactory(airfield=airfield, status="pending").pilot

    assert get_schedule(pilot, airfield).json()["role"] == "observer"


def test_visitor_sees_registrations_but_no_details(airfield, ppr, visitor):
    arrival = list_arrivals(visitor, airfield)[0]

    assert (arrival["registration"], arrival["details"]) == ("G-ABCD", None)


def test_operator_sees_details(airfield, ppr, operator):
    assert list_arrivals(operator, airfield)[0]["details"]["notes"] == "Needs fuel"


@pytest.mark.parametrize(
    ("viewer_name", "latitude", "expected_count"),
    [
        ("operator", LATITUDE_AT_16_NM, 1),
        ("pilot", LATITUDE_AT_16_NM, 1),
        ("visitor", LATITUDE_AT_16_NM, 0),
        ("visitor", LATITUDE_AT_14_NM, 1),
    ],
)
def test_position_visibility(airfield, ppr, request, viewer_name, latitude, expected_count):
    post_position(ppr.pilot, ppr, latitude=latitude)

    assert len(list_latitudes(request.getfixturevalue(viewer_name), airfield)) == expected_count


def test_observer_sees_no_positions(airfield, ppr):
    post_position(ppr.pilot, ppr)

    assert list_latitudes(UserFactory(), airfield) == []


def test_landed_aircraft_leaves_the_map(airfield, ppr, operator):
    post_position(ppr.pilot, ppr)
    set_completion(operator=operator, movement_id=ppr.id, kind="arrival", is_completed=True)

    assert list_latitudes(operator, airfield) == []


@pytest.mark.parametrize("count", [1, 10])
def test_schedule_query_count(airfield, operator, django_assert_num_queries, count):
    PprFactory.create_batch(count, airfield=airfield, status="confirmed")

    with django_assert_num_queries(4):
        get_schedule(operator, airfield)
