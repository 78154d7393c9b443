from datetime import UTC, datetime

NOW = datetime(2027, 1, 8, 12, tzinfo=UTC)
NOW_SECONDS = int(NOW.timestamp())

THERMAL_BODY = {
    "hourly": {
        "time": [NOW_SECONDS],
        "sensible_heat_flux": [200],
        "boundary_layer_height": [1500],
        "temperature_2m": [20],
        "dew_point_2m": [10],
    }
}


def build_forecast_body(**overrides):
    """A response with one hour and one day, in which `overrides` replace variables."""
    row = {
        "time": NOW_SECONDS,
        "is_day": 1,
        "wind_direction_10m": 270,
        "wind_speed_10m": 15.2,
        "wind_gusts_10m": 21.8,
        "temperature_2m": 7.0,
        "dew_point_2m": 2.0,
        "pressure_msl": 1020.3,
        "visibility": 24140.0,
        "weather_code": 3,
        "geopotential_height_1000hPa": 160,
        "cloud_cover_1000hPa": 100,
        "geopotential_height_950hPa": 590,
        "cloud_cover_950hPa": 0,
        "geopotential_height_900hPa": 1030,
        "cloud_cover_900hPa": 70,
    } | overrides
    return {
        "elevation": 168,
        "current": row,
        "hourly": {name: [value] for name, value in row.items()},
        "daily": {"time": [NOW_SECONDS - 12 * 3600], "weather_code": [3]},
    }


def build_metar_row(groups="28014KT 9999 SCT028 07/00 Q1020", icao="EGVO", age_minutes=10, **row):
    return {
        "icaoId": icao,
        "name": "Odiham Arpt, EN, GB",
        "lat": 51.234,
        "lon": -0.943,
        "obsTime": NOW_SECONDS - age_minutes * 60,
        "rawOb": f"METAR {icao} 081150Z {groups}",
    } | row


def build_taf_row(groups="28014KT 9999 SCT028", icao="EGVO", **row):
    return {
        "icaoId": icao,
        "lat": 51.234,
        "lon": -0.943,
        "issueTime": "2027-01-08T11:00:00.000Z",
        "validTimeTo": NOW_SECONDS + 9 * 3600,
        "rawTAF": f"TAF {icao} 081100Z 0812/0821 {groups}",
    } | row
