from chocks.flyouts.models import FlyOut
from tests.clients import create_client

# The `airfield` fixture is at latitude 51.
LATITUDE_AT_14_NM = 51.24
LATITUDE_AT_16_NM = 51.26


def build_position_body(context, **values):
    """`context` is a FlyOut or a Ppr."""
    return {
        "kind": "flyOut" if isinstance(context, FlyOut) else "ppr",
        "contextId": str(context.id),
        "latitude": 51.1,
        "longitude": -1,
        "altitudeFt": 2500,
        "speedKt": 95,
        "trackDeg": 180,
        "recordedAt": "2027-07-10T12:00:00Z",
        **values,
    }


def post_position(user, context, **values):
    return create_client(user).post("/api/v1/positions", build_position_body(context, **values))


def delete_position(user):
    return create_client(user).delete("/api/v1/positions")


def get_positions(user, subject):
    """`subject` is a FlyOut or an Airfield."""
    is_fly_out = isinstance(subject, FlyOut)
    path = f"fly-outs/{subject.id}" if is_fly_out else f"airfields/{subject.id}/inbound"
    return create_client(user).get(f"/api/v1/{path}/positions")


def list_latitudes(user, subject):
    return [position["latitude"] for position in get_positions(user, subject).json()]
