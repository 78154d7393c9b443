from django.apps import AppConfig


class FlyOutsConfig(AppConfig):
    name = "chocks.flyouts"

    def ready(self) -> None:
        from chocks.flyouts import receivers  # noqa: F401
