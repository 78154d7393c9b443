from typing import Any
from uuid import UUID

from django.db.models import QuerySet
from django.http import Http404, HttpResponse
from django.shortcuts import get_object_or_404
from django.utils import timezone
from drf_spectacular.utils import extend_schema
from rest_framework.generics import ListAPIView
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from chocks.accounts.authentication import get_request_user
from chocks.core.views import TokenlessView
from chocks.events.calendar_file import render_calendar_file
from chocks.events.models import Event
from chocks.events.selectors import list_public_events, list_removable_events
from chocks.events.serializers import EventSerializer
from chocks.events.services import remove_events


class EventsView(TokenlessView, ListAPIView):
    serializer_class = EventSerializer

    def get_queryset(self) -> QuerySet[Event]:
        return list_public_events().filter(ends_at__gt=timezone.now())


class EventView(APIView):
    @extend_schema(responses={204: None})
    def delete(self, request: Request, event_id: UUID) -> Response:
        events = list_removable_events(get_request_user(request)).filter(id=event_id)
        if not events.exists():
            raise Http404
        remove_events(events)
        return Response(status=204)


class EventCalendarFileView(TokenlessView):
    def perform_content_negotiation(self, request: Request, force: bool = False) -> Any:
        """Serve a client that accepts only text/calendar, for which there is no renderer."""
        return super().perform_content_negotiation(request, force=True)

    @extend_schema(responses={(200, "text/calendar"): str})
    def get(self, request: Request, event_id: UUID) -> HttpResponse:
        event = get_object_or_404(list_public_events(), id=event_id)
        return HttpResponse(
            render_calendar_file(event), content_type="text/calendar; charset=utf-8"
        )
