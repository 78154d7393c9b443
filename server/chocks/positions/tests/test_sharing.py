from functools import partial

import pytest

from chocks.accounts.services import delete_account
from chocks.flyouts.tests.factories import FlyOutFactory
from chocks.positions.models import Position
from chocks.positions.tasks import delete_expired_positions
from chocks.positions.tests.requests import (
    delete_position,
    get_positions,
    list_latitudes,
    post_position,
)
from chocks.ppr.tests.factories import PprFactory
from tests.concurrency import run_concurrently
from tests.factories import UserFactory


def test_member_sees_anothers_position(fly_out, pilot):
    post_position(pilot, fly_out)

    assert get_positions(fly_out.organiser, fly_out).json() == [
        {
            "aircraftId": str(fly_out.members.get(user=pilot).id),
            "latitude": 51.1,
            "longitude": -1,
            "altitudeFt": 2500,
            "speedKt": 95,
            "trackDeg": 180,
            "recordedAt": "2027-07-10T12:00:00Z",
        }
    ]


def test_non_member_cannot_read_positions(fly_out):
    assert get_positions(UserFactory(), fly_out).status_code == 404


@pytest.mark.parametrize("context_name", ["fly_out", "ppr"])
def test_unrelated_user_cannot_share(db, request, context_name):
    assert post_position(UserFactory(), request.getfixturevalue(context_name)).status_code == 409


def test_member_who_may_not_see_the_destination_cannot_share(pilot):
    fly_out = FlyOutFactory(users=[pilot], destination__is_private=True)

    assert post_position(pilot, fly_out).status_code == 409


@pytest.mark.parametrize(("time", "expected_latitude"), [("12:00:15", 52), ("11:59:45", 51.1)])
def test_only_a_newer_fix_replaces_a_position(fly_out, pilot, time, expected_latitude):
    post_position(pilot, fly_out)
    post_position(pilot, fly_out, latitude=52, recordedAt=f"2027-07-10T{time}Z")

    assert list_latitudes(pilot, fly_out) == [expected_latitude]


@pytest.mark.django_db(transaction=True)
def test_newest_of_simultaneous_first_fixes_is_kept(fly_out, pilot):
    run_concurrently(
        [
            partial(
                post_position,
                pilot,
                fly_out,
                latitude=index,
                recordedAt=f"2027-07-10T12:00:0{index}Z",
            )
            for index in range(6)
        ]
    )

    assert list_latitudes(pilot, fly_out) == [5]


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("latitude", 91),
        ("longitude", "NaN"),
        ("speedKt", -1),
        ("altitudeFt", 10**12),
        ("recordedAt", "2027-07-10T12:03:00Z"),
        ("recordedAt", "2027-07-10T11:44:00Z"),
    ],
)
def test_implausible_fix_is_refused(fly_out, pilot, field, value):
    assert list(post_position(pilot, fly_out, **{field: value}).json()["fields"]) == [field]


@pytest.mark.parametrize(
    ("now", "expected_status"),
    [("2027-07-09T22:59Z", 409), ("2027-07-10T22:59Z", 204), ("2027-07-10T23:00Z", 409)],
)
def test_sharing_is_limited_to_the_uk_day(fly_out, pilot, time_machine, now, expected_status):
    time_machine.move_to(now)

    assert post_position(pilot, fly_out, recordedAt=now).status_code == expected_status


@pytest.mark.parametrize(
    "values",
    [
        {"status": "pending"},
        {"status": "cancelled"},
        {"status": "confirmed", "eta": "2027-07-11T12:00Z"},
        {"status": "confirmed", "landed_at": "2027-07-10T11:59Z"},
    ],
)
def test_sharing_requires_a_ppr_that_is_inbound_today(pilot, values):
    assert post_position(pilot, PprFactory(pilot=pilot, **values)).json()["code"] == "sharing_ended"


def test_sharing_for_a_ppr_removes_the_position_from_a_fly_out(fly_out, ppr, pilot):
    post_position(pilot, fly_out)
    post_position(pilot, ppr, recordedAt="2027-07-10T12:00:15Z")

    assert list_latitudes(pilot, fly_out) == []


def test_stopping_deletes_only_the_users_position(fly_out, pilot):
    post_position(pilot, fly_out)
    post_position(fly_out.organiser, fly_out, latitude=52)
    delete_position(pilot)

    assert list_latitudes(pilot, fly_out) == [52]


@pytest.mark.parametrize("context_name", ["fly_out", "ppr"])
def test_account_deletion_deletes_the_position(pilot, request, context_name):
    assert post_position(pilot, request.getfixturevalue(context_name)).status_code == 204
    delete_account(pilot)

    assert not Position.objects.exists()


@pytest.mark.parametrize(
    ("context_name", "map_name"), [("fly_out", "fly_out"), ("ppr", "airfield")]
)
def test_expired_position_is_hidden_before_its_deletion(
    pilot, request, time_machine, context_name, map_name
):
    assert post_position(pilot, request.getfixturevalue(context_name)).status_code == 204
    time_machine.move_to("2027-07-10T12:15Z")

    assert list_latitudes(pilot, request.getfixturevalue(map_name)) == []


@pytest.mark.parametrize(("time", "expected_count"), [("12:14", 1), ("12:15", 0)])
def test_position_is_deleted_after_15_minutes(ppr, pilot, time_machine, time, expected_count):
    post_position(pilot, ppr)
    time_machine.move_to(f"2027-07-10T{time}Z")

    delete_expired_positions()

    assert Position.objects.count() == expected_count


@pytest.mark.parametrize("member_count", [1, 10])
def test_report_query_count(pilot, django_assert_num_queries, member_count):
    fly_out = FlyOutFactory(organiser=pilot, users=UserFactory.create_batch(member_count))
    post_position(pilot, fly_out)

    with django_assert_num_queries(3):
        post_position(pilot, fly_out, recordedAt="2027-07-10T12:00:15Z")
