from concurrent.futures import ThreadPoolExecutor
from threading import Barrier

from django.db import connection


def run_concurrently(functions):
    """Start all `functions` at once, each on its own database connection; return the results."""
    barrier = Barrier(len(functions))

    def run_function(function):
        barrier.wait()
        try:
            return function()
        finally:
            connection.close()

    with ThreadPoolExecutor(len(functions)) as executor:
        return list(executor.map(run_function, functions))
