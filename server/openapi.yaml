openapi: 3.1.0
info:
  title: ZoneAhead API
  version: 1.0.0
  description: |
    The server validates every request against this file, and the tests validate every response.

    Access is checked in this order: session (`unauthenticated`), contract (`contract_locked`,
    `contract_read_only`), tier (`tier_required`), role (`role_required`).
    Another organisation's record gives `not_found`.

    A write of a synced record carries `updated_at`, the time of the edit. One that is not later than
    the stored version is ignored, and the answer holds the stored record, or null if it is deleted.
    Fields that the server owns, and unknown ones, are ignored. A body is at most 512 KB.
servers:
  - url: /
security:
  - bearerAuth: []

paths:
  /health:
    get:
      operationId: getHealth
      summary: Check that the server can reach its database
      security: []
      responses:
        '200': { $ref: '#/components/responses/Ok' }
        default: { $ref: '#/components/responses/Error' }
  /auth/password:
    post:
      operationId: signInWithPassword
      summary: Sign in with a password
      description: >-
        An unknown email and a wrong password both give `invalid_credentials`.
      security: []
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/PasswordSignIn' } } }
      responses:
        '200': { $ref: '#/components/responses/Session' }
        default: { $ref: '#/components/responses/Error' }
  /auth/magic:
    post:
      operationId: requestMagicLink
      summary: Mail a one-time sign-in code
      description: >-
        The answer is the same whether or not the email has an account.
      security: []
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/MagicLinkRequest' } } }
      responses:
        '200': { $ref: '#/components/responses/Ok' }
        default: { $ref: '#/components/responses/Error' }
  /auth/magic/verify:
    post:
      operationId: verifyMagicCode
      summary: Exchange a mailed code for a session
      description: >-
        An unknown, used or expired code gives `invalid_code`.
      security: []
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/MagicCode' } } }
      responses:
        '200': { $ref: '#/components/responses/Session' }
        default: { $ref: '#/components/responses/Error' }
  /auth/sign-out:
    post:
      operationId: signOut
      summary: End this session
      responses:
        '200': { $ref: '#/components/responses/Ok' }
        default: { $ref: '#/components/responses/Error' }
  /open/{target}:
    get:
      operationId: getAppLinkPage
      summary: The page behind a link in a mail
      description: >-
        Links to `zoneahead://{target}?code=`. It neither checks nor uses up the code.
      security: []
      parameters:
        - { name: target, in: path, required: true, schema: { type: string, enum: [magic, invite, alerts] } }
        - { name: code, in: query, schema: { type: string, pattern: '^[0-9A-Z-]{1,40}$' } }
      responses:
        '200':
          description: An HTML page.
          content: { text/html: { schema: { type: string } } }
        default: { $ref: '#/components/responses/Error' }
  /me/contract:
    get:
      operationId: getContract
      summary: Get the user's contract and access
      description: >-
        Answers under any contract, and for a user without a membership.
      responses:
        '200':
          description: The contract.
          content: { application/json: { schema: { $ref: '#/components/schemas/Contract' } } }
        default: { $ref: '#/components/responses/Error' }
  /me/password:
    put:
      operationId: setPassword
      summary: Set the password
      description: >-
        Ends the user's other sessions.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/NewPassword' } } }
      responses:
        '200': { $ref: '#/components/responses/Ok' }
        default: { $ref: '#/components/responses/Error' }
  /me/settings:
    put:
      operationId: putSettings
      summary: Replace the user's settings
      description: >-
        Allowed under any contract and tier. A `selected_vehicle_id` outside the user's fleet is stored as null.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/SettingsInput' } } }
      responses:
        '200':
          description: The stored record.
          content: { application/json: { schema: { $ref: '#/components/schemas/SettingsResult' } } }
        default: { $ref: '#/components/responses/Error' }
  /account/delete:
    post:
      operationId: deleteAccount
      summary: Delete the user's account and personal data
      description: >-
        Allowed under any contract. The fleet's records stay. Gives `last_manager` only to a last manager
        who has other active members and is able to promote one.
      responses:
        '200': { $ref: '#/components/responses/Ok' }
        default: { $ref: '#/components/responses/Error' }
  /sync:
    get:
      operationId: getSyncPage
      summary: Get the records that changed
      description: >-
        Send no parameter for a full sync, `since` with `scope_key` for changes, or `page_token` alone for
        the next page. Apply the pages in order: a later page may replace or delete a record of an earlier
        one. A locked contract gives `contract_locked`; a token from another scope gives `page_token_expired`.
      parameters:
        - name: since
          in: query
          description: The `next_cursor` of the last complete sync.
          allowReserved: true
          schema: { $ref: '#/components/schemas/Timestamp' }
        - name: scope_key
          in: query
          description: The key that the cache was filled under. If it is not the current one, the sync is full.
          schema: { type: string, maxLength: 100 }
        - { name: page_token, in: query, schema: { type: string, minLength: 1, maxLength: 1000 } }
      responses:
        '200':
          description: One page of about 1 MB at most.
          content: { application/json: { schema: { $ref: '#/components/schemas/SyncPage' } } }
        default: { $ref: '#/components/responses/Error' }
  /vehicles/{id}:
    parameters:
      - { name: id, in: path, required: true, schema: { $ref: '#/components/schemas/Id' } }
    put:
      operationId: putVehicle
      summary: Create or replace a vehicle
      description: >-
        Needs Pro, or a Fleet manager. May give `plate_taken` or `vehicle_limit_reached`.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/VehicleInput' } } }
      responses:
        '200':
          description: The stored record.
          content: { application/json: { schema: { $ref: '#/components/schemas/VehicleResult' } } }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteVehicle
      summary: Delete a vehicle
      description: >-
        Also deletes its credentials, and clears it from trips and from users' settings.
      parameters:
        - $ref: '#/components/parameters/UpdatedAt'
      responses:
        '200':
          description: Null, or the record if it has a later edit.
          content: { application/json: { schema: { $ref: '#/components/schemas/VehicleResult' } } }
        default: { $ref: '#/components/responses/Error' }
  /credentials/{id}:
    parameters:
      - { name: id, in: path, required: true, schema: { $ref: '#/components/schemas/Id' } }
    put:
      operationId: putCredential
      summary: Create or replace a credential
      description: >-
        Needs Pro, or a Fleet manager. An unknown or deleted vehicle gives `not_found` with the field.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/CredentialInput' } } }
      responses:
        '200':
          description: The stored record.
          content: { application/json: { schema: { $ref: '#/components/schemas/CredentialResult' } } }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteCredential
      summary: Delete a credential
      parameters:
        - $ref: '#/components/parameters/UpdatedAt'
      responses:
        '200':
          description: Null, or the record if it has a later edit.
          content: { application/json: { schema: { $ref: '#/components/schemas/CredentialResult' } } }
        default: { $ref: '#/components/responses/Error' }
  /trips/{id}:
    parameters:
      - { name: id, in: path, required: true, schema: { $ref: '#/components/schemas/Id' } }
    put:
      operationId: putTrip
      summary: Create or replace a trip with its stops
      description: >-
        Needs Pro or Fleet. A Fleet driver changes only their own trips. A deleted vehicle is stored as
        null; an unknown one gives `not_found` with the field.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/TripInput' } } }
      responses:
        '200':
          description: The stored record.
          content: { application/json: { schema: { $ref: '#/components/schemas/TripResult' } } }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteTrip
      summary: Delete a trip with its stops
      parameters:
        - $ref: '#/components/parameters/UpdatedAt'
      responses:
        '200':
          description: Null, or the record if it has a later edit.
          content: { application/json: { schema: { $ref: '#/components/schemas/TripResult' } } }
        default: { $ref: '#/components/responses/Error' }
  /watched-zones/{zone_id}:
    parameters:
      - { name: zone_id, in: path, required: true, schema: { $ref: '#/components/schemas/Id' } }
    put:
      operationId: putWatchedZone
      summary: Create or replace a watchlist entry
      description: >-
        Needs Pro or Fleet.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/WatchedZoneInput' } } }
      responses:
        '200':
          description: The stored record.
          content: { application/json: { schema: { $ref: '#/components/schemas/WatchedZoneResult' } } }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteWatchedZone
      summary: Delete a watchlist entry
      parameters:
        - $ref: '#/components/parameters/UpdatedAt'
      responses:
        '200':
          description: Null, or the record if it has a later edit.
          content: { application/json: { schema: { $ref: '#/components/schemas/WatchedZoneResult' } } }
        default: { $ref: '#/components/responses/Error' }
  /alert-reads/{notice_id}:
    parameters:
      - { name: notice_id, in: path, required: true, schema: { $ref: '#/components/schemas/Id' } }
    put:
      operationId: putAlertRead
      summary: Create or replace a read mark
      description: >-
        Needs Pro or Fleet. Allowed while the contract is read-only.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/AlertReadInput' } } }
      responses:
        '200':
          description: The stored record.
          content: { application/json: { schema: { $ref: '#/components/schemas/AlertReadResult' } } }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteAlertRead
      summary: Delete a read mark
      parameters:
        - $ref: '#/components/parameters/UpdatedAt'
      responses:
        '200':
          description: Null, or the record if it has a later edit.
          content: { application/json: { schema: { $ref: '#/components/schemas/AlertReadResult' } } }
        default: { $ref: '#/components/responses/Error' }
  /invites:
    post:
      operationId: createInvite
      summary: Invite a member
      description: >-
        Needs a Fleet manager. With `email`, the code is mailed, is bound to that address and replaces
        an earlier invite to it. May give `already_member` or `mail_unavailable`.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/InviteInput' } } }
      responses:
        '200':
          description: The open invite.
          content: { application/json: { schema: { $ref: '#/components/schemas/Invite' } } }
        default: { $ref: '#/components/responses/Error' }
  /invites/accept:
    post:
      operationId: acceptInvite
      summary: Join an organisation
      description: >-
        For an existing account the password is checked, never set. May give `invalid_code`,
        `invite_email_mismatch`, `invalid_credentials`, `password_too_short` or `already_member`.
      security: []
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/InviteAcceptance' } } }
      responses:
        '200': { $ref: '#/components/responses/Session' }
        default: { $ref: '#/components/responses/Error' }
  /invites/{id}:
    parameters:
      - { name: id, in: path, required: true, schema: { $ref: '#/components/schemas/Id' } }
    delete:
      operationId: revokeInvite
      summary: Revoke an open invite
      description: >-
        Needs a Fleet manager.
      responses:
        '200':
          description: The record is null.
          content: { application/json: { schema: { $ref: '#/components/schemas/MemberResult' } } }
        default: { $ref: '#/components/responses/Error' }
  /members/{id}:
    parameters:
      - { name: id, in: path, required: true, schema: { $ref: '#/components/schemas/Id' } }
    put:
      operationId: changeMemberRole
      summary: Change a member's role
      description: >-
        Needs a Fleet manager. May give `last_manager`.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/MemberInput' } } }
      responses:
        '200':
          description: The stored record.
          content: { application/json: { schema: { $ref: '#/components/schemas/MemberResult' } } }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: removeMember
      summary: Remove a member or an open invite
      description: >-
        Needs a Fleet manager. May give `last_manager`.
      responses:
        '200':
          description: The record is null.
          content: { application/json: { schema: { $ref: '#/components/schemas/MemberResult' } } }
        default: { $ref: '#/components/responses/Error' }
  /geocode:
    get:
      operationId: geocode
      summary: Find places by name, postcode or address
      description: >-
        Available on every tier, unless the contract is locked.
      parameters:
        - name: q
          in: query
          required: true
          allowReserved: true
          schema: { type: string, minLength: 1, maxLength: 300 }
      responses:
        '200':
          description: Places, best first.
          content: { application/json: { schema: { $ref: '#/components/schemas/GeocodeResults' } } }
        default: { $ref: '#/components/responses/Error' }

components:
  securitySchemes:
    bearerAuth: { type: http, scheme: bearer }

  parameters:
    UpdatedAt:
      name: updated_at
      in: query
      required: true
      allowReserved: true
      schema: { $ref: '#/components/schemas/Timestamp' }

  responses:
    Ok:
      description: Done.
      content:
        application/json:
          schema: { type: object, required: [ok], properties: { ok: { type: boolean, const: true } } }
    Session:
      description: A bearer token. It expires 90 days after its last use.
      content:
        application/json:
          schema: { type: object, required: [token], properties: { token: { type: string } } }
    Error:
      description: The request was refused or failed.
      content: { application/json: { schema: { $ref: '#/components/schemas/Error' } } }

  schemas:
    Id: { type: string, pattern: '^[0-9a-fA-F]{8}(-[0-9a-fA-F]{4}){3}-[0-9a-fA-F]{12}$' }
    OptionalId: { type: [string, 'null'], pattern: '^[0-9a-fA-F]{8}(-[0-9a-fA-F]{4}){3}-[0-9a-fA-F]{12}$' }
    Date: { type: string, format: date, pattern: '^[1-9]' }
    OptionalDate: { type: [string, 'null'], format: date, pattern: '^[1-9]' }
    Timestamp:
      type: string
      format: date-time
      pattern: '^[1-9][0-9-]{9}T\d\d:\d\d:[0-5]\d(\.\d{1,9})?(Z|[+-](0\d|1[0-4]):\d\d)$'
    OptionalTimestamp: { type: [string, 'null'], format: date-time }
    OptionalText: { type: [string, 'null'] }
    Email:
      description: Case and surrounding spaces are ignored.
      type: string
      maxLength: 254
      pattern: '^\s*[^\s@<>,;"]+@[^\s@<>,;".]+(\.[^\s@<>,;".]+)+\s*$'
    Code:
      description: A one-time code in any case and with any separators, or the link that contains it.
      type: string
      minLength: 1
      maxLength: 1000
    Country: { type: string, pattern: '^[A-Z]{2}$' }
    Language: { type: string, enum: [en, de, fr, es, it, nl, pl, ro, cs] }
    TimeZone: { description: An IANA time zone name., type: string, minLength: 1, maxLength: 64 }
    Role: { type: string, enum: [manager, driver] }
    VehicleClass: { type: string, enum: [truck, bus, coach, van, car] }
    VehicleClasses: { type: array, items: { $ref: '#/components/schemas/VehicleClass' } }
    Fuel: { type: string, enum: [diesel, petrol, electric, hybrid, gas, hydrogen] }
    CredentialKind: { type: string, enum: [badge, vignette, registration] }
    ZoneIds: { type: array, maxItems: 1000, items: { $ref: '#/components/schemas/Id' } }
    Latitude: { type: number, minimum: -90, maximum: 90 }
    Longitude: { type: number, minimum: -180, maximum: 180 }
    Radius: { type: number, minimum: 0, maximum: 1000000 }

    Error:
      type: object
      required: [error]
      properties:
        error:
          type: object
          required: [code, message]
          properties:
            code:
              type: string
              enum:
                - invalid_request # 400
                - invalid_code # 400
                - invite_email_mismatch # 400
                - password_too_short # 400
                - unauthenticated # 401
                - invalid_credentials # 401
                - contract_locked # 403
                - contract_read_only # 403
                - tier_required # 403
                - role_required # 403
                - vehicle_limit_reached # 403
                - not_found # 404
                - method_not_allowed # 405
                - plate_taken # 409
                - last_manager # 409
                - already_member # 409
                - page_token_expired # 409
                - payload_too_large # 413
                - unsupported_media_type # 415
                - rate_limited # 429, with Retry-After
                - internal_error # 500
                - service_unavailable # 503
                - mail_unavailable # 503
            message: { description: For developers. The app translates `code`., type: string }
            field:
              { description: 'A parameter or a path into the body, such as `stops.0.lat`.', type: string }

    PasswordSignIn:
      type: object
      required: [email, password]
      properties:
        email: { $ref: '#/components/schemas/Email' }
        password: { type: string, minLength: 1, maxLength: 200 }
    MagicLinkRequest:
      type: object
      required: [email]
      properties:
        email: { $ref: '#/components/schemas/Email' }
    MagicCode:
      type: object
      required: [code]
      properties:
        code: { $ref: '#/components/schemas/Code' }
    NewPassword:
      type: object
      required: [password]
      properties:
        password: { description: At least 8 characters., type: string, maxLength: 200 }
    InviteAcceptance:
      description: '`language` and `time_zone` are the first settings of a new account.'
      type: object
      required: [code, email, password]
      properties:
        code: { $ref: '#/components/schemas/Code' }
        email: { $ref: '#/components/schemas/Email' }
        password: { description: At least 8 characters for a new account., type: string, maxLength: 200 }
        language: { $ref: '#/components/schemas/Language' }
        time_zone: { $ref: '#/components/schemas/TimeZone' }
    InviteInput:
      description: "`role` defaults to driver. `language` is that of the mail and defaults to the sender's."
      type: object
      properties:
        email: { $ref: '#/components/schemas/Email' }
        role: { $ref: '#/components/schemas/Role' }
        language: { $ref: '#/components/schemas/Language' }
    Invite:
      type: object
      required: [record, code, url]
      properties:
        record: { $ref: '#/components/schemas/Member' }
        code: { description: Null for an emailed invite. It is shown only once., type: [string, 'null'] }
        url: { description: A link that opens the app with the code., type: [string, 'null'] }
    MemberInput:
      type: object
      required: [role]
      properties:
        role: { $ref: '#/components/schemas/Role' }
    Member:
      type: object
      required: [id, user_id, role, status, email, expires_at, created_at]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        user_id: { $ref: '#/components/schemas/OptionalId' }
        role: { $ref: '#/components/schemas/Role' }
        status: { type: string, enum: [invited, active] }
        email: { $ref: '#/components/schemas/OptionalText' }
        expires_at: { $ref: '#/components/schemas/OptionalTimestamp' }
        created_at: { $ref: '#/components/schemas/Timestamp' }

    Contract:
      description: Dates are inclusive. Without a membership, the status is none and the organisation's fields are null.
      type: object
      required:
        [
          user_id,
          email,
          has_password,
          role,
          org_id,
          organisation_name,
          tier,
          status,
          contract_ends,
          past_due_since,
          access,
          full_access_until,
          read_only_until,
          vehicle_limit,
          billing_portal_url,
        ]
      properties:
        user_id: { $ref: '#/components/schemas/Id' }
        email: { type: string }
        has_password: { type: boolean }
        role: { type: [string, 'null'], enum: [manager, driver, null] }
        org_id: { $ref: '#/components/schemas/OptionalId' }
        organisation_name: { $ref: '#/components/schemas/OptionalText' }
        tier: { type: [string, 'null'], enum: [basic, pro, fleet, null] }
        status: { type: string, enum: [active, past_due, cancelled, none] }
        contract_ends: { $ref: '#/components/schemas/OptionalDate' }
        past_due_since: { $ref: '#/components/schemas/OptionalDate' }
        access: { type: string, enum: [full, read_only, locked] }
        full_access_until: { $ref: '#/components/schemas/OptionalDate' }
        read_only_until: { $ref: '#/components/schemas/OptionalDate' }
        vehicle_limit: { description: Null is unlimited., type: [integer, 'null'] }
        billing_portal_url: { type: string }

    VehicleFilters:
      description: Any one filter must match, in all of its conditions. Null matches every vehicle.
      type: [array, 'null']
      minItems: 1
      items:
        type: object
        properties:
          class_in: { $ref: '#/components/schemas/VehicleClasses' }
          fuel_in: { type: array, items: { $ref: '#/components/schemas/Fuel' } }
          euro_standard_lt: { type: integer }
          gross_weight_t_gt: { type: number }
          gross_weight_t_lte: { type: number }
          first_registered_on_gte: { $ref: '#/components/schemas/Date' }
          first_registered_on_lt: { $ref: '#/components/schemas/Date' }
          plate_country_not_in: { type: array, items: { $ref: '#/components/schemas/Country' } }
    Zone:
      type: object
      required:
        [
          id,
          slug,
          name,
          country,
          type,
          authority,
          required_credential,
          credential_scheme_ids,
          credential_vehicle_filters,
          is_credential_notice_only,
          has_daily_notices,
          valid_from,
          valid_to,
          penalty_summary,
          source_url,
          verified_on,
          evidence,
          geometry,
          is_outline_approximate,
          outline_source,
          outline_accuracy_m,
          updated_at,
        ]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        slug: { type: string }
        name: { type: string }
        country: { $ref: '#/components/schemas/Country' }
        type: { type: string, enum: [city, municipal, highway] }
        authority: { type: string }
        required_credential: { type: [string, 'null'], enum: [badge, vignette, registration, null] }
        credential_scheme_ids: { type: array, items: { type: string } }
        credential_vehicle_filters: { $ref: '#/components/schemas/VehicleFilters' }
        is_credential_notice_only: { type: boolean }
        has_daily_notices: { type: boolean }
        valid_from: { $ref: '#/components/schemas/OptionalDate' }
        valid_to: { $ref: '#/components/schemas/OptionalDate' }
        penalty_summary: { $ref: '#/components/schemas/OptionalText' }
        source_url: { $ref: '#/components/schemas/OptionalText' }
        verified_on: { $ref: '#/components/schemas/OptionalDate' }
        evidence: { type: string, enum: [source_opened, recalled] }
        geometry: { $ref: '#/components/schemas/MultiPolygon' }
        is_outline_approximate: { type: boolean }
        outline_source: { $ref: '#/components/schemas/OptionalText' }
        outline_accuracy_m: { type: [integer, 'null'] }
        updated_at: { $ref: '#/components/schemas/Timestamp' }
    MultiPolygon:
      type: object
      required: [type, coordinates]
      properties:
        type: { type: string, enum: [MultiPolygon] }
        coordinates:
          type: array
          items: { type: array, items: { type: array, items: { type: array, items: { type: number } } } }
    ZoneRule:
      type: object
      required:
        [
          id,
          zone_id,
          position,
          vehicle_classes,
          min_euro_standard,
          fuels_allowed,
          max_weight_t,
          time_window,
          text_summary,
          vehicle_filters,
          valid_from,
          valid_to,
          active_weekdays,
          active_months,
          requires_manual_check,
          charge_summary,
        ]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        zone_id: { $ref: '#/components/schemas/Id' }
        position: { description: Display order within the zone., type: integer }
        vehicle_classes: { $ref: '#/components/schemas/VehicleClasses' }
        min_euro_standard: { type: integer }
        fuels_allowed:
          {
            description: Null is every fuel.,
            type: [array, 'null'],
            items: { $ref: '#/components/schemas/Fuel' },
          }
        max_weight_t: { type: [number, 'null'] }
        time_window: { $ref: '#/components/schemas/OptionalText' }
        text_summary: { type: string }
        vehicle_filters: { $ref: '#/components/schemas/VehicleFilters' }
        valid_from: { $ref: '#/components/schemas/OptionalDate' }
        valid_to: { $ref: '#/components/schemas/OptionalDate' }
        active_weekdays: { description: 1 is Monday., type: [array, 'null'], items: { type: integer } }
        active_months: { type: [array, 'null'], items: { type: integer } }
        requires_manual_check: { type: boolean }
        charge_summary: { $ref: '#/components/schemas/OptionalText' }
    Exemption:
      type: object
      required: [id, zone_id, position, description, applies_to_classes, vehicle_filters, rule_ids]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        zone_id: { $ref: '#/components/schemas/Id' }
        position: { description: Display order within the zone., type: integer }
        description: { type: string }
        applies_to_classes: { $ref: '#/components/schemas/VehicleClasses' }
        vehicle_filters: { $ref: '#/components/schemas/VehicleFilters' }
        rule_ids:
          {
            description: Null is every rule.,
            type: [array, 'null'],
            items: { $ref: '#/components/schemas/Id' },
          }
    Notice:
      type: object
      required:
        [
          id,
          zone_id,
          effective_date,
          effective_until,
          kind,
          severity,
          summary,
          source_authority,
          affected_classes,
          vehicle_filters,
          time_window,
          published_at,
          lifted_at,
        ]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        zone_id: { $ref: '#/components/schemas/Id' }
        effective_date: { $ref: '#/components/schemas/Date' }
        effective_until: { $ref: '#/components/schemas/OptionalDate' }
        kind: { type: string, enum: [daily_rule, temporary_ban, weather_restriction] }
        severity: { type: string, enum: [info, restriction, ban] }
        summary: { type: string }
        source_authority: { type: string }
        affected_classes: { $ref: '#/components/schemas/VehicleClasses' }
        vehicle_filters: { $ref: '#/components/schemas/VehicleFilters' }
        time_window: { $ref: '#/components/schemas/OptionalText' }
        published_at: { $ref: '#/components/schemas/Timestamp' }
        lifted_at: { $ref: '#/components/schemas/OptionalTimestamp' }
    CredentialScheme:
      type: object
      required: [id, name, kind, country, purchase_url, lead_time_days]
      properties:
        id: { type: string }
        name: { type: string }
        kind: { $ref: '#/components/schemas/CredentialKind' }
        country: { $ref: '#/components/schemas/Country' }
        purchase_url: { $ref: '#/components/schemas/OptionalText' }
        lead_time_days: { type: [integer, 'null'] }

    VehicleInput:
      type: object
      required: [plate, class, euro_standard, fuel, gross_weight_t, updated_at]
      properties:
        plate:
          description: Normalised, with upper-case letters, digits and single inner hyphens.
          type: string
          minLength: 2
          maxLength: 12
          pattern: '^[\p{L}\p{Nd}]+(-[\p{L}\p{Nd}]+)*$'
        plate_country: { type: [string, 'null'], pattern: '^[A-Z]{2}$' }
        class: { $ref: '#/components/schemas/VehicleClass' }
        euro_standard: { type: integer, minimum: 0, maximum: 7 }
        fuel: { $ref: '#/components/schemas/Fuel' }
        engine_fuel: { type: [string, 'null'], enum: [diesel, petrol, null] }
        gross_weight_t: { type: number, minimum: 0.5, maximum: 60 }
        first_registered_on: { $ref: '#/components/schemas/OptionalDate' }
        updated_at: { $ref: '#/components/schemas/Timestamp' }
    Vehicle:
      allOf:
        - $ref: '#/components/schemas/VehicleInput'
        - type: object
          required: [id, org_id, created_by]
          properties:
            id: { $ref: '#/components/schemas/Id' }
            org_id: { $ref: '#/components/schemas/Id' }
            created_by: { $ref: '#/components/schemas/OptionalId' }
    CredentialInput:
      description: '`zone_id` and `scheme_id` exclude each other. A null `valid_to` is valid for life.'
      type: object
      required: [vehicle_id, kind, valid_from, updated_at]
      properties:
        vehicle_id: { $ref: '#/components/schemas/Id' }
        zone_id: { $ref: '#/components/schemas/OptionalId' }
        scheme_id: { type: [string, 'null'], maxLength: 100 }
        kind: { $ref: '#/components/schemas/CredentialKind' }
        label: { type: [string, 'null'], maxLength: 200 }
        valid_from: { $ref: '#/components/schemas/Date' }
        valid_to: { $ref: '#/components/schemas/OptionalDate' }
        updated_at: { $ref: '#/components/schemas/Timestamp' }
    Credential:
      allOf:
        - $ref: '#/components/schemas/CredentialInput'
        - type: object
          required: [id]
          properties:
            id: { $ref: '#/components/schemas/Id' }
    TripStop:
      type: object
      required: [id, order, address, lat, lng, precision, radius_m, zone_ids]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        order: { description: Unique within the trip., type: integer, minimum: 0, maximum: 100 }
        address: { type: string, maxLength: 500 }
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }
        precision: { type: string, enum: [address, street, postcode, district, town, pin, coordinates, zone] }
        radius_m: { $ref: '#/components/schemas/Radius' }
        zone_ids: { $ref: '#/components/schemas/ZoneIds' }
    TripRoute:
      type: [object, 'null']
      required: [name, points, radius_m, zone_ids]
      properties:
        name: { type: [string, 'null'], maxLength: 500 }
        points:
          description: '[lng, lat] pairs.'
          type: array
          minItems: 2
          maxItems: 5000
          items: { type: array, minItems: 2, maxItems: 2, items: { $ref: '#/components/schemas/Longitude' } }
        radius_m: { $ref: '#/components/schemas/Radius' }
        zone_ids: { $ref: '#/components/schemas/ZoneIds' }
    TripInput:
      type: object
      required: [name, date, stops, updated_at]
      properties:
        name: { type: string, minLength: 1, maxLength: 500 }
        vehicle_id: { $ref: '#/components/schemas/OptionalId' }
        date: { $ref: '#/components/schemas/Date' }
        stops: { type: array, minItems: 1, maxItems: 10, items: { $ref: '#/components/schemas/TripStop' } }
        route: { $ref: '#/components/schemas/TripRoute' }
        updated_at: { $ref: '#/components/schemas/Timestamp' }
    Trip:
      allOf:
        - $ref: '#/components/schemas/TripInput'
        - type: object
          required: [id, org_id, created_by]
          properties:
            id: { $ref: '#/components/schemas/Id' }
            org_id: { $ref: '#/components/schemas/Id' }
            created_by: { $ref: '#/components/schemas/OptionalId' }
    WatchedZoneInput:
      type: object
      required: [updated_at]
      properties:
        updated_at: { $ref: '#/components/schemas/Timestamp' }
    WatchedZone:
      allOf:
        - $ref: '#/components/schemas/WatchedZoneInput'
        - type: object
          required: [id, zone_id]
          properties:
            id: { $ref: '#/components/schemas/Id' }
            zone_id: { $ref: '#/components/schemas/Id' }
    AlertReadInput:
      description: A notice is read while `read_at` is not before its `published_at`.
      type: object
      required: [read_at, updated_at]
      properties:
        read_at: { $ref: '#/components/schemas/Timestamp' }
        updated_at: { $ref: '#/components/schemas/Timestamp' }
    AlertRead:
      allOf:
        - $ref: '#/components/schemas/AlertReadInput'
        - type: object
          required: [id, notice_id]
          properties:
            id: { $ref: '#/components/schemas/Id' }
            notice_id: { $ref: '#/components/schemas/Id' }
    SettingsInput:
      description: A field that is left out keeps its stored value.
      type: object
      required: [updated_at]
      properties:
        alert_time: { type: string, pattern: '^([01][0-9]|2[0-3]):[0-5][0-9]$' }
        time_zone: { $ref: '#/components/schemas/TimeZone' }
        language: { $ref: '#/components/schemas/Language' }
        follows_device_language: { type: boolean }
        email_alerts_enabled: { type: boolean }
        notifications_enabled: { type: boolean }
        selected_vehicle_id: { $ref: '#/components/schemas/OptionalId' }
        weight_unit: { type: string, enum: [t, kg] }
        distance_unit: { type: string, enum: [km, mi] }
        updated_at: { $ref: '#/components/schemas/Timestamp' }
    Settings:
      allOf:
        - $ref: '#/components/schemas/SettingsInput'
        - type: object
          required: [id]
          properties:
            id: { $ref: '#/components/schemas/Id' }

    VehicleResult:
      type: object
      required: [record]
      properties:
        record: { oneOf: [{ $ref: '#/components/schemas/Vehicle' }, { type: 'null' }] }
    CredentialResult:
      type: object
      required: [record]
      properties:
        record: { oneOf: [{ $ref: '#/components/schemas/Credential' }, { type: 'null' }] }
    TripResult:
      type: object
      required: [record]
      properties:
        record: { oneOf: [{ $ref: '#/components/schemas/Trip' }, { type: 'null' }] }
    WatchedZoneResult:
      type: object
      required: [record]
      properties:
        record: { oneOf: [{ $ref: '#/components/schemas/WatchedZone' }, { type: 'null' }] }
    AlertReadResult:
      type: object
      required: [record]
      properties:
        record: { oneOf: [{ $ref: '#/components/schemas/AlertRead' }, { type: 'null' }] }
    SettingsResult:
      type: object
      required: [record]
      properties:
        record: { oneOf: [{ $ref: '#/components/schemas/Settings' }, { type: 'null' }] }
    MemberResult:
      type: object
      required: [record]
      properties:
        record: { oneOf: [{ $ref: '#/components/schemas/Member' }, { type: 'null' }] }

    SyncPage:
      description: Every collection is present. One that the tier or role does not include is empty.
      type: object
      required:
        [
          scope_key,
          is_full,
          server_time,
          next_cursor,
          next_page_token,
          contract,
          zones,
          rules,
          exemptions,
          notices,
          credential_schemes,
          vehicles,
          credentials,
          trips,
          watched_zones,
          alert_reads,
          members,
          settings,
          deleted,
        ]
      properties:
        scope_key: { type: string }
        is_full: { description: The pages of this sync replace the cache., type: boolean }
        server_time: { $ref: '#/components/schemas/Timestamp' }
        next_cursor: { description: Null until the last page., type: [string, 'null'] }
        next_page_token: { description: Null on the last page., type: [string, 'null'] }
        contract: { $ref: '#/components/schemas/Contract' }
        zones: { type: array, items: { $ref: '#/components/schemas/Zone' } }
        rules: { type: array, items: { $ref: '#/components/schemas/ZoneRule' } }
        exemptions: { type: array, items: { $ref: '#/components/schemas/Exemption' } }
        notices: { type: array, items: { $ref: '#/components/schemas/Notice' } }
        credential_schemes: { type: array, items: { $ref: '#/components/schemas/CredentialScheme' } }
        vehicles: { type: array, items: { $ref: '#/components/schemas/Vehicle' } }
        credentials: { type: array, items: { $ref: '#/components/schemas/Credential' } }
        trips: { type: array, items: { $ref: '#/components/schemas/Trip' } }
        watched_zones: { type: array, items: { $ref: '#/components/schemas/WatchedZone' } }
        alert_reads: { type: array, items: { $ref: '#/components/schemas/AlertRead' } }
        members: { type: array, items: { $ref: '#/components/schemas/Member' } }
        settings: { type: array, items: { $ref: '#/components/schemas/Settings' } }
        deleted:
          description: Deleted ids by collection. A collection without any is left out.
          type: object
          additionalProperties: { type: array, items: { type: string } }
    GeocodeResult:
      type: object
      required: [lat, lng, label, precision, radius_m, country]
      properties:
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }
        label: { type: string }
        precision: { type: string, enum: [address, street, postcode, district, town] }
        radius_m: { $ref: '#/components/schemas/Radius' }
        country: { type: [string, 'null'] }
    GeocodeResults:
      type: object
      required: [results]
      properties:
        results: { type: array, items: { $ref: '#/components/schemas/GeocodeResult' } }
