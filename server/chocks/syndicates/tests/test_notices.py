import pytest

from chocks.notifications.models import OutboxEmail


def list_alert_bodies(member):
    return [alert["body"] for alert in member.client.get("/api/v1/alerts").json()["results"]]


def test_member_is_alerted_when_an_admin_moves_their_booking(admin, member):
    admin.move_booking(member.create_booking("10:00", "12:00").json(), "14:00", "15:00")

    assert list_alert_bodies(member) == [
        "An admin moved your booking to Sat 9 Jan, 14:00 – 15:00 UK time.\n"
        "It was Sat 9 Jan, 10:00 – 12:00."
    ]


def test_cancellation_gives_uk_summer_time(admin, member):
    booking = member.create_booking(startsAt="2027-07-10T09:00Z", endsAt="2027-07-10T23:30Z")

    admin.cancel_booking(booking.json())

    assert list_alert_bodies(member) == [
        "An admin cancelled your booking for Sat 10 Jul, 10:00 – Sun 11 Jul, 00:30 UK time."
    ]


def test_booking_alert_targets_the_uk_day_of_its_start(admin, member):
    booking = member.create_booking(startsAt="2027-07-10T23:30Z", endsAt="2027-07-11T09:00Z")

    admin.cancel_booking(booking.json())

    assert member.client.get("/api/v1/alerts").json()["results"][0]["targetDate"] == "2027-07-11"


def test_notice_is_also_emailed(admin, member):
    admin.cancel_booking(member.create_booking().json())

    email = OutboxEmail.objects.get()
    assert (email.recipient, email.subject) == (member.user.email, "G-TEST booking cancelled")


def test_unchanged_period_sends_nothing(admin, member):
    admin.move_booking(member.create_booking("10:00", "12:00").json(), "10:00", "12:00")

    assert list_alert_bodies(member) == []


def test_members_own_changes_send_nothing(member):
    member.cancel_booking(
        member.move_booking(member.create_booking().json(), "14:00", "15:00").json()
    )
    member.void_flight(member.correct_flight(member.log_flight().json(), meterEnd="102").json())
    member.remove_member(member)

    assert list_alert_bodies(member) == []


@pytest.mark.parametrize(
    ("values", "expected_cost"),
    [({"meterEnd": "101.3"}, "£155.00"), ({"fuelPaidGbp": "200"}, "a £20.00 credit")],
)
def test_pilot_is_alerted_to_a_corrected_cost(admin, member, values, expected_cost):
    admin.correct_flight(member.log_flight().json(), **values)

    assert list_alert_bodies(member) == [
        f"An admin corrected your flight of Fri 8 Jan from £140.00 to {expected_cost}."
    ]


def test_repeated_removal_of_a_flight_alerts_its_pilot_once(admin, member):
    flight = member.log_flight().json()

    admin.void_flight(flight)
    admin.void_flight(flight)

    assert len(list_alert_bodies(member)) == 1


def test_syndicate_name_is_escaped_in_the_removal_email(admin, member):
    admin.update_settings(name="<b>Group")

    admin.remove_member(member)

    assert "Removed from &lt;b&gt;Group" in OutboxEmail.objects.get().html_body
