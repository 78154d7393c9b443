from functools import partial
from uuid import uuid4

import pytest

from tests.concurrency import run_concurrently

pytestmark = pytest.mark.django_db(transaction=True)


def test_one_of_many_simultaneous_requests_gets_the_slot(admin):
    members = [admin.invite_member(f"Member {index}") for index in range(10)]

    for hour in range(10, 20):
        requests = [partial(entry.create_booking, f"{hour}:00", f"{hour}:59") for entry in members]
        statuses = sorted(response.status_code for response in run_concurrently(requests))

        assert statuses == [201] + [409] * 9


def test_simultaneous_retries_log_one_flight(member):
    run_concurrently([partial(member.log_flight, id=uuid4())] * 5)

    assert len(member.list_charges()) == 1


def test_two_admins_cannot_demote_each_other(admin, member):
    admin.change_role(member, "admin")

    run_concurrently(
        [partial(admin.change_role, member, "member"), partial(member.change_role, admin, "member")]
    )

    roles = sorted(entry["role"] for entry in admin.get_syndicate()["members"])
    assert roles == ["admin", "member"]
