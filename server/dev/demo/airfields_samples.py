"""Sample details for well-known airfields. They are illustrations, and the app labels them so."""

from typing import Any, NamedTuple

from django.forms.models import model_to_dict

from chocks.airfields.models import Airfield


class Sample(NamedTuple):
    icao: str
    callsign: str
    mhz: str
    landing_fee_gbp: int
    circuit_height_ft: int
    # The remaining values are lists separated by spaces.
    right_hand_runways: str
    fuels: str
    facilities: str


SAMPLES = [
    Sample("EGHP", "Popham Radio", "129.805", 10, 800, "08 21", "avgas ul91", "cafe camping wifi"),
    Sample("EGHA", "Compton Radio", "122.710", 15, 800, "26", "avgas ul91", "cafe training wifi"),
    Sample("EGBP", "Kemble Information", "118.430", 20, 1000, "08", "avgas jetA1", "cafe customs"),
    Sample("EGHN", "Sandown Radio", "119.280", 15, 1000, "23", "avgas", "cafe camping bikeHire"),
    Sample("EGHO", "Thruxton Radio", "118.280", 15, 800, "25 30", "avgas jetA1", "cafe training"),
    Sample("EGLS", "Old Sarum Radio", "123.205", 12, 800, "06", "", "cafe"),
    Sample("EGHR", "Goodwood Information", "122.455", 22, 1200, "24 28 32", "avgas", "cafe wifi"),
    Sample("EGLM", "Waltham Radio", "122.605", 18, 800, "03 29", "avgas ul91", "cafe maintenance"),
    Sample("EGLK", "Blackbushe Information", "122.305", 25, 800, "07", "avgas", "cafe lighting"),
    Sample("EGTK", "Oxford Tower", "133.430", 30, 1200, "01", "avgas jetA1", "customs carHire"),
    Sample("EGHF", "Lee Information", "118.930", 18, 1000, "23", "avgas jetA1", "cafe lighting"),
    Sample("EGHJ", "Bembridge Radio", "123.255", 15, 1000, "12", "", "camping"),
    Sample("EGHL", "Lasham Launchpoint", "131.030", 0, 800, "", "avgas", "cafe accommodation"),
    Sample("EGTU", "Dunkeswell Radio", "123.480", 12, 800, "04", "avgas jetA1", "cafe training"),
    Sample("EGBJ", "Gloster Tower", "122.905", 24, 1000, "27", "avgas ul91", "cafe lighting"),
    Sample("EGBW", "Wellesbourne Information", "124.030", 15, 1000, "18", "avgas", "cafe training"),
    Sample("EGBK", "Sywell Radio", "122.705", 14, 1000, "", "avgas jetA1", "cafe accommodation"),
    Sample("EGSU", "Duxford Information", "122.080", 20, 1000, "06 06L", "avgas", "cafe wifi"),
    Sample("EGKA", "Shoreham Tower", "125.405", 30, 1100, "", "avgas jetA1", "cafe customs"),
    Sample("EGKH", "Headcorn Radio", "122.210", 12, 1000, "", "avgas", "cafe camping"),
    Sample("EGBS", "Shobdon Information", "118.155", 12, 1000, "08", "avgas ul91", "cafe camping"),
    Sample("EGCJ", "Sherburn Radio", "122.610", 10, 1000, "06", "avgas", "cafe maintenance"),
    Sample("EGCB", "Barton Information", "120.255", 18, 1000, "26L 26R", "avgas", "cafe hangarage"),
    Sample("EGCK", "Caernarfon Radio", "122.255", 17, 800, "25", "avgas jetA1", "cafe training"),
    Sample("EGPT", "Perth Radio", "121.080", 15, 1000, "", "avgas jetA1", "cafe hangarage"),
    Sample("EGEO", "Oban Information", "118.055", 19, 1000, "19", "avgas jetA1", "carHire"),
]

CLOSED_RUNWAYS = {"EGHP": ["03", "21"]}
NO_OVERHEAD_JOIN = {"overhead_join": "prohibited", "overhead_height_ft": None}
PARACHUTING = NO_OVERHEAD_JOIN | {"circuit_notes": "Parachuting. Join downwind or on base."}
OVERRIDES: dict[str, dict[str, Any]] = {
    "EGHP": {
        "briefing": "The approach to 26 is offset to avoid the filling station. Expect sink over "
        "the trees on short final.\nKeep clear of the villages to the north.",
    },
    "EGHA": {
        "auto_accepts_ppr": True,
        "briefing": "Hilltop site: expect turbulence in a southerly wind. Turn after take-off to "
        "avoid the village.",
    },
    "EGBP": {"name": "Cotswold/Kemble Airport"},
    "EGHR": {
        "ppr_form_url_template": "https://eghr.example/ppr?reg={registration}&name={name}",
    },
    "EGPT": {"is_ppr_required": False, "ppr_notes": None},
    "EGLS": PARACHUTING,
    "EGTU": PARACHUTING,
    "EGKH": PARACHUTING,
    "EGHL": NO_OVERHEAD_JOIN | {"circuit_notes": "Winch cables reach 3,000 ft above the airfield."},
}

PRIVATE_STRIP_RUNWAY = {
    "length_m": 480,
    "width_m": 18,
    "surface": "grass",
    "circuit_height_ft": 700,
}
PRIVATE_STRIP = {
    "name": "Larkwhistle Meadow Airstrip",
    "town": "Inkpen, Berkshire",
    "latitude": 51.362,
    "longitude": -1.452,
    "elevation_ft": 380,
    "is_private": True,
    "access_code": "MEAD2345",
    "is_ppr_required": True,
    "landing_fee_gbp": 0,
    "phone": "01632 960999",
    "briefing": "Power cables cross the approach to 22. The strip slopes down to the south-west.",
    "frequencies": [{"label": "SafetyCom", "mhz": "135.480"}],
    "runways": [
        {**PRIVATE_STRIP_RUNWAY, "designator": "04", "circuit_direction": "left"},
        {**PRIVATE_STRIP_RUNWAY, "designator": "22", "circuit_direction": "right"},
    ],
}


def build_sample_runways(airfield: Airfield, sample: Sample) -> list[dict[str, Any]]:
    right_hand_runways = sample.right_hand_runways.split()
    closed_runways = CLOSED_RUNWAYS.get(sample.icao, [])
    return [
        {
            **model_to_dict(runway, exclude=["id", "airfield"]),
            "circuit_direction": "right" if runway.designator in right_hand_runways else "left",
            "circuit_height_ft": sample.circuit_height_ft,
            "is_closed": runway.designator in closed_runways,
        }
        for runway in airfield.runways.filter(is_closed=False)
    ]


def build_sample_values(airfield: Airfield, sample: Sample, index: int) -> dict[str, Any]:
    domain = f"{sample.icao.lower()}.example"
    return {
        "runways": build_sample_runways(airfield, sample),
        "frequencies": [{"label": sample.callsign, "mhz": sample.mhz}],
        "overhead_join": "allowed",
        "overhead_height_ft": 2000,
        "briefing": "Avoid overflying the nearby villages. Book in at the clubhouse on arrival.",
        "opening_hours": "Daily 08:30 to 17:00, or sunset if earlier",
        "landing_fee_gbp": sample.landing_fee_gbp,
        "fee_notes": "Singles. Overnight parking £8",
        "fuels": sample.fuels.split(),
        "facilities": [*sample.facilities.split(), "toilets"],
        "is_ppr_required": True,
        "ppr_notes": "Ask before you set off",
        # Ofcom reserves this range for drama.
        "phone": f"01632 960{100 + index}",
        "email": f"tower@{domain}",
        "website_url": f"https://{domain}",
        **OVERRIDES.get(sample.icao, {}),
    }
