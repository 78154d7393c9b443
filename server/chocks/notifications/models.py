from uuid import uuid4

from django.db import models
from django.utils import timezone

from chocks.accounts.models import User


class OutboxEmail(models.Model):
    """An email that the SMTP server has not yet accepted. Sending deletes the row."""

    recipient = models.EmailField(db_index=True)
    reply_to = models.EmailField(blank=True)
    subject = models.TextField()
    text_body = models.TextField()
    html_body = models.TextField()
    attempt_count = models.PositiveIntegerField(default=0)
    retry_at = models.DateTimeField(null=True)
    created_at = models.DateTimeField(auto_now_add=True)


class AbstractAlert(models.Model):
    """The fields of `AlertContent`."""

    class Type(models.TextChoices):
        PPR = "ppr"
        EVENTS = "events"
        GROUPS = "groups"

    class TargetKind(models.TextChoices):
        PPR = "ppr"
        OPERATOR_PPR = "operatorPpr"
        BOOK_OUT = "bookOut"
        EVENT = "event"
        SYNDICATE = "syndicate"
        FLY_OUT = "flyOut"

    type = models.CharField(max_length=10, choices=Type)
    idempotency_key = models.CharField(max_length=100)
    title = models.TextField()
    body = models.TextField()
    target_kind = models.CharField(max_length=20, choices=TargetKind)
    target_id = models.UUIDField(db_index=True)
    target_date = models.DateField(null=True, help_text="The day of a syndicate's booking.")

    class Meta:
        abstract = True


class OutboxBroadcast(AbstractAlert):
    """An alert for every user. Storing their copies deletes the row."""


class Alert(AbstractAlert):
    id = models.UUIDField(primary_key=True, default=uuid4, editable=False)
    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="alerts")
    is_read = models.BooleanField(default=False)
    created_at = models.DateTimeField(default=timezone.now)

    class Meta:
        ordering = ["-created_at", "id"]
        constraints = [
            models.UniqueConstraint(name="one_alert_per_key", fields=["user", "idempotency_key"])
        ]


class DisabledAlertType(models.Model):
    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="disabled_alert_types")
    type = models.CharField(max_length=10, choices=Alert.Type)

    class Meta:
        constraints = [models.UniqueConstraint(name="one_switch_per_type", fields=["user", "type"])]


class Installation(models.Model):
    """A signed-in phone. It shows notifications only for alerts created after `registered_at`."""

    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="installations")
    installation_id = models.UUIDField()
    push_token = models.UUIDField(unique=True, default=uuid4)
    registered_at = models.DateTimeField(auto_now_add=True)

    class Meta:
        constraints = [
            models.UniqueConstraint(
                name="one_row_per_installation", fields=["user", "installation_id"]
            )
        ]
