import pytest

from tests.api.operations import IDS, LABELS, discard_changes, send_request
from tests.api.permissions import EXPECTED_STATUSES
from tests.api.responses import validate_response
from tests.api.scenario import PRIVATE_AIRFIELD_NAME
from tests.clients import create_client

pytestmark = pytest.mark.django_db


@pytest.fixture(scope="module")
def responses(users):
    """Each response, by operation label and role."""
    responses = {}
    for label in LABELS:
        for role, user in users.items():
            with discard_changes():
                responses[label, role] = send_request(create_client(user), label)
    return responses


def find_recipient_roles(responses, text):
    return {role for (_, role), response in responses.items() if text in response.content.decode()}


def test_table_lists_every_operation():
    assert sorted(EXPECTED_STATUSES) == sorted(LABELS)


@pytest.mark.parametrize("label", LABELS)
def test_each_role_gets_its_expected_status(users, responses, label):
    statuses = {role: responses[label, role].status_code for role in users}

    assert statuses == EXPECTED_STATUSES[label]


def test_every_response_matches_the_schema(responses):
    for (label, _), response in responses.items():
        validate_response(label, response)


@pytest.mark.parametrize("text", [PRIVATE_AIRFIELD_NAME, IDS["airfieldId"]], ids=["name", "id"])
def test_private_airfield_reaches_only_those_with_access(responses, text):
    assert find_recipient_roles(responses, text) == {"pilot", "member", "admin", "operator"}


def test_email_address_reaches_only_those_who_decide_the_pilots_requests(users, responses):
    roles = find_recipient_roles(responses, users["pilot"].email)

    assert roles == {"pilot", "operator", "moderator"}
