from typing import Any
from uuid import uuid4

from django.core.serializers.json import DjangoJSONEncoder
from django.core.validators import MinValueValidator
from django.db import models

from chocks.accounts.models import User

MAX_BLOCK_MINUTES = 24 * 60


class AircraftClass(models.TextChoices):
    SEP = "sep"
    SEP_SEA = "sepSea"
    MEP = "mep"
    TMG = "tmg"
    MICROLIGHT_THREE_AXIS = "microlightThreeAxis"
    MICROLIGHT_FLEXWING = "microlightFlexwing"
    SIMULATOR = "simulator"
    OTHER = "other"


class RateBasis(models.TextChoices):
    BLOCK = "block"
    AIRBORNE = "airborne"
    TACHO = "tacho"
    HOBBS = "hobbs"


# Arguments of a DecimalField that holds pounds or meter hours.
AMOUNT: dict[str, Any] = {
    "max_digits": 9,
    "decimal_places": 2,
    "validators": [MinValueValidator(0)],
}


class Logbook(models.Model):
    """A user's revision counter. A push locks this row, so revisions commit in order."""

    owner = models.OneToOneField(User, primary_key=True, on_delete=models.CASCADE)
    revision = models.PositiveBigIntegerField(default=0)
    sync_epoch = models.UUIDField(default=uuid4)


class SyncedRecord(models.Model):
    """The sync metadata of a record that a phone wrote."""

    owner = models.ForeignKey(User, on_delete=models.CASCADE, db_index=False)
    record_id = models.UUIDField()
    revision = models.PositiveBigIntegerField()
    installation_id = models.UUIDField()
    edit_sequence = models.PositiveIntegerField()

    class Meta:
        abstract = True
        constraints = [
            models.UniqueConstraint(name="%(class)s_unique_id", fields=["owner", "record_id"]),
            models.UniqueConstraint(name="%(class)s_unique_revision", fields=["owner", "revision"]),
        ]


class Tombstone(SyncedRecord):
    """What remains of a deleted record: its identity, without its content."""

    kind = models.CharField(max_length=20)


class Aircraft(SyncedRecord):
    registration = models.CharField(max_length=20)
    aircraft_type = models.CharField(max_length=60, blank=True)
    aircraft_class = models.CharField(max_length=30, choices=AircraftClass, null=True)
    hourly_rate_gbp = models.DecimalField(**AMOUNT, null=True)
    rate_basis = models.CharField(max_length=10, choices=RateBasis)


class Flight(SyncedRecord):
    """A logbook entry. It copies the aircraft's details and rate, so later edits leave it alone."""

    class Capacity(models.TextChoices):
        P1 = "p1"
        P1_UNDER_SUPERVISION = "p1s"
        UNDER_TRAINING = "put"
        P2 = "p2"
        INSTRUCTOR = "instructor"
        PASSENGER = "passenger"

    class TrainingMark(models.TextChoices):
        REFRESHER = "refresher"
        TEST = "test"

    date = models.DateField()
    registration = models.CharField(max_length=20, blank=True)
    aircraft_type = models.CharField(max_length=60, blank=True)
    aircraft_class = models.CharField(max_length=30, choices=AircraftClass, null=True)
    departure = models.CharField(max_length=100, blank=True)
    departure_airfield_id = models.UUIDField(null=True)
    arrival = models.CharField(max_length=100, blank=True)
    arrival_airfield_id = models.UUIDField(null=True)
    off_blocks_at = models.DateTimeField(null=True)
    takeoff_at = models.DateTimeField(null=True)
    landing_at = models.DateTimeField(null=True)
    on_blocks_at = models.DateTimeField(null=True)
    block_minutes = models.PositiveSmallIntegerField()
    captain = models.CharField(max_length=100, blank=True)
    capacity = models.CharField(max_length=10, choices=Capacity)
    day_takeoff_count = models.PositiveSmallIntegerField()
    night_takeoff_count = models.PositiveSmallIntegerField()
    day_landing_count = models.PositiveSmallIntegerField()
    night_landing_count = models.PositiveSmallIntegerField()
    night_minutes = models.PositiveSmallIntegerField()
    ifr_minutes = models.PositiveSmallIntegerField()
    instrument_minutes = models.PositiveSmallIntegerField()
    training_mark = models.CharField(max_length=10, choices=TrainingMark, null=True)
    remarks = models.CharField(max_length=4000, blank=True)

    rate_basis = models.CharField(max_length=10, choices=RateBasis)
    hourly_rate_gbp = models.DecimalField(**AMOUNT, null=True)
    instruction_rate_gbp = models.DecimalField(**AMOUNT, null=True)
    meter_start = models.DecimalField(**AMOUNT, null=True)
    meter_end = models.DecimalField(**AMOUNT, null=True)
    aircraft_cost_gbp = models.DecimalField(**AMOUNT, null=True)
    fuel_cost_gbp = models.DecimalField(**AMOUNT, null=True)
    landing_fees_gbp = models.DecimalField(**AMOUNT, null=True)
    instruction_cost_gbp = models.DecimalField(**AMOUNT, null=True)
    other_cost_gbp = models.DecimalField(**AMOUNT, null=True)
    passenger_contribution_gbp = models.DecimalField(**AMOUNT, null=True)

    track_id = models.UUIDField(null=True)
    syndicate_flight_id = models.UUIDField(null=True)

    class Meta(SyncedRecord.Meta):
        constraints = [
            *SyncedRecord.Meta.constraints,
            models.CheckConstraint(
                name="flight_night_within_block_time",
                condition=models.Q(night_minutes__lte=models.F("block_minutes")),
            ),
        ]


class Expense(SyncedRecord):
    class Category(models.TextChoices):
        DUES = "dues"
        FUEL = "fuel"
        HANGARAGE = "hangarage"
        INSURANCE = "insurance"
        MAINTENANCE = "maintenance"
        MEDICAL_AND_LICENCE = "medicalAndLicence"
        KIT = "kit"
        OTHER = "other"

    class Recurrence(models.TextChoices):
        ONCE = "once"
        MONTHLY = "monthly"
        YEARLY = "yearly"

    category = models.CharField(max_length=20, choices=Category)
    description = models.CharField(max_length=100, blank=True)
    amount_gbp = models.DecimalField(**AMOUNT)
    date = models.DateField()
    recurrence = models.CharField(max_length=10, choices=Recurrence)
    end_date = models.DateField(null=True)
    amount_changes = models.JSONField(encoder=DjangoJSONEncoder)


class Qualification(SyncedRecord):
    class Kind(models.TextChoices):
        LICENCE = "licence"
        CLASS_RATING = "classRating"
        OTHER_RATING = "otherRating"
        MEDICAL = "medical"

    class LicenceType(models.TextChoices):
        STUDENT = "student"
        PPL = "ppl"
        LAPL = "lapl"
        NPPL = "nppl"

    kind = models.CharField(max_length=20, choices=Kind)
    name = models.CharField(max_length=100, blank=True)
    licence_type = models.CharField(max_length=10, choices=LicenceType, null=True)
    aircraft_class = models.CharField(max_length=30, choices=AircraftClass, null=True)
    issue_date = models.DateField(null=True)
    expiry_date = models.DateField(null=True)
    is_reminder_enabled = models.BooleanField()


class BroughtForward(SyncedRecord):
    """Totals from a paper logbook, up to and including `as_at_date`."""

    as_at_date = models.DateField()
    aircraft_class = models.CharField(max_length=30, choices=AircraftClass, null=True)
    p1_minutes = models.PositiveIntegerField()
    p2_minutes = models.PositiveIntegerField()
    dual_minutes = models.PositiveIntegerField()
    instructor_minutes = models.PositiveIntegerField()
    night_minutes = models.PositiveIntegerField()
    ifr_minutes = models.PositiveIntegerField()
    instrument_minutes = models.PositiveIntegerField()
    day_landing_count = models.PositiveIntegerField()
    night_landing_count = models.PositiveIntegerField()


class Track(models.Model):
    """The immutable GPS track that `Flight.track_id` refers to."""

    owner = models.ForeignKey(User, on_delete=models.CASCADE, db_index=False)
    track_id = models.UUIDField()
    points = models.JSONField()
    # Set while no flight refers to the track. See `delete_orphaned_tracks`.
    orphaned_at = models.DateTimeField(null=True)

    class Meta:
        constraints = [
            models.UniqueConstraint(name="track_unique_id", fields=["owner", "track_id"])
        ]
