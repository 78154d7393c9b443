from uuid import UUID

from django.utils import timezone
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from chocks.core.validation import validate_data
from chocks.syndicates import bookings
from chocks.syndicates.access import get_membership
from chocks.syndicates.models import Booking
from chocks.syndicates.serializers.bookings import (
    BookingInputSerializer,
    BookingQuerySerializer,
    BookingSerializer,
    NewBookingSerializer,
)
from chocks.syndicates.views.base import UserView


class BookingListView(UserView):
    @extend_schema(parameters=[BookingQuerySerializer], responses=BookingSerializer(many=True))
    def get(self, request: Request) -> Response:
        query = validate_data(BookingQuerySerializer, request.query_params)
        get_membership(self.user, query["syndicate_id"])
        matches = bookings.list_overlapping_bookings(**query).select_related("member", "syndicate")
        return self.respond_with_page(matches, BookingSerializer)

    @extend_schema(request=NewBookingSerializer, responses={201: BookingSerializer})
    def post(self, request: Request) -> Response:
        body = validate_data(NewBookingSerializer, request.data)
        booking = bookings.create_booking(user=self.user, **body)
        return Response(BookingSerializer(booking).data, status=201)


class UpcomingBookingsView(UserView):
    @extend_schema(responses=BookingSerializer(many=True))
    def get(self, request: Request) -> Response:
        upcoming = Booking.objects.select_related("member", "syndicate").filter(
            member=self.user,
            syndicate__memberships__user=self.user,
            kind=Booking.Kind.FLIGHT,
            ends_at__gt=timezone.now(),
        )
        return self.respond_with_page(upcoming, BookingSerializer)


class BookingView(UserView):
    @extend_schema(request=BookingInputSerializer, responses=BookingSerializer)
    def put(self, request: Request, booking_id: UUID) -> Response:
        body = validate_data(BookingInputSerializer, request.data)
        booking = bookings.update_booking(user=self.user, booking_id=booking_id, **body)
        return Response(BookingSerializer(booking).data)

    @extend_schema(responses={204: None})
    def delete(self, request: Request, booking_id: UUID) -> Response:
        bookings.cancel_booking(user=self.user, booking_id=booking_id)
        return Response(status=204)
