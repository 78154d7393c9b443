"""Flies each demo aircraft to its destination repeatedly, through the services that phones use."""

import asyncio
import logging
from contextlib import suppress
from datetime import datetime, timedelta
from math import cos, radians, sin

from channels.db import database_sync_to_async
from django.utils import timezone

from chocks.airfields.models import Airfield
from chocks.core.uk_time import get_uk_today
from chocks.positions.services import Fix, SharingEndedError, share_for_ppr, share_with_fly_out
from chocks.ppr.models import Ppr
from dev.demo import flyouts
from dev.demo.airfields import get_demo_airfield
from dev.demo.flyouts import DemoAircraft

TICK_INTERVAL_SECONDS = 5
# Each run restarts at this distance, so that markers do not cover the destination.
FINAL_DISTANCE_NM = 5
NM_PER_DEGREE = 60

logger = logging.getLogger(__name__)


def compute_remaining_nm(aircraft: DemoAircraft, now: datetime) -> float:
    flown_nm = now.timestamp() / 3600 * aircraft.speed_kt
    return aircraft.distance_nm - flown_nm % (aircraft.distance_nm - FINAL_DISTANCE_NM)


def compute_fix(aircraft: DemoAircraft, destination: Airfield, now: datetime) -> Fix:
    arc_deg = compute_remaining_nm(aircraft, now) / NM_PER_DEGREE
    bearing = radians(aircraft.bearing_deg)
    east_deg = arc_deg * sin(bearing) / cos(radians(destination.latitude))
    variation = sin(now.timestamp() / 20 + aircraft.bearing_deg)
    return {
        "latitude": destination.latitude + arc_deg * cos(bearing),
        "longitude": destination.longitude + east_deg,
        "altitude_ft": aircraft.altitude_ft + round(60 * variation),
        "speed_kt": aircraft.speed_kt - round(2 * variation),
        "track_deg": (aircraft.bearing_deg + 180) % 360,
        "recorded_at": now - aircraft.delay,
    }


def move_aircraft() -> None:
    """An aircraft stops if a user has removed it from the Fly-Out or marked it as landed."""
    now = timezone.now()
    destination = get_demo_airfield(flyouts.DESTINATION_ICAO)
    for aircraft in flyouts.FLY_OUT_AIRCRAFT:
        user, fix = flyouts.get_aircraft_user(aircraft), compute_fix(aircraft, destination, now)
        with suppress(SharingEndedError):
            share_with_fly_out(user=user, fly_out_id=flyouts.FLY_OUT_ID, fix=fix)
    for aircraft in flyouts.INBOUND_AIRCRAFT:
        user, fix = flyouts.get_aircraft_user(aircraft), compute_fix(aircraft, destination, now)
        ppr_id = flyouts.get_ppr_id(aircraft.registration)
        eta = now + timedelta(hours=compute_remaining_nm(aircraft, now) / aircraft.speed_kt)
        with suppress(SharingEndedError):
            share_for_ppr(user=user, ppr_id=ppr_id, fix=fix)
            Ppr.objects.filter(id=ppr_id).update(eta=flyouts.limit_to_today(eta))


async def run_demo_traffic() -> None:
    loaded_date = None
    while True:
        try:
            if loaded_date != (today := get_uk_today()):
                loaded_date = today
                await database_sync_to_async(flyouts.load_demo_data)()
            await database_sync_to_async(move_aircraft)()
        except Exception:
            logger.exception("Moving the demo aircraft failed.")
        await asyncio.sleep(TICK_INTERVAL_SECONDS)
