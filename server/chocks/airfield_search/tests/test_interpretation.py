import json

import httpx
import pytest

from chocks.airfield_search.tests.filters import build_filters


def interpret_text(client, text="grass by the sea"):
    return client.post("/api/v1/airfield-search/interpretation", {"text": text})


def build_completion(ignored_words=(), finish_reason="stop", refusal=None, **filters):
    content = json.dumps({"filters": build_filters(**filters), "ignored_words": ignored_words})
    choice = {"finish_reason": finish_reason, "message": {"content": content, "refusal": refusal}}
    return httpx.Response(200, json={"choices": [choice]})


@pytest.fixture
def model_route(respx_mock, settings):
    settings.LANGUAGE_MODEL_URL = "https://model.example/v1/"
    settings.LANGUAGE_MODEL_API_KEY = "model-key"
    return respx_mock.post(
        "https://model.example/v1/chat/completions", headers={"Authorization": "Bearer model-key"}
    )


def test_keywords_are_used_without_a_model(guest_client):
    assert interpret_text(guest_client).json()["filters"]["surface"] == "grass"


def test_model_supplies_the_filters(guest_client, model_route):
    model_route.side_effect = [build_completion(facilities=["camping"])]

    assert interpret_text(guest_client).json()["filters"]["facilities"] == ["camping"]


def test_model_receives_the_text_as_the_only_user_message(guest_client, model_route):
    model_route.side_effect = [build_completion()]

    interpret_text(guest_client)

    messages = json.loads(model_route.calls.last.request.content)["messages"]
    assert messages[1:] == [{"role": "user", "content": "grass by the sea"}]


def test_generated_text_is_not_echoed(guest_client, model_route):
    model_route.side_effect = [build_completion(ignored_words=["sea", "Try Atlantis Airfield"])]

    assert interpret_text(guest_client).json()["ignoredWords"] == ["sea"]


@pytest.mark.parametrize(
    "failure",
    [
        httpx.ReadTimeout("timed out"),
        httpx.Response(429),
        httpx.Response(200, json={"choices": [{"message": {"content": "Sure!"}}]}),
        httpx.Response(200, json={"choices": [{"message": {"content": "null"}}]}),
        build_completion(refusal="No."),
        build_completion(finish_reason="length"),
        build_completion(surface="ice"),
        build_completion(max_distance_nm=-5),
    ],
)
def test_model_failure_falls_back_to_keywords(guest_client, model_route, failure):
    model_route.side_effect = [failure]

    assert interpret_text(guest_client).json()["filters"]["surface"] == "grass"


@pytest.mark.parametrize("text", ["", "x" * 201])
def test_blank_or_long_text_is_refused(guest_client, text):
    assert interpret_text(guest_client, text).status_code == 400


def test_rate_is_limited(guest_client):
    statuses = [interpret_text(guest_client).status_code for _ in range(21)]

    assert statuses == [200] * 20 + [429]
