from typing import Any

from django.dispatch import receiver

from chocks.accounts.models import User
from chocks.accounts.services import account_deleting
from chocks.airfield_editing.photos import replace_photo
from chocks.airfields.models import Airfield, Source
from chocks.airfields.services import edit_airfield
from chocks.contributions.models import Contribution


@receiver(account_deleting)
def remove_private_airfields(user: User, **kwargs: Any) -> None:
    """Remove the private airfields that `user` added, which nobody would be left to manage."""
    airfields = Airfield.objects.filter(
        is_private=True,
        contributions__contributor=user,
        contributions__proposal__kind=Contribution.Kind.AIRFIELD,
    )
    for airfield in airfields:
        if not airfield.operators.exclude(id=user.id).exists():
            changes = {"is_removed": True, "phone": None, "email": None}
            edit_airfield(airfield, changes, source=Source.Name.OPERATOR)
            replace_photo(airfield, None)
