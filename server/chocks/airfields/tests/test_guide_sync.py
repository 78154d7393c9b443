import gzip
import json
from datetime import UTC, datetime
from threading import Event

import pytest
from django.db import connection, transaction

from chocks.accounts.services import delete_account
from chocks.airfields.models import GuideVersion
from chocks.airfields.serializers import AirfieldSerializer
from chocks.airfields.services import delete_airfield, edit_airfield
from chocks.airfields.tests.factories import AirfieldFactory, RunwayFactory
from chocks.core.camel_case import render_json
from tests.clients import create_client
from tests.concurrency import run_concurrently

pytestmark = pytest.mark.django_db


def sync_guide(since_version=0):
    return create_client().get(f"/api/v1/airfields?sinceVersion={since_version}").json()


def list_names(changes):
    return sorted(airfield["name"] for airfield in changes["airfields"])


def test_sync_sends_only_the_airfields_that_changed():
    edited, _ = AirfieldFactory.create_batch(2)
    version = sync_guide()["version"]

    edit_airfield(edited, {"name": "Popham"}, source="operator")

    assert list_names(sync_guide(version)) == ["Popham"]


def test_up_to_date_phone_receives_no_airfield():
    version = AirfieldFactory().version

    assert sync_guide(version) == {
        "version": version,
        "isComplete": False,
        "airfields": [],
        "removedIds": [],
    }


def test_guide_entry_equals_the_serialised_model(pilot):
    airfield = AirfieldFactory(operators=[pilot])
    airfield.notices.create(text="Soft ground", valid_from=datetime(2027, 1, 1, tzinfo=UTC))
    details = {
        "landing_fee_gbp": "12.50",
        "fuels": ["avgas"],
        "runways": [{"designator": "26", "circuit_direction": "left"}, {"designator": "08"}],
        "frequencies": [{"mhz": "129.800", "confirmed_on": "2027-01-02"}],
    }
    edit_airfield(airfield, details, source="operator")

    [entry] = sync_guide()["airfields"]

    assert entry == json.loads(render_json(AirfieldSerializer(airfield).data))


def test_each_airfield_has_only_its_own_runways():
    RunwayFactory(airfield__name="Popham", designator="26")
    RunwayFactory(airfield__name="Sandown", designator="05")

    designators = {
        entry["name"]: [runway["designator"] for runway in entry["runways"]]
        for entry in sync_guide()["airfields"]
    }

    assert designators == {"Popham": ["26"], "Sandown": ["05"]}


def test_guide_is_compressed(guest_client):
    AirfieldFactory(name="Popham")

    response = guest_client.get("/api/v1/airfields", HTTP_ACCEPT_ENCODING="gzip")

    assert list_names(json.loads(gzip.decompress(response.content))) == ["Popham"]


@pytest.mark.parametrize("field_name", ["is_removed", "is_private"])
def test_airfield_that_stops_being_public_is_removed(field_name):
    airfield = AirfieldFactory()
    version = sync_guide()["version"]

    edit_airfield(airfield, {field_name: True}, source="operator")

    changes = sync_guide(version)
    assert (changes["airfields"], changes["removedIds"]) == ([], [str(airfield.id)])


def test_id_of_an_always_private_airfield_is_not_disclosed():
    version = AirfieldFactory().version

    strip = AirfieldFactory(is_private=True)

    assert str(strip.id) not in json.dumps([sync_guide(), sync_guide(version)])


@pytest.mark.parametrize("later_edit_count", [0, 3])
def test_version_lost_in_a_restore_gets_the_complete_guide(later_edit_count, time_machine):
    time_machine.move_to("2027-01-08T12:00Z", tick=False)
    _, lost = AirfieldFactory.create_batch(2)
    GuideVersion.objects.filter(version=lost.version).delete()
    lost.delete()
    time_machine.shift(60)
    AirfieldFactory.create_batch(later_edit_count)

    changes = sync_guide(lost.version)

    assert (changes["isComplete"], len(changes["airfields"])) == (True, 1 + later_edit_count)


def is_blocking_another_connection():
    with connection.cursor() as cursor:
        cursor.execute("SELECT 1 FROM pg_locks WHERE pg_backend_pid() = ANY(pg_blocking_pids(pid))")
        return cursor.fetchone() is not None


@pytest.mark.django_db(transaction=True)
def test_edit_that_tries_to_commit_before_an_earlier_one_hides_neither():
    first, second = AirfieldFactory.create_batch(2)
    initial_version = second.version
    slow_edit_started, fast_edit_committed = Event(), Event()

    def edit_slowly_and_sync():
        with transaction.atomic():
            edit_airfield(first, {"name": "Slow"}, source="operator")
            slow_edit_started.set()
            while not (fast_edit_committed.wait(0.01) or is_blocking_another_connection()):
                pass
            return run_concurrently([lambda: sync_guide(initial_version)])[0]

    def edit_quickly():
        slow_edit_started.wait()
        edit_airfield(second, {"name": "Fast"}, source="operator")
        fast_edit_committed.set()

    interim, _ = run_concurrently([edit_slowly_and_sync, edit_quickly])

    assert list_names(interim) + list_names(sync_guide(interim["version"])) == ["Fast", "Slow"]


def test_expired_notice_is_not_sent(time_machine):
    time_machine.move_to("2027-01-08T12:00Z")
    airfield = AirfieldFactory()
    for text, end_day in [("Expired", 8), ("Current", 9)]:
        airfield.notices.create(
            text=text,
            valid_from=datetime(2027, 1, 1, tzinfo=UTC),
            valid_until=datetime(2027, 1, end_day, tzinfo=UTC),
        )

    assert [notice["text"] for notice in sync_guide()["airfields"][0]["notices"]] == ["Current"]


def test_deleting_the_operator_account_reaches_phones(pilot):
    version = AirfieldFactory(operators=[pilot]).version

    delete_account(pilot)

    assert sync_guide(version)["airfields"][0]["hasOperator"] is False


@pytest.mark.parametrize("airfield_count", [1, 20])
def test_sync_query_count(airfield_count, django_assert_num_queries):
    RunwayFactory.create_batch(airfield_count)

    with django_assert_num_queries(7):
        sync_guide()


@pytest.mark.parametrize(
    ("since_version", "expected_status"), [("-1", 400), ("x", 400), ("9" * 30, 200)]
)
def test_unusual_since_version(guest_client, since_version, expected_status):
    response = guest_client.get(f"/api/v1/airfields?sinceVersion={since_version}")

    assert response.status_code == expected_status


def test_full_sync_after_an_edit_includes_it():
    edited = AirfieldFactory(name="Old")
    AirfieldFactory(name="Unchanged")
    sync_guide()

    edit_airfield(edited, {"name": "New"}, source="operator")

    assert list_names(sync_guide()) == ["New", "Unchanged"]


def test_sync_announces_a_deleted_airfield():
    airfield = AirfieldFactory()
    version = sync_guide()["version"]

    delete_airfield(airfield)

    assert sync_guide(version)["removedIds"] == [str(airfield.id)]
