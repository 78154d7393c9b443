"""Changes one value of a valid request at a time, which reaches the code behind validation."""

import re

import pytest

from tests.api.operations import VALID_INPUTS, discard_changes, send_request
from tests.api.permissions import get_authorised_role
from tests.api.responses import validate_response
from tests.clients import create_client

EXTREME_VALUES_BY_PATTERN = {
    r"\d{4}-\d\d-\d\dT.+": [
        "0001-01-01T00:00:00Z",
        "0001-01-01T00:00:00+14:00",
        "9999-12-31T23:59:59Z",
        "9999-12-31T23:59:59-12:00",
    ],
    r"\d{4}-\d\d-\d\d": ["0001-01-01", "9999-12-31"],
    r"-?[\d.]+": [-1, 0, 10**400, "NaN", "1e999999999"],
    r".*": ["\0", "\ud800", "ß" * 20, [{}]],
}


def list_extreme_values(value):
    patterns = EXTREME_VALUES_BY_PATTERN.items()
    return next(values for pattern, values in patterns if re.fullmatch(pattern, str(value)))


def generate_variants(value):
    if isinstance(value, dict):
        for key, child in value.items():
            yield from (value | {key: variant} for variant in generate_variants(child))
    elif isinstance(value, list) and value:
        yield from ([variant] for variant in generate_variants(value[0]))
    else:
        yield from list_extreme_values(value)


@pytest.mark.parametrize("label", [label for label in VALID_INPUTS if not label.startswith("GET")])
def test_extreme_value_gets_a_documented_response(db, users, label):
    client = create_client(users[get_authorised_role(label)])

    for body in generate_variants(VALID_INPUTS[label]):
        with discard_changes():
            validate_response(label, send_request(client, label, body))


def generate_oversized_lists(value):
    if isinstance(value, dict):
        for key, child in value.items():
            yield from (value | {key: variant} for variant in generate_oversized_lists(child))
    elif isinstance(value, list):
        yield [None] * 25_000


@pytest.mark.parametrize(
    ("label", "body"),
    [
        (label, body)
        for label, valid_body in VALID_INPUTS.items()
        if not label.startswith("GET")
        for body in generate_oversized_lists(valid_body)
    ],
)
def test_oversized_list_is_refused_before_its_items_are_validated(db, users, label, body):
    response = send_request(create_client(users[get_authorised_role(label)]), label, body)

    assert len(response.json()["fields"]) == 1
