"""The runway rules that imports and edits share."""

DESIGNATOR_PATTERN = r"^(0[1-9]|[12][0-9]|3[0-6])[A-Z]?$"
MAX_HEADING_DEVIATION_DEG = 30


def compute_heading_deviation_deg(heading_deg: float, designator: str) -> float:
    """Return the angle, from 0 to 180, between `heading_deg` and ten times `designator`."""
    return abs((heading_deg - int(designator[:2]) * 10 + 180) % 360 - 180)


def is_plausible_heading(heading_deg: float, designator: str) -> bool:
    return compute_heading_deviation_deg(heading_deg, designator) <= MAX_HEADING_DEVIATION_DEG
