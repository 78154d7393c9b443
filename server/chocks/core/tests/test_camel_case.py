import pytest

from chocks.core.camel_case import parse_json, render_json


def test_parsing_converts_nested_keys_but_no_value():
    data = parse_json(b'{"broughtForward": [{"p1Minutes": 5, "aircraftClass": "sepSea"}]}')

    assert data == {"brought_forward": [{"p1_minutes": 5, "aircraft_class": "sepSea"}]}


def test_rendering_converts_nested_keys_but_no_value():
    content = render_json({"fuel_prices": [{"p1_minutes": 5, "grade": "B7_premium"}]})

    assert content == b'{"fuelPrices":[{"p1Minutes":5,"grade":"B7_premium"}]}'


@pytest.mark.parametrize(
    "content",
    [b"{", b'"\xff"', b"[" * 100_000, b"9" * 5000],
    ids=["truncated", "not UTF-8", "deeply nested", "long integer"],
)
def test_malformed_body_is_refused(pilot_client, content):
    response = pilot_client.put("/api/v1/account", content, content_type="application/json")

    assert (response.status_code, response.json()["code"]) == (400, "parse_error")
