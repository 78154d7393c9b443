from uuid import uuid4

import pytest
from django.core.management import call_command

from chocks.logbook.models import Flight
from chocks.logbook.tests.devices import Device, build_change, build_deletion, build_flight
from tests.concurrency import run_concurrently
from tests.factories import UserFactory


def test_pushed_flight_reaches_another_device(pilot, stored_flight):
    assert Device(pilot).pull_remarks() == ["original"]


def test_repeated_push_keeps_the_revision(device, stored_flight):
    result = device.push_changes(build_change(stored_flight))

    assert result["accepted"] == [{"id": stored_flight["id"], "revision": 1}]


def test_edit_after_a_lost_response_is_no_conflict(device, stored_flight):
    device.push_changes(build_change(stored_flight, edit_sequence=2, remarks="edited"))

    assert device.pull_remarks() == ["edited"]


def test_delayed_request_does_not_replace_a_later_edit(device, stored_flight):
    device.push_changes(build_change(stored_flight, edit_sequence=3, remarks="latest"))
    device.push_changes(build_change(stored_flight, edit_sequence=2, remarks="delayed"))

    assert device.pull_remarks() == ["latest"]


def test_stale_edit_from_another_device_returns_the_stored_version(pilot, stored_flight):
    result = Device(pilot).push_changes(build_change(stored_flight, remarks="stale"))

    assert [conflict["record"]["remarks"] for conflict in result["conflicts"]] == ["original"]


def test_equal_content_from_another_device_is_no_conflict(pilot, stored_flight):
    result = Device(pilot).push_changes(build_change(stored_flight))

    assert result["accepted"] == [{"id": stored_flight["id"], "revision": 1}]


def test_invalid_record_does_not_block_its_batch(device):
    device.push_changes(
        build_change(build_flight(night_minutes=61)), build_change(build_flight(remarks="valid"))
    )

    assert device.pull_remarks() == ["valid"]


def test_rejection_names_the_field(device):
    result = device.push_changes(build_change(build_flight(night_minutes=61)))

    assert list(result["rejected"][0]["fieldErrors"]) == ["nightMinutes"]


def test_deletion_is_pulled_as_a_tombstone(device, stored_flight):
    device.push_changes(build_deletion(stored_flight, base_revision=1))

    assert device.pull_changes()["changes"] == [
        {"kind": "flight", "id": stored_flight["id"], "revision": 2, "record": None}
    ]


def test_deletion_erases_the_content(device, stored_flight):
    device.push_changes(build_deletion(stored_flight, base_revision=1))

    assert not Flight.objects.exists()


def test_undo_restores_a_deleted_flight(device, stored_flight):
    device.push_changes(build_deletion(stored_flight, base_revision=1))
    device.push_changes(build_change(stored_flight, base_revision=2))

    assert device.pull_remarks() == ["original"]


@pytest.mark.parametrize("build_write", [build_change, build_deletion])
def test_another_user_cannot_overwrite_a_record_by_its_uuid(device, stored_flight, build_write):
    Device(UserFactory()).push_changes(build_write(stored_flight, base_revision=1, remarks="other"))

    assert device.pull_remarks() == ["original"]


def test_another_user_cannot_read_a_record_through_a_conflict(stored_flight):
    result = Device(UserFactory()).push_changes(build_change(stored_flight, remarks="other"))

    assert result["conflicts"] == []


def test_push_with_an_outdated_epoch_is_refused(device):
    call_command("rotate_sync_epoch")

    assert device.push_changes(build_change(build_flight()))["code"] == "sync_epoch_changed"


def test_batch_over_the_limit_is_refused(device):
    changes = [build_deletion({"id": str(uuid4())}) for _ in range(501)]

    assert list(device.push_changes(*changes)["fields"]) == ["changes"]


@pytest.mark.parametrize("flight_count", [1, 200])
def test_query_count_is_constant(device, django_assert_num_queries, flight_count):
    changes = [build_change(build_flight()) for _ in range(flight_count)]

    with django_assert_num_queries(24):
        device.push_changes(*changes)


@pytest.mark.django_db(transaction=True)
def test_simultaneous_pushes_get_distinct_revisions(pilot):
    devices = [Device(pilot) for _ in range(5)]

    results = run_concurrently(
        [lambda each=each: each.push_changes(build_change(build_flight())) for each in devices]
    )

    assert sorted(result["accepted"][0]["revision"] for result in results) == [1, 2, 3, 4, 5]
