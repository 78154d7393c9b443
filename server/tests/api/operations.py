"""A valid request for each operation, about the records of `scenario`."""

import json
from contextlib import contextmanager
from io import BytesIO
from uuid import NAMESPACE_URL, uuid5

import schemathesis
from django.conf import settings
from django.core.cache import caches
from django.core.files.base import ContentFile
from django.db import connection, transaction
from djangorestframework_camel_case.util import camelize
from PIL import Image

from chocks.airfield_editing.tests.edits import build_runway
from chocks.airfield_search.tests.filters import build_filters
from chocks.airfields.models import Airfield
from chocks.flyouts.models import FlyOut
from chocks.logbook.tests.devices import build_change, build_flight
from chocks.positions.tests.requests import build_position_body
from chocks.ppr.tests.factories import build_book_out_body, build_ppr_body
from chocks.syndicates.tests.members import READINGS, SETTINGS, build_slot

SCHEMA = schemathesis.openapi.from_path(settings.BASE_DIR / "openapi.yaml")
LABELS = [operation.ok().label for operation in SCHEMA.get_all_operations()]

NOW = "2027-01-08T12:00:00Z"
ACCESS_CODE = "STRP2345"
SYNDICATE_CODE = "TEAM2345"
FLY_OUT_CODE = "SEA234"


class RecordIds(dict):
    """Maps any name, such as that of a path parameter, to a constant UUID."""

    def __missing__(self, name):
        return str(uuid5(NAMESPACE_URL, name))


IDS = RecordIds()
AIRFIELD = Airfield(id=IDS["airfieldId"])
FLY_OUT = {"destinationId": IDS["airfieldId"], "date": "2027-01-08", "note": "Lunch"}
FLIGHT = camelize(build_flight(offBlocksAt="2026-08-10T09:05:00Z"))
TRACK_POINT = {"timestampMs": 1, "latitude": 51.1, "longitude": -1.2, "altitudeFt": 9, "speedKt": 9}
EVENT_PROPOSAL = {
    "kind": "event",
    "airfieldId": IDS["publicAirfieldId"],
    "title": "Breakfast club",
    "description": "Free landings",
    "startsAt": "2027-02-06T10:00:00Z",
    "endsAt": "2027-02-06T15:00:00Z",
}

# The query of a GET, or the body of any other method.
VALID_INPUTS = {
    "POST /access-requests": {"accessCode": ACCESS_CODE, "message": "Hello"},
    "PUT /account": {"name": "Amy Johnson", "phone": "07700 900123"},
    "POST /airfield-search/interpretation": {"text": "grass strip within 40 miles"},
    "POST /airfield-search/matches": {
        "filters": camelize(build_filters(max_distance_nm=40, min_runway_length_m=500)),
        "origin": {"latitude": 51, "longitude": -1},
    },
    "GET /airfields": {"sinceVersion": 0},
    "GET /airfields/private": {"digest": ""},
    "GET /alerts": {"limit": 200, "offset": 0},
    "POST /alerts/read": {"alertIds": [IDS["alertId"]]},
    "PATCH /alerts/settings": {"events": False},
    "POST /auth/refresh": {"refreshToken": "expired"},
    "POST /auth/request-code": {"email": "new@example.com"},
    "POST /auth/sign-out": {"refreshToken": "expired"},
    "POST /auth/verify": {"email": "new@example.com", "code": "000000"},
    "POST /book-outs": build_book_out_body(AIRFIELD),
    "GET /bookings": {
        "syndicateId": IDS["syndicateId"],
        "startsAt": NOW,
        "endsAt": "2027-02-08T00:00:00Z",
    },
    "POST /bookings": build_slot("14:00", "15:00")
    | {"id": IDS["newId"], "syndicateId": IDS["syndicateId"], "kind": "flight"},
    "PUT /bookings/{bookingId}": build_slot(),
    "POST /contributions": {"id": IDS["newId"], "proposal": EVENT_PROPOSAL, "note": ""},
    "POST /fly-outs": FLY_OUT | {"id": IDS["newId"], "registration": "G-ABCD"},
    "PUT /fly-outs/{flyOutId}": FLY_OUT,
    "PUT /fly-outs/{flyOutId}/aircraft": {"registration": "G-ABCD"},
    "POST /fly-outs/join": {"inviteCode": FLY_OUT_CODE, "registration": "G-ABCD"},
    "GET /hospitality": {"airfieldIds": [IDS["airfieldId"]], "venueLimit": 30},
    "POST /installations": {"installationId": IDS["installationId"]},
    "GET /logbook/changes": {"sinceRevision": 0},
    "POST /logbook/changes": {
        "installationId": IDS["installationId"],
        "syncEpoch": IDS["syncEpoch"],
        "changes": [build_change(FLIGHT)],
    },
    "PUT /logbook/tracks/{trackId}": {"points": [TRACK_POINT]},
    "PATCH /my-airfields": {"homeId": IDS["airfieldId"], "addedFavouriteIds": [IDS["airfieldId"]]},
    "PUT /operator/access-requests/{requestId}": {"status": "revoked"},
    "PATCH /operator/airfields/{airfieldId}": {
        "name": "Hollow Barn",
        "latitude": 51,
        "longitude": -1,
        "elevationFt": 300,
        "landingFeeGbp": "10.00",
        "email": "tower@example.com",
        "websiteUrl": "https://example.com",
        "fuels": ["avgas"],
        "runways": [build_runway(trueHeadingDeg=258)],
        "frequencies": [{"label": "Radio", "mhz": "129.805"}],
    },
    "POST /operator/airfields/{airfieldId}/book-outs": build_book_out_body(AIRFIELD),
    "PUT /operator/airfields/{airfieldId}/notices/{noticeId}": {
        "text": "Soft ground",
        "validFrom": NOW,
        "validUntil": "2027-01-10T12:00:00Z",
    },
    "POST /operator/airfields/{airfieldId}/ppr": build_ppr_body(AIRFIELD),
    "PUT /operator/ppr/{pprId}/decision": {"status": "declined", "message": "Waterlogged"},
    "PUT /operator/traffic/{movementId}": {"kind": "bookOut", "isCompleted": True},
    "POST /positions": build_position_body(FlyOut(id=IDS["flyOutId"]), recordedAt=NOW),
    "POST /ppr": build_ppr_body(AIRFIELD, etd="2027-01-09T14:00:00Z"),
    "POST /review-queue/{contributionId}/reject": {"reason": "Not confirmed"},
    "POST /syndicates": SETTINGS | {"id": IDS["newId"], "checkDueDate": "2027-06-01"},
    "PUT /syndicates/{syndicateId}": SETTINGS,
    "POST /syndicates/{syndicateId}/flights": READINGS | {"id": IDS["newId"]},
    "PUT /syndicates/{syndicateId}/flights/{flightId}": READINGS | {"meterEnd": "101.3"},
    "PUT /syndicates/{syndicateId}/members/{memberId}": {"role": "admin"},
    "GET /syndicates/{syndicateId}/statement": {"month": "2027-01"},
    "POST /syndicates/join": {"inviteCode": SYNDICATE_CODE},
}


def build_photo():
    content = BytesIO()
    Image.new("RGB", (8, 8)).save(content, "JPEG")
    return ContentFile(content.getvalue(), name="photo.jpg")


def send_request(client, label, data=None):
    """Call the operation `label` with `data`, which defaults to its valid input."""
    method, path = label.split()
    url = f"/api/v1{path.format_map(IDS)}"
    data = data or VALID_INPUTS.get(label, {})
    if method == "GET":
        return client.get(url, data)
    if label == "PUT /operator/airfields/{airfieldId}/photo":
        return client.put(url, {"photo": build_photo()}, format="multipart")
    return client.generic(method, url, json.dumps(data), "application/json")


@contextmanager
def discard_changes():
    """Check the deferred constraints, then undo the block's writes and reset the throttles."""
    atomic_block = transaction.atomic()
    # As in Django's TestCase, this permits a nested `atomic(durable=True)`.
    atomic_block._from_testcase = True
    with atomic_block:
        yield
        connection.check_constraints()
        transaction.set_rollback(True)
    caches["throttles"].clear()
