from datetime import timedelta

from django.utils import timezone

from chocks.positions.models import Position
from config.celery import app

POSITION_LIFETIME = timedelta(hours=24)


@app.task
def delete_expired_positions() -> None:
    Position.objects.filter(recorded_at__lte=timezone.now() - POSITION_LIFETIME).delete()


app.add_periodic_task(timedelta(minutes=1), delete_expired_positions.s())
