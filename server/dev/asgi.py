"""The production application, with the demo traffic running beside it."""

import asyncio
from functools import cache
from typing import Any

from config import asgi
from dev.demo_traffic import run_demo_traffic


@cache
def start_demo_traffic() -> asyncio.Task[None]:
    return asyncio.create_task(run_demo_traffic())


async def application(scope: dict[str, Any], receive: Any, send: Any) -> None:
    # The in-memory channel layer requires the server's own event loop, and Daphne sends no
    # lifespan events, so the first request starts the task.
    start_demo_traffic()
    await asgi.application(scope, receive, send)
