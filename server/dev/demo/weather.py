from django.utils import timezone

from chocks.airfields.models import Airfield, Source
from chocks.airfields.services import edit_airfield
from chocks.weather.measurements import build_wind
from chocks.weather.models import Report, WeatherStation
from chocks.weather.reports.selectors import get_report_source
from chocks.weather.stations.services import authenticate_station, hash_key, record_reading
from dev.samples.climate import compute_weather

STATION_AIRFIELD_CODE = "EGHA"
STATION_ID = "EGHADEMO"
STATION_KEY = "demo"
WEBCAM_URL = "https://egha.example/webcam"


def upload_demo_reading() -> None:
    """Act as the demo station, until its operator replaces the key."""
    station = authenticate_station(STATION_ID, STATION_KEY)
    if station is None or not get_report_source().is_sample:
        return
    now = timezone.now()
    weather = compute_weather(station.airfield, now)
    reading = {
        "wind": build_wind(weather.wind_direction_deg - 8, weather.wind_speed_kt, weather.gust_kt),
        "temperature_c": weather.temperature_c,
        "dew_point_c": weather.dew_point_c,
        "pressure_hpa": weather.qnh_hpa,
    }
    record_reading(station, reading, now)


def load_demo_data() -> None:
    airfield = Airfield.objects.filter(icao=STATION_AIRFIELD_CODE).first()
    if airfield and "webcam_url" not in airfield.edited_fields:
        edit_airfield(airfield, {"webcam_url": WEBCAM_URL}, source=Source.Name.SAMPLE)
        WeatherStation.objects.get_or_create(
            airfield=airfield,
            defaults={"station_id": STATION_ID, "key_hash": hash_key(STATION_KEY)},
        )
    # The previous run may have used the other sources, whose data would be mislabelled.
    Report.objects.all().delete()
    WeatherStation.objects.filter(key_hash=hash_key(STATION_KEY)).update(reading=None)
    upload_demo_reading()
