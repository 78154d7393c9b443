from datetime import timedelta
from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.permissions import AllowAny
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from chocks.airfields.selectors import get_visible_airfield
from chocks.core.throttles import ClientThrottle
from chocks.weather.serializers import WeatherSnapshotSerializer
from chocks.weather.snapshots import build_snapshot


class WeatherThrottle(ClientThrottle):
    limit = 300
    window = timedelta(hours=1)


class WeatherView(APIView):
    permission_classes = [AllowAny]
    throttle_classes = [WeatherThrottle]

    @extend_schema(responses=WeatherSnapshotSerializer)
    def get(self, request: Request, airfield_id: UUID) -> Response:
        snapshot = build_snapshot(get_visible_airfield(request.user, airfield_id))
        return Response(WeatherSnapshotSerializer(snapshot).data)
