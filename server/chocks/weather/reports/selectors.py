from django.conf import settings
from django.utils import timezone
from django.utils.module_loading import import_string

from chocks.core.geo import Coordinates, compute_distance_nm
from chocks.weather.models import Report
from chocks.weather.reports.aviation_weather import AviationWeather


def get_report_source() -> AviationWeather:
    return import_string(settings.REPORT_SOURCE)()


def find_nearest_report(kind: Report.Kind, position: Coordinates) -> Report | None:
    reports = Report.objects.filter(kind=kind, expires_at__gt=timezone.now())
    nearest = min(
        reports.only("latitude", "longitude"),
        key=lambda report: compute_distance_nm(position, report),
        default=None,
    )
    return reports.filter(id=nearest.id).first() if nearest else None
