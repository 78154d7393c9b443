"""Stands in for Celery beat: runs a periodic task before a request that reads its results."""

from threading import Lock

from django.core.cache import cache
from django.http import HttpRequest, HttpResponse
from django.utils.module_loading import import_string

from chocks.core.middleware import Handler

INTERVAL_SECONDS = 5 * 60
PATH_PREFIXES_BY_TASK = {
    "chocks.weather.tasks.refresh_reports": "/api/v1/weather/",
    "dev.demo.weather.upload_demo_reading": "/api/v1/weather/",
    "chocks.fuel_prices.tasks.refresh_fuel_prices": "/api/v1/fuel-prices/",
}


def run_due_tasks(get_response: Handler) -> Handler:
    locks = {task_name: Lock() for task_name in PATH_PREFIXES_BY_TASK}
    tasks = {task_name: import_string(task_name) for task_name in PATH_PREFIXES_BY_TASK}

    def handle_request(request: HttpRequest) -> HttpResponse:
        for task_name, path_prefix in PATH_PREFIXES_BY_TASK.items():
            if request.path.startswith(path_prefix):
                with locks[task_name]:
                    if cache.add(f"scheduler:{task_name}", True, INTERVAL_SECONDS):
                        tasks[task_name]()
        return get_response(request)

    return handle_request
