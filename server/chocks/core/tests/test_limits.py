import pytest
from django.core.cache import caches


def request_code(client, index, forwarded_for):
    body = {"email": f"{index}@example.com"}
    return client.post("/api/v1/auth/request-code", body, HTTP_X_FORWARDED_FOR=forwarded_for)


@pytest.fixture
def throttled_client(guest_client, settings):
    """A client behind one proxy, which has reported 30 requests from 192.0.2.1."""
    settings.REST_FRAMEWORK = settings.REST_FRAMEWORK | {"NUM_PROXIES": 1}
    for index in range(30):
        request_code(guest_client, index, "192.0.2.1")
    return guest_client


def test_throttle_uses_the_address_that_the_proxy_appended(throttled_client):
    assert request_code(throttled_client, 30, "192.0.2.2, 192.0.2.1").status_code == 429


def test_throttle_counts_clients_of_one_proxy_separately(throttled_client):
    assert request_code(throttled_client, 30, "192.0.2.2").status_code == 204


def test_body_over_the_limit_is_refused(pilot_client, settings):
    settings.DATA_UPLOAD_MAX_MEMORY_SIZE = 100

    response = pilot_client.put("/api/v1/account", {"name": "x" * 100, "phone": ""})

    assert (response.status_code, response.json()["code"]) == (413, "too_large")


def test_unknown_route_has_the_error_shape(guest_client):
    error = guest_client.get("/api/v1/unknown").json()

    assert error == {"code": "not_found", "message": "Not found.", "fields": {}}


def test_too_many_query_parameters_have_the_error_shape(guest_client):
    response = guest_client.get("/api/v1/hospitality", {"airfieldIds": ["1"] * 1001})

    assert (response.status_code, response.json()["code"]) == (400, "invalid")


def test_request_succeeds_if_its_throttle_window_ends_meanwhile(guest_client, monkeypatch):
    monkeypatch.setattr(caches["throttles"], "add", lambda *args: False)

    assert request_code(guest_client, 0, "192.0.2.1").status_code == 204
