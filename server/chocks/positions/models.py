from datetime import timedelta
from uuid import UUID

from django.db import models
from django.db.models import Q
from django.utils import timezone

from chocks.accounts.models import User
from chocks.flyouts.models import Member
from chocks.ppr.models import Ppr

# A phone that stops sharing without signal cannot remove its position, so every position expires.
POSITION_LIFETIME = timedelta(minutes=15)


class PositionQuerySet(models.QuerySet["Position"]):
    def filter_unexpired(self) -> "PositionQuerySet":
        return self.filter(recorded_at__gt=timezone.now() - POSITION_LIFETIME)

    def filter_expired(self) -> "PositionQuerySet":
        return self.filter(recorded_at__lte=timezone.now() - POSITION_LIFETIME)


class Position(models.Model):
    """A user's latest fix, shared with one Fly-Out or for one PPR. No history is stored."""

    user = models.OneToOneField(User, primary_key=True, on_delete=models.CASCADE)
    member = models.OneToOneField(Member, null=True, on_delete=models.CASCADE)
    ppr = models.OneToOneField(Ppr, null=True, on_delete=models.CASCADE)
    latitude = models.FloatField()
    longitude = models.FloatField()
    altitude_ft = models.IntegerField(null=True)
    speed_kt = models.PositiveSmallIntegerField(null=True)
    track_deg = models.PositiveSmallIntegerField(null=True)
    recorded_at = models.DateTimeField()

    objects = PositionQuerySet.as_manager()

    class Meta:
        constraints = [
            models.CheckConstraint(
                name="position_has_one_aircraft", condition=Q(member=None) ^ Q(ppr=None)
            )
        ]

    @property
    def aircraft_id(self) -> UUID | None:
        return self.member_id or self.ppr_id
