from chocks.core.errors import ApiError


class SlotTakenError(ApiError):
    status_code = 409
    default_code = "slot_taken"
    default_detail = "slot taken"


class LastAdminError(ApiError):
    status_code = 409
    default_code = "last_admin"
    default_detail = "A syndicate with members requires at least one admin."


class SyndicateFullError(ApiError):
    status_code = 409
    default_code = "syndicate_full"
    default_detail = "The syndicate has reached its member limit."


class TooManySyndicatesError(ApiError):
    status_code = 409
    default_code = "too_many_syndicates"
    default_detail = "The user has reached the membership limit."


class OutdatedOpeningHoursError(ApiError):
    status_code = 409
    default_code = "outdated_opening_hours"
    default_detail = (
        "An openingMeterReading after logged flights requires new openingEngineHours "
        "and openingAirframeHours."
    )


class IdInUseError(ApiError):
    default_detail = "id belongs to another record."
