import pytest

from chocks.airfield_search.tests.filters import build_filters
from chocks.airfields.models import Airfield
from chocks.airfields.tests.factories import AccessRequestFactory, AirfieldFactory, RunwayFactory

URL = "/api/v1/airfield-search/matches"


def search_names(client, origin=None, **filters):
    body = client.post(URL, {"filters": build_filters(**filters), "origin": origin}).json()
    return [Airfield.objects.get(id=airfield_id).name for airfield_id in body["airfieldIds"]]


def test_airfields_in_range_are_listed_nearest_first(guest_client):
    for name, latitude in [("Edge", 51.66), ("Near", 51.1), ("Outside", 51.67)]:
        AirfieldFactory(name=name, latitude=latitude, longitude=0)

    names = search_names(guest_client, {"latitude": 51, "longitude": 0}, max_distance_nm=40)

    assert names == ["Near", "Edge"]


@pytest.mark.parametrize(
    "filters", [{"facilities": ["cafe", "wifi"]}, {"fuels": ["ul91"]}, {"requires_any_fuel": True}]
)
def test_airfield_must_have_everything_asked_for(guest_client, filters):
    AirfieldFactory(name="Equipped", facilities=["wifi", "cafe"], fuels=["avgas", "ul91"])
    AirfieldFactory(name="Basic", facilities=["cafe"])

    assert search_names(guest_client, **filters) == ["Equipped"]


def test_one_open_runway_must_meet_surface_and_length(guest_client):
    mixed = AirfieldFactory(name="Mixed")
    RunwayFactory(airfield=mixed, surface="asphalt", length_m=1200)
    RunwayFactory(airfield=mixed, length_m=500)
    RunwayFactory(airfield=mixed, length_m=None)
    RunwayFactory(airfield=mixed, length_m=900, is_closed=True)
    RunwayFactory(airfield__name="Long grass", length_m=800)

    assert search_names(guest_client, surface="grass", min_runway_length_m=800) == ["Long grass"]


@pytest.mark.parametrize(
    ("status", "expected_names"), [("requested", []), ("approved", ["Meadow"])]
)
def test_private_airfield_requires_approval(pilot, pilot_client, status, expected_names):
    AccessRequestFactory(airfield__name="Meadow", pilot=pilot, status=status)

    assert search_names(pilot_client) == expected_names


def test_distance_without_an_origin_is_refused(guest_client):
    body = {"filters": build_filters(max_distance_nm=40), "origin": None}

    assert guest_client.post(URL, body).status_code == 400
