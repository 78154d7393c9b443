import json
from datetime import timedelta
from uuid import uuid4

import pytest
from django.utils import timezone

from chocks.logbook.models import Track
from chocks.logbook.tasks import delete_orphaned_tracks
from chocks.logbook.tests.devices import build_change, build_flight
from tests.clients import create_client
from tests.factories import UserFactory

TRACK_ID = str(uuid4())
TRACK_URL = f"/api/v1/logbook/tracks/{TRACK_ID}"
POINT = {"timestampMs": 1, "latitude": 51.2, "longitude": -1.2, "altitudeFt": 550, "speedKt": None}


@pytest.fixture(autouse=True)
def upload_track(pilot_client):
    pilot_client.put(TRACK_URL, {"points": [POINT]})


def run_cleanup_across_days(time_machine, day_count):
    delete_orphaned_tracks()
    time_machine.move_to(timezone.now() + timedelta(days=day_count))
    delete_orphaned_tracks()


def test_owner_downloads_the_uploaded_track(pilot_client):
    assert pilot_client.get(TRACK_URL).json() == {"points": [POINT]}


def test_unknown_field_of_a_point_is_not_stored(pilot_client):
    pilot_client.put(TRACK_URL, {"points": [POINT, POINT | {"note": "text"}]})

    assert pilot_client.get(TRACK_URL).json() == {"points": [POINT, POINT]}


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("latitude", 90.1),
        ("latitude", None),
        ("longitude", -180.1),
        ("timestampMs", -1),
        ("timestampMs", 1.5),
        ("timestampMs", True),
        ("altitudeFt", float("nan")),
        ("speedKt", float("inf")),
    ],
)
def test_invalid_value_of_a_point_is_named(pilot_client, name, value):
    body = json.dumps({"points": [POINT, POINT | {name: value}]})

    response = pilot_client.put(TRACK_URL, body, content_type="application/json")

    assert list(response.json()["fields"]) == [f"points.1.{name}"]


def test_oversized_track_is_refused_before_its_points_are_validated(pilot_client):
    response = pilot_client.put(TRACK_URL, {"points": [{}] * 20_001})

    assert list(response.json()["fields"]) == ["points"]


def test_another_user_cannot_read_the_track():
    assert create_client(UserFactory()).get(TRACK_URL).status_code == 404


def test_another_user_cannot_overwrite_the_track(pilot_client):
    create_client(UserFactory()).put(TRACK_URL, {"points": []})

    assert pilot_client.get(TRACK_URL).json() == {"points": [POINT]}


@pytest.mark.parametrize(("day_count", "expected_count"), [(29, 1), (30, 0)])
def test_track_without_a_flight_is_retained_for_30_days(time_machine, day_count, expected_count):
    run_cleanup_across_days(time_machine, day_count)

    assert Track.objects.count() == expected_count


def test_track_of_a_flight_is_retained(device, time_machine):
    device.push_changes(build_change(build_flight(track_id=TRACK_ID)))

    run_cleanup_across_days(time_machine, 30)

    assert Track.objects.count() == 1
