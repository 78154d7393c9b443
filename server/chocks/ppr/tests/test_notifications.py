from unittest.mock import patch

import pytest
from channels.db import database_sync_to_async

from chocks.airfields.tests.factories import AirfieldFactory
from chocks.notifications.tests.sockets import open_socket, receive_event
from chocks.ppr.tests.factories import build_ppr_body
from chocks.ppr.tests.requests import get_outcome, send_decision

MARKUP = "<b>Tea & cake</b>\nBcc: eve@example.com"
ESCAPED_MARKUP = "&lt;b&gt;Tea &amp; cake&lt;/b&gt;<br>Bcc: eve@example.com"


def test_request_emails_the_operator(pilot_client, operator, airfield, read_emails):
    pilot_client.post("/api/v1/ppr", build_ppr_body(airfield))
    [email] = read_emails(operator.email)
    assert email.subject == "PPR request: G-ABCD, Sat 9 Jan, 10:35 UK time"


def test_auto_accept_emails_the_pilot_in_summer_time(pilot, pilot_client, operator, read_emails):
    airfield = AirfieldFactory(name="Compton Abbas", operators=[operator], auto_accepts_ppr=True)
    pilot_client.post("/api/v1/ppr", build_ppr_body(airfield, eta="2027-03-28T09:35Z"))
    [email] = read_emails(pilot.email)
    assert email.subject == "PPR confirmed: Compton Abbas, Sun 28 Mar, 10:35 UK time"


def test_repeated_decision_emails_once(pilot, operator_client, ppr, read_emails):
    send_decision(operator_client, ppr, "confirmed")
    send_decision(operator_client, ppr, "confirmed")
    assert len(read_emails(pilot.email)) == 1


def test_withdrawal_is_named_in_its_email(pilot, operator_client, ppr, read_emails):
    send_decision(operator_client, ppr, "confirmed")
    send_decision(operator_client, ppr, "declined")
    assert read_emails(pilot.email)[1].subject == "PPR withdrawn: Popham, Fri 8 Jan, 13:00 UK time"


def test_decision_alerts_the_pilot(pilot, operator_client, ppr):
    send_decision(operator_client, ppr, "declined", "Waterlogged")
    assert list(pilot.alerts.values_list("title", "body", "target_id")) == [
        ("PPR declined", "Popham\nFri 8 Jan, 13:00 UK time\nWaterlogged", ppr.id)
    ]


def test_email_is_sent_with_alerts_off(pilot, pilot_client, operator_client, ppr, read_emails):
    pilot_client.patch("/api/v1/alerts/settings", {"ppr": False})
    send_decision(operator_client, ppr, "confirmed")
    assert (len(read_emails(pilot.email)), pilot.alerts.count()) == (1, 0)


def test_markup_in_a_message_stays_text(pilot, operator_client, ppr, read_emails):
    send_decision(operator_client, ppr, "confirmed", MARKUP)
    [email] = read_emails(pilot.email)
    assert MARKUP in email.body
    assert ESCAPED_MARKUP in email.alternatives[0].content


@pytest.mark.parametrize("field", ["pilotName", "aircraftType", "origin", "notes"])
def test_markup_in_a_request_stays_text(pilot_client, operator, airfield, read_emails, field):
    pilot_client.post("/api/v1/ppr", build_ppr_body(airfield, **{field: MARKUP}))
    [email] = read_emails(operator.email)
    assert "&lt;b&gt;Tea &amp; cake&lt;/b&gt;" in email.alternatives[0].content


def test_line_break_in_a_registration_adds_no_header(pilot_client, operator, airfield, read_emails):
    pilot_client.post("/api/v1/ppr", build_ppr_body(airfield, registration="G\r\nBcc: e@x.test"))
    [email] = read_emails(operator.email)
    assert email.message()["Subject"] == "PPR request: G BCC: E@X.TEST, Sat 9 Jan, 10:35 UK time"


@pytest.mark.django_db(transaction=True)
@pytest.mark.parametrize(
    "failing_call",
    [
        "celery.app.task.Task.apply_async",
        "channels.layers.InMemoryChannelLayer.group_send",
        "django.core.mail.EmailMessage.send",
    ],
)
def test_decision_and_its_email_outlast_an_outage(
    pilot, operator_client, ppr, read_emails, time_machine, failing_call
):
    with patch(failing_call, side_effect=ConnectionRefusedError):
        response = send_decision(operator_client, ppr, "confirmed")
    time_machine.move_to("2027-01-08T12:01Z")
    assert (get_outcome(response), len(read_emails(pilot.email))) == ("confirmed", 1)


@pytest.mark.django_db(transaction=True)
async def test_request_reaches_the_operators_socket(pilot_client, operator, airfield):
    async with open_socket(operator) as socket:
        await database_sync_to_async(pilot_client.post)("/api/v1/ppr", build_ppr_body(airfield))
        assert [await receive_event(socket), await receive_event(socket)] == [
            {"type": "alertsChanged"},
            {"type": "movementChanged", "airfieldId": str(airfield.id)},
        ]
