paths:
  /submissions:
    post:
      operationId: startSubmission
      summary: Starts an attempt
      description: >-
        When the student already has an attempt at this assignment, that one is returned, and its `id` may differ from the request's.
      x-role: student
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SubmissionStart' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Submission' }
        default: { $ref: '#/components/responses/Failure' }
  /submissions/{id}:
    get:
      operationId: getSubmission
      summary: Returns a submission to its student or, once handed in, to the class's teacher
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SubmissionDetail' }
        default: { $ref: '#/components/responses/Failure' }
  /submissions/{id}/submit:
    post:
      operationId: submitSubmission
      summary: Hands an attempt in; unanswered exercises score 0
      x-role: student
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SubmitRequest' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SubmissionDetail' }
        default: { $ref: '#/components/responses/Failure' }
  /submissions/{id}/retry:
    post:
      operationId: retryMarking
      summary: Marks the failed answers again
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SubmissionDetail' }
        default: { $ref: '#/components/responses/Failure' }
  /submissions/{id}/review:
    put:
      operationId: reviewSubmission
      summary: Saves the teacher's review and returns the submission
      x-role: teacher
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/Review' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SubmissionDetail' }
        default: { $ref: '#/components/responses/Failure' }
  /submissions/{id}/reopen:
    post:
      operationId: reopenSubmission
      summary: Gives the student a new, empty attempt and returns it
      x-role: teacher
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Submission' }
        default: { $ref: '#/components/responses/Failure' }
  /answers/{id}:
    put:
      operationId: saveAnswer
      summary: Saves an answer
      description: >-
        The first answer to an objective exercise is final, and a later one gets the stored answer back. Other answers can be replaced until submit.
      x-role: student
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/AnswerInput' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Answer' }
        default: { $ref: '#/components/responses/Failure' }
  /assignments/{id}/submissions:
    get:
      operationId: listSubmissions
      summary: Lists each student of the class (500 at most) with their current attempt
      x-role: teacher
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/StudentSubmissionList' }
        default: { $ref: '#/components/responses/Failure' }
  /assignments/{id}/return-all:
    post:
      operationId: returnMarkedSubmissions
      summary: Returns every marked submission with its automatic total
      x-role: teacher
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ReturnedCount' }
        default: { $ref: '#/components/responses/Failure' }
components:
  schemas:
    SubmissionKind: { type: string, enum: [homework, practice, placement] }
    SubmissionState: { type: string, enum: [in_progress, submitted, marking, marked, returned, failed] }
    AnswerState: { type: string, enum: [pending, scored, error] }
    SubmissionStart:
      type: object
      required: [id, assignmentId]
      properties:
        id: { type: string, format: uuid }
        assignmentId: { type: string, format: uuid }
    SubmitRequest:
      type: object
      properties:
        finishedAt: { type: string, format: date-time, description: When the device says the work was finished. }
    Review:
      type: object
      properties:
        teacherScore:
          type: integer
          description: Overrides `totalScore`. Required when the submission has no `totalScore`.
          minimum: 0
          maximum: 100
          x-go-type-skip-optional-pointer: false
        teacherComment: { type: string, maxLength: 2000 }
        teacherAudioId: { type: string, format: uuid, description: A recorded comment. }
    Submission:
      type: object
      x-go-type-skip-optional-pointer: false
      required: [id, kind, title, studentId, state, attemptNumber, answeredCount, isLate, startedAt]
      properties:
        id: { type: string, format: uuid }
        kind: { $ref: '#/components/schemas/SubmissionKind' }
        title: { type: string, description: The assignment's title or the practice set's. }
        assignmentId: { type: string, format: uuid }
        studentId: { type: string, format: uuid }
        state: { $ref: '#/components/schemas/SubmissionState' }
        attemptNumber: { type: integer, description: Starts at 1 and grows when the teacher reopens the assignment. }
        answeredCount: { type: integer }
        isLate: { type: boolean }
        startedAt: { type: string, format: date-time }
        submittedAt: { type: string, format: date-time }
        finishedAt: { type: string, format: date-time }
        totalScore: { type: integer, x-go-type-skip-optional-pointer: false }
        teacherScore: { type: integer, x-go-type-skip-optional-pointer: false }
        teacherComment: { type: string }
        teacherAudioId: { type: string, format: uuid }
        teacherAudioUrl: { type: string }
    SubmissionDetail:
      type: object
      required: [submission, studentName, exercises, answers]
      properties:
        submission: { $ref: '#/components/schemas/Submission' }
        studentName: { type: string }
        exercises: { type: array, items: { $ref: '#/components/schemas/Exercise' } }
        answers: { type: array, items: { $ref: '#/components/schemas/Answer' } }
    StudentSubmission:
      type: object
      required: [studentId, studentName]
      properties:
        studentId: { type: string, format: uuid }
        studentName: { type: string }
        submission: { $ref: '#/components/schemas/Submission' }
    StudentSubmissionList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/StudentSubmission' } }
    ReturnedCount:
      type: object
      required: [returnedCount]
      properties:
        returnedCount: { type: integer }
    DialogueTurn:
      type: object
      required: [role, text]
      properties:
        role: { type: string, enum: [user, ai] }
        text: { type: string, minLength: 1, maxLength: 500 }
        audioFileId: { type: string, format: uuid }
        audioUrl: { type: string, description: Signed path of `audioFileId`. Set by the server. }
    AnswerResponse:
      type: object
      properties:
        value: { type: boolean, description: For `truefalse`., x-go-type-skip-optional-pointer: false }
        optionIndex: { type: integer, minimum: 0, description: For `choice`., x-go-type-skip-optional-pointer: false }
        matches:
          type: array
          description: For `match`. Entry i is the `right` text chosen for pair i, or empty.
          maxItems: 8
          items: { type: string, maxLength: 100 }
        words: { type: array, description: For `order`., maxItems: 20, items: { type: string, maxLength: 20 } }
        text: { type: string, maxLength: 2000, description: For `free` (up to 1000) and `composition` (50 to 2000). }
        turns: { type: array, description: For `dialogue`., maxItems: 21, items: { $ref: '#/components/schemas/DialogueTurn' } }
        skipped:
          type: string
          description: Why there is no answer. A skipped exercise scores 0.
          enum: [unanswered, unknown, no_microphone]
    AnswerInput:
      type: object
      required: [submissionId, exerciseId, response]
      properties:
        submissionId: { type: string, format: uuid }
        exerciseId: { type: string, format: uuid }
        response: { $ref: '#/components/schemas/AnswerResponse' }
        audioFileId: { type: string, format: uuid, description: The recording of a `speaking` or `free` answer. }
    Answer:
      type: object
      required: [id, submissionId, exerciseId, response, state, annotations]
      properties:
        id: { type: string, format: uuid }
        submissionId: { type: string, format: uuid }
        exerciseId: { type: string, format: uuid }
        response: { $ref: '#/components/schemas/AnswerResponse' }
        audioFileId: { type: string, format: uuid }
        audioUrl: { type: string }
        autoScore: { type: integer, description: Absent until scored and while a placement is in progress., x-go-type-skip-optional-pointer: false }
        feedback: { $ref: '#/components/schemas/AnswerFeedback' }
        state: { $ref: '#/components/schemas/AnswerState' }
        annotations: { $ref: '#/components/schemas/Annotations' }
