from datetime import timedelta

from chocks.core.uk_time import get_uk_today
from chocks.flyouts.models import FlyOut
from config.celery import app


@app.task
def delete_past_fly_outs() -> None:
    FlyOut.objects.filter(date__lt=get_uk_today()).delete()


app.add_periodic_task(timedelta(hours=6), delete_past_fly_outs.s())
