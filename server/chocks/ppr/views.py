from typing import Any
from uuid import UUID

from django.db.models import QuerySet
from drf_spectacular.utils import extend_schema
from rest_framework.generics import ListAPIView
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.serializers import Serializer
from rest_framework.views import APIView

from chocks.accounts.authentication import get_request_user
from chocks.airfields.selectors import get_visible_airfield
from chocks.core.uk_time import get_uk_day_start
from chocks.core.validation import validate_data
from chocks.ppr.input_serializers import BookOutInputSerializer, PprInputSerializer
from chocks.ppr.models import BookOut, Movement, Ppr
from chocks.ppr.selectors import list_own_book_outs, list_own_pprs
from chocks.ppr.serializers import BookOutSerializer, PprSerializer
from chocks.ppr.services import Sender, create_book_out, create_ppr
from chocks.ppr.transitions import cancel_book_out, cancel_ppr


def parse_submission(request: Request, serializer_class: type[Serializer]) -> dict[str, Any]:
    """Return the keyword arguments of `create_ppr` or `create_book_out`."""
    pilot = get_request_user(request)
    details = validate_data(serializer_class, request.data)
    return {
        "airfield": get_visible_airfield(pilot, details.pop("airfield_id")),
        "sender": Sender(Movement.Source.APP, pilot.email, pilot),
        "details": details,
    }


class PprsView(ListAPIView):
    serializer_class = PprSerializer

    def get_queryset(self) -> QuerySet[Ppr]:
        return list_own_pprs(get_request_user(self.request)).select_related("airfield").reverse()

    @extend_schema(request=PprInputSerializer, responses=PprSerializer)
    def post(self, request: Request) -> Response:
        ppr = create_ppr(**parse_submission(request, PprInputSerializer))
        return Response(PprSerializer(ppr).data)


class CancelPprView(APIView):
    @extend_schema(request=None, responses=PprSerializer)
    def post(self, request: Request, ppr_id: UUID) -> Response:
        ppr = cancel_ppr(pilot=get_request_user(request), ppr_id=ppr_id)
        return Response(PprSerializer(ppr).data)


class BookOutsView(ListAPIView):
    """The pilot's book-outs from today onwards, soonest first."""

    serializer_class = BookOutSerializer

    def get_queryset(self) -> QuerySet[BookOut]:
        book_outs = list_own_book_outs(get_request_user(self.request)).select_related("airfield")
        return book_outs.filter(etd__gte=get_uk_day_start()).order_by("etd", "id")

    @extend_schema(request=BookOutInputSerializer, responses={204: None})
    def post(self, request: Request) -> Response:
        create_book_out(**parse_submission(request, BookOutInputSerializer))
        return Response(status=204)


class CancelBookOutView(APIView):
    @extend_schema(request=None, responses=BookOutSerializer)
    def post(self, request: Request, book_out_id: UUID) -> Response:
        """Cancel a book-out, as its pilot or as an operator of its airfield."""
        book_out = cancel_book_out(user=get_request_user(request), book_out_id=book_out_id)
        return Response(BookOutSerializer(book_out).data)
