from typing import Any

from django.db.models import Q
from django.dispatch import receiver

from chocks.accounts.models import User
from chocks.accounts.services import account_deleting
from chocks.notifications.models import OutboxEmail
from chocks.notifications.sockets import close_sockets


@receiver(account_deleting)
def stop_notifications(user: User, **kwargs: Any) -> None:
    OutboxEmail.objects.filter(Q(recipient=user.email) | Q(reply_to=user.email)).delete()
    close_sockets(user.id)
