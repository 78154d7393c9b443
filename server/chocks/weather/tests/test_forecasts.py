import time
from datetime import timedelta

import httpx
import pytest

from chocks.airfields.tests.factories import AccessRequestFactory, AirfieldFactory
from chocks.weather.forecasts import open_meteo
from chocks.weather.forecasts.atmosphere import compute_thermal
from chocks.weather.forecasts.services import get_forecast
from chocks.weather.tests.responses import build_forecast_body
from tests.concurrency import run_concurrently


def test_guest_receives_the_current_conditions(fetch_weather):
    assert fetch_weather()["forecast"]["conditions"] == {
        "wind": {"directionDeg": 270, "speedKt": 15, "gustKt": 22},
        "qnhHpa": 1020.3,
        "visibilityM": 24140,
        "cloudBaseFt": 2000,
        "isClearOfLowCloud": False,
        "temperatureC": 7,
        "dewPointC": 2,
    }


def test_request_asks_for_knots_at_the_rounded_position(fetch_weather, forecast_route):
    fetch_weather()

    params = forecast_route.calls.last.request.url.params
    names = ["latitude", "longitude", "elevation", "wind_speed_unit"]
    assert [params[name] for name in names] == ["51.19", "-1.23", "168", "kn"]


def test_cloud_levels_are_heights_above_ground(fetch_weather):
    assert fetch_weather()["forecast"]["hours"][0]["cloudLevels"] == [
        {"heightFt": 1385, "coverPercent": 0},
        {"heightFt": 2828, "coverPercent": 70},
    ]


def test_day_lists_no_wind_for_hours_of_darkness(fetch_weather, forecast_route):
    forecast_route.respond(json=build_forecast_body(is_day=0))

    assert fetch_weather()["forecast"]["days"][0]["daylightWinds"] == []


def test_thermal_stops_at_the_cumulus_base(fetch_weather):
    assert fetch_weather()["forecast"]["hours"][0]["thermal"] == {
        "strengthKt": 3.9,
        "heightFt": 4000,
    }


def test_downward_heat_flux_gives_no_thermal():
    assert compute_thermal(-20, 400, 5, 3) == {"strength_kt": 0, "height_ft": 0}


def test_null_series_are_unknown(fetch_weather, forecast_route):
    names = set(build_forecast_body()["current"]) - {"time", "is_day"}
    forecast_route.respond(json=build_forecast_body(**dict.fromkeys(names)))

    conditions = fetch_weather()["forecast"]["conditions"]

    assert conditions == dict.fromkeys(conditions) | {"isClearOfLowCloud": False}


def test_clear_sky_differs_from_an_unknown_cloud_base(fetch_weather, forecast_route):
    forecast_route.respond(json=build_forecast_body(cloud_cover_900hPa=0))

    assert fetch_weather()["forecast"]["conditions"]["isClearOfLowCloud"] is True


def test_thermal_failure_leaves_the_rest_of_the_forecast(fetch_weather, thermal_route):
    thermal_route.respond(503)

    [hour] = fetch_weather()["forecast"]["hours"]

    assert (hour["thermal"], hour["temperatureC"]) == (None, 7)


@pytest.mark.parametrize(
    "failure",
    [
        httpx.Response(429, json={"error": True, "reason": "Daily API request limit exceeded"}),
        httpx.Response(200, text="<html>"),
        httpx.Response(200, json={"hourly": None}),
        httpx.ReadTimeout("timed out"),
    ],
)
def test_source_failure_gives_no_forecast(fetch_weather, forecast_route, failure):
    forecast_route.side_effect = [failure]

    assert fetch_weather()["forecast"] is None


def test_failed_refresh_serves_the_earlier_forecast(fetch_weather, forecast_route, time_machine):
    fetch_weather()
    forecast_route.respond(503)
    time_machine.shift(timedelta(hours=2))

    assert fetch_weather()["forecast"]["fetchedAt"] == "2027-01-08T12:00:00Z"


def test_failure_is_not_retried_at_once(fetch_weather, forecast_route):
    forecast_route.respond(429)

    fetch_weather()
    fetch_weather()

    assert forecast_route.call_count == 1


@pytest.mark.parametrize(("age_minutes", "expected_count"), [(29, 1), (30, 2)])
def test_forecast_is_cached_for_half_an_hour(
    fetch_weather, forecast_route, time_machine, age_minutes, expected_count
):
    fetch_weather()
    time_machine.shift(timedelta(minutes=age_minutes))
    fetch_weather()

    assert forecast_route.call_count == expected_count


def test_fifty_simultaneous_requests_share_one_fetch(airfield, forecast_route):
    def respond_slowly(request):
        time.sleep(0.2)
        return httpx.Response(200, json=build_forecast_body())

    forecast_route.side_effect = respond_slowly

    forecasts = run_concurrently([lambda: get_forecast(airfield)] * 50)

    assert forecast_route.call_count == 1
    assert [forecast["conditions"]["qnh_hpa"] for forecast in forecasts] == [1020.3] * 50


def test_nothing_is_fetched_beyond_the_free_limit(forecast_route, monkeypatch):
    monkeypatch.setitem(open_meteo.FREE_FORECAST_LIMITS, timedelta(days=1), 2)

    for latitude in (51, 52, 53):
        get_forecast(AirfieldFactory.build(latitude=latitude))

    assert forecast_route.call_count == 2


def test_api_key_is_sent_but_not_logged(fetch_weather, respx_mock, settings, caplog):
    settings.OPEN_METEO_API_KEY = "paid-key"
    route = respx_mock.get(open_meteo.CUSTOMER_URL).respond(503)

    fetch_weather()

    assert route.calls.last.request.url.params["apikey"] == "paid-key"
    assert caplog.messages == ["Forecast refresh failed: Open-Meteo returned status 503."]


@pytest.mark.parametrize(("status", "expected_status"), [("requested", 404), ("approved", 200)])
def test_private_airfield_requires_approval(pilot, pilot_client, status, expected_status):
    strip = AccessRequestFactory(pilot=pilot, status=status).airfield

    assert pilot_client.get(f"/api/v1/weather/{strip.id}").status_code == expected_status
