"""Who receives a position. It is read for every fix, so a loss of access applies at once."""

from dataclasses import dataclass
from uuid import UUID

from chocks.airfields.models import Airfield
from chocks.airfields.selectors import filter_airfield_viewers
from chocks.flyouts.models import FlyOut
from chocks.flyouts.selectors import list_member_user_ids
from chocks.notifications.sockets import send_event
from chocks.positions.inbound import is_visible_to_visitors, list_inbound_pprs
from chocks.positions.models import Position
from chocks.positions.serializers import PositionEventSerializer


@dataclass(frozen=True)
class Audience:
    map_id: UUID
    user_ids: set[UUID]

    def send_position(self, position: Position) -> None:
        self.send_update(position.aircraft_id, position)

    def send_removal(self, position: Position) -> None:
        self.send_update(position.aircraft_id, None)

    def send_update(self, aircraft_id: UUID | None, position: Position | None) -> None:
        values = {"map_id": self.map_id, "aircraft_id": aircraft_id, "position": position}
        send_event(self.user_ids, PositionEventSerializer(values))


def get_fly_out_audience(fly_out: FlyOut) -> Audience:
    user_ids = filter_airfield_viewers(fly_out.destination, list_member_user_ids(fly_out))
    return Audience(fly_out.id, user_ids)


def get_inbound_audience(airfield: Airfield, position: Position) -> Audience:
    user_ids = {position.user_id, *airfield.operators.values_list("id", flat=True)}
    if is_visible_to_visitors(position, airfield):
        pilot_ids = list_inbound_pprs(airfield).values_list("pilot_id", flat=True)
        user_ids.update(filter(None, pilot_ids))
    return Audience(airfield.id, filter_airfield_viewers(airfield, user_ids))


def get_audience(position: Position) -> Audience:
    if position.member:
        return get_fly_out_audience(position.member.fly_out)
    assert position.ppr, "The position_has_one_aircraft constraint requires a member or a PPR."
    return get_inbound_audience(position.ppr.airfield, position)
