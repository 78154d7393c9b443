from django.db.models import QuerySet

from chocks.accounts.models import User
from chocks.airfields.models import Airfield
from chocks.ppr.models import BookOut, Ppr


def list_operated_pprs(operator: User) -> QuerySet[Ppr]:
    return Ppr.objects.filter(airfield__in=Airfield.objects.filter_operated_by(operator))


def list_operated_book_outs(operator: User) -> QuerySet[BookOut]:
    return BookOut.objects.filter(airfield__in=Airfield.objects.filter_operated_by(operator))
