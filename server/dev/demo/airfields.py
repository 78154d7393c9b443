"""Loads airfields.jsonl: the open UK airfields with runways, from OurAirports (public domain).

Each line holds the fields of ImportedAirfield in order, ending with the list of runways.
"""

import json
from pathlib import Path

from chocks.airfields.importing.records import ImportedAirfield, ImportedRunway
from chocks.airfields.importing.store import store_airfields
from chocks.airfields.models import Airfield

DATA_PATH = Path(__file__).with_name("airfields.jsonl")


def parse_airfield(line: str) -> ImportedAirfield:
    values = json.loads(line)
    values[-1] = [ImportedRunway(*runway) for runway in values[-1]]
    return ImportedAirfield(*values)


def load_demo_data() -> None:
    if not Airfield.objects.exists():
        lines = DATA_PATH.read_text(encoding="utf-8").splitlines()
        store_airfields([parse_airfield(line) for line in lines])
