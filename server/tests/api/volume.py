"""Lengthens every list of `scenario` by copying its records."""

from copy import copy
from datetime import timedelta
from uuid import uuid4

from chocks.airfields.models import AccessRequest, Airfield, Favourite, Runway
from chocks.contributions.models import AircraftType, Contribution
from chocks.events.models import Event
from chocks.flyouts.models import FlyOut, Member
from chocks.fuel_prices.models import FuelPrice
from chocks.hospitality.models import Venue
from chocks.logbook.serializers import MAX_BATCH_SIZE
from chocks.logbook.tests.devices import Device, build_change, build_flight
from chocks.positions.models import Position
from chocks.ppr.models import BookOut, Ppr
from chocks.syndicates.models import Booking, FlightCorrection, Membership
from tests.api.operations import IDS
from tests.factories import UserFactory


def copy_record(record, **columns):
    """Insert copies of `record`. Each keyword lists a field's values, one for each copy."""
    copies = []
    for values in zip(*columns.values(), strict=True):
        record_copy = copy(record)
        record_copy.pk = uuid4() if record._meta.pk.get_internal_type() == "UUIDField" else None
        for name, value in zip(columns, values, strict=True):
            setattr(record_copy, name, value)
        copies.append(record_copy)
    return type(record).objects.bulk_create(copies)


def generate_ids(count):
    return [uuid4() for _ in range(count)]


def list_numerals(count):
    return [str(index) for index in range(count)]


def add_groups(pilot, count):
    """Give `pilot` more private airfields, syndicates and Fly-Outs."""
    codes = list_numerals(count)
    airfields = copy_record(Airfield.objects.get(id=IDS["airfieldId"]), access_code=codes)
    copy_record(Runway.objects.get(airfield=IDS["airfieldId"]), airfield=airfields)
    copy_record(AccessRequest.objects.get(pilot=pilot), airfield=airfields)
    copy_record(Favourite.objects.get(), airfield=airfields)
    membership = Membership.objects.get(user=pilot)
    copy_record(membership, syndicate=copy_record(membership.syndicate, invite_code=codes))
    fly_outs = copy_record(FlyOut.objects.get(), invite_code=codes)
    copy_record(Member.objects.get(user=pilot), fly_out=fly_outs)


def add_members(count):
    """Add users to the airfield, the syndicate and the Fly-Out, and as many inbound pilots."""
    users = UserFactory.create_batch(count)
    copy_record(AccessRequest.objects.get(id=IDS["requestId"]), pilot=users)
    copy_record(Membership.objects.filter(syndicate=IDS["syndicateId"]).last(), user=users)
    members = copy_record(Member.objects.get(id=IDS["memberId"]), user=users)
    copy_record(Position.objects.get(ppr=None), user=users, member=members)
    visitors = UserFactory.create_batch(count)
    pprs = copy_record(Ppr.objects.get(id=IDS["pprId"]), pilot=visitors)
    copy_record(Position.objects.get(member=None), user=visitors, ppr=pprs)


def add_activity(pilot, count):
    copy_record(Ppr.objects.get(id=IDS["pprId"]), email=list_numerals(count))
    copy_record(BookOut.objects.get(id=IDS["bookOutId"]), email=list_numerals(count))
    copy_record(pilot.alerts.first(), idempotency_key=list_numerals(count))
    copy_record(Event.objects.get(), id=generate_ids(count))
    copy_record(Contribution.objects.get(status="pending"), id=generate_ids(count))
    copy_record(AircraftType.objects.get(), name=list_numerals(count))
    correction = FlightCorrection.objects.get()
    copy_record(correction, flight=copy_record(correction.flight, id=generate_ids(count)))
    booking = Booking.objects.get()
    offsets = [timedelta(days=index + 1) for index in range(count)]
    copy_record(
        booking,
        starts_at=[booking.starts_at + offset for offset in offsets],
        ends_at=[booking.ends_at + offset for offset in offsets],
    )


def add_places(count):
    copy_record(Venue.objects.get(), id=list_numerals(count))
    price = FuelPrice.objects.get()
    copy_record(price, forecourt=copy_record(price.forecourt, id=list_numerals(count)))


def add_flights(pilot, count):
    device = Device(pilot)
    changes = [build_change(build_flight()) for _ in range(count)]
    for start in range(0, count, MAX_BATCH_SIZE):
        device.push_changes(*changes[start : start + MAX_BATCH_SIZE])


def add_records(pilot, scale):
    """A `scale` of 1 is an active pilot at a busy airfield."""
    add_groups(pilot, scale)
    add_members(4 * scale)
    add_activity(pilot, 50 * scale)
    add_places(50 * scale)
    add_flights(pilot, 250 * scale)
