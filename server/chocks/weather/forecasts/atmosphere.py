"""Quantities that the forecast models do not publish, derived from those that they do."""

from typing import TypedDict

from chocks.core.units import FEET_PER_METRE, KNOTS_PER_MPS

GRAVITY_MPS2 = 9.81
AIR_HEAT_CAPACITY_J_PER_M3_K = 1.2 * 1005
ZERO_CELSIUS_K = 273.15
CONDENSATION_METRES_PER_DEGREE = 122.6
# Two oktas.
MIN_BASE_COVER_PERCENT = 25


class CloudLevel(TypedDict):
    height_ft: int
    cover_percent: int


class Thermal(TypedDict):
    strength_kt: float
    height_ft: int


def compute_condensation_height_ft(temperature_c: float, dew_point_c: float) -> float:
    """Hennig's formula for the base of cumulus, above ground."""
    return max(0, temperature_c - dew_point_c) * CONDENSATION_METRES_PER_DEGREE * FEET_PER_METRE


def compute_thermal(
    heat_flux_w_per_m2: float, boundary_layer_m: float, temperature_c: float, dew_point_c: float
) -> Thermal:
    """The strength is the convective velocity scale w*, as in RASP soaring forecasts."""
    if heat_flux_w_per_m2 <= 0 or boundary_layer_m <= 0:
        return Thermal(strength_kt=0, height_ft=0)
    buoyancy = GRAVITY_MPS2 / (temperature_c + ZERO_CELSIUS_K)
    kinematic_flux = heat_flux_w_per_m2 / AIR_HEAT_CAPACITY_J_PER_M3_K
    strength_mps = (buoyancy * kinematic_flux * boundary_layer_m) ** (1 / 3)
    height_ft = min(
        boundary_layer_m * FEET_PER_METRE,
        compute_condensation_height_ft(temperature_c, dew_point_c),
    )
    return Thermal(
        strength_kt=round(strength_mps * KNOTS_PER_MPS, 1), height_ft=int(round(height_ft, -2))
    )


def estimate_cloud_base_ft(levels: list[CloudLevel], condensation_height_ft: float) -> int | None:
    """Return None if none of `levels`, which ascend, is cloudy.

    The base lies between the lowest cloudy level and the clear level under it. Within that
    interval, the estimate is the height nearest to `condensation_height_ft`, rounded down.
    """
    clear_height_ft = 0
    for level in levels:
        if level["cover_percent"] >= MIN_BASE_COVER_PERCENT:
            base_ft = min(max(condensation_height_ft, clear_height_ft), level["height_ft"])
            return int(base_ft // 100 * 100)
        clear_height_ft = level["height_ft"]
    return None
