from django.urls import path

from config import urls
from dev.mailbox import list_messages

urlpatterns = [*urls.urlpatterns, path("dev/mailbox", list_messages)]
