from typing import Any

from django.db.models.signals import post_save, pre_delete
from django.dispatch import receiver
from django.utils import timezone

from chocks.accounts.models import User
from chocks.accounts.services import account_deleting
from chocks.airfields.models import Airfield
from chocks.notifications.alerts import delete_alerts
from chocks.notifications.models import Alert
from chocks.ppr.models import BookOut, Ppr
from chocks.ppr.notifications import send_change_event

BLANK_TEXT = dict.fromkeys(
    ["pilot_name", "phone", "email", "registration", "aircraft_type", "notes"], ""
)


@receiver(post_save, sender=User)
def link_website_movements(instance: User, created: bool, **kwargs: Any) -> None:
    """Give a new account the records that its address sent through an embedded form."""
    if created:
        Ppr.objects.filter(email=instance.email).update(pilot=instance)
        BookOut.objects.filter(email=instance.email).update(pilot=instance)


@receiver(pre_delete, sender=Airfield)
def delete_airfield_alerts(instance: Airfield, **kwargs: Any) -> None:
    delete_alerts(Alert.Type.PPR, instance.pprs.all())
    delete_alerts(Alert.Type.PPR, instance.book_outs.all())


@receiver(account_deleting)
def anonymise_movements(user: User, **kwargs: Any) -> None:
    """Cancel the user's upcoming flights, and leave operators only times and counts."""
    pprs = Ppr.objects.filter(email=user.email)
    upcoming_pprs = pprs.filter_expected().filter(eta__gt=timezone.now())
    for ppr in upcoming_pprs.order_by().distinct("airfield"):
        send_change_event(ppr)
    upcoming_pprs.update(status=Ppr.Status.CANCELLED)
    delete_alerts(Alert.Type.PPR, pprs)
    pprs.update(**BLANK_TEXT, origin="", operator_message="")

    book_outs = BookOut.objects.filter(email=user.email)
    upcoming_book_outs = book_outs.filter_expected().filter(etd__gt=timezone.now())
    for book_out in upcoming_book_outs.distinct("airfield"):
        send_change_event(book_out)
    upcoming_book_outs.update(is_cancelled=True)
    book_outs.update(**BLANK_TEXT, destination="")
