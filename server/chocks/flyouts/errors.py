from chocks.core.errors import ApiError


class FlyOutFullError(ApiError):
    status_code = 409
    default_code = "fly_out_full"
    default_detail = "The Fly-Out has reached its member limit."


class TooManyFlyOutsError(ApiError):
    status_code = 409
    default_code = "too_many_fly_outs"
    default_detail = "The user has reached the limit of upcoming Fly-Outs."


class PrivateDestinationError(ApiError):
    status_code = 403
    default_code = "private_destination"
    default_detail = "The user has no access to the Fly-Out's destination."
