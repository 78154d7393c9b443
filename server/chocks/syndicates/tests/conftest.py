import pytest

from chocks.syndicates.tests.members import Member


@pytest.fixture(autouse=True)
def freeze_clock(time_machine):
    time_machine.move_to("2027-01-08T09:00:00Z", tick=False)


@pytest.fixture
def admin(db, freeze_clock):
    return Member.create_admin("Amy")


@pytest.fixture
def member(admin):
    return admin.invite_member("Ben")


@pytest.fixture
def non_member(admin):
    return Member("Cat", admin.syndicate_id)
