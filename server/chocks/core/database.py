from django.db import connection


def release_connection() -> None:
    """Return the request's database connection to the pool, unless a transaction needs it.

    Call it before waiting for an outside service, so that a slow one cannot exhaust the pool.
    """
    if not connection.in_atomic_block:
        connection.close()
