openapi: 3.1.0
info:
  title: Sedgeline API
  version: 1.0.0
  description: |
    Accounts, projects and record sync for the Sedgeline app and for other clients, such as a web dashboard.

    To read a team's data, sign in, call `GET /projects`, and page through `GET /sync/pull` for each project. Keep each
    project's last `nextCursor`, and pull again when the project's `changedAt` is past it. Hide a record whose `deleted`
    is true, and its children with it.

    Replies give ids in lower case and times in UTC with milliseconds. JSON requests may be gzipped, and replies are
    compressed on request. The server sends no CORS headers, so a browser calls it from the same origin.
    `deployment.md` lists the limits, and `sync.md` explains the protocol.
servers:
  - url: /
security:
  - bearerToken: []

paths:
  /health:
    get:
      operationId: getHealth
      summary: Check the server and its database
      security: []
      responses:
        '200':
          description: The database answers.
          content:
            application/json:
              schema: { type: object, properties: { status: { const: ok } } }
        '503': { $ref: '#/components/responses/Error' }

  /auth/login:
    post:
      operationId: logIn
      summary: Sign in
      description: An unknown email, a wrong password and a disabled account get the same 401.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [email, password]
              properties:
                email: { type: string, description: Case and surrounding spaces are ignored }
                password: { type: string, maxLength: 256 }
      responses:
        '200': { $ref: '#/components/responses/Session' }
        '401': { $ref: '#/components/responses/Error' }
        '429': { $ref: '#/components/responses/TooManyAttempts' }
        default: { $ref: '#/components/responses/Error' }

  /auth/refresh:
    post:
      operationId: refreshSession
      summary: Get a new pair of tokens
      description: The presented token stays valid until a newer one is used, so a refresh can be repeated.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { type: object, required: [refreshToken], properties: { refreshToken: { type: string } } }
      responses:
        '200': { $ref: '#/components/responses/Session' }
        '401': { $ref: '#/components/responses/Error' }
        default: { $ref: '#/components/responses/Error' }

  /auth/logout:
    post:
      operationId: logOut
      summary: Revoke a session
      description: Revokes the session of `refreshToken`, or else that of the bearer token. A repeat is harmless.
      security: [{}, { bearerToken: [] }]
      requestBody:
        content:
          application/json:
            schema: { type: object, properties: { refreshToken: { type: string } } }
      responses:
        '200': { $ref: '#/components/responses/Empty' }
        '401': { $ref: '#/components/responses/Error' }
        default: { $ref: '#/components/responses/Error' }

  /auth/password:
    post:
      operationId: changePassword
      summary: Change the caller's password
      description: Revokes the caller's other sessions. A wrong `currentPassword` gets 403 `wrong_password`.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [currentPassword, newPassword]
              properties:
                currentPassword: { type: string }
                newPassword: { type: string, minLength: 8, maxLength: 256 }
      responses:
        '200': { $ref: '#/components/responses/Empty' }
        '401': { $ref: '#/components/responses/InvalidToken' }
        '429': { $ref: '#/components/responses/TooManyAttempts' }
        default: { $ref: '#/components/responses/Error' }

  /projects:
    get:
      operationId: listProjects
      summary: List the caller's projects
      responses:
        '200':
          description: Every project that the caller belongs to, including deleted ones.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ProjectList' }
        '401': { $ref: '#/components/responses/InvalidToken' }
    post:
      operationId: createProject
      summary: Create a project with the caller as its lead
      description: >-
        The client makes `id`. Its creator's repeat gets 200 and changes nothing; anyone else gets 403
        `project_id_taken`.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/Project', required: [id] }
            example:
              id: 0b0e7a52-6a0f-4c59-9d0c-3f1f4f6f2a11
              name: Mill Brook
              client: null
              region: NCNE
              state: MA
      responses:
        '200': { $ref: '#/components/responses/Project' }
        '201': { $ref: '#/components/responses/Project' }
        '401': { $ref: '#/components/responses/InvalidToken' }
        default: { $ref: '#/components/responses/Error' }

  /projects/{id}/members:
    post:
      operationId: addMember
      summary: Add a member (lead only)
      description: Adding a current member changes nothing. An email with no active account gets 422 `unknown_email`.
      parameters:
        - { $ref: '#/components/parameters/Id' }
        - { $ref: '#/components/parameters/IdempotencyKey' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { type: object, required: [email], properties: { email: { type: string } } }
      responses:
        '200': { $ref: '#/components/responses/Project' }
        '401': { $ref: '#/components/responses/InvalidToken' }
        '403': { $ref: '#/components/responses/Forbidden' }
        default: { $ref: '#/components/responses/Error' }

  /projects/{id}/members/{email}:
    delete:
      operationId: removeMember
      summary: Remove a member (lead only)
      description: The member loses access at once. The lead's own email gets 422 `lead_not_removable`.
      parameters:
        - { $ref: '#/components/parameters/Id' }
        - { name: email, in: path, required: true, schema: { type: string } }
        - { $ref: '#/components/parameters/IdempotencyKey' }
      responses:
        '200': { $ref: '#/components/responses/Project' }
        '401': { $ref: '#/components/responses/InvalidToken' }
        '403': { $ref: '#/components/responses/Forbidden' }
        default: { $ref: '#/components/responses/Error' }

  /sync/push:
    post:
      operationId: pushItems
      summary: Write records
      description: >-
        Applies the items in order, so send parents before children. One bad item never blocks another. After a 413,
        send fewer items.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [deviceId, sentAt, items]
              properties:
                deviceId: { type: string, maxLength: 100 }
                sentAt:
                  type: string
                  format: date-time
                  description: The client's clock now. The items' times are corrected by its error.
                items: { type: array, maxItems: 500, items: { $ref: '#/components/schemas/PushItem' } }
                includeCursors: { type: boolean, default: false, description: Adds `cursors` to the reply }
                includeProjectList:
                  type: boolean
                  default: false
                  description: Adds `projectList` to the reply, which saves a `GET /projects` after the push.
      responses:
        '200':
          description: One result per item, in order.
          content:
            application/json:
              schema:
                type: object
                required: [results]
                properties:
                  results: { type: array, items: { $ref: '#/components/schemas/PushResult' } }
                  projectList: { $ref: '#/components/schemas/ProjectList' }
                  cursors:
                    type: array
                    description: >-
                      Empty unless every item was stored as sent, apart from the fields in its result. A client whose
                      cursor was at `previousChangedAt` may take `nextCursor` and skip pulling its own changes.
                    items:
                      type: object
                      properties:
                        projectId: { type: string, format: uuid }
                        previousChangedAt: { type: string, format: date-time }
                        nextCursor: { $ref: '#/components/schemas/Cursor' }
        '401': { $ref: '#/components/responses/InvalidToken' }
        default: { $ref: '#/components/responses/Error' }

  /sync/pull:
    get:
      operationId: pullChanges
      summary: Read the records that changed after a cursor
      description: >-
        `changedAt` follows commit order within one project. A client that must not miss a change therefore passes
        `projectId` and keeps one cursor per project.
      parameters:
        - name: projectId
          in: query
          description: All the caller's projects when absent
          schema: { type: string, format: uuid }
        - { name: since, in: query, description: From `nextCursor`, schema: { type: string, format: date-time } }
        - { name: afterId, in: query, description: From `nextCursor`, schema: { type: string, format: uuid } }
        - { name: limit, in: query, description: Capped at 1000, schema: { type: integer, minimum: 1, default: 1000 } }
        - name: allowPatches
          in: query
          description: The client holds every record as it was at `since`, so a change may have a `patch` and no `record`
          schema: { type: boolean, default: false }
      responses:
        '200':
          description: >-
            One page ordered by `(changedAt, id)`, tombstones included. A page of large records ends before `limit`, so
            rely on `hasMore`.
          content:
            application/json:
              schema:
                type: object
                properties:
                  changes:
                    type: array
                    items:
                      type: object
                      properties:
                        entity: { $ref: '#/components/schemas/Entity' }
                        record: { $ref: '#/components/schemas/AnyRecord' }
                        patch: { $ref: '#/components/schemas/Patch' }
                  nextCursor: { $ref: '#/components/schemas/Cursor' }
                  hasMore: { type: boolean }
        '401': { $ref: '#/components/responses/InvalidToken' }
        '403': { $ref: '#/components/responses/Forbidden' }
        default: { $ref: '#/components/responses/Error' }

  /photos:
    post:
      operationId: uploadPhoto
      summary: Upload a photo's JPEG
      description: Push the photo's record first. The body is the file itself, at most 10 MiB.
      parameters:
        - { name: id, in: query, required: true, description: The photo's id, schema: { type: string, format: uuid } }
      requestBody:
        required: true
        content: { image/jpeg: {} }
      responses:
        '200': { $ref: '#/components/responses/Upload' }
        '401': { $ref: '#/components/responses/InvalidToken' }
        '403': { $ref: '#/components/responses/Forbidden' }
        '404': { $ref: '#/components/responses/NotFound' }
        default: { $ref: '#/components/responses/Error' }

  /photos/{id}:
    get:
      operationId: downloadPhoto
      summary: Download a photo
      parameters:
        - { $ref: '#/components/parameters/Id' }
      responses:
        '200': { description: The file., content: { image/jpeg: {} } }
        '401': { $ref: '#/components/responses/InvalidToken' }
        '403': { $ref: '#/components/responses/Forbidden' }
        '404': { $ref: '#/components/responses/NotFound' }
        default: { $ref: '#/components/responses/Error' }

  /map-layers/{id}/file:
    post:
      operationId: uploadMapLayerFile
      summary: Upload a map layer's file
      description: >-
        Push the layer's record first. The body is gzipped GeoJSON for a `vector` layer and MBTiles for an `imagery`
        layer, at most 200 MiB.
      parameters:
        - { $ref: '#/components/parameters/Id' }
      requestBody:
        required: true
        content: { application/gzip: {}, application/vnd.sqlite3: {} }
      responses:
        '200': { $ref: '#/components/responses/Upload' }
        '401': { $ref: '#/components/responses/InvalidToken' }
        '403': { $ref: '#/components/responses/Forbidden' }
        '404': { $ref: '#/components/responses/NotFound' }
        default: { $ref: '#/components/responses/Error' }
    get:
      operationId: downloadMapLayerFile
      summary: Download a map layer's file
      parameters:
        - { $ref: '#/components/parameters/Id' }
      responses:
        '200': { description: The file., content: { application/gzip: {}, application/vnd.sqlite3: {} } }
        '401': { $ref: '#/components/responses/InvalidToken' }
        '403': { $ref: '#/components/responses/Forbidden' }
        '404': { $ref: '#/components/responses/NotFound' }
        default: { $ref: '#/components/responses/Error' }

  /deletion-requests:
    post:
      operationId: requestDeletion
      summary: Ask for the caller's data to be erased
      description: An operator processes the request. While one is pending, a repeat gets 200 with that one.
      responses:
        '200': { $ref: '#/components/responses/DeletionRequest' }
        '201': { $ref: '#/components/responses/DeletionRequest' }
        '401': { $ref: '#/components/responses/InvalidToken' }
    get:
      operationId: listDeletionRequests
      summary: List the caller's deletion requests
      responses:
        '200':
          description: Oldest first.
          content:
            application/json:
              schema:
                type: object
                properties:
                  deletionRequests: { type: array, items: { $ref: '#/components/schemas/DeletionRequest' } }
        '401': { $ref: '#/components/responses/InvalidToken' }

components:
  securitySchemes:
    bearerToken: { type: http, scheme: bearer, description: The `accessToken` of a session }

  parameters:
    Id: { name: id, in: path, required: true, schema: { type: string, format: uuid } }
    IdempotencyKey:
      name: Idempotency-Key
      in: header
      description: A key that was already answered gets its first outcome and changes nothing.
      schema: { type: string, maxLength: 100 }

  responses:
    Empty:
      description: Done.
      content: { application/json: { schema: { type: object } } }
    Session:
      description: A pair of tokens and their user.
      content:
        application/json:
          schema:
            type: object
            properties:
              accessToken: { type: string, description: Valid for 1 hour }
              refreshToken: { type: string, description: Valid for 90 days }
              user: { $ref: '#/components/schemas/User' }
              restoredBackupTime:
                type: string
                format: date-time
                description: Present once the server has been restored from a backup. A phone that sees a new value resends what synced since that time.
    Project:
      description: The project as it is now.
      content:
        application/json:
          schema: { type: object, properties: { project: { $ref: '#/components/schemas/Project' } } }
    Upload:
      description: The file is stored. A repeated upload keeps the first file.
      content:
        application/json:
          schema: { type: object, properties: { remoteKey: { type: string } } }
    DeletionRequest:
      description: The pending request.
      content:
        application/json:
          schema: { type: object, properties: { deletionRequest: { $ref: '#/components/schemas/DeletionRequest' } } }
    Error:
      description: A refusal or a failure. For invalid input, the message starts with the field's path.
      content: { application/json: { schema: { $ref: '#/components/schemas/ErrorBody' } } }
    InvalidToken:
      description: The access token is missing, expired or revoked. Refresh once, then sign in again.
      content: { application/json: { schema: { $ref: '#/components/schemas/ErrorBody' } } }
    Forbidden:
      description: The caller is not a member, or the call is for the lead only.
      content: { application/json: { schema: { $ref: '#/components/schemas/ErrorBody' } } }
    NotFound:
      description: The record has not been pushed, or its file has not been uploaded.
      content: { application/json: { schema: { $ref: '#/components/schemas/ErrorBody' } } }
    TooManyAttempts:
      description: Too many wrong passwords.
      headers:
        Retry-After: { description: Seconds to wait, schema: { type: integer } }
      content: { application/json: { schema: { $ref: '#/components/schemas/ErrorBody' } } }

  schemas:
    ErrorBody:
      type: object
      properties:
        error: { $ref: '#/components/schemas/Error' }

    Error:
      type: object
      properties:
        message: { type: string }
        code:
          type: string
          enum:
            - malformed_request # 400
            - invalid_credentials # 401
            - invalid_token # 401
            - https_required # 403
            - wrong_password # 403
            - not_a_member # 403
            - lead_only # 403
            - project_id_taken # 403
            - wrong_project # 403
            - sheet_locked # 403
            - point_has_locked_sheet # 403
            - route_not_found # 404
            - record_not_found # 404
            - file_not_found # 404
            - version_conflict # 409
            - request_too_large # 413
            - unsupported_media_type # 415
            - invalid_field # 422
            - invalid_sheet # 422
            - invalid_geometry # 422
            - unknown_record # 422
            - parent_not_found # 422
            - record_too_large # 422
            - item_failed # 422
            - item_withdrawn # 422
            - unknown_email # 422
            - email_taken # 422
            - lead_not_removable # 422
            - too_many_attempts # 429
            - internal_error # 500
            - database_unavailable # 503

    Member:
      type: object
      properties:
        id: { type: string, format: uuid }
        email: { type: string }
        displayName: { type: string }

    User:
      type: object
      allOf: [{ $ref: '#/components/schemas/Member' }]
      properties:
        createdAt: { type: string, format: date-time }

    DeletionRequest:
      type: object
      properties:
        id: { type: string, format: uuid }
        userId: { type: string, format: uuid }
        requestedAt: { type: string, format: date-time }
        status: { type: string, enum: [pending, done] }

    Cursor:
      type: object
      description: Pass both values to the next pull, and leave out a null one.
      properties:
        since: { type: [string, 'null'], format: date-time }
        afterId: { type: [string, 'null'], format: uuid }

    Patch:
      type: object
      description: A record's latest change. Apply it only to a copy whose `changedAt` equals `baseChangedAt`.
      properties:
        id: { type: string, format: uuid }
        baseChangedAt: { type: string, format: date-time }
        changes:
          type: object
          description: New values by field path, the server's fields included. A null answer is removed.

    Entity: { type: string, enum: [project, samplePoint, datasheet, feature, photo, mapLayer, conflict] }

    ProjectList:
      type: object
      properties:
        projects: { type: array, items: { $ref: '#/components/schemas/Project' } }
        serverTime: { type: string, format: date-time }

    PushItem:
      type: object
      required: [id, entity, entityId, projectId, op, baseVersion, updatedAt]
      properties:
        id: { type: string, maxLength: 100, description: An id that was already answered gets its first result }
        entity: { $ref: '#/components/schemas/Entity' }
        entityId: { type: string, format: uuid }
        projectId: { type: string, format: uuid }
        op:
          type: string
          enum: [upsert, delete, withdraw]
          description: >-
            `delete` applies `changes` and sets `deleted`. `withdraw` gets a result for an item whose request timed out,
            without its `changes`: its first result if it has one, otherwise `item_withdrawn`.
        baseVersion: { type: integer, minimum: 0, description: The version that was edited; 0 for a new record }
        updatedAt: { type: string, format: date-time }
        changes:
          type: object
          description: >-
            New values by field name; every required field for a new record. `answers.<fieldId>` sets one answer and
            null clears it. An `answers` object sets each of its entries and keeps the others. Read-only fields are
            ignored, and an unknown field is refused.
          examples: [{ answers.waterTableDepth: 8 }]
        fieldUpdatedAt:
          type: object
          description: When each key of `changes` was edited; `updatedAt` by default.
          additionalProperties: { type: string, format: date-time }

    PushResult:
      type: object
      required: [id, statusCode]
      properties:
        id: { type: [string, 'null'], description: Null when the item has no valid id }
        statusCode:
          type: integer
          enum: [200, 403, 409, 422]
          description: >-
            409 means that a datasheet or feature changed since `baseVersion`. The item is merged, unless the sheet is
            locked, and both copies are kept in `conflict`. 403 and 422 change nothing.
        version: { type: integer, description: The record's version after the item; with 200 and 409 }
        updatedAt: { type: string, format: date-time, description: The record's `updatedAt`; with 200 }
        status: { type: string, enum: [synced_locked], description: With 200 when the item locked a datasheet }
        error: { $ref: '#/components/schemas/Error' }
        record: { $ref: '#/components/schemas/AnyRecord', description: The current record; with 409 for a member }
        conflict: { $ref: '#/components/schemas/Conflict', description: With 409 for a member }

    AnyRecord:
      anyOf:
        - { $ref: '#/components/schemas/Project' }
        - { $ref: '#/components/schemas/SamplePoint' }
        - { $ref: '#/components/schemas/Datasheet' }
        - { $ref: '#/components/schemas/Feature' }
        - { $ref: '#/components/schemas/Photo' }
        - { $ref: '#/components/schemas/MapLayer' }
        - { $ref: '#/components/schemas/Conflict' }

    SyncedRecord:
      type: object
      properties:
        id: { type: string, format: uuid }
        projectId: { type: string, format: uuid, readOnly: true, description: A project's is its own id }
        version: { type: integer, readOnly: true }
        createdBy: { type: string, format: uuid, readOnly: true }
        updatedBy: { type: string, format: uuid, readOnly: true }
        updatedAt: { type: string, format: date-time, readOnly: true, description: When a user last edited it }
        changedAt:
          type: string
          format: date-time
          readOnly: true
          description: When the server last stored it. A project's also moves with each of its records.

    Position:
      type: array
      description: '`[longitude, latitude]` in degrees'
      items: { type: number }
      minItems: 2
      maxItems: 2

    ConflictCopy:
      type: object
      properties:
        record: { anyOf: [{ $ref: '#/components/schemas/Datasheet' }, { $ref: '#/components/schemas/Feature' }] }
        authorId: { type: string, format: uuid }
        authorName: { type: string }
        updatedAt: { type: string, format: date-time }
        changedFields: { type: array, items: { type: string }, description: What this side changed since `baseVersion` }
        fieldUpdatedAt: { type: object, additionalProperties: { type: string, format: date-time } }

    Project:
      type: object
      allOf: [{ $ref: '#/components/schemas/SyncedRecord' }]
      required: [name, region, state]
      properties:
        name: { type: string, minLength: 1, maxLength: 120 }
        client: { type: [string, 'null'], maxLength: 120 }
        region: { type: string, enum: [AGCP, AK, AW, CB, EMP, GP, HI, MW, NCNE, WMVC] }
        state: { type: string, description: Two-letter code }
        accuracyTargetM: { type: [number, 'null'], exclusiveMinimum: 0, maximum: 30 }
        studyAreaId: { type: [string, 'null'], format: uuid, description: A vector map layer or a polygon feature }
        deleted: { type: boolean, default: false }
        ownerId: { type: string, format: uuid, readOnly: true, description: The lead }
        memberIds: { type: array, items: { type: string, format: uuid }, readOnly: true }
        members:
          type: array
          items: { $ref: '#/components/schemas/Member' }
          readOnly: true
          description: In join order
        createdAt: { type: string, format: date-time, readOnly: true }

    SamplePoint:
      type: object
      allOf: [{ $ref: '#/components/schemas/SyncedRecord' }]
      required: [label, lat, lon, fixSource, fixQuality, capturedAt]
      properties:
        label: { type: string, minLength: 1, maxLength: 40 }
        lat: { type: number, minimum: -90, maximum: 90 }
        lon: { type: number, minimum: -180, maximum: 180 }
        fixSource: { type: string, enum: [phone, gnss] }
        fixQuality: { type: string, enum: [none, autonomous, dgps, rtk_float, rtk_fixed] }
        elevationM: { type: [number, 'null'] }
        elevationDatum: { type: [string, 'null'], enum: [ellipsoid, mean_sea_level, unknown, null] }
        horizontalDatum: { type: [string, 'null'], maxLength: 40 }
        accuracyM: { type: [number, 'null'], minimum: 0, description: Null for typed coordinates }
        accuracyMethod: { type: [string, 'null'], enum: [phone, gst, hdop_estimate, null] }
        satellites: { type: [integer, 'null'], minimum: 0, maximum: 255 }
        mocked: { type: boolean, default: false }
        receiverModel: { type: [string, 'null'], maxLength: 80 }
        averagedFixCount: { type: [integer, 'null'], exclusiveMinimum: 0 }
        overrideReason: { type: [string, 'null'], maxLength: 500 }
        capturedAt: { type: string, format: date-time }
        state: { type: [string, 'null'], description: Null means the project's state }
        resourceNames: { type: array, default: [], maxItems: 20, items: { type: string, minLength: 1, maxLength: 80 } }
        observationType:
          type: [string, 'null']
          enum: [culvert, photo_station, other, null]
          description: Set on a point that has no datasheet
        note: { type: [string, 'null'], maxLength: 10000 }
        deleted: { type: boolean, default: false }

    Datasheet:
      type: object
      allOf: [{ $ref: '#/components/schemas/SyncedRecord' }]
      required: [samplePointId, formType, templateVersion]
      properties:
        samplePointId: { type: string, format: uuid }
        formType: { type: string, enum: [wetland_regional, wetland_state, ohwm, stream] }
        templateVersion: { type: string, minLength: 1, maxLength: 80, description: Such as `wetland_regional/NCNE/1` }
        answers:
          type: object
          description: Values by field id. A table row is one entry such as `plant:<rowId>` with a `sortIndex`.
        status:
          type: string
          default: draft
          enum: [draft, complete, synced_locked]
          description: Only the server sets `synced_locked`
        completedAt: { type: [string, 'null'], format: date-time }
        deleted: { type: boolean, default: false }
        results:
          type: object
          readOnly: true
          description:
            "Calculated from `answers` by the sheet's template. `outcome` is `{ label, tone }`. Empty for a template
            that the server does not know."

    Feature:
      type: object
      allOf: [{ $ref: '#/components/schemas/SyncedRecord' }]
      required: [name, kind, geometryType, coordinates]
      properties:
        name: { type: string, minLength: 1, maxLength: 120 }
        kind: { type: string, enum: [wetland_boundary, stream_centerline, ohwm_line, other] }
        geometryType: { type: string, enum: [polygon, line] }
        coordinates:
          type: array
          maxItems: 10000
          items: { $ref: '#/components/schemas/Position' }
          description: A polygon's ring is unclosed
        vertices:
          type: array
          maxItems: 10000
          items: { $ref: '#/components/schemas/Vertex' }
          description: One per position or none
        inclusions:
          type: array
          maxItems: 100
          items:
            type: object
            properties:
              coordinates: { type: array, maxItems: 10000, items: { $ref: '#/components/schemas/Position' } }
              vertices: { type: array, maxItems: 10000, items: { $ref: '#/components/schemas/Vertex' } }
            required: [coordinates]
        continuesOffSite: { type: boolean, default: false }
        samplePointId: { type: [string, 'null'], format: uuid }
        resourceName: { type: [string, 'null'], maxLength: 80 }
        cowardinClass: { type: [string, 'null'], maxLength: 20 }
        hgmClass: { type: [string, 'null'], maxLength: 20 }
        watersType: { type: [string, 'null'], maxLength: 40 }
        localWaterway: { type: [string, 'null'], maxLength: 120 }
        deleted: { type: boolean, default: false }
        areaM2: { type: [number, 'null'], readOnly: true, description: Net of inclusions; null for a line }
        lengthM: { type: number, readOnly: true, description: Line length or outer perimeter }

    Vertex:
      type: object
      required: [method]
      properties:
        method: { type: string, enum: [tap, flag, walk] }
        flagNumber: { type: [integer, 'null'], exclusiveMinimum: 0 }
        fixSource: { type: [string, 'null'], enum: [phone, gnss, null] }
        fixQuality: { type: [string, 'null'], enum: [none, autonomous, dgps, rtk_float, rtk_fixed, null] }
        elevationM: { type: [number, 'null'] }
        elevationDatum: { type: [string, 'null'], enum: [ellipsoid, mean_sea_level, unknown, null] }
        horizontalDatum: { type: [string, 'null'], maxLength: 40 }
        accuracyM: { type: [number, 'null'], minimum: 0 }
        accuracyMethod: { type: [string, 'null'], enum: [phone, gst, hdop_estimate, null] }
        satellites: { type: [integer, 'null'], minimum: 0, maximum: 255 }
        mocked: { type: boolean, default: false }
        receiverModel: { type: [string, 'null'], maxLength: 80 }
        overrideReason: { type: [string, 'null'], maxLength: 500 }
        capturedAt: { type: [string, 'null'], format: date-time }

    Photo:
      type: object
      allOf: [{ $ref: '#/components/schemas/SyncedRecord' }]
      required: [parentId, takenAt]
      properties:
        parentId: { type: string, format: uuid, description: A datasheet or feature or sample point }
        caption: { type: [string, 'null'], maxLength: 500 }
        bearingDeg: { type: [number, 'null'], minimum: 0, maximum: 360, description: Clockwise from true north }
        lat: { type: [number, 'null'], minimum: -90, maximum: 90 }
        lon: { type: [number, 'null'], minimum: -180, maximum: 180 }
        takenAt: { type: string, format: date-time }
        utcOffsetMinutes: { type: [integer, 'null'], minimum: -720, maximum: 840 }
        widthPx: { type: [integer, 'null'], exclusiveMinimum: 0 }
        heightPx: { type: [integer, 'null'], exclusiveMinimum: 0 }
        deleted: { type: boolean, default: false }
        remoteKey: { type: [string, 'null'], readOnly: true, description: Null until the file is uploaded }

    MapLayer:
      type: object
      allOf: [{ $ref: '#/components/schemas/SyncedRecord' }]
      required: [name, kind]
      properties:
        name: { type: string, minLength: 1, maxLength: 120 }
        kind: { type: string, enum: [vector, imagery] }
        byteCount: { type: [integer, 'null'], minimum: 0 }
        bounds:
          type: [array, 'null']
          items: { type: number }
          minItems: 4
          maxItems: 4
          description: '`[west, south, east, north]`'
        shapeCount: { type: [integer, 'null'], minimum: 0 }
        polygonCount: { type: [integer, 'null'], minimum: 0 }
        minZoom: { type: [integer, 'null'], minimum: 0, maximum: 24 }
        maxZoom: { type: [integer, 'null'], minimum: 0, maximum: 24 }
        deleted: { type: boolean, default: false }
        remoteKey: { type: [string, 'null'], readOnly: true, description: Null until the file is uploaded }

    Conflict:
      type: object
      allOf: [{ $ref: '#/components/schemas/SyncedRecord' }]
      properties:
        resolved: { type: boolean, default: false }
        entity: { type: string, enum: [datasheet, feature], readOnly: true }
        entityId: { type: string, format: uuid, readOnly: true }
        recordVersion: { type: integer, readOnly: true, description: The record's version after the stale item }
        wasLocked: { type: boolean, readOnly: true, description: A lock kept the whole item out }
        createdAt: { type: string, format: date-time, readOnly: true }
        serverCopy:
          $ref: '#/components/schemas/ConflictCopy'
          readOnly: true
          description: The record before the stale item
        incomingCopy:
          $ref: '#/components/schemas/ConflictCopy'
          readOnly: true
          description: That record with all the item's changes
