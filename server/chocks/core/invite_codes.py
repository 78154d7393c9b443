import re
import secrets
from datetime import timedelta

from rest_framework import serializers

from chocks.core.errors import ApiError
from chocks.core.throttles import ClientThrottle

# Omits 0, 1, I, L and O, which are easily misread.
INVITE_CODE_ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ"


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
        return re.sub(r"[\s-]", "", text).upper()


def generate_invite_code(length: int) -> str:
    return "".join(secrets.choice(INVITE_CODE_ALPHABET) for _ in range(length))
