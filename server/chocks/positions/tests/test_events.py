import pytest
from asgiref.sync import async_to_sync
from channels.db import database_sync_to_async

from chocks.flyouts.services import remove_member
from chocks.flyouts.tests.factories import FlyOutFactory
from chocks.notifications.serializers import ReadyEventSerializer
from chocks.notifications.sockets import send_event
from chocks.notifications.tests.sockets import open_socket, receive_event
from chocks.positions.tests.requests import (
    LATITUDE_AT_14_NM,
    LATITUDE_AT_16_NM,
    delete_position,
    post_position,
)
from tests.factories import UserFactory

pytestmark = pytest.mark.django_db(transaction=True)


@async_to_sync
async def collect_events(user, *actions):
    """Return the events that the socket of `user` receives while `actions` run."""
    events = []
    async with open_socket(user) as socket:
        for action in actions:
            await database_sync_to_async(action)()
        await database_sync_to_async(send_event)([user.id], ReadyEventSerializer({}))
        while (event := await receive_event(socket)) != {"type": "ready"}:
            events.append(event)
    return events


def test_member_receives_a_position(fly_out, pilot):
    [event] = collect_events(fly_out.organiser, lambda: post_position(pilot, fly_out))

    assert (event["mapId"], event["position"]["latitude"]) == (str(fly_out.id), 51.1)


def test_late_fix_is_not_sent(fly_out, pilot):
    post_position(pilot, fly_out, recordedAt="2027-07-10T12:00:15Z")

    assert collect_events(fly_out.organiser, lambda: post_position(pilot, fly_out)) == []


def test_stopping_removes_the_aircraft_from_other_maps(fly_out, pilot):
    post_position(pilot, fly_out)

    [event] = collect_events(fly_out.organiser, lambda: delete_position(pilot))

    assert event["position"] is None


def test_removed_member_stops_receiving_on_an_open_socket(fly_out, pilot):
    member_id = fly_out.members.get(user=pilot).id

    events = collect_events(
        pilot,
        lambda: remove_member(user=fly_out.organiser, fly_out_id=fly_out.id, member_id=member_id),
        lambda: post_position(fly_out.organiser, fly_out),
    )

    assert events == [{"type": "alertsChanged"}, {"type": "flyOutsChanged"}]


@pytest.mark.parametrize(("viewer_name", "expected_count"), [("operator", 1), ("pilot", 0)])
def test_positions_reach_only_members_who_may_see_the_destination(
    pilot, operator, request, viewer_name, expected_count
):
    fly_out = FlyOutFactory(
        organiser=operator,
        users=[pilot],
        destination__is_private=True,
        destination__operators=[operator],
    )
    viewer = request.getfixturevalue(viewer_name)

    assert len(collect_events(viewer, lambda: post_position(operator, fly_out))) == expected_count


@pytest.mark.parametrize(
    ("viewer_name", "latitude", "expected_count"),
    [
        ("operator", LATITUDE_AT_16_NM, 1),
        ("visitor", LATITUDE_AT_16_NM, 0),
        ("visitor", LATITUDE_AT_14_NM, 1),
    ],
)
def test_inbound_position_recipients(ppr, request, viewer_name, latitude, expected_count):
    viewer = request.getfixturevalue(viewer_name)

    events = collect_events(viewer, lambda: post_position(ppr.pilot, ppr, latitude=latitude))

    assert len(events) == expected_count


def test_observer_receives_no_inbound_position(ppr):
    assert collect_events(UserFactory(), lambda: post_position(ppr.pilot, ppr)) == []


def test_aircraft_that_flies_out_of_range_leaves_a_visitors_map(ppr, pilot, visitor):
    post_position(pilot, ppr, latitude=LATITUDE_AT_14_NM, recordedAt="2027-07-10T11:59:00Z")

    [event] = collect_events(visitor, lambda: post_position(pilot, ppr, latitude=LATITUDE_AT_16_NM))

    assert event["position"] is None
