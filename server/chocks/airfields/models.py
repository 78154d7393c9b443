from uuid import uuid4

from django.contrib.auth.models import AnonymousUser
from django.contrib.postgres.fields import ArrayField
from django.db import models
from django.db.models import Q
from django.utils import timezone

from chocks.accounts.models import User
from chocks.airfields.runways import DESIGNATOR_PATTERN
from chocks.core.codes import generate_code

ACCESS_CODE_LENGTH = 8


def generate_access_code() -> str:
    return generate_code(ACCESS_CODE_LENGTH)


class GuideVersion(models.Model):
    """A version that this database has issued. See `allocate_guide_version`."""

    version = models.PositiveBigIntegerField(primary_key=True)


class AirfieldQuerySet(models.QuerySet["Airfield"]):
    def filter_public(self) -> "AirfieldQuerySet":
        return self.filter(is_removed=False, is_private=False)

    def filter_operated_by(self, user: User) -> "AirfieldQuerySet":
        return self.filter(is_removed=False, id__in=user.operated_airfields.values("id"))

    def filter_visible_to(self, user: User | AnonymousUser) -> "AirfieldQuerySet":
        """The visibility rule. Every endpoint that exposes an airfield starts from it."""
        if not isinstance(user, User):
            return self.filter_public()
        approvals = user.access_requests.filter(status=AccessRequest.Status.APPROVED)
        approved = self.filter(is_removed=False, id__in=approvals.values("airfield_id"))
        return self.filter_public() | self.filter_operated_by(user) | approved

    def prefetch_details(self) -> "AirfieldQuerySet":
        """Load what AirfieldSerializer reads, in a constant number of queries."""
        notices = Notice.objects.filter_unexpired()
        return self.prefetch_related(
            "runways", "frequencies", "sources", "operators", models.Prefetch("notices", notices)
        )


class Airfield(models.Model):
    """Change its fields with `edit_airfield`, so that phones receive them and imports skip them."""

    class OverheadJoin(models.TextChoices):
        ALLOWED = "allowed"
        PROHIBITED = "prohibited"

    class Fuel(models.TextChoices):
        AVGAS = "avgas"
        UL91 = "ul91"
        MOGAS = "mogas"
        JET_A1 = "jetA1"

    class Facility(models.TextChoices):
        CAFE = "cafe"
        TOILETS = "toilets"
        WIFI = "wifi"
        HANGARAGE = "hangarage"
        MAINTENANCE = "maintenance"
        TRAINING = "training"
        LIGHTING = "lighting"
        CUSTOMS = "customs"
        CAMPING = "camping"
        ACCOMMODATION = "accommodation"
        CAR_HIRE = "carHire"
        BIKE_HIRE = "bikeHire"

    id = models.UUIDField(primary_key=True, default=uuid4, editable=False)
    icao = models.CharField(max_length=4, null=True)
    name = models.CharField(max_length=100)
    search_keywords = ArrayField(models.CharField(max_length=100), default=list)
    town = models.CharField(max_length=100, null=True)
    latitude = models.FloatField()
    longitude = models.FloatField()
    elevation_ft = models.IntegerField(null=True)

    overhead_join = models.CharField(max_length=10, choices=OverheadJoin, null=True)
    overhead_height_ft = models.PositiveSmallIntegerField(null=True, help_text="On QFE.")
    circuit_notes = models.CharField(max_length=500, null=True)
    briefing = models.CharField(max_length=2000, null=True)
    opening_hours = models.CharField(max_length=200, null=True)
    landing_fee_gbp = models.DecimalField(max_digits=6, decimal_places=2, null=True)
    fee_notes = models.CharField(max_length=300, null=True)
    fuels = ArrayField(models.CharField(max_length=20, choices=Fuel), default=list)
    facilities = ArrayField(models.CharField(max_length=20, choices=Facility), default=list)

    is_ppr_required = models.BooleanField(null=True)
    ppr_notes = models.CharField(max_length=300, null=True)
    auto_accepts_ppr = models.BooleanField(default=False)
    ppr_form_url_template = models.CharField(max_length=500, null=True)

    phone = models.CharField(max_length=30, null=True)
    email = models.EmailField(null=True)
    website_url = models.URLField(null=True)
    webcam_url = models.URLField(null=True)
    photo = models.ImageField(upload_to="airfields", blank=True)

    operators = models.ManyToManyField(User, related_name="operated_airfields")
    is_private = models.BooleanField(default=False, db_index=True)
    access_code = models.CharField(
        max_length=ACCESS_CODE_LENGTH, unique=True, default=generate_access_code
    )

    # The fields, "runways" and "frequencies" included, that an operator or moderator has set.
    edited_fields = ArrayField(models.CharField(max_length=30), default=list)
    is_removed = models.BooleanField(default=False)
    # Sync announces a removal only if this is set, so an always-private ID is never disclosed.
    has_been_public = models.BooleanField(default=False)
    version = models.PositiveBigIntegerField(default=0, db_index=True)

    objects = AirfieldQuerySet.as_manager()

    class Meta:
        constraints = [
            models.CheckConstraint(
                name="airfield_position_is_valid",
                condition=Q(latitude__range=(-90, 90), longitude__range=(-180, 180)),
            ),
            models.CheckConstraint(
                name="landing_fee_is_not_negative", condition=Q(landing_fee_gbp__gte=0)
            ),
        ]

    @property
    def has_operator(self) -> bool:
        return self.operators.exists()


class Runway(models.Model):
    """One landing direction. A physical strip is two rows."""

    class Surface(models.TextChoices):
        GRASS = "grass"
        ASPHALT = "asphalt"
        CONCRETE = "concrete"
        GRAVEL = "gravel"
        SAND = "sand"
        MIXED = "mixed"

    class CircuitDirection(models.TextChoices):
        LEFT = "left"
        RIGHT = "right"

    airfield = models.ForeignKey(Airfield, on_delete=models.CASCADE, related_name="runways")
    designator = models.CharField(max_length=3)
    true_heading_deg = models.PositiveSmallIntegerField(null=True)
    length_m = models.PositiveIntegerField(null=True)
    width_m = models.PositiveIntegerField(null=True)
    surface = models.CharField(max_length=10, choices=Surface, null=True)
    is_closed = models.BooleanField(default=False)
    circuit_direction = models.CharField(max_length=5, choices=CircuitDirection, null=True)
    circuit_height_ft = models.PositiveSmallIntegerField(null=True, help_text="On QFE.")

    class Meta:
        ordering = ["id"]
        constraints = [
            models.CheckConstraint(
                name="runway_designator_is_valid",
                condition=Q(designator__regex=DESIGNATOR_PATTERN),
            )
        ]


class Frequency(models.Model):
    airfield = models.ForeignKey(Airfield, on_delete=models.CASCADE, related_name="frequencies")
    label = models.CharField(max_length=100, null=True)
    mhz = models.DecimalField(max_digits=6, decimal_places=3)
    confirmed_on = models.DateField(null=True, help_text="When the operator last confirmed it.")

    class Meta:
        ordering = ["id"]


class NoticeQuerySet(models.QuerySet["Notice"]):
    def filter_unexpired(self) -> "NoticeQuerySet":
        return self.exclude(valid_until__lte=timezone.now())


class Notice(models.Model):
    id = models.UUIDField(primary_key=True, default=uuid4, editable=False)
    airfield = models.ForeignKey(Airfield, on_delete=models.CASCADE, related_name="notices")
    text = models.CharField(max_length=500)
    valid_from = models.DateTimeField()
    valid_until = models.DateTimeField(null=True, help_text="Exclusive. Null if open-ended.")

    objects = NoticeQuerySet.as_manager()

    class Meta:
        ordering = ["valid_from", "id"]
        constraints = [
            models.CheckConstraint(
                name="notice_ends_after_start", condition=Q(valid_until__gt=models.F("valid_from"))
            )
        ]


class Source(models.Model):
    """An origin of an airfield's data. For an importer, it also holds the imported record."""

    class Name(models.TextChoices):
        OURAIRPORTS = "ourairports"
        OPENAIP = "openaip"
        OPERATOR = "operator"
        MODERATOR = "moderator"
        SAMPLE = "sample"

    airfield = models.ForeignKey(Airfield, on_delete=models.CASCADE, related_name="sources")
    name = models.CharField(max_length=20, choices=Name)
    updated_on = models.DateField()
    external_id = models.CharField(max_length=100, null=True)
    imported_values = models.JSONField(default=dict)
    reports_closure = models.BooleanField(default=False)

    class Meta:
        ordering = ["id"]
        constraints = [
            models.UniqueConstraint(name="one_source_per_name", fields=["airfield", "name"]),
            models.UniqueConstraint(name="one_source_per_record", fields=["name", "external_id"]),
        ]


class ClosedSite(models.Model):
    """A former airfield, by its OurAirports ID. openAIP still lists some of them as open."""

    id = models.CharField(primary_key=True, max_length=100)
    latitude = models.FloatField()
    longitude = models.FloatField()


class AccessRequest(models.Model):
    """A pilot's access to a private airfield. Declining a request also makes it `revoked`."""

    class Status(models.TextChoices):
        REQUESTED = "requested"
        APPROVED = "approved"
        REVOKED = "revoked"

    id = models.UUIDField(primary_key=True, default=uuid4, editable=False)
    airfield = models.ForeignKey(Airfield, on_delete=models.CASCADE, related_name="access_requests")
    pilot = models.ForeignKey(User, on_delete=models.CASCADE, related_name="access_requests")
    # The code as submitted. The airfield's own code may have been replaced since.
    access_code = models.CharField(max_length=ACCESS_CODE_LENGTH)
    message = models.CharField(max_length=300, blank=True)
    status = models.CharField(max_length=10, choices=Status, default=Status.REQUESTED)
    created_at = models.DateTimeField(auto_now_add=True)

    class Meta:
        ordering = ["-created_at", "id"]
        constraints = [
            models.UniqueConstraint(name="one_request_per_pilot", fields=["airfield", "pilot"])
        ]


class Favourite(models.Model):
    pilot = models.ForeignKey(User, on_delete=models.CASCADE, related_name="favourites")
    airfield = models.ForeignKey(Airfield, on_delete=models.CASCADE, related_name="favourites")

    class Meta:
        constraints = [
            models.UniqueConstraint(name="one_favourite_per_airfield", fields=["pilot", "airfield"])
        ]


class Home(models.Model):
    pilot = models.OneToOneField(User, primary_key=True, on_delete=models.CASCADE)
    airfield = models.ForeignKey(Airfield, on_delete=models.CASCADE, related_name="homes")
