from drf_spectacular.utils import extend_schema
from rest_framework.permissions import AllowAny
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from chocks.airfields.models import Airfield
from chocks.airfields.serializers import GuideChangesSerializer, GuideQuerySerializer
from chocks.airfields.versions import get_guide_version
from chocks.core.validation import validate_data


class GuideView(APIView):
    permission_classes = [AllowAny]

    @extend_schema(parameters=[GuideQuerySerializer], responses=GuideChangesSerializer)
    def get(self, request: Request) -> Response:
        since_version = validate_data(GuideQuerySerializer, request.query_params)["since_version"]
        # Read the version first: an edit that commits meanwhile is then sent again, not skipped.
        version = get_guide_version()
        changed = Airfield.objects.filter(version__gt=since_version)
        changes = {
            "version": version,
            "airfields": changed.filter(is_removed=False).prefetch_related("runways"),
            "removed_ids": changed.filter(is_removed=True).values_list("id", flat=True),
        }
        return Response(GuideChangesSerializer(changes).data)
