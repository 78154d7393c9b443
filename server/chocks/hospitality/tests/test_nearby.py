from uuid import uuid4

import pytest

from chocks.airfields.tests.factories import AccessRequestFactory, AirfieldFactory
from chocks.hospitality.models import Venue

URL = "/api/v1/hospitality"


@pytest.fixture(autouse=True)
def create_venues(db):
    for name, latitude in [("Village", 51.22), ("Gate", 51.195), ("Town", 51.24)]:
        Venue.objects.create(id=name, kind="cafe", name=name, latitude=latitude, longitude=-1.2347)


def fetch_entries(client, airfields, **query):
    query["airfieldIds"] = [airfield.id for airfield in airfields]
    return client.get(URL, query).json()["airfields"]


def test_venues_within_three_miles_are_listed_nearest_first(guest_client):
    [entry] = fetch_entries(guest_client, [AirfieldFactory()])

    assert [venue["name"] for venue in entry["venues"]] == ["Gate", "Village"]


def test_limit_does_not_affect_the_count(guest_client):
    [entry] = fetch_entries(guest_client, [AirfieldFactory()], venueLimit=1)

    assert (len(entry["venues"]), entry["venueCount"]) == (1, 2)


@pytest.mark.parametrize(("status", "expected_count"), [("requested", 0), ("approved", 1)])
def test_private_airfield_requires_approval(pilot, pilot_client, status, expected_count):
    strip = AccessRequestFactory(pilot=pilot, status=status).airfield

    assert len(fetch_entries(pilot_client, [strip])) == expected_count


@pytest.mark.parametrize("airfield_count", [1, 20])
def test_query_count_is_constant(guest_client, django_assert_num_queries, airfield_count):
    airfields = AirfieldFactory.create_batch(airfield_count)

    with django_assert_num_queries(2):
        assert len(fetch_entries(guest_client, airfields)) == airfield_count


def test_too_many_airfields_are_refused(guest_client):
    assert guest_client.get(URL, {"airfieldIds": [uuid4()] * 31}).status_code == 400
