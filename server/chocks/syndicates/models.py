from decimal import ROUND_HALF_UP, Decimal
from typing import Any

from django.contrib.postgres.constraints import ExclusionConstraint
from django.contrib.postgres.fields import DateTimeRangeField, RangeOperators
from django.core.serializers.json import DjangoJSONEncoder
from django.db import models

from chocks.accounts.models import User
from chocks.logbook.models import AircraftClass

PENNY = Decimal("0.01")
# Arguments of a DecimalField that holds pounds, hours or litres.
QUANTITY: dict[str, Any] = {"max_digits": 9, "decimal_places": 2}


class Syndicate(models.Model):
    """A group and its aircraft. Every write to the group's records locks this row first."""

    class MeterKind(models.TextChoices):
        TACHO = "tacho"
        HOBBS = "hobbs"

    id = models.UUIDField(primary_key=True)
    name = models.CharField(max_length=60)
    registration = models.CharField(max_length=20)
    aircraft_type = models.CharField(max_length=60)
    aircraft_class = models.CharField(max_length=30, choices=AircraftClass)
    meter_kind = models.CharField(max_length=10, choices=MeterKind)
    hourly_rate_gbp = models.DecimalField(**QUANTITY)
    # The day on which `hourly_rate_gbp` was set, if known.
    rate_start_date = models.DateField(null=True)
    fuel_price_per_litre_gbp = models.DecimalField(**QUANTITY, null=True)
    opening_meter_reading = models.DecimalField(**QUANTITY)
    opening_engine_hours = models.DecimalField(**QUANTITY, null=True)
    opening_airframe_hours = models.DecimalField(**QUANTITY, null=True)
    check_due_airframe_hours = models.DecimalField(**QUANTITY, null=True)
    check_due_date = models.DateField(null=True)
    invite_code = models.CharField(max_length=8, unique=True, null=True)
    opening_date = models.DateField()


class FormerRate(models.Model):
    """A replaced hourly rate. It still applies to flights dated up to `last_date`."""

    syndicate = models.ForeignKey(Syndicate, on_delete=models.CASCADE, related_name="former_rates")
    hourly_rate_gbp = models.DecimalField(**QUANTITY)
    last_date = models.DateField()

    class Meta:
        ordering = ["last_date"]
        constraints = [
            models.UniqueConstraint(name="one_rate_per_date", fields=["syndicate", "last_date"])
        ]


class Membership(models.Model):
    class Role(models.TextChoices):
        ADMIN = "admin"
        MEMBER = "member"

    syndicate = models.ForeignKey(Syndicate, on_delete=models.CASCADE, related_name="memberships")
    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="+")
    role = models.CharField(max_length=10, choices=Role)
    joined_at = models.DateTimeField(auto_now_add=True)

    class Meta:
        ordering = ["joined_at", "id"]
        constraints = [
            models.UniqueConstraint(name="one_syndicate_membership", fields=["syndicate", "user"])
        ]

    @property
    def is_admin(self) -> bool:
        return self.role == self.Role.ADMIN


class Booking(models.Model):
    class Kind(models.TextChoices):
        FLIGHT = "flight"
        MAINTENANCE = "maintenance"

    id = models.UUIDField(primary_key=True)
    syndicate = models.ForeignKey(Syndicate, on_delete=models.CASCADE, related_name="bookings")
    member = models.ForeignKey(User, on_delete=models.SET_NULL, null=True, related_name="+")
    kind = models.CharField(max_length=20, choices=Kind)
    starts_at = models.DateTimeField()
    ends_at = models.DateTimeField()
    note = models.CharField(max_length=200, blank=True)

    class Meta:
        ordering = ["starts_at", "id"]
        indexes = [models.Index(name="booking_by_end", fields=["syndicate", "ends_at"])]
        constraints = [
            models.CheckConstraint(
                name="booking_ends_after_start",
                condition=models.Q(ends_at__gt=models.F("starts_at")),
            ),
            # TSTZRANGE excludes its upper bound, so back-to-back bookings do not overlap.
            ExclusionConstraint(
                name="bookings_do_not_overlap",
                expressions=[
                    ("syndicate", RangeOperators.EQUAL),
                    (
                        models.Func(
                            "starts_at",
                            "ends_at",
                            function="TSTZRANGE",
                            output_field=DateTimeRangeField(),
                        ),
                        RangeOperators.OVERLAPS,
                    ),
                ],
            ),
        ]


class SyndicateFlight(models.Model):
    """One use of the aircraft. It outlasts its pilot's membership and account."""

    id = models.UUIDField(primary_key=True)
    syndicate = models.ForeignKey(Syndicate, on_delete=models.CASCADE, related_name="flights")
    pilot = models.ForeignKey(User, on_delete=models.SET_NULL, null=True, related_name="+")
    date = models.DateField()
    meter_start = models.DecimalField(**QUANTITY)
    meter_end = models.DecimalField(**QUANTITY)
    # If null, the meter hours are added to the airframe total.
    airframe_hours = models.DecimalField(**QUANTITY, null=True)
    fuel_litres = models.DecimalField(**QUANTITY, null=True)
    fuel_paid_gbp = models.DecimalField(**QUANTITY)
    hourly_rate_gbp = models.DecimalField(**QUANTITY)
    # A void flight stays in the log with its corrections, but adds no hours or cost.
    is_void = models.BooleanField(default=False)

    class Meta:
        ordering = ["-date", "-meter_end", "id"]
        indexes = [
            models.Index(
                name="syndicate_flight_by_date", fields=["syndicate", "-date", "-meter_end"]
            )
        ]
        constraints = [
            models.CheckConstraint(
                name="syndicate_flight_meter_increases",
                condition=models.Q(meter_end__gt=models.F("meter_start")),
            )
        ]

    @property
    def meter_hours(self) -> Decimal:
        return self.meter_end - self.meter_start

    @property
    def charge_gbp(self) -> Decimal:
        return (self.meter_hours * self.hourly_rate_gbp).quantize(PENNY, ROUND_HALF_UP)

    @property
    def cost_gbp(self) -> Decimal:
        """The amount due to the syndicate. Negative for a credit."""
        return self.charge_gbp - self.fuel_paid_gbp


class FlightCorrection(models.Model):
    flight = models.ForeignKey(
        SyndicateFlight, on_delete=models.CASCADE, related_name="corrections"
    )
    author = models.ForeignKey(User, on_delete=models.SET_NULL, null=True, related_name="+")
    created_at = models.DateTimeField(auto_now_add=True)
    # A list of objects with `field`, `old_value` and `new_value`.
    changes = models.JSONField(encoder=DjangoJSONEncoder)
    # True for an edit that arrived in a repeat of the request that logged the flight.
    is_from_retry = models.BooleanField(db_default=False)

    class Meta:
        ordering = ["-id"]
