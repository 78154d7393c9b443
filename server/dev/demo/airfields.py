"""Loads airfields.jsonl, a selection of UK airfields from OurAirports (public domain).

Each line holds the OurAirports ID, then the leading fields of ImportedAirfield in order.
"""

import json
from datetime import timedelta
from pathlib import Path

from chocks.airfields.importing.records import (
    ImportedAirfield,
    ImportedRunway,
    ImportReport,
    SourceRecord,
)
from chocks.airfields.importing.store import store_records
from chocks.airfields.models import AccessRequest, Airfield, Favourite, Home, Notice, Source
from chocks.airfields.services import appoint_operator, create_airfield, edit_airfield
from chocks.airfields.versions import publish_airfield
from chocks.core.uk_time import get_uk_day_bounds, get_uk_today
from dev.demo.accounts import DEMO_PROFILES, get_demo_user
from dev.demo.airfields_samples import PRIVATE_STRIP, SAMPLES, build_sample_values
from dev.demo.records import get_demo_id

DATA_PATH = Path(__file__).with_name("airfields.jsonl")
HOME_CODE = "EGHP"
FAVOURITE_CODES = ["EGHA", "EGHN", "EGHR", "EGBP"]
OPERATED_CODES = ["EGHP", "EGHA", "EGBP", "EGHN"]
NOTICE_TEXTS = {
    "EGHP": "03/21 closed, ground soft",
    "EGBP": "Grass parking is waterlogged. Park on the north apron",
}


def get_demo_airfield(icao: str) -> Airfield:
    """Match the imported code, since a user may have edited the airfield's own."""
    return Airfield.objects.get(
        sources__name=Source.Name.OURAIRPORTS, sources__imported_values__icao=icao
    )


def parse_record(line: str) -> SourceRecord:
    external_id, *values = json.loads(line)
    values[6] = [ImportedRunway(*runway) for runway in values[6]]
    return SourceRecord(str(external_id), ImportedAirfield(*values))


def create_public_airfields() -> None:
    records = [parse_record(line) for line in DATA_PATH.read_text(encoding="utf-8").splitlines()]
    store_records(Source.Name.OURAIRPORTS, records, ImportReport())
    for index, sample in enumerate(SAMPLES):
        airfield = get_demo_airfield(sample.icao)
        edit_airfield(
            airfield, build_sample_values(airfield, sample, index), source=Source.Name.SAMPLE
        )
    for airfield in Airfield.objects.filter(icao__in=OPERATED_CODES):
        airfield.frequencies.update(confirmed_on=get_uk_today() - timedelta(days=6))
        appoint_operator(airfield, get_demo_user("operator"))


def create_private_strip() -> None:
    strip = create_airfield(PRIVATE_STRIP, source=Source.Name.SAMPLE)
    appoint_operator(strip, get_demo_user("operator"))
    for role, status, message in [
        ("admin", AccessRequest.Status.APPROVED, ""),
        ("member", AccessRequest.Status.REQUESTED, "We met at the Popham fly-in. I fly G-DEMO."),
    ]:
        strip.access_requests.create(
            pilot=get_demo_user(role), access_code=strip.access_code, status=status, message=message
        )


def create_home_and_favourites() -> None:
    for role in DEMO_PROFILES:
        Home.objects.create(pilot=get_demo_user(role), airfield=get_demo_airfield(HOME_CODE))
    pilot = get_demo_user("pilot")
    for airfield in Airfield.objects.filter(icao__in=FAVOURITE_CODES):
        Favourite.objects.create(pilot=pilot, airfield=airfield)


def refresh_notices(*, is_first_load: bool) -> None:
    """Keep the demo notices current. One that the operator deleted or reworded is left alone."""
    day_start, day_end = get_uk_day_bounds(get_uk_today())
    validity = {"valid_from": day_start, "valid_until": day_end + timedelta(days=3)}
    for icao, text in NOTICE_TEXTS.items():
        identity = {"id": get_demo_id(f"notice/{icao}"), "text": text}
        if is_first_load:
            get_demo_airfield(icao).notices.create(**identity, **validity)
        notices = Notice.objects.filter(**identity)
        if notices.update(**validity):
            publish_airfield(notices.get().airfield)


def load_demo_data() -> None:
    is_first_load = not Airfield.objects.exists()
    if is_first_load:
        create_public_airfields()
        create_private_strip()
        create_home_and_favourites()
    refresh_notices(is_first_load=is_first_load)
