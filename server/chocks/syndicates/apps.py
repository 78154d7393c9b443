from django.apps import AppConfig


class SyndicatesConfig(AppConfig):
    name = "chocks.syndicates"

    def ready(self) -> None:
        from chocks.syndicates import receivers  # noqa: F401
