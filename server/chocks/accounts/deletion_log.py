"""Copies the IDs of deleted accounts to file storage, which a database restore does not revert."""

from django.core.files.base import ContentFile
from django.core.files.storage import default_storage

from chocks.accounts.models import DeletedAccount, User
from chocks.accounts.services import delete_account

LOG_DIRECTORY = "deleted-accounts"


def log_new_deletions() -> None:
    for account in DeletedAccount.objects.filter(is_logged=False):
        path = f"{LOG_DIRECTORY}/{account.id}"
        if not default_storage.exists(path):
            default_storage.save(path, ContentFile(b""))
        account.is_logged = True
        account.save()


def list_logged_ids() -> list[str]:
    try:
        return default_storage.listdir(LOG_DIRECTORY)[1]
    except FileNotFoundError:
        return []


def repeat_logged_deletions() -> int:
    """Delete the logged accounts that exist again, and return their count."""
    logged_ids = list_logged_ids()
    restored_users = list(User.objects.filter(id__in=logged_ids))
    for user in restored_users:
        delete_account(user)
    # An account created after the backup has no row at all, and its phones must still be cleared.
    DeletedAccount.objects.bulk_create(
        [DeletedAccount(id=user_id, is_logged=True) for user_id in logged_ids],
        ignore_conflicts=True,
    )
    return len(restored_users)
