from typing import Any

from django.dispatch import receiver

from chocks.accounts.models import User
from chocks.accounts.services import account_deleting
from chocks.airfields.versions import publish_airfield


@receiver(account_deleting)
def remove_operator(user: User, **kwargs: Any) -> None:
    for airfield in user.operated_airfields.all():
        airfield.operators.remove(user)
        publish_airfield(airfield)
