import pytest

from chocks.airfields.tests.factories import AirfieldFactory

UPLOAD_URL = "/api/v1/weatherstation/updateweatherstation.php"
MEASUREMENTS = {"winddir": 269, "windspeedmph": 17.3, "windgustmph": 25.3, "tempf": 50}


def get_station_url(airfield):
    return f"/api/v1/operator/airfields/{airfield.id}/weather-station"


@pytest.fixture
def upload_reading(guest_client, pilot_client, airfield):
    credentials = {
        "PASSWORD": pilot_client.post(get_station_url(airfield)).json()["key"],
        "ID": pilot_client.get(get_station_url(airfield)).json()["stationId"],
    }
    return lambda **query: guest_client.get(UPLOAD_URL, credentials | MEASUREMENTS | query)


def test_upload_is_acknowledged(upload_reading):
    assert upload_reading(action="updateraw").content == b"success\n"


def test_reading_appears_in_aviation_units(upload_reading, fetch_weather):
    upload_reading(dewptf=41, baromin=30.12, dateutc="2027-1-8 11:58:0")

    assert fetch_weather()["station"] == {
        "observedAt": "2027-01-08T11:58:00Z",
        "reading": {
            "wind": {"directionDeg": 269, "speedKt": 15, "gustKt": 22},
            "temperatureC": 10,
            "dewPointC": 5,
            "pressureHpa": 1019.98,
        },
    }


def test_station_without_an_upload_is_not_shown(upload_reading, fetch_weather):
    assert fetch_weather()["station"] is None


def test_averaged_wind_is_preferred(upload_reading, fetch_weather):
    upload_reading(winddir_avg2m=250)

    assert fetch_weather()["station"]["reading"]["wind"]["directionDeg"] == 250


@pytest.mark.parametrize("value", ["-9999", "", "nan", "inf", "fast"])
def test_missing_speed_is_an_unknown_wind(upload_reading, fetch_weather, value):
    upload_reading(windspeedmph=value)

    assert fetch_weather()["station"]["reading"]["wind"] is None


def test_delayed_upload_does_not_replace_a_later_one(upload_reading, fetch_weather):
    upload_reading()
    upload_reading(tempf=32, dateutc="2027-01-08 09:00:00")

    assert fetch_weather()["station"]["reading"]["temperatureC"] == 10


@pytest.mark.parametrize(
    ("query", "expected_status"),
    [
        ({"PASSWORD": "wrong"}, 401),
        ({"ID": "\x00"}, 401),
        ({"dateutc": "yesterday"}, 400),
        ({"dateutc": "2027-01-08 13:00:00"}, 400),
        ({"windspeedmph": "", "tempf": ""}, 400),
    ],
)
def test_invalid_upload_is_refused(upload_reading, query, expected_status):
    assert upload_reading(**query).status_code == expected_status


@pytest.mark.parametrize("method", ["post", "delete"])
def test_replaced_or_revoked_key_is_refused(upload_reading, pilot_client, airfield, method):
    getattr(pilot_client, method)(get_station_url(airfield))

    assert upload_reading().status_code == 401


@pytest.mark.parametrize("method", ["get", "post", "delete"])
def test_only_the_operator_manages_a_station(pilot_client, method):
    assert getattr(pilot_client, method)(get_station_url(AirfieldFactory())).status_code == 404
