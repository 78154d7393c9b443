from uuid import uuid4

from tests.clients import create_client
from tests.factories import UserFactory

AIRCRAFT_TYPE = {"kind": "aircraftType", "name": "Sonex", "aircraftClass": "sep"}


def create_moderator_client():
    return create_client(UserFactory(is_moderator=True))


def post_proposal(contributor, proposal, **values):
    body = {"id": uuid4(), "proposal": proposal, "note": ""} | values
    return create_client(contributor).post("/api/v1/contributions", body)


def submit_proposal(contributor, proposal):
    """Return the ID of the new contribution."""
    return post_proposal(contributor, proposal).json()["id"]


def post_approval(contribution_id):
    return create_moderator_client().post(f"/api/v1/review-queue/{contribution_id}/approve")


def post_rejection(contribution_id, reason="Not confirmed"):
    url = f"/api/v1/review-queue/{contribution_id}/reject"
    return create_moderator_client().post(url, {"reason": reason})


def fetch_review_queue():
    return create_moderator_client().get("/api/v1/review-queue").json()["results"]


def fetch_contributions(contributor):
    return create_client(contributor).get("/api/v1/contributions").json()["results"]
