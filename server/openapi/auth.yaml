paths:
  /auth/signup:
    post:
      operationId: signUp
      summary: Creates an account and a session
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SignUpRequest' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Session' }
        default: { $ref: '#/components/responses/Failure' }
  /auth/login:
    post:
      operationId: logIn
      summary: Creates a session
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/LogInRequest' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Session' }
        default: { $ref: '#/components/responses/Failure' }
  /auth/logout:
    post:
      operationId: logOut
      summary: Revokes the caller's session
      responses:
        '204': { description: Done }
        default: { $ref: '#/components/responses/Failure' }
  /me:
    get:
      operationId: getProfile
      summary: Returns the caller's profile
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Profile' }
        default: { $ref: '#/components/responses/Failure' }
    patch:
      operationId: updateProfile
      summary: Changes the given profile fields
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ProfileUpdate' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Profile' }
        default: { $ref: '#/components/responses/Failure' }
components:
  schemas:
    Role: { type: string, enum: [student, teacher] }
    Language: { type: string, enum: [en, zh, es, fr, de, ru, ja, ko, vi, th, id, ar] }
    Email: { type: string, minLength: 3, maxLength: 254, description: Case and outer spaces are ignored. }
    Password: { type: string, minLength: 8, maxLength: 72, description: 8 characters to 72 bytes. }
    DisplayName: { type: string, minLength: 1, maxLength: 60 }
    TimeZone: { type: string, maxLength: 64, description: 'IANA name, such as `Europe/Paris`.' }
    SignUpRequest:
      type: object
      required: [email, password, displayName, role, uiLanguage]
      properties:
        email: { $ref: '#/components/schemas/Email' }
        password: { $ref: '#/components/schemas/Password' }
        displayName: { $ref: '#/components/schemas/DisplayName' }
        role: { $ref: '#/components/schemas/Role' }
        uiLanguage: { $ref: '#/components/schemas/Language' }
        timeZone: { $ref: '#/components/schemas/TimeZone' }
    LogInRequest:
      type: object
      required: [email, password]
      properties:
        email: { $ref: '#/components/schemas/Email' }
        password: { $ref: '#/components/schemas/Password' }
    ProfileUpdate:
      type: object
      properties:
        displayName: { $ref: '#/components/schemas/DisplayName' }
        uiLanguage: { $ref: '#/components/schemas/Language' }
        timeZone: { $ref: '#/components/schemas/TimeZone' }
    Profile:
      type: object
      required: [id, email, role, displayName, uiLanguage, timeZone, createdAt]
      properties:
        id: { type: string, format: uuid }
        email: { type: string }
        role: { $ref: '#/components/schemas/Role' }
        displayName: { type: string }
        uiLanguage: { $ref: '#/components/schemas/Language' }
        timeZone: { $ref: '#/components/schemas/TimeZone' }
        level: { type: integer, minimum: 1, maximum: 6, x-go-type-skip-optional-pointer: false }
        createdAt: { type: string, format: date-time }
    Session:
      type: object
      required: [token, profile]
      properties:
        token: { type: string }
        profile: { $ref: '#/components/schemas/Profile' }
