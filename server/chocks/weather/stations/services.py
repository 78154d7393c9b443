from datetime import datetime
from hashlib import sha256
from typing import Any

from chocks.airfields.models import Airfield
from chocks.core.codes import generate_code
from chocks.weather.models import WeatherStation

KEY_LENGTH = 16


def hash_key(key: str) -> str:
    return sha256(key.encode()).hexdigest()


def issue_station_key(airfield: Airfield) -> str:
    """Return a new key, which replaces any earlier one. Only its hash is stored."""
    key = generate_code(KEY_LENGTH)
    WeatherStation.objects.update_or_create(
        airfield=airfield,
        defaults={"key_hash": hash_key(key), "reading": None, "observed_at": None},
    )
    return key


def find_station(airfield: Airfield) -> WeatherStation | None:
    return WeatherStation.objects.filter(airfield=airfield).first()


def authenticate_station(station_id: str, key: str) -> WeatherStation | None:
    station = WeatherStation.objects.filter(key_hash=hash_key(key)).first()
    return station if station and station.station_id == station_id else None


def record_reading(station: WeatherStation, reading: dict[str, Any], observed_at: datetime) -> None:
    """Store `reading` unless a later one has already arrived."""
    WeatherStation.objects.filter(pk=station.pk).exclude(observed_at__gt=observed_at).update(
        reading=reading, observed_at=observed_at
    )
