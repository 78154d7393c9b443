from datetime import timedelta

from django.utils import timezone
from rest_framework_simplejwt.tokens import RefreshToken

from chocks.notifications.alerts import send_next_broadcast
from chocks.notifications.models import Alert, Installation
from chocks.notifications.outbox import send_next_email
from config.celery import app

ALERT_LIFETIME = timedelta(days=90)


@app.task
def send_due_emails() -> None:
    while send_next_email():
        pass


@app.task
def send_due_broadcasts() -> None:
    while send_next_broadcast():
        pass


@app.task
def delete_expired_alerts() -> None:
    now = timezone.now()
    Alert.objects.filter(created_at__lt=now - ALERT_LIFETIME).delete()
    Installation.objects.filter(registered_at__lt=now - RefreshToken.lifetime).delete()


app.add_periodic_task(timedelta(seconds=30), send_due_emails.s())
app.add_periodic_task(timedelta(seconds=30), send_due_broadcasts.s())
app.add_periodic_task(timedelta(hours=6), delete_expired_alerts.s())
