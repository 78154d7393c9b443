from functools import partial

import pytest

from chocks.ppr.models import Ppr
from chocks.ppr.tests.factories import PprFactory
from chocks.ppr.tests.requests import get_outcome, send_cancellation, send_decision
from tests.concurrency import run_concurrently


@pytest.mark.parametrize(
    ("status", "decision", "expected_outcome"),
    [
        ("pending", "confirmed", "confirmed"),
        ("pending", "declined", "declined"),
        ("confirmed", "declined", "declined"),
        ("declined", "confirmed", "ppr_closed"),
        ("cancelled", "confirmed", "ppr_closed"),
        ("cancelled", "declined", "ppr_closed"),
    ],
)
def test_decisions(operator_client, airfield, status, decision, expected_outcome):
    ppr = PprFactory(airfield=airfield, status=status)
    assert get_outcome(send_decision(operator_client, ppr, decision)) == expected_outcome


@pytest.mark.parametrize(
    ("eta", "expected_outcome"),
    [("2027-01-08T09:00Z", "confirmed"), ("2027-01-07T23:59Z", "ppr_closed")],
)
def test_operator_decides_until_the_day_ends(operator_client, airfield, eta, expected_outcome):
    ppr = PprFactory(airfield=airfield, eta=eta)
    assert get_outcome(send_decision(operator_client, ppr, "confirmed")) == expected_outcome


def test_repeated_decision_with_another_message_is_refused(operator_client, ppr):
    send_decision(operator_client, ppr, "confirmed", "Use 26")
    assert get_outcome(send_decision(operator_client, ppr, "confirmed", "Use 08")) == "ppr_closed"


@pytest.mark.parametrize(
    ("values", "expected_outcome"),
    [
        ({"status": "pending"}, "cancelled"),
        ({"status": "confirmed"}, "cancelled"),
        ({"status": "declined"}, "ppr_closed"),
        ({"eta": "2027-01-08T12:00Z"}, "ppr_closed"),
        ({"status": "confirmed", "landed_at": "2027-01-08T11:55Z"}, "ppr_closed"),
    ],
    ids=str,
)
def test_cancellations(pilot, pilot_client, airfield, values, expected_outcome):
    ppr = PprFactory(airfield=airfield, pilot=pilot, **values)
    assert get_outcome(send_cancellation(pilot_client, ppr)) == expected_outcome


def test_only_the_pilot_can_cancel(operator_client, ppr):
    assert get_outcome(send_cancellation(operator_client, ppr)) == "not_found"


@pytest.mark.django_db(transaction=True)
def test_accept_racing_cancel_ends_cancelled_with_one_email_for_each_change(
    pilot, pilot_client, operator_client, airfield, mailoutbox
):
    for ppr in PprFactory.create_batch(10, airfield=airfield, pilot=pilot):
        mailoutbox.clear()
        decision, _ = run_concurrently(
            [
                partial(send_decision, operator_client, ppr, "confirmed"),
                partial(send_cancellation, pilot_client, ppr),
            ]
        )
        headings = sorted(message.subject.split(":")[0] for message in mailoutbox)
        assert Ppr.objects.get(id=ppr.id).status == "cancelled"
        assert (get_outcome(decision), headings) in [
            ("confirmed", ["PPR cancelled", "PPR confirmed"]),
            ("ppr_closed", ["PPR cancelled"]),
        ]
