import gzip

from django.http import HttpResponse
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from chocks.accounts.authentication import get_request_user
from chocks.airfields.guide import get_compressed_changes, get_private_guide
from chocks.airfields.serializers import (
    GuideChangesSerializer,
    GuideQuerySerializer,
    PrivateGuideQuerySerializer,
    PrivateGuideSerializer,
)
from chocks.core.validation import validate_data
from chocks.core.views import TokenlessView


class GuideView(TokenlessView):
    @extend_schema(parameters=[GuideQuerySerializer], responses=GuideChangesSerializer)
    def get(self, request: Request) -> HttpResponse:
        query = validate_data(GuideQuerySerializer, request.query_params)
        content = get_compressed_changes(query["since_version"])
        headers = {"Content-Type": "application/json", "Vary": "Accept-Encoding"}
        if "gzip" in request.headers.get("Accept-Encoding", ""):
            return HttpResponse(content, headers=headers | {"Content-Encoding": "gzip"})
        return HttpResponse(gzip.decompress(content), headers=headers)


class PrivateGuideView(APIView):
    @extend_schema(parameters=[PrivateGuideQuerySerializer], responses=PrivateGuideSerializer)
    def get(self, request: Request) -> Response:
        query = validate_data(PrivateGuideQuerySerializer, request.query_params)
        guide = get_private_guide(get_request_user(request), query["digest"])
        return Response(PrivateGuideSerializer(guide).data)
