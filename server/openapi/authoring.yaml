paths:
  /word-lists/text:
    post:
      operationId: parseWordListText
      summary: Reads a pasted or recognized word list; stores nothing
      x-role: teacher
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/WordListText' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/WordList' }
        default: { $ref: '#/components/responses/Failure' }
  /word-lists/file:
    post:
      operationId: parseWordListFile
      summary: Reads a word list from a text file or an .xlsx workbook of up to 2 MiB; stores nothing
      x-role: teacher
      tags: [raw]
      parameters:
        - { name: encoding, in: query, description: A WHATWG encoding label; detected when absent., schema: { type: string, maxLength: 40 } }
        - { name: sheet, in: query, schema: { type: string, maxLength: 100 } }
        - { name: roles, in: query, schema: { $ref: '#/components/schemas/ColumnRoleList' } }
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              required: [file]
              properties:
                file: { type: string, format: binary }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/WordList' }
        default: { $ref: '#/components/responses/Failure' }
  /classes/{id}/word-drafts:
    post:
      operationId: createWordDraft
      summary: Creates a four-skill draft from words, using the dictionary only
      x-role: teacher
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/WordDraftInput' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AssignmentDetail' }
        default: { $ref: '#/components/responses/Failure' }
  /classes/{id}/ai-drafts:
    post:
      operationId: createAiDraft
      summary: Creates a draft whose exercises the AI writes
      x-role: teacher
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/AiDraftInput' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AssignmentDetail' }
        default: { $ref: '#/components/responses/Failure' }
  /assignments/{id}/source:
    get:
      operationId: getAssignmentSource
      summary: Tells how an assignment was made and which words it teaches
      x-role: teacher
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AssignmentSource' }
        default: { $ref: '#/components/responses/Failure' }
  /assignments/{id}/exercises/{exerciseId}:
    delete:
      operationId: dropExercise
      summary: Takes an exercise out of a draft; one generated for that draft also leaves the Library
      x-role: teacher
      parameters:
        - $ref: '#/components/parameters/Id'
        - { name: exerciseId, in: path, required: true, schema: { type: string, format: uuid } }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AssignmentDetail' }
        default: { $ref: '#/components/responses/Failure' }
  /assignments/{id}/exercises/{exerciseId}/regenerate:
    post:
      operationId: regenerateExercise
      summary: Replaces an exercise of an AI draft with a new one of the same type
      x-role: teacher
      parameters:
        - $ref: '#/components/parameters/Id'
        - { name: exerciseId, in: path, required: true, schema: { type: string, format: uuid } }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AssignmentDetail' }
        default: { $ref: '#/components/responses/Failure' }
  /assignments/{id}/copies:
    post:
      operationId: copyAssignment
      summary: Copies an assignment to other classes
      x-role: teacher
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/AssignmentCopyInput' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AssignmentCopies' }
        default: { $ref: '#/components/responses/Failure' }
  /assignments/{id}/word-books:
    post:
      operationId: sendAssignmentWords
      summary: Adds an assignment's words to the word book of each student in its class
      x-role: teacher
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SentWords' }
        default: { $ref: '#/components/responses/Failure' }
components:
  schemas:
    ColumnRole: { type: string, enum: [word, pinyin, meaning, ignored] }
    ColumnRoleList:
      type: array
      description: The role of each column; inferred when absent.
      maxItems: 20
      items: { $ref: '#/components/schemas/ColumnRole' }
    WordListText:
      type: object
      required: [text]
      properties:
        text: { type: string }
        roles: { $ref: '#/components/schemas/ColumnRoleList' }
    ListedWord:
      type: object
      required: [text, pinyin, meaning]
      properties:
        text: { type: string, minLength: 1, maxLength: 16 }
        pinyin: { type: string, maxLength: 120, description: 'Numbered or tone-marked; from the dictionary when empty.' }
        meaning: { type: string, maxLength: 200, description: From the dictionary when empty. }
    WordListProblem:
      type: object
      required: [rowNumber, cause, excerpt]
      properties:
        rowNumber: { type: integer }
        cause:
          type: string
          description: The word is kept for `pinyin_mismatch` and `meaning_too_long` only.
          enum: [no_chinese, not_a_word, duplicate, no_meaning, pinyin_mismatch, meaning_too_long]
        excerpt: { type: string }
    WordListColumn:
      type: object
      required: [role, samples]
      properties:
        role: { $ref: '#/components/schemas/ColumnRole' }
        samples: { type: array, items: { type: string } }
    WordList:
      type: object
      required: [words, problems, columns]
      properties:
        title: { type: string }
        words: { type: array, items: { $ref: '#/components/schemas/ListedWord' } }
        problems: { type: array, items: { $ref: '#/components/schemas/WordListProblem' } }
        columns: { type: array, items: { $ref: '#/components/schemas/WordListColumn' } }
        encoding: { type: string, description: The encoding that decoded a text file. }
        sheets: { type: array, description: The sheets of a workbook that hold Chinese., items: { type: string } }
        sheet: { type: string }
    WordDraftInput:
      type: object
      required: [title, dueAt, words]
      properties:
        title: { $ref: '#/components/schemas/AssignmentTitle' }
        dueAt: { type: string, format: date-time }
        words: { type: array, minItems: 1, maxItems: 200, items: { $ref: '#/components/schemas/ListedWord' } }
    AiDraftInput:
      type: object
      required: [title, dueAt, material, level, types]
      properties:
        title: { $ref: '#/components/schemas/AssignmentTitle' }
        dueAt: { type: string, format: date-time }
        material: { type: string, minLength: 1, maxLength: 2000, description: A topic or a lesson text. }
        level: { type: integer, minimum: 1, maximum: 6 }
        types:
          type: array
          description: One entry per exercise, in order.
          minItems: 1
          maxItems: 12
          items: { $ref: '#/components/schemas/ExerciseType' }
    AssignmentSource:
      type: object
      required: [kind, generatedExerciseIds, words]
      properties:
        kind: { type: string, enum: [manual, words, ai] }
        generatedExerciseIds:
          type: array
          description: The exercises of a draft that were generated for it.
          items: { type: string, format: uuid }
        words: { type: array, description: The words that `sendAssignmentWords` sends., items: { type: string } }
    AssignmentCopyInput:
      type: object
      required: [classIds, dueAt, publish]
      properties:
        classIds: { type: array, minItems: 1, maxItems: 20, uniqueItems: true, items: { type: string, format: uuid } }
        dueAt: { type: string, format: date-time }
        publish: { type: boolean, description: Publish the copies instead of leaving them as drafts. }
    AssignmentCopies:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Assignment' } }
    SentWords:
      type: object
      required: [wordCount, studentCount]
      properties:
        wordCount: { type: integer }
        studentCount: { type: integer }
