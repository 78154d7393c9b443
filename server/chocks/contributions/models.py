from django.core.serializers.json import DjangoJSONEncoder
from django.db import models
from django.db.models.functions import Upper

from chocks.accounts.models import User
from chocks.airfields.models import Airfield
from chocks.logbook.models import AircraftClass


class Contribution(models.Model):
    """A proposed change. It affects no other table until a moderator approves it."""

    class Kind(models.TextChoices):
        CORRECTION = "correction"
        AIRFIELD = "airfield"
        AIRCRAFT_TYPE = "aircraftType"
        EVENT = "event"
        OPERATOR_CLAIM = "operatorClaim"
        PUBLICATION = "publication"

    class Status(models.TextChoices):
        PENDING = "pending"
        APPROVED = "approved"
        REJECTED = "rejected"

    id = models.UUIDField(primary_key=True)
    contributor = models.ForeignKey(User, on_delete=models.CASCADE, related_name="contributions")
    # The validated data of one of PROPOSAL_SERIALIZERS, selected by its "kind" key.
    proposal = models.JSONField(encoder=DjangoJSONEncoder)
    note = models.CharField(max_length=500, blank=True, help_text="For the moderator.")

    # The airfield that the proposal concerns, or that its approval created.
    airfield = models.ForeignKey(
        Airfield, null=True, on_delete=models.CASCADE, related_name="contributions"
    )
    airfield_name = models.CharField(max_length=100, blank=True, help_text="At submission.")
    # The values at submission of the fields that a correction changes, or that a publication shows.
    previous_values = models.JSONField(default=dict)

    status = models.CharField(max_length=10, choices=Status, default=Status.PENDING, db_index=True)
    reason = models.CharField(max_length=300, blank=True, help_text="Why it was rejected.")
    reviewer = models.ForeignKey(User, null=True, on_delete=models.SET_NULL, related_name="+")
    created_at = models.DateTimeField(auto_now_add=True)

    class Meta:
        ordering = ["-created_at", "id"]
        constraints = [
            models.CheckConstraint(
                name="rejection_has_reason", condition=~models.Q(status="rejected", reason="")
            )
        ]


class AircraftType(models.Model):
    """An approved addition to the common types that ship with the app."""

    name = models.CharField(max_length=60)
    aircraft_class = models.CharField(max_length=30, choices=AircraftClass)

    class Meta:
        ordering = ["name"]
        constraints = [models.UniqueConstraint(Upper("name"), name="one_aircraft_type_per_name")]
