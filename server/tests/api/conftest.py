import pytest
import time_machine

from tests.api.operations import NOW, discard_changes
from tests.api.scenario import create_scenario


@pytest.fixture(scope="module")
def users(django_db_setup, django_db_blocker):
    """The users of `scenario`, by role. It is created once for each module."""
    with django_db_blocker.unblock(), time_machine.travel(NOW, tick=False), discard_changes():
        yield create_scenario()
