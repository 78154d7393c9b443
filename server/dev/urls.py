from django.conf import settings
from django.conf.urls.static import static
from django.urls import path

from config import urls
from dev.airfields import SampleAirfieldView
from dev.mailbox import list_messages
from dev.sessions import DemoSessionView

urlpatterns = [
    *urls.urlpatterns,
    *static(settings.MEDIA_URL, document_root=settings.MEDIA_ROOT),
    path("dev/airfields", SampleAirfieldView.as_view()),
    path("dev/mailbox", list_messages),
    path("dev/sessions/<slug:role>", DemoSessionView.as_view()),
]
