from datetime import timedelta

from django.core.management import call_command
from django.utils import timezone

from chocks.accounts.deletion_log import log_new_deletions
from chocks.accounts.models import EmailCode
from config.celery import app


@app.task
def delete_expired_credentials() -> None:
    EmailCode.objects.filter(expires_at__lte=timezone.now()).delete()
    call_command("flushexpiredtokens")


@app.task
def log_account_deletions() -> None:
    log_new_deletions()


app.add_periodic_task(timedelta(hours=1), delete_expired_credentials.s())
app.add_periodic_task(timedelta(minutes=1), log_account_deletions.s())
