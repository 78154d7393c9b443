from drf_spectacular.utils import extend_schema
from rest_framework.permissions import AllowAny
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from chocks.airfields.models import Airfield
from chocks.core.validation import validate_data
from chocks.hospitality.serializers import HospitalityQuerySerializer, HospitalitySerializer
from chocks.hospitality.services import get_venue_source, list_nearby_venues


class HospitalityView(APIView):
    permission_classes = [AllowAny]

    @extend_schema(parameters=[HospitalityQuerySerializer], responses=HospitalitySerializer)
    def get(self, request: Request) -> Response:
        """Omits alike an airfield that is absent, hidden from the user or without venues."""
        query = validate_data(HospitalityQuerySerializer, request.query_params)
        visible_airfields = Airfield.objects.filter_visible_to(request.user)
        airfields = list(visible_airfields.filter(id__in=query["airfield_ids"]))
        body = {
            "is_sample": get_venue_source().is_sample,
            "airfields": list_nearby_venues(airfields, query["venue_limit"]),
        }
        return Response(HospitalitySerializer(body).data)
