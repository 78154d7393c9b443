from datetime import UTC, datetime

import httpx
import pytest

from chocks.airfields.tests.factories import AirfieldFactory
from chocks.fuel_prices import fuel_finder


class FakeFuelFinder:
    """Serves `records` one to a batch. A record has the fields of both paths."""

    def __init__(self, router):
        self.records = []
        self.valid_token = None
        self.failure = None
        self.token_route = router.post(f"{fuel_finder.BASE_URL}/oauth/generate_access_token")
        self.token_route.side_effect = self.issue_token
        self.batch_route = router.get(url__startswith=f"{fuel_finder.BASE_URL}/pfs")
        self.batch_route.side_effect = self.serve_batch

    def add_forecourt(self, name="Crossways", latitude=51.2, price=163.9, **fields):
        timestamp = "2027-01-06T08:00:00"
        record = {
            "node_id": name,
            "trading_name": name,
            "location": {"latitude": latitude, "longitude": -1.2347, "city": "MICHELDEVER"},
            "fuel_prices": [{"fuel_type": "e5", "price": price, "price_last_updated": timestamp}],
        }
        self.records.append(record | fields)

    def issue_token(self, request):
        self.valid_token = f"token-{self.token_route.call_count}"
        return httpx.Response(
            200, json={"data": {"access_token": self.valid_token, "expires_in": 3600}}
        )

    def serve_batch(self, request):
        if request.headers["Authorization"] != f"Bearer {self.valid_token}":
            return httpx.Response(403)
        index = int(request.url.params["batch-number"]) - 1
        if index < len(self.records):
            return httpx.Response(200, json=[self.records[index]])
        return self.failure or httpx.Response(404)


@pytest.fixture(autouse=True)
def service(db, respx_mock, settings, monkeypatch, time_machine):
    time_machine.move_to(datetime(2027, 1, 8, 12, tzinfo=UTC), tick=False)
    monkeypatch.setattr(fuel_finder, "REQUEST_INTERVAL_SECONDS", 0)
    settings.FUEL_FINDER_CLIENT_ID = "client"
    settings.FUEL_FINDER_CLIENT_SECRET = "secret"
    return FakeFuelFinder(respx_mock)


@pytest.fixture
def fetch_prices(guest_client):
    airfield = AirfieldFactory()
    return lambda: guest_client.get(f"/api/v1/fuel-prices/{airfield.id}").json()
