"""Server processes that share one Redis, each on a free loopback port."""

import json
import sys
from contextlib import ExitStack, contextmanager
from functools import partial

from django.db import connection
from websockets.asyncio.client import connect

from tests.processes import (
    HOST,
    find_free_port,
    is_listening,
    run_process,
    run_redis,
    wait_until,
)

SERVER_OPTIONS = ["--log-level=warning", "--lifespan=off", "--ws-per-message-deflate=false"]


@contextmanager
def run_server(redis_port):
    port = find_free_port()
    command = [
        sys.executable,
        "-m",
        "uvicorn",
        "--host",
        HOST,
        "--port",
        str(port),
        *SERVER_OPTIONS,
    ]
    environment = {
        "DJANGO_SETTINGS_MODULE": "tests.server_settings",
        "TEST_DATABASE_NAME": connection.settings_dict["NAME"],
        "TEST_REDIS_URL": f"redis://{HOST}:{redis_port}",
    }
    with run_process([*command, "config.asgi:application"], environment):
        wait_until(partial(is_listening, port))
        yield port


@contextmanager
def run_cluster(process_count):
    """Yield the ports of the server processes."""
    redis_port = find_free_port()
    with run_redis(redis_port), ExitStack() as stack:
        yield [stack.enter_context(run_server(redis_port)) for _ in range(process_count)]


async def connect_socket(port, access_token):
    socket = await connect(f"ws://{HOST}:{port}/api/v1/socket", proxy=None, ping_interval=None)
    await socket.send(json.dumps({"accessToken": access_token}))
    assert json.loads(await socket.recv()) == {"type": "ready"}
    return socket
