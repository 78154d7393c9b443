from uuid import uuid4

from tests.clients import create_client
from tests.factories import UserFactory

SETTINGS = {
    "name": "Test Group",
    "registration": "G-TEST",
    "aircraftType": "PA-28",
    "aircraftClass": "sep",
    "meterKind": "tacho",
    "hourlyRateGbp": "150",
    "fuelPricePerLitreGbp": "2",
    "openingMeterReading": "100",
    "openingEngineHours": "800",
    "openingAirframeHours": "5000",
    "checkDueAirframeHours": "5020",
    "checkDueDate": None,
}
READINGS = {
    "date": "2027-01-08",
    "meterStart": "100.0",
    "meterEnd": "101.2",
    "airframeHours": None,
    "fuelLitres": None,
    "fuelPaidGbp": "40",
}


def build_slot(start="10:00", end="12:00"):
    return {"startsAt": f"2027-01-09T{start}Z", "endsAt": f"2027-01-09T{end}Z", "note": ""}


class Member:
    """A user who calls the API about one syndicate."""

    def __init__(self, name, syndicate_id):
        self.user = UserFactory(name=name)
        self.client = create_client(self.user)
        self.syndicate_id = syndicate_id
        self.url = f"/api/v1/syndicates/{syndicate_id}"

    @classmethod
    def create_admin(cls, name):
        admin = cls(name, str(uuid4()))
        admin.create_syndicate(id=admin.syndicate_id)
        return admin

    def create_syndicate(self, **values):
        return self.client.post("/api/v1/syndicates", {"id": uuid4(), **SETTINGS, **values})

    def invite_member(self, name):
        member = Member(name, self.syndicate_id)
        member.join_syndicate(self.get_syndicate()["inviteCode"])
        return member

    def join_syndicate(self, invite_code):
        return self.client.post("/api/v1/syndicates/join", {"inviteCode": invite_code})

    def get_syndicate(self):
        return self.client.get("/api/v1/syndicates").json()[0]

    def update_settings(self, **values):
        return self.client.put(self.url, SETTINGS | values)

    def change_role(self, member, role):
        return self.client.put(f"{self.url}/members/{member.user.id}", {"role": role})

    def remove_member(self, member):
        return self.client.delete(f"{self.url}/members/{member.user.id}")

    def delete_account(self):
        assert self.client.delete("/api/v1/account").status_code == 204

    def create_booking(self, start="10:00", end="12:00", **values):
        body = {"id": uuid4(), "syndicateId": self.syndicate_id, "kind": "flight"}
        return self.client.post("/api/v1/bookings", body | build_slot(start, end) | values)

    def move_booking(self, booking, start, end):
        return self.client.put(f"/api/v1/bookings/{booking['id']}", build_slot(start, end))

    def cancel_booking(self, booking):
        return self.client.delete(f"/api/v1/bookings/{booking['id']}")

    def list_bookings(self, starts_at="2027-01-01T00:00Z", ends_at="2028-01-01T00:00Z"):
        query = {"syndicateId": self.syndicate_id, "startsAt": starts_at, "endsAt": ends_at}
        return self.client.get("/api/v1/bookings", query).json()["results"]

    def log_flight(self, **values):
        return self.client.post(f"{self.url}/flights", {"id": uuid4(), **READINGS, **values})

    def correct_flight(self, flight, **values):
        return self.client.put(f"{self.url}/flights/{flight['id']}", READINGS | values)

    def void_flight(self, flight):
        return self.client.delete(f"{self.url}/flights/{flight['id']}")

    def list_flights(self):
        return self.client.get(f"{self.url}/flights").json()["results"]

    def list_charges(self):
        return self.client.get("/api/v1/syndicate-charges").json()["results"]

    def get_statement(self, month="2027-01"):
        return self.client.get(f"{self.url}/statement", {"month": month}).json()
