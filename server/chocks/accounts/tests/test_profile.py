import pytest


def test_profile_update_is_stored(pilot_client):
    pilot_client.put("/api/v1/account", {"name": "Amy", "phone": "+44 7700 900123"})

    profile = pilot_client.get("/api/v1/account").json()

    assert (profile["name"], profile["phone"]) == ("Amy", "+44 7700 900123")


@pytest.mark.parametrize("phone", ["call me", "(---) ---"])
def test_invalid_phone_is_named_in_the_error(pilot_client, phone):
    error = pilot_client.put("/api/v1/account", {"name": "Amy", "phone": phone}).json()

    assert (error["code"], list(error["fields"])) == ("invalid", ["phone"])


def test_profile_update_cannot_grant_moderation(pilot_client):
    body = {"name": "Amy", "phone": "", "isModerator": True}

    assert pilot_client.put("/api/v1/account", body).json()["isModerator"] is False
