from uuid import uuid4

from django.db import models

from chocks.accounts.models import User
from chocks.airfields.models import Airfield
from chocks.core.uk_time import get_uk_today

INVITE_CODE_LENGTH = 6


class FlyOutQuerySet(models.QuerySet["FlyOut"]):
    def filter_upcoming(self) -> "FlyOutQuerySet":
        return self.filter(date__gte=get_uk_today())

    def filter_visible_to(self, user: User) -> "FlyOutQuerySet":
        """Positions reveal the destination, so a member who may not see it sees nothing."""
        airfields = Airfield.objects.filter_visible_to(user)
        return self.filter_upcoming().filter(members__user=user, destination__in=airfields)


class FlyOut(models.Model):
    id = models.UUIDField(primary_key=True, default=uuid4)
    destination = models.ForeignKey(Airfield, on_delete=models.CASCADE, related_name="+")
    date = models.DateField(db_index=True)
    note = models.CharField(max_length=200, blank=True)
    organiser = models.ForeignKey(User, on_delete=models.CASCADE, related_name="+")
    invite_code = models.CharField(max_length=INVITE_CODE_LENGTH, unique=True)

    objects = FlyOutQuerySet.as_manager()

    class Meta:
        ordering = ["date", "id"]


class Member(models.Model):
    id = models.UUIDField(primary_key=True, default=uuid4)
    fly_out = models.ForeignKey(FlyOut, on_delete=models.CASCADE, related_name="members")
    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="+")
    registration = models.CharField(max_length=20, blank=True)
    joined_at = models.DateTimeField(auto_now_add=True)

    class Meta:
        ordering = ["joined_at", "id"]
        constraints = [
            models.UniqueConstraint(name="one_member_per_fly_out_user", fields=["fly_out", "user"])
        ]
