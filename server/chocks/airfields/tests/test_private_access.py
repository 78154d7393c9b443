import pytest
from django.contrib.auth.models import AnonymousUser

from chocks.accounts.models import User
from chocks.airfields.models import AccessRequest, Airfield
from chocks.airfields.selectors import filter_airfield_viewers
from chocks.airfields.services import edit_airfield
from chocks.airfields.tests.factories import AccessRequestFactory, AirfieldFactory
from tests.clients import create_client
from tests.factories import UserFactory


@pytest.fixture
def strip(db):
    return AirfieldFactory(
        name="Meadow", is_private=True, access_code="ABCD2345", operators=[UserFactory()]
    )


@pytest.fixture
def operator_client(strip):
    return create_client(strip.operators.get())


def sync_private_guide(client, digest=""):
    return client.get(f"/api/v1/airfields/private?digest={digest}").json()


def request_access(client, access_code="ABCD2345"):
    return client.post("/api/v1/access-requests", {"accessCode": access_code}).json()


def decide_access(client, access_request, status):
    return client.put(f"/api/v1/operator/access-requests/{access_request.id}", {"status": status})


@pytest.mark.parametrize(
    ("status", "expected_count"), [("requested", 0), ("approved", 1), ("revoked", 0)]
)
def test_only_approval_makes_a_private_airfield_visible(strip, pilot, status, expected_count):
    AccessRequestFactory(airfield=strip, status="approved")
    AccessRequestFactory(airfield=strip, pilot=pilot, status=status)

    assert Airfield.objects.filter_visible_to(pilot).count() == expected_count


def test_guest_sees_only_public_airfields(strip):
    public_airfield = AirfieldFactory()

    assert list(Airfield.objects.filter_visible_to(AnonymousUser())) == [public_airfield]


def test_operator_receives_their_private_airfield(operator_client):
    assert sync_private_guide(operator_client)["airfields"][0]["name"] == "Meadow"


def test_unchanged_private_airfields_are_not_sent_again(operator_client):
    digest = sync_private_guide(operator_client)["digest"]

    assert sync_private_guide(operator_client, digest)["airfields"] is None


def test_edited_private_airfield_is_sent_again(strip, operator_client):
    digest = sync_private_guide(operator_client)["digest"]

    edit_airfield(strip, {"name": "Paddock"}, source="operator")

    assert sync_private_guide(operator_client, digest)["airfields"][0]["name"] == "Paddock"


@pytest.mark.parametrize(
    ("status", "decision", "expected_count"),
    [("requested", "approved", 1), ("approved", "revoked", 0)],
)
def test_decision_applies_at_the_next_sync(
    strip, operator_client, status, decision, expected_count
):
    access_request = AccessRequestFactory(airfield=strip, status=status)
    client = create_client(access_request.pilot)
    digest = sync_private_guide(client)["digest"]

    decide_access(operator_client, access_request, decision)

    assert len(sync_private_guide(client, digest)["airfields"]) == expected_count


@pytest.mark.parametrize("typed_code", ["ABCD2345", "abcd-2345", " ABCD 2345 ", "ABCD–2345"])
def test_access_code_ignores_case_and_separators(strip, pilot_client, typed_code):
    assert request_access(pilot_client, typed_code)["status"] == "requested"


def test_pending_request_does_not_identify_the_airfield(strip, pilot_client):
    assert request_access(pilot_client)["airfieldId"] is None


def test_unknown_access_code_is_refused(strip, pilot_client):
    assert request_access(pilot_client, "ZZZZ9999")["code"] == "unknown_access_code"


def test_repeated_request_keeps_an_approval(strip, pilot, pilot_client):
    AccessRequestFactory(airfield=strip, pilot=pilot, status="approved")

    assert request_access(pilot_client)["status"] == "approved"


def test_revoked_pilot_cannot_ask_again(strip, pilot, pilot_client):
    AccessRequestFactory(airfield=strip, pilot=pilot, status="revoked")

    assert request_access(pilot_client)["code"] == "access_revoked"


def test_eleventh_code_in_an_hour_is_throttled(strip, pilot_client):
    for _ in range(10):
        request_access(pilot_client, "ZZZZ9999")

    assert request_access(pilot_client)["code"] == "throttled"


def test_replaced_code_stops_working(strip, operator_client, pilot_client):
    operator_client.post(f"/api/v1/operator/airfields/{strip.id}/access-code")

    assert request_access(pilot_client)["code"] == "unknown_access_code"


def test_pilot_lists_only_their_own_requests(pilot_client):
    AccessRequestFactory()

    assert pilot_client.get("/api/v1/access-requests").json()["results"] == []


def test_operator_of_another_airfield_cannot_approve_themselves(strip, pilot, pilot_client):
    AirfieldFactory(operators=[pilot])
    access_request = AccessRequestFactory(airfield=strip, pilot=pilot)

    assert decide_access(pilot_client, access_request, "approved").status_code == 404


@pytest.mark.parametrize(
    ("method", "resource"),
    [("GET", "access-code"), ("POST", "access-code"), ("GET", "access-requests")],
)
def test_approved_pilot_cannot_use_operator_endpoints(strip, pilot, pilot_client, method, resource):
    AccessRequestFactory(airfield=strip, pilot=pilot, status="approved")

    response = pilot_client.generic(method, f"/api/v1/operator/airfields/{strip.id}/{resource}")

    assert response.status_code == 404


@pytest.mark.parametrize("request_count", [1, 20])
def test_request_list_query_count(strip, operator_client, request_count, django_assert_num_queries):
    AccessRequestFactory.create_batch(request_count, airfield=strip)

    with django_assert_num_queries(4):
        operator_client.get(f"/api/v1/operator/airfields/{strip.id}/access-requests")


@pytest.mark.parametrize("is_private", [False, True])
@pytest.mark.parametrize("is_removed", [False, True])
def test_viewer_filter_agrees_with_the_visibility_rule(pilot, is_private, is_removed):
    airfield = AirfieldFactory(
        is_private=is_private, is_removed=is_removed, operators=[UserFactory()]
    )
    for status in AccessRequest.Status:
        AccessRequestFactory(airfield=airfield, status=status)
    users = User.objects.all()
    expected = {user.id for user in users if airfield in Airfield.objects.filter_visible_to(user)}

    assert filter_airfield_viewers(airfield, [user.id for user in users]) == expected
