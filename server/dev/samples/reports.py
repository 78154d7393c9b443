import re
from datetime import UTC, datetime, timedelta
from typing import Any

from django.utils import timezone

from chocks.airfields.models import Airfield
from chocks.core.proximity import Bounds
from chocks.weather.models import Report
from chocks.weather.reports.aviation_weather import AviationWeather
from dev.samples.climate import SampleWeather, compute_weather

STATION_PATTERN = (
    "^EG(AA|AC|AE|BB|BJ|CC|DM|DY|FF|GD|GP|GW|HC|HH|HI|HQ|JB|JJ|KA|KB|KK|LF|LL|MC|MD|NH|NJ|NM|NS|NT"
    "|NV|NX|OS|OV|PA|PB|PC|PD|PE|PF|PH|PI|PK|PN|PO|PU|SC|SH|SS|TE|TK|VN|VO|XW)$"
)
PRECIPITATION_GROUPS = {61: "-RA", 80: "-SHRA"}
COVER_THRESHOLDS_PERCENT = {"OVC": 88, "BKN": 56, "SCT": 31, "FEW": 0}
MIN_REPORTED_GUST_KT = 22


def get_last_issue_time(interval: timedelta, lead_time: timedelta) -> datetime:
    """Return the latest time that is `lead_time` before a multiple of `interval`."""
    now = timezone.now()
    return now - (now + lead_time - datetime.fromtimestamp(0, UTC)) % interval


def format_elements(weather: SampleWeather) -> str:
    gust = f"G{weather.gust_kt:02.0f}" if weather.gust_kt >= MIN_REPORTED_GUST_KT else ""
    cover = next(
        name
        for name, threshold in COVER_THRESHOLDS_PERCENT.items()
        if weather.low_cover_percent >= threshold
    )
    groups = [
        f"{weather.wind_direction_deg:03.0f}{weather.wind_speed_kt:02.0f}{gust}KT",
        f"{min(weather.visibility_m, 9999):04.0f}",
        PRECIPITATION_GROUPS.get(weather.weather_code),
        f"{cover}{weather.cloud_base_ft // 100:03.0f}",
    ]
    return " ".join(filter(None, groups))


def format_temperature(temperature_c: float) -> str:
    return f"{'M' if temperature_c < 0 else ''}{abs(temperature_c):02.0f}"


def build_metar(station: Airfield) -> dict[str, Any]:
    issued_at = get_last_issue_time(timedelta(minutes=30), lead_time=timedelta(minutes=10))
    weather = compute_weather(station, issued_at)
    temperatures = "/".join(map(format_temperature, [weather.temperature_c, weather.dew_point_c]))
    return {
        "obsTime": issued_at.timestamp(),
        "rawOb": f"METAR {station.icao} {issued_at:%d%H%M}Z {format_elements(weather)} "
        f"{temperatures} Q{weather.qnh_hpa:04.0f}",
    }


def build_taf(station: Airfield) -> dict[str, Any]:
    issued_at = get_last_issue_time(timedelta(hours=3), lead_time=timedelta(hours=1))
    start, change_start, change_end, end = (
        issued_at + timedelta(hours=hours) for hours in (1, 4, 7, 10)
    )
    later_weather = compute_weather(station, change_end)
    text = (
        f"TAF {station.icao} {issued_at:%d%H%M}Z {start:%d%H}/{end:%d%H} "
        f"{format_elements(compute_weather(station, start))} "
        f"BECMG {change_start:%d%H}/{change_end:%d%H} {format_elements(later_weather)}"
    )
    if later_weather.low_cover_percent >= COVER_THRESHOLDS_PERCENT["BKN"]:
        text += f" PROB30 TEMPO {change_end:%d%H}/{end:%d%H} 4000 SHRA BKN009"
    return {"issueTime": issued_at.isoformat(), "validTimeTo": end.timestamp(), "rawTAF": text}


class SampleReports(AviationWeather):
    is_sample = True

    def fetch_rows(self, kind: Report.Kind, bounds: Bounds) -> list[dict[str, Any]]:
        build_report = build_metar if kind == Report.Kind.METAR else build_taf
        return [
            {
                "icaoId": station.icao,
                "name": re.sub(r"^(RAF|RNAS|MoD) ", "", station.name),
                "lat": station.latitude,
                "lon": station.longitude,
                **build_report(station),
            }
            for station in Airfield.objects.filter_public().filter(icao__regex=STATION_PATTERN)
        ]
