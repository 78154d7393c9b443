from uuid import uuid4

import pytest

from chocks.airfields.tests.factories import AirfieldFactory
from chocks.flyouts import services
from chocks.flyouts.models import FlyOut
from chocks.flyouts.tasks import delete_past_fly_outs
from chocks.flyouts.tests.factories import FlyOutFactory
from tests.factories import UserFactory

pytestmark = pytest.mark.django_db

URL = "/api/v1/fly-outs"


def build_body(destination=None, **values):
    return {
        "id": str(uuid4()),
        "destinationId": str((destination or AirfieldFactory()).id),
        "date": "2027-07-11",
        "note": "",
        "registration": "G-ABCD",
        **values,
    }


def test_creator_is_the_organiser_and_first_member(pilot, pilot_client):
    fly_out = pilot_client.post(URL, build_body()).json()

    [member] = fly_out["members"]
    assert fly_out["organiserId"] == member["userId"] == str(pilot.id)


def test_invite_code_has_six_characters(pilot_client):
    assert len(pilot_client.post(URL, build_body()).json()["inviteCode"]) == 6


def test_repeated_creation_returns_the_same_fly_out(pilot_client):
    body = build_body()

    assert pilot_client.post(URL, body).json() == pilot_client.post(URL, body).json()


def test_id_of_another_users_fly_out_is_refused(pilot_client):
    assert pilot_client.post(URL, build_body(id=str(FlyOutFactory().id))).status_code == 404


@pytest.mark.parametrize("date", ["2027-07-09", "2028-07-10"])
def test_date_outside_the_coming_year_is_refused(pilot_client, date):
    assert list(pilot_client.post(URL, build_body(date=date)).json()["fields"]) == ["date"]


def test_hidden_airfield_cannot_be_the_destination(pilot_client):
    assert pilot_client.post(URL, build_body(AirfieldFactory(is_private=True))).status_code == 404


def test_fly_outs_per_user_are_limited(pilot, pilot_client, monkeypatch):
    monkeypatch.setattr(services, "MAX_FLY_OUTS_PER_USER", 1)
    FlyOutFactory(organiser=pilot)

    assert pilot_client.post(URL, build_body()).json()["code"] == "too_many_fly_outs"


def test_list_holds_only_the_users_upcoming_fly_outs(pilot, pilot_client):
    upcoming = FlyOutFactory(users=[pilot])
    FlyOutFactory(users=[pilot], date="2027-07-09")
    FlyOutFactory()

    assert [fly_out["id"] for fly_out in pilot_client.get(URL).json()] == [str(upcoming.id)]


@pytest.mark.parametrize("count", [1, 5])
def test_list_query_count(pilot, pilot_client, django_assert_num_queries, count):
    FlyOutFactory.create_batch(count, users=[pilot, *UserFactory.create_batch(count)])

    with django_assert_num_queries(4):
        pilot_client.get(URL)


def test_organiser_changes_the_date(pilot, pilot_client):
    fly_out = FlyOutFactory(organiser=pilot)

    assert pilot_client.put(f"{URL}/{fly_out.id}", build_body()).json()["date"] == "2027-07-11"


def test_destination_cannot_change_to_one_that_a_member_may_not_see(pilot, pilot_client):
    fly_out = FlyOutFactory(organiser=pilot, users=[UserFactory()])
    body = build_body(AirfieldFactory(is_private=True, operators=[pilot]))

    assert pilot_client.put(f"{URL}/{fly_out.id}", body).json()["code"] == "private_destination"


def test_organiser_cancels(pilot, pilot_client):
    pilot_client.delete(f"{URL}/{FlyOutFactory(organiser=pilot).id}")

    assert not FlyOut.objects.exists()


@pytest.mark.parametrize("method", ["put", "delete"])
@pytest.mark.parametrize(("is_member", "expected_status"), [(True, 403), (False, 404)])
def test_only_the_organiser_edits_or_cancels(
    pilot, pilot_client, method, is_member, expected_status
):
    fly_out = FlyOutFactory(users=[pilot] if is_member else [])

    response = getattr(pilot_client, method)(f"{URL}/{fly_out.id}", build_body())

    assert response.status_code == expected_status


def test_past_fly_outs_are_deleted():
    todays = FlyOutFactory()
    FlyOutFactory(date="2027-07-09")

    delete_past_fly_outs()

    assert list(FlyOut.objects.all()) == [todays]
