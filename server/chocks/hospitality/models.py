from django.db import models


class Venue(models.Model):
    """Holds OpenStreetMap data alone, since the ODbL's share-alike term covers this table."""

    class Kind(models.TextChoices):
        CAFE = "cafe"
        PUB = "pub"
        RESTAURANT = "restaurant"

    id = models.TextField(primary_key=True, help_text="The element, such as node/123.")
    kind = models.CharField(max_length=10, choices=Kind)
    name = models.TextField()
    latitude = models.FloatField()
    longitude = models.FloatField()
    opening_hours = models.TextField(null=True, help_text="In OpenStreetMap's syntax.")
    phone = models.TextField(null=True)

    class Meta:
        indexes = [models.Index(name="venue_position", fields=["latitude", "longitude"])]
