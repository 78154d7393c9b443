"""Invented weather that varies smoothly with time and place, so that all sample sources agree."""

from dataclasses import dataclass, replace
from datetime import UTC, datetime, timedelta
from math import cos, radians, sin, tau

from django.conf import settings
from django.utils import timezone

from chocks.core.geo import Coordinates
from chocks.weather.forecasts.atmosphere import compute_condensation_height_ft

OVERRIDE_WINDOW = timedelta(hours=1)
# The least humidity index of each WMO code: rain, showers, overcast, partly cloudy, fair, clear.
WEATHER_CODE_THRESHOLDS = {61: 0.88, 80: 0.76, 3: 0.62, 2: 0.3, 1: 0.15, 0: 0}


@dataclass
class SampleWeather:
    wind_direction_deg: float
    wind_speed_kt: float
    gust_kt: float
    qnh_hpa: float
    temperature_c: float
    dew_point_c: float
    visibility_m: float
    low_cover_percent: float
    medium_cover_percent: float
    weather_code: int
    # The sine of the sun's elevation.
    insolation: float

    @property
    def cloud_base_ft(self) -> float:
        return compute_condensation_height_ft(self.temperature_c, self.dew_point_c)


def compute_insolation(position: Coordinates, day_of_year: int, utc_hour: float) -> float:
    declination = radians(-23.44) * cos(tau * (day_of_year + 10) / 365)
    hour_angle = radians(15 * (utc_hour - 12) + position.longitude)
    latitude = radians(position.latitude)
    return sin(latitude) * sin(declination) + cos(latitude) * cos(declination) * cos(hour_angle)


def compute_weather(position: Coordinates, instant: datetime) -> SampleWeather:
    """SAMPLE_WEATHER_OVERRIDES replaces fields within OVERRIDE_WINDOW of the present."""
    utc_time = instant.astimezone(UTC).timetuple()
    utc_hour = utc_time.tm_hour + utc_time.tm_min / 60
    # Weather systems arrive from the north-west.
    phase_days = instant.timestamp() / 86400 - position.longitude / 14 + position.latitude / 20

    def compute_wave(period_days: float) -> float:
        return sin(tau * phase_days / period_days)

    humidity = 0.5 + 0.33 * compute_wave(4.3) + 0.16 * compute_wave(0.83)
    warmth = cos(tau * (utc_hour - 14) / 24)
    summer = -cos(tau * (utc_time.tm_yday - 20) / 365)
    mean_temperature_c = 11 + 6.5 * summer - 0.5 * (position.latitude - 51) + 2 * compute_wave(6.1)
    temperature_c = mean_temperature_c + (4 + summer - 2.5 * humidity) * warmth
    wind_speed_kt = 5.5 + 8 * humidity + 3 * compute_wave(2.9) + 2 * warmth
    weather = SampleWeather(
        wind_direction_deg=round(250 + 65 * compute_wave(5.3) + 25 * compute_wave(1.9), -1),
        wind_speed_kt=wind_speed_kt,
        gust_kt=wind_speed_kt * 1.5,
        qnh_hpa=1015 - 9 * compute_wave(4.3) + 6 * compute_wave(11),
        temperature_c=temperature_c,
        dew_point_c=temperature_c - (1.1 - humidity) * (8.5 + summer + 2.5 * warmth),
        visibility_m=round(4000 + 45000 * (1 - humidity), -3),
        low_cover_percent=100 * humidity,
        medium_cover_percent=max(0, 110 * humidity * compute_wave(0.61)),
        weather_code=next(
            code for code, threshold in WEATHER_CODE_THRESHOLDS.items() if humidity >= threshold
        ),
        insolation=compute_insolation(position, utc_time.tm_yday, utc_hour),
    )
    if abs(instant - timezone.now()) <= OVERRIDE_WINDOW:
        return replace(weather, **getattr(settings, "SAMPLE_WEATHER_OVERRIDES", {}))
    return weather
