paths:
  /ai/placement:
    get:
      operationId: getPlacement
      summary: Returns the caller's placement state and newest ability report
      x-role: student
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Placement' }
        default: { $ref: '#/components/responses/Failure' }
    post:
      operationId: startPlacement
      summary: Starts a placement assessment, or returns the one that has no report yet
      description: Within 7 days of the last one it answers 409 `retake_too_soon`, with `retryAt`.
      x-role: student
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PlacementAttempt' }
        default: { $ref: '#/components/responses/Failure' }
  /ai/placement/{id}/report:
    put:
      operationId: ensureAbilityReport
      summary: Returns the ability report of a placement submission, and writes it on the first call
      description: >-
        Writing the report sets the profile's level. Until the submission is marked it answers 409 `not_marked`.
        A provider failure stores nothing, so the call can be repeated.
      x-role: student
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AbilityReportDetail' }
        default: { $ref: '#/components/responses/Failure' }
  /me/starting-level:
    put:
      operationId: setStartingLevel
      summary: Sets the level of a student who has no ability report
      description: With a report it answers 409 `already_placed`.
      x-role: student
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/StartingLevel' }
      responses:
        '204': { description: Done }
        default: { $ref: '#/components/responses/Failure' }
components:
  schemas:
    StartingLevel:
      type: object
      required: [level]
      properties:
        level: { type: integer, minimum: 1, maximum: 6 }
    PlacementAttempt:
      type: object
      x-go-type-skip-optional-pointer: false
      required: [submissionId, state, answeredCount, itemCount]
      properties:
        submissionId: { type: string, format: uuid }
        state: { $ref: '#/components/schemas/SubmissionState' }
        answeredCount: { type: integer }
        itemCount: { type: integer }
    Placement:
      type: object
      properties:
        openAttempt: { $ref: '#/components/schemas/PlacementAttempt' }
        report: { $ref: '#/components/schemas/AbilityReport' }
        retakeAt: { type: string, format: date-time, description: Present while a retake is blocked. }
    AbilityReport:
      type: object
      x-go-type-skip-optional-pointer: false
      required: [id, studentId, submissionId, level, meanScore, listen, read, write, strengths, weaknesses, createdAt]
      properties:
        id: { type: string, format: uuid }
        studentId: { type: string, format: uuid }
        submissionId: { type: string, format: uuid }
        level: { type: integer, minimum: 1, maximum: 6 }
        meanScore: { type: integer }
        listen: { type: integer }
        speak: { type: integer, description: Absent when the microphone was denied., x-go-type-skip-optional-pointer: false }
        read: { type: integer }
        write: { type: integer }
        strengths: { type: array, items: { type: string } }
        weaknesses: { type: array, items: { type: string } }
        createdAt: { type: string, format: date-time }
    AbilityReportDetail:
      type: object
      required: [report]
      properties:
        report: { $ref: '#/components/schemas/AbilityReport' }
        previousReport: { $ref: '#/components/schemas/AbilityReport' }
