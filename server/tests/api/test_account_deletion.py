import pytest
from django.apps import apps

from chocks.accounts.models import User
from chocks.accounts.services import issue_session, send_sign_in_code
from chocks.contributions.tests.requests import post_approval, post_rejection, submit_proposal
from chocks.flyouts.models import FlyOut
from chocks.logbook.tests.devices import Device, build_change, build_flight
from tests.api.operations import EVENT_PROPOSAL, IDS
from tests.api.scenario import POSITION, call_operation

pytestmark = pytest.mark.django_db

DELETED, ANONYMISED = "CASCADE", "SET_NULL"

# For a new relation, decide its rule, add it to `use_every_feature` and update docs/privacy.md.
DELETION_RULES = {
    "airfields.AccessRequest.pilot": DELETED,
    "airfields.Airfield_operators.user": DELETED,
    "airfields.Favourite.pilot": DELETED,
    "airfields.Home.pilot": DELETED,
    "contributions.Contribution.contributor": DELETED,
    "contributions.Contribution.reviewer": ANONYMISED,
    "events.Event.posted_by": DELETED,
    "flyouts.FlyOut.organiser": DELETED,
    "flyouts.Member.user": DELETED,
    "logbook.Aircraft.owner": DELETED,
    "logbook.BroughtForward.owner": DELETED,
    "logbook.Expense.owner": DELETED,
    "logbook.Flight.owner": DELETED,
    "logbook.Logbook.owner": DELETED,
    "logbook.Qualification.owner": DELETED,
    "logbook.Tombstone.owner": DELETED,
    "logbook.Track.owner": DELETED,
    "notifications.Alert.user": DELETED,
    "notifications.DisabledAlertType.user": DELETED,
    "notifications.Installation.user": DELETED,
    "positions.Position.user": DELETED,
    "ppr.BookOut.pilot": ANONYMISED,
    "ppr.Ppr.pilot": ANONYMISED,
    "syndicates.Booking.member": ANONYMISED,
    "syndicates.FlightCorrection.author": ANONYMISED,
    "syndicates.Membership.user": DELETED,
    "syndicates.SyndicateFlight.pilot": ANONYMISED,
    # The library declares this rule. `delete_account` deletes the rows.
    "token_blacklist.OutstandingToken.user": ANONYMISED,
}

NAME = "Sheila Scott"
PHONE = "07700 900987"
REGISTRATION = "G-ATOY"
TEXT = "Personal free text"


def use_movements(pilot, operator):
    details = {"pilotName": NAME, "phone": PHONE, "registration": REGISTRATION, "notes": TEXT}
    call_operation(pilot, "POST /book-outs", **details, destination=TEXT, aircraftType=TEXT)
    call_operation(pilot, "POST /ppr", **details, origin=TEXT, aircraftType=TEXT)
    call_operation(operator, "PUT /operator/ppr/{pprId}/decision", message=f"Sorry, {NAME}")


def use_groups(pilot, member):
    call_operation(pilot, "POST /syndicates", name=TEXT, registration=REGISTRATION)
    current_slot = {"startsAt": "2027-01-08T11:00Z", "endsAt": "2027-01-08T13:00Z"}
    call_operation(pilot, "POST /bookings", **current_slot, note=TEXT)
    call_operation(pilot, "PUT /fly-outs/{flyOutId}/aircraft", registration=REGISTRATION)
    call_operation(pilot, "POST /fly-outs", note=TEXT, registration=REGISTRATION)
    FlyOut.objects.get(organiser=pilot).members.create(user=member)


def use_contributions(pilot):
    call_operation(pilot, "POST /contributions", note=TEXT)
    post_approval(submit_proposal(pilot, EVENT_PROPOSAL | {"title": TEXT, "description": PHONE}))
    claim = {"kind": "operatorClaim", "airfieldId": IDS["publicAirfieldId"], "role": TEXT}
    post_approval(submit_proposal(pilot, claim))
    post_rejection(submit_proposal(pilot, claim), reason=f"{NAME} is already an operator")
    strip = {"name": TEXT, "briefing": TEXT, "phone": PHONE, "email": pilot.email, **POSITION}
    proposal = {"kind": "airfield", "details": strip | {"isPrivate": True}}
    post_approval(submit_proposal(pilot, proposal))


def use_every_feature(users):
    """Add the pilot's personal values to the records that they already have in `scenario`."""
    pilot = users["pilot"]
    issue_session(pilot)
    send_sign_in_code(email=pilot.email)
    call_operation(pilot, "PUT /account", name=NAME, phone=PHONE)
    call_operation(pilot, "PATCH /alerts/settings")
    call_operation(pilot, "POST /access-requests", message=TEXT)
    Device(pilot).push_changes(build_change(build_flight(captain=NAME, remarks=TEXT)))
    use_movements(pilot, users["operator"])
    use_groups(pilot, users["member"])
    use_contributions(pilot)


def find_tables(text):
    """Return the labels of the models that have `text` in any column."""
    models = apps.get_models(include_auto_created=True)
    return [model._meta.label for model in models if text in str(list(model.objects.values_list()))]


def test_every_relation_to_the_user_has_a_deletion_rule():
    rules = {
        str(relation.field): relation.on_delete.__name__
        for relation in User._meta.get_fields(include_hidden=True)
        if relation.one_to_many or relation.one_to_one
    }

    assert rules == DELETION_RULES


def test_no_table_retains_the_personal_data_of_a_deleted_account(users):
    pilot = users["pilot"]
    personal_values = [NAME, PHONE, REGISTRATION, TEXT, pilot.email]
    use_every_feature(users)
    assert all(map(find_tables, personal_values))

    call_operation(pilot, "DELETE /account")

    assert [(value, table) for value in personal_values for table in find_tables(value)] == []


def test_only_the_deletion_record_retains_the_id_of_a_deleted_account(users):
    use_every_feature(users)

    call_operation(users["pilot"], "DELETE /account")

    assert find_tables(str(users["pilot"].id)) == ["accounts.DeletedAccount"]


def test_deletion_keeps_the_alerts_of_an_event_that_shares_a_pprs_id(users):
    call_operation(users["member"], "POST /ppr", id=IDS["eventId"])

    call_operation(users["member"], "DELETE /account")

    assert users["stranger"].alerts.count() == 1
