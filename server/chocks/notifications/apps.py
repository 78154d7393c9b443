from django.apps import AppConfig


class NotificationsConfig(AppConfig):
    name = "chocks.notifications"

    def ready(self) -> None:
        from chocks.notifications import receivers  # noqa: F401
