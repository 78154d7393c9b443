from datetime import timedelta
from smtplib import SMTPRecipientsRefused
from unittest.mock import patch

import pytest

from chocks.accounts.services import delete_account
from chocks.notifications.emails import queue_email
from chocks.notifications.models import OutboxEmail
from chocks.notifications.tasks import send_due_emails
from tests.concurrency import run_concurrently

pytestmark = pytest.mark.django_db


def queue_test_email(subject="Confirmed", recipient="amy@example.com"):
    queue_email(
        recipients=[recipient], subject=subject, template_name="accounts/email_code", context={}
    )


def fail_sending(error):
    with patch("django.core.mail.EmailMessage.send", side_effect=error):
        send_due_emails()


def list_subjects(mailoutbox):
    return [message.subject for message in mailoutbox]


def test_email_is_sent_when_smtp_returns(mailoutbox, time_machine):
    time_machine.move_to("2027-01-08T12:00Z")
    queue_test_email()
    fail_sending(ConnectionRefusedError())
    time_machine.shift(timedelta(minutes=1))
    send_due_emails()
    assert list_subjects(mailoutbox) == ["Confirmed"]


def test_later_email_does_not_overtake_a_deferred_one(mailoutbox, time_machine):
    time_machine.move_to("2027-01-08T12:00Z")
    queue_test_email("Confirmed")
    fail_sending(ConnectionRefusedError())
    queue_test_email("Withdrawn")
    send_due_emails()
    time_machine.shift(timedelta(minutes=1))
    send_due_emails()
    assert list_subjects(mailoutbox) == ["Confirmed", "Withdrawn"]


def test_deferred_email_does_not_block_another_recipient(mailoutbox, time_machine):
    time_machine.move_to("2027-01-08T12:00Z", tick=False)
    queue_test_email("For Amy")
    fail_sending(ConnectionRefusedError())
    queue_test_email("For Ben", "ben@example.com")
    send_due_emails()
    assert list_subjects(mailoutbox) == ["For Ben"]


@pytest.mark.parametrize(("smtp_code", "expected_row_count"), [(450, 1), (550, 0)])
def test_only_a_permanent_refusal_discards_the_email(smtp_code, expected_row_count):
    queue_test_email()
    fail_sending(SMTPRecipientsRefused({"amy@example.com": (smtp_code, b"")}))
    assert OutboxEmail.objects.count() == expected_row_count


def test_line_breaks_in_a_subject_become_spaces(mailoutbox):
    queue_test_email("PPR\r\nBcc: eve@example.com")
    send_due_emails()
    assert list_subjects(mailoutbox) == ["PPR Bcc: eve@example.com"]


@pytest.mark.django_db(transaction=True)
def test_concurrent_workers_send_each_email_once(mailoutbox):
    for index in range(10):
        OutboxEmail.objects.create(recipient=f"pilot{index % 3}@example.com", subject=str(index))
    run_concurrently([send_due_emails] * 4)
    assert sorted(list_subjects(mailoutbox)) == list("0123456789")


def test_account_deletion_removes_unsent_emails(pilot):
    queue_test_email(recipient=pilot.email)
    delete_account(pilot)
    assert not OutboxEmail.objects.exists()
