from django.apps import AppConfig


class AirfieldsConfig(AppConfig):
    name = "chocks.airfields"

    def ready(self) -> None:
        from chocks.airfields import receivers  # noqa: F401
