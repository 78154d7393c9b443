"""Request bodies and readers for the tests of operator edits and of corrections."""

from tests.clients import create_client


def build_runway(designator="26", **values):
    return {
        "designator": designator,
        "trueHeadingDeg": None,
        "lengthM": 800,
        "widthM": 25,
        "surface": "grass",
        "isClosed": False,
        "circuitDirection": "left",
        "circuitHeightFt": 800,
    } | values


# Pairs of invalid changes and the field that the error names.
INVALID_CHANGES = [
    ({"name": " "}, "name"),
    ({"name": "a\0b"}, "name"),
    ({"icao": "EG1"}, "icao"),
    ({"latitude": 51}, "nonFieldErrors"),
    ({"latitude": 12, "longitude": 0}, "latitude"),
    ({"latitude": "NaN", "longitude": 0}, "latitude"),
    ({"elevationFt": 20000}, "elevationFt"),
    ({"landingFeeGbp": "-1"}, "landingFeeGbp"),
    ({"briefing": "a" * 2001}, "briefing"),
    ({"fuels": ["diesel"]}, "fuels.0"),
    ({"phone": "ring me"}, "phone"),
    ({"webcamUrl": "javascript:alert(1)"}, "webcamUrl"),
    ({"websiteUrl": "ftp://example.com"}, "websiteUrl"),
    ({"pprFormUrlTemplate": "https://{name}.example.com"}, "pprFormUrlTemplate"),
    ({"pprFormUrlTemplate": "https://tower.example@example.com"}, "pprFormUrlTemplate"),
    ({"frequencies": [{"label": None, "mhz": "12.980"}]}, "frequencies.0.mhz"),
    ({"frequencies": [{"label": None, "mhz": "129.803"}]}, "frequencies.0.mhz"),
    ({"runways": None}, "runways"),
    ({"runways": [build_runway("37")]}, "runways.0.designator"),
    ({"runways": [build_runway(trueHeadingDeg=80)]}, "runways.0.trueHeadingDeg"),
    ({"runways": [build_runway(), build_runway()]}, "runways"),
    ({"runways": [build_runway()] * 25}, "runways.nonFieldErrors"),
]


def patch_airfield(airfield, changes):
    client = create_client(airfield.operators.get())
    return client.patch(f"/api/v1/operator/airfields/{airfield.id}", changes)


def fetch_public_airfields():
    return create_client().get("/api/v1/airfields").json()["airfields"]


def fetch_public_airfield():
    [airfield] = fetch_public_airfields()
    return airfield
