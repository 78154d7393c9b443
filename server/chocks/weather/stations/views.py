from uuid import UUID

from django.http import HttpRequest, HttpResponse, QueryDict
from django.views.decorators.cache import never_cache
from django.views.decorators.http import require_GET
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from chocks.accounts.authentication import get_request_user
from chocks.airfields.selectors import get_operated_airfield
from chocks.weather.models import WeatherStation
from chocks.weather.stations import services
from chocks.weather.stations.protocol import parse_observation_time, parse_reading
from chocks.weather.stations.serializers import StationKeySerializer, StationStatusSerializer


class OperatorStationView(APIView):
    @extend_schema(responses=StationStatusSerializer)
    def get(self, request: Request, airfield_id: UUID) -> Response:
        airfield = get_operated_airfield(get_request_user(request), airfield_id)
        station = services.find_station(airfield)
        status = {
            "station_id": station.station_id if station else None,
            "observation": station if station and station.reading else None,
        }
        return Response(StationStatusSerializer(status).data)

    @extend_schema(request=None, responses=StationKeySerializer)
    def post(self, request: Request, airfield_id: UUID) -> Response:
        """Issue a key and revoke the previous one. The key cannot be read again."""
        airfield = get_operated_airfield(get_request_user(request), airfield_id)
        return Response({"key": services.issue_station_key(airfield)})

    @extend_schema(responses={204: None})
    def delete(self, request: Request, airfield_id: UUID) -> Response:
        airfield = get_operated_airfield(get_request_user(request), airfield_id)
        WeatherStation.objects.filter(airfield=airfield).delete()
        return Response(status=204)


@require_GET
@never_cache
def receive_upload(request: HttpRequest) -> HttpResponse:
    # The camelCase middleware has renamed the keys of request.GET.
    query = QueryDict(request.META.get("QUERY_STRING"))
    station = services.authenticate_station(query.get("ID", ""), query.get("PASSWORD", ""))
    if station is None:
        return HttpResponse("ID or PASSWORD is incorrect.", "text/plain", status=401)
    try:
        reading = parse_reading(query)
        observed_at = parse_observation_time(query.get("dateutc", "now"))
    except ValueError as error:
        return HttpResponse(str(error), "text/plain", status=400)
    services.record_reading(station, reading, observed_at)
    return HttpResponse("success\n", "text/plain")
