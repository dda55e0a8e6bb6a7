paths:
  /ai/practice:
    get:
      operationId: getPracticeOverview
      summary: Returns the caller's weak sounds and unfinished practice set
      x-role: student
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PracticeOverview' }
        default: { $ref: '#/components/responses/Failure' }
    post:
      operationId: startPractice
      summary: Creates a practice submission with exercises at the caller's level
      x-role: student
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PracticeRequest' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PracticeSet' }
        default: { $ref: '#/components/responses/Failure' }
components:
  schemas:
    PracticeMode: { type: string, enum: [speaking, vocabulary, dialogue, writing, tones] }
    PracticeScenario:
      type: string
      enum: [introductions, restaurant, shopping, directions, taxi, train, hotel, doctor, weekend, classroom, apartment, interview]
    PracticeSound:
      type: object
      required: [kind, value]
      properties:
        kind: { type: string, enum: [tone, initial, final] }
        value: { type: string, pattern: '^([1-5]|[a-zü]{1,4})$', description: 'A tone number, or an initial or final as in a speech result.' }
    PracticeRequest:
      type: object
      required: [mode, title]
      properties:
        mode: { $ref: '#/components/schemas/PracticeMode' }
        title: { type: string, minLength: 1, maxLength: 100, description: Names the set in the history. }
        speakingMode: { $ref: '#/components/schemas/SpeakingMode' }
        scenario: { $ref: '#/components/schemas/PracticeScenario' }
        text:
          type: string
          maxLength: 400
          description: >-
            For `speaking`, the learner's own text in place of `speakingMode`; each sentence or line becomes an exercise.
            For `dialogue`, the learner's own situation in place of `scenario`.
        sounds:
          type: array
          description: For `speaking` and `tones`, the sounds to drill in place of the learner's weak sounds.
          maxItems: 4
          items: { $ref: '#/components/schemas/PracticeSound' }
    PracticeSet:
      type: object
      x-go-type-skip-optional-pointer: false
      required: [submissionId, title, answeredCount, itemCount]
      properties:
        submissionId: { type: string, format: uuid }
        title: { type: string }
        answeredCount: { type: integer }
        itemCount: { type: integer }
    PracticeOverview:
      type: object
      required: [weakSounds]
      properties:
        weakSounds: { type: array, description: Weakest first., items: { $ref: '#/components/schemas/PracticeSound' } }
        unfinishedSet: { $ref: '#/components/schemas/PracticeSet' }
