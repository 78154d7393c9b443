from uuid import UUID

from django.shortcuts import get_object_or_404

from chocks.accounts.models import User
from chocks.airfields.models import AccessRequest, Airfield, generate_access_code
from chocks.core.codes import normalise_code
from chocks.core.errors import ApiError


class UnknownAccessCodeError(ApiError):
    default_code = "unknown_access_code"
    default_detail = "accessCode matches no private airfield."


class AccessRevokedError(ApiError):
    status_code = 409
    default_code = "access_revoked"
    default_detail = "The existing request has status 'revoked'; only an operator can change it."


def request_access(*, pilot: User, access_code: str, message: str) -> AccessRequest:
    """Idempotent: a pilot has one request for each airfield."""
    access_code = normalise_code(access_code)
    airfield = Airfield.objects.filter(
        access_code=access_code, is_private=True, is_removed=False
    ).first()
    if airfield is None:
        raise UnknownAccessCodeError
    if airfield.access_requests.filter(pilot=pilot, status=AccessRequest.Status.REVOKED).exists():
        raise AccessRevokedError
    access_request, _ = airfield.access_requests.update_or_create(
        pilot=pilot, defaults={"access_code": access_code, "message": message}
    )
    return access_request


def decide_access(*, operator: User, request_id: UUID, status: str) -> AccessRequest:
    operated_airfields = Airfield.objects.filter_operated_by(operator)
    access_request = get_object_or_404(
        AccessRequest, id=request_id, airfield__in=operated_airfields
    )
    access_request.status = status
    access_request.save(update_fields=["status"])
    return access_request


def replace_access_code(airfield: Airfield) -> None:
    airfield.access_code = generate_access_code()
    airfield.save(update_fields=["access_code"])
