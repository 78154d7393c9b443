"""Today's confirmed PPRs at an airfield, and what each user may see of them."""

from dataclasses import dataclass
from datetime import date, datetime
from uuid import UUID

from django.db import models

from chocks.accounts.models import User
from chocks.airfields.models import Airfield
from chocks.core.geo import compute_distance_nm
from chocks.core.uk_time import get_uk_today
from chocks.positions.models import Position
from chocks.ppr.models import Ppr, PprQuerySet

VISITOR_RADIUS_NM = 15


class InboundRole(models.TextChoices):
    OPERATOR = "operator"
    # A pilot who has a confirmed PPR at the airfield today.
    VISITOR = "visitor"
    OBSERVER = "observer"


@dataclass(frozen=True)
class Arrival:
    id: UUID
    eta: datetime
    landed_at: datetime | None
    aircraft_type: str
    is_own: bool
    registration: str | None
    details: Ppr | None


@dataclass(frozen=True)
class InboundSchedule:
    date: date
    role: InboundRole
    arrivals: list[Arrival]


def list_inbound_pprs(airfield: Airfield) -> PprQuerySet:
    return Ppr.objects.filter_inbound_on(get_uk_today()).filter(airfield=airfield)


def get_inbound_role(user: User, airfield: Airfield) -> InboundRole:
    if airfield.operators.contains(user):
        return InboundRole.OPERATOR
    has_ppr = list_inbound_pprs(airfield).filter(pilot=user).exists()
    return InboundRole.VISITOR if has_ppr else InboundRole.OBSERVER


def is_visible_to_visitors(position: Position, airfield: Airfield) -> bool:
    return compute_distance_nm(position, airfield) <= VISITOR_RADIUS_NM


def get_inbound_schedule(user: User, airfield: Airfield) -> InboundSchedule:
    role = get_inbound_role(user, airfield)
    arrivals = [
        Arrival(
            id=ppr.id,
            eta=ppr.eta,
            landed_at=ppr.landed_at,
            aircraft_type=ppr.aircraft_type,
            is_own=ppr.pilot_id == user.id,
            registration=None if role == InboundRole.OBSERVER else ppr.registration,
            details=ppr if role == InboundRole.OPERATOR else None,
        )
        for ppr in list_inbound_pprs(airfield)
    ]
    return InboundSchedule(get_uk_today(), role, arrivals)


def list_inbound_positions(user: User, airfield: Airfield) -> list[Position]:
    role = get_inbound_role(user, airfield)
    if role == InboundRole.OBSERVER:
        return []
    pprs = list_inbound_pprs(airfield).filter(landed_at=None)
    return [
        position
        for position in Position.objects.filter_unexpired().filter(ppr__in=pprs)
        if role == InboundRole.OPERATOR
        or position.user_id == user.id
        or is_visible_to_visitors(position, airfield)
    ]
