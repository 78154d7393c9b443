from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from chocks.accounts.authentication import get_request_user
from chocks.airfields.my_airfields import services
from chocks.airfields.my_airfields.serializers import (
    MyAirfieldChangesSerializer,
    MyAirfieldsSerializer,
)
from chocks.core.validation import validate_data


class MyAirfieldsView(APIView):
    @extend_schema(responses=MyAirfieldsSerializer)
    def get(self, request: Request) -> Response:
        my_airfields = services.get_my_airfields(get_request_user(request))
        return Response(MyAirfieldsSerializer(my_airfields).data)

    @extend_schema(request=MyAirfieldChangesSerializer, responses=MyAirfieldsSerializer)
    def patch(self, request: Request) -> Response:
        pilot = get_request_user(request)
        body = validate_data(MyAirfieldChangesSerializer, request.data)
        if "home_id" in body:
            services.set_home(pilot, body["home_id"])
        services.change_favourites(
            pilot, added_ids=body["added_favourite_ids"], removed_ids=body["removed_favourite_ids"]
        )
        return self.get(request)
