"""Requests to add a private airfield to the public guide."""

import pytest

from chocks.airfield_editing.tests.edits import (
    fetch_public_airfield,
    fetch_public_airfields,
    patch_airfield,
)
from chocks.airfields.tests.factories import AccessRequestFactory, AirfieldFactory
from chocks.contributions.tests.requests import (
    fetch_review_queue,
    post_approval,
    post_proposal,
    submit_proposal,
)


@pytest.fixture
def strip(pilot):
    return AirfieldFactory(name="Hollow Barn", icao="EGZZ", is_private=True, operators=[pilot])


@pytest.fixture
def proposal(strip):
    return {"kind": "publication", "airfieldId": strip.id}


@pytest.fixture
def contribution_id(pilot, proposal):
    return submit_proposal(pilot, proposal)


def test_an_operator_cannot_publish_a_strip_without_review(strip):
    assert patch_airfield(strip, {"isPrivate": False}).json()["code"] == "review_required"


def test_a_strip_stays_private_during_review(contribution_id):
    assert fetch_public_airfields() == []


def test_the_moderator_reads_the_page_as_submitted(pilot, strip, proposal):
    patch_airfield(strip, {"briefing": "Sheep graze the strip"})
    submit_proposal(pilot, proposal)

    assert fetch_review_queue()[0]["previousValues"]["briefing"] == "Sheep graze the strip"


def test_approval_makes_the_strip_public(contribution_id):
    post_approval(contribution_id)

    assert fetch_public_airfield()["name"] == "Hollow Barn"


def test_a_page_edited_during_review_cannot_be_approved(strip, contribution_id):
    patch_airfield(strip, {"name": "Heathrow"})

    assert post_approval(contribution_id).json()["code"] == "proposal_outdated"


def test_a_duplicate_request_does_not_undo_a_return_to_private(pilot, strip, proposal):
    first_id, second_id = submit_proposal(pilot, proposal), submit_proposal(pilot, proposal)
    post_approval(first_id)
    patch_airfield(strip, {"isPrivate": True})

    assert post_approval(second_id).json()["code"] == "proposal_outdated"


def test_a_strip_cannot_publish_a_code_in_use(contribution_id):
    AirfieldFactory(icao="EGZZ")

    assert post_approval(contribution_id).json()["code"] == "icao_in_use"


def test_a_pilot_with_access_cannot_request_publication(strip, proposal):
    visitor = AccessRequestFactory(airfield=strip, status="approved").pilot

    assert post_proposal(visitor, proposal).status_code == 404
