from datetime import timedelta

from chocks.positions.models import Position
from config.celery import app


@app.task
def delete_expired_positions() -> None:
    Position.objects.filter_expired().delete()


app.add_periodic_task(timedelta(minutes=1), delete_expired_positions.s())
