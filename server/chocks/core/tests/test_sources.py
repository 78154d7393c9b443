import httpx
from django.db import connection

from chocks.core.sources import send_request


def test_database_connection_is_released_during_an_outside_request(transactional_db, respx_mock):
    respx_mock.get("https://service.example").side_effect = lambda request: httpx.Response(
        200, json={"is_connected": connection.connection is not None}
    )
    connection.ensure_connection()

    response = send_request("GET", "https://service.example", timeout_seconds=1)

    assert response.json() == {"is_connected": False}
