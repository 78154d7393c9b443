import logging
import re
from datetime import UTC, datetime, timedelta
from typing import Any

from chocks.core.proximity import Bounds
from chocks.core.sources import MALFORMED_DATA_ERRORS, SourceError, send_request, translate_errors
from chocks.weather.models import Report

logger = logging.getLogger(__name__)

BASE_URL = "https://aviationweather.gov/api/data"
TIMEOUT_SECONDS = 20
UK_BOUNDS = Bounds(south=49, west=-9, north=61, east=2)
# The service truncates a response to this many rows without saying so.
MAX_ROW_COUNT = 400
MIN_LATITUDE_SPAN = 1.5
# After this long, a station that has closed gives way to the next nearest.
METAR_RETENTION = timedelta(hours=3)


def parse_station_name(row: dict[str, Any]) -> str:
    """Convert `London/Heathrow Intl, EN, GB` to `London Heathrow`."""
    site = (row.get("name") or "").split(",")[0].replace("/", " ")
    return re.sub(r"\s+(Intl|Arpt|Airport)\b.*", "", site).strip(" ()") or row["icaoId"]


def parse_report(kind: Report.Kind, row: dict[str, Any]) -> Report:
    if kind == Report.Kind.METAR:
        raw_text = row["rawOb"]
        issued_at = datetime.fromtimestamp(row["obsTime"], UTC)
        expires_at = issued_at + METAR_RETENTION
    else:
        raw_text = row["rawTAF"]
        issued_at = datetime.fromisoformat(row["issueTime"]).astimezone(UTC)
        expires_at = datetime.fromtimestamp(row["validTimeTo"], UTC)
    return Report(
        kind=kind,
        icao=row["icaoId"].upper(),
        station_name=parse_station_name(row),
        latitude=float(row["lat"]),
        longitude=float(row["lon"]),
        raw_text=" ".join(raw_text.split()).rstrip("="),
        issued_at=issued_at,
        expires_at=expires_at,
    )


class AviationWeather:
    is_sample = False

    def fetch_reports(self, kind: Report.Kind) -> list[Report]:
        """Return unsaved, undecoded reports. A malformed row is skipped."""
        with translate_errors("aviationweather.gov"):
            rows = self.fetch_rows(kind, UK_BOUNDS)
        reports = []
        for row in rows:
            try:
                reports.append(parse_report(kind, row))
            except MALFORMED_DATA_ERRORS as error:
                logger.warning("Skipped a malformed %s row: %r", kind, error)
        return reports

    def fetch_rows(self, kind: Report.Kind, bounds: Bounds) -> list[dict[str, Any]]:
        response = send_request(
            "GET",
            f"{BASE_URL}/{kind}",
            params={"bbox": str(bounds), "format": "json"},
            timeout_seconds=TIMEOUT_SECONDS,
        )
        rows = [] if response.status_code == 204 else response.raise_for_status().json()
        if len(rows) < MAX_ROW_COUNT:
            return rows
        if bounds.north - bounds.south <= MIN_LATITUDE_SPAN:
            raise SourceError(f"The {kind} response for bbox {bounds} is still truncated.")
        middle = (bounds.south + bounds.north) / 2
        halves = [bounds._replace(north=middle), bounds._replace(south=middle)]
        return [row for half in halves for row in self.fetch_rows(kind, half)]
