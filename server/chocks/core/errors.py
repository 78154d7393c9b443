from rest_framework.exceptions import APIException


class ApiError(APIException):
    """A domain error. Subclasses set `status_code` and the `default_code` that the app maps."""

    status_code: int = 400
    default_code = "invalid"
