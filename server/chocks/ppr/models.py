from datetime import date
from uuid import uuid4

from django.db import models
from django.db.models import F, Q

from chocks.accounts.models import User
from chocks.airfields.models import Airfield
from chocks.core.uk_time import get_uk_day_bounds, get_uk_day_start

MAX_PERSONS_ON_BOARD = 9


class Movement(models.Model):
    """The fields that a PPR and a book-out share. Anonymisation blanks every text field."""

    class Source(models.TextChoices):
        APP = "app"
        WEBSITE = "website"
        PHONE = "phone"

    id = models.UUIDField(primary_key=True, default=uuid4)
    airfield = models.ForeignKey(Airfield, on_delete=models.CASCADE)
    # Null for a phoned entry, a website visitor without an account, and a deleted account.
    pilot = models.ForeignKey(User, null=True, on_delete=models.SET_NULL)
    source = models.CharField(max_length=10, choices=Source)
    pilot_name = models.CharField(max_length=100, blank=True)
    phone = models.CharField(max_length=30, blank=True)
    email = models.CharField(max_length=254, blank=True, db_index=True)
    registration = models.CharField(max_length=20, blank=True)
    aircraft_type = models.CharField(max_length=60, blank=True)
    persons_on_board = models.PositiveSmallIntegerField()
    notes = models.CharField(max_length=500, blank=True)
    departed_at = models.DateTimeField(null=True)
    created_at = models.DateTimeField(auto_now_add=True)

    class Meta:
        abstract = True
        constraints = [
            models.CheckConstraint(
                name="%(class)s_persons_on_board_in_range",
                condition=Q(persons_on_board__range=(1, MAX_PERSONS_ON_BOARD)),
            )
        ]


class PprQuerySet(models.QuerySet["Ppr"]):
    def filter_active(self) -> "PprQuerySet":
        return self.filter(status__in=[Ppr.Status.PENDING, Ppr.Status.CONFIRMED])

    def filter_expected(self) -> "PprQuerySet":
        """The arrivals that the airfield is still waiting for."""
        return self.filter_active().filter(landed_at=None, eta__gte=get_uk_day_start())

    def filter_inbound_on(self, day: date) -> "PprQuerySet":
        """The confirmed PPRs whose ETA is on `day` in UK time."""
        start, end = get_uk_day_bounds(day)
        return self.filter(status=Ppr.Status.CONFIRMED, eta__gte=start, eta__lt=end)


class Ppr(Movement):
    """Change `status` only through `chocks.ppr.transitions`."""

    class Status(models.TextChoices):
        PENDING = "pending"
        CONFIRMED = "confirmed"
        DECLINED = "declined"
        CANCELLED = "cancelled"

    eta = models.DateTimeField()
    etd = models.DateTimeField(null=True)
    origin = models.CharField(max_length=100, blank=True)
    status = models.CharField(max_length=10, choices=Status, default=Status.PENDING)
    is_withdrawn = models.BooleanField(default=False, help_text="Declined after confirmation.")
    operator_message = models.CharField(max_length=500, blank=True)
    landed_at = models.DateTimeField(null=True)

    objects = PprQuerySet.as_manager()

    class Meta:
        default_related_name = "pprs"
        ordering = ["eta", "id"]
        indexes = [
            models.Index(fields=["airfield", "eta"]),
            models.Index(fields=["airfield", "etd"]),
        ]
        constraints = [
            *Movement.Meta.constraints,
            models.CheckConstraint(name="ppr_etd_follows_eta", condition=Q(etd__gt=F("eta"))),
        ]


class BookOutQuerySet(models.QuerySet["BookOut"]):
    def filter_active(self) -> "BookOutQuerySet":
        return self.filter(is_cancelled=False)

    def filter_expected(self) -> "BookOutQuerySet":
        """The departures that the airfield is still waiting for."""
        return self.filter_active().filter(departed_at=None, etd__gte=get_uk_day_start())


class BookOut(Movement):
    etd = models.DateTimeField()
    destination = models.CharField(max_length=100, blank=True)
    endurance_minutes = models.PositiveSmallIntegerField(null=True)
    is_cancelled = models.BooleanField(default=False, db_default=False)

    objects = BookOutQuerySet.as_manager()

    class Meta(Movement.Meta):
        default_related_name = "book_outs"
        indexes = [models.Index(fields=["airfield", "etd"])]
