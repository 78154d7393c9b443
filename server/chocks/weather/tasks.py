from datetime import timedelta

from chocks.weather.reports.services import import_reports
from config.celery import app

REFRESH_INTERVAL = timedelta(minutes=2)


@app.task
def refresh_reports() -> None:
    import_reports()


app.add_periodic_task(REFRESH_INTERVAL, refresh_reports.s(), expires=REFRESH_INTERVAL.seconds)
