from django.apps import AppConfig


class EventsConfig(AppConfig):
    name = "chocks.events"

    def ready(self) -> None:
        from chocks.events import receivers  # noqa: F401
