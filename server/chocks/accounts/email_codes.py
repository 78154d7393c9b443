"""Six-digit codes that prove control of an email address."""

import secrets
from datetime import timedelta

from django.conf import settings
from django.core.mail import send_mail
from django.db import transaction
from django.template.loader import render_to_string
from django.utils import timezone
from django.utils.crypto import constant_time_compare, salted_hmac
from django.utils.module_loading import import_string

from chocks.accounts.errors import EmailUnavailableError, InvalidCodeError
from chocks.accounts.models import EmailCode
from chocks.core.database import release_connection
from chocks.core.throttles import enforce_rate_limit

CODE_LIFETIME = timedelta(minutes=10)
MAX_ATTEMPT_COUNT = 5
MAX_CODES_PER_HOUR = 5


def generate_random_code(email: str) -> str:
    return f"{secrets.randbelow(1_000_000):06d}"


def hash_code(email: str, code: str) -> str:
    return salted_hmac("email-code", f"{email}:{code}", algorithm="sha256").hexdigest()


def send_email_code(*, email: str, purpose: str) -> None:
    """Email a new code, which replaces the previous one for `email` and `purpose`.

    The message is sent synchronously because a queued message would store the code unhashed.
    """
    enforce_rate_limit(
        scope="email-code", identity=email, limit=MAX_CODES_PER_HOUR, window=timedelta(hours=1)
    )
    code = import_string(settings.EMAIL_CODE_GENERATOR)(email)
    EmailCode.objects.update_or_create(
        email=email,
        purpose=purpose,
        defaults={
            "code_hash": hash_code(email, code),
            "expires_at": timezone.now() + CODE_LIFETIME,
            "failed_attempt_count": 0,
        },
    )
    release_connection()
    try:
        send_mail(
            subject=f"{code} is your Chocks code",
            message=render_to_string("accounts/email_code.txt", {"code": code}),
            html_message=render_to_string("accounts/email_code.html", {"code": code}),
            from_email=None,
            recipient_list=[email],
        )
    except OSError as error:
        raise EmailUnavailableError from error


def consume_email_code(*, email: str, purpose: str, code: str) -> None:
    """Delete the matching code, or count a failed attempt and raise InvalidCodeError."""
    # durable=True forbids an enclosing transaction, whose rollback would undo the attempt count.
    with transaction.atomic(durable=True):
        stored_code = (
            EmailCode.objects.select_for_update()
            .filter(
                email=email,
                purpose=purpose,
                expires_at__gt=timezone.now(),
                failed_attempt_count__lt=MAX_ATTEMPT_COUNT,
            )
            .first()
        )
        if stored_code is not None:
            if constant_time_compare(stored_code.code_hash, hash_code(email, code)):
                stored_code.delete()
                return
            stored_code.failed_attempt_count += 1
            stored_code.save(update_fields=["failed_attempt_count"])
    raise InvalidCodeError
