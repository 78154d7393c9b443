"""Real services on free loopback ports, for integration tests."""

import os
import socket
import subprocess
import sys
import time
from contextlib import contextmanager

from aiosmtpd.controller import Controller
from aiosmtpd.handlers import Message
from django.conf import settings
from django.db import connection

HOST = "127.0.0.1"


def find_free_port():
    with socket.create_server((HOST, 0)) as server:
        return server.getsockname()[1]


def is_listening(port):
    with socket.socket() as client:
        return client.connect_ex((HOST, port)) == 0


def wait_until(predicate, timeout_seconds=180):
    deadline = time.monotonic() + timeout_seconds
    while not predicate():
        assert time.monotonic() < deadline, f"predicate is false after {timeout_seconds} s."
        time.sleep(0.1)


@contextmanager
def run_process(command, environment=None):
    environment = {**os.environ, **(environment or {})}
    with subprocess.Popen(command, cwd=settings.BASE_DIR, env=environment) as process:
        try:
            yield
        finally:
            process.kill()


@contextmanager
def run_redis(port):
    with run_process(["redis-server", "--bind", HOST, "--port", str(port), "--save", ""]):
        wait_until(lambda: is_listening(port))
        yield


@contextmanager
def run_smtp_server(port):
    """Yield the list that collects the received messages."""
    messages = []

    class Handler(Message):
        def handle_message(self, message):
            messages.append(message)

    controller = Controller(Handler(), hostname=HOST, port=port, ready_timeout=30)
    controller.start()
    try:
        yield messages
    finally:
        controller.stop()


def run_celery(*arguments, smtp_port):
    """Run a Celery command on the test database, with the broker at CELERY_BROKER_URL."""
    environment = {
        "DJANGO_SETTINGS_MODULE": "tests.worker_settings",
        "TEST_DATABASE_NAME": connection.settings_dict["NAME"],
        "TEST_SMTP_PORT": str(smtp_port),
    }
    return run_process([sys.executable, "-m", "celery", "-A", "config", *arguments], environment)
