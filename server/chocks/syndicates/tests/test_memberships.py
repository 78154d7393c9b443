import pytest

from chocks.syndicates import memberships
from chocks.syndicates.models import Syndicate


def test_creator_is_the_admin(admin):
    assert admin.get_syndicate()["role"] == "admin"


def test_repeated_create_makes_one_syndicate(admin):
    response = admin.create_syndicate(id=admin.syndicate_id)

    assert (response.status_code, Syndicate.objects.count()) == (201, 1)


def test_check_hours_require_airframe_hours(admin):
    error = admin.update_settings(openingAirframeHours=None).json()

    assert list(error["fields"]) == ["openingAirframeHours"]


def test_code_is_accepted_as_typed(admin, non_member):
    code = admin.get_syndicate()["inviteCode"].lower()

    assert non_member.join_syndicate(f" {code[:4]}-{code[4:]} ").json()["role"] == "member"


def test_joining_again_keeps_the_role(admin):
    assert admin.join_syndicate(admin.get_syndicate()["inviteCode"]).json()["role"] == "admin"


@pytest.mark.parametrize("method", ["post", "delete"])
def test_replaced_or_revoked_code_is_refused(admin, non_member, method):
    code = admin.get_syndicate()["inviteCode"]

    getattr(admin.client, method)(f"{admin.url}/invite-code")

    assert non_member.join_syndicate(code).json()["code"] == "invalid_invite_code"


def test_repeated_wrong_codes_are_throttled(non_member):
    statuses = [non_member.join_syndicate("WRONG").status_code for _ in range(21)]

    assert statuses == [404] * 20 + [429]


def test_code_is_hidden_from_members(member):
    assert member.get_syndicate()["inviteCode"] is None


def test_removed_member_cannot_rejoin_with_the_old_code(admin, member):
    code = admin.get_syndicate()["inviteCode"]

    admin.remove_member(member)

    assert member.join_syndicate(code).status_code == 404


def test_full_syndicate_refuses_a_new_member(admin, non_member, monkeypatch):
    monkeypatch.setattr(memberships, "MAX_MEMBER_COUNT", 1)

    response = non_member.join_syndicate(admin.get_syndicate()["inviteCode"])

    assert response.json()["code"] == "syndicate_full"


def test_create_beyond_the_membership_limit_stores_nothing(admin, monkeypatch):
    monkeypatch.setattr(memberships, "MAX_SYNDICATES_PER_USER", 1)

    error = admin.create_syndicate().json()

    assert (error["code"], Syndicate.objects.count()) == ("too_many_syndicates", 1)


def test_last_admin_cannot_be_demoted(admin):
    error = admin.change_role(admin, "member").json()

    assert (error["code"], admin.get_syndicate()["role"]) == ("last_admin", "admin")


def test_last_admin_cannot_leave_other_members(admin, member):
    assert admin.remove_member(admin).json()["code"] == "last_admin"


def test_admin_can_leave_after_promoting_a_member(admin, member):
    admin.change_role(member, "admin")

    assert admin.remove_member(admin).status_code == 204


def test_nobody_joins_after_the_last_member_leaves(admin, non_member):
    code = admin.get_syndicate()["inviteCode"]

    admin.remove_member(admin)

    assert non_member.join_syndicate(code).status_code == 404


def test_leaving_releases_coming_bookings(admin, member):
    member.create_booking()

    member.remove_member(member)

    assert admin.list_bookings() == []


def test_leaving_keeps_a_booking_in_progress(admin, member):
    member.create_booking(startsAt="2027-01-08T08:00Z")

    member.remove_member(member)

    assert len(admin.list_bookings()) == 1


def test_leaving_keeps_the_aircraft_hours(admin, member):
    member.log_flight()

    member.remove_member(member)

    assert admin.get_syndicate()["engineHours"] == "801.20"


def test_former_member_keeps_their_charges(member):
    member.log_flight()

    member.remove_member(member)

    assert [charge["costGbp"] for charge in member.list_charges()] == ["140.00"]
