"""Sends the stored emails, in order for each recipient."""

import logging
from datetime import timedelta
from smtplib import SMTPDataError, SMTPRecipientsRefused

from django.core.mail import EmailMultiAlternatives
from django.db import transaction
from django.db.models import Exists, F, OuterRef
from django.utils import timezone

from chocks.notifications.models import OutboxEmail

logger = logging.getLogger(__name__)

RETRY_DELAY_STEP = timedelta(seconds=20)
MAX_RETRY_DELAY = timedelta(minutes=5)
MAX_EMAIL_AGE = timedelta(days=7)
MIN_PERMANENT_SMTP_CODE = 500


def build_message(email: OutboxEmail) -> EmailMultiAlternatives:
    message = EmailMultiAlternatives(
        subject=email.subject,
        body=email.text_body,
        to=[email.recipient],
        reply_to=[email.reply_to] if email.reply_to else None,
    )
    message.attach_alternative(email.html_body, "text/html")
    return message


def is_permanent_failure(error: Exception) -> bool:
    if isinstance(error, SMTPRecipientsRefused):
        return all(code >= MIN_PERMANENT_SMTP_CODE for code, _ in error.recipients.values())
    if isinstance(error, SMTPDataError):
        return error.smtp_code >= MIN_PERMANENT_SMTP_CODE
    # What remains is a connection failure (OSError) or an address that Django cannot encode.
    return not isinstance(error, OSError)


def record_failure(email: OutboxEmail, error: Exception) -> None:
    now = timezone.now()
    if is_permanent_failure(error) or now - email.created_at > MAX_EMAIL_AGE:
        logger.error("Discarding email %s after %s.", email.id, type(error).__name__)
        email.delete()
        return
    logger.warning("Deferring email %s after %s.", email.id, type(error).__name__)
    email.attempt_count += 1
    email.retry_at = now + min(RETRY_DELAY_STEP * email.attempt_count, MAX_RETRY_DELAY)
    email.save(update_fields=["attempt_count", "retry_at"])


@transaction.atomic
def send_next_email() -> bool:
    """Attempt one due email that no other worker has locked. Return whether there was one."""
    # A retried confirmation must not arrive after the withdrawal that followed it.
    earlier = OutboxEmail.objects.filter(recipient=OuterRef("recipient"), id__lt=OuterRef("id"))
    email = (
        OutboxEmail.objects.select_for_update(skip_locked=True)
        .exclude(Exists(earlier))
        .exclude(retry_at__gt=timezone.now())
        .order_by(F("retry_at").asc(nulls_first=True), "id")
        .first()
    )
    if email is None:
        return False
    try:
        build_message(email).send()
    except (OSError, ValueError) as error:
        record_failure(email, error)
    else:
        email.delete()
    return True
