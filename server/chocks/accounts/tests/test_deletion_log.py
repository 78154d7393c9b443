import pytest
from django.core.management import call_command

from chocks.accounts.deletion_log import list_logged_ids
from chocks.accounts.models import DeletedAccount, User
from chocks.accounts.services import delete_account
from chocks.accounts.tasks import log_account_deletions
from tests.factories import UserFactory

pytestmark = pytest.mark.django_db

DELETED_ID = "00000000-0000-4000-8000-000000000001"


@pytest.fixture(autouse=True)
def use_empty_storage(settings):
    settings.STORAGES = dict(settings.STORAGES)


def delete_account_then_restore_backup():
    delete_account(UserFactory(id=DELETED_ID))
    log_account_deletions()
    DeletedAccount.objects.all().delete()


def test_only_the_deleted_account_is_deleted_again_after_a_restore(pilot):
    delete_account_then_restore_backup()
    UserFactory(id=DELETED_ID)

    call_command("repeat_account_deletions")

    assert list(User.objects.all()) == [pilot]


def test_an_account_that_the_backup_lacks_is_still_known_as_deleted():
    delete_account_then_restore_backup()

    call_command("repeat_account_deletions")

    assert str(DeletedAccount.objects.get().id) == DELETED_ID


def test_an_empty_log_deletes_nobody(pilot):
    call_command("repeat_account_deletions")

    assert list(User.objects.all()) == [pilot]


def test_a_deletion_is_logged_once():
    delete_account_then_restore_backup()
    DeletedAccount.objects.create(id=DELETED_ID)

    log_account_deletions()

    assert list_logged_ids() == [DELETED_ID]
