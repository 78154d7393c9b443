from uuid import uuid4

import pytest
from django.db import IntegrityError

from chocks.syndicates.models import Booking
from chocks.syndicates.tests.members import Member


@pytest.mark.parametrize(
    ("start", "end"),
    [("11:00", "13:00"), ("09:00", "10:01"), ("10:30", "11:00"), ("09:00", "13:00")],
)
def test_overlap_is_refused(admin, member, start, end):
    admin.create_booking("10:00", "12:00")

    response = member.create_booking(start, end)

    assert (response.status_code, response.json()["message"]) == (409, "slot taken")


@pytest.mark.parametrize(("start", "end"), [("12:00", "13:00"), ("09:00", "10:00")])
def test_back_to_back_booking_is_accepted(admin, member, start, end):
    admin.create_booking("10:00", "12:00")

    assert member.create_booking(start, end).status_code == 201


def test_another_syndicate_can_book_the_same_time(admin):
    admin.create_booking()

    assert Member.create_admin("Dee").create_booking().status_code == 201


def test_database_refuses_an_overlap(admin):
    admin.create_booking()
    duplicate = Booking.objects.get()
    duplicate.id = uuid4()

    with pytest.raises(IntegrityError, match="bookings_do_not_overlap"):
        duplicate.save()


def test_maintenance_over_several_days_blocks_a_day_within_it(admin, member):
    admin.create_booking(
        kind="maintenance", startsAt="2027-01-08T17:00Z", endsAt="2027-01-11T17:00Z"
    )

    assert member.create_booking().status_code == 409


def test_repeated_create_makes_one_booking(member):
    booking = member.create_booking().json()

    response = member.create_booking(id=booking["id"])

    assert (response.status_code, len(member.list_bookings())) == (201, 1)


def test_id_of_another_members_booking_is_refused(admin, member):
    booking = admin.create_booking().json()

    assert member.create_booking("14:00", "15:00", id=booking["id"]).status_code == 400


@pytest.mark.parametrize(
    ("starts_at", "ends_at", "expected_field"),
    [
        ("2027-01-09T10:00Z", "2027-01-09T10:00Z", "endsAt"),
        ("2027-01-07T10:00Z", "2027-01-07T11:00Z", "endsAt"),
        ("2027-01-09T10:00Z", "2027-06-09T10:00Z", "endsAt"),
        ("2030-01-09T10:00Z", "2030-01-09T11:00Z", "startsAt"),
    ],
)
def test_invalid_period_names_its_field(member, starts_at, ends_at, expected_field):
    error = member.create_booking(startsAt=starts_at, endsAt=ends_at).json()

    assert list(error["fields"]) == [expected_field]


def test_booking_can_move_across_its_own_slot(member):
    booking = member.create_booking("10:00", "12:00").json()

    moved = member.move_booking(booking, "11:00", "13:00").json()

    assert moved["startsAt"] == "2027-01-09T11:00:00Z"


def test_move_onto_another_booking_is_refused(admin, member):
    admin.create_booking("13:00", "14:00")
    booking = member.create_booking("10:00", "12:00").json()

    assert member.move_booking(booking, "12:00", "13:30").status_code == 409


def test_booking_moved_by_an_admin_keeps_its_member(admin, member):
    booking = member.create_booking().json()

    assert admin.move_booking(booking, "14:00", "15:00").json()["member"]["name"] == "Ben"


def test_cancelling_frees_the_slot(admin, member):
    member.cancel_booking(member.create_booking().json())

    assert admin.create_booking().status_code == 201


def test_list_includes_a_booking_that_spans_the_period(member):
    member.create_booking(startsAt="2027-01-30T10:00Z", endsAt="2027-02-03T10:00Z")

    assert len(member.list_bookings("2027-02-01T00:00Z", "2027-02-02T00:00Z")) == 1


def test_upcoming_lists_only_the_users_own_flying(admin, member):
    member.create_booking("08:00", "09:00")
    admin.create_booking("09:00", "10:00", kind="maintenance")
    admin.create_booking("10:00", "11:00", note="Local")

    upcoming = admin.client.get("/api/v1/bookings/upcoming").json()["results"]

    assert [booking["note"] for booking in upcoming] == ["Local"]


@pytest.mark.parametrize(
    ("starts_at", "expected_status"),
    [("2027-03-28T02:00+01:00", 201), ("2027-03-28T00:59+00:00", 409)],
)
def test_skipped_hour_in_march_has_no_length(admin, member, starts_at, expected_status):
    admin.create_booking(startsAt="2027-03-27T22:00+00:00", endsAt="2027-03-28T01:00+00:00")

    response = member.create_booking(startsAt=starts_at, endsAt="2027-03-28T09:00+01:00")

    assert response.status_code == expected_status


@pytest.mark.parametrize(
    ("starts_at", "expected_status"),
    [("2027-10-31T01:15+00:00", 201), ("2027-10-31T01:15+01:00", 409)],
)
def test_repeated_hour_in_october_is_two_slots(admin, member, starts_at, expected_status):
    admin.create_booking(startsAt="2027-10-30T22:00+01:00", endsAt="2027-10-31T01:45+01:00")

    response = member.create_booking(startsAt=starts_at, endsAt="2027-10-31T09:00+00:00")

    assert response.status_code == expected_status
