paths:
  /classes:
    get:
      operationId: listClasses
      summary: Lists the classes that the caller teaches or has joined, newest first
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ClassPage' }
        default: { $ref: '#/components/responses/Failure' }
    post:
      operationId: createClass
      summary: Creates a class with a new join code
      x-role: teacher
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ClassInput' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Class' }
        default: { $ref: '#/components/responses/Failure' }
  /classes/join:
    post:
      operationId: joinClass
      summary: Joins the class with this code; joining again changes nothing
      x-role: student
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/JoinRequest' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Class' }
        default: { $ref: '#/components/responses/Failure' }
  /classes/{id}:
    get:
      operationId: getClass
      summary: Returns one class
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Class' }
        default: { $ref: '#/components/responses/Failure' }
    patch:
      operationId: renameClass
      summary: Renames a class
      x-role: teacher
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ClassInput' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Class' }
        default: { $ref: '#/components/responses/Failure' }
  /classes/{id}/close:
    post:
      operationId: closeClass
      summary: Closes a class and its published assignments
      x-role: teacher
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Class' }
        default: { $ref: '#/components/responses/Failure' }
  /classes/{id}/join-code:
    post:
      operationId: replaceJoinCode
      summary: Replaces the join code
      x-role: teacher
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Class' }
        default: { $ref: '#/components/responses/Failure' }
  /classes/{id}/membership:
    delete:
      operationId: leaveClass
      summary: Leaves a class; results are kept
      x-role: student
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204': { description: Done }
        default: { $ref: '#/components/responses/Failure' }
  /classes/{id}/students:
    get:
      operationId: listStudents
      summary: Lists the whole roster (500 at most) by name
      x-role: teacher
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Roster' }
        default: { $ref: '#/components/responses/Failure' }
  /classes/{id}/students/{studentId}:
    delete:
      operationId: removeStudent
      summary: Removes a student from the roster
      x-role: teacher
      parameters:
        - $ref: '#/components/parameters/Id'
        - { name: studentId, in: path, required: true, schema: { type: string, format: uuid } }
      responses:
        '204': { description: Done }
        default: { $ref: '#/components/responses/Failure' }
components:
  schemas:
    ClassInput:
      type: object
      required: [name]
      properties:
        name: { type: string, minLength: 1, maxLength: 80 }
    JoinRequest:
      type: object
      required: [code]
      properties:
        code: { type: string, minLength: 1, maxLength: 40, description: 'Case, width, spaces and hyphens are ignored.' }
    Class:
      type: object
      required: [id, name, isClosed, studentCount, createdAt]
      properties:
        id: { type: string, format: uuid }
        teacherId: { type: string, format: uuid, description: Absent once the teacher has deleted the account. }
        teacherName: { type: string }
        name: { type: string }
        joinCode: { type: string, description: Sent to the teacher only. }
        isClosed: { type: boolean }
        studentCount: { type: integer }
        createdAt: { type: string, format: date-time }
    ClassPage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Class' } }
        nextCursor: { type: string }
    RosterStudent:
      type: object
      required: [id, displayName, joinedAt]
      properties:
        id: { type: string, format: uuid }
        displayName: { type: string }
        level: { type: integer }
        joinedAt: { type: string, format: date-time }
    Roster:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/RosterStudent' } }
