from collections.abc import Iterable
from typing import Any

from django.template.loader import render_to_string

from chocks.notifications.deferred_calls import defer_task
from chocks.notifications.models import OutboxEmail
from chocks.notifications.tasks import send_due_emails


def queue_email(
    *,
    recipients: Iterable[str],
    subject: str,
    template_name: str,
    context: dict[str, Any],
    reply_to: str = "",
) -> None:
    """Store one email for each recipient in the current transaction, and send after commit.

    `template_name` has no extension: both its `.txt` and its `.html` template are rendered.
    """
    content = {
        "subject": " ".join(subject.split()),
        "text_body": render_to_string(f"{template_name}.txt", context),
        "html_body": render_to_string(f"{template_name}.html", context),
        "reply_to": reply_to,
    }
    OutboxEmail.objects.bulk_create(
        OutboxEmail(recipient=recipient, **content) for recipient in recipients
    )
    defer_task(send_due_emails)
