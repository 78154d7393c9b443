"""Codes that people read out or type: invite codes, access codes and station keys."""

import re

from django.utils.crypto import get_random_string

# Omits 0, 1, I, L and O, which are easily misread.
CODE_ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ"


def generate_code(length: int) -> str:
    return get_random_string(length, CODE_ALPHABET)


def normalise_code(text: str) -> str:
    """Remove spaces and punctuation, and convert to upper case."""
    return re.sub(r"[\W_]", "", text).upper()
