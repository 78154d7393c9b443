from contextlib import suppress
from dataclasses import dataclass

from django.db import transaction
from django.dispatch import Signal
from rest_framework_simplejwt.exceptions import TokenError
from rest_framework_simplejwt.token_blacklist.models import OutstandingToken
from rest_framework_simplejwt.tokens import RefreshToken

from chocks.accounts.authentication import get_token_user
from chocks.accounts.email_codes import consume_email_code, send_email_code
from chocks.accounts.errors import SessionExpiredError
from chocks.accounts.models import DeletedAccount, EmailCode, User

SIGN_IN_PURPOSE = "sign-in"

# Sent with `user` inside the deletion transaction, before any row is deleted. Apps that retain
# records of a deleted user anonymise them in a receiver.
account_deleting = Signal()


@dataclass(frozen=True)
class Session:
    access_token: str
    refresh_token: str
    profile: User


def send_sign_in_code(*, email: str) -> None:
    send_email_code(email=email, purpose=SIGN_IN_PURPOSE)


def create_session(*, email: str, code: str) -> Session:
    consume_email_code(email=email, purpose=SIGN_IN_PURPOSE, code=code)
    user, _ = User.objects.get_or_create(email=email)
    return issue_session(user)


def issue_session(user: User) -> Session:
    token = RefreshToken.for_user(user)
    # Revocation needs only the ID. A stored token would let a backup's reader sign in.
    OutstandingToken.objects.filter(jti=token["jti"]).update(token="")
    return Session(access_token=str(token.access_token), refresh_token=str(token), profile=user)


def parse_refresh_token(refresh_token: str) -> RefreshToken:
    try:
        return RefreshToken(refresh_token)  # type: ignore[arg-type]
    except TokenError as error:
        raise SessionExpiredError from error


def refresh_access_token(*, refresh_token: str) -> str:
    token = parse_refresh_token(refresh_token)
    get_token_user(token)
    return str(token.access_token)


def revoke_session(*, refresh_token: str) -> None:
    with suppress(SessionExpiredError):
        parse_refresh_token(refresh_token).blacklist()


@transaction.atomic
def delete_account(user: User) -> None:
    account_deleting.send(sender=User, user=user)
    DeletedAccount.objects.get_or_create(id=user.id)
    EmailCode.objects.filter(email=user.email).delete()
    OutstandingToken.objects.filter(user=user).delete()
    user.delete()
