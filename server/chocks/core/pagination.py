from rest_framework.pagination import LimitOffsetPagination


class OffsetPagination(LimitOffsetPagination):
    default_limit = 200
    max_limit = 500
