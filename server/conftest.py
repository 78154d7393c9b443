import pytest
from django.core.cache import caches

from tests.clients import create_client
from tests.factories import UserFactory


@pytest.fixture(autouse=True)
def clear_caches():
    for cache in caches.all():
        cache.clear()


@pytest.fixture
def pilot(db):
    return UserFactory()


@pytest.fixture
def pilot_client(pilot):
    return create_client(pilot)


@pytest.fixture
def guest_client(db):
    return create_client()
