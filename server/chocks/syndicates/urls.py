from django.urls import path

from chocks.syndicates.views import bookings, flights, syndicates

SYNDICATE = "syndicates/<uuid:syndicate_id>"

urlpatterns = [
    path("syndicates", syndicates.SyndicateListView.as_view()),
    path("syndicates/join", syndicates.JoinView.as_view()),
    path(SYNDICATE, syndicates.SyndicateView.as_view()),
    path(f"{SYNDICATE}/invite-code", syndicates.InviteCodeView.as_view()),
    path(f"{SYNDICATE}/members/<uuid:member_id>", syndicates.MembershipView.as_view()),
    path(f"{SYNDICATE}/flights", flights.FlightListView.as_view()),
    path(f"{SYNDICATE}/flights/<uuid:flight_id>", flights.FlightView.as_view()),
    path(f"{SYNDICATE}/statement", flights.StatementView.as_view()),
    path("syndicate-charges", flights.ChargeListView.as_view()),
    path("bookings", bookings.BookingListView.as_view()),
    path("bookings/upcoming", bookings.UpcomingBookingsView.as_view()),
    path("bookings/<uuid:booking_id>", bookings.BookingView.as_view()),
]
