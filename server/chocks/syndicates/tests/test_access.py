from uuid import uuid4

import pytest
from django.db import connection
from django.test.utils import CaptureQueriesContext

from chocks.syndicates.tests.members import READINGS, SETTINGS, Member, build_slot


@pytest.fixture
def requests(admin):
    """Every operation on the admin's syndicate and records, as `name: (method, url, data)`."""
    url = admin.url
    booking_url = f"/api/v1/bookings/{admin.create_booking().json()['id']}"
    flight_url = f"{url}/flights/{admin.log_flight().json()['id']}"
    member_url = f"{url}/members/{admin.user.id}"
    slot = {"id": uuid4(), "syndicateId": admin.syndicate_id, **build_slot("14:00", "15:00")}
    return {
        "list bookings": ("get", "/api/v1/bookings", slot),
        "block for maintenance": ("post", "/api/v1/bookings", slot | {"kind": "maintenance"}),
        "book": ("post", "/api/v1/bookings", slot | {"kind": "flight"}),
        "move booking": ("put", booking_url, build_slot()),
        "cancel booking": ("delete", booking_url, None),
        "list flights": ("get", f"{url}/flights", None),
        "log flight": ("post", f"{url}/flights", READINGS | {"id": uuid4()}),
        "read flight": ("get", flight_url, None),
        "correct flight": ("put", flight_url, READINGS),
        "void flight": ("delete", flight_url, None),
        "read statement": ("get", f"{url}/statement", {"month": "2027-01"}),
        "repeat create": ("post", "/api/v1/syndicates", SETTINGS | {"id": admin.syndicate_id}),
        "update settings": ("put", url, SETTINGS),
        "replace code": ("post", f"{url}/invite-code", None),
        "revoke code": ("delete", f"{url}/invite-code", None),
        "change role": ("put", member_url, {"role": "admin"}),
        "remove member": ("delete", member_url, None),
    }


def collect_statuses(client, requests):
    return {
        name: getattr(client, method)(url, data).status_code
        for name, (method, url, data) in requests.items()
    }


def test_non_member_gets_404_everywhere(non_member, requests):
    assert collect_statuses(non_member.client, requests) == dict.fromkeys(requests, 404)


def test_former_member_gets_404_everywhere(member, requests):
    member.remove_member(member)

    assert collect_statuses(member.client, requests) == dict.fromkeys(requests, 404)


def test_guest_gets_401_everywhere(guest_client, requests):
    assert collect_statuses(guest_client, requests) == dict.fromkeys(requests, 401)


def test_member_is_refused_the_admin_operations(member, requests):
    assert collect_statuses(member.client, requests) == dict.fromkeys(requests, 403) | {
        "list bookings": 200,
        "book": 201,
        "list flights": 200,
        "log flight": 201,
        "read flight": 200,
        "read statement": 200,
    }


def test_member_cannot_change_the_rate_of_their_own_flight(member):
    assert member.correct_flight(member.log_flight().json(), hourlyRateGbp="1").status_code == 403


def test_flight_is_not_found_under_another_syndicate(admin):
    flight = admin.log_flight().json()

    assert Member.create_admin("Dee").correct_flight(flight).status_code == 404


@pytest.mark.parametrize(
    "method_name",
    ["get_syndicate", "list_bookings", "list_flights", "list_charges", "get_statement"],
)
def test_query_count_is_constant(admin, method_name):
    def add_records_and_count_queries(hour):
        member = admin.invite_member("Member")
        member.create_booking(f"{hour}:00", f"{hour}:30")
        member.correct_flight(member.log_flight().json(), meterEnd="102")
        admin.log_flight()
        with CaptureQueriesContext(connection) as queries:
            getattr(admin, method_name)()
        return len(queries)

    assert len({add_records_and_count_queries(hour) for hour in range(10, 13)}) == 1
