"""A local mailbox: an email backend that writes JSON files, and a view that lists them."""

import json
import time
from collections.abc import Sequence
from itertools import islice

from django.core.mail import EmailMessage
from django.core.mail.backends.base import BaseEmailBackend
from django.http import HttpRequest, JsonResponse

from dev.settings import MAILBOX_DIRECTORY

MAX_LISTED_MESSAGES = 20


class MailboxBackend(BaseEmailBackend):
    def send_messages(self, email_messages: Sequence[EmailMessage]) -> int:
        MAILBOX_DIRECTORY.mkdir(parents=True, exist_ok=True)
        for message in email_messages:
            message_id = str(time.time_ns())
            content = {
                "id": message_id,
                "to": message.to,
                "subject": message.subject,
                "text": message.body,
                "html": "".join(html for html, _ in getattr(message, "alternatives", [])),
            }
            # The rename keeps list_messages from reading a partly written file.
            temporary_path = MAILBOX_DIRECTORY / f"{message_id}.tmp"
            temporary_path.write_text(json.dumps(content))
            temporary_path.rename(temporary_path.with_suffix(".json"))
            print(f"Email to {', '.join(message.to)}: {message.subject}", flush=True)
        return len(email_messages)


def list_messages(request: HttpRequest) -> JsonResponse:
    """List the newest messages first, filtered by the optional query parameter `to`."""
    recipient = request.GET.get("to")
    paths = sorted(MAILBOX_DIRECTORY.glob("*.json"), reverse=True)
    messages = (json.loads(path.read_text()) for path in paths)
    matches = (message for message in messages if not recipient or recipient in message["to"])
    return JsonResponse({"messages": list(islice(matches, MAX_LISTED_MESSAGES))})
