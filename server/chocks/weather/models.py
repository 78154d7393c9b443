from django.db import models

from chocks.airfields.models import ACCESS_CODE_LENGTH, Airfield, generate_access_code


class Report(models.Model):
    """The latest METAR or TAF of one reporting station."""

    class Kind(models.TextChoices):
        METAR = "metar"
        TAF = "taf"

    kind = models.CharField(max_length=5, choices=Kind)
    icao = models.TextField()
    station_name = models.TextField()
    latitude = models.FloatField()
    longitude = models.FloatField()
    raw_text = models.TextField()
    issued_at = models.DateTimeField()
    expires_at = models.DateTimeField()
    decoded = models.JSONField(null=True, help_text="Null if raw_text could not be decoded.")

    class Meta:
        constraints = [models.UniqueConstraint(name="one_report_per_kind", fields=["kind", "icao"])]


class WeatherStation(models.Model):
    """An airfield's own instrument, which uploads its readings."""

    airfield = models.OneToOneField(Airfield, primary_key=True, on_delete=models.CASCADE)
    station_id = models.CharField(
        max_length=ACCESS_CODE_LENGTH, unique=True, default=generate_access_code
    )
    key_hash = models.CharField(max_length=64, unique=True)
    reading = models.JSONField(null=True)
    observed_at = models.DateTimeField(null=True)
