from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from chocks.accounts.models import User
from chocks.accounts.serializers import SessionSerializer
from chocks.accounts.services import issue_session
from chocks.core.views import TokenlessView
from dev.demo.accounts import get_demo_email


class DemoSessionView(TokenlessView):
    """Signs in a demo account without a code, which parallel tests would take from each other."""

    @extend_schema(exclude=True)
    def post(self, request: Request, role: str) -> Response:
        user = get_object_or_404(User, email=get_demo_email(role))
        return Response(SessionSerializer(issue_session(user)).data)
