"""Defers publishing to Redis until the response has been sent, so that no client waits for it."""

import logging
import threading
from collections.abc import Callable
from functools import partial
from typing import Any

from celery import Task
from django.core.signals import request_finished, request_started
from django.db import transaction
from django.dispatch import receiver

from chocks.core.database import release_connection
from config.celery import app

logger = logging.getLogger(__name__)

Callback = Callable[[], object]

# With Kombu's defaults, an unreachable broker would block the request's thread indefinitely.
BROKER_OPTIONS = {"max_retries": 0, "socket_connect_timeout": 2, "socket_timeout": 2}


class RequestState(threading.local):
    """Django runs a request's signals and its synchronous view on the same thread."""

    # None outside a request.
    callbacks: list[Callback] | None = None


request_state = RequestState()


def run_callback(callback: Callback) -> None:
    try:
        callback()
    except Exception:
        logger.exception("Publishing to Redis failed.")


def defer_call(callback: Callback) -> None:
    """Run `callback` after the transaction commits and the response, if any, has been sent.

    An exception from `callback` is logged and not raised.
    """

    def schedule_callback() -> None:
        if request_state.callbacks is None:
            run_callback(callback)
        else:
            request_state.callbacks.append(callback)

    transaction.on_commit(schedule_callback)


def publish_task(task: Task) -> None:
    with app.connection_for_write(transport_options=BROKER_OPTIONS) as connection:
        task.apply_async(connection=connection, retry=False)


def defer_task(task: Task) -> None:
    """`task` must also be periodic, because this run is lost if the broker is down."""
    defer_call(partial(publish_task, task))


@receiver(request_started)
def collect_callbacks(**kwargs: Any) -> None:
    request_state.callbacks = []


@receiver(request_finished)
def run_collected_callbacks(**kwargs: Any) -> None:
    callbacks = request_state.callbacks or []
    request_state.callbacks = None
    for callback in callbacks:
        run_callback(callback)
        # An eager task reopens the connection that Django has just closed.
        release_connection()
