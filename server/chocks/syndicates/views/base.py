from typing import Any

from django.db.models import QuerySet
from rest_framework.generics import GenericAPIView
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.serializers import Serializer

from chocks.accounts.authentication import get_request_user
from chocks.accounts.models import User
from chocks.syndicates.access import get_membership
from chocks.syndicates.models import Membership


class UserView(GenericAPIView):
    @property
    def user(self) -> User:
        return get_request_user(self.request)

    def respond_with_page(
        self, queryset: QuerySet, serializer_class: type[Serializer], **context: Any
    ) -> Response:
        page = self.paginate_queryset(queryset)
        return self.get_paginated_response(serializer_class(page, many=True, context=context).data)


class MemberView(UserView):
    membership: Membership

    def initial(self, request: Request, *args: Any, **kwargs: Any) -> None:
        """Respond 404 to a non-member of `syndicate_id`, whatever else the request holds."""
        super().initial(request, *args, **kwargs)
        self.membership = get_membership(self.user, kwargs["syndicate_id"])
