from django.db import models

from chocks.accounts.models import User
from chocks.airfields.models import Airfield


class Event(models.Model):
    """A published fly-in. Until approval it is only a Contribution, whose ID it then takes."""

    id = models.UUIDField(primary_key=True)
    airfield = models.ForeignKey(Airfield, on_delete=models.CASCADE, related_name="events")
    posted_by = models.ForeignKey(User, null=True, on_delete=models.CASCADE, related_name="+")
    title = models.CharField(max_length=80)
    description = models.CharField(max_length=2000, blank=True)
    starts_at = models.DateTimeField()
    ends_at = models.DateTimeField(db_index=True)
    published_at = models.DateTimeField(auto_now_add=True)

    class Meta:
        ordering = ["starts_at", "id"]
        constraints = [
            models.CheckConstraint(
                name="event_ends_after_start", condition=models.Q(ends_at__gt=models.F("starts_at"))
            )
        ]
