paths:
  /ai/mark:
    post:
      operationId: markAnswer
      summary: Marks a typed composition, free answer or dialogue at once and stores nothing
      description: Counts against the daily AI quota. Submitted answers are marked in the background and do not.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/MarkRequest' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/MarkResult' }
        default: { $ref: '#/components/responses/Failure' }
  /ai/dialogue/turn:
    post:
      operationId: getDialogueReply
      summary: Returns the partner's reply to the student's last turn
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/DialogueRequest' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/DialogueReply' }
        default: { $ref: '#/components/responses/Failure' }
  /ai/dialogue/hint:
    post:
      operationId: getDialogueHint
      summary: Suggests how the student could go on
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/DialogueRequest' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/DialogueHint' }
        default: { $ref: '#/components/responses/Failure' }
  /events:
    get:
      operationId: streamEvents
      tags: [raw]
      summary: Opens the WebSocket of live updates
      description: >-
        The client's first message is `{"token": SESSION_TOKEN}`. The server answers with a `ready` event, then sends a
        `LiveEvent` for each change and a `heartbeat` after 25 s without one. It closes with code 4401 when the session is not valid.
        Events are not replayed, so a client refetches after each `ready`.
      security: []
      responses:
        '101':
          description: Switching protocols
          content:
            application/json:
              schema: { $ref: '#/components/schemas/LiveEvent' }
        default: { $ref: '#/components/responses/Failure' }
components:
  schemas:
    MarkRequest:
      type: object
      required: [exercise, response]
      properties:
        exercise: { $ref: '#/components/schemas/ExerciseContent' }
        response: { $ref: '#/components/schemas/AnswerResponse' }
    MarkResult:
      type: object
      required: [feedback, annotations]
      properties:
        feedback: { $ref: '#/components/schemas/AnswerFeedback' }
        annotations: { $ref: '#/components/schemas/Annotations' }
    DialogueRequest:
      type: object
      required: [scenario, dialogue, turns]
      properties:
        scenario: { type: string, maxLength: 500 }
        dialogue: { $ref: '#/components/schemas/DialogueSetup' }
        turns:
          type: array
          description: The conversation so far. It starts with the opening line, and the roles alternate.
          minItems: 1
          maxItems: 20
          items: { $ref: '#/components/schemas/DialogueTurn' }
    DialogueReply:
      type: object
      required: [text, isFinished, annotations]
      properties:
        text: { type: string }
        isFinished: { type: boolean, description: The partner has closed the conversation. }
        annotations: { $ref: '#/components/schemas/Annotations' }
    DialogueHint:
      type: object
      required: [advice, phrase, annotations]
      properties:
        advice: { type: string, description: 'What to say next, in the interface language.' }
        phrase: { type: string, description: A Chinese opening for the student to complete. }
        annotations: { $ref: '#/components/schemas/Annotations' }
    LiveEvent:
      type: object
      required: [type]
      properties:
        type:
          type: string
          enum: [ready, heartbeat, answer_scored, marking, marked, failed, returned, reopened, published, handed_in]
        submissionId: { type: string, format: uuid }
        assignmentId: { type: string, format: uuid }
        classId: { type: string, format: uuid }
