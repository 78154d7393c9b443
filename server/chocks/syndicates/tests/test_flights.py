import pytest

from chocks.syndicates.models import Syndicate


@pytest.mark.parametrize(
    ("rate", "meter_end", "fuel_paid", "expected_cost"),
    [
        ("150", "101.2", "40", "140.00"),
        ("150", "100.5", "200", "-125.00"),
        ("100.05", "100.1", "0", "10.01"),
        ("0", "101", "0", "0.00"),
    ],
)
def test_cost_is_hours_times_rate_less_fuel(admin, rate, meter_end, fuel_paid, expected_cost):
    admin.update_settings(hourlyRateGbp=rate)

    charge = admin.log_flight(meterEnd=meter_end, fuelPaidGbp=fuel_paid).json()

    assert charge["costGbp"] == expected_cost


@pytest.mark.parametrize(
    "values",
    [
        {"meterEnd": "100.0"},
        {"meterEnd": "1012"},
        {"fuelPaidGbp": "-1"},
        {"fuelLitres": "NaN"},
        {"date": "2027-01-09"},
    ],
)
def test_invalid_value_names_its_field(member, values):
    assert list(member.log_flight(**values).json()["fields"]) == list(values)


def test_correction_records_its_author_and_values(admin, member):
    admin.correct_flight(member.log_flight().json(), meterEnd="101.3")

    [correction] = member.list_flights()[0]["billing"]["corrections"]

    assert (correction["author"]["name"], correction["changes"]) == (
        "Amy",
        [{"field": "meter_end", "oldValue": "101.20", "newValue": "101.30"}],
    )


def test_unchanged_retry_adds_nothing(member):
    member.log_flight(id=member.log_flight().json()["id"])

    assert [flight["billing"]["corrections"] for flight in member.list_flights()] == [[]]


def test_edited_retry_is_applied(member):
    flight = member.log_flight().json()

    assert member.log_flight(id=flight["id"], fuelPaidGbp="0").json()["costGbp"] == "180.00"


def test_second_edited_retry_is_applied(member):
    flight = member.log_flight().json()
    member.log_flight(id=flight["id"], fuelPaidGbp="0")

    assert member.log_flight(id=flight["id"], fuelPaidGbp="10").json()["costGbp"] == "170.00"


def test_retry_does_not_undo_a_correction(admin, member):
    flight = member.log_flight().json()
    admin.correct_flight(flight, meterEnd="101.3")

    assert member.log_flight(id=flight["id"]).json()["meterEnd"] == "101.30"


def test_id_of_another_pilots_flight_is_refused(admin, member):
    assert member.log_flight(id=admin.log_flight().json()["id"]).status_code == 400


def get_hours(member):
    syndicate = member.get_syndicate()
    return [
        syndicate[name] for name in ["meterReading", "engineHours", "airframeHours", "hoursToCheck"]
    ]


def test_hours_follow_the_flights(admin, member):
    admin.log_flight(meterStart="101.2", meterEnd="102.0")
    member.log_flight(airframeHours="1.0")

    assert get_hours(member) == ["102.00", "802.00", "5001.80", "18.20"]


def test_void_flight_adds_no_hours(member):
    member.void_flight(member.log_flight().json())

    assert get_hours(member) == ["100.00", "800.00", "5000.00", "20.00"]


def test_flight_before_the_opening_reading_adds_no_hours(member):
    member.log_flight(date="2027-01-02", meterStart="99", meterEnd="100")

    assert get_hours(member) == ["100.00", "800.00", "5000.00", "20.00"]


def test_new_opening_figures_restart_the_hours(admin):
    Syndicate.objects.update(opening_date="2026-01-01")
    admin.log_flight()

    admin.update_settings(
        openingMeterReading="101.2", openingEngineHours="0", openingAirframeHours="5001.2"
    )

    assert get_hours(admin) == ["101.20", "0.00", "5001.20", "18.80"]


def test_later_opening_reading_requires_new_opening_hours(admin):
    admin.log_flight()

    error = admin.update_settings(openingMeterReading="101.2", openingEngineHours="0").json()

    assert (error["code"], get_hours(admin)[-1]) == ("outdated_opening_hours", "18.80")


def test_hours_without_an_opening_figure_are_unknown(admin):
    admin.update_settings(
        openingEngineHours=None, openingAirframeHours=None, checkDueAirframeHours=None
    )
    admin.log_flight()

    assert get_hours(admin) == ["101.20", None, None, None]


def test_member_sees_the_readings_but_not_the_cost_of_others(admin, member):
    admin.log_flight()

    [flight] = member.list_flights()

    assert (flight["meterEnd"], flight["billing"]) == ("101.20", None)
