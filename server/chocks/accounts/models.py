from uuid import uuid4

from django.contrib.auth.base_user import AbstractBaseUser
from django.db import models
from django.db.models.functions import Lower


class User(AbstractBaseUser):
    id = models.UUIDField(primary_key=True, default=uuid4, editable=False)
    email = models.EmailField(unique=True)
    name = models.CharField(max_length=100, blank=True)
    phone = models.CharField(max_length=30, blank=True)
    is_moderator = models.BooleanField(default=False)
    created_at = models.DateTimeField(auto_now_add=True)

    USERNAME_FIELD = "email"

    class Meta:
        constraints = [
            models.CheckConstraint(
                name="user_email_is_lowercase", condition=models.Q(email=Lower("email"))
            )
        ]


class DeletedAccount(models.Model):
    """The ID of a deleted user.

    Phones erase their logbook only for an ID in this table. A user who is merely missing, as
    after a backup is restored, keeps the phone's copy.
    """

    id = models.UUIDField(primary_key=True)
    # Whether `deletion_log` has copied the ID to file storage.
    is_logged = models.BooleanField(db_default=False)


class EmailCode(models.Model):
    """The one outstanding code that proves control of `email` for `purpose`."""

    email = models.EmailField()
    purpose = models.CharField(max_length=100)
    code_hash = models.CharField(max_length=64)
    expires_at = models.DateTimeField()
    failed_attempt_count = models.PositiveSmallIntegerField(default=0)

    class Meta:
        constraints = [
            models.UniqueConstraint(name="one_code_per_purpose", fields=["email", "purpose"])
        ]
