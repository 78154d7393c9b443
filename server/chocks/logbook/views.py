from uuid import UUID

from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from chocks.accounts.authentication import get_request_user
from chocks.core.validation import validate_data
from chocks.logbook.models import Track
from chocks.logbook.pull import pull_changes
from chocks.logbook.push import LocalChange, push_changes
from chocks.logbook.quotas import enforce_track_quota
from chocks.logbook.serializers import (
    PullQuerySerializer,
    PullResultSerializer,
    PushResultSerializer,
    PushSerializer,
)
from chocks.logbook.track_serializers import TrackSerializer


class ChangesView(APIView):
    @extend_schema(parameters=[PullQuerySerializer], responses=PullResultSerializer)
    def get(self, request: Request) -> Response:
        query = validate_data(PullQuerySerializer, request.query_params)
        result = pull_changes(owner=get_request_user(request), **query)
        return Response(PullResultSerializer(result).data)

    @extend_schema(request=PushSerializer, responses=PushResultSerializer)
    def post(self, request: Request) -> Response:
        body = validate_data(PushSerializer, request.data)
        result = push_changes(
            owner=get_request_user(request),
            installation_id=body["installation_id"],
            sync_epoch=body["sync_epoch"],
            changes=[LocalChange(**change) for change in body["changes"]],
        )
        return Response(PushResultSerializer(result).data)


class TrackView(APIView):
    @extend_schema(responses=TrackSerializer)
    def get(self, request: Request, track_id: UUID) -> Response:
        track = get_object_or_404(Track, owner=get_request_user(request), track_id=track_id)
        return Response({"points": track.points})

    @extend_schema(request=TrackSerializer, responses={204: None})
    def put(self, request: Request, track_id: UUID) -> Response:
        owner = get_request_user(request)
        enforce_track_quota(Track.objects.filter(owner=owner).exclude(track_id=track_id))
        # One upsert. update_or_create would first load the stored points.
        Track.objects.bulk_create(
            [Track(owner=owner, track_id=track_id, **validate_data(TrackSerializer, request.data))],
            update_conflicts=True,
            unique_fields=["owner", "track_id"],
            update_fields=["points"],
        )
        return Response(status=204)
