from django.urls import path

from chocks.airfield_search.views import InterpretationView, MatchesView

urlpatterns = [
    path("airfield-search/interpretation", InterpretationView.as_view()),
    path("airfield-search/matches", MatchesView.as_view()),
]
