import pytest


@pytest.fixture(autouse=True)
def log_flights(admin, member):
    member.log_flight(date="2026-12-31")
    member.log_flight(date="2027-01-01", meterStart="101.2", meterEnd="102.2")
    member.log_flight(date="2027-01-02", meterStart="102.2", meterEnd="102.7", fuelPaidGbp="0")
    member.void_flight(member.log_flight().json())
    admin.log_flight(meterStart="102.7", meterEnd="103.7", fuelPaidGbp="0")


def list_amounts_due(statement):
    return [(entry["pilot"]["name"], entry["totals"]["dueGbp"]) for entry in statement["accounts"]]


def test_totals_cover_the_chargeable_flights_of_the_month(member):
    assert member.get_statement()["totals"] == {
        "meterHours": "1.50",
        "chargesGbp": "225.00",
        "fuelCreditGbp": "40.00",
        "dueGbp": "185.00",
    }


def test_member_sees_only_their_own_account(member):
    assert list_amounts_due(member.get_statement()) == [("Ben", "185.00")]


def test_admin_sees_every_account(admin):
    assert list_amounts_due(admin.get_statement()) == [("Ben", "185.00"), ("Amy", "150.00")]


def test_former_member_stays_on_the_statement(admin, member):
    admin.remove_member(member)

    assert list_amounts_due(admin.get_statement("2026-12")) == [("Ben", "140.00")]


def test_overview_has_the_users_own_amount_due(admin):
    assert admin.get_syndicate()["monthDueGbp"] == "150.00"


def test_invalid_month_is_refused(admin):
    assert list(admin.get_statement("2027-13")["fields"]) == ["month"]
