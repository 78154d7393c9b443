from rest_framework.permissions import AllowAny
from rest_framework.views import APIView


class TokenlessView(APIView):
    """Ignores the Authorization header, so an expired token cannot fail the request."""

    authentication_classes = []
    permission_classes = [AllowAny]
