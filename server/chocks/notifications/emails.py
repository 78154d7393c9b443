from collections.abc import Iterable
from typing import Any

from django.db import transaction
from django.template.loader import render_to_string

from chocks.notifications.models import OutboxEmail
from chocks.notifications.tasks import send_due_emails
from config.celery import app

# Kombu's defaults retry an unreachable broker for longer than the app's request timeout.
PUBLISH_OPTIONS = {"max_retries": 0, "socket_connect_timeout": 2, "socket_timeout": 2}


def publish_send_task() -> None:
    with app.connection_for_write(transport_options=PUBLISH_OPTIONS) as connection:
        send_due_emails.apply_async(connection=connection, retry=False)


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
    # If the broker is down, the periodic run of the same task sends the rows.
    transaction.on_commit(publish_send_task, robust=True)
