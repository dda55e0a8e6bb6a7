paths:
  /assignments:
    get:
      operationId: listHomework
      summary: Lists the student's homework
      description: >-
        Open work comes first, earliest due date first; then handed-in and closed work, latest first.
      x-role: student
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/HomeworkPage' }
        default: { $ref: '#/components/responses/Failure' }
    post:
      operationId: createAssignment
      summary: Creates a draft
      x-role: teacher
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/AssignmentInput' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AssignmentDetail' }
        default: { $ref: '#/components/responses/Failure' }
  /assignments/{id}:
    get:
      operationId: getAssignment
      summary: Returns an assignment with its exercises and, for a student, the current attempt
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AssignmentDetail' }
        default: { $ref: '#/components/responses/Failure' }
    patch:
      operationId: updateAssignment
      summary: Changes the given fields; after publishing, only the title and due date
      x-role: teacher
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/AssignmentUpdate' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AssignmentDetail' }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: deleteAssignment
      summary: Deletes a draft
      x-role: teacher
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204': { description: Done }
        default: { $ref: '#/components/responses/Failure' }
  /assignments/{id}/publish:
    post:
      operationId: publishAssignment
      summary: Publishes a draft and freezes its exercises
      x-role: teacher
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AssignmentDetail' }
        default: { $ref: '#/components/responses/Failure' }
  /assignments/{id}/close:
    post:
      operationId: closeAssignment
      summary: Stops accepting submissions
      x-role: teacher
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AssignmentDetail' }
        default: { $ref: '#/components/responses/Failure' }
  /classes/{id}/assignments:
    get:
      operationId: listClassAssignments
      summary: Lists a class's assignments with completion counts, latest due date first
      x-role: teacher
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AssignmentProgressPage' }
        default: { $ref: '#/components/responses/Failure' }
components:
  schemas:
    AssignmentStatus: { type: string, enum: [draft, published, closed] }
    AssignmentTitle: { type: string, minLength: 1, maxLength: 120 }
    ExerciseIdList:
      type: array
      description: Library exercises, in order.
      maxItems: 100
      uniqueItems: true
      items: { type: string, format: uuid }
    AssignmentInput:
      type: object
      required: [classId, title, exerciseIds, dueAt]
      properties:
        classId: { type: string, format: uuid }
        title: { $ref: '#/components/schemas/AssignmentTitle' }
        exerciseIds: { $ref: '#/components/schemas/ExerciseIdList' }
        dueAt: { type: string, format: date-time }
    AssignmentUpdate:
      type: object
      properties:
        classId: { type: string, format: uuid }
        title: { $ref: '#/components/schemas/AssignmentTitle' }
        exerciseIds: { $ref: '#/components/schemas/ExerciseIdList' }
        dueAt: { type: string, format: date-time }
    Assignment:
      type: object
      required: [id, classId, className, title, dueAt, status, exerciseCount]
      properties:
        id: { type: string, format: uuid }
        classId: { type: string, format: uuid }
        className: { type: string }
        title: { type: string }
        dueAt: { type: string, format: date-time }
        status: { $ref: '#/components/schemas/AssignmentStatus' }
        exerciseCount: { type: integer }
        mainType: { $ref: '#/components/schemas/ExerciseType' }
        mainSkill: { $ref: '#/components/schemas/Skill' }
    AssignmentDetail:
      type: object
      required: [assignment, exerciseIds, exercises, answers]
      properties:
        assignment: { $ref: '#/components/schemas/Assignment' }
        exerciseIds: { $ref: '#/components/schemas/ExerciseIdList' }
        exercises: { type: array, items: { $ref: '#/components/schemas/Exercise' } }
        submission: { $ref: '#/components/schemas/Submission' }
        answers: { type: array, items: { $ref: '#/components/schemas/Answer' } }
    HomeworkItem:
      type: object
      required: [assignment]
      properties:
        assignment: { $ref: '#/components/schemas/Assignment' }
        submission: { $ref: '#/components/schemas/Submission' }
    HomeworkPage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/HomeworkItem' } }
        nextCursor: { type: string }
    AssignmentProgress:
      type: object
      required: [assignment, studentCount, handedInCount, toReviewCount]
      properties:
        assignment: { $ref: '#/components/schemas/Assignment' }
        studentCount: { type: integer }
        handedInCount: { type: integer }
        toReviewCount: { type: integer, description: Handed in and not yet returned. }
        meanScore: { type: integer, x-go-type-skip-optional-pointer: false }
    AssignmentProgressPage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/AssignmentProgress' } }
        nextCursor: { type: string }
