from datetime import timedelta
from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.parsers import MultiPartParser
from rest_framework.permissions import AllowAny
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from chocks.accounts.authentication import get_request_user
from chocks.airfield_editing.notices import delete_notice, save_notice
from chocks.airfield_editing.photos import convert_photo, replace_photo
from chocks.airfield_editing.serializers import (
    AirfieldPhotoSerializer,
    NoticeInputSerializer,
    OperatorEditSerializer,
    PhotoUploadSerializer,
)
from chocks.airfield_editing.services import apply_operator_edit
from chocks.airfields.selectors import get_operated_airfield, get_visible_airfield
from chocks.core.throttles import ClientThrottle
from chocks.core.validation import validate_data


class PhotoUploadThrottle(ClientThrottle):
    limit = 30
    window = timedelta(hours=1)


class OperatorAirfieldView(APIView):
    @extend_schema(request=OperatorEditSerializer, responses={204: None})
    def patch(self, request: Request, airfield_id: UUID) -> Response:
        airfield = get_operated_airfield(get_request_user(request), airfield_id)
        changes = validate_data(OperatorEditSerializer, request.data)
        previous_values = changes.pop("previous_values", {})
        apply_operator_edit(airfield, changes, previous_values)
        return Response(status=204)


class OperatorNoticeView(APIView):
    @extend_schema(request=NoticeInputSerializer, responses={204: None})
    def put(self, request: Request, airfield_id: UUID, notice_id: UUID) -> Response:
        airfield = get_operated_airfield(get_request_user(request), airfield_id)
        save_notice(airfield, notice_id, **validate_data(NoticeInputSerializer, request.data))
        return Response(status=204)

    @extend_schema(responses={204: None})
    def delete(self, request: Request, airfield_id: UUID, notice_id: UUID) -> Response:
        airfield = get_operated_airfield(get_request_user(request), airfield_id)
        delete_notice(airfield, notice_id)
        return Response(status=204)


class OperatorPhotoView(APIView):
    parser_classes = [MultiPartParser]
    throttle_classes = [PhotoUploadThrottle]

    @extend_schema(request=PhotoUploadSerializer, responses={204: None})
    def put(self, request: Request, airfield_id: UUID) -> Response:
        airfield = get_operated_airfield(get_request_user(request), airfield_id)
        upload = validate_data(PhotoUploadSerializer, request.data)["photo"]
        replace_photo(airfield, convert_photo(upload))
        return Response(status=204)

    @extend_schema(responses={204: None})
    def delete(self, request: Request, airfield_id: UUID) -> Response:
        replace_photo(get_operated_airfield(get_request_user(request), airfield_id), None)
        return Response(status=204)


class AirfieldPhotoView(APIView):
    permission_classes = [AllowAny]

    @extend_schema(responses=AirfieldPhotoSerializer)
    def get(self, request: Request, airfield_id: UUID) -> Response:
        airfield = get_visible_airfield(request.user, airfield_id)
        return Response(AirfieldPhotoSerializer(airfield, context={"request": request}).data)
