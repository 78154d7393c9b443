from datetime import timedelta

from rest_framework import serializers

from chocks.core.codes import normalise_code
from chocks.core.errors import ApiError
from chocks.core.throttles import ClientThrottle


class InvalidInviteCodeError(ApiError):
    status_code = 404
    default_code = "invalid_invite_code"
    default_detail = "inviteCode is unknown or revoked."


class JoinThrottle(ClientThrottle):
    limit = 20
    window = timedelta(hours=1)


class InviteCodeSerializer(serializers.Serializer):
    """Accepts a code in either case, with spaces or hyphens."""

    invite_code = serializers.CharField(max_length=30)

    def validate_invite_code(self, text: str) -> str:
        return normalise_code(text)
