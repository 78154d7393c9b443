"""Turns a description into filters by matching keywords, where no language model answers."""

import re
import unicodedata
from typing import Any

from chocks.airfield_search import vocabulary
from chocks.airfield_search.serializers import MAX_DISTANCE_NM, MAX_RUNWAY_LENGTH_M
from chocks.core.units import METRES_PER_NM

# "40m" is more likely to mean miles than a runway length, so it is left uninterpreted.
MIN_RUNWAY_LENGTH_M = 100


class Description:
    """Text from which each interpreted phrase is removed."""

    def __init__(self, text: str) -> None:
        self.text = unicodedata.normalize("NFKC", text).replace("’", "'")

    def find_phrases(self, pattern: str) -> list[re.Match[str]]:
        return list(re.finditer(rf"\b(?:{pattern})(?!\w)", self.text, re.IGNORECASE))

    def remove_phrase(self, match: re.Match[str]) -> None:
        """Overwrite `match` in place, which keeps the positions of other matches valid."""
        self.text = self.text[: match.start()] + ";" * len(match[0]) + self.text[match.end() :]

    def extract_keyword(self, pattern: str) -> bool:
        """Remove each match of `pattern` that is not negated, and return whether there was one."""
        matches = self.find_phrases(rf"(?P<negation>{vocabulary.NEGATION})?(?:{pattern})")
        affirmed_matches = [match for match in matches if not match["negation"]]
        for match in affirmed_matches:
            self.remove_phrase(match)
        return bool(affirmed_matches)

    def extract_keywords(self, patterns: dict[str, str]) -> list[str]:
        return [value for value, pattern in patterns.items() if self.extract_keyword(pattern)]

    def list_remaining_words(self) -> list[str]:
        words = re.findall(r"£?\w+(?:['.,]\w+)*", self.text)
        return [word for word in words if not re.fullmatch(vocabulary.FILLER, word.lower())]


def extract_surface(description: Description) -> str | None:
    """A negated surface selects the other one. Asking for both is no restriction."""
    grass, hard, negation = vocabulary.GRASS, vocabulary.HARD, vocabulary.NEGATION
    description.extract_keyword(f"(?:{grass}) or (?:{hard})|(?:{hard}) or (?:{grass})")
    surfaces = {
        *description.extract_keywords(
            {"hard": f"{negation}(?:{grass})", "grass": f"{negation}(?:{hard})"}
        ),
        *description.extract_keywords({"grass": grass, "hard": hard}),
    }
    return surfaces.pop() if len(surfaces) == 1 else None


def parse_number(text: str) -> float:
    return float(text.replace(",", ""))


def interpret_length_range(match: re.Match[str], metres_per_unit: float) -> dict[str, float]:
    """Return the filters that a match of LENGTH_RANGE sets, or nothing if it is implausible."""
    min_m = round(parse_number(match["min"]) * metres_per_unit, 1)
    max_m = round(parse_number(match["max"]) * metres_per_unit, 1)
    is_valid = MIN_RUNWAY_LENGTH_M <= min_m <= max_m <= MAX_RUNWAY_LENGTH_M
    return {"min_runway_length_m": min_m, "max_runway_length_m": max_m} if is_valid else {}


def interpret_quantity(match: re.Match[str], metres_per_unit: float) -> dict[str, float]:
    """Return the filter that a match of QUANTITY sets, or nothing if no filter expresses it."""
    metres = parse_number(match["number"]) * metres_per_unit
    is_upper_bound = bool(match["less"] or match["or_less"])
    is_lower_bound = bool(match["more"] or match["or_more"])
    if match["negation"]:
        is_upper_bound, is_lower_bound = is_lower_bound, is_upper_bound

    if metres_per_unit <= 1 or (match["runway"] and metres <= MAX_RUNWAY_LENGTH_M):
        name = "max_runway_length_m" if is_upper_bound else "min_runway_length_m"
        is_valid = MIN_RUNWAY_LENGTH_M <= metres <= MAX_RUNWAY_LENGTH_M
        return {name: round(metres, 1)} if is_valid else {}
    distance_nm = round(metres / METRES_PER_NM, 1)
    is_valid = not is_lower_bound and 1 <= distance_nm <= MAX_DISTANCE_NM
    return {"max_distance_nm": distance_nm} if is_valid else {}


def extract_quantities(description: Description) -> dict[str, float | None]:
    quantities = dict.fromkeys(["max_distance_nm", "min_runway_length_m", "max_runway_length_m"])
    for pattern, units, interpret_match in [
        (vocabulary.LENGTH_RANGE, vocabulary.METRES_PER_LENGTH_UNIT, interpret_length_range),
        (vocabulary.QUANTITY, vocabulary.METRES_PER_UNIT, interpret_quantity),
    ]:
        for unit, metres_per_unit in units.items():
            for match in description.find_phrases(pattern.replace("UNIT", unit)):
                if filters := interpret_match(match, metres_per_unit):
                    quantities |= filters
                    description.remove_phrase(match)
    return quantities


def interpret_keywords(text: str) -> dict[str, Any]:
    description = Description(text)
    fuels = description.extract_keywords(vocabulary.FUELS)
    filters = {
        **extract_quantities(description),
        "surface": extract_surface(description),
        "facilities": description.extract_keywords(vocabulary.FACILITIES),
        "fuels": fuels,
        "requires_any_fuel": description.extract_keyword(vocabulary.ANY_FUEL) and not fuels,
    }
    return {"filters": filters, "ignored_words": description.list_remaining_words()}
