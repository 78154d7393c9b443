from datetime import timedelta

from django.core.management import call_command
from django.utils import timezone

from chocks.accounts.models import EmailCode
from config.celery import app


@app.task
def delete_expired_credentials() -> None:
    EmailCode.objects.filter(expires_at__lte=timezone.now()).delete()
    call_command("flushexpiredtokens")


app.add_periodic_task(timedelta(hours=1), delete_expired_credentials.s())
