import pytest

from chocks.accounts.services import delete_account
from chocks.airfield_editing.tests.edits import INVALID_CHANGES, build_runway, fetch_public_airfield
from chocks.airfields.models import Source
from chocks.airfields.services import edit_airfield
from chocks.airfields.tests.factories import AirfieldFactory, RunwayFactory
from chocks.contributions.tests.requests import (
    create_moderator_client,
    fetch_review_queue,
    post_approval,
    post_proposal,
    post_rejection,
    submit_proposal,
)


@pytest.fixture
def airfield(db):
    return AirfieldFactory(landing_fee_gbp=10)


def build_correction(airfield, **changes):
    return {"kind": "correction", "airfieldId": airfield.id, "changes": changes}


def test_a_pending_correction_is_not_published(pilot, airfield):
    submit_proposal(pilot, build_correction(airfield, landingFeeGbp="15"))

    assert fetch_public_airfield()["landingFeeGbp"] == "10.00"


def test_an_approved_correction_is_published(pilot, airfield):
    post_approval(submit_proposal(pilot, build_correction(airfield, landingFeeGbp="15")))

    assert fetch_public_airfield()["landingFeeGbp"] == "15.00"


def test_a_rejected_correction_is_not_published(pilot, airfield):
    post_rejection(submit_proposal(pilot, build_correction(airfield, landingFeeGbp="15")))

    assert fetch_public_airfield()["landingFeeGbp"] == "10.00"


def test_an_approved_correction_outlasts_its_contributor(pilot, airfield):
    post_approval(submit_proposal(pilot, build_correction(airfield, runways=[build_runway()])))

    delete_account(pilot)

    assert fetch_public_airfield()["runways"] == [build_runway()]


@pytest.mark.parametrize(("changes", "expected_field"), INVALID_CHANGES)
def test_a_correction_is_validated_like_an_edit(pilot, airfield, changes, expected_field):
    response = post_proposal(pilot, build_correction(airfield, **changes))

    assert list(response.json()["fields"]) == [f"proposal.changes.{expected_field}"]


@pytest.mark.parametrize("name", ["isPrivate", "autoAcceptsPpr", "isRemoved"])
def test_a_setting_cannot_be_corrected(pilot, airfield, name):
    response = post_proposal(pilot, build_correction(airfield, **{name: True}))

    assert list(response.json()["fields"]) == ["proposal.changes"]


def test_only_unchanged_frequencies_stay_confirmed(pilot, airfield):
    airfield.frequencies.create(label="Radio", mhz="129.805", confirmed_on="2027-01-02")
    airfield.frequencies.create(label="ATIS", mhz="120.000", confirmed_on="2027-01-02")
    frequencies = [{"label": "Radio", "mhz": "129.805"}, {"label": "ATIS", "mhz": "120.005"}]

    post_approval(submit_proposal(pilot, build_correction(airfield, frequencies=frequencies)))

    published = fetch_public_airfield()["frequencies"]
    assert [frequency["confirmedOn"] for frequency in published] == ["2027-01-02", None]


def test_the_queue_has_the_value_at_submission_and_now(pilot, airfield):
    submit_proposal(pilot, build_correction(airfield, landingFeeGbp="15"))
    edit_airfield(airfield, {"landing_fee_gbp": 12}, source=Source.Name.OPERATOR)

    [item] = fetch_review_queue()

    assert (item["previousValues"], item["currentValues"], item["proposal"]["changes"]) == (
        {"landingFeeGbp": "10.00"},
        {"landingFeeGbp": "12.00"},
        {"landingFeeGbp": "15.00"},
    )


def test_a_correction_cannot_overwrite_a_later_edit(pilot, airfield):
    contribution_id = submit_proposal(pilot, build_correction(airfield, landingFeeGbp="15"))
    edit_airfield(airfield, {"landing_fee_gbp": 12}, source=Source.Name.OPERATOR)

    assert post_approval(contribution_id).json()["code"] == "proposal_outdated"


def test_a_later_edit_of_another_field_does_not_block_a_correction(pilot, airfield):
    contribution_id = submit_proposal(pilot, build_correction(airfield, landingFeeGbp="15"))
    edit_airfield(airfield, {"town": "Andover"}, source=Source.Name.OPERATOR)

    assert post_approval(contribution_id).status_code == 204


def test_a_correction_made_from_an_outdated_page_is_refused(pilot, airfield):
    correction = build_correction(airfield, landingFeeGbp="15")

    response = post_proposal(pilot, correction, previousValues={"landingFeeGbp": "8.00"})

    assert response.json()["code"] == "edit_conflict"


def test_a_private_airfield_takes_no_correction(pilot):
    correction = build_correction(AirfieldFactory(is_private=True), town="Andover")

    assert post_proposal(pilot, correction).json()["code"] == "airfield_not_public"


def test_the_queue_hides_edits_to_an_airfield_that_became_private(pilot, airfield):
    submit_proposal(pilot, build_correction(airfield, landingFeeGbp="15"))
    changes = {"is_private": True, "landing_fee_gbp": 12}
    edit_airfield(airfield, changes, source=Source.Name.OPERATOR)

    assert fetch_review_queue()[0]["currentValues"] == {"landingFeeGbp": "10.00"}


@pytest.mark.parametrize("correction_count", [1, 10])
def test_review_queue_query_count(pilot, django_assert_num_queries, correction_count):
    for runway in RunwayFactory.create_batch(correction_count):
        submit_proposal(pilot, build_correction(runway.airfield, runways=[], frequencies=[]))
    client = create_moderator_client()

    with django_assert_num_queries(5):
        client.get("/api/v1/review-queue")
