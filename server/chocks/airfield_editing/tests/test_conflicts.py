from functools import partial

import pytest

from chocks.airfield_editing.tests.edits import build_runway, fetch_public_airfield, patch_airfield
from tests.concurrency import run_concurrently

ORIGINAL = {
    "runways": [build_runway("08"), build_runway("26")],
    "frequencies": [{"label": "Radio", "mhz": "129.805"}],
    "landingFeeGbp": "10.00",
}
FIRST_EDIT = {
    "runways": [build_runway("08", isClosed=True), build_runway("26")],
    "frequencies": [{"label": "Radio", "mhz": "129.810"}],
    "landingFeeGbp": "12.00",
}
SECOND_EDIT = {
    "runways": [build_runway("08"), build_runway("26", circuitHeightFt=1000)],
    "frequencies": [],
    "landingFeeGbp": None,
}


@pytest.fixture
def send_edit(airfield):
    """Sends changes from a form that opened with ORIGINAL."""
    patch_airfield(airfield, ORIGINAL)
    return lambda changes: patch_airfield(airfield, changes | {"previousValues": ORIGINAL})


@pytest.mark.parametrize("name", ORIGINAL)
def test_an_edit_over_an_unseen_change_is_refused(send_edit, name):
    send_edit({name: FIRST_EDIT[name]})

    response = send_edit({name: SECOND_EDIT[name]})

    assert response.json()["code"] == "edit_conflict"


def test_edits_of_different_fields_both_apply(send_edit):
    send_edit({"runways": []})

    send_edit({"landingFeeGbp": "12"})

    published = fetch_public_airfield()
    assert (published["runways"], published["landingFeeGbp"]) == ([], "12.00")


def test_a_repeated_edit_is_not_a_conflict(send_edit):
    send_edit(FIRST_EDIT)

    assert send_edit(FIRST_EDIT).status_code == 204


def test_a_reordered_list_is_not_a_conflict(send_edit):
    send_edit({"runways": ORIGINAL["runways"][::-1]})

    assert send_edit(SECOND_EDIT).status_code == 204


@pytest.mark.django_db(transaction=True)
def test_only_one_of_two_simultaneous_edits_applies(send_edit):
    responses = run_concurrently([partial(send_edit, FIRST_EDIT), partial(send_edit, SECOND_EDIT)])

    assert sorted(response.status_code for response in responses) == [204, 409]
