from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from chocks.accounts.models import User
from chocks.core.invite_codes import InviteCodeSerializer, JoinThrottle
from chocks.core.validation import validate_data
from chocks.syndicates import memberships
from chocks.syndicates.overviews import get_overview, list_overviews
from chocks.syndicates.serializers.syndicates import (
    NewSyndicateSerializer,
    SyndicateRoleSerializer,
    SyndicateSerializer,
    SyndicateSettingsSerializer,
)
from chocks.syndicates.syndicates import create_syndicate, update_syndicate
from chocks.syndicates.views.base import MemberView, UserView


def respond_with_overview(user: User, syndicate_id: UUID, status: int = 200) -> Response:
    return Response(SyndicateSerializer(get_overview(user, syndicate_id)).data, status=status)


class SyndicateListView(UserView):
    # MAX_SYNDICATES_PER_USER bounds the list.
    pagination_class = None

    @extend_schema(responses=SyndicateSerializer(many=True))
    def get(self, request: Request) -> Response:
        return Response(SyndicateSerializer(list_overviews(self.user), many=True).data)

    @extend_schema(request=NewSyndicateSerializer, responses={201: SyndicateSerializer})
    def post(self, request: Request) -> Response:
        body = validate_data(NewSyndicateSerializer, request.data)
        create_syndicate(user=self.user, **body)
        return respond_with_overview(self.user, body["id"], status=201)


class JoinView(UserView):
    throttle_classes = [JoinThrottle]

    @extend_schema(request=InviteCodeSerializer, responses=SyndicateSerializer)
    def post(self, request: Request) -> Response:
        body = validate_data(InviteCodeSerializer, request.data)
        syndicate = memberships.join_syndicate(user=self.user, **body)
        return respond_with_overview(self.user, syndicate.id)


class SyndicateView(MemberView):
    @extend_schema(request=SyndicateSettingsSerializer, responses=SyndicateSerializer)
    def put(self, request: Request, syndicate_id: UUID) -> Response:
        body = validate_data(SyndicateSettingsSerializer, request.data)
        update_syndicate(user=self.user, syndicate_id=syndicate_id, **body)
        return respond_with_overview(self.user, syndicate_id)


class InviteCodeView(MemberView):
    @extend_schema(request=None, responses={204: None})
    def post(self, request: Request, syndicate_id: UUID) -> Response:
        memberships.replace_invite_code(user=self.user, syndicate_id=syndicate_id)
        return Response(status=204)

    @extend_schema(responses={204: None})
    def delete(self, request: Request, syndicate_id: UUID) -> Response:
        memberships.set_invite_code(user=self.user, syndicate_id=syndicate_id, invite_code=None)
        return Response(status=204)


class MembershipView(MemberView):
    @extend_schema(request=SyndicateRoleSerializer, responses={204: None})
    def put(self, request: Request, syndicate_id: UUID, member_id: UUID) -> Response:
        body = validate_data(SyndicateRoleSerializer, request.data)
        memberships.change_role(
            user=self.user, syndicate_id=syndicate_id, member_id=member_id, **body
        )
        return Response(status=204)

    @extend_schema(responses={204: None})
    def delete(self, request: Request, syndicate_id: UUID, member_id: UUID) -> Response:
        memberships.remove_member(user=self.user, syndicate_id=syndicate_id, member_id=member_id)
        return Response(status=204)
