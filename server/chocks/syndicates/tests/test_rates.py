import pytest

from chocks.syndicates.models import Syndicate


@pytest.fixture
def rate_history(admin):
    """£150 up to 2 January, £160 up to 7 January, and £200 from today."""
    Syndicate.objects.update(hourly_rate_gbp=160, rate_start_date="2027-01-03")
    Syndicate.objects.get().former_rates.create(hourly_rate_gbp=150, last_date="2027-01-02")
    admin.update_settings(hourlyRateGbp="200")


@pytest.mark.parametrize(
    ("date", "expected_rate"),
    [
        ("2027-01-02", "150.00"),
        ("2027-01-03", "160.00"),
        ("2027-01-07", "160.00"),
        ("2027-01-08", "200.00"),
    ],
)
def test_flight_is_charged_at_the_rate_of_its_date(rate_history, member, date, expected_rate):
    assert member.log_flight(date=date).json()["hourlyRateGbp"] == expected_rate


def test_rate_replaced_on_its_first_day_is_discarded(admin):
    admin.update_settings(hourlyRateGbp="200")

    assert admin.log_flight(date="2027-01-07").json()["hourlyRateGbp"] == "200.00"


def test_rate_without_a_start_date_becomes_a_former_rate(admin):
    Syndicate.objects.update(rate_start_date=None)

    syndicate = admin.update_settings(hourlyRateGbp="200").json()

    assert syndicate["formerRates"] == [{"hourlyRateGbp": "150.00", "lastDate": "2027-01-07"}]


def test_logged_flight_keeps_its_rate_through_a_correction(admin, member):
    flight = member.log_flight().json()
    admin.update_settings(hourlyRateGbp="200")

    assert member.correct_flight(flight, meterEnd="101.3").json()["costGbp"] == "155.00"


def test_flight_moved_across_a_rate_change_takes_the_new_rate(rate_history, member):
    flight = member.log_flight(date="2027-01-07").json()

    assert member.correct_flight(flight, date="2027-01-08").json()["hourlyRateGbp"] == "200.00"


def test_admin_corrects_the_rate(admin, member):
    admin.correct_flight(member.log_flight().json(), hourlyRateGbp="100")

    assert member.list_charges()[0]["costGbp"] == "80.00"


def test_corrected_rate_stays_when_the_date_moves_within_one_rate(admin, member):
    flight = admin.correct_flight(member.log_flight().json(), hourlyRateGbp="100").json()

    assert member.correct_flight(flight, date="2027-01-07").json()["hourlyRateGbp"] == "100.00"
