from chocks.core.errors import ApiError


class NoOperatorError(ApiError):
    status_code = 409
    default_code = "no_operator"
    default_detail = "The airfield has no operator to receive the request."


class AlreadySentError(ApiError):
    status_code = 409
    default_code = "already_sent"
    default_detail = "A record with this id, or for the same flight, exists with other values."


class PprClosedError(ApiError):
    status_code = 409
    default_code = "ppr_closed"


class AlreadyDepartedError(ApiError):
    status_code = 409
    default_code = "already_departed"


class EtaInPastError(ApiError):
    default_code = "eta_in_past"
    default_detail = "eta is in the past."


class EtaTooLateError(ApiError):
    default_code = "eta_too_late"


class InvalidStayError(ApiError):
    default_code = "invalid_stay"


class EtdOutOfRangeError(ApiError):
    default_code = "etd_out_of_range"
