import re
from datetime import timedelta
from smtplib import SMTPException
from unittest.mock import patch

from django.core import mail
from django.utils import timezone

from chocks.accounts.models import EmailCode

EMAIL = "amy@example.com"


def request_code(client, email=EMAIL):
    return client.post("/api/v1/auth/request-code", {"email": email})


def receive_code(client, email=EMAIL):
    request_code(client, email)
    return re.search(r"\d{6}", mail.outbox[-1].body)[0]


def verify_code(client, code, email=EMAIL):
    return client.post("/api/v1/auth/verify", {"email": email, "code": code})


def submit_wrong_codes(client, code, attempt_count):
    for _ in range(attempt_count):
        verify_code(client, f"{(int(code) + 1) % 1_000_000:06d}")


def test_emailed_code_gives_a_working_access_token(guest_client):
    session = verify_code(guest_client, receive_code(guest_client)).json()

    guest_client.credentials(HTTP_AUTHORIZATION=f"Bearer {session['accessToken']}")

    assert guest_client.get("/api/v1/account").json()["email"] == EMAIL


def test_code_is_stored_as_a_sha256_digest(guest_client):
    receive_code(guest_client)

    assert re.fullmatch(r"[0-9a-f]{64}", EmailCode.objects.get().code_hash)


def test_code_works_once(guest_client):
    code = receive_code(guest_client)
    verify_code(guest_client, code)

    assert verify_code(guest_client, code).json()["code"] == "invalid_code"


def test_code_expires_after_ten_minutes(guest_client, time_machine):
    code = receive_code(guest_client)
    time_machine.move_to(timezone.now() + timedelta(minutes=10))

    assert verify_code(guest_client, code).status_code == 400


def test_fifth_attempt_succeeds(guest_client):
    code = receive_code(guest_client)
    submit_wrong_codes(guest_client, code, 4)

    assert verify_code(guest_client, code).status_code == 200


def test_sixth_attempt_fails(guest_client):
    code = receive_code(guest_client)
    submit_wrong_codes(guest_client, code, 5)

    assert verify_code(guest_client, code).status_code == 400


def test_address_ignores_case_and_outer_spaces(guest_client):
    code = receive_code(guest_client, " Amy@Example.COM ")

    assert verify_code(guest_client, code, "AMY@example.com").json()["profile"]["email"] == EMAIL


def test_reply_does_not_reveal_an_existing_account(guest_client, pilot):
    responses = [request_code(guest_client, email) for email in (pilot.email, EMAIL)]

    assert [(response.status_code, response.content) for response in responses] == [(204, b"")] * 2


def test_requests_are_throttled_by_address(guest_client):
    statuses = [request_code(guest_client).status_code for _ in range(6)]

    assert statuses == [204] * 5 + [429]


def test_requests_are_throttled_by_client(guest_client):
    responses = [request_code(guest_client, f"{index}@example.com") for index in range(31)]

    assert [response.status_code for response in responses] == [204] * 30 + [429]


def test_smtp_failure_is_reported(guest_client):
    with patch("chocks.accounts.email_codes.send_mail", side_effect=SMTPException):
        response = request_code(guest_client)

    assert (response.status_code, response.json()["code"]) == (503, "email_unavailable")
