openapi: 3.1.0
info:
  title: Midrail phone API
  version: 1.0.0
  description: The calls that the phone app makes. api.md explains the rules that they share.
servers:
  - url: http://localhost:4000
security:
  - session: []

paths:
  /auth/login:
    post:
      operationId: login
      summary: Sign in
      security: []
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/Credentials' } } }
      responses:
        '200':
          description: Signed in.
          content: { application/json: { schema: { $ref: '#/components/schemas/Login' } } }
        '401': { $ref: '#/components/responses/Unauthenticated' }
        '422': { $ref: '#/components/responses/Invalid' }
        '429': { $ref: '#/components/responses/TooManyAttempts' }
        default: { $ref: '#/components/responses/OtherError' }

  /auth/logout:
    post:
      operationId: logout
      summary: End this session
      responses:
        '204':
          description: Ended.
        '401': { $ref: '#/components/responses/Unauthenticated' }
        default: { $ref: '#/components/responses/OtherError' }

  /auth/password:
    post:
      operationId: changePassword
      summary: Change the password and end the user's other sessions
      description: A wrong current password is a 422.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/PasswordChange' } } }
      responses:
        '204':
          description: Changed.
        '401': { $ref: '#/components/responses/Unauthenticated' }
        '422': { $ref: '#/components/responses/Invalid' }
        '429': { $ref: '#/components/responses/TooManyAttempts' }
        default: { $ref: '#/components/responses/OtherError' }

  /sync/pull:
    get:
      operationId: pullChanges
      summary: Get catalogue changes and the user's stops, alerts and schedules
      description: Send the `updatedAt` of the last pull as `since`.
      parameters:
        - { name: since, in: query, schema: { type: string, format: date-time } }
      responses:
        '200':
          description: The changes after `since`, or everything.
          content: { application/json: { schema: { $ref: '#/components/schemas/Pull' } } }
        '401': { $ref: '#/components/responses/Unauthenticated' }
        '422': { $ref: '#/components/responses/Invalid' }
        default: { $ref: '#/components/responses/OtherError' }

  /photos:
    post:
      operationId: uploadPhoto
      summary: Store a photo
      requestBody:
        required: true
        content: { multipart/form-data: { schema: { $ref: '#/components/schemas/PhotoUpload' } } }
      responses:
        '200':
          description: A repeat. The body is the stored record.
          content: { application/json: { schema: { $ref: '#/components/schemas/Photo' } } }
        '201':
          description: Stored.
          content: { application/json: { schema: { $ref: '#/components/schemas/Photo' } } }
        '401': { $ref: '#/components/responses/Unauthenticated' }
        '409': { $ref: '#/components/responses/Conflict' }
        '413': { $ref: '#/components/responses/TooLarge' }
        '415': { $ref: '#/components/responses/UnsupportedMedia' }
        '422': { $ref: '#/components/responses/Invalid' }
        default: { $ref: '#/components/responses/OtherError' }

  /photos/{id}:
    get:
      operationId: getPhoto
      summary: Get a photo
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The file as uploaded.
          content: { image/jpeg: {} }
        '401': { $ref: '#/components/responses/Unauthenticated' }
        '404': { $ref: '#/components/responses/NotFound' }
        default: { $ref: '#/components/responses/OtherError' }

  /checks:
    post:
      operationId: uploadCheck
      summary: Store a submitted check
      description: It needs exactly one answer for each question of its JSA version.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/CheckUpload' } } }
      responses:
        '200':
          description: A repeat. The body is the stored record.
          content: { application/json: { schema: { $ref: '#/components/schemas/Check' } } }
        '201':
          description: Stored.
          content: { application/json: { schema: { $ref: '#/components/schemas/Check' } } }
        '401': { $ref: '#/components/responses/Unauthenticated' }
        '403': { $ref: '#/components/responses/Forbidden' }
        '409': { $ref: '#/components/responses/Conflict' }
        '413': { $ref: '#/components/responses/TooLarge' }
        '422': { $ref: '#/components/responses/Invalid' }
        default: { $ref: '#/components/responses/OtherError' }
    get:
      operationId: listChecks
      summary: List the user's own checks, newest first
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: One page.
          content: { application/json: { schema: { $ref: '#/components/schemas/CheckPage' } } }
        '401': { $ref: '#/components/responses/Unauthenticated' }
        '422': { $ref: '#/components/responses/Invalid' }
        default: { $ref: '#/components/responses/OtherError' }

  /checks/{id}:
    get:
      operationId: getCheck
      summary: Get a check with its JSA version, stops and photos
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The check.
          content: { application/json: { schema: { $ref: '#/components/schemas/CheckDetail' } } }
        '401': { $ref: '#/components/responses/Unauthenticated' }
        '404': { $ref: '#/components/responses/NotFound' }
        default: { $ref: '#/components/responses/OtherError' }

  /stop-events:
    post:
      operationId: uploadStop
      summary: Store a stop and alert its supervisors
      description: A repeat can add a higher `revision` of the evidence, or the adviser.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/StopUpload' } } }
      responses:
        '200':
          description: A repeat. The body is the stored record.
          content: { application/json: { schema: { $ref: '#/components/schemas/StopEvent' } } }
        '201':
          description: Stored.
          content: { application/json: { schema: { $ref: '#/components/schemas/StopEvent' } } }
        '401': { $ref: '#/components/responses/Unauthenticated' }
        '403': { $ref: '#/components/responses/Forbidden' }
        '409': { $ref: '#/components/responses/Conflict' }
        '422': { $ref: '#/components/responses/Invalid' }
        default: { $ref: '#/components/responses/OtherError' }

  /stop-events/{id}:
    get:
      operationId: getStop
      summary: Get a stop with its photos
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The stop.
          content: { application/json: { schema: { $ref: '#/components/schemas/StopDetail' } } }
        '401': { $ref: '#/components/responses/Unauthenticated' }
        '404': { $ref: '#/components/responses/NotFound' }
        default: { $ref: '#/components/responses/OtherError' }
    patch:
      operationId: reviewStop
      summary: Mark a stop as seen or resolved (supervisors)
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/StopReview' } } }
      responses:
        '200':
          description: The stop. Each fact is written once, so a repeat changes nothing.
          content: { application/json: { schema: { $ref: '#/components/schemas/StopDetail' } } }
        '401': { $ref: '#/components/responses/Unauthenticated' }
        '403': { $ref: '#/components/responses/Forbidden' }
        '404': { $ref: '#/components/responses/NotFound' }
        '422': { $ref: '#/components/responses/Invalid' }
        default: { $ref: '#/components/responses/OtherError' }

  /alerts/read:
    post:
      operationId: markAlertsRead
      summary: Mark the user's alerts as read
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/AlertIds' } } }
      responses:
        '204':
          description: Marked.
        '401': { $ref: '#/components/responses/Unauthenticated' }
        '422': { $ref: '#/components/responses/Invalid' }
        default: { $ref: '#/components/responses/OtherError' }

  /team-review:
    get:
      operationId: getTeamReview
      summary: List 30 days of checks and stops at the user's sites (supervisors)
      description: Without `stopCursor`, every unresolved stop comes first, whatever its age.
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
        - { name: stopCursor, in: query, schema: { type: string } }
        - { name: siteId, in: query, schema: { type: string, format: uuid } }
        - { name: userId, in: query, schema: { type: string, format: uuid } }
        - { name: result, in: query, schema: { enum: [pass, fail, stopped] } }
      responses:
        '200':
          description: One page of checks and one of stops.
          content: { application/json: { schema: { $ref: '#/components/schemas/TeamReview' } } }
        '401': { $ref: '#/components/responses/Unauthenticated' }
        '403': { $ref: '#/components/responses/Forbidden' }
        '422': { $ref: '#/components/responses/Invalid' }
        default: { $ref: '#/components/responses/OtherError' }

  /health:
    get:
      operationId: getHealth
      summary: Check that the database answers
      security: []
      responses:
        '200':
          description: It answers.
          content: { application/json: { schema: { $ref: '#/components/schemas/Health' } } }
        default: { $ref: '#/components/responses/OtherError' }

components:
  securitySchemes:
    session: { type: http, scheme: bearer, description: The `token` from `POST /auth/login`. }

  parameters:
    Id: { name: id, in: path, required: true, schema: { type: string, format: uuid } }
    Cursor: { name: cursor, in: query, description: The last `nextCursor`., schema: { type: string } }
    Limit: { name: limit, in: query, schema: { type: integer, minimum: 1, maximum: 500, default: 50 } }

  responses:
    Unauthenticated:
      description: No valid session (`unauthenticated`), or a failed sign-in (`invalidCredentials`).
      content: { application/json: { schema: { $ref: '#/components/schemas/Error' } } }
    Forbidden:
      description: Outside the user's sites or role.
      content: { application/json: { schema: { $ref: '#/components/schemas/Error' } } }
    NotFound:
      description: The record does not exist, or the user may not read it.
      content: { application/json: { schema: { $ref: '#/components/schemas/Error' } } }
    Conflict:
      description: The id belongs to someone else's record.
      content: { application/json: { schema: { $ref: '#/components/schemas/Error' } } }
    TooLarge:
      description: The body or the photo is over 5 MB.
      content: { application/json: { schema: { $ref: '#/components/schemas/Error' } } }
    UnsupportedMedia:
      description: The file is not a JPEG.
      content: { application/json: { schema: { $ref: '#/components/schemas/Error' } } }
    Invalid:
      description: A field or an answer is not valid. `details` names it.
      content: { application/json: { schema: { $ref: '#/components/schemas/Error' } } }
    TooManyAttempts:
      description: Ten wrong passwords in 15 minutes, for this account from this address.
      headers: { Retry-After: { description: Seconds to wait., schema: { type: integer } } }
      content: { application/json: { schema: { $ref: '#/components/schemas/Error' } } }
    OtherError:
      description: An unreadable request (400), a body over 5 MB (413), a fault (500) or no database (503).
      content: { application/json: { schema: { $ref: '#/components/schemas/Error' } } }

  schemas:
    Error:
      type: object
      required: [code, message]
      properties:
        code: { type: string }
        message: { type: string, description: 'Written for the user.' }
        details: { type: array, items: { $ref: '#/components/schemas/ErrorDetail' } }

    ErrorDetail:
      type: object
      required: [path, message]
      properties:
        path: { type: array, items: { type: [string, integer] } }
        message: { type: string }
        questionId: { type: string, format: uuid }

    Credentials:
      type: object
      required: [email, password]
      properties:
        email: { type: string, description: 'Case and surrounding spaces are ignored.' }
        password: { type: string }

    PasswordChange:
      type: object
      required: [currentPassword, newPassword]
      properties:
        currentPassword: { type: string }
        newPassword: { type: string, minLength: 10, description: 'At most 72 bytes.' }

    Login:
      description: A session token with a full pull.
      type: object
      allOf: [{ $ref: '#/components/schemas/Pull' }]
      required: [token]
      properties:
        token: { type: string }

    Pull:
      type: object
      required:
        [
          updatedAt,
          isFull,
          user,
          sites,
          assets,
          removedAssetIds,
          otherSiteDigests,
          jsas,
          retiredJsaIds,
          stopEvents,
          stopNotices,
          alerts,
          schedules,
          checkCount,
        ]
      properties:
        updatedAt: { type: string, format: date-time, description: 'The next `since`.' }
        isFull: { type: boolean, description: 'When true, replace the cached catalogue.' }
        user: { $ref: '#/components/schemas/User' }
        sites: { type: array, items: { $ref: '#/components/schemas/Site' } }
        assets: { type: array, items: { $ref: '#/components/schemas/Asset' } }
        removedAssetIds: { type: array, items: { type: string, format: uuid } }
        otherSiteDigests:
          { type: [array, 'null'], items: { type: string }, description: 'Null when unchanged.' }
        jsas: { type: array, items: { $ref: '#/components/schemas/Jsa' } }
        retiredJsaIds: { type: array, items: { type: string, format: uuid } }
        stopEvents: { type: array, items: { $ref: '#/components/schemas/StopEvent' } }
        stopNotices: { type: array, items: { $ref: '#/components/schemas/StopNotice' } }
        alerts: { type: array, items: { $ref: '#/components/schemas/Alert' } }
        schedules: { type: array, items: { $ref: '#/components/schemas/Schedule' } }
        checkCount: { type: integer, description: 'How many checks `GET /checks` lists.' }

    User:
      type: object
      required: [id, orgId, email, displayName, role, employment, isAdmin, active, siteIds]
      properties:
        id: { type: string, format: uuid }
        orgId: { type: string, format: uuid }
        email: { type: string }
        displayName: { type: string }
        role: { enum: [worker, supervisor, controlOwner] }
        employment: { enum: [staff, contractor] }
        isAdmin: { type: boolean }
        active: { type: boolean }
        siteIds: { type: array, items: { type: string, format: uuid } }

    Site:
      type: object
      required: [id, orgId, name, timeZone]
      properties:
        id: { type: string, format: uuid }
        orgId: { type: string, format: uuid }
        name: { type: string }
        timeZone: { type: string, description: 'An IANA name.' }

    Asset:
      type: object
      required: [id, siteId, name, type, qrValue, pin]
      properties:
        id: { type: string, format: uuid }
        siteId: { type: string, format: uuid }
        name: { type: string }
        type: { enum: [equipment, machinery, location, software] }
        qrValue: { type: string }
        pin: { type: string, pattern: '^[0-9]{6}$' }

    JsaVersion:
      description: The frozen content of a published version.
      type: object
      required: [id, siteId, version, title, activity, publishedAt, steps, questions]
      properties:
        id: { type: string, format: uuid }
        siteId: { type: string, format: uuid }
        version: { type: integer }
        title: { type: string }
        activity: { type: string }
        publishedAt: { type: string, format: date-time }
        steps: { type: array, items: { $ref: '#/components/schemas/Step' } }
        questions: { type: array, items: { $ref: '#/components/schemas/Question' } }

    Jsa:
      type: object
      allOf: [{ $ref: '#/components/schemas/JsaVersion' }]
      required: [status, updatedAt, assetIds]
      properties:
        status: { const: published }
        updatedAt: { type: string, format: date-time }
        assetIds: { type: array, items: { type: string, format: uuid } }

    Step:
      type: object
      required: [id, jsaId, order, instruction, hazards]
      properties:
        id: { type: string, format: uuid }
        jsaId: { type: string, format: uuid }
        order: { type: integer }
        instruction: { type: string, maxLength: 2000 }
        hazards: { type: array, items: { $ref: '#/components/schemas/Hazard' } }

    Hazard:
      type: object
      required: [id, stepId, description, severity, controls]
      properties:
        id: { type: string, format: uuid }
        stepId: { type: string, format: uuid }
        description: { type: string, maxLength: 2000 }
        severity: { enum: [low, medium, high, critical] }
        controls: { type: array, items: { $ref: '#/components/schemas/Control' } }

    Control:
      type: object
      required: [id, hazardId, description, critical]
      properties:
        id: { type: string, format: uuid }
        hazardId: { type: string, format: uuid }
        description: { type: string, maxLength: 2000 }
        critical: { type: boolean }
        ownerUserId: { type: [string, 'null'], format: uuid, description: 'Only in a pull.' }

    Question:
      type: object
      required: [id, jsaId, controlId, order, text, type, stopWorkOnNo, stopWorkOutOfRange, min, max, unit]
      properties:
        id: { type: string, format: uuid }
        jsaId: { type: string, format: uuid }
        controlId: { type: [string, 'null'], format: uuid }
        order: { type: integer }
        text: { type: string, maxLength: 2000 }
        type: { enum: [yesNoNa, number, text] }
        stopWorkOnNo: { type: boolean }
        stopWorkOutOfRange: { type: boolean }
        min: { type: [number, 'null'], description: 'Inclusive.' }
        max: { type: [number, 'null'], description: 'Inclusive.' }
        unit: { type: [string, 'null'] }

    Schedule:
      description: Its occurrences run from the first unanswered one to 35 days ahead, with at least three to come.
      type: object
      required:
        [
          id,
          jsaId,
          jsaTitle,
          siteId,
          siteName,
          timeZone,
          controlId,
          controlDescription,
          ownerUserId,
          recurrence,
          firstDueDate,
          nextDue,
          nextIndex,
          missedCount,
          latestResults,
          lastVerifiedAt,
          occurrences,
        ]
      properties:
        id: { type: string, format: uuid }
        jsaId: { type: string, format: uuid }
        jsaTitle: { type: string }
        siteId: { type: string, format: uuid }
        siteName: { type: string }
        timeZone: { type: string }
        controlId: { type: string, format: uuid }
        controlDescription: { type: string }
        ownerUserId: { type: string, format: uuid }
        recurrence: { enum: [daily, weekly, monthly] }
        firstDueDate: { type: string, format: date }
        nextDue: { type: string, format: date-time }
        nextIndex: { type: integer }
        missedCount: { type: integer }
        latestResults: { type: array, items: { enum: [pass, fail, na] }, description: 'Newest first.' }
        lastVerifiedAt: { type: [string, 'null'], format: date-time }
        occurrences: { type: array, items: { $ref: '#/components/schemas/Occurrence' } }

    Occurrence:
      type: object
      required: [index, dueDate, periodStartsAt, dayStartsAt, remindAt, dueAt]
      properties:
        index: { type: integer }
        dueDate: { type: string, format: date }
        periodStartsAt: { type: string, format: date-time }
        dayStartsAt: { type: string, format: date-time }
        remindAt: { type: string, format: date-time }
        dueAt: { type: string, format: date-time }

    AnswerChange:
      description: A failing value that was confirmed and later changed.
      type: object
      required: [value, changedAt]
      properties:
        value: { type: string, maxLength: 2000 }
        changedAt: { type: string, format: date-time }

    AnswerUpload:
      type: object
      required: [id, questionId, value]
      properties:
        id: { type: string, format: uuid }
        questionId: { type: string, format: uuid }
        value: { type: string, maxLength: 2000, description: '`yes`, `no`, `na`, a reading or text.' }
        comment: { type: string, maxLength: 2000 }
        photoIds: { type: array, maxItems: 5, items: { type: string, format: uuid } }
        answeredAt: { type: [string, 'null'], format: date-time }
        changes: { type: array, items: { $ref: '#/components/schemas/AnswerChange' } }

    Answer:
      type: object
      allOf: [{ $ref: '#/components/schemas/AnswerUpload' }]
      required: [checkId]
      properties:
        checkId: { type: string, format: uuid }

    RecordOrigin:
      type: object
      required: [id, siteId, jsaId, jsaVersion]
      properties:
        id: { type: string, format: uuid, description: 'Chosen by the phone.' }
        siteId: { type: string, format: uuid }
        jsaId: { type: string, format: uuid }
        jsaVersion: { type: integer }
        assetId: { type: [string, 'null'], format: uuid }
        lostPhotoIds: { type: array, items: { type: string, format: uuid } }

    StoredRecord:
      type: object
      allOf: [{ $ref: '#/components/schemas/RecordOrigin' }]
      required: [orgId, userId, receivedAt, clockFlagged, jsaTitle, siteName, assetName, userName]
      properties:
        orgId: { type: string, format: uuid }
        userId: { type: string, format: uuid }
        receivedAt: { type: string, format: date-time }
        clockFlagged: { type: boolean, description: 'A device time is in the future or before publication.' }
        jsaTitle: { type: string }
        siteName: { type: string }
        assetName: { type: [string, 'null'] }
        userName: { type: string }

    CheckUpload:
      type: object
      allOf: [{ $ref: '#/components/schemas/RecordOrigin' }]
      required: [startedAt, submittedAt, answers]
      properties:
        scheduleId: { type: [string, 'null'], format: uuid }
        scheduleDueAt: { type: [string, 'null'], format: date-time, description: 'Default is `nextDue`.' }
        startedAt: { type: string, format: date-time }
        submittedAt: { type: string, format: date-time }
        lat: { type: [number, 'null'] }
        lng: { type: [number, 'null'] }
        followsStopIds: { type: array, items: { type: string, format: uuid } }
        answers: { type: array, items: { $ref: '#/components/schemas/AnswerUpload' } }

    CheckSummary:
      type: object
      allOf: [{ $ref: '#/components/schemas/StoredRecord' }]
      required:
        [
          scheduleId,
          scheduleDueAt,
          state,
          startedAt,
          submittedAt,
          updatedAt,
          lat,
          lng,
          locationMissing,
          result,
          counts,
          followsStopIds,
        ]
      properties:
        scheduleId: { type: [string, 'null'], format: uuid, description: 'Null when unscheduled.' }
        scheduleDueAt: { type: [string, 'null'], format: date-time }
        state: { const: synced }
        startedAt: { type: string, format: date-time }
        submittedAt: { type: string, format: date-time }
        updatedAt: { type: string, format: date-time }
        lat: { type: [number, 'null'] }
        lng: { type: [number, 'null'] }
        locationMissing: { type: boolean }
        result: { enum: [pass, fail, stopped] }
        counts: { $ref: '#/components/schemas/AnswerCounts' }
        followsStopIds: { type: array, items: { type: string, format: uuid } }

    AnswerCounts:
      type: object
      required: [passed, failed, failedReadings, notApplicable, unverified, attention, photos]
      properties:
        passed: { type: integer }
        failed: { type: integer }
        failedReadings: { type: integer }
        notApplicable: { type: integer }
        unverified: { type: integer, description: 'N/A on a critical control or a stop-work question.' }
        attention: { type: integer }
        photos: { type: integer }

    Check:
      type: object
      allOf: [{ $ref: '#/components/schemas/CheckSummary' }]
      required: [answers]
      properties:
        answers: { type: array, items: { $ref: '#/components/schemas/Answer' } }

    CheckDetail:
      type: object
      allOf: [{ $ref: '#/components/schemas/Check' }]
      required: [jsa, stopEvents, photos]
      properties:
        jsa: { $ref: '#/components/schemas/JsaVersion' }
        stopEvents: { type: array, items: { $ref: '#/components/schemas/StopEvent' } }
        photos: { type: array, items: { $ref: '#/components/schemas/Photo' } }

    CheckPage:
      type: object
      required: [checks, nextCursor]
      properties:
        checks: { type: array, items: { $ref: '#/components/schemas/CheckSummary' } }
        nextCursor: { type: [string, 'null'] }

    StopUpload:
      type: object
      allOf: [{ $ref: '#/components/schemas/RecordOrigin' }]
      required: [checkId, raisedAt]
      properties:
        checkId: { type: string, format: uuid }
        questionId: { type: [string, 'null'], format: uuid, description: 'Null for a reported hazard.' }
        value: { type: [string, 'null'], maxLength: 2000 }
        comment: { type: string, maxLength: 2000 }
        photoIds: { type: array, maxItems: 5, items: { type: string, format: uuid } }
        revision: { type: integer, minimum: 1, default: 1 }
        raisedAt: { type: string, format: date-time }
        adviser: { type: [string, 'null'], maxLength: 200, description: 'Sent with `resumedAt`.' }
        resumedAt: { type: [string, 'null'], format: date-time }

    StopEvent:
      type: object
      allOf: [{ $ref: '#/components/schemas/StoredRecord' }]
      required:
        [
          checkId,
          linkedCheckId,
          questionId,
          question,
          controlId,
          controlDescription,
          value,
          comment,
          photoIds,
          revision,
          status,
          raisedAt,
          adviser,
          resumedAt,
          seenAt,
          seenByName,
          supervisorNote,
          resolvedAt,
          resolvedByName,
        ]
      properties:
        checkId: { type: string, format: uuid }
        linkedCheckId: { type: [string, 'null'], format: uuid, description: 'The check that records it.' }
        questionId: { type: [string, 'null'], format: uuid }
        question: { oneOf: [{ $ref: '#/components/schemas/Question' }, { type: 'null' }] }
        controlId: { type: [string, 'null'], format: uuid }
        controlDescription: { type: [string, 'null'] }
        value: { type: [string, 'null'], maxLength: 2000 }
        comment: { type: string, maxLength: 2000 }
        photoIds: { type: array, items: { type: string, format: uuid } }
        revision: { type: integer }
        status: { enum: [open, resumed, resolved] }
        raisedAt: { type: string, format: date-time }
        adviser: { type: [string, 'null'] }
        resumedAt: { type: [string, 'null'], format: date-time }
        seenAt: { type: [string, 'null'], format: date-time }
        seenByName: { type: [string, 'null'] }
        supervisorNote: { type: [string, 'null'], maxLength: 2000 }
        resolvedAt: { type: [string, 'null'], format: date-time }
        resolvedByName: { type: [string, 'null'] }

    StopDetail:
      type: object
      allOf: [{ $ref: '#/components/schemas/StopEvent' }]
      required: [photos]
      properties:
        photos: { type: array, items: { $ref: '#/components/schemas/Photo' } }

    StopReview:
      description: Either `seen`, or `status` with `supervisorNote`.
      type: object
      properties:
        seen: { const: true }
        status: { const: resolved }
        supervisorNote: { type: string, maxLength: 2000 }

    StopNotice:
      description: Someone else's unresolved stop, without names or evidence.
      type: object
      required: [id, siteId, jsaId, jsaTitle, assetId, assetName, status, raisedAt, cause]
      properties:
        id: { type: string, format: uuid }
        siteId: { type: string, format: uuid }
        jsaId: { type: string, format: uuid }
        jsaTitle: { type: string }
        assetId: { type: [string, 'null'], format: uuid }
        assetName: { type: [string, 'null'] }
        status: { enum: [open, resumed] }
        raisedAt: { type: string, format: date-time }
        cause: { type: string }

    Photo:
      type: object
      required: [id, remotePath, uploadState]
      properties:
        id: { type: string, format: uuid }
        checkId: { type: string, format: uuid }
        takenAt: { type: [string, 'null'], format: date-time }
        remotePath: { type: [string, 'null'] }
        uploadState: { enum: [uploaded, pending, lost] }

    PhotoUpload:
      type: object
      required: [id, checkId, file]
      properties:
        id: { type: string, format: uuid }
        checkId: { type: string, format: uuid }
        takenAt: { type: string, format: date-time }
        file: { contentMediaType: image/jpeg, description: 'At most 5 MB.' }

    Alert:
      type: object
      required: [id, kind, siteId, stopId, checkId, title, body, createdAt, isRead, stop]
      properties:
        id: { type: string, format: uuid }
        kind: { enum: [stop, criticalFailure, resolution, escalation] }
        siteId: { type: string, format: uuid }
        stopId: { type: [string, 'null'], format: uuid }
        checkId: { type: [string, 'null'], format: uuid }
        title: { type: string }
        body: { type: string }
        createdAt: { type: string, format: date-time }
        isRead: { type: boolean }
        stop: { oneOf: [{ $ref: '#/components/schemas/StopEvent' }, { type: 'null' }] }

    AlertIds:
      type: object
      required: [ids]
      properties:
        ids: { type: array, items: { type: string, format: uuid } }

    TeamReview:
      type: object
      allOf: [{ $ref: '#/components/schemas/CheckPage' }]
      required: [stopEvents, nextStopCursor, people, counts]
      properties:
        stopEvents: { type: array, items: { $ref: '#/components/schemas/StopEvent' } }
        nextStopCursor: { type: [string, 'null'] }
        people: { type: array, items: { $ref: '#/components/schemas/Person' } }
        counts: { $ref: '#/components/schemas/TeamCounts' }

    Person:
      type: object
      required: [id, displayName]
      properties:
        id: { type: string, format: uuid }
        displayName: { type: string }

    TeamCounts:
      type: object
      required: [checks, failed, stopped, unresolvedStops]
      properties:
        checks: { type: integer }
        failed: { type: integer }
        stopped: { type: integer }
        unresolvedStops: { type: integer }

    Health:
      type: object
      required: [status]
      properties:
        status: { const: ok }
