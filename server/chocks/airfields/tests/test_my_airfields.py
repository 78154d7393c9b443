from chocks.airfields.services import edit_airfield
from chocks.airfields.tests.factories import AirfieldFactory
from tests.clients import create_client
from tests.factories import UserFactory

NO_AIRFIELDS = {"homeId": None, "favouriteIds": [], "operatedIds": []}


def send_changes(client, **changes):
    return client.patch("/api/v1/my-airfields", changes).json()


def test_favourite_added_twice_is_stored_once(pilot_client):
    airfield_ids = [str(AirfieldFactory().id)]
    send_changes(pilot_client, addedFavouriteIds=airfield_ids)

    stored = send_changes(pilot_client, addedFavouriteIds=airfield_ids)

    assert stored["favouriteIds"] == airfield_ids


def test_change_without_home_id_keeps_the_home(pilot_client):
    airfield_id = str(AirfieldFactory().id)
    send_changes(pilot_client, homeId=airfield_id)

    assert send_changes(pilot_client, addedFavouriteIds=[airfield_id])["homeId"] == airfield_id


def test_home_and_favourite_can_be_removed(pilot_client):
    airfield_id = AirfieldFactory().id
    send_changes(pilot_client, homeId=airfield_id, addedFavouriteIds=[airfield_id])

    stored = send_changes(pilot_client, homeId=None, removedFavouriteIds=[airfield_id])

    assert stored == NO_AIRFIELDS


def test_invisible_airfield_is_skipped(pilot_client):
    strip_id = AirfieldFactory(is_private=True).id

    assert send_changes(pilot_client, homeId=strip_id, addedFavouriteIds=[strip_id]) == NO_AIRFIELDS


def test_airfield_that_became_private_is_omitted(pilot_client):
    airfield = AirfieldFactory()
    send_changes(pilot_client, homeId=airfield.id, addedFavouriteIds=[airfield.id])

    edit_airfield(airfield, {"is_private": True}, source="operator")

    assert pilot_client.get("/api/v1/my-airfields").json() == NO_AIRFIELDS


def test_another_users_airfields_are_omitted(pilot, pilot_client):
    airfield_id = AirfieldFactory(operators=[pilot]).id
    send_changes(pilot_client, homeId=airfield_id, addedFavouriteIds=[airfield_id])

    assert create_client(UserFactory()).get("/api/v1/my-airfields").json() == NO_AIRFIELDS
