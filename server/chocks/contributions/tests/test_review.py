from functools import partial

import pytest
from django.core.management import CommandError, call_command

from chocks.accounts.services import delete_account
from chocks.contributions.tests.requests import (
    AIRCRAFT_TYPE,
    fetch_contributions,
    fetch_review_queue,
    post_approval,
    post_proposal,
    post_rejection,
    submit_proposal,
)
from tests.clients import create_client
from tests.concurrency import run_concurrently
from tests.factories import UserFactory


@pytest.fixture
def contribution_id(pilot):
    return submit_proposal(pilot, AIRCRAFT_TYPE)


def test_the_contributor_sees_the_reason_for_a_rejection(pilot, contribution_id):
    post_rejection(contribution_id, "Already listed")

    [contribution] = fetch_contributions(pilot)
    assert (contribution["status"], contribution["reason"]) == ("rejected", "Already listed")


def test_a_rejection_requires_a_reason(contribution_id):
    assert list(post_rejection(contribution_id, " ").json()["fields"]) == ["reason"]


def test_another_pilot_sees_no_contributions(contribution_id):
    assert fetch_contributions(UserFactory()) == []


def test_a_reviewed_contribution_leaves_the_queue(contribution_id):
    post_approval(contribution_id)

    assert fetch_review_queue() == []


def test_a_repeated_id_keeps_the_first_proposal(pilot, contribution_id):
    post_proposal(pilot, AIRCRAFT_TYPE | {"name": "Other"}, id=contribution_id)

    assert [item["proposal"] for item in fetch_review_queue()] == [AIRCRAFT_TYPE]


def test_the_id_of_another_pilots_contribution_is_not_found(contribution_id):
    assert post_proposal(UserFactory(), AIRCRAFT_TYPE, id=contribution_id).status_code == 404


@pytest.mark.parametrize("proposal", [None, "text", [], {}, {"kind": "other"}, {"kind": []}])
def test_a_malformed_proposal_is_refused(pilot, proposal):
    assert post_proposal(pilot, proposal).json()["code"] == "invalid"


def test_the_fifty_first_contribution_of_a_day_is_throttled(pilot):
    status_codes = [post_proposal(pilot, AIRCRAFT_TYPE).status_code for _ in range(51)]

    assert status_codes[-2:] == [200, 429]


@pytest.mark.django_db(transaction=True)
@pytest.mark.parametrize("post_other_decision", [post_approval, post_rejection])
def test_only_one_of_two_simultaneous_decisions_applies(contribution_id, post_other_decision):
    responses = run_concurrently(
        [partial(post_approval, contribution_id), partial(post_other_decision, contribution_id)]
    )

    assert sorted(response.status_code for response in responses) == [204, 409]


def test_a_withdrawn_contribution_leaves_the_queue(pilot_client, contribution_id):
    pilot_client.delete(f"/api/v1/contributions/{contribution_id}")

    assert fetch_review_queue() == []


def test_a_reviewed_contribution_cannot_be_withdrawn(pilot_client, contribution_id):
    post_approval(contribution_id)

    response = pilot_client.delete(f"/api/v1/contributions/{contribution_id}")

    assert response.json()["code"] == "already_reviewed"


def test_another_pilot_cannot_withdraw_a_contribution(contribution_id):
    response = create_client(UserFactory()).delete(f"/api/v1/contributions/{contribution_id}")

    assert response.status_code == 404


def test_account_deletion_removes_pending_contributions(pilot, contribution_id):
    delete_account(pilot)

    assert fetch_review_queue() == []


@pytest.mark.parametrize(
    ("method", "path"), [("get", ""), ("post", "/{id}/approve"), ("post", "/{id}/reject")]
)
@pytest.mark.parametrize(("role", "expected_status"), [("guest", 401), ("pilot", 403)])
def test_reviewing_requires_a_moderator(
    request, contribution_id, role, expected_status, method, path
):
    send_request = getattr(request.getfixturevalue(f"{role}_client"), method)

    response = send_request(f"/api/v1/review-queue{path.format(id=contribution_id)}")

    assert response.status_code == expected_status


def test_the_command_appoints_a_moderator(pilot, pilot_client):
    call_command("appoint_moderator", pilot.email.upper())

    assert pilot_client.get("/api/v1/review-queue").status_code == 200


def test_the_command_revokes_a_moderator(db):
    moderator = UserFactory(is_moderator=True)

    call_command("appoint_moderator", moderator.email, "--revoke")

    assert create_client(moderator).get("/api/v1/review-queue").status_code == 403


def test_the_command_refuses_an_unknown_email(db):
    with pytest.raises(CommandError, match="No account has email"):
        call_command("appoint_moderator", "nobody@example.com")
