from chocks.core.errors import ApiError


class InvalidCodeError(ApiError):
    default_code = "invalid_code"
    default_detail = "code is incorrect, expired or already used."


class EmailUnavailableError(ApiError):
    status_code = 503
    default_code = "email_unavailable"
    default_detail = "The SMTP server did not accept the message."


class SessionExpiredError(ApiError):
    status_code = 401
    default_code = "session_expired"
    default_detail = "The token is invalid, expired or revoked."


class AccountDeletedError(ApiError):
    status_code = 401
    default_code = "account_deleted"
    default_detail = "The token belongs to a deleted account."
