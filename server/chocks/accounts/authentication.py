from drf_spectacular.contrib.rest_framework_simplejwt import SimpleJWTScheme
from rest_framework.exceptions import NotAuthenticated
from rest_framework.request import Request
from rest_framework_simplejwt.authentication import JWTAuthentication
from rest_framework_simplejwt.exceptions import InvalidToken
from rest_framework_simplejwt.tokens import Token

from chocks.accounts.errors import AccountDeletedError, SessionExpiredError
from chocks.accounts.models import DeletedAccount, User


def get_token_user(token: Token) -> User:
    user = User.objects.filter(id=token["user_id"]).first()
    if user is not None:
        return user
    if DeletedAccount.objects.filter(id=token["user_id"]).exists():
        raise AccountDeletedError
    raise SessionExpiredError


def get_request_user(request: Request) -> User:
    """Return `request.user` narrowed to User, for views that require authentication."""
    if not isinstance(request.user, User):
        raise NotAuthenticated
    return request.user


class BearerAuthentication(JWTAuthentication):
    def get_validated_token(self, raw_token: bytes) -> Token:
        try:
            return super().get_validated_token(raw_token)
        except InvalidToken as error:
            raise SessionExpiredError from error

    def get_user(self, validated_token: Token) -> User:  # type: ignore[override]
        return get_token_user(validated_token)


class BearerScheme(SimpleJWTScheme):
    target_class = "chocks.accounts.authentication.BearerAuthentication"
