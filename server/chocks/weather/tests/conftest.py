import pytest

from chocks.airfields.tests.factories import AirfieldFactory
from chocks.weather.forecasts.open_meteo import FREE_URL
from chocks.weather.tests.responses import NOW, THERMAL_BODY, build_forecast_body
from config.settings.base import FORECAST_SOURCE


@pytest.fixture(autouse=True)
def fix_time(time_machine):
    time_machine.move_to(NOW, tick=False)


@pytest.fixture(autouse=True)
def thermal_route(respx_mock):
    route = respx_mock.get(FREE_URL, params__contains={"models": "ncep_gfs_seamless"})
    return route.respond(json=THERMAL_BODY)


@pytest.fixture(autouse=True)
def forecast_route(respx_mock, settings):
    settings.FORECAST_SOURCE = FORECAST_SOURCE
    route = respx_mock.get(FREE_URL, params__contains={"forecast_days": 7})
    return route.respond(json=build_forecast_body())


@pytest.fixture
def airfield(pilot):
    return AirfieldFactory(elevation_ft=550, operators=[pilot])


@pytest.fixture
def fetch_weather(guest_client, airfield):
    return lambda: guest_client.get(f"/api/v1/weather/{airfield.id}").json()
