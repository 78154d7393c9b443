from datetime import timedelta

import pytest

from chocks.airfields.tests.factories import AirfieldFactory
from chocks.fuel_prices.tasks import refresh_fuel_prices


def test_forecourts_are_listed_nearest_first(service, fetch_prices):
    service.add_forecourt("Town", latitude=51.3)
    service.add_forecourt("Village", latitude=51.2)
    refresh_fuel_prices()

    assert [forecourt["name"] for forecourt in fetch_prices()["forecourts"]] == ["Village", "Town"]


@pytest.mark.parametrize(
    "fields",
    [{"latitude": 51.42}, {"latitude": None}, {"price": None}, {"temporary_closure": True}],
)
def test_unusable_forecourt_is_omitted(service, fetch_prices, fields):
    service.add_forecourt("Village")
    service.add_forecourt("Omitted", **fields)
    refresh_fuel_prices()

    assert [forecourt["name"] for forecourt in fetch_prices()["forecourts"]] == ["Village"]


def test_price_in_pounds_is_flagged_and_unaltered(service, fetch_prices):
    service.add_forecourt(price=1.459)
    refresh_fuel_prices()

    assert fetch_prices()["forecourts"][0]["prices"] == [
        {
            "grade": "E5",
            "pencePerLitre": "1.4590",
            "updatedAt": "2027-01-06T08:00:00Z",
            "isPlausible": False,
        }
    ]


def test_prices_are_unavailable_before_an_import(fetch_prices):
    assert fetch_prices()["code"] == "fuel_prices_unavailable"


def test_prices_are_unavailable_an_hour_after_the_last_import(service, fetch_prices, time_machine):
    service.add_forecourt()
    refresh_fuel_prices()
    time_machine.shift(timedelta(minutes=61))

    assert fetch_prices()["code"] == "fuel_prices_unavailable"


def test_private_airfield_is_not_found(pilot_client):
    strip = AirfieldFactory(is_private=True)

    assert pilot_client.get(f"/api/v1/fuel-prices/{strip.id}").status_code == 404
