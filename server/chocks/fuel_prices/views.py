from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.permissions import AllowAny
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from chocks.airfields.selectors import get_visible_airfield
from chocks.fuel_prices.serializers import NearbyFuelSerializer
from chocks.fuel_prices.services import get_nearby_prices


class FuelPricesView(APIView):
    permission_classes = [AllowAny]

    @extend_schema(responses=NearbyFuelSerializer)
    def get(self, request: Request, airfield_id: UUID) -> Response:
        airfield = get_visible_airfield(request.user, airfield_id)
        return Response(NearbyFuelSerializer(get_nearby_prices(airfield)).data)
