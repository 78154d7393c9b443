from django.db.models import QuerySet

from chocks.accounts.models import User
from chocks.airfields.models import Airfield
from chocks.ppr.models import BookOut, Ppr


def list_own_pprs(pilot: User) -> QuerySet[Ppr]:
    """A PPR describes its airfield, so it is hidden while `pilot` may not see that."""
    return Ppr.objects.filter(pilot=pilot, airfield__in=Airfield.objects.filter_visible_to(pilot))


def list_own_book_outs(pilot: User) -> QuerySet[BookOut]:
    visible_airfields = Airfield.objects.filter_visible_to(pilot)
    return BookOut.objects.filter(pilot=pilot, airfield__in=visible_airfields)


def list_operated_pprs(operator: User) -> QuerySet[Ppr]:
    return Ppr.objects.filter(airfield__in=Airfield.objects.filter_operated_by(operator))


def list_operated_book_outs(operator: User) -> QuerySet[BookOut]:
    return BookOut.objects.filter(airfield__in=Airfield.objects.filter_operated_by(operator))
