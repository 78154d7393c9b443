from django.apps import AppConfig


class PprConfig(AppConfig):
    name = "chocks.ppr"

    def ready(self) -> None:
        from chocks.ppr import receivers  # noqa: F401
