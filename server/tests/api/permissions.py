"""The status that each role of `scenario` gets from each operation."""

ROLES = ["guest", "stranger", "pilot", "member", "admin", "operator", "moderator"]

# The columns are in the order of ROLES. The sign-in code and the refresh token are incorrect.
TABLE = """
401 200 200 200 200 200 200  GET /access-requests
401 200 200 200 200 200 200  POST /access-requests
401 200 200 200 200 200 200  GET /account
401 200 200 200 200 200 200  PUT /account
401 204 204 204 204 204 204  DELETE /account
200 200 200 200 200 200 200  GET /aircraft-types
200 200 200 200 200 200 200  POST /airfield-search/interpretation
200 200 200 200 200 200 200  POST /airfield-search/matches
200 200 200 200 200 200 200  GET /airfields
401 404 200 200 200 200 404  GET /airfields/{airfieldId}/inbound
401 404 200 200 200 200 404  GET /airfields/{airfieldId}/inbound/positions
404 404 200 200 200 200 404  GET /airfields/{airfieldId}/photo
401 200 200 200 200 200 200  GET /airfields/private
401 200 200 200 200 200 200  GET /alerts
401 204 204 204 204 204 204  POST /alerts/read
401 200 200 200 200 200 200  GET /alerts/settings
401 200 200 200 200 200 200  PATCH /alerts/settings
401 401 401 401 401 401 401  POST /auth/refresh
204 204 204 204 204 204 204  POST /auth/request-code
204 204 204 204 204 204 204  POST /auth/sign-out
400 400 400 400 400 400 400  POST /auth/verify
401 200 200 200 200 200 200  GET /book-outs
401 404 204 204 204 204 404  POST /book-outs
401 404 200 404 404 200 404  POST /book-outs/{bookOutId}/cancel
401 404 200 200 200 404 404  GET /bookings
401 404 201 201 201 404 404  POST /bookings
401 404 200 403 200 404 404  PUT /bookings/{bookingId}
401 404 204 403 204 404 404  DELETE /bookings/{bookingId}
401 200 200 200 200 200 200  GET /bookings/upcoming
401 200 200 200 200 200 200  GET /contributions
401 200 200 200 200 200 200  POST /contributions
401 404 204 404 404 404 404  DELETE /contributions/{contributionId}
200 200 200 200 200 200 200  GET /events
401 404 204 404 404 204 204  DELETE /events/{eventId}
200 200 200 200 200 200 200  GET /events/{eventId}/fly-in.ics
401 200 200 200 200 200 200  GET /fly-outs
401 404 201 201 201 201 404  POST /fly-outs
401 404 403 403 200 404 404  PUT /fly-outs/{flyOutId}
401 404 403 403 204 404 404  DELETE /fly-outs/{flyOutId}
401 404 200 200 200 404 404  PUT /fly-outs/{flyOutId}/aircraft
401 404 204 403 204 404 404  DELETE /fly-outs/{flyOutId}/members/{memberId}
401 404 200 200 200 404 404  GET /fly-outs/{flyOutId}/positions
401 403 200 200 200 200 403  POST /fly-outs/join
404 404 200 200 200 200 404  GET /fuel-prices/{airfieldId}
200 200 200 200 200 200 200  GET /hospitality
401 200 200 200 200 200 200  POST /installations
401 404 200 404 404 404 404  GET /installations/{pushToken}/alerts
401 200 200 200 200 200 200  GET /logbook/changes
401 200 200 200 200 200 200  POST /logbook/changes
401 404 200 404 404 404 404  GET /logbook/tracks/{trackId}
401 204 204 204 204 204 204  PUT /logbook/tracks/{trackId}
401 200 200 200 200 200 200  GET /my-airfields
401 200 200 200 200 200 200  PATCH /my-airfields
401 404 404 404 404 200 404  PUT /operator/access-requests/{requestId}
401 404 404 404 404 204 404  PATCH /operator/airfields/{airfieldId}
401 404 404 404 404 200 404  GET /operator/airfields/{airfieldId}/access-code
401 404 404 404 404 200 404  POST /operator/airfields/{airfieldId}/access-code
401 404 404 404 404 200 404  GET /operator/airfields/{airfieldId}/access-requests
401 404 404 404 404 204 404  POST /operator/airfields/{airfieldId}/book-outs
401 404 404 404 404 204 404  PUT /operator/airfields/{airfieldId}/notices/{noticeId}
401 404 404 404 404 204 404  DELETE /operator/airfields/{airfieldId}/notices/{noticeId}
401 404 404 404 404 204 404  PUT /operator/airfields/{airfieldId}/photo
401 404 404 404 404 204 404  DELETE /operator/airfields/{airfieldId}/photo
401 404 404 404 404 200 404  GET /operator/airfields/{airfieldId}/ppr
401 404 404 404 404 200 404  POST /operator/airfields/{airfieldId}/ppr
401 404 404 404 404 200 404  GET /operator/airfields/{airfieldId}/traffic
401 404 404 404 404 200 404  GET /operator/airfields/{airfieldId}/weather-station
401 404 404 404 404 200 404  POST /operator/airfields/{airfieldId}/weather-station
401 404 404 404 404 204 404  DELETE /operator/airfields/{airfieldId}/weather-station
401 404 404 404 404 200 404  GET /operator/ppr/{pprId}
401 404 404 404 404 200 404  PUT /operator/ppr/{pprId}/decision
401 404 404 404 404 204 404  PUT /operator/traffic/{movementId}
401 409 204 204 204 409 409  POST /positions
401 204 204 204 204 204 204  DELETE /positions
401 200 200 200 200 200 200  GET /ppr
401 404 200 200 200 200 404  POST /ppr
401 404 200 404 404 404 404  POST /ppr/{pprId}/cancel
401 403 403 403 403 403 200  GET /review-queue
401 403 403 403 403 403 204  POST /review-queue/{contributionId}/approve
401 403 403 403 403 403 204  POST /review-queue/{contributionId}/reject
401 426 426 426 426 426 426  GET /socket
401 200 200 200 200 200 200  GET /syndicate-charges
401 200 200 200 200 200 200  GET /syndicates
401 201 201 201 201 201 201  POST /syndicates
401 404 403 403 200 404 404  PUT /syndicates/{syndicateId}
401 404 200 200 200 404 404  GET /syndicates/{syndicateId}/flights
401 404 201 201 201 404 404  POST /syndicates/{syndicateId}/flights
401 404 200 200 200 404 404  GET /syndicates/{syndicateId}/flights/{flightId}
401 404 200 403 200 404 404  PUT /syndicates/{syndicateId}/flights/{flightId}
401 404 204 403 204 404 404  DELETE /syndicates/{syndicateId}/flights/{flightId}
401 404 403 403 204 404 404  POST /syndicates/{syndicateId}/invite-code
401 404 403 403 204 404 404  DELETE /syndicates/{syndicateId}/invite-code
401 404 403 403 204 404 404  PUT /syndicates/{syndicateId}/members/{memberId}
401 404 204 403 204 404 404  DELETE /syndicates/{syndicateId}/members/{memberId}
401 404 200 200 200 404 404  GET /syndicates/{syndicateId}/statement
401 200 200 200 200 200 200  POST /syndicates/join
404 404 200 200 200 200 404  GET /weather/{airfieldId}
"""

EXPECTED_STATUSES = {
    label: dict(zip(ROLES, map(int, statuses.split()), strict=True))
    for statuses, label in (row.split("  ") for row in TABLE.strip().splitlines())
}


def get_authorised_role(label):
    """Return the role with the lowest status for `label`, preferring the records' owner."""
    return min(["pilot", "admin", "operator", "moderator"], key=EXPECTED_STATUSES[label].get)
