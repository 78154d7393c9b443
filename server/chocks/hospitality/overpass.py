import time
from typing import Any

import httpx
from django.conf import settings

from chocks.core.proximity import Bounds
from chocks.core.sources import SourceError, send_request, translate_errors
from chocks.hospitality.models import Venue

QUERY_TIMEOUT_SECONDS = 120
RETRY_DELAY_SECONDS = 60
BUSY_STATUSES = (429, 504)


def parse_venue(element: dict[str, Any]) -> Venue | None:
    """Return None for an element that is unnamed, of another kind or closed to the public."""
    tags = element.get("tags", {})
    position = element.get("center", element)
    is_listed = tags.get("amenity") in Venue.Kind.values and tags.get("name") and "lat" in position
    if not is_listed or tags.get("access") in ("private", "no"):
        return None
    phones = tags.get("phone") or tags.get("contact:phone") or ""
    return Venue(
        id=f"{element['type']}/{element['id']}",
        kind=tags["amenity"],
        name=tags["name"],
        latitude=position["lat"],
        longitude=position["lon"],
        opening_hours=tags.get("opening_hours"),
        phone=phones.split(";")[0].strip() or None,
    )


def send_query(query: str) -> httpx.Response:
    return send_request(
        "POST",
        settings.OVERPASS_URL,
        data={"data": query},
        timeout_seconds=QUERY_TIMEOUT_SECONDS + 30,
    )


class Overpass:
    is_sample = False

    def fetch_venues(self, bounds: Bounds) -> list[Venue]:
        kinds = "|".join(Venue.Kind.values)
        query = (
            f"[out:json][timeout:{QUERY_TIMEOUT_SECONDS}];"
            f'nwr[amenity~"^({kinds})$"][name]({bounds});out center;'
        )
        with translate_errors("Overpass"):
            response = send_query(query)
            if response.status_code in BUSY_STATUSES:
                time.sleep(RETRY_DELAY_SECONDS)
                response = send_query(query)
            body = response.raise_for_status().json()
            # A query that times out has status 200 and incomplete elements.
            if body.get("remark", "").startswith("runtime error"):
                raise SourceError(f"Overpass reported a {body['remark']}")
            return [venue for element in body["elements"] if (venue := parse_venue(element))]
