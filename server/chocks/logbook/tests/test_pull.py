from uuid import uuid4

import pytest

from chocks.logbook.tests.devices import Device, build_change, build_deletion, build_flight
from tests.factories import UserFactory

EXPENSE = {
    "category": "dues",
    "description": "Club",
    "amountGbp": "95.00",
    "date": "2026-01-31",
    "recurrence": "monthly",
    "endDate": None,
    "amountChanges": [{"fromDate": "2026-06-01", "amountGbp": "99.50"}],
}
BROUGHT_FORWARD = {
    "asAtDate": "2024-12-31",
    "aircraftClass": "sep",
    "p1Minutes": 6000,
    "p2Minutes": 0,
    "dualMinutes": 3000,
    "instructorMinutes": 0,
    "nightMinutes": 300,
    "ifrMinutes": 0,
    "instrumentMinutes": 60,
    "dayLandingCount": 250,
    "nightLandingCount": 12,
}


@pytest.mark.parametrize(
    ("kind", "values"), [("expense", EXPENSE), ("broughtForward", BROUGHT_FORWARD)]
)
def test_record_is_pulled_as_it_was_pushed(device, kind, values):
    record = {"id": str(uuid4()), **values}
    device.push_changes(build_change(record, kind=kind))

    assert device.pull_changes()["changes"][0]["record"] == record


def test_pull_omits_known_revisions(device, stored_flight):
    assert device.pull_changes(since_revision=1)["changes"] == []


def test_pull_omits_other_users_records(stored_flight):
    assert Device(UserFactory()).pull_changes()["changes"] == []


def test_pages_follow_revision_order_across_tables(device, monkeypatch):
    monkeypatch.setattr("chocks.logbook.pull.PAGE_SIZE", 2)
    device.push_changes(
        build_change(build_flight()), build_deletion(build_flight()), build_change(build_flight())
    )

    first_page = device.pull_changes()
    second_page = device.pull_changes(first_page["revision"])

    assert [
        ([change["revision"] for change in page["changes"]], page["hasMore"])
        for page in (first_page, second_page)
    ] == [([1, 2], True), ([3], False)]
