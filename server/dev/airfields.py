from drf_spectacular.utils import extend_schema
from rest_framework.permissions import AllowAny
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from chocks.accounts.models import User
from chocks.airfields.models import Source
from chocks.airfields.serializers import AirfieldSerializer
from chocks.airfields.services import appoint_operator, create_airfield


class SampleAirfieldView(APIView):
    """Creates an airfield for one end-to-end test. A signed-in caller becomes its operator."""

    permission_classes = [AllowAny]

    @extend_schema(exclude=True)
    def post(self, request: Request) -> Response:
        airfield = create_airfield(dict(request.data), source=Source.Name.MODERATOR)
        if isinstance(request.user, User):
            appoint_operator(airfield, request.user)
        return Response({**AirfieldSerializer(airfield).data, "access_code": airfield.access_code})
