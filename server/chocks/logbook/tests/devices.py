from uuid import uuid4

from dev.demo.flight_records import build_flight_record
from tests.clients import create_client

CHANGES_URL = "/api/v1/logbook/changes"


def build_flight(**values):
    return build_flight_record(**{"id": str(uuid4()), "date": "2026-08-10"} | values)


class Device:
    """One installation of the app, signed in as `user`."""

    def __init__(self, user):
        self.client = create_client(user)
        self.installation_id = str(uuid4())
        self.sync_epoch = self.pull_changes()["syncEpoch"]

    def pull_changes(self, since_revision=0):
        return self.client.get(CHANGES_URL, {"sinceRevision": since_revision}).json()

    def pull_remarks(self):
        return [change["record"]["remarks"] for change in self.pull_changes()["changes"]]

    def push_changes(self, *changes):
        body = {
            "installationId": self.installation_id,
            "syncEpoch": self.sync_epoch,
            "changes": changes,
        }
        return self.client.post(CHANGES_URL, body).json()


def build_change(record, *, kind="flight", base_revision=0, edit_sequence=1, **edits):
    return {
        "kind": kind,
        "id": record["id"],
        "record": record | edits,
        "baseRevision": base_revision,
        "editSequence": edit_sequence,
    }


def build_deletion(record, **options):
    return build_change(record, **options) | {"record": None}
