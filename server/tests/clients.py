from rest_framework.test import APIClient
from rest_framework_simplejwt.tokens import AccessToken


def create_client(user=None):
    """Return an API client with a bearer token for `user`, or without one for a guest."""
    client = APIClient()
    if user is not None:
        client.credentials(HTTP_AUTHORIZATION=f"Bearer {AccessToken.for_user(user)}")
    return client
