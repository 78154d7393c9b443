import pytest

from chocks.airfield_search.keywords import interpret_keywords
from chocks.airfield_search.tests.filters import build_filters


@pytest.mark.parametrize(
    ("text", "expected_filters"),
    [
        (
            "grass strip with a café within 40 miles",
            {"surface": "grass", "facilities": ["cafe"], "max_distance_nm": 40},
        ),
        ("CAFE\u0301", {"facilities": ["cafe"]}),
        ("Tarmac, at least 1,000m", {"surface": "hard", "min_runway_length_m": 1000}),
        ("800m+ runway within 100 km", {"min_runway_length_m": 800, "max_distance_nm": 54}),
        ("2000 ft runway", {"min_runway_length_m": 609.6}),
        ("1.2 km of runway", {"min_runway_length_m": 1200}),
        ("strips under 500 metres", {"max_runway_length_m": 500}),
        ("between 500 and 800 m", {"min_runway_length_m": 500, "max_runway_length_m": 800}),
        ("500m-800m runway", {"min_runway_length_m": 500, "max_runway_length_m": 800}),
        ("no less than 600 m", {"min_runway_length_m": 600}),
        ("no more than 50nm away", {"max_distance_nm": 50}),
        ("not grass", {"surface": "hard"}),
        ("grass or tarmac", {}),
        ("100LL fuel and Jet A-1", {"fuels": ["avgas", "jetA1"]}),
        ("I’d like somewhere to refuel", {"requires_any_fuel": True}),
    ],
)
def test_description_is_fully_interpreted(text, expected_filters):
    expected = {"filters": build_filters(**expected_filters), "ignored_words": []}

    assert interpret_keywords(text) == expected


@pytest.mark.parametrize(
    ("text", "expected_words"),
    [
        ("an airfield near Oxford", ["near", "Oxford"]),
        ("without a café", ["without", "café"]),
        ("no fuel or camping", ["no", "fuel", "or", "camping"]),
        ("within 30 minutes", ["within", "30", "minutes"]),
        ("more than 50 miles", ["more", "than", "50", "miles"]),
        ("above 500 ft amsl", ["above", "500", "ft", "amsl"]),
        ("99999 miles", ["99999", "miles"]),
        ("40m", ["40m"]),
        ("steam railway", ["steam", "railway"]),
    ],
)
def test_unsupported_phrase_is_reported_and_sets_no_filter(text, expected_words):
    assert interpret_keywords(text) == {"filters": build_filters(), "ignored_words": expected_words}
