from typing import Any

from chocks.airfields.models import Airfield
from chocks.weather.forecasts.services import get_forecast, get_forecast_source
from chocks.weather.models import Report
from chocks.weather.reports.selectors import find_nearest_report, get_report_source
from chocks.weather.stations.services import find_station


def build_snapshot(airfield: Airfield) -> dict[str, Any]:
    """Combine every weather source. A source without data contributes None."""
    station = find_station(airfield)
    return {
        "is_sample": get_forecast_source().is_sample or get_report_source().is_sample,
        "forecast": get_forecast(airfield),
        "metar": find_nearest_report(Report.Kind.METAR, airfield),
        "taf": find_nearest_report(Report.Kind.TAF, airfield),
        "station": station if station and station.reading else None,
    }
