from uuid import uuid4

import pytest

from chocks.logbook import quotas
from chocks.logbook.tests.devices import Device, build_change, build_deletion, build_flight
from tests.clients import create_client
from tests.factories import UserFactory


@pytest.fixture(autouse=True)
def limit_to_one_record(monkeypatch):
    monkeypatch.setattr(quotas, "MAX_RECORD_COUNT", 1)


def upload_track(client, track_id):
    return client.put(f"/api/v1/logbook/tracks/{track_id}", {"points": []})


@pytest.fixture(params=["MAX_TRACK_COUNT", "MAX_TRACK_STORAGE_BYTES"])
def last_track_id(request, pilot_client, monkeypatch):
    """The pilot's one track, which reaches a limit."""
    monkeypatch.setattr(quotas, request.param, 1)
    track_id = uuid4()
    upload_track(pilot_client, track_id)
    return track_id


def test_batch_is_stored_up_to_the_limit(device):
    device.push_changes(*(build_change(build_flight(remarks=text)) for text in ["fits", "excess"]))

    assert device.pull_remarks() == ["fits"]


def test_record_over_the_limit_is_reported(device, stored_flight):
    flight = build_flight()

    assert device.push_changes(build_change(flight))["overQuotaIds"] == [flight["id"]]


def test_full_logbook_accepts_an_edit(device, stored_flight):
    device.push_changes(build_change(stored_flight, base_revision=1, remarks="edited"))

    assert device.pull_remarks() == ["edited"]


def test_deletion_makes_room(device, stored_flight):
    device.push_changes(
        build_deletion(stored_flight, base_revision=1), build_change(build_flight(remarks="new"))
    )

    assert device.pull_changes()["changes"][-1]["record"]["remarks"] == "new"


def test_tombstones_are_limited(device, stored_flight, monkeypatch):
    monkeypatch.setattr(quotas, "MAX_ROW_COUNT", 1)
    flight = build_flight()

    assert device.push_changes(build_deletion(flight))["overQuotaIds"] == [flight["id"]]


def test_records_of_another_user_do_not_count(stored_flight):
    assert Device(UserFactory()).push_changes(build_change(build_flight()))["overQuotaIds"] == []


def test_track_over_the_limit_is_refused(pilot_client, last_track_id):
    assert upload_track(pilot_client, uuid4()).json()["code"] == "track_quota_exceeded"


def test_upload_of_the_last_track_can_be_repeated(pilot_client, last_track_id):
    assert upload_track(pilot_client, last_track_id).status_code == 204


def test_tracks_of_another_user_do_not_count(last_track_id):
    assert upload_track(create_client(UserFactory()), uuid4()).status_code == 204
