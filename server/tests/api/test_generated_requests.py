"""Schemathesis generates valid and invalid requests from the OpenAPI file."""

import pytest
from django.core.signals import request_finished, request_started
from django.core.wsgi import get_wsgi_application
from django.db import close_old_connections
from rest_framework_simplejwt.tokens import AccessToken

from tests.api.operations import IDS, SCHEMA, VALID_INPUTS, discard_changes
from tests.api.permissions import get_authorised_role

pytestmark = pytest.mark.django_db

REFERENCE_FIELDS = {"airfieldId", "contextId", "destinationId", "syncEpoch", "syndicateId"}


@pytest.fixture(scope="module")
def application(users):
    """The WSGI application. As with Django's test client, its connection stays open."""
    for signal in (request_started, request_finished):
        signal.disconnect(close_old_connections)
    yield get_wsgi_application()
    for signal in (request_started, request_finished):
        signal.connect(close_old_connections)


def insert_existing_ids(case):
    """Refer to the scenario's records, since a generated ID would only get a 404."""
    case.path_parameters = {name: IDS[name] for name in case.path_parameters}
    data = case.query if case.method == "GET" else case.body
    valid_input = VALID_INPUTS.get(case.operation.label, {})
    if isinstance(data, dict):
        for name in REFERENCE_FIELDS.intersection(data, valid_input):
            data[name] = valid_input[name]


@SCHEMA.parametrize()
def test_response_is_documented_and_no_server_error(application, users, case):
    insert_existing_ids(case)
    token = AccessToken.for_user(users[get_authorised_role(case.operation.label)])
    headers = {
        "Host": "testserver",
        "Accept-Encoding": "identity",
        "Authorization": f"Bearer {token}",
    }

    with discard_changes():
        case.call_and_validate(app=application, headers=headers)
