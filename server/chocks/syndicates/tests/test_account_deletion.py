from chocks.syndicates.models import Syndicate


def test_aircraft_hours_stay(admin, member):
    member.log_flight()

    member.delete_account()

    syndicate = admin.get_syndicate()
    assert (syndicate["engineHours"], syndicate["airframeHours"]) == ("801.20", "5001.20")


def test_flight_and_correction_lose_the_name(admin, member):
    member.correct_flight(member.log_flight().json(), meterEnd="101.3")

    member.delete_account()

    [flight] = admin.list_flights()
    assert (flight["pilot"], flight["billing"]["corrections"][0]["author"]) == (None, None)


def test_past_booking_loses_its_name_and_note(admin, member, time_machine):
    member.create_booking(startsAt="2027-01-08T09:00Z", endsAt="2027-01-08T09:30Z", note="To Mum")
    time_machine.move_to("2027-01-08T09:45Z")

    member.delete_account()

    [booking] = admin.list_bookings()
    assert (booking["member"], booking["note"]) == (None, "")


def test_maintenance_block_stays(admin, member):
    admin.create_booking(kind="maintenance")

    admin.delete_account()

    assert [booking["kind"] for booking in member.list_bookings()] == ["maintenance"]


def test_earliest_member_succeeds_the_last_admin(admin, member):
    admin.invite_member("Dee")

    admin.delete_account()

    roles = {entry["name"]: entry["role"] for entry in member.get_syndicate()["members"]}
    assert roles == {"Ben": "admin", "Dee": "member"}


def test_syndicate_is_deleted_with_its_only_user(admin):
    admin.log_flight()

    admin.delete_account()

    assert Syndicate.objects.count() == 0


def test_former_member_keeps_charges_after_the_last_member_is_deleted(admin, member):
    member.log_flight()
    member.remove_member(member)

    admin.delete_account()

    assert len(member.list_charges()) == 1
