import pytest

from chocks.accounts.services import delete_account
from chocks.flyouts import services
from chocks.flyouts.models import FlyOut
from chocks.flyouts.tests.factories import FlyOutFactory
from tests.clients import create_client
from tests.factories import UserFactory

URL = "/api/v1/fly-outs"


@pytest.fixture
def fly_out(pilot):
    return FlyOutFactory(invite_code="ABC234", users=[pilot])


def join_fly_out(user, invite_code="ABC234"):
    body = {"inviteCode": invite_code, "registration": "G-JOIN"}
    return create_client(user).post(f"{URL}/join", body)


def remove_member(fly_out, *, actor, user):
    member = fly_out.members.get(user=user)
    return create_client(actor).delete(f"{URL}/{fly_out.id}/members/{member.id}")


def list_fly_outs(user):
    return create_client(user).get(URL).json()


def test_code_is_accepted_as_people_type_it(fly_out):
    members = join_fly_out(UserFactory(), " abc 234").json()["members"]

    assert members[-1]["registration"] == "G-JOIN"


def test_joining_twice_adds_no_member(fly_out, pilot):
    assert len(join_fly_out(pilot).json()["members"]) == 2


def test_members_contact_details_are_not_exposed(fly_out, pilot):
    assert set(list_fly_outs(pilot)[0]["members"][0]) == {"id", "userId", "name", "registration"}


def test_code_of_a_past_fly_out_is_invalid(pilot):
    FlyOutFactory(invite_code="ABC234", date="2027-07-09")

    assert join_fly_out(pilot).json()["code"] == "invalid_invite_code"


def test_guessing_is_throttled(fly_out):
    user = UserFactory()
    for _ in range(20):
        join_fly_out(user, "ZZZZZZ")

    assert join_fly_out(user).status_code == 429


def test_full_fly_out_is_refused(fly_out, monkeypatch):
    monkeypatch.setattr(services, "MAX_MEMBER_COUNT", 2)

    assert join_fly_out(UserFactory()).json()["code"] == "fly_out_full"


def test_joining_requires_access_to_a_private_destination(pilot):
    FlyOutFactory(invite_code="ABC234", destination__is_private=True)

    assert join_fly_out(pilot).json()["code"] == "private_destination"


def test_fly_out_is_hidden_from_a_member_who_may_not_see_its_destination(pilot):
    FlyOutFactory(users=[pilot], destination__is_private=True)

    assert list_fly_outs(pilot) == []


def test_member_changes_only_their_own_aircraft(fly_out, pilot_client):
    response = pilot_client.put(f"{URL}/{fly_out.id}/aircraft", {"registration": "G-SWAP"})

    assert [member["registration"] for member in response.json()["members"]] == ["", "G-SWAP"]


def test_member_leaves(fly_out, pilot):
    remove_member(fly_out, actor=pilot, user=pilot)

    assert list_fly_outs(pilot) == []


def test_member_cannot_remove_another(fly_out, pilot):
    assert remove_member(fly_out, actor=pilot, user=fly_out.organiser).status_code == 403


def test_removed_member_cannot_rejoin_with_the_old_code(fly_out, pilot):
    remove_member(fly_out, actor=fly_out.organiser, user=pilot)

    assert join_fly_out(pilot).json()["code"] == "invalid_invite_code"


def test_earliest_member_succeeds_an_organiser_who_leaves(fly_out, pilot):
    join_fly_out(UserFactory())
    remove_member(fly_out, actor=fly_out.organiser, user=fly_out.organiser)

    assert list_fly_outs(pilot)[0]["organiserId"] == str(pilot.id)


def test_fly_out_outlasts_its_organisers_account(fly_out, pilot):
    delete_account(fly_out.organiser)

    assert [member["userId"] for member in list_fly_outs(pilot)[0]["members"]] == [str(pilot.id)]


def test_fly_out_is_deleted_with_its_only_members_account(pilot):
    FlyOutFactory(organiser=pilot)
    delete_account(pilot)

    assert not FlyOut.objects.exists()
