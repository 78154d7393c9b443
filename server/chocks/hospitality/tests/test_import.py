import httpx
import pytest
from django.core.management import CommandError, call_command

from chocks.airfields.tests.factories import AirfieldFactory
from chocks.hospitality import overpass
from chocks.hospitality.models import Venue
from chocks.hospitality.services import list_import_tiles


def build_node(node_id=1, **tags):
    tags = {"amenity": "pub", "name": "The Plough"} | tags
    return {"type": "node", "id": node_id, "lat": 51.2, "lon": -1.23, "tags": tags}


@pytest.fixture
def route(db, respx_mock, settings, monkeypatch):
    monkeypatch.setattr(overpass, "RETRY_DELAY_SECONDS", 0)
    AirfieldFactory(is_private=True)
    return respx_mock.post(settings.OVERPASS_URL)


def import_elements(route, elements, **body):
    route.respond(json={"elements": elements, **body})
    call_command("import_venues")


def test_query_names_a_whole_tile_instead_of_the_airfield(route):
    import_elements(route, [])

    query = httpx.QueryParams(route.calls.last.request.content)["data"]
    assert query.endswith("(51,-2,52,-1);out center;")


def test_airfield_at_an_edge_needs_both_tiles(db):
    AirfieldFactory(latitude=51.99, longitude=-1.5)

    assert list_import_tiles() == [(51, -2, 52, -1), (52, -2, 53, -1)]


def test_building_is_placed_at_its_centre(route):
    way = {
        "type": "way",
        "id": 7,
        "center": {"lat": 51.3, "lon": -1.4},
        "tags": build_node()["tags"],
    }

    import_elements(route, [way])

    assert Venue.objects.values_list("id", "latitude").get() == ("way/7", 51.3)


def test_first_of_several_phone_numbers_is_kept(route):
    import_elements(route, [build_node(**{"contact:phone": "01632 960001; 01632 960002"})])

    assert Venue.objects.get().phone == "01632 960001"


@pytest.mark.parametrize("tags", [{"name": None}, {"amenity": "bank"}, {"access": "private"}])
def test_unusable_element_is_skipped(route, tags):
    import_elements(route, [build_node(**tags)])

    assert Venue.objects.count() == 0


def test_import_removes_a_venue_that_has_left_the_map(route):
    import_elements(route, [build_node(1), build_node(2)])
    import_elements(route, [build_node(2)])

    assert Venue.objects.get().id == "node/2"


def test_timeout_inside_status_200_keeps_the_stored_venues(route):
    import_elements(route, [build_node()])

    with pytest.raises(CommandError, match="1 of 1 tiles failed"):
        import_elements(route, [], remark="runtime error: Query timed out after 120 seconds.")

    assert Venue.objects.count() == 1


def test_status_429_is_retried_once(route):
    route.side_effect = [
        httpx.Response(429),
        httpx.Response(200, json={"elements": [build_node()]}),
    ]

    call_command("import_venues")

    assert Venue.objects.count() == 1
