"""Decodes reports with avwx-engine into the shapes of the report serializers."""

import re
from datetime import date
from typing import Any

from avwx.current import metar, taf
from avwx.structs import Cloud, MetarData, Number, TafLineData, Timestamp, Units

from chocks.core.units import HPA_PER_INHG, KNOTS_PER_MPS, METRES_PER_STATUTE_MILE
from chocks.weather.measurements import Wind, build_wind, scale_value

# The parser reads a station's prefix only to choose between the ICAO and North American formats.
ICAO_FORMAT_STATION = "EGLL"
UNIT_FACTORS = {
    "kt": 1,
    "m/s": KNOTS_PER_MPS,
    "m": 1,
    "sm": METRES_PER_STATUTE_MILE,
    "hPa": 1,
    "inHg": HPA_PER_INHG,
}
NO_CLOUD_CODES = {"CAVOK", "CLR", "NCD", "NSC", "SKC"}
CLOUD_COVERS = {"FEW", "SCT", "BKN", "OVC", "VV"}
# Separates the meaningful groups that the parser leaves over from fragments of missing groups.
EXTRA_CODE_PATTERN = re.compile(r"NSW|CB|TCU|\d{4}[NSEW]{1,2}")


def read_number(number: Number | None, unit: str | None = None) -> float | None:
    """Return the value of `number`, converted from `unit` to knots, metres or hectopascals."""
    return scale_value(number.value, UNIT_FACTORS[unit] if unit else 1) if number else None


def read_time(timestamp: Timestamp | None) -> str | None:
    return timestamp.dt.isoformat() if timestamp and timestamp.dt else None


def decode_wind(data: MetarData | TafLineData, units: Units) -> Wind | None:
    return build_wind(
        read_number(data.wind_direction),
        read_number(data.wind_speed, units.wind_speed),
        read_number(data.wind_gust, units.wind_speed),
        is_variable=data.wind_direction is not None and data.wind_direction.repr == "VRB",
    )


def decode_cloud(cloud: Cloud) -> dict[str, Any]:
    return {
        "cover": cloud.type,
        "base_ft": None if cloud.base is None else cloud.base * 100,
        "convective_type": next((name for name in ("CB", "TCU") if name in cloud.repr), None),
    }


def decode_elements(data: MetarData | TafLineData, units: Units) -> dict[str, Any]:
    codes = [code.repr for code in data.wx_codes]
    codes += [group for group in data.other if EXTRA_CODE_PATTERN.fullmatch(group)]
    if "SKC" in data.other:
        codes.append("NSC")
    if data.visibility and data.visibility.repr == "CAVOK":
        codes.append("CAVOK")
    return {
        "wind": decode_wind(data, units),
        "wind_range_deg": [number.value for number in data.wind_variable_direction or []],
        "visibility_m": read_number(data.visibility, units.visibility),
        "codes": codes,
        "clouds": [decode_cloud(cloud) for cloud in data.clouds if cloud.type in CLOUD_COVERS],
    }


def decode_period(line: TafLineData, units: Units) -> dict[str, Any]:
    """The times of a BECMG period are those of its transition."""
    is_transition = line.type == "BECMG"
    return {
        "change": line.type if line.type in ("BECMG", "TEMPO") else None,
        "probability_percent": read_number(line.probability),
        "starts_at": read_time(line.transition_start if is_transition else line.start_time),
        "ends_at": read_time(line.start_time if is_transition else line.end_time),
        "elements": decode_elements(line, units),
    }


def decode_taf(raw_text: str, issued_on: date) -> dict[str, Any]:
    # The parser discards NSC but keeps SKC, which `decode_elements` converts back.
    data, units, _ = taf.parse(ICAO_FORMAT_STATION, re.sub(r"\bNSC\b", "SKC", raw_text), issued_on)
    if data is None or units is None:
        raise ValueError("raw_text is empty.")
    return {"periods": [decode_period(line, units) for line in data.forecast]}


def decode_trends(trend_text: str, issued_on: date) -> list[dict[str, Any]]:
    """A METAR's trend has the syntax of a TAF's change groups, so it is parsed under a header."""
    header = f"{ICAO_FORMAT_STATION} {issued_on:%d}0000Z {issued_on:%d}00/{issued_on:%d}24"
    _, *periods = decode_taf(f"{header} {trend_text}", issued_on)["periods"]
    return [period | {"starts_at": None, "ends_at": None} for period in periods]


def decode_metar(raw_text: str, issued_on: date) -> dict[str, Any]:
    observation, *trends = re.split(r" (?=TEMPO|BECMG)", raw_text.split(" RMK")[0], maxsplit=1)
    # The parser loses the temperature of `16///`, but accepts MM for the missing dew point.
    data, units, _ = metar.parse_in(re.sub(r"( M?\d\d)///", r"\1/MM", observation), issued_on)
    elements = decode_elements(data, units)
    no_cloud_codes = NO_CLOUD_CODES.intersection(observation.split())
    elements["codes"] += sorted(no_cloud_codes.difference(elements["codes"]))
    bases_ft = [cloud["base_ft"] for cloud in elements["clouds"]]
    return {
        "conditions": {
            "wind": elements["wind"],
            "qnh_hpa": read_number(data.altimeter, units.altimeter),
            "visibility_m": elements["visibility_m"],
            # A layer of unknown height may be the lowest.
            "cloud_base_ft": None if None in bases_ft else min(bases_ft, default=None),
            "is_clear_of_low_cloud": bool(no_cloud_codes),
            "temperature_c": read_number(data.temperature),
            "dew_point_c": read_number(data.dewpoint),
        },
        "elements": elements,
        "trends": decode_trends(trends[0], issued_on) if trends else [],
    }
