"""One of every kind of record, around a private airfield.

pilot      owns the records, has access to the airfield, and is in the syndicate and the Fly-Out
member     has access to the airfield, and is in the syndicate and the Fly-Out
admin      has access to the airfield, runs the syndicate and organises the Fly-Out
operator   runs the airfield, and a public one
moderator  reviews contributions
stranger   runs another airfield and another syndicate
"""

from chocks.airfields.models import Airfield
from chocks.airfields.tests.factories import AccessRequestFactory, AirfieldFactory, RunwayFactory
from chocks.contributions.models import AircraftType
from chocks.contributions.services import approve_contribution
from chocks.flyouts.tests.factories import FlyOutFactory
from chocks.fuel_prices.models import Forecourt, FuelImport
from chocks.hospitality.models import Venue
from chocks.logbook.models import Logbook
from chocks.notifications.tasks import send_due_broadcasts
from chocks.syndicates.models import Syndicate
from chocks.syndicates.tests.members import build_slot
from chocks.weather.models import Report
from chocks.weather.reports.services import store_reports
from dev.samples.reports import SampleReports
from tests.api.operations import (
    ACCESS_CODE,
    FLY_OUT_CODE,
    IDS,
    NOW,
    SYNDICATE_CODE,
    VALID_INPUTS,
    send_request,
)
from tests.clients import create_client
from tests.factories import UserFactory

POSITION = {"latitude": 51.19, "longitude": -1.23}
PRIVATE_AIRFIELD_NAME = "Secret Meadow"


def call_operation(user, label, **values):
    """Send the valid input of `label`, with `values` replacing its fields. It must succeed."""
    response = send_request(create_client(user), label, VALID_INPUTS.get(label, {}) | values)
    assert response.status_code < 300, response.content
    return response


def create_airfields(users):
    AirfieldFactory(operators=[users["stranger"]])
    AirfieldFactory(id=IDS["publicAirfieldId"], icao="EGHI", operators=[users["operator"]])
    airfield = AirfieldFactory(
        id=IDS["airfieldId"],
        name=PRIVATE_AIRFIELD_NAME,
        is_private=True,
        access_code=ACCESS_CODE,
        operators=[users["operator"]],
        **POSITION,
    )
    RunwayFactory(airfield=airfield)
    approval = {"airfield": airfield, "status": "approved"}
    AccessRequestFactory(id=IDS["requestId"], pilot=users["pilot"], **approval)
    AccessRequestFactory(pilot=users["member"], **approval)
    AccessRequestFactory(pilot=users["admin"], **approval)
    call_operation(users["pilot"], "PATCH /my-airfields")
    call_operation(users["operator"], "PUT /operator/airfields/{airfieldId}/notices/{noticeId}")
    call_operation(users["operator"], "POST /operator/airfields/{airfieldId}/weather-station")


def create_imported_data():
    Venue.objects.create(id="node/0", kind="cafe", name="The Apron", **POSITION)
    forecourt = Forecourt.objects.create(id="forecourt", name="Services", **POSITION)
    forecourt.prices.create(grade="E5", pence_per_litre=150)
    FuelImport.objects.create(is_full=True, started_at=NOW)
    for kind in Report.Kind:
        store_reports(kind, SampleReports().fetch_reports(kind))


def create_logbooks(users):
    for user in users.values():
        Logbook.objects.create(owner=user, sync_epoch=IDS["syncEpoch"])
    call_operation(users["pilot"], "POST /logbook/changes")
    call_operation(users["pilot"], "PUT /logbook/tracks/{trackId}")


def create_movements(users):
    pilot = users["pilot"]
    pilot.installations.create(installation_id=IDS["installationId"], push_token=IDS["pushToken"])
    call_operation(pilot, "POST /book-outs", id=IDS["movementId"], etd="2027-01-08T15:00:00Z")
    call_operation(pilot, "POST /book-outs", id=IDS["bookOutId"], etd="2027-01-08T16:00:00Z")
    call_operation(pilot, "POST /ppr", id=IDS["pprId"], eta="2027-01-08T14:00:00Z")
    call_operation(users["operator"], "PUT /operator/ppr/{pprId}/decision", status="confirmed")
    call_operation(pilot, "POST /positions", kind="ppr", contextId=IDS["pprId"])


def create_syndicates(users):
    pilot = users["pilot"]
    call_operation(users["stranger"], "POST /syndicates", id=IDS["otherSyndicateId"])
    call_operation(users["admin"], "POST /syndicates", id=IDS["syndicateId"])
    Syndicate.objects.filter(id=IDS["syndicateId"]).update(invite_code=SYNDICATE_CODE)
    call_operation(users["member"], "POST /syndicates/join")
    call_operation(pilot, "POST /syndicates/join")
    call_operation(pilot, "POST /bookings", id=IDS["bookingId"], **build_slot())
    call_operation(pilot, "POST /syndicates/{syndicateId}/flights", id=IDS["flightId"])
    call_operation(pilot, "PUT /syndicates/{syndicateId}/flights/{flightId}", fuelLitres="20")


def create_fly_out(users):
    fly_out = FlyOutFactory(
        id=IDS["flyOutId"],
        destination=Airfield.objects.get(id=IDS["airfieldId"]),
        invite_code=FLY_OUT_CODE,
        organiser=users["admin"],
        users=[users["member"]],
    )
    fly_out.members.create(id=IDS["memberId"], user=users["pilot"])
    call_operation(users["admin"], "POST /positions")


def create_contributions(users):
    AircraftType.objects.create(name="Sonex", aircraft_class="sep")
    call_operation(users["pilot"], "POST /contributions", id=IDS["contributionId"])
    call_operation(users["pilot"], "POST /contributions", id=IDS["eventId"])
    approve_contribution(reviewer=users["moderator"], contribution_id=IDS["eventId"])


def create_scenario():
    """Return the users by role. The guest is None."""
    users = {
        "stranger": UserFactory(),
        "pilot": UserFactory(id=IDS["memberId"]),
        "member": UserFactory(),
        "admin": UserFactory(),
        "operator": UserFactory(),
        "moderator": UserFactory(is_moderator=True),
    }
    create_airfields(users)
    create_imported_data()
    create_logbooks(users)
    create_movements(users)
    create_syndicates(users)
    create_fly_out(users)
    create_contributions(users)
    send_due_broadcasts()
    return {"guest": None, **users}
