from django.db import models

MIN_PLAUSIBLE_PENCE = 80
MAX_PLAUSIBLE_PENCE = 300


class Forecourt(models.Model):
    id = models.TextField(primary_key=True, help_text="Fuel Finder's node_id.")
    name = models.TextField()
    address = models.TextField(null=True)
    latitude = models.FloatField()
    longitude = models.FloatField()
    is_closed = models.BooleanField(default=False)

    class Meta:
        indexes = [models.Index(name="forecourt_position", fields=["latitude", "longitude"])]


class FuelPrice(models.Model):
    """A price as received. Fuel Finder's terms forbid correcting one."""

    class Grade(models.TextChoices):
        E5 = "E5"
        E10 = "E10"
        B7_STANDARD = "B7_STANDARD"
        B7_PREMIUM = "B7_PREMIUM"
        B10 = "B10"
        HVO = "HVO"

    forecourt = models.ForeignKey(Forecourt, on_delete=models.CASCADE, related_name="prices")
    grade = models.CharField(max_length=20, choices=Grade)
    pence_per_litre = models.DecimalField(max_digits=10, decimal_places=4)
    updated_at = models.DateTimeField(null=True)

    class Meta:
        constraints = [
            models.UniqueConstraint(name="one_price_per_grade", fields=["forecourt", "grade"])
        ]

    @property
    def is_plausible(self) -> bool:
        return MIN_PLAUSIBLE_PENCE <= self.pence_per_litre <= MAX_PLAUSIBLE_PENCE


class FuelImport(models.Model):
    """The start of the latest successful full import, and of the latest incremental one."""

    is_full = models.BooleanField(primary_key=True)
    started_at = models.DateTimeField()
