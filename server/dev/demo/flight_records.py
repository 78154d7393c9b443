from typing import Any

DEFAULT_FLIGHT = {
    "registration": "G-TEST",
    "aircraft_type": "C152",
    "aircraft_class": "sep",
    "departure": "EGHP",
    "departure_airfield_id": None,
    "arrival": "EGHP",
    "arrival_airfield_id": None,
    "off_blocks_at": None,
    "takeoff_at": None,
    "landing_at": None,
    "on_blocks_at": None,
    "block_minutes": 60,
    "captain": "",
    "capacity": "p1",
    "day_takeoff_count": 1,
    "night_takeoff_count": 0,
    "day_landing_count": 1,
    "night_landing_count": 0,
    "night_minutes": 0,
    "ifr_minutes": 0,
    "instrument_minutes": 0,
    "training_mark": None,
    "remarks": "",
    "rate_basis": "block",
    "hourly_rate_gbp": None,
    "instruction_rate_gbp": None,
    "meter_start": None,
    "meter_end": None,
    "aircraft_cost_gbp": None,
    "fuel_cost_gbp": None,
    "landing_fees_gbp": None,
    "instruction_cost_gbp": None,
    "other_cost_gbp": None,
    "passenger_contribution_gbp": None,
    "track_id": None,
    "syndicate_flight_id": None,
}


def build_flight_record(**values: Any) -> dict[str, Any]:
    """Return a complete flight, as a phone would push it, with `values` over the defaults."""
    return DEFAULT_FLIGHT | values
