def build_filters(**values):
    return {
        "surface": None,
        "max_distance_nm": None,
        "min_runway_length_m": None,
        "max_runway_length_m": None,
        "facilities": [],
        "fuels": [],
        "requires_any_fuel": False,
    } | values
