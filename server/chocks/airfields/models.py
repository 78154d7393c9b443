from uuid import uuid4

from django.db import models


class GuideVersion(models.Model):
    """The single counter behind `Airfield.version`. See `allocate_guide_version`."""

    version = models.PositiveBigIntegerField(default=0)


class Airfield(models.Model):
    id = models.UUIDField(primary_key=True, default=uuid4, editable=False)
    ourairports_id = models.PositiveIntegerField(null=True, unique=True)
    icao = models.CharField(max_length=4, null=True)
    name = models.CharField(max_length=100)
    town = models.CharField(max_length=100, null=True)
    latitude = models.FloatField()
    longitude = models.FloatField()
    elevation_ft = models.IntegerField(null=True)
    is_removed = models.BooleanField(default=False)
    version = models.PositiveBigIntegerField(db_index=True)
    updated_at = models.DateTimeField(auto_now=True)


class Runway(models.Model):
    """One landing direction. A physical strip is two rows."""

    class Surface(models.TextChoices):
        GRASS = "grass"
        ASPHALT = "asphalt"
        CONCRETE = "concrete"
        GRAVEL = "gravel"
        SAND = "sand"
        MIXED = "mixed"

    airfield = models.ForeignKey(Airfield, on_delete=models.CASCADE, related_name="runways")
    designator = models.CharField(max_length=3)
    true_heading_deg = models.PositiveSmallIntegerField(null=True)
    length_m = models.PositiveIntegerField(null=True)
    width_m = models.PositiveIntegerField(null=True)
    surface = models.CharField(max_length=10, choices=Surface, null=True)
    is_closed = models.BooleanField(default=False)

    class Meta:
        ordering = ["id"]
