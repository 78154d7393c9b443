import pytest

from chocks.flyouts.tests.factories import FlyOutFactory
from chocks.notifications.models import Alert
from tests.clients import create_client
from tests.factories import UserFactory


@pytest.fixture
def fly_out(pilot):
    return FlyOutFactory(users=[pilot], destination__name="Sandown")


def edit_fly_out(fly_out, **values):
    body = {"destinationId": fly_out.destination_id, "date": fly_out.date, "note": "", **values}
    response = create_client(fly_out.organiser).put(f"/api/v1/fly-outs/{fly_out.id}", body)
    assert response.status_code == 200


def cancel_fly_out(fly_out):
    response = create_client(fly_out.organiser).delete(f"/api/v1/fly-outs/{fly_out.id}")
    assert response.status_code == 204


def list_alerts():
    return [(alert.user, alert.body.splitlines()[0]) for alert in Alert.objects.all()]


def test_cancellation_alerts_the_other_members(fly_out, pilot):
    cancel_fly_out(fly_out)

    assert list_alerts() == [(pilot, "The trip to Sandown on Sat 10 Jul is off.")]


def test_new_date_alerts_the_other_members(fly_out, pilot):
    edit_fly_out(fly_out, date="2027-07-11")

    assert list_alerts() == [(pilot, "It’s now Sandown on Sun 11 Jul, not Sandown on Sat 10 Jul.")]


def test_new_note_sends_nothing(fly_out):
    edit_fly_out(fly_out, note="Lunch at one")

    assert list_alerts() == []


def test_removed_member_is_alerted(fly_out, pilot):
    member = fly_out.members.get(user=pilot)

    create_client(fly_out.organiser).delete(f"/api/v1/fly-outs/{fly_out.id}/members/{member.id}")

    assert list_alerts() == [
        (pilot, "The organiser removed you from the trip to Sandown on Sat 10 Jul.")
    ]


def test_private_destination_is_not_named_to_a_member_without_access(pilot):
    operator = UserFactory()
    fly_out = FlyOutFactory(
        organiser=operator,
        users=[pilot],
        destination__is_private=True,
        destination__operators=[operator],
    )

    cancel_fly_out(fly_out)

    assert list_alerts() == []
