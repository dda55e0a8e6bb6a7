paths:
  /me/progress:
    get:
      operationId: getProgress
      summary: Returns the caller's streak and score trends
      x-role: student
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/StudyProgress' }
        default: { $ref: '#/components/responses/Failure' }
  /me/results:
    get:
      operationId: listResults
      summary: Lists the work that the caller has handed in, newest first
      x-role: student
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ResultPage' }
        default: { $ref: '#/components/responses/Failure' }
  /auth/password-reset:
    post:
      operationId: requestPasswordReset
      summary: Mails a reset code; the reply is the same whether or not the address has an account
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PasswordResetRequest' }
      responses:
        '204': { description: Accepted }
        default: { $ref: '#/components/responses/Failure' }
  /auth/password-reset/confirm:
    post:
      operationId: confirmPasswordReset
      summary: Sets a new password with a reset code, revokes every session and creates a new one
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PasswordResetConfirmation' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Session' }
        default: { $ref: '#/components/responses/Failure' }
  /account/password:
    put:
      operationId: changePassword
      summary: Changes the password and revokes the caller's other sessions
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PasswordChange' }
      responses:
        '204': { description: Done }
        default: { $ref: '#/components/responses/Failure' }
  /account/export:
    get:
      operationId: exportAccount
      summary: Returns the caller's data, recordings and photos as a ZIP archive
      responses:
        '200':
          description: OK
          content:
            application/zip:
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Failure' }
  /account:
    delete:
      operationId: deleteAccount
      summary: Deletes the caller's account, data and files, and closes a teacher's classes
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/AccountDeletion' }
      responses:
        '204': { description: Done }
        default: { $ref: '#/components/responses/Failure' }
components:
  schemas:
    StudyDay:
      type: object
      required: [date, isActive]
      properties:
        date: { type: string, description: "`YYYY-MM-DD` in the student's time zone." }
        isActive: { type: boolean, description: Work was finished on this day. }
    SkillTrend:
      type: object
      required: [skill, scores]
      properties:
        skill: { $ref: '#/components/schemas/Skill' }
        scores:
          type: array
          description: The skill's mean score in each of its last 10 submissions, oldest first.
          items: { type: integer }
    StudyProgress:
      type: object
      required: [streakDays, longestStreakDays, finishedCount, week, trends]
      properties:
        streakDays: { type: integer, description: Consecutive active days that end today or yesterday. }
        longestStreakDays: { type: integer }
        finishedCount: { type: integer }
        week:
          type: array
          description: The seven days that end today.
          items: { $ref: '#/components/schemas/StudyDay' }
        trends: { type: array, items: { $ref: '#/components/schemas/SkillTrend' } }
    ResultPage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Submission' } }
        nextCursor: { type: string }
    PasswordResetRequest:
      type: object
      required: [email]
      properties:
        email: { $ref: '#/components/schemas/Email' }
    PasswordResetConfirmation:
      type: object
      required: [email, code, newPassword]
      properties:
        email: { $ref: '#/components/schemas/Email' }
        code: { type: string, minLength: 1, maxLength: 40, description: Width and spaces are ignored. }
        newPassword: { $ref: '#/components/schemas/Password' }
    PasswordChange:
      type: object
      required: [currentPassword, newPassword]
      properties:
        currentPassword: { $ref: '#/components/schemas/Password' }
        newPassword: { $ref: '#/components/schemas/Password' }
    AccountDeletion:
      type: object
      required: [password]
      properties:
        password: { $ref: '#/components/schemas/Password' }
