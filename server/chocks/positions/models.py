from uuid import UUID

from django.db import models
from django.db.models import Q

from chocks.accounts.models import User
from chocks.flyouts.models import Member
from chocks.ppr.models import Ppr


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

    class Meta:
        constraints = [
            models.CheckConstraint(
                name="position_has_one_aircraft", condition=Q(member=None) ^ Q(ppr=None)
            )
        ]

    @property
    def aircraft_id(self) -> UUID | None:
        return self.member_id or self.ppr_id
