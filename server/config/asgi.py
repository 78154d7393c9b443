import os

from channels.routing import ProtocolTypeRouter
from django.core.asgi import get_asgi_application

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings.production")

# This call loads the apps, so it precedes any import of their models.
http_application = get_asgi_application()

from chocks.notifications.routing import socket_router  # noqa: E402

application = ProtocolTypeRouter({"http": http_application, "websocket": socket_router})
