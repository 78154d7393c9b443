from datetime import timedelta

from drf_spectacular.utils import extend_schema
from rest_framework.permissions import AllowAny
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from chocks.airfield_search.serializers import (
    AirfieldMatchesSerializer,
    AirfieldSearchSerializer,
    DescriptionSerializer,
    InterpretationSerializer,
)
from chocks.airfield_search.services import interpret_description, search_airfields
from chocks.airfields.models import Airfield
from chocks.core.proximity import Point
from chocks.core.throttles import ClientThrottle
from chocks.core.validation import validate_data


class InterpretationThrottle(ClientThrottle):
    limit = 20
    window = timedelta(minutes=10)


class InterpretationView(APIView):
    permission_classes = [AllowAny]
    throttle_classes = [InterpretationThrottle]

    @extend_schema(request=DescriptionSerializer, responses=InterpretationSerializer)
    def post(self, request: Request) -> Response:
        body = validate_data(DescriptionSerializer, request.data)
        return Response(InterpretationSerializer(interpret_description(body["text"])).data)


class MatchesView(APIView):
    permission_classes = [AllowAny]

    @extend_schema(request=AirfieldSearchSerializer, responses=AirfieldMatchesSerializer)
    def post(self, request: Request) -> Response:
        body = validate_data(AirfieldSearchSerializer, request.data)
        matches = search_airfields(
            Airfield.objects.filter_visible_to(request.user),
            body["filters"],
            Point(**body["origin"]) if body["origin"] else None,
        )
        return Response({"airfield_ids": [airfield.id for airfield in matches]})
