openapi: 3.1.0
info:
  title: Chocks API
  version: '1'
paths:
  /access-requests:
    get:
      operationId: accessRequestsList
      parameters:
      - name: limit
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      - name: offset
        required: false
        in: query
        description: The initial index from which to return the results.
        schema:
          type: integer
      tags:
      - access-requests
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedPilotAccessRequestList'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: accessRequestsCreate
      tags:
      - access-requests
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AccessRequestInput'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PilotAccessRequest'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /account:
    get:
      operationId: accountRetrieve
      tags:
      - account
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Profile'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    put:
      operationId: accountUpdate
      tags:
      - account
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ProfileInput'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Profile'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: accountDestroy
      tags:
      - account
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /aircraft-types:
    get:
      operationId: aircraftTypesList
      description: Ignores the Authorization header, so an expired token cannot fail
        the request.
      parameters:
      - name: limit
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      - name: offset
        required: false
        in: query
        description: The initial index from which to return the results.
        schema:
          type: integer
      tags:
      - aircraft-types
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedAircraftTypeList'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /airfield-search/interpretation:
    post:
      operationId: airfieldSearchInterpretationCreate
      tags:
      - airfield-search
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/Description'
        required: true
      security:
      - jwtAuth: []
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Interpretation'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /airfield-search/matches:
    post:
      operationId: airfieldSearchMatchesCreate
      tags:
      - airfield-search
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AirfieldSearch'
        required: true
      security:
      - jwtAuth: []
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AirfieldMatches'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /airfields:
    get:
      operationId: airfieldsRetrieve
      description: Ignores the Authorization header, so an expired token cannot fail
        the request.
      parameters:
      - in: query
        name: sinceVersion
        schema:
          type: integer
          minimum: 0
          default: 0
      tags:
      - airfields
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/GuideChanges'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /airfields/{airfieldId}/inbound:
    get:
      operationId: airfieldsInboundRetrieve
      parameters:
      - in: path
        name: airfieldId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - airfields
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/InboundSchedule'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /airfields/{airfieldId}/inbound/positions:
    get:
      operationId: airfieldsInboundPositionsList
      parameters:
      - in: path
        name: airfieldId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - airfields
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Position'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /airfields/{airfieldId}/photo:
    get:
      operationId: airfieldsPhotoRetrieve
      parameters:
      - in: path
        name: airfieldId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - airfields
      security:
      - jwtAuth: []
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AirfieldPhoto'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /airfields/private:
    get:
      operationId: airfieldsPrivateRetrieve
      parameters:
      - in: query
        name: digest
        schema:
          type: string
          default: ''
          maxLength: 64
      tags:
      - airfields
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PrivateGuide'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /alerts:
    get:
      operationId: alertsList
      parameters:
      - name: limit
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      - name: offset
        required: false
        in: query
        description: The initial index from which to return the results.
        schema:
          type: integer
      tags:
      - alerts
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedAlertList'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /alerts/read:
    post:
      operationId: alertsReadCreate
      tags:
      - alerts
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ReadAlerts'
        required: true
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /alerts/settings:
    get:
      operationId: alertsSettingsRetrieve
      tags:
      - alerts
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AlertSettings'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    patch:
      operationId: alertsSettingsPartialUpdate
      tags:
      - alerts
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedAlertSettings'
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AlertSettings'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /auth/refresh:
    post:
      operationId: authRefreshCreate
      description: Ignores the Authorization header, so an expired token cannot fail
        the request.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RefreshToken'
        required: true
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AccessToken'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /auth/request-code:
    post:
      operationId: authRequestCodeCreate
      description: Ignores the Authorization header, so an expired token cannot fail
        the request.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CodeRequest'
        required: true
      security:
      - {}
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /auth/sign-out:
    post:
      operationId: authSignOutCreate
      description: Ignores the Authorization header, so an expired token cannot fail
        the request.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RefreshToken'
        required: true
      security:
      - {}
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /auth/verify:
    post:
      operationId: authVerifyCreate
      description: Ignores the Authorization header, so an expired token cannot fail
        the request.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CodeVerification'
        required: true
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Session'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /book-outs:
    get:
      operationId: bookOutsList
      description: The pilot's book-outs from today onwards, soonest first.
      parameters:
      - name: limit
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      - name: offset
        required: false
        in: query
        description: The initial index from which to return the results.
        schema:
          type: integer
      tags:
      - book-outs
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedBookOutList'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: bookOutsCreate
      description: The pilot's book-outs from today onwards, soonest first.
      tags:
      - book-outs
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/BookOutInput'
        required: true
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /book-outs/{bookOutId}/cancel:
    post:
      operationId: bookOutsCancelCreate
      description: Cancel a book-out, as its pilot or as an operator of its airfield.
      parameters:
      - in: path
        name: bookOutId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - book-outs
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/BookOut'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /bookings:
    get:
      operationId: bookingsList
      parameters:
      - in: query
        name: endsAt
        schema:
          type: string
          format: date-time
        required: true
      - name: limit
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      - name: offset
        required: false
        in: query
        description: The initial index from which to return the results.
        schema:
          type: integer
      - in: query
        name: startsAt
        schema:
          type: string
          format: date-time
        required: true
      - in: query
        name: syndicateId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - bookings
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedBookingList'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: bookingsCreate
      tags:
      - bookings
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewBooking'
        required: true
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Booking'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /bookings/{bookingId}:
    put:
      operationId: bookingsUpdate
      parameters:
      - in: path
        name: bookingId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - bookings
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/BookingInput'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Booking'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: bookingsDestroy
      parameters:
      - in: path
        name: bookingId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - bookings
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /bookings/upcoming:
    get:
      operationId: bookingsUpcomingList
      parameters:
      - name: limit
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      - name: offset
        required: false
        in: query
        description: The initial index from which to return the results.
        schema:
          type: integer
      tags:
      - bookings
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedBookingList'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /contributions:
    get:
      operationId: contributionsList
      parameters:
      - name: limit
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      - name: offset
        required: false
        in: query
        description: The initial index from which to return the results.
        schema:
          type: integer
      tags:
      - contributions
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedContributionList'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: contributionsCreate
      tags:
      - contributions
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ContributionInput'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Contribution'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /contributions/{contributionId}:
    delete:
      operationId: contributionsDestroy
      parameters:
      - in: path
        name: contributionId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - contributions
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /events:
    get:
      operationId: eventsList
      description: Ignores the Authorization header, so an expired token cannot fail
        the request.
      parameters:
      - name: limit
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      - name: offset
        required: false
        in: query
        description: The initial index from which to return the results.
        schema:
          type: integer
      tags:
      - events
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedEventList'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /events/{eventId}:
    delete:
      operationId: eventsDestroy
      parameters:
      - in: path
        name: eventId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - events
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /events/{eventId}/fly-in.ics:
    get:
      operationId: eventsFlyIn.icsRetrieve
      description: Ignores the Authorization header, so an expired token cannot fail
        the request.
      parameters:
      - in: path
        name: eventId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - events
      security:
      - {}
      responses:
        '200':
          content:
            text/calendar:
              schema:
                type: string
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /fly-outs:
    get:
      operationId: flyOutsList
      tags:
      - fly-outs
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/FlyOut'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: flyOutsCreate
      tags:
      - fly-outs
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewFlyOut'
        required: true
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/FlyOut'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /fly-outs/{flyOutId}:
    put:
      operationId: flyOutsUpdate
      parameters:
      - in: path
        name: flyOutId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - fly-outs
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/FlyOutDetails'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/FlyOut'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: flyOutsDestroy
      parameters:
      - in: path
        name: flyOutId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - fly-outs
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /fly-outs/{flyOutId}/aircraft:
    put:
      operationId: flyOutsAircraftUpdate
      parameters:
      - in: path
        name: flyOutId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - fly-outs
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/FlyOutAircraft'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/FlyOut'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /fly-outs/{flyOutId}/members/{memberId}:
    delete:
      operationId: flyOutsMembersDestroy
      parameters:
      - in: path
        name: flyOutId
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: memberId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - fly-outs
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /fly-outs/{flyOutId}/positions:
    get:
      operationId: flyOutsPositionsList
      parameters:
      - in: path
        name: flyOutId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - fly-outs
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Position'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /fly-outs/join:
    post:
      operationId: flyOutsJoinCreate
      tags:
      - fly-outs
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/FlyOutJoin'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/FlyOut'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /fuel-prices/{airfieldId}:
    get:
      operationId: fuelPricesRetrieve
      parameters:
      - in: path
        name: airfieldId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - fuel-prices
      security:
      - jwtAuth: []
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/NearbyFuel'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /hospitality:
    get:
      operationId: hospitalityRetrieve
      description: Omits alike an airfield that is absent, hidden from the user or
        without venues.
      parameters:
      - in: query
        name: airfieldIds
        schema:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 30
          minItems: 1
        required: true
      - in: query
        name: venueLimit
        schema:
          type: integer
          maximum: 30
          minimum: 1
          default: 30
      tags:
      - hospitality
      security:
      - jwtAuth: []
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Hospitality'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /installations:
    post:
      operationId: installationsCreate
      description: Register a phone for alerts. Idempotent.
      tags:
      - installations
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/InstallationInput'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PushToken'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /installations/{pushToken}/alerts:
    get:
      operationId: installationsAlertsList
      description: The unread alerts that were created after the phone registered.
      parameters:
      - name: limit
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      - name: offset
        required: false
        in: query
        description: The initial index from which to return the results.
        schema:
          type: integer
      - in: path
        name: pushToken
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - installations
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedAlertList'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /logbook/changes:
    get:
      operationId: logbookChangesRetrieve
      parameters:
      - in: query
        name: sinceRevision
        schema:
          type: integer
          minimum: 0
        required: true
      tags:
      - logbook
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PullResult'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: logbookChangesCreate
      tags:
      - logbook
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/Push'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PushResult'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /logbook/tracks/{trackId}:
    get:
      operationId: logbookTracksRetrieve
      parameters:
      - in: path
        name: trackId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - logbook
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Track'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    put:
      operationId: logbookTracksUpdate
      parameters:
      - in: path
        name: trackId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - logbook
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/Track'
        required: true
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /my-airfields:
    get:
      operationId: myAirfieldsRetrieve
      tags:
      - my-airfields
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MyAirfields'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    patch:
      operationId: myAirfieldsPartialUpdate
      tags:
      - my-airfields
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedMyAirfieldChanges'
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MyAirfields'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /operator/access-requests/{requestId}:
    put:
      operationId: operatorAccessRequestsUpdate
      parameters:
      - in: path
        name: requestId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - operator
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AccessDecision'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/OperatorAccessRequest'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /operator/airfields/{airfieldId}:
    patch:
      operationId: operatorAirfieldsPartialUpdate
      parameters:
      - in: path
        name: airfieldId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - operator
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedOperatorEdit'
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /operator/airfields/{airfieldId}/access-code:
    get:
      operationId: operatorAirfieldsAccessCodeRetrieve
      parameters:
      - in: path
        name: airfieldId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - operator
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AccessCode'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: operatorAirfieldsAccessCodeCreate
      description: Replace the code. Existing requests and approvals are unaffected.
      parameters:
      - in: path
        name: airfieldId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - operator
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AccessCode'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /operator/airfields/{airfieldId}/access-requests:
    get:
      operationId: operatorAirfieldsAccessRequestsList
      parameters:
      - in: path
        name: airfieldId
        schema:
          type: string
          format: uuid
        required: true
      - name: limit
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      - name: offset
        required: false
        in: query
        description: The initial index from which to return the results.
        schema:
          type: integer
      tags:
      - operator
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedOperatorAccessRequestList'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /operator/airfields/{airfieldId}/book-outs:
    post:
      operationId: operatorAirfieldsBookOutsCreate
      parameters:
      - in: path
        name: airfieldId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - operator
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PhonedBookOut'
        required: true
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /operator/airfields/{airfieldId}/notices/{noticeId}:
    put:
      operationId: operatorAirfieldsNoticesUpdate
      parameters:
      - in: path
        name: airfieldId
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: noticeId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - operator
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NoticeInput'
        required: true
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: operatorAirfieldsNoticesDestroy
      parameters:
      - in: path
        name: airfieldId
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: noticeId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - operator
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /operator/airfields/{airfieldId}/photo:
    put:
      operationId: operatorAirfieldsPhotoUpdate
      parameters:
      - in: path
        name: airfieldId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - operator
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/PhotoUpload'
        required: true
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: operatorAirfieldsPhotoDestroy
      parameters:
      - in: path
        name: airfieldId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - operator
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /operator/airfields/{airfieldId}/ppr:
    get:
      operationId: operatorAirfieldsPprList
      description: The airfield's PPRs from today onwards, soonest first.
      parameters:
      - in: path
        name: airfieldId
        schema:
          type: string
          format: uuid
        required: true
      - name: limit
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      - name: offset
        required: false
        in: query
        description: The initial index from which to return the results.
        schema:
          type: integer
      tags:
      - operator
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedPprList'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: operatorAirfieldsPprCreate
      description: Record a confirmed PPR for a pilot who phoned.
      parameters:
      - in: path
        name: airfieldId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - operator
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PhonedPpr'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Ppr'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /operator/airfields/{airfieldId}/traffic:
    get:
      operationId: operatorAirfieldsTrafficRetrieve
      parameters:
      - in: path
        name: airfieldId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - operator
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Traffic'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /operator/airfields/{airfieldId}/weather-station:
    get:
      operationId: operatorAirfieldsWeatherStationRetrieve
      parameters:
      - in: path
        name: airfieldId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - operator
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StationStatus'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: operatorAirfieldsWeatherStationCreate
      description: Issue a key and revoke the previous one. The key cannot be read
        again.
      parameters:
      - in: path
        name: airfieldId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - operator
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StationKey'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: operatorAirfieldsWeatherStationDestroy
      parameters:
      - in: path
        name: airfieldId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - operator
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /operator/ppr/{pprId}:
    get:
      operationId: operatorPprRetrieve
      parameters:
      - in: path
        name: pprId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - operator
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Ppr'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /operator/ppr/{pprId}/decision:
    put:
      operationId: operatorPprDecisionUpdate
      parameters:
      - in: path
        name: pprId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - operator
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PprDecision'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Ppr'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /operator/traffic/{movementId}:
    put:
      operationId: operatorTrafficUpdate
      parameters:
      - in: path
        name: movementId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - operator
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/TrafficCompletion'
        required: true
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /positions:
    post:
      operationId: positionsCreate
      description: Share a fix. One that is no newer than the stored position is accepted
        and ignored.
      tags:
      - positions
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PositionInput'
        required: true
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: positionsDestroy
      tags:
      - positions
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /ppr:
    get:
      operationId: pprList
      parameters:
      - name: limit
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      - name: offset
        required: false
        in: query
        description: The initial index from which to return the results.
        schema:
          type: integer
      tags:
      - ppr
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedPprList'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: pprCreate
      tags:
      - ppr
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PprInput'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Ppr'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /ppr/{pprId}/cancel:
    post:
      operationId: pprCancelCreate
      parameters:
      - in: path
        name: pprId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - ppr
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Ppr'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /review-queue:
    get:
      operationId: reviewQueueList
      parameters:
      - name: limit
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      - name: offset
        required: false
        in: query
        description: The initial index from which to return the results.
        schema:
          type: integer
      tags:
      - review-queue
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedReviewItemList'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /review-queue/{contributionId}/approve:
    post:
      operationId: reviewQueueApproveCreate
      parameters:
      - in: path
        name: contributionId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - review-queue
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /review-queue/{contributionId}/reject:
    post:
      operationId: reviewQueueRejectCreate
      parameters:
      - in: path
        name: contributionId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - review-queue
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ContributionRejection'
        required: true
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /socket:
    get:
      operationId: socketRetrieve
      description: |-
        Open the user's WebSocket.

        Instead of a header, the client sends one AccessToken message. It then receives SocketEvent
        messages. Close code 4401 means that the token is missing, invalid or expired.
      tags:
      - socket
      security:
      - jwtAuth: []
      responses:
        '101':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SocketEvent'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /syndicate-charges:
    get:
      operationId: syndicateChargesList
      description: List the user's own charges, including those from syndicates that
        they have left.
      parameters:
      - name: limit
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      - name: offset
        required: false
        in: query
        description: The initial index from which to return the results.
        schema:
          type: integer
      tags:
      - syndicate-charges
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedSyndicateChargeList'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /syndicates:
    get:
      operationId: syndicatesList
      tags:
      - syndicates
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Syndicate'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: syndicatesCreate
      tags:
      - syndicates
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewSyndicate'
        required: true
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Syndicate'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /syndicates/{syndicateId}:
    put:
      operationId: syndicatesUpdate
      parameters:
      - in: path
        name: syndicateId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - syndicates
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SyndicateSettings'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Syndicate'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /syndicates/{syndicateId}/flights:
    get:
      operationId: syndicatesFlightsList
      parameters:
      - name: limit
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      - name: offset
        required: false
        in: query
        description: The initial index from which to return the results.
        schema:
          type: integer
      - in: path
        name: syndicateId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - syndicates
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedSyndicateFlightList'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: syndicatesFlightsCreate
      parameters:
      - in: path
        name: syndicateId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - syndicates
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewSyndicateFlight'
        required: true
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SyndicateCharge'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /syndicates/{syndicateId}/flights/{flightId}:
    get:
      operationId: syndicatesFlightsRetrieve
      parameters:
      - in: path
        name: flightId
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: syndicateId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - syndicates
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SyndicateFlight'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    put:
      operationId: syndicatesFlightsUpdate
      parameters:
      - in: path
        name: flightId
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: syndicateId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - syndicates
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SyndicateFlightInput'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SyndicateCharge'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: syndicatesFlightsDestroy
      description: Mark the flight as void.
      parameters:
      - in: path
        name: flightId
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: syndicateId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - syndicates
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /syndicates/{syndicateId}/invite-code:
    post:
      operationId: syndicatesInviteCodeCreate
      parameters:
      - in: path
        name: syndicateId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - syndicates
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: syndicatesInviteCodeDestroy
      parameters:
      - in: path
        name: syndicateId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - syndicates
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /syndicates/{syndicateId}/members/{memberId}:
    put:
      operationId: syndicatesMembersUpdate
      parameters:
      - in: path
        name: memberId
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: syndicateId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - syndicates
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SyndicateRole'
        required: true
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: syndicatesMembersDestroy
      parameters:
      - in: path
        name: memberId
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: syndicateId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - syndicates
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /syndicates/{syndicateId}/statement:
    get:
      operationId: syndicatesStatementRetrieve
      parameters:
      - in: query
        name: month
        schema:
          type: string
          pattern: ^(19|20)[0-9]{2}-(0[1-9]|1[0-2])$
          minLength: 1
        required: true
      - in: path
        name: syndicateId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - syndicates
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Statement'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /syndicates/join:
    post:
      operationId: syndicatesJoinCreate
      tags:
      - syndicates
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/InviteCode'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Syndicate'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /weather/{airfieldId}:
    get:
      operationId: weatherRetrieve
      parameters:
      - in: path
        name: airfieldId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - weather
      security:
      - jwtAuth: []
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/WeatherSnapshot'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
components:
  schemas:
    AcceptedChange:
      type: object
      properties:
        id:
          type: string
          format: uuid
        revision:
          type: integer
      required:
      - id
      - revision
    AccessCode:
      type: object
      properties:
        accessCode:
          type: string
          maxLength: 20
      required:
      - accessCode
    AccessDecision:
      type: object
      properties:
        status:
          enum:
          - approved
          - revoked
          type: string
          x-spec-enum-id: aec989ff9c84a13a
      required:
      - status
    AccessRequestInput:
      type: object
      properties:
        accessCode:
          type: string
          maxLength: 20
        message:
          type: string
          default: ''
          maxLength: 300
      required:
      - accessCode
    AccessToken:
      type: object
      properties:
        accessToken:
          type: string
      required:
      - accessToken
    Aircraft:
      type: object
      properties:
        id:
          type: string
          format: uuid
        registration:
          type: string
          maxLength: 20
        aircraftType:
          type: string
          maxLength: 60
        aircraftClass:
          enum:
          - sep
          - sepSea
          - mep
          - tmg
          - microlightThreeAxis
          - microlightFlexwing
          - simulator
          - other
          - null
          type:
          - string
          - 'null'
          x-spec-enum-id: 7dc064e8d16da390
        hourlyRateGbp:
          type:
          - string
          - 'null'
          format: decimal
          pattern: ^-?\d{0,7}(?:\.\d{0,2})?$
        rateBasis:
          enum:
          - block
          - airborne
          - tacho
          - hobbs
          type: string
          x-spec-enum-id: 16f7ed195e18d021
      required:
      - aircraftClass
      - aircraftType
      - hourlyRateGbp
      - id
      - rateBasis
      - registration
    AircraftType:
      type: object
      properties:
        name:
          type: string
          readOnly: true
        aircraftClass:
          enum:
          - sep
          - sepSea
          - mep
          - tmg
          - microlightThreeAxis
          - microlightFlexwing
          - simulator
          - other
          type: string
          x-spec-enum-id: 7dc064e8d16da390
          readOnly: true
      required:
      - aircraftClass
      - name
    AircraftTypeProposal:
      type: object
      properties:
        kind:
          enum:
          - aircraftType
          type: string
          x-spec-enum-id: bdda86178b16f2c0
        name:
          type: string
          maxLength: 60
        aircraftClass:
          enum:
          - sep
          - sepSea
          - mep
          - tmg
          - microlightThreeAxis
          - microlightFlexwing
          - simulator
          - other
          type: string
          x-spec-enum-id: fc91c316e9d829ea
      required:
      - aircraftClass
      - kind
      - name
    Airfield:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        name:
          type: string
          readOnly: true
        icao:
          type:
          - string
          - 'null'
          readOnly: true
        town:
          type:
          - string
          - 'null'
          readOnly: true
        latitude:
          type: number
          format: double
          readOnly: true
        longitude:
          type: number
          format: double
          readOnly: true
        elevationFt:
          type:
          - integer
          - 'null'
          readOnly: true
        runways:
          type: array
          items:
            $ref: '#/components/schemas/Runway'
        frequencies:
          type: array
          items:
            $ref: '#/components/schemas/Frequency'
        overheadJoin:
          enum:
          - allowed
          - prohibited
          - null
          type:
          - string
          - 'null'
          x-spec-enum-id: 6908ed3896206f06
          readOnly: true
        overheadHeightFt:
          type:
          - integer
          - 'null'
          readOnly: true
          description: On QFE.
        circuitNotes:
          type:
          - string
          - 'null'
          readOnly: true
        briefing:
          type:
          - string
          - 'null'
          readOnly: true
        openingHours:
          type:
          - string
          - 'null'
          readOnly: true
        landingFeeGbp:
          type:
          - string
          - 'null'
          format: decimal
          pattern: ^-?\d{0,4}(?:\.\d{0,2})?$
          readOnly: true
        feeNotes:
          type:
          - string
          - 'null'
          readOnly: true
        fuels:
          type: array
          items:
            enum:
            - avgas
            - ul91
            - mogas
            - jetA1
            type: string
            x-spec-enum-id: 78e7193a4c5f4927
          readOnly: true
        facilities:
          type: array
          items:
            enum:
            - cafe
            - toilets
            - wifi
            - hangarage
            - maintenance
            - training
            - lighting
            - customs
            - camping
            - accommodation
            - carHire
            - bikeHire
            type: string
            x-spec-enum-id: 00bbb0643f43a5fd
          readOnly: true
        isPprRequired:
          type:
          - boolean
          - 'null'
          readOnly: true
        pprNotes:
          type:
          - string
          - 'null'
          readOnly: true
        pprFormUrlTemplate:
          type:
          - string
          - 'null'
          readOnly: true
        phone:
          type:
          - string
          - 'null'
          readOnly: true
        email:
          type:
          - string
          - 'null'
          format: email
          readOnly: true
        websiteUrl:
          type:
          - string
          - 'null'
          format: uri
          readOnly: true
        webcamUrl:
          type:
          - string
          - 'null'
          format: uri
          readOnly: true
        searchKeywords:
          type: array
          items:
            type: string
            maxLength: 100
          readOnly: true
        autoAcceptsPpr:
          type: boolean
          readOnly: true
        isPrivate:
          type: boolean
          readOnly: true
        hasOperator:
          type: boolean
          readOnly: true
        notices:
          type: array
          items:
            $ref: '#/components/schemas/Notice'
        sources:
          type: array
          items:
            $ref: '#/components/schemas/AirfieldSource'
      required:
      - autoAcceptsPpr
      - briefing
      - circuitNotes
      - elevationFt
      - email
      - facilities
      - feeNotes
      - frequencies
      - fuels
      - hasOperator
      - icao
      - id
      - isPprRequired
      - isPrivate
      - landingFeeGbp
      - latitude
      - longitude
      - name
      - notices
      - openingHours
      - overheadHeightFt
      - overheadJoin
      - phone
      - pprFormUrlTemplate
      - pprNotes
      - runways
      - searchKeywords
      - sources
      - town
      - webcamUrl
      - websiteUrl
    AirfieldDetails:
      type: object
      description: The fields that any pilot may correct. An absent field is left
        unchanged.
      properties:
        name:
          type: string
          maxLength: 100
        icao:
          type:
          - string
          - 'null'
          pattern: ^[A-Z]{4}$
        town:
          type:
          - string
          - 'null'
          maxLength: 100
        latitude:
          type: number
          format: double
          maximum: 61
          minimum: 49
        longitude:
          type: number
          format: double
          maximum: 2
          minimum: -11
        elevationFt:
          type:
          - integer
          - 'null'
          maximum: 4500
          minimum: -50
        runways:
          type: array
          items:
            $ref: '#/components/schemas/RunwayInput'
        frequencies:
          type: array
          items:
            $ref: '#/components/schemas/FrequencyInput'
        overheadJoin:
          enum:
          - allowed
          - prohibited
          - null
          type:
          - string
          - 'null'
          x-spec-enum-id: 6908ed3896206f06
        overheadHeightFt:
          type:
          - integer
          - 'null'
          maximum: 5000
          minimum: 500
          description: On QFE.
        circuitNotes:
          type:
          - string
          - 'null'
          maxLength: 500
        briefing:
          type:
          - string
          - 'null'
          maxLength: 2000
        openingHours:
          type:
          - string
          - 'null'
          maxLength: 200
        landingFeeGbp:
          type:
          - string
          - 'null'
          format: decimal
          pattern: ^-?\d{0,4}(?:\.\d{0,2})?$
        feeNotes:
          type:
          - string
          - 'null'
          maxLength: 300
        fuels:
          type: array
          items:
            enum:
            - avgas
            - ul91
            - mogas
            - jetA1
            type: string
            x-spec-enum-id: 78e7193a4c5f4927
          maxItems: 4
        facilities:
          type: array
          items:
            enum:
            - cafe
            - toilets
            - wifi
            - hangarage
            - maintenance
            - training
            - lighting
            - customs
            - camping
            - accommodation
            - carHire
            - bikeHire
            type: string
            x-spec-enum-id: 00bbb0643f43a5fd
          maxItems: 12
        isPprRequired:
          type:
          - boolean
          - 'null'
        pprNotes:
          type:
          - string
          - 'null'
          maxLength: 300
        pprFormUrlTemplate:
          type:
          - string
          - 'null'
          maxLength: 500
        phone:
          type:
          - string
          - 'null'
          pattern: ^\+?[0-9 ()-]{7,29}$
        email:
          type:
          - string
          - 'null'
          format: email
          maxLength: 254
        websiteUrl:
          type:
          - string
          - 'null'
          maxLength: 200
        webcamUrl:
          type:
          - string
          - 'null'
          maxLength: 200
    AirfieldMatches:
      type: object
      properties:
        airfieldIds:
          type: array
          items:
            type: string
            format: uuid
          description: Nearest first, or by name without an origin.
      required:
      - airfieldIds
    AirfieldPhoto:
      type: object
      properties:
        url:
          type:
          - string
          - 'null'
          format: uri
          description: The URL can expire.
      required:
      - url
    AirfieldProposal:
      type: object
      properties:
        kind:
          enum:
          - airfield
          type: string
          x-spec-enum-id: 863cf65c4e2d96a4
        details:
          $ref: '#/components/schemas/NewAirfield'
      required:
      - details
      - kind
    AirfieldSearch:
      type: object
      properties:
        filters:
          $ref: '#/components/schemas/SearchFilters'
        origin:
          oneOf:
          - $ref: '#/components/schemas/Coordinates'
          - type: 'null'
      required:
      - filters
      - origin
    AirfieldSource:
      type: object
      properties:
        name:
          enum:
          - ourairports
          - openaip
          - operator
          - moderator
          - sample
          type: string
          x-spec-enum-id: 52248b4fd38ed8c2
          readOnly: true
        updatedOn:
          type: string
          format: date
          readOnly: true
      required:
      - name
      - updatedOn
    AirfieldVenues:
      type: object
      properties:
        airfieldId:
          type: string
          format: uuid
        venueCount:
          type: integer
        venues:
          type: array
          items:
            $ref: '#/components/schemas/Venue'
          description: Nearest first, up to venueLimit.
      required:
      - airfieldId
      - venueCount
      - venues
    Alert:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        type:
          enum:
          - ppr
          - events
          - groups
          type: string
          x-spec-enum-id: 03d45d500efa5255
          readOnly: true
        title:
          type: string
          readOnly: true
        body:
          type: string
          readOnly: true
        targetKind:
          enum:
          - ppr
          - operatorPpr
          - bookOut
          - event
          - syndicate
          - flyOut
          type: string
          x-spec-enum-id: f471c47b17364779
          readOnly: true
        targetId:
          type: string
          format: uuid
          readOnly: true
        targetDate:
          type:
          - string
          - 'null'
          format: date
          readOnly: true
          description: The day of a syndicate's booking.
        isRead:
          type: boolean
          readOnly: true
        createdAt:
          type: string
          format: date-time
          readOnly: true
      required:
      - body
      - createdAt
      - id
      - isRead
      - targetDate
      - targetId
      - targetKind
      - title
      - type
    AlertSettings:
      type: object
      properties:
        ppr:
          type: boolean
        events:
          type: boolean
        groups:
          type: boolean
      required:
      - events
      - groups
      - ppr
    AlertsChangedEvent:
      type: object
      description: The user may have a new alert.
      properties:
        type:
          enum:
          - alertsChanged
          type: string
          x-spec-enum-id: 9fa47a978e58acf8
          readOnly: true
          default: alertsChanged
      required:
      - type
    AmountChange:
      type: object
      properties:
        fromDate:
          type: string
          format: date
        amountGbp:
          type: string
          format: decimal
          pattern: ^-?\d{0,7}(?:\.\d{0,2})?$
      required:
      - amountGbp
      - fromDate
    Arrival:
      type: object
      properties:
        id:
          type: string
          format: uuid
        eta:
          type: string
          format: date-time
        landedAt:
          type:
          - string
          - 'null'
          format: date-time
        aircraftType:
          type: string
        isOwn:
          type: boolean
        registration:
          type:
          - string
          - 'null'
          description: Null for an observer.
        details:
          oneOf:
          - $ref: '#/components/schemas/Movement'
          - type: 'null'
          description: Null except for an operator.
      required:
      - aircraftType
      - details
      - eta
      - id
      - isOwn
      - landedAt
      - registration
    BookOut:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        source:
          enum:
          - app
          - website
          - phone
          type: string
          x-spec-enum-id: 8f60971a6ce802ab
          readOnly: true
        pilotName:
          type: string
          readOnly: true
        phone:
          type: string
          readOnly: true
        email:
          type: string
          readOnly: true
        registration:
          type: string
          readOnly: true
        aircraftType:
          type: string
          readOnly: true
        personsOnBoard:
          type: integer
          readOnly: true
        notes:
          type: string
          readOnly: true
        createdAt:
          type: string
          format: date-time
          readOnly: true
        etd:
          type: string
          format: date-time
          readOnly: true
        destination:
          type: string
          readOnly: true
        enduranceMinutes:
          type:
          - integer
          - 'null'
          readOnly: true
        isCancelled:
          type: boolean
          readOnly: true
        departedAt:
          type:
          - string
          - 'null'
          format: date-time
          readOnly: true
        airfield:
          $ref: '#/components/schemas/PprAirfield'
      required:
      - aircraftType
      - airfield
      - createdAt
      - departedAt
      - destination
      - email
      - enduranceMinutes
      - etd
      - id
      - isCancelled
      - notes
      - personsOnBoard
      - phone
      - pilotName
      - registration
      - source
    BookOutInput:
      type: object
      properties:
        id:
          type: string
          format: uuid
          description: Generated by the client, and reused for a retry.
        replacesId:
          type: string
          format: uuid
          description: The id that got `already_sent`. The record that it conflicts
            with is cancelled.
        pilotName:
          type: string
          maxLength: 100
        phone:
          type: string
          pattern: ^\+?[0-9 ()-]{7,29}$
        registration:
          type: string
          maxLength: 20
        aircraftType:
          type: string
          maxLength: 60
        personsOnBoard:
          type: integer
          maximum: 9
          minimum: 1
        notes:
          type: string
          maxLength: 500
        etd:
          type: string
          format: date-time
        destination:
          type: string
          maxLength: 100
        enduranceMinutes:
          type: integer
          maximum: 1440
          minimum: 1
        airfieldId:
          type: string
          format: uuid
      required:
      - aircraftType
      - airfieldId
      - destination
      - enduranceMinutes
      - etd
      - id
      - notes
      - personsOnBoard
      - phone
      - pilotName
      - registration
    Booking:
      type: object
      properties:
        startsAt:
          type: string
          format: date-time
        endsAt:
          type: string
          format: date-time
        note:
          type: string
          maxLength: 200
        id:
          type: string
          format: uuid
        syndicateId:
          type: string
          format: uuid
        kind:
          enum:
          - flight
          - maintenance
          type: string
          x-spec-enum-id: 57343843ec5cb3ed
        registration:
          type: string
        member:
          oneOf:
          - $ref: '#/components/schemas/SyndicatePerson'
          - type: 'null'
      required:
      - endsAt
      - id
      - kind
      - member
      - note
      - registration
      - startsAt
      - syndicateId
    BookingInput:
      type: object
      properties:
        startsAt:
          type: string
          format: date-time
        endsAt:
          type: string
          format: date-time
        note:
          type: string
          maxLength: 200
      required:
      - endsAt
      - note
      - startsAt
    BroughtForward:
      type: object
      properties:
        id:
          type: string
          format: uuid
        asAtDate:
          type: string
          format: date
        aircraftClass:
          enum:
          - sep
          - sepSea
          - mep
          - tmg
          - microlightThreeAxis
          - microlightFlexwing
          - simulator
          - other
          - null
          type:
          - string
          - 'null'
          x-spec-enum-id: 7dc064e8d16da390
        p1Minutes:
          type: integer
          maximum: 2147483647
          minimum: 0
        p2Minutes:
          type: integer
          maximum: 2147483647
          minimum: 0
        dualMinutes:
          type: integer
          maximum: 2147483647
          minimum: 0
        instructorMinutes:
          type: integer
          maximum: 2147483647
          minimum: 0
        nightMinutes:
          type: integer
          maximum: 2147483647
          minimum: 0
        ifrMinutes:
          type: integer
          maximum: 2147483647
          minimum: 0
        instrumentMinutes:
          type: integer
          maximum: 2147483647
          minimum: 0
        dayLandingCount:
          type: integer
          maximum: 2147483647
          minimum: 0
        nightLandingCount:
          type: integer
          maximum: 2147483647
          minimum: 0
      required:
      - aircraftClass
      - asAtDate
      - dayLandingCount
      - dualMinutes
      - id
      - ifrMinutes
      - instructorMinutes
      - instrumentMinutes
      - nightLandingCount
      - nightMinutes
      - p1Minutes
      - p2Minutes
    CloudLayer:
      type: object
      properties:
        cover:
          enum:
          - FEW
          - SCT
          - BKN
          - OVC
          - VV
          type: string
          x-spec-enum-id: d2f7b70919cfd0de
        baseFt:
          type:
          - integer
          - 'null'
          description: Above the aerodrome.
        convectiveType:
          enum:
          - CB
          - TCU
          - null
          type:
          - string
          - 'null'
          x-spec-enum-id: a50c8a8e352b7d52
      required:
      - baseFt
      - convectiveType
      - cover
    CloudLevel:
      type: object
      properties:
        heightFt:
          type: integer
          description: Above ground.
        coverPercent:
          type: integer
      required:
      - coverPercent
      - heightFt
    CodeRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          maxLength: 254
      required:
      - email
    CodeVerification:
      type: object
      properties:
        email:
          type: string
          format: email
          maxLength: 254
        code:
          type: string
          pattern: ^[0-9]{6}$
      required:
      - code
      - email
    Conditions:
      type: object
      properties:
        wind:
          oneOf:
          - $ref: '#/components/schemas/Wind'
          - type: 'null'
        qnhHpa:
          type:
          - number
          - 'null'
          format: double
        visibilityM:
          type:
          - integer
          - 'null'
        cloudBaseFt:
          type:
          - integer
          - 'null'
          description: Above ground.
        isClearOfLowCloud:
          type: boolean
          description: If false, a null cloudBaseFt is unknown.
        temperatureC:
          type:
          - number
          - 'null'
          format: double
        dewPointC:
          type:
          - number
          - 'null'
          format: double
      required:
      - cloudBaseFt
      - dewPointC
      - isClearOfLowCloud
      - qnhHpa
      - temperatureC
      - visibilityM
      - wind
    Contribution:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        note:
          type: string
          readOnly: true
          description: For the moderator.
        airfieldName:
          type: string
          readOnly: true
          description: At submission.
        status:
          enum:
          - pending
          - approved
          - rejected
          type: string
          x-spec-enum-id: e9436f319d54eebe
          readOnly: true
        reason:
          type: string
          readOnly: true
          description: Why it was rejected.
        createdAt:
          type: string
          format: date-time
          readOnly: true
        proposal:
          $ref: '#/components/schemas/Proposal'
        airfieldId:
          type:
          - string
          - 'null'
          format: uuid
        previousValues:
          allOf:
          - $ref: '#/components/schemas/AirfieldDetails'
          readOnly: true
      required:
      - airfieldId
      - airfieldName
      - createdAt
      - id
      - note
      - previousValues
      - proposal
      - reason
      - status
    ContributionInput:
      type: object
      properties:
        id:
          type: string
          format: uuid
          description: A repeated ID returns the existing contribution.
        proposal:
          $ref: '#/components/schemas/Proposal'
        note:
          type: string
          maxLength: 500
        previousValues:
          allOf:
          - $ref: '#/components/schemas/AirfieldDetails'
          description: The values before editing. If one has changed since, it is
            edit_conflict.
      required:
      - id
      - note
      - proposal
    ContributionRejection:
      type: object
      properties:
        reason:
          type: string
          maxLength: 300
      required:
      - reason
    Contributor:
      type: object
      properties:
        name:
          type: string
        email:
          type: string
      required:
      - email
      - name
    Coordinates:
      type: object
      properties:
        latitude:
          type: number
          format: double
          maximum: 90
          minimum: -90
        longitude:
          type: number
          format: double
          maximum: 180
          minimum: -180
      required:
      - latitude
      - longitude
    CorrectionProposal:
      type: object
      properties:
        kind:
          enum:
          - correction
          type: string
          x-spec-enum-id: 15dd08f2a63c0b70
        airfieldId:
          type: string
          format: uuid
        changes:
          $ref: '#/components/schemas/AirfieldDetails'
      required:
      - airfieldId
      - changes
      - kind
    DecodedMetar:
      type: object
      properties:
        conditions:
          $ref: '#/components/schemas/Conditions'
        elements:
          $ref: '#/components/schemas/ReportElements'
        trends:
          type: array
          items:
            $ref: '#/components/schemas/ReportPeriod'
      required:
      - conditions
      - elements
      - trends
    DecodedTaf:
      type: object
      properties:
        periods:
          type: array
          items:
            $ref: '#/components/schemas/ReportPeriod'
      required:
      - periods
    Description:
      type: object
      properties:
        text:
          type: string
          maxLength: 200
      required:
      - text
    Error:
      type: object
      properties:
        code:
          type: string
        message:
          type: string
        fields:
          type: object
          additionalProperties:
            type: array
            items:
              type: string
      required:
      - code
      - fields
      - message
    Event:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        title:
          type: string
          readOnly: true
        description:
          type: string
          readOnly: true
        startsAt:
          type: string
          format: date-time
          readOnly: true
        endsAt:
          type: string
          format: date-time
          readOnly: true
        airfieldId:
          type: string
          format: uuid
      required:
      - airfieldId
      - description
      - endsAt
      - id
      - startsAt
      - title
    EventProposal:
      type: object
      properties:
        airfieldId:
          type: string
          format: uuid
        title:
          type: string
          maxLength: 80
        description:
          type: string
          maxLength: 2000
        startsAt:
          type: string
          format: date-time
        endsAt:
          type: string
          format: date-time
        kind:
          enum:
          - event
          type: string
          x-spec-enum-id: 4ce299baa8d8a693
      required:
      - airfieldId
      - description
      - endsAt
      - kind
      - startsAt
      - title
    Expense:
      type: object
      properties:
        id:
          type: string
          format: uuid
        amountChanges:
          type: array
          items:
            $ref: '#/components/schemas/AmountChange'
          maxItems: 200
        category:
          enum:
          - dues
          - fuel
          - hangarage
          - insurance
          - maintenance
          - medicalAndLicence
          - kit
          - other
          type: string
          x-spec-enum-id: 303ea9a0ffbd503a
        description:
          type: string
          maxLength: 100
        amountGbp:
          type: string
          format: decimal
          pattern: ^-?\d{0,7}(?:\.\d{0,2})?$
        date:
          type: string
          format: date
        recurrence:
          enum:
          - once
          - monthly
          - yearly
          type: string
          x-spec-enum-id: 4eb02d345c3ab1ed
        endDate:
          type:
          - string
          - 'null'
          format: date
      required:
      - amountChanges
      - amountGbp
      - category
      - date
      - description
      - endDate
      - id
      - recurrence
    Flight:
      type: object
      properties:
        id:
          type: string
          format: uuid
        date:
          type: string
          format: date
        registration:
          type: string
          maxLength: 20
        aircraftType:
          type: string
          maxLength: 60
        aircraftClass:
          enum:
          - sep
          - sepSea
          - mep
          - tmg
          - microlightThreeAxis
          - microlightFlexwing
          - simulator
          - other
          - null
          type:
          - string
          - 'null'
          x-spec-enum-id: 7dc064e8d16da390
        departure:
          type: string
          maxLength: 100
        departureAirfieldId:
          type:
          - string
          - 'null'
          format: uuid
        arrival:
          type: string
          maxLength: 100
        arrivalAirfieldId:
          type:
          - string
          - 'null'
          format: uuid
        offBlocksAt:
          type:
          - string
          - 'null'
          format: date-time
        takeoffAt:
          type:
          - string
          - 'null'
          format: date-time
        landingAt:
          type:
          - string
          - 'null'
          format: date-time
        onBlocksAt:
          type:
          - string
          - 'null'
          format: date-time
        blockMinutes:
          type: integer
          maximum: 1440
          minimum: 0
        captain:
          type: string
          maxLength: 100
        capacity:
          enum:
          - p1
          - p1s
          - put
          - p2
          - instructor
          - passenger
          type: string
          x-spec-enum-id: 212fae125af335f8
        dayTakeoffCount:
          type: integer
          maximum: 32767
          minimum: 0
        nightTakeoffCount:
          type: integer
          maximum: 32767
          minimum: 0
        dayLandingCount:
          type: integer
          maximum: 32767
          minimum: 0
        nightLandingCount:
          type: integer
          maximum: 32767
          minimum: 0
        nightMinutes:
          type: integer
          maximum: 32767
          minimum: 0
        ifrMinutes:
          type: integer
          maximum: 32767
          minimum: 0
        instrumentMinutes:
          type: integer
          maximum: 32767
          minimum: 0
        trainingMark:
          enum:
          - refresher
          - test
          - null
          type:
          - string
          - 'null'
          x-spec-enum-id: 5e385377889e1c95
        remarks:
          type: string
          maxLength: 4000
        rateBasis:
          enum:
          - block
          - airborne
          - tacho
          - hobbs
          type: string
          x-spec-enum-id: 16f7ed195e18d021
        hourlyRateGbp:
          type:
          - string
          - 'null'
          format: decimal
          pattern: ^-?\d{0,7}(?:\.\d{0,2})?$
        instructionRateGbp:
          type:
          - string
          - 'null'
          format: decimal
          pattern: ^-?\d{0,7}(?:\.\d{0,2})?$
        meterStart:
          type:
          - string
          - 'null'
          format: decimal
          pattern: ^-?\d{0,7}(?:\.\d{0,2})?$
        meterEnd:
          type:
          - string
          - 'null'
          format: decimal
          pattern: ^-?\d{0,7}(?:\.\d{0,2})?$
        aircraftCostGbp:
          type:
          - string
          - 'null'
          format: decimal
          pattern: ^-?\d{0,7}(?:\.\d{0,2})?$
        fuelCostGbp:
          type:
          - string
          - 'null'
          format: decimal
          pattern: ^-?\d{0,7}(?:\.\d{0,2})?$
        landingFeesGbp:
          type:
          - string
          - 'null'
          format: decimal
          pattern: ^-?\d{0,7}(?:\.\d{0,2})?$
        instructionCostGbp:
          type:
          - string
          - 'null'
          format: decimal
          pattern: ^-?\d{0,7}(?:\.\d{0,2})?$
        otherCostGbp:
          type:
          - string
          - 'null'
          format: decimal
          pattern: ^-?\d{0,7}(?:\.\d{0,2})?$
        passengerContributionGbp:
          type:
          - string
          - 'null'
          format: decimal
          pattern: ^-?\d{0,7}(?:\.\d{0,2})?$
        trackId:
          type:
          - string
          - 'null'
          format: uuid
        syndicateFlightId:
          type:
          - string
          - 'null'
          format: uuid
      required:
      - aircraftClass
      - aircraftCostGbp
      - aircraftType
      - arrival
      - arrivalAirfieldId
      - blockMinutes
      - capacity
      - captain
      - date
      - dayLandingCount
      - dayTakeoffCount
      - departure
      - departureAirfieldId
      - fuelCostGbp
      - hourlyRateGbp
      - id
      - ifrMinutes
      - instructionCostGbp
      - instructionRateGbp
      - instrumentMinutes
      - landingAt
      - landingFeesGbp
      - meterEnd
      - meterStart
      - nightLandingCount
      - nightMinutes
      - nightTakeoffCount
      - offBlocksAt
      - onBlocksAt
      - otherCostGbp
      - passengerContributionGbp
      - rateBasis
      - registration
      - remarks
      - syndicateFlightId
      - takeoffAt
      - trackId
      - trainingMark
    FlyOut:
      type: object
      properties:
        destinationId:
          type: string
          format: uuid
        date:
          type: string
          format: date
          description: In UK time.
        note:
          type: string
          maxLength: 200
        id:
          type: string
          format: uuid
        organiserId:
          type: string
          format: uuid
          description: A member's userId.
        inviteCode:
          type: string
        members:
          type: array
          items:
            $ref: '#/components/schemas/FlyOutMember'
      required:
      - date
      - destinationId
      - id
      - inviteCode
      - members
      - note
      - organiserId
    FlyOutAircraft:
      type: object
      properties:
        registration:
          type: string
          maxLength: 20
      required:
      - registration
    FlyOutDetails:
      type: object
      properties:
        destinationId:
          type: string
          format: uuid
        date:
          type: string
          format: date
          description: In UK time.
        note:
          type: string
          maxLength: 200
      required:
      - date
      - destinationId
      - note
    FlyOutJoin:
      type: object
      description: An invite code, in either case, and the aircraft of the user who
        joins.
      properties:
        inviteCode:
          type: string
          maxLength: 30
        registration:
          type: string
          maxLength: 20
      required:
      - inviteCode
      - registration
    FlyOutMember:
      type: object
      properties:
        registration:
          type: string
          maxLength: 20
        id:
          type: string
          format: uuid
        userId:
          type: string
          format: uuid
        name:
          type: string
      required:
      - id
      - name
      - registration
      - userId
    FlyOutsChangedEvent:
      type: object
      description: One of the user's Fly-Outs has changed, or is no longer theirs.
      properties:
        type:
          enum:
          - flyOutsChanged
          type: string
          x-spec-enum-id: 0a0d42adef10232e
          readOnly: true
          default: flyOutsChanged
      required:
      - type
    Forecast:
      type: object
      properties:
        fetchedAt:
          type: string
          format: date-time
        conditions:
          $ref: '#/components/schemas/Conditions'
        hours:
          type: array
          items:
            $ref: '#/components/schemas/ForecastHour'
          description: The daylight hours of the first two days.
        days:
          type: array
          items:
            $ref: '#/components/schemas/ForecastDay'
      required:
      - conditions
      - days
      - fetchedAt
      - hours
    ForecastDay:
      type: object
      properties:
        date:
          type: string
          format: date
        weatherCode:
          type:
          - integer
          - 'null'
          description: WMO code.
        minTemperatureC:
          type:
          - number
          - 'null'
          format: double
        maxTemperatureC:
          type:
          - number
          - 'null'
          format: double
        daylightWinds:
          type: array
          items:
            $ref: '#/components/schemas/Wind'
      required:
      - date
      - daylightWinds
      - maxTemperatureC
      - minTemperatureC
      - weatherCode
    ForecastHour:
      type: object
      properties:
        startsAt:
          type: string
          format: date-time
        weatherCode:
          type:
          - integer
          - 'null'
          description: WMO code.
        temperatureC:
          type:
          - number
          - 'null'
          format: double
        wind:
          oneOf:
          - $ref: '#/components/schemas/Wind'
          - type: 'null'
        cloudLevels:
          type: array
          items:
            $ref: '#/components/schemas/CloudLevel'
          description: Ascending. Empty if unknown.
        thermal:
          oneOf:
          - $ref: '#/components/schemas/Thermal'
          - type: 'null'
      required:
      - cloudLevels
      - startsAt
      - temperatureC
      - thermal
      - weatherCode
      - wind
    Forecourt:
      type: object
      properties:
        id:
          type: string
          readOnly: true
          description: Fuel Finder's node_id.
        name:
          type: string
          readOnly: true
        address:
          type:
          - string
          - 'null'
          readOnly: true
        latitude:
          type: number
          format: double
          readOnly: true
        longitude:
          type: number
          format: double
          readOnly: true
        prices:
          type: array
          items:
            $ref: '#/components/schemas/FuelPrice'
      required:
      - address
      - id
      - latitude
      - longitude
      - name
      - prices
    FormerRate:
      type: object
      properties:
        hourlyRateGbp:
          type: string
          format: decimal
          pattern: ^-?\d{0,10}(?:\.\d{0,2})?$
        lastDate:
          type: string
          format: date
          description: The last flight date that has this rate.
      required:
      - hourlyRateGbp
      - lastDate
    Frequency:
      type: object
      properties:
        label:
          type:
          - string
          - 'null'
          readOnly: true
        mhz:
          type: string
          format: decimal
          pattern: ^-?\d{0,3}(?:\.\d{0,3})?$
          readOnly: true
        confirmedOn:
          type:
          - string
          - 'null'
          format: date
          readOnly: true
          description: When the operator last confirmed it.
      required:
      - confirmedOn
      - label
      - mhz
    FrequencyInput:
      type: object
      properties:
        label:
          type:
          - string
          - 'null'
          maxLength: 100
        mhz:
          type: string
          format: decimal
          pattern: ^-?\d{0,3}(?:\.\d{0,3})?$
      required:
      - label
      - mhz
    FuelPrice:
      type: object
      properties:
        grade:
          enum:
          - E5
          - E10
          - B7_STANDARD
          - B7_PREMIUM
          - B10
          - HVO
          type: string
          x-spec-enum-id: 98e37c0f158a73ce
          readOnly: true
        pencePerLitre:
          type: string
          format: decimal
          pattern: ^-?\d{0,6}(?:\.\d{0,4})?$
          readOnly: true
        updatedAt:
          type:
          - string
          - 'null'
          format: date-time
          readOnly: true
        isPlausible:
          type: boolean
          readOnly: true
      required:
      - grade
      - isPlausible
      - pencePerLitre
      - updatedAt
    GuideChanges:
      type: object
      properties:
        version:
          type: integer
          description: The sinceVersion of the next request.
        isComplete:
          type: boolean
          description: If true, it replaces the stored guide.
        airfields:
          type: array
          items:
            $ref: '#/components/schemas/Airfield'
        removedIds:
          type: array
          items:
            type: string
            format: uuid
      required:
      - airfields
      - isComplete
      - removedIds
      - version
    Hospitality:
      type: object
      properties:
        isSample:
          type: boolean
        airfields:
          type: array
          items:
            $ref: '#/components/schemas/AirfieldVenues'
      required:
      - airfields
      - isSample
    InboundSchedule:
      type: object
      properties:
        date:
          type: string
          format: date
        role:
          enum:
          - operator
          - visitor
          - observer
          type: string
          x-spec-enum-id: 0d7f9bf997adf832
        arrivals:
          type: array
          items:
            $ref: '#/components/schemas/Arrival'
      required:
      - arrivals
      - date
      - role
    InstallationInput:
      type: object
      properties:
        installationId:
          type: string
          format: uuid
      required:
      - installationId
    Interpretation:
      type: object
      properties:
        filters:
          $ref: '#/components/schemas/SearchFilters'
        ignoredWords:
          type: array
          items:
            type: string
          description: The words that no filter expresses.
      required:
      - filters
      - ignoredWords
    InviteCode:
      type: object
      description: Accepts a code in either case, with spaces or hyphens.
      properties:
        inviteCode:
          type: string
          maxLength: 30
      required:
      - inviteCode
    LocalChange:
      type: object
      properties:
        kind:
          enum:
          - aircraft
          - flight
          - expense
          - qualification
          - broughtForward
          type: string
          x-spec-enum-id: 55bcff9966d9972b
        id:
          type: string
          format: uuid
        record:
          oneOf:
          - $ref: '#/components/schemas/LogbookRecord'
          - type: 'null'
          description: Null for a deletion.
        baseRevision:
          type: integer
          minimum: 0
        editSequence:
          type: integer
          maximum: 2147483647
          minimum: 0
      required:
      - baseRevision
      - editSequence
      - id
      - kind
      - record
    LogbookRecord:
      anyOf:
      - $ref: '#/components/schemas/Aircraft'
      - $ref: '#/components/schemas/Flight'
      - $ref: '#/components/schemas/Expense'
      - $ref: '#/components/schemas/Qualification'
      - $ref: '#/components/schemas/BroughtForward'
    Metar:
      type: object
      properties:
        icao:
          type: string
        stationName:
          type: string
        latitude:
          type: number
          format: double
        longitude:
          type: number
          format: double
        rawText:
          type: string
        issuedAt:
          type: string
          format: date-time
        decoded:
          oneOf:
          - $ref: '#/components/schemas/DecodedMetar'
          - type: 'null'
      required:
      - decoded
      - icao
      - issuedAt
      - latitude
      - longitude
      - rawText
      - stationName
    Movement:
      type: object
      description: A PPR or a book-out. The fields that only the other kind has are
        null.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        source:
          enum:
          - app
          - website
          - phone
          type: string
          x-spec-enum-id: 8f60971a6ce802ab
          readOnly: true
        pilotName:
          type: string
          readOnly: true
        phone:
          type: string
          readOnly: true
        email:
          type: string
          readOnly: true
        registration:
          type: string
          readOnly: true
        aircraftType:
          type: string
          readOnly: true
        personsOnBoard:
          type: integer
          readOnly: true
        notes:
          type: string
          readOnly: true
        createdAt:
          type: string
          format: date-time
          readOnly: true
        origin:
          type:
          - string
          - 'null'
        destination:
          type:
          - string
          - 'null'
        enduranceMinutes:
          type:
          - integer
          - 'null'
      required:
      - aircraftType
      - createdAt
      - destination
      - email
      - enduranceMinutes
      - id
      - notes
      - origin
      - personsOnBoard
      - phone
      - pilotName
      - registration
      - source
    MovementChangedEvent:
      type: object
      description: A PPR or book-out was created or changed. Its pilot and the operators
        receive this.
      properties:
        type:
          enum:
          - movementChanged
          type: string
          x-spec-enum-id: 798a0639268cabe5
          readOnly: true
          default: movementChanged
        airfieldId:
          type: string
          format: uuid
      required:
      - airfieldId
      - type
    MyAirfields:
      type: object
      properties:
        homeId:
          type:
          - string
          - 'null'
          format: uuid
        favouriteIds:
          type: array
          items:
            type: string
            format: uuid
        operatedIds:
          type: array
          items:
            type: string
            format: uuid
      required:
      - favouriteIds
      - homeId
      - operatedIds
    NearbyFuel:
      type: object
      properties:
        isSample:
          type: boolean
        checkedAt:
          type: string
          format: date-time
        forecourts:
          type: array
          items:
            $ref: '#/components/schemas/Forecourt'
          description: Nearest first.
      required:
      - checkedAt
      - forecourts
      - isSample
    NewAirfield:
      type: object
      description: The details of an airfield that is not in the guide.
      properties:
        name:
          type: string
          maxLength: 100
        icao:
          type:
          - string
          - 'null'
          pattern: ^[A-Z]{4}$
        town:
          type:
          - string
          - 'null'
          maxLength: 100
        latitude:
          type: number
          format: double
          maximum: 61
          minimum: 49
        longitude:
          type: number
          format: double
          maximum: 2
          minimum: -11
        elevationFt:
          type:
          - integer
          - 'null'
          maximum: 4500
          minimum: -50
        runways:
          type: array
          items:
            $ref: '#/components/schemas/RunwayInput'
        frequencies:
          type: array
          items:
            $ref: '#/components/schemas/FrequencyInput'
        overheadJoin:
          enum:
          - allowed
          - prohibited
          - null
          type:
          - string
          - 'null'
          x-spec-enum-id: 6908ed3896206f06
        overheadHeightFt:
          type:
          - integer
          - 'null'
          maximum: 5000
          minimum: 500
          description: On QFE.
        circuitNotes:
          type:
          - string
          - 'null'
          maxLength: 500
        briefing:
          type:
          - string
          - 'null'
          maxLength: 2000
        openingHours:
          type:
          - string
          - 'null'
          maxLength: 200
        landingFeeGbp:
          type:
          - string
          - 'null'
          format: decimal
          pattern: ^-?\d{0,4}(?:\.\d{0,2})?$
        feeNotes:
          type:
          - string
          - 'null'
          maxLength: 300
        fuels:
          type: array
          items:
            enum:
            - avgas
            - ul91
            - mogas
            - jetA1
            type: string
            x-spec-enum-id: 78e7193a4c5f4927
          maxItems: 4
        facilities:
          type: array
          items:
            enum:
            - cafe
            - toilets
            - wifi
            - hangarage
            - maintenance
            - training
            - lighting
            - customs
            - camping
            - accommodation
            - carHire
            - bikeHire
            type: string
            x-spec-enum-id: 00bbb0643f43a5fd
          maxItems: 12
        isPprRequired:
          type:
          - boolean
          - 'null'
        pprNotes:
          type:
          - string
          - 'null'
          maxLength: 300
        pprFormUrlTemplate:
          type:
          - string
          - 'null'
          maxLength: 500
        phone:
          type:
          - string
          - 'null'
          pattern: ^\+?[0-9 ()-]{7,29}$
        email:
          type:
          - string
          - 'null'
          format: email
          maxLength: 254
        websiteUrl:
          type:
          - string
          - 'null'
          maxLength: 200
        webcamUrl:
          type:
          - string
          - 'null'
          maxLength: 200
        isPrivate:
          type: boolean
      required:
      - isPrivate
      - latitude
      - longitude
      - name
    NewBooking:
      type: object
      properties:
        startsAt:
          type: string
          format: date-time
        endsAt:
          type: string
          format: date-time
        note:
          type: string
          maxLength: 200
        id:
          type: string
          format: uuid
        syndicateId:
          type: string
          format: uuid
        kind:
          enum:
          - flight
          - maintenance
          type: string
          x-spec-enum-id: 57343843ec5cb3ed
      required:
      - endsAt
      - id
      - kind
      - note
      - startsAt
      - syndicateId
    NewFlyOut:
      type: object
      properties:
        destinationId:
          type: string
          format: uuid
        date:
          type: string
          format: date
          description: In UK time.
        note:
          type: string
          maxLength: 200
        registration:
          type: string
          maxLength: 20
        id:
          type: string
          format: uuid
      required:
      - date
      - destinationId
      - id
      - note
      - registration
    NewSyndicate:
      type: object
      properties:
        name:
          type: string
          maxLength: 60
        registration:
          type: string
          maxLength: 20
        aircraftType:
          type: string
          maxLength: 60
        aircraftClass:
          enum:
          - sep
          - sepSea
          - mep
          - tmg
          - microlightThreeAxis
          - microlightFlexwing
          - simulator
          - other
          type: string
          x-spec-enum-id: 7dc064e8d16da390
        meterKind:
          enum:
          - tacho
          - hobbs
          type: string
          x-spec-enum-id: aea174e5841ea919
        hourlyRateGbp:
          type: string
          format: decimal
          pattern: ^-?\d{0,10}(?:\.\d{0,2})?$
        fuelPricePerLitreGbp:
          type:
          - string
          - 'null'
          format: decimal
          pattern: ^-?\d{0,10}(?:\.\d{0,2})?$
        openingMeterReading:
          type: string
          format: decimal
          pattern: ^-?\d{0,10}(?:\.\d{0,2})?$
        openingEngineHours:
          type:
          - string
          - 'null'
          format: decimal
          pattern: ^-?\d{0,10}(?:\.\d{0,2})?$
        openingAirframeHours:
          type:
          - string
          - 'null'
          format: decimal
          pattern: ^-?\d{0,10}(?:\.\d{0,2})?$
        checkDueAirframeHours:
          type:
          - string
          - 'null'
          format: decimal
          pattern: ^-?\d{0,10}(?:\.\d{0,2})?$
        checkDueDate:
          type:
          - string
          - 'null'
          format: date
        id:
          type: string
          format: uuid
      required:
      - aircraftClass
      - aircraftType
      - checkDueAirframeHours
      - checkDueDate
      - fuelPricePerLitreGbp
      - hourlyRateGbp
      - id
      - meterKind
      - name
      - openingAirframeHours
      - openingEngineHours
      - openingMeterReading
      - registration
    NewSyndicateFlight:
      type: object
      properties:
        date:
          type: string
          format: date
        meterStart:
          type: string
          format: decimal
          pattern: ^-?\d{0,10}(?:\.\d{0,2})?$
        meterEnd:
          type: string
          format: decimal
          pattern: ^-?\d{0,10}(?:\.\d{0,2})?$
        airframeHours:
          type:
          - string
          - 'null'
          format: decimal
          pattern: ^-?\d{0,10}(?:\.\d{0,2})?$
        fuelLitres:
          type:
          - string
          - 'null'
          format: decimal
          pattern: ^-?\d{0,10}(?:\.\d{0,2})?$
        id:
          type: string
          format: uuid
        fuelPaidGbp:
          type: string
          format: decimal
          pattern: ^-?\d{0,10}(?:\.\d{0,2})?$
      required:
      - airframeHours
      - date
      - fuelLitres
      - fuelPaidGbp
      - id
      - meterEnd
      - meterStart
    Notice:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        text:
          type: string
          readOnly: true
        validFrom:
          type: string
          format: date-time
          readOnly: true
        validUntil:
          type:
          - string
          - 'null'
          format: date-time
          readOnly: true
          description: Exclusive. Null if open-ended.
      required:
      - id
      - text
      - validFrom
      - validUntil
    NoticeInput:
      type: object
      properties:
        text:
          type: string
          maxLength: 500
        validFrom:
          type: string
          format: date-time
        validUntil:
          type:
          - string
          - 'null'
          format: date-time
        previousValues:
          allOf:
          - $ref: '#/components/schemas/NoticeValues'
          description: The values before editing. If one has changed since, it is
            edit_conflict.
      required:
      - text
      - validFrom
      - validUntil
    NoticeValues:
      type: object
      properties:
        text:
          type: string
          maxLength: 500
        validFrom:
          type: string
          format: date-time
        validUntil:
          type:
          - string
          - 'null'
          format: date-time
      required:
      - text
      - validFrom
      - validUntil
    OperatorAccessRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        message:
          type: string
          readOnly: true
        status:
          enum:
          - requested
          - approved
          - revoked
          type: string
          x-spec-enum-id: fda6b5608ef13451
          readOnly: true
        createdAt:
          type: string
          format: date-time
          readOnly: true
        pilotName:
          type: string
        pilotEmail:
          type: string
      required:
      - createdAt
      - id
      - message
      - pilotEmail
      - pilotName
      - status
    OperatorClaimProposal:
      type: object
      properties:
        kind:
          enum:
          - operatorClaim
          type: string
          x-spec-enum-id: 347dabf5c036d76c
        airfieldId:
          type: string
          format: uuid
        role:
          type: string
          maxLength: 100
      required:
      - airfieldId
      - kind
      - role
    PaginatedAircraftTypeList:
      type: object
      required:
      - count
      - results
      properties:
        count:
          type: integer
          example: 123
        next:
          type: string
          nullable: true
          format: uri
          example: http://api.example.org/accounts/?offset=400&limit=100
        previous:
          type: string
          nullable: true
          format: uri
          example: http://api.example.org/accounts/?offset=200&limit=100
        results:
          type: array
          items:
            $ref: '#/components/schemas/AircraftType'
    PaginatedAlertList:
      type: object
      required:
      - count
      - results
      properties:
        count:
          type: integer
          example: 123
        next:
          type: string
          nullable: true
          format: uri
          example: http://api.example.org/accounts/?offset=400&limit=100
        previous:
          type: string
          nullable: true
          format: uri
          example: http://api.example.org/accounts/?offset=200&limit=100
        results:
          type: array
          items:
            $ref: '#/components/schemas/Alert'
    PaginatedBookOutList:
      type: object
      required:
      - count
      - results
      properties:
        count:
          type: integer
          example: 123
        next:
          type: string
          nullable: true
          format: uri
          example: http://api.example.org/accounts/?offset=400&limit=100
        previous:
          type: string
          nullable: true
          format: uri
          example: http://api.example.org/accounts/?offset=200&limit=100
        results:
          type: array
          items:
            $ref: '#/components/schemas/BookOut'
    PaginatedBookingList:
      type: object
      required:
      - count
      - results
      properties:
        count:
          type: integer
          example: 123
        next:
          type: string
          nullable: true
          format: uri
          example: http://api.example.org/accounts/?offset=400&limit=100
        previous:
          type: string
          nullable: true
          format: uri
          example: http://api.example.org/accounts/?offset=200&limit=100
        results:
          type: array
          items:
            $ref: '#/components/schemas/Booking'
    PaginatedContributionList:
      type: object
      required:
      - count
      - results
      properties:
        count:
          type: integer
          example: 123
        next:
          type: string
          nullable: true
          format: uri
          example: http://api.example.org/accounts/?offset=400&limit=100
        previous:
          type: string
          nullable: true
          format: uri
          example: http://api.example.org/accounts/?offset=200&limit=100
        results:
          type: array
          items:
            $ref: '#/components/schemas/Contribution'
    PaginatedEventList:
      type: object
      required:
      - count
      - results
      properties:
        count:
          type: integer
          example: 123
        next:
          type: string
          nullable: true
          format: uri
          example: http://api.example.org/accounts/?offset=400&limit=100
        previous:
          type: string
          nullable: true
          format: uri
          example: http://api.example.org/accounts/?offset=200&limit=100
        results:
          type: array
          items:
            $ref: '#/components/schemas/Event'
    PaginatedOperatorAccessRequestList:
      type: object
      required:
      - count
      - results
      properties:
        count:
          type: integer
          example: 123
        next:
          type: string
          nullable: true
          format: uri
          example: http://api.example.org/accounts/?offset=400&limit=100
        previous:
          type: string
          nullable: true
          format: uri
          example: http://api.example.org/accounts/?offset=200&limit=100
        results:
          type: array
          items:
            $ref: '#/components/schemas/OperatorAccessRequest'
    PaginatedPilotAccessRequestList:
      type: object
      required:
      - count
      - results
      properties:
        count:
          type: integer
          example: 123
        next:
          type: string
          nullable: true
          format: uri
          example: http://api.example.org/accounts/?offset=400&limit=100
        previous:
          type: string
          nullable: true
          format: uri
          example: http://api.example.org/accounts/?offset=200&limit=100
        results:
          type: array
          items:
            $ref: '#/components/schemas/PilotAccessRequest'
    PaginatedPprList:
      type: object
      required:
      - count
      - results
      properties:
        count:
          type: integer
          example: 123
        next:
          type: string
          nullable: true
          format: uri
          example: http://api.example.org/accounts/?offset=400&limit=100
        previous:
          type: string
          nullable: true
          format: uri
          example: http://api.example.org/accounts/?offset=200&limit=100
        results:
          type: array
          items:
            $ref: '#/components/schemas/Ppr'
    PaginatedReviewItemList:
      type: object
      required:
      - count
      - results
      properties:
        count:
          type: integer
          example: 123
        next:
          type: string
          nullable: true
          format: uri
          example: http://api.example.org/accounts/?offset=400&limit=100
        previous:
          type: string
          nullable: true
          format: uri
          example: http://api.example.org/accounts/?offset=200&limit=100
        results:
          type: array
          items:
            $ref: '#/components/schemas/ReviewItem'
    PaginatedSyndicateChargeList:
      type: object
      required:
      - count
      - results
      properties:
        count:
          type: integer
          example: 123
        next:
          type: string
          nullable: true
          format: uri
          example: http://api.example.org/accounts/?offset=400&limit=100
        previous:
          type: string
          nullable: true
          format: uri
          example: http://api.example.org/accounts/?offset=200&limit=100
        results:
          type: array
          items:
            $ref: '#/components/schemas/SyndicateCharge'
    PaginatedSyndicateFlightList:
      type: object
      required:
      - count
      - results
      properties:
        count:
          type: integer
          example: 123
        next:
          type: string
          nullable: true
          format: uri
          example: http://api.example.org/accounts/?offset=400&limit=100
        previous:
          type: string
          nullable: true
          format: uri
          example: http://api.example.org/accounts/?offset=200&limit=100
        results:
          type: array
          items:
            $ref: '#/components/schemas/SyndicateFlight'
    PatchedAlertSettings:
      type: object
      properties:
        ppr:
          type: boolean
        events:
          type: boolean
        groups:
          type: boolean
    PatchedMyAirfieldChanges:
      type: object
      properties:
        homeId:
          type:
          - string
          - 'null'
          format: uuid
        addedFavouriteIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 2000
        removedFavouriteIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 2000
    PatchedOperatorEdit:
      type: object
      description: The details, and the settings that only an operator changes.
      properties:
        name:
          type: string
          maxLength: 100
        icao:
          type:
          - string
          - 'null'
          pattern: ^[A-Z]{4}$
        town:
          type:
          - string
          - 'null'
          maxLength: 100
        latitude:
          type: number
          format: double
          maximum: 61
          minimum: 49
        longitude:
          type: number
          format: double
          maximum: 2
          minimum: -11
        elevationFt:
          type:
          - integer
          - 'null'
          maximum: 4500
          minimum: -50
        runways:
          type: array
          items:
            $ref: '#/components/schemas/RunwayInput'
        frequencies:
          type: array
          items:
            $ref: '#/components/schemas/FrequencyInput'
        overheadJoin:
          enum:
          - allowed
          - prohibited
          - null
          type:
          - string
          - 'null'
          x-spec-enum-id: 6908ed3896206f06
        overheadHeightFt:
          type:
          - integer
          - 'null'
          maximum: 5000
          minimum: 500
          description: On QFE.
        circuitNotes:
          type:
          - string
          - 'null'
          maxLength: 500
        briefing:
          type:
          - string
          - 'null'
          maxLength: 2000
        openingHours:
          type:
          - string
          - 'null'
          maxLength: 200
        landingFeeGbp:
          type:
          - string
          - 'null'
          format: decimal
          pattern: ^-?\d{0,4}(?:\.\d{0,2})?$
        feeNotes:
          type:
          - string
          - 'null'
          maxLength: 300
        fuels:
          type: array
          items:
            enum:
            - avgas
            - ul91
            - mogas
            - jetA1
            type: string
            x-spec-enum-id: 78e7193a4c5f4927
          maxItems: 4
        facilities:
          type: array
          items:
            enum:
            - cafe
            - toilets
            - wifi
            - hangarage
            - maintenance
            - training
            - lighting
            - customs
            - camping
            - accommodation
            - carHire
            - bikeHire
            type: string
            x-spec-enum-id: 00bbb0643f43a5fd
          maxItems: 12
        isPprRequired:
          type:
          - boolean
          - 'null'
        pprNotes:
          type:
          - string
          - 'null'
          maxLength: 300
        pprFormUrlTemplate:
          type:
          - string
          - 'null'
          maxLength: 500
        phone:
          type:
          - string
          - 'null'
          pattern: ^\+?[0-9 ()-]{7,29}$
        email:
          type:
          - string
          - 'null'
          format: email
          maxLength: 254
        websiteUrl:
          type:
          - string
          - 'null'
          maxLength: 200
        webcamUrl:
          type:
          - string
          - 'null'
          maxLength: 200
        autoAcceptsPpr:
          type: boolean
        isPrivate:
          type: boolean
        previousValues:
          allOf:
          - $ref: '#/components/schemas/AirfieldDetails'
          description: The values before editing. If one has changed since, it is
            edit_conflict.
    PhonedBookOut:
      type: object
      properties:
        pilotName:
          type: string
          maxLength: 100
        phone:
          oneOf:
          - type: string
            pattern: ^\+?[0-9 ()-]{7,29}$
          - type: string
            maxLength: 0
        id:
          type: string
          format: uuid
          description: Generated by the client, and reused for a retry.
        replacesId:
          type: string
          format: uuid
          description: The id that got `already_sent`. The record that it conflicts
            with is cancelled.
        registration:
          type: string
          maxLength: 20
        aircraftType:
          type: string
          maxLength: 60
        personsOnBoard:
          type: integer
          maximum: 9
          minimum: 1
        notes:
          type: string
          maxLength: 500
        etd:
          type: string
          format: date-time
        destination:
          type: string
          maxLength: 100
        enduranceMinutes:
          type:
          - integer
          - 'null'
          maximum: 1440
          minimum: 1
      required:
      - aircraftType
      - destination
      - enduranceMinutes
      - etd
      - id
      - notes
      - personsOnBoard
      - phone
      - pilotName
      - registration
    PhonedPpr:
      type: object
      properties:
        pilotName:
          type: string
          maxLength: 100
        phone:
          oneOf:
          - type: string
            pattern: ^\+?[0-9 ()-]{7,29}$
          - type: string
            maxLength: 0
        id:
          type: string
          format: uuid
          description: Generated by the client, and reused for a retry.
        replacesId:
          type: string
          format: uuid
          description: The id that got `already_sent`. The record that it conflicts
            with is cancelled.
        registration:
          type: string
          maxLength: 20
        aircraftType:
          type: string
          maxLength: 60
        personsOnBoard:
          type: integer
          maximum: 9
          minimum: 1
        notes:
          type: string
          maxLength: 500
        eta:
          type: string
          format: date-time
        etd:
          type:
          - string
          - 'null'
          format: date-time
        origin:
          type: string
          maxLength: 100
      required:
      - aircraftType
      - eta
      - etd
      - id
      - notes
      - origin
      - personsOnBoard
      - phone
      - pilotName
      - registration
    PhotoUpload:
      type: object
      properties:
        photo:
          type: string
          format: uri
      required:
      - photo
    PilotAccessRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        accessCode:
          type: string
          readOnly: true
        status:
          enum:
          - requested
          - approved
          - revoked
          type: string
          x-spec-enum-id: fda6b5608ef13451
          readOnly: true
        createdAt:
          type: string
          format: date-time
          readOnly: true
        airfieldId:
          type:
          - string
          - 'null'
          format: uuid
          readOnly: true
          description: Null unless approved.
      required:
      - accessCode
      - airfieldId
      - createdAt
      - id
      - status
    Position:
      type: object
      properties:
        latitude:
          type: number
          format: double
          maximum: 90
          minimum: -90
        longitude:
          type: number
          format: double
          maximum: 180
          minimum: -180
        altitudeFt:
          type:
          - integer
          - 'null'
          maximum: 100000
          minimum: -5000
        speedKt:
          type:
          - integer
          - 'null'
          maximum: 1000
          minimum: 0
        trackDeg:
          type:
          - integer
          - 'null'
          maximum: 360
          minimum: 0
        recordedAt:
          type: string
          format: date-time
        aircraftId:
          type: string
          format: uuid
          description: The ID of the Fly-Out member or the PPR.
      required:
      - aircraftId
      - altitudeFt
      - latitude
      - longitude
      - recordedAt
      - speedKt
      - trackDeg
    PositionEvent:
      type: object
      description: An aircraft has moved. A null `position` removes it from the map.
      properties:
        type:
          enum:
          - position
          type: string
          x-spec-enum-id: 50f9792a7ecc9af6
          readOnly: true
          default: position
        mapId:
          type: string
          format: uuid
          description: The ID of the Fly-Out, or of a PPR's airfield.
        aircraftId:
          type: string
          format: uuid
        position:
          oneOf:
          - $ref: '#/components/schemas/Position'
          - type: 'null'
      required:
      - aircraftId
      - mapId
      - position
      - type
    PositionInput:
      type: object
      properties:
        latitude:
          type: number
          format: double
          maximum: 90
          minimum: -90
        longitude:
          type: number
          format: double
          maximum: 180
          minimum: -180
        altitudeFt:
          type:
          - integer
          - 'null'
          maximum: 100000
          minimum: -5000
        speedKt:
          type:
          - integer
          - 'null'
          maximum: 1000
          minimum: 0
        trackDeg:
          type:
          - integer
          - 'null'
          maximum: 360
          minimum: 0
        recordedAt:
          type: string
          format: date-time
        kind:
          enum:
          - flyOut
          - ppr
          type: string
          x-spec-enum-id: bd306a601df6d11c
        contextId:
          type: string
          format: uuid
          description: The ID of the Fly-Out or the PPR.
      required:
      - altitudeFt
      - contextId
      - kind
      - latitude
      - longitude
      - recordedAt
      - speedKt
      - trackDeg
    Ppr:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        source:
          enum:
          - app
          - website
          - phone
          type: string
          x-spec-enum-id: 8f60971a6ce802ab
          readOnly: true
        pilotName:
          type: string
          readOnly: true
        phone:
          type: string
          readOnly: true
        email:
          type: string
          readOnly: true
        registration:
          type: string
          readOnly: true
        aircraftType:
          type: string
          readOnly: true
        personsOnBoard:
          type: integer
          readOnly: true
        notes:
          type: string
          readOnly: true
        createdAt:
          type: string
          format: date-time
          readOnly: true
        eta:
          type: string
          format: date-time
          readOnly: true
        etd:
          type:
          - string
          - 'null'
          format: date-time
          readOnly: true
        origin:
          type: string
          readOnly: true
        status:
          enum:
          - pending
          - confirmed
          - declined
          - cancelled
          type: string
          x-spec-enum-id: c66894781ce86ba7
          readOnly: true
        isWithdrawn:
          type: boolean
          readOnly: true
          description: Declined after confirmation.
        operatorMessage:
          type: string
          readOnly: true
        landedAt:
          type:
          - string
          - 'null'
          format: date-time
          readOnly: true
        departedAt:
          type:
          - string
          - 'null'
          format: date-time
          readOnly: true
        airfield:
          $ref: '#/components/schemas/PprAirfield'
      required:
      - aircraftType
      - airfield
      - createdAt
      - departedAt
      - email
      - eta
      - etd
      - id
      - isWithdrawn
      - landedAt
      - notes
      - operatorMessage
      - origin
      - personsOnBoard
      - phone
      - pilotName
      - registration
      - source
      - status
    PprAirfield:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        name:
          type: string
          readOnly: true
        icao:
          type:
          - string
          - 'null'
          readOnly: true
        phone:
          type:
          - string
          - 'null'
          readOnly: true
      required:
      - icao
      - id
      - name
      - phone
    PprDecision:
      type: object
      properties:
        status:
          enum:
          - confirmed
          - declined
          type: string
          x-spec-enum-id: 512fae9f6a9a220f
        message:
          type: string
          maxLength: 500
      required:
      - message
      - status
    PprInput:
      type: object
      properties:
        id:
          type: string
          format: uuid
          description: Generated by the client, and reused for a retry.
        replacesId:
          type: string
          format: uuid
          description: The id that got `already_sent`. The record that it conflicts
            with is cancelled.
        pilotName:
          type: string
          maxLength: 100
        phone:
          type: string
          pattern: ^\+?[0-9 ()-]{7,29}$
        registration:
          type: string
          maxLength: 20
        aircraftType:
          type: string
          maxLength: 60
        personsOnBoard:
          type: integer
          maximum: 9
          minimum: 1
        notes:
          type: string
          maxLength: 500
        eta:
          type: string
          format: date-time
        etd:
          type:
          - string
          - 'null'
          format: date-time
        origin:
          type: string
          maxLength: 100
        airfieldId:
          type: string
          format: uuid
      required:
      - aircraftType
      - airfieldId
      - eta
      - etd
      - id
      - notes
      - origin
      - personsOnBoard
      - phone
      - pilotName
      - registration
    PrivateGuide:
      type: object
      properties:
        digest:
          type: string
          description: The digest of the next request.
        airfields:
          type:
          - array
          - 'null'
          items:
            $ref: '#/components/schemas/Airfield'
          description: Null if unchanged.
      required:
      - airfields
      - digest
    Profile:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        email:
          type: string
          format: email
          readOnly: true
        name:
          type: string
          readOnly: true
        phone:
          type: string
          readOnly: true
        isModerator:
          type: boolean
          readOnly: true
      required:
      - email
      - id
      - isModerator
      - name
      - phone
    ProfileInput:
      type: object
      properties:
        name:
          type: string
          maxLength: 100
        phone:
          oneOf:
          - type: string
            pattern: ^\+?[0-9 ()-]{7,29}$
          - type: string
            maxLength: 0
      required:
      - name
      - phone
    Proposal:
      oneOf:
      - $ref: '#/components/schemas/CorrectionProposal'
      - $ref: '#/components/schemas/AirfieldProposal'
      - $ref: '#/components/schemas/AircraftTypeProposal'
      - $ref: '#/components/schemas/EventProposal'
      - $ref: '#/components/schemas/OperatorClaimProposal'
      - $ref: '#/components/schemas/PublicationProposal'
    PublicationProposal:
      type: object
      description: An operator's request to add their private airfield to the public
        guide.
      properties:
        kind:
          enum:
          - publication
          type: string
          x-spec-enum-id: 382b734acd28b9ac
        airfieldId:
          type: string
          format: uuid
      required:
      - airfieldId
      - kind
    PullResult:
      type: object
      properties:
        syncEpoch:
          type: string
          format: uuid
        revision:
          type: integer
          description: The sinceRevision of the next pull.
        hasMore:
          type: boolean
        changes:
          type: array
          items:
            $ref: '#/components/schemas/ServerChange'
      required:
      - changes
      - hasMore
      - revision
      - syncEpoch
    Push:
      type: object
      properties:
        installationId:
          type: string
          format: uuid
        syncEpoch:
          type: string
          format: uuid
        changes:
          type: array
          items:
            $ref: '#/components/schemas/LocalChange'
          maxItems: 500
      required:
      - changes
      - installationId
      - syncEpoch
    PushResult:
      type: object
      properties:
        accepted:
          type: array
          items:
            $ref: '#/components/schemas/AcceptedChange'
        conflicts:
          type: array
          items:
            $ref: '#/components/schemas/ServerChange'
        rejected:
          type: array
          items:
            $ref: '#/components/schemas/RejectedChange'
        overQuotaIds:
          type: array
          items:
            type: string
            format: uuid
          description: Valid changes that the account has no room for.
      required:
      - accepted
      - conflicts
      - overQuotaIds
      - rejected
    PushToken:
      type: object
      properties:
        pushToken:
          type: string
          format: uuid
      required:
      - pushToken
    Qualification:
      type: object
      properties:
        id:
          type: string
          format: uuid
        kind:
          enum:
          - licence
          - classRating
          - otherRating
          - medical
          type: string
          x-spec-enum-id: 4afd4afc35ba55ed
        name:
          type: string
          maxLength: 100
        licenceType:
          enum:
          - student
          - ppl
          - lapl
          - nppl
          - null
          type:
          - string
          - 'null'
          x-spec-enum-id: 1468a034401b1baf
        aircraftClass:
          enum:
          - sep
          - sepSea
          - mep
          - tmg
          - microlightThreeAxis
          - microlightFlexwing
          - simulator
          - other
          - null
          type:
          - string
          - 'null'
          x-spec-enum-id: 7dc064e8d16da390
        issueDate:
          type:
          - string
          - 'null'
          format: date
        expiryDate:
          type:
          - string
          - 'null'
          format: date
        isReminderEnabled:
          type: boolean
      required:
      - aircraftClass
      - expiryDate
      - id
      - isReminderEnabled
      - issueDate
      - kind
      - licenceType
      - name
    ReadAlerts:
      type: object
      properties:
        alertIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 500
      required:
      - alertIds
    ReadyEvent:
      type: object
      description: The token was accepted. Events from before this one were not delivered.
      properties:
        type:
          enum:
          - ready
          type: string
          x-spec-enum-id: d28c4d24a671a61e
          readOnly: true
          default: ready
      required:
      - type
    RefreshToken:
      type: object
      properties:
        refreshToken:
          type: string
          maxLength: 1000
      required:
      - refreshToken
    RejectedChange:
      type: object
      properties:
        id:
          type: string
          format: uuid
        fieldErrors:
          type: object
          additionalProperties:
            type: array
            items:
              type: string
      required:
      - fieldErrors
      - id
    ReportElements:
      type: object
      properties:
        wind:
          oneOf:
          - $ref: '#/components/schemas/Wind'
          - type: 'null'
        windRangeDeg:
          type: array
          items:
            type: integer
          description: The two extremes of a varying direction.
        visibilityM:
          type:
          - integer
          - 'null'
        codes:
          type: array
          items:
            type: string
          description: Groups such as -SHRA, 3000SW and CAVOK.
        clouds:
          type: array
          items:
            $ref: '#/components/schemas/CloudLayer'
      required:
      - clouds
      - codes
      - visibilityM
      - wind
      - windRangeDeg
    ReportPeriod:
      type: object
      properties:
        change:
          enum:
          - BECMG
          - TEMPO
          - null
          type:
          - string
          - 'null'
          x-spec-enum-id: 6a3534089a4a3d5d
        probabilityPercent:
          type:
          - integer
          - 'null'
        startsAt:
          type:
          - string
          - 'null'
          format: date-time
        endsAt:
          type:
          - string
          - 'null'
          format: date-time
        elements:
          $ref: '#/components/schemas/ReportElements'
      required:
      - change
      - elements
      - endsAt
      - probabilityPercent
      - startsAt
    ReviewItem:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        note:
          type: string
          readOnly: true
          description: For the moderator.
        airfieldName:
          type: string
          readOnly: true
          description: At submission.
        status:
          enum:
          - pending
          - approved
          - rejected
          type: string
          x-spec-enum-id: e9436f319d54eebe
          readOnly: true
        reason:
          type: string
          readOnly: true
          description: Why it was rejected.
        createdAt:
          type: string
          format: date-time
          readOnly: true
        proposal:
          $ref: '#/components/schemas/Proposal'
        airfieldId:
          type:
          - string
          - 'null'
          format: uuid
        previousValues:
          allOf:
          - $ref: '#/components/schemas/AirfieldDetails'
          readOnly: true
        contributor:
          $ref: '#/components/schemas/Contributor'
        currentValues:
          allOf:
          - $ref: '#/components/schemas/AirfieldDetails'
          readOnly: true
      required:
      - airfieldId
      - airfieldName
      - contributor
      - createdAt
      - currentValues
      - id
      - note
      - previousValues
      - proposal
      - reason
      - status
    Runway:
      type: object
      properties:
        designator:
          type: string
          readOnly: true
        trueHeadingDeg:
          type:
          - integer
          - 'null'
          readOnly: true
        lengthM:
          type:
          - integer
          - 'null'
          readOnly: true
        widthM:
          type:
          - integer
          - 'null'
          readOnly: true
        surface:
          enum:
          - grass
          - asphalt
          - concrete
          - gravel
          - sand
          - mixed
          - null
          type:
          - string
          - 'null'
          x-spec-enum-id: 1d75f1c92988cd02
          readOnly: true
        isClosed:
          type: boolean
          readOnly: true
        circuitDirection:
          enum:
          - left
          - right
          - null
          type:
          - string
          - 'null'
          x-spec-enum-id: 31d916348c0ebaf3
          readOnly: true
        circuitHeightFt:
          type:
          - integer
          - 'null'
          readOnly: true
          description: On QFE.
      required:
      - circuitDirection
      - circuitHeightFt
      - designator
      - isClosed
      - lengthM
      - surface
      - trueHeadingDeg
      - widthM
    RunwayInput:
      type: object
      properties:
        designator:
          type: string
          pattern: ^(0[1-9]|[12][0-9]|3[0-6])[A-Z]?$
        trueHeadingDeg:
          type:
          - integer
          - 'null'
          maximum: 360
          minimum: 1
        lengthM:
          type:
          - integer
          - 'null'
          maximum: 6000
          minimum: 20
        widthM:
          type:
          - integer
          - 'null'
          maximum: 1000
          minimum: 1
        surface:
          enum:
          - grass
          - asphalt
          - concrete
          - gravel
          - sand
          - mixed
          - null
          type:
          - string
          - 'null'
          x-spec-enum-id: cc3037648a18892e
        isClosed:
          type: boolean
        circuitDirection:
          enum:
          - left
          - right
          - null
          type:
          - string
          - 'null'
          x-spec-enum-id: 72912ca493034de1
        circuitHeightFt:
          type:
          - integer
          - 'null'
          maximum: 3000
          minimum: 200
      required:
      - circuitDirection
      - circuitHeightFt
      - designator
      - isClosed
      - lengthM
      - surface
      - trueHeadingDeg
      - widthM
    SearchFilters:
      type: object
      properties:
        surface:
          enum:
          - grass
          - hard
          - null
          type:
          - string
          - 'null'
          x-spec-enum-id: db32c7580b149634
        maxDistanceNm:
          type:
          - number
          - 'null'
          format: double
          maximum: 1000
          minimum: 1
        minRunwayLengthM:
          type:
          - number
          - 'null'
          format: double
          maximum: 6000
          minimum: 1
        maxRunwayLengthM:
          type:
          - number
          - 'null'
          format: double
          maximum: 6000
          minimum: 1
        facilities:
          type: array
          items:
            enum:
            - cafe
            - toilets
            - wifi
            - hangarage
            - maintenance
            - training
            - lighting
            - customs
            - camping
            - accommodation
            - carHire
            - bikeHire
            type: string
            x-spec-enum-id: 82acb3eab31230f9
          maxItems: 12
        fuels:
          type: array
          items:
            enum:
            - avgas
            - ul91
            - mogas
            - jetA1
            type: string
            x-spec-enum-id: 224fbde239bb6476
          maxItems: 4
        requiresAnyFuel:
          type: boolean
      required:
      - facilities
      - fuels
      - maxDistanceNm
      - maxRunwayLengthM
      - minRunwayLengthM
      - requiresAnyFuel
      - surface
    ServerChange:
      type: object
      properties:
        kind:
          enum:
          - aircraft
          - flight
          - expense
          - qualification
          - broughtForward
          type: string
          x-spec-enum-id: 55bcff9966d9972b
        id:
          type: string
          format: uuid
        record:
          oneOf:
          - $ref: '#/components/schemas/LogbookRecord'
          - type: 'null'
          description: Null for a deletion.
        revision:
          type: integer
      required:
      - id
      - kind
      - record
      - revision
    Session:
      type: object
      properties:
        accessToken:
          type: string
        refreshToken:
          type: string
          maxLength: 1000
        profile:
          $ref: '#/components/schemas/Profile'
      required:
      - accessToken
      - profile
      - refreshToken
    SocketEvent:
      oneOf:
      - $ref: '#/components/schemas/AlertsChangedEvent'
      - $ref: '#/components/schemas/FlyOutsChangedEvent'
      - $ref: '#/components/schemas/MovementChangedEvent'
      - $ref: '#/components/schemas/PositionEvent'
      - $ref: '#/components/schemas/ReadyEvent'
      - $ref: '#/components/schemas/SyndicatesChangedEvent'
    Statement:
      type: object
      properties:
        totals:
          $ref: '#/components/schemas/StatementTotals'
        accounts:
          type: array
          items:
            $ref: '#/components/schemas/StatementAccount'
      required:
      - accounts
      - totals
    StatementAccount:
      type: object
      properties:
        pilot:
          oneOf:
          - $ref: '#/components/schemas/SyndicatePerson'
          - type: 'null'
        totals:
          $ref: '#/components/schemas/StatementTotals'
        charges:
          type: array
          items:
            $ref: '#/components/schemas/SyndicateCharge'
      required:
      - charges
      - pilot
      - totals
    StatementTotals:
      type: object
      properties:
        meterHours:
          type: string
          format: decimal
          pattern: ^-?\d{0,10}(?:\.\d{0,2})?$
        chargesGbp:
          type: string
          format: decimal
          pattern: ^-?\d{0,10}(?:\.\d{0,2})?$
        fuelCreditGbp:
          type: string
          format: decimal
          pattern: ^-?\d{0,10}(?:\.\d{0,2})?$
        dueGbp:
          type: string
          format: decimal
          pattern: ^-?\d{0,10}(?:\.\d{0,2})?$
      required:
      - chargesGbp
      - dueGbp
      - fuelCreditGbp
      - meterHours
    StationKey:
      type: object
      properties:
        key:
          type: string
      required:
      - key
    StationObservation:
      type: object
      properties:
        observedAt:
          type: string
          format: date-time
        reading:
          $ref: '#/components/schemas/StationReading'
      required:
      - observedAt
      - reading
    StationReading:
      type: object
      properties:
        wind:
          oneOf:
          - $ref: '#/components/schemas/Wind'
          - type: 'null'
        temperatureC:
          type:
          - number
          - 'null'
          format: double
        dewPointC:
          type:
          - number
          - 'null'
          format: double
        pressureHpa:
          type:
          - number
          - 'null'
          format: double
          description: 'Uncalibrated: not a QNH.'
      required:
      - dewPointC
      - pressureHpa
      - temperatureC
      - wind
    StationStatus:
      type: object
      properties:
        stationId:
          type:
          - string
          - 'null'
          description: Null without a station.
        observation:
          oneOf:
          - $ref: '#/components/schemas/StationObservation'
          - type: 'null'
      required:
      - observation
      - stationId
    Syndicate:
      type: object
      properties:
        name:
          type: string
          maxLength: 60
        registration:
          type: string
          maxLength: 20
        aircraftType:
          type: string
          maxLength: 60
        aircraftClass:
          enum:
          - sep
          - sepSea
          - mep
          - tmg
          - microlightThreeAxis
          - microlightFlexwing
          - simulator
          - other
          type: string
          x-spec-enum-id: 7dc064e8d16da390
        meterKind:
          enum:
          - tacho
          - hobbs
          type: string
          x-spec-enum-id: aea174e5841ea919
        hourlyRateGbp:
          type: string
          format: decimal
          pattern: ^-?\d{0,10}(?:\.\d{0,2})?$
        fuelPricePerLitreGbp:
          type:
          - string
          - 'null'
          format: decimal
          pattern: ^-?\d{0,10}(?:\.\d{0,2})?$
        openingMeterReading:
          type: string
          format: decimal
          pattern: ^-?\d{0,10}(?:\.\d{0,2})?$
        openingEngineHours:
          type:
          - string
          - 'null'
          format: decimal
          pattern: ^-?\d{0,10}(?:\.\d{0,2})?$
        openingAirframeHours:
          type:
          - string
          - 'null'
          format: decimal
          pattern: ^-?\d{0,10}(?:\.\d{0,2})?$
        checkDueAirframeHours:
          type:
          - string
          - 'null'
          format: decimal
          pattern: ^-?\d{0,10}(?:\.\d{0,2})?$
        checkDueDate:
          type:
          - string
          - 'null'
          format: date
        id:
          type: string
          format: uuid
        role:
          enum:
          - admin
          - member
          type: string
          x-spec-enum-id: 13f41d897b84c2c5
        joinedAt:
          type: string
          format: date-time
        inviteCode:
          type:
          - string
          - 'null'
          description: Null if revoked, or if the user is not an admin.
        members:
          type: array
          items:
            $ref: '#/components/schemas/SyndicateMember'
        formerRates:
          type: array
          items:
            $ref: '#/components/schemas/FormerRate'
          description: Oldest first.
        meterReading:
          type: string
          format: decimal
          pattern: ^-?\d{0,10}(?:\.\d{0,2})?$
        engineHours:
          type:
          - string
          - 'null'
          format: decimal
          pattern: ^-?\d{0,10}(?:\.\d{0,2})?$
        airframeHours:
          type:
          - string
          - 'null'
          format: decimal
          pattern: ^-?\d{0,10}(?:\.\d{0,2})?$
        hoursToCheck:
          type:
          - string
          - 'null'
          format: decimal
          pattern: ^-?\d{0,10}(?:\.\d{0,2})?$
          description: Negative if the check is overdue.
        month:
          type: string
          description: The current month, as YYYY-MM.
        monthDueGbp:
          type: string
          format: decimal
          pattern: ^-?\d{0,10}(?:\.\d{0,2})?$
          description: The user's amount due for `month`.
      required:
      - aircraftClass
      - aircraftType
      - airframeHours
      - checkDueAirframeHours
      - checkDueDate
      - engineHours
      - formerRates
      - fuelPricePerLitreGbp
      - hourlyRateGbp
      - hoursToCheck
      - id
      - inviteCode
      - joinedAt
      - members
      - meterKind
      - meterReading
      - month
      - monthDueGbp
      - name
      - openingAirframeHours
      - openingEngineHours
      - openingMeterReading
      - registration
      - role
    SyndicateBilling:
      type: object
      properties:
        charge:
          $ref: '#/components/schemas/SyndicateCharge'
        corrections:
          type: array
          items:
            $ref: '#/components/schemas/SyndicateCorrection'
      required:
      - charge
      - corrections
    SyndicateCharge:
      type: object
      properties:
        date:
          type: string
          format: date
        meterStart:
          type: string
          format: decimal
          pattern: ^-?\d{0,10}(?:\.\d{0,2})?$
        meterEnd:
          type: string
          format: decimal
          pattern: ^-?\d{0,10}(?:\.\d{0,2})?$
        airframeHours:
          type:
          - string
          - 'null'
          format: decimal
          pattern: ^-?\d{0,10}(?:\.\d{0,2})?$
        fuelLitres:
          type:
          - string
          - 'null'
          format: decimal
          pattern: ^-?\d{0,10}(?:\.\d{0,2})?$
        id:
          type: string
          format: uuid
        fuelPaidGbp:
          type: string
          format: decimal
          pattern: ^-?\d{0,10}(?:\.\d{0,2})?$
        syndicateId:
          type: string
          format: uuid
        syndicateName:
          type: string
        registration:
          type: string
        meterKind:
          enum:
          - tacho
          - hobbs
          type: string
          x-spec-enum-id: aea174e5841ea919
        hourlyRateGbp:
          type: string
          format: decimal
          pattern: ^-?\d{0,10}(?:\.\d{0,2})?$
        chargeGbp:
          type: string
          format: decimal
          pattern: ^-?\d{0,10}(?:\.\d{0,2})?$
          description: Meter hours × hourlyRateGbp.
        costGbp:
          type: string
          format: decimal
          pattern: ^-?\d{0,10}(?:\.\d{0,2})?$
          description: chargeGbp − fuelPaidGbp. Negative for a credit.
        isVoid:
          type: boolean
      required:
      - airframeHours
      - chargeGbp
      - costGbp
      - date
      - fuelLitres
      - fuelPaidGbp
      - hourlyRateGbp
      - id
      - isVoid
      - meterEnd
      - meterKind
      - meterStart
      - registration
      - syndicateId
      - syndicateName
    SyndicateCorrection:
      type: object
      properties:
        id:
          type: integer
        author:
          oneOf:
          - $ref: '#/components/schemas/SyndicatePerson'
          - type: 'null'
        createdAt:
          type: string
          format: date-time
        changes:
          type: array
          items:
            $ref: '#/components/schemas/SyndicateFlightChange'
      required:
      - author
      - changes
      - createdAt
      - id
    SyndicateFlight:
      type: object
      description: '`billing` is null unless the user is the flight''s pilot or an
        admin.'
      properties:
        date:
          type: string
          format: date
        meterStart:
          type: string
          format: decimal
          pattern: ^-?\d{0,10}(?:\.\d{0,2})?$
        meterEnd:
          type: string
          format: decimal
          pattern: ^-?\d{0,10}(?:\.\d{0,2})?$
        airframeHours:
          type:
          - string
          - 'null'
          format: decimal
          pattern: ^-?\d{0,10}(?:\.\d{0,2})?$
        fuelLitres:
          type:
          - string
          - 'null'
          format: decimal
          pattern: ^-?\d{0,10}(?:\.\d{0,2})?$
        id:
          type: string
          format: uuid
        pilot:
          oneOf:
          - $ref: '#/components/schemas/SyndicatePerson'
          - type: 'null'
        isVoid:
          type: boolean
        billing:
          oneOf:
          - $ref: '#/components/schemas/SyndicateBilling'
          - type: 'null'
          readOnly: true
      required:
      - airframeHours
      - billing
      - date
      - fuelLitres
      - id
      - isVoid
      - meterEnd
      - meterStart
      - pilot
    SyndicateFlightChange:
      type: object
      properties:
        field:
          enum:
          - date
          - meter_start
          - meter_end
          - airframe_hours
          - fuel_litres
          - fuel_paid_gbp
          - hourly_rate_gbp
          - is_void
          type: string
          x-spec-enum-id: 0db2a7e9a5ca6181
        oldValue:
          type:
          - string
          - 'null'
        newValue:
          type:
          - string
          - 'null'
      required:
      - field
      - newValue
      - oldValue
    SyndicateFlightInput:
      type: object
      properties:
        date:
          type: string
          format: date
        meterStart:
          type: string
          format: decimal
          pattern: ^-?\d{0,10}(?:\.\d{0,2})?$
        meterEnd:
          type: string
          format: decimal
          pattern: ^-?\d{0,10}(?:\.\d{0,2})?$
        airframeHours:
          type:
          - string
          - 'null'
          format: decimal
          pattern: ^-?\d{0,10}(?:\.\d{0,2})?$
        fuelLitres:
          type:
          - string
          - 'null'
          format: decimal
          pattern: ^-?\d{0,10}(?:\.\d{0,2})?$
        fuelPaidGbp:
          type: string
          format: decimal
          pattern: ^-?\d{0,10}(?:\.\d{0,2})?$
        hourlyRateGbp:
          type: string
          format: decimal
          pattern: ^-?\d{0,10}(?:\.\d{0,2})?$
          description: Admins only.
      required:
      - airframeHours
      - date
      - fuelLitres
      - fuelPaidGbp
      - meterEnd
      - meterStart
    SyndicateMember:
      type: object
      properties:
        role:
          enum:
          - admin
          - member
          type: string
          x-spec-enum-id: 13f41d897b84c2c5
        id:
          type: string
          format: uuid
        name:
          type: string
      required:
      - id
      - name
      - role
    SyndicatePerson:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
      required:
      - id
      - name
    SyndicateRole:
      type: object
      properties:
        role:
          enum:
          - admin
          - member
          type: string
          x-spec-enum-id: 13f41d897b84c2c5
      required:
      - role
    SyndicateSettings:
      type: object
      properties:
        name:
          type: string
          maxLength: 60
        registration:
          type: string
          maxLength: 20
        aircraftType:
          type: string
          maxLength: 60
        aircraftClass:
          enum:
          - sep
          - sepSea
          - mep
          - tmg
          - microlightThreeAxis
          - microlightFlexwing
          - simulator
          - other
          type: string
          x-spec-enum-id: 7dc064e8d16da390
        meterKind:
          enum:
          - tacho
          - hobbs
          type: string
          x-spec-enum-id: aea174e5841ea919
        hourlyRateGbp:
          type: string
          format: decimal
          pattern: ^-?\d{0,10}(?:\.\d{0,2})?$
        fuelPricePerLitreGbp:
          type:
          - string
          - 'null'
          format: decimal
          pattern: ^-?\d{0,10}(?:\.\d{0,2})?$
        openingMeterReading:
          type: string
          format: decimal
          pattern: ^-?\d{0,10}(?:\.\d{0,2})?$
        openingEngineHours:
          type:
          - string
          - 'null'
          format: decimal
          pattern: ^-?\d{0,10}(?:\.\d{0,2})?$
        openingAirframeHours:
          type:
          - string
          - 'null'
          format: decimal
          pattern: ^-?\d{0,10}(?:\.\d{0,2})?$
        checkDueAirframeHours:
          type:
          - string
          - 'null'
          format: decimal
          pattern: ^-?\d{0,10}(?:\.\d{0,2})?$
        checkDueDate:
          type:
          - string
          - 'null'
          format: date
      required:
      - aircraftClass
      - aircraftType
      - checkDueAirframeHours
      - checkDueDate
      - fuelPricePerLitreGbp
      - hourlyRateGbp
      - meterKind
      - name
      - openingAirframeHours
      - openingEngineHours
      - openingMeterReading
      - registration
    SyndicatesChangedEvent:
      type: object
      description: An admin has changed the user's booking, charge or membership.
      properties:
        type:
          enum:
          - syndicatesChanged
          type: string
          x-spec-enum-id: 7d0f2a10266b654f
          readOnly: true
          default: syndicatesChanged
      required:
      - type
    Taf:
      type: object
      properties:
        icao:
          type: string
        stationName:
          type: string
        latitude:
          type: number
          format: double
        longitude:
          type: number
          format: double
        rawText:
          type: string
        issuedAt:
          type: string
          format: date-time
        expiresAt:
          type: string
          format: date-time
        decoded:
          oneOf:
          - $ref: '#/components/schemas/DecodedTaf'
          - type: 'null'
      required:
      - decoded
      - expiresAt
      - icao
      - issuedAt
      - latitude
      - longitude
      - rawText
      - stationName
    Thermal:
      type: object
      properties:
        strengthKt:
          type: number
          format: double
        heightFt:
          type: integer
          description: Above ground.
      required:
      - heightFt
      - strengthKt
    Track:
      type: object
      properties:
        points:
          type: array
          items:
            $ref: '#/components/schemas/TrackPoint'
          maxItems: 20000
      required:
      - points
    TrackPoint:
      type: object
      properties:
        latitude:
          type: number
          format: double
          maximum: 90
          minimum: -90
        longitude:
          type: number
          format: double
          maximum: 180
          minimum: -180
        timestampMs:
          type: integer
          maximum: 9007199254740992
          minimum: 0
          format: int64
        altitudeFt:
          type:
          - number
          - 'null'
          format: double
        speedKt:
          type:
          - number
          - 'null'
          format: double
        isLanding:
          type: boolean
      required:
      - altitudeFt
      - latitude
      - longitude
      - speedKt
      - timestampMs
    Traffic:
      type: object
      properties:
        date:
          type: string
          format: date
        inbound:
          type: array
          items:
            $ref: '#/components/schemas/TrafficEntry'
        outbound:
          type: array
          items:
            $ref: '#/components/schemas/TrafficEntry'
      required:
      - date
      - inbound
      - outbound
    TrafficCompletion:
      type: object
      properties:
        kind:
          enum:
          - arrival
          - departure
          - bookOut
          type: string
          x-spec-enum-id: a4442d1ecd1e5c5b
        isCompleted:
          type: boolean
      required:
      - isCompleted
      - kind
    TrafficEntry:
      type: object
      properties:
        kind:
          enum:
          - arrival
          - departure
          - bookOut
          type: string
          x-spec-enum-id: a4442d1ecd1e5c5b
        movement:
          $ref: '#/components/schemas/Movement'
        estimatedAt:
          type:
          - string
          - 'null'
          format: date-time
        completedAt:
          type:
          - string
          - 'null'
          format: date-time
      required:
      - completedAt
      - estimatedAt
      - kind
      - movement
    Venue:
      type: object
      properties:
        id:
          type: string
          readOnly: true
          description: The element, such as node/123.
        kind:
          enum:
          - cafe
          - pub
          - restaurant
          type: string
          x-spec-enum-id: e7505f02a868b3d6
          readOnly: true
        name:
          type: string
          readOnly: true
        latitude:
          type: number
          format: double
          readOnly: true
        longitude:
          type: number
          format: double
          readOnly: true
        openingHours:
          type:
          - string
          - 'null'
          readOnly: true
          description: In OpenStreetMap's syntax.
        phone:
          type:
          - string
          - 'null'
          readOnly: true
      required:
      - id
      - kind
      - latitude
      - longitude
      - name
      - openingHours
      - phone
    WeatherSnapshot:
      type: object
      properties:
        isSample:
          type: boolean
        forecast:
          oneOf:
          - $ref: '#/components/schemas/Forecast'
          - type: 'null'
        metar:
          oneOf:
          - $ref: '#/components/schemas/Metar'
          - type: 'null'
        taf:
          oneOf:
          - $ref: '#/components/schemas/Taf'
          - type: 'null'
        station:
          oneOf:
          - $ref: '#/components/schemas/StationObservation'
          - type: 'null'
      required:
      - forecast
      - isSample
      - metar
      - station
      - taf
    Wind:
      type: object
      properties:
        directionDeg:
          type:
          - integer
          - 'null'
          description: True. Null if variable.
        speedKt:
          type: integer
        gustKt:
          type:
          - integer
          - 'null'
      required:
      - directionDeg
      - gustKt
      - speedKt
  securitySchemes:
    jwtAuth:
      type: http
      scheme: bearer
      bearerFormat: JWT
servers:
- url: /api/v1
