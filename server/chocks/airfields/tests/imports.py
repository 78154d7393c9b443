"""Builds small downloads and runs the import commands on them."""

import csv
import io
import json
from pathlib import Path
from tempfile import TemporaryDirectory

from django.core.management import call_command

AIRPORT_ROW = {
    "id": "1",
    "ident": "EGHP",
    "type": "small_airport",
    "name": "Popham Airfield",
    "latitude_deg": "51.194",
    "longitude_deg": "-1.235",
    "elevation_ft": "550",
    "iso_country": "GB",
    "municipality": "Winchester",
    "icao_code": "",
    "gps_code": "",
    "keywords": "",
}
RUNWAY_ROW = {
    "airport_ref": "1",
    "length_ft": "3000",
    "width_ft": "82",
    "surface": "GRS",
    "closed": "0",
    "le_ident": "08",
    "le_heading_degT": "",
    "he_ident": "26",
    "he_heading_degT": "",
}
OPENAIP_AIRPORT = {
    "_id": "a1",
    "name": "POPHAM",
    "type": 2,
    "geometry": {"coordinates": [-1.235, 51.194]},
    "elevation": {"value": 168, "unit": 0},
    "ppr": False,
    "updatedAt": "2024-02-17T11:17:36.221Z",
    "frequencies": [{"name": "POPHAM RADIO", "value": "129.805", "unit": 2, "type": 10}],
}
OPENAIP_RUNWAY = {
    "designator": "08",
    "trueHeading": 77,
    "operations": 0,
    "turnDirection": 2,
    "surface": {"mainComposite": 2},
    "dimension": {"length": {"value": 900, "unit": 0}},
}


def format_csv(default_row, rows):
    output = io.StringIO()
    writer = csv.DictWriter(output, default_row)
    writer.writeheader()
    writer.writerows(default_row | row for row in rows)
    return output.getvalue()


def run_import(command_name, texts_by_file_name, location=""):
    output = io.StringIO()
    with TemporaryDirectory() as directory:
        for file_name, text in texts_by_file_name.items():
            Path(directory, file_name).write_text(text, encoding="utf-8")
        call_command(command_name, str(Path(directory, location)), stdout=output)
    return output.getvalue()


def import_ourairports(airports=({},), runways=({},)):
    texts = {
        "airports.csv": format_csv(AIRPORT_ROW, airports),
        "runways.csv": format_csv(RUNWAY_ROW, runways),
    }
    return run_import("import_ourairports", texts)


def import_openaip(airports=({},)):
    text = json.dumps([OPENAIP_AIRPORT | airport for airport in airports])
    return run_import("import_openaip", {"gb_apt.json": text}, "gb_apt.json")
