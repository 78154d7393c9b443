"""New airfields, aircraft types and operator claims."""

from chocks.accounts.services import delete_account
from chocks.airfield_editing.tests.edits import (
    build_runway,
    fetch_public_airfield,
    fetch_public_airfields,
)
from chocks.airfields.models import Airfield
from chocks.airfields.tests.factories import AirfieldFactory
from chocks.contributions.tests.requests import (
    AIRCRAFT_TYPE,
    post_approval,
    post_proposal,
    submit_proposal,
)
from tests.clients import create_client
from tests.factories import UserFactory


def build_new_airfield(**values):
    details = {"name": "Hollow Barn", "latitude": 51.2, "longitude": -1.5, "isPrivate": False}
    return {"kind": "airfield", "details": details | values}


def fetch_private_names(user):
    airfields = create_client(user).get("/api/v1/airfields/private").json()["airfields"]
    return [airfield["name"] for airfield in airfields]


def fetch_operated_ids(user):
    return create_client(user).get("/api/v1/my-airfields").json()["operatedIds"]


def fetch_aircraft_types():
    return create_client().get("/api/v1/aircraft-types").json()["results"]


def test_a_pending_airfield_is_not_published(pilot):
    submit_proposal(pilot, build_new_airfield())

    assert fetch_public_airfields() == []


def test_an_approved_airfield_is_published_with_its_runways(pilot):
    post_approval(submit_proposal(pilot, build_new_airfield(runways=[build_runway()])))

    assert fetch_public_airfield()["runways"] == [build_runway()]


def test_a_new_airfield_requires_a_name_and_position(pilot):
    response = post_proposal(pilot, {"kind": "airfield", "details": {"isPrivate": False}})

    assert list(response.json()["fields"]) == [
        "proposal.details.name",
        "proposal.details.latitude",
        "proposal.details.longitude",
    ]


def test_a_new_airfield_cannot_take_a_code_in_use(pilot):
    AirfieldFactory(icao="EGHP")

    response = post_approval(submit_proposal(pilot, build_new_airfield(icao="EGHP")))

    assert response.json()["code"] == "icao_in_use"


def test_adding_a_public_airfield_appoints_no_operator(pilot):
    post_approval(submit_proposal(pilot, build_new_airfield()))

    assert fetch_operated_ids(pilot) == []


def test_a_private_airfield_is_visible_only_to_its_contributor(pilot):
    post_approval(submit_proposal(pilot, build_new_airfield(isPrivate=True)))

    assert fetch_private_names(pilot) == ["Hollow Barn"]
    assert fetch_private_names(UserFactory()) == []
    assert fetch_public_airfields() == []


def test_account_deletion_removes_the_contributors_private_airfield(pilot):
    post_approval(submit_proposal(pilot, build_new_airfield(isPrivate=True)))

    delete_account(pilot)

    assert not Airfield.objects.exists()


def test_account_deletion_keeps_a_private_airfield_with_another_operator(pilot):
    post_approval(submit_proposal(pilot, build_new_airfield(isPrivate=True)))
    other_operator = UserFactory()
    Airfield.objects.get().operators.add(other_operator)

    delete_account(pilot)

    assert fetch_private_names(other_operator) == ["Hollow Barn"]


def test_a_pending_aircraft_type_is_not_listed(pilot):
    submit_proposal(pilot, AIRCRAFT_TYPE)

    assert fetch_aircraft_types() == []


def test_an_aircraft_type_approved_in_two_spellings_is_listed_once(pilot):
    post_approval(submit_proposal(pilot, AIRCRAFT_TYPE))
    post_approval(submit_proposal(pilot, AIRCRAFT_TYPE | {"name": "SONEX"}))

    assert fetch_aircraft_types() == [{"name": "Sonex", "aircraftClass": "sep"}]


def test_a_claim_appoints_the_operator_on_approval(pilot):
    airfield_id = str(AirfieldFactory().id)
    claim = {"kind": "operatorClaim", "airfieldId": airfield_id, "role": "Owner"}
    contribution_id = submit_proposal(pilot, claim)
    assert fetch_operated_ids(pilot) == []

    post_approval(contribution_id)

    assert fetch_operated_ids(pilot) == [airfield_id]
