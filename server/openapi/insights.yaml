paths:
  /assignments/{id}/insights:
    get:
      operationId: getAssignmentInsights
      summary: Returns each item's mean and commonest wrong answer
      x-role: teacher
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AssignmentInsights' }
        default: { $ref: '#/components/responses/Failure' }
  /assignments/{id}/exercises/{exerciseId}/answers:
    get:
      operationId: listExerciseAnswers
      summary: Lists every student's handed-in answer to one exercise, latest first
      x-role: teacher
      parameters:
        - $ref: '#/components/parameters/Id'
        - { name: exerciseId, in: path, required: true, schema: { type: string, format: uuid } }
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/StudentAnswerPage' }
        default: { $ref: '#/components/responses/Failure' }
  /assignments/{id}/exercises/{exerciseId}/key:
    put:
      operationId: correctAnswerKey
      summary: Changes the key of a published exercise and scores its answers again
      description: >-
        Totals are recomputed. A score that the teacher gave stays.
      x-role: teacher
      parameters:
        - $ref: '#/components/parameters/Id'
        - { name: exerciseId, in: path, required: true, schema: { type: string, format: uuid } }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/KeyCorrection' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/RegradeResult' }
        default: { $ref: '#/components/responses/Failure' }
  /classes/{id}/insights:
    get:
      operationId: getClassInsights
      summary: Returns what the class got wrong in its latest assignments
      x-role: teacher
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ClassInsights' }
        default: { $ref: '#/components/responses/Failure' }
  /classes/{id}/gradebook:
    get:
      operationId: getGradebook
      summary: Returns each student's score in each published or closed assignment
      x-role: teacher
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Gradebook' }
        default: { $ref: '#/components/responses/Failure' }
  /classes/{id}/gradebook.xlsx:
    get:
      operationId: exportGradebook
      summary: Returns the gradebook as a workbook
      x-role: teacher
      parameters:
        - $ref: '#/components/parameters/Id'
        - { name: studentLabel, in: query, description: Heading of the name column., schema: { type: string, maxLength: 40 } }
        - { name: meanLabel, in: query, description: Heading of the mean column., schema: { type: string, maxLength: 40 } }
      responses:
        '200':
          description: OK
          content:
            application/vnd.openxmlformats-officedocument.spreadsheetml.sheet:
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Failure' }
  /saved-comments:
    get:
      operationId: listSavedComments
      summary: Lists the teacher's saved comments (100 at most), newest first
      x-role: teacher
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SavedCommentList' }
        default: { $ref: '#/components/responses/Failure' }
    post:
      operationId: saveComment
      summary: Saves a comment for reuse; saving the same text again changes nothing
      x-role: teacher
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SavedCommentInput' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SavedCommentList' }
        default: { $ref: '#/components/responses/Failure' }
  /saved-comments/{id}:
    delete:
      operationId: deleteSavedComment
      summary: Deletes a saved comment
      x-role: teacher
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SavedCommentList' }
        default: { $ref: '#/components/responses/Failure' }
components:
  schemas:
    WrongAnswer:
      type: object
      x-go-type-skip-optional-pointer: false
      required: [response, studentCount]
      properties:
        response: { $ref: '#/components/schemas/AnswerResponse' }
        studentCount: { type: integer }
    ItemInsight:
      type: object
      required: [exercise, answerCount]
      properties:
        exercise: { $ref: '#/components/schemas/Exercise' }
        answerCount: { type: integer }
        meanScore: { type: integer, x-go-type-skip-optional-pointer: false }
        commonestWrongAnswer: { $ref: '#/components/schemas/WrongAnswer' }
    AssignmentInsights:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/ItemInsight' } }
    StudentAnswer:
      type: object
      required: [studentName, answer]
      properties:
        studentName: { type: string }
        answer: { $ref: '#/components/schemas/Answer' }
    StudentAnswerPage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/StudentAnswer' } }
        nextCursor: { type: string }
    KeyCorrection:
      type: object
      required: [response]
      properties:
        response: { $ref: '#/components/schemas/AnswerResponse' }
        keepsAcceptedOrders: { type: boolean, description: For `order`. Accepts `response` as well as the current orders. }
    RegradeResult:
      type: object
      required: [changedCount]
      properties:
        changedCount: { type: integer, description: Answers whose score changed. }
    FindingKind: { type: string, enum: [word, category, tone, initial, final] }
    ClassFinding:
      type: object
      required: [kind, expected, studentCount, words]
      properties:
        kind: { $ref: '#/components/schemas/FindingKind' }
        expected: { type: string, description: 'The word, the `CorrectionCategory`, or the tone number, initial or final.' }
        heard: { type: string, description: For a sound. What the students said instead. }
        pinyin: { type: string, description: For a word. }
        studentCount: { type: integer }
        words: { type: array, description: The words in which it happened., items: { type: string } }
    ClassInsights:
      type: object
      required: [assignmentCount, studentCount, missedWords, errorCategories, confusions]
      properties:
        assignmentCount: { type: integer, description: 'The latest assignments with handed-in work that were read, 5 at most.' }
        studentCount: { type: integer, description: Students who handed one of them in. }
        missedWords: { type: array, items: { $ref: '#/components/schemas/ClassFinding' } }
        errorCategories: { type: array, items: { $ref: '#/components/schemas/ClassFinding' } }
        confusions: { type: array, items: { $ref: '#/components/schemas/ClassFinding' } }
    GradebookColumn:
      type: object
      required: [id, title, dueAt]
      properties:
        id: { type: string, format: uuid }
        title: { type: string }
        dueAt: { type: string, format: date-time }
    GradebookRow:
      type: object
      required: [studentId, studentName, scores]
      properties:
        studentId: { type: string, format: uuid }
        studentName: { type: string }
        scores:
          type: array
          description: One entry per assignment; null without a score. The teacher's score overrides the total.
          items: { type: integer, nullable: true }
        meanScore: { type: integer, description: Mean of the scores that are not null., x-go-type-skip-optional-pointer: false }
    Gradebook:
      type: object
      required: [assignments, students]
      properties:
        assignments: { type: array, description: Earliest due date first., items: { $ref: '#/components/schemas/GradebookColumn' } }
        students: { type: array, items: { $ref: '#/components/schemas/GradebookRow' } }
    SavedCommentInput:
      type: object
      required: [text]
      properties:
        text: { type: string, minLength: 1, maxLength: 2000 }
    SavedComment:
      type: object
      required: [id, text]
      properties:
        id: { type: string, format: uuid }
        text: { type: string }
    SavedCommentList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/SavedComment' } }
