import pytest
from rest_framework_simplejwt.token_blacklist.models import OutstandingToken

from chocks.accounts.services import issue_session


@pytest.fixture
def token_body(pilot):
    return {"refreshToken": issue_session(pilot).refresh_token}


def test_refresh_gives_a_working_access_token(guest_client, token_body):
    access_token = guest_client.post("/api/v1/auth/refresh", token_body).json()["accessToken"]

    guest_client.credentials(HTTP_AUTHORIZATION=f"Bearer {access_token}")

    assert guest_client.get("/api/v1/account").status_code == 200


def test_refresh_token_is_not_stored(token_body):
    assert OutstandingToken.objects.get().token == ""


def test_sign_out_revokes_the_refresh_token(guest_client, token_body):
    guest_client.post("/api/v1/auth/sign-out", token_body)

    assert guest_client.post("/api/v1/auth/refresh", token_body).json()["code"] == "session_expired"


def test_access_token_of_a_deleted_account_says_so(pilot_client):
    pilot_client.delete("/api/v1/account")

    assert pilot_client.get("/api/v1/account").json()["code"] == "account_deleted"


def test_refresh_token_of_a_deleted_account_says_so(pilot_client, guest_client, token_body):
    pilot_client.delete("/api/v1/account")

    assert guest_client.post("/api/v1/auth/refresh", token_body).json()["code"] == "account_deleted"


def test_account_missing_from_a_backup_is_not_reported_as_deleted(pilot, pilot_client):
    pilot.delete()

    assert pilot_client.get("/api/v1/account").json()["code"] == "session_expired"
