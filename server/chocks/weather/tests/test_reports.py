import httpx
import pytest

from chocks.weather.reports import services
from chocks.weather.reports.aviation_weather import BASE_URL
from chocks.weather.tasks import refresh_reports
from chocks.weather.tests.responses import NOW_SECONDS, build_metar_row, build_taf_row


@pytest.fixture
def metar_route(respx_mock):
    return respx_mock.get(f"{BASE_URL}/metar")


@pytest.fixture
def import_rows(db, respx_mock, metar_route):
    def run_import(metars=(), tafs=()):
        # A side_effect that the test has set takes precedence.
        metar_route.return_value = httpx.Response(200, json=list(metars))
        respx_mock.get(f"{BASE_URL}/taf").respond(json=list(tafs))
        refresh_reports()

    return run_import


def test_each_report_comes_from_the_nearest_station_that_has_one(import_rows, fetch_weather):
    import_rows(
        metars=[build_metar_row(icao="EGLL", lon=-0.461), build_metar_row()],
        tafs=[build_taf_row(icao="EGLL", lon=-0.461)],
    )

    weather = fetch_weather()

    assert (weather["metar"]["stationName"], weather["taf"]["icao"]) == ("Odiham", "EGLL")


@pytest.mark.parametrize("status", [204, 429, 500])
def test_response_without_data_keeps_the_stored_report(
    import_rows, metar_route, fetch_weather, status
):
    import_rows(metars=[build_metar_row()])
    metar_route.respond(status)

    refresh_reports()

    assert fetch_weather()["metar"]["icao"] == "EGVO"


def test_status_204_is_not_a_failure(import_rows, metar_route, caplog):
    metar_route.side_effect = [httpx.Response(204)]

    import_rows()

    assert caplog.messages == []


def test_metar_failure_leaves_the_tafs_and_forecast(import_rows, metar_route, fetch_weather):
    metar_route.side_effect = httpx.ConnectTimeout

    import_rows(tafs=[build_taf_row()])

    weather = fetch_weather()
    assert (weather["taf"]["icao"], weather["forecast"]["conditions"]["qnhHpa"]) == ("EGVO", 1020.3)


def test_forecast_failure_leaves_the_reports(import_rows, forecast_route, fetch_weather):
    import_rows(metars=[build_metar_row()])
    forecast_route.respond(503)

    assert fetch_weather()["metar"]["decoded"]["conditions"]["qnhHpa"] == 1020


def test_response_at_the_row_cap_is_fetched_again_in_halves(
    import_rows, metar_route, fetch_weather
):
    metar_route.side_effect = [
        httpx.Response(200, json=[build_metar_row(icao="EGPH", lat=55.95)] * 400),
        httpx.Response(200, json=[build_metar_row()]),
        httpx.Response(204),
    ]

    import_rows()

    boxes = [call.request.url.params["bbox"] for call in metar_route.calls]
    assert boxes == ["49,-9,61,2", "49,-9,55,2", "55,-9,61,2"]
    assert fetch_weather()["metar"]["icao"] == "EGVO"


@pytest.mark.parametrize(
    ("later_row", "expected_qnh"),
    [
        (build_metar_row("CAVOK Q1001", age_minutes=0), 1001),
        (build_metar_row("COR CAVOK Q1001"), 1001),
        (build_metar_row("CAVOK Q1001", age_minutes=40), 1020),
        (build_metar_row("NIL", age_minutes=0), 1020),
        (build_metar_row("CAVOK Q1001", age_minutes=0, lat=None), 1020),
    ],
    ids=["newer", "correction", "older", "nil", "malformed"],
)
def test_station_keeps_its_latest_usable_metar(import_rows, fetch_weather, later_row, expected_qnh):
    import_rows(metars=[build_metar_row()])
    import_rows(metars=[later_row])

    assert fetch_weather()["metar"]["decoded"]["conditions"]["qnhHpa"] == expected_qnh


def test_closed_station_gives_way_to_the_next_nearest(import_rows, fetch_weather):
    import_rows(metars=[build_metar_row(age_minutes=181), build_metar_row(icao="EGLL", lon=-0.461)])

    assert fetch_weather()["metar"]["icao"] == "EGLL"


def test_expired_taf_is_not_served(import_rows, fetch_weather):
    import_rows(tafs=[build_taf_row(validTimeTo=NOW_SECONDS)])

    assert fetch_weather()["taf"] is None


def test_cancellation_withdraws_the_stored_taf(import_rows, fetch_weather):
    import_rows(tafs=[build_taf_row()])
    import_rows(tafs=[build_taf_row("CNL", issueTime="2027-01-08T11:40:00.000Z")])

    assert fetch_weather()["taf"] is None


def test_undecodable_report_is_served_raw(import_rows, fetch_weather, monkeypatch):
    def raise_parser_error(raw_text, issued_on):
        raise IndexError

    monkeypatch.setattr(services, "decode_metar", raise_parser_error)
    import_rows(metars=[build_metar_row("GARBLED")])

    metar = fetch_weather()["metar"]
    assert (metar["rawText"], metar["decoded"]) == ("METAR EGVO 081150Z GARBLED", None)
