import time
from datetime import UTC, datetime
from typing import Any

import httpx
from django.conf import settings
from django.core.cache import cache

from chocks.core.sources import SourceError, send_request, translate_errors
from chocks.fuel_prices.models import Forecourt, FuelPrice
from chocks.fuel_prices.parsing import Record, parse_forecourt, parse_price, parse_records

BASE_URL = "https://www.fuel-finder.service.gov.uk/api/v1"
TIMEOUT_SECONDS = 30
REQUEST_INTERVAL_SECONDS = 2
MAX_BATCH_COUNT = 60
TOKEN_CACHE_KEY = "fuel-finder:token"
TOKEN_EXPIRY_MARGIN_SECONDS = 60


def issue_access_token() -> str:
    """Cache the token for all workers, since issuing one revokes its predecessor."""
    credentials = {
        "client_id": settings.FUEL_FINDER_CLIENT_ID,
        "client_secret": settings.FUEL_FINDER_CLIENT_SECRET,
    }
    url = f"{BASE_URL}/oauth/generate_access_token"
    response = send_request("POST", url, json=credentials, timeout_seconds=TIMEOUT_SECONDS)
    body = response.raise_for_status().json()
    grant = body.get("data", body)
    lifetime_seconds = grant["expires_in"] - TOKEN_EXPIRY_MARGIN_SECONDS
    cache.set(TOKEN_CACHE_KEY, grant["access_token"], lifetime_seconds)
    return grant["access_token"]


def request_batch(path: str, params: dict[str, Any]) -> httpx.Response:
    def send_with_token(token: str) -> httpx.Response:
        time.sleep(REQUEST_INTERVAL_SECONDS)
        url = BASE_URL + path
        return send_request(
            "GET", url, params=params, bearer_token=token, timeout_seconds=TIMEOUT_SECONDS
        )

    response = send_with_token(cache.get(TOKEN_CACHE_KEY) or issue_access_token())
    if response.status_code in (401, 403):
        return send_with_token(issue_access_token())
    return response


class FuelFinder:
    is_sample = False

    @property
    def is_configured(self) -> bool:
        return bool(settings.FUEL_FINDER_CLIENT_ID and settings.FUEL_FINDER_CLIENT_SECRET)

    def fetch_changes(self, since: datetime | None) -> tuple[list[Forecourt], list[FuelPrice]]:
        """Return what changed after `since`, or everything if it is None. Rows can repeat."""
        with translate_errors("Fuel Finder"):
            forecourts = parse_records(self.fetch_records("/pfs", since), parse_forecourt)
            price_records = [
                {"node_id": record["node_id"], **price}
                for record in self.fetch_records("/pfs/fuel-prices", since)
                for price in record.get("fuel_prices") or []
            ]
        return forecourts, parse_records(price_records, parse_price)

    def fetch_records(self, path: str, since: datetime | None) -> list[Record]:
        params = {}
        if since:
            params["effective-start-timestamp"] = f"{since.astimezone(UTC):%Y-%m-%d %H:%M:%S}"
        records: list[Record] = []
        for batch_number in range(1, MAX_BATCH_COUNT + 1):
            response = request_batch(path, {**params, "batch-number": batch_number})
            batch = [] if response.status_code == 404 else response.raise_for_status().json()
            if not isinstance(batch, list):
                raise SourceError(f"Batch {batch_number} of {path} is not an array.")
            if not batch:
                return records
            records += batch
        raise SourceError(f"{path} has more than {MAX_BATCH_COUNT} batches.")
