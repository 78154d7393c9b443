from uuid import uuid4

import pytest

from chocks.airfield_editing.tests.edits import fetch_public_airfield
from chocks.airfields.tests.factories import AirfieldFactory

NOTICE_ID = "7c9e6679-7425-40de-944b-e07fc1f90ae7"
NOTICE = {
    "text": "Ground soft",
    "validFrom": "2027-01-08T00:00:00Z",
    "validUntil": "2027-01-11T00:00:00Z",
}


@pytest.fixture(autouse=True)
def freeze_time(time_machine):
    time_machine.move_to("2027-01-08T12:00Z")


def get_notice_url(airfield, notice_id=NOTICE_ID):
    return f"/api/v1/operator/airfields/{airfield.id}/notices/{notice_id}"


def test_a_notice_is_published(airfield, operator_client):
    operator_client.put(get_notice_url(airfield), NOTICE)

    assert fetch_public_airfield()["notices"] == [{"id": NOTICE_ID, **NOTICE}]


def test_a_repeated_id_replaces_the_notice(airfield, operator_client):
    operator_client.put(get_notice_url(airfield), NOTICE)

    operator_client.put(get_notice_url(airfield), NOTICE | {"validUntil": None})

    assert [notice["validUntil"] for notice in fetch_public_airfield()["notices"]] == [None]


@pytest.mark.parametrize(
    ("stored_text", "expected_status"),
    [("Ground soft", 204), ("Ground firm", 204), ("Waterlogged", 409)],
    ids=["unchanged", "repeated", "changed by another operator"],
)
def test_an_edit_requires_the_notice_that_it_began_with(
    airfield, operator_client, stored_text, expected_status
):
    operator_client.put(get_notice_url(airfield), NOTICE | {"text": stored_text})
    edit = NOTICE | {"text": "Ground firm", "previousValues": NOTICE}

    assert operator_client.put(get_notice_url(airfield), edit).status_code == expected_status


def test_a_deletion_is_published(airfield, operator_client):
    operator_client.put(get_notice_url(airfield), NOTICE)
    assert len(fetch_public_airfield()["notices"]) == 1

    operator_client.delete(get_notice_url(airfield))

    assert fetch_public_airfield()["notices"] == []


@pytest.mark.parametrize(
    "validity", [{"validFrom": "2027-01-11T00:00:00Z"}, {"validUntil": "2027-01-08T11:00:00Z"}]
)
def test_a_notice_that_could_never_be_shown_is_refused(airfield, operator_client, validity):
    response = operator_client.put(get_notice_url(airfield), NOTICE | validity)

    assert list(response.json()["fields"]) == ["validUntil"]


@pytest.mark.parametrize("method", ["put", "delete"])
def test_the_notice_of_another_airfield_is_untouched(airfield, operator_client, method):
    notices = AirfieldFactory().notices
    notices.create(id=NOTICE_ID, text="No fuel", valid_from=NOTICE["validFrom"])

    getattr(operator_client, method)(get_notice_url(airfield), NOTICE)

    assert notices.get().text == "No fuel"


def test_the_twenty_first_notice_is_refused(airfield, operator_client):
    for _ in range(20):
        operator_client.put(get_notice_url(airfield, uuid4()), NOTICE)

    response = operator_client.put(get_notice_url(airfield), NOTICE)

    assert response.json()["code"] == "too_many_notices"
