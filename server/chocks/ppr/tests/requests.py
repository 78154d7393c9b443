def send_decision(client, ppr, status, message=""):
    body = {"status": status, "message": message}
    return client.put(f"/api/v1/operator/ppr/{ppr.id}/decision", body)


def send_cancellation(client, ppr):
    return client.post(f"/api/v1/ppr/{ppr.id}/cancel")


def get_outcome(response):
    """Return the PPR's status, or the code of the error."""
    return response.json()["status" if response.status_code == 200 else "code"]
