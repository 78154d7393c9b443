from django.apps import AppConfig


class ContributionsConfig(AppConfig):
    name = "chocks.contributions"

    def ready(self) -> None:
        from chocks.contributions import receivers  # noqa: F401
