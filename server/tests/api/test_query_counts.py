from django.core.cache import cache
from django.db import connection
from django.test.utils import CaptureQueriesContext

from tests.api.operations import LABELS, discard_changes, send_request
from tests.api.permissions import get_authorised_role
from tests.api.volume import add_records
from tests.clients import create_client

# A shared position is sent to a list of users.
LIST_LABELS = [label for label in LABELS if label.startswith("GET")] + ["POST /positions"]


def count_queries(users, label):
    cache.clear()
    with discard_changes(), CaptureQueriesContext(connection) as queries:
        send_request(create_client(users[get_authorised_role(label)]), label)
    return len(queries)


def test_query_counts_do_not_grow_with_the_lists(db, users):
    initial_counts = {label: count_queries(users, label) for label in LIST_LABELS}

    add_records(users["pilot"], scale=1)

    assert {label: count_queries(users, label) for label in LIST_LABELS} == initial_counts
