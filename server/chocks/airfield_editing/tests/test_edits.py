from uuid import uuid4

import pytest
import time_machine

from chocks.airfield_editing.tests.edits import (
    INVALID_CHANGES,
    build_runway,
    fetch_public_airfield,
    fetch_public_airfields,
    patch_airfield,
)
from chocks.airfields.tests.factories import AirfieldFactory, RunwayFactory


@pytest.mark.parametrize(
    "changes",
    [
        {"landingFeeGbp": "12.50"},
        {"briefing": "Avoid the village.\n<b>No</b> dead side."},
        {"fuels": ["avgas", "jetA1"], "facilities": []},
        {"autoAcceptsPpr": True},
        {"pprFormUrlTemplate": "https://example.com/ppr?reg={registration}"},
        {"runways": [build_runway("36", trueHeadingDeg=2, isClosed=True)]},
    ],
)
def test_an_edit_is_published(airfield, changes):
    patch_airfield(airfield, changes)

    published = fetch_public_airfield()
    assert {name: published[name] for name in changes} == changes


def test_an_edit_leaves_absent_fields_unchanged(airfield):
    RunwayFactory(airfield=airfield)
    patch_airfield(airfield, {"isPprRequired": True, "autoAcceptsPpr": True, "fuels": ["avgas"]})
    before = fetch_public_airfield()

    patch_airfield(airfield, {"town": "Andover"})

    assert fetch_public_airfield() == before | {"town": "Andover"}


def test_null_makes_a_value_unknown(airfield):
    patch_airfield(airfield, {"phone": "01632 960000"})

    patch_airfield(airfield, {"phone": None})

    assert fetch_public_airfield()["phone"] is None


@time_machine.travel("2027-06-01T23:30Z")
def test_saving_frequencies_confirms_them_on_the_uk_date(airfield):
    patch_airfield(airfield, {"frequencies": [{"label": "Radio", "mhz": "129.8"}]})

    assert fetch_public_airfield()["frequencies"] == [
        {"label": "Radio", "mhz": "129.800", "confirmedOn": "2027-06-02"}
    ]


def test_an_airfield_made_private_leaves_the_public_guide(airfield):
    patch_airfield(airfield, {"isPrivate": True})

    assert fetch_public_airfields() == []


def test_a_formerly_public_airfield_returns_without_review(airfield):
    patch_airfield(airfield, {"isPrivate": True})

    patch_airfield(airfield, {"isPrivate": False})

    assert fetch_public_airfield()["id"] == str(airfield.id)


def test_an_airfield_cannot_return_with_a_code_that_another_has_taken(airfield):
    patch_airfield(airfield, {"icao": "EGHP", "isPrivate": True})
    AirfieldFactory(icao="EGHP")

    assert patch_airfield(airfield, {"isPrivate": False}).json()["code"] == "icao_in_use"


def test_the_code_of_another_airfield_is_refused(airfield):
    AirfieldFactory(icao="EGHP")

    assert patch_airfield(airfield, {"icao": "EGHP"}).json()["code"] == "icao_in_use"


@pytest.mark.parametrize(("changes", "expected_field"), INVALID_CHANGES)
def test_an_invalid_edit_names_its_field(airfield, changes, expected_field):
    assert list(patch_airfield(airfield, changes).json()["fields"]) == [expected_field]


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("patch", ""),
        ("put", "/photo"),
        ("delete", "/photo"),
        ("put", "/notices/{notice_id}"),
        ("delete", "/notices/{notice_id}"),
    ],
)
def test_an_operator_cannot_reach_another_airfield(operator_client, method, path):
    url = f"/api/v1/operator/airfields/{AirfieldFactory().id}{path.format(notice_id=uuid4())}"

    assert getattr(operator_client, method)(url).status_code == 404
