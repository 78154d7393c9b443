from django.urls import path

from chocks.ppr.embed.views import BOOK_OUT, PPR, show_form

urlpatterns = [
    path("<uuid:airfield_id>/ppr", show_form, {"kind": PPR}),
    path("<uuid:airfield_id>/book-out", show_form, {"kind": BOOK_OUT}),
]
