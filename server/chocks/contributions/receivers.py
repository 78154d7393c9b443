from typing import Any

from django.dispatch import receiver

from chocks.accounts.models import User
from chocks.accounts.services import account_deleting
from chocks.airfield_editing.photos import replace_photo
from chocks.airfields.models import Airfield
from chocks.airfields.services import delete_airfield
from chocks.contributions.models import Contribution


@receiver(account_deleting)
def delete_private_airfields(user: User, **kwargs: Any) -> None:
    """Delete the private airfields that `user` added, which nobody would be left to manage."""
    airfields = Airfield.objects.filter(
        is_private=True,
        contributions__contributor=user,
        contributions__proposal__kind=Contribution.Kind.AIRFIELD,
    )
    for airfield in airfields:
        if not airfield.operators.exclude(id=user.id).exists():
            replace_photo(airfield, None)
            delete_airfield(airfield)
