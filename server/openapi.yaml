# Generated from openapi/*.yaml by `go generate ./...`. Do not edit.
openapi: 3.0.3
info:
  title: Tongzhuo API
  version: 1.0.0
  description: >-
    An operation with `x-role` answers 403 to the other role. Another user's resource is 404. String lengths count code points.
security:
  - bearerAuth: []
paths:
  /health:
    get:
      operationId: getHealth
      summary: Answers while the process runs
      security: []
      responses:
        '204': {description: Done}
        default: {$ref: '#/components/responses/Failure'}
  /ready:
    get:
      operationId: getReadiness
      summary: Answers 204 while the database is reachable, and 503 otherwise
      security: []
      responses:
        '204': {description: Done}
        default: {$ref: '#/components/responses/Failure'}
  /info:
    get:
      operationId: getInfo
      summary: Describes this server
      security: []
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/ServerInfo'}
        default: {$ref: '#/components/responses/Failure'}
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
              schema: {$ref: '#/components/schemas/StudyProgress'}
        default: {$ref: '#/components/responses/Failure'}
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
              schema: {$ref: '#/components/schemas/ResultPage'}
        default: {$ref: '#/components/responses/Failure'}
  /auth/password-reset:
    post:
      operationId: requestPasswordReset
      summary: Mails a reset code; the reply is the same whether or not the address has an account
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/PasswordResetRequest'}
      responses:
        '204': {description: Accepted}
        default: {$ref: '#/components/responses/Failure'}
  /auth/password-reset/confirm:
    post:
      operationId: confirmPasswordReset
      summary: Sets a new password with a reset code, revokes every session and creates a new one
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/PasswordResetConfirmation'}
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Session'}
        default: {$ref: '#/components/responses/Failure'}
  /account/password:
    put:
      operationId: changePassword
      summary: Changes the password and revokes the caller's other sessions
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/PasswordChange'}
      responses:
        '204': {description: Done}
        default: {$ref: '#/components/responses/Failure'}
  /account/export:
    get:
      operationId: exportAccount
      summary: Returns the caller's data, recordings and photos as a ZIP archive
      responses:
        '200':
          description: OK
          content:
            application/zip:
              schema: {type: string, format: binary}
        default: {$ref: '#/components/responses/Failure'}
  /account:
    delete:
      operationId: deleteAccount
      summary: Deletes the caller's account, data and files, and closes a teacher's classes
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/AccountDeletion'}
      responses:
        '204': {description: Done}
        default: {$ref: '#/components/responses/Failure'}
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
              schema: {$ref: '#/components/schemas/HomeworkPage'}
        default: {$ref: '#/components/responses/Failure'}
    post:
      operationId: createAssignment
      summary: Creates a draft
      x-role: teacher
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/AssignmentInput'}
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: {$ref: '#/components/schemas/AssignmentDetail'}
        default: {$ref: '#/components/responses/Failure'}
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
              schema: {$ref: '#/components/schemas/AssignmentDetail'}
        default: {$ref: '#/components/responses/Failure'}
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
            schema: {$ref: '#/components/schemas/AssignmentUpdate'}
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/AssignmentDetail'}
        default: {$ref: '#/components/responses/Failure'}
    delete:
      operationId: deleteAssignment
      summary: Deletes a draft
      x-role: teacher
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204': {description: Done}
        default: {$ref: '#/components/responses/Failure'}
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
              schema: {$ref: '#/components/schemas/AssignmentDetail'}
        default: {$ref: '#/components/responses/Failure'}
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
              schema: {$ref: '#/components/schemas/AssignmentDetail'}
        default: {$ref: '#/components/responses/Failure'}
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
              schema: {$ref: '#/components/schemas/AssignmentProgressPage'}
        default: {$ref: '#/components/responses/Failure'}
  /ai/chat:
    post:
      operationId: sendChatMessage
      summary: Streams the tutor's answer to a question
      description: >-
        Sends `delta` events, then the stored question and answer as two `message` events. Nothing is stored unless the answer is complete and valid. The first question creates the thread, and a repeated `messageId` gets the stored messages.
      tags: [raw]
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/ChatRequest'}
      responses:
        '200':
          description: One JSON object per line.
          content:
            application/x-ndjson:
              schema: {$ref: '#/components/schemas/TurnEvent'}
        default: {$ref: '#/components/responses/Failure'}
  /ai/voice:
    post:
      operationId: sendVoiceTurn
      summary: Scores one spoken turn and replies to it
      description: >-
        Sends the scored turn as a `message` event without waiting for the reply, which is a second one. Both are stored once the reply is valid. A recording that cannot be scored gets 400 with a `SpeechIssue` as its code.
      tags: [raw]
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              required: [threadId, messageId, file]
              properties:
                threadId: {type: string, format: uuid}
                messageId: {type: string, format: uuid}
                file: {type: string, format: binary}
      responses:
        '200':
          description: One JSON object per line.
          content:
            application/x-ndjson:
              schema: {$ref: '#/components/schemas/TurnEvent'}
        default: {$ref: '#/components/responses/Failure'}
  /voice-threads:
    post:
      operationId: startVoiceThread
      summary: Starts a voice conversation with the topic's opening line
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/VoiceStart'}
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: {$ref: '#/components/schemas/ChatThread'}
        default: {$ref: '#/components/responses/Failure'}
  /chat-threads:
    get:
      operationId: listChatThreads
      summary: Lists the caller's threads, most recently used first
      parameters:
        - {name: mode, in: query, required: true, schema: {$ref: '#/components/schemas/ChatMode'}}
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/ChatThreadPage'}
        default: {$ref: '#/components/responses/Failure'}
  /chat-threads/{id}:
    delete:
      operationId: deleteChatThread
      summary: Deletes a thread with its messages and recordings
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204': {description: Done}
        default: {$ref: '#/components/responses/Failure'}
  /chat-threads/{id}/messages:
    get:
      operationId: listChatMessages
      summary: Lists a thread's messages, newest first
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/ChatMessagePage'}
        default: {$ref: '#/components/responses/Failure'}
  /ai/translate:
    post:
      operationId: translateText
      summary: Translates text into Chinese, or explains Chinese text, and adds it to the history
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/TranslationRequest'}
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Translation'}
        default: {$ref: '#/components/responses/Failure'}
  /translations:
    get:
      operationId: listTranslations
      summary: Searches the caller's translations, newest first
      parameters:
        - {name: query, in: query, schema: {type: string, maxLength: 100}}
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/TranslationPage'}
        default: {$ref: '#/components/responses/Failure'}
  /translations/{id}:
    delete:
      operationId: deleteTranslation
      summary: Deletes a translation
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204': {description: Done}
        default: {$ref: '#/components/responses/Failure'}
  /auth/signup:
    post:
      operationId: signUp
      summary: Creates an account and a session
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/SignUpRequest'}
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Session'}
        default: {$ref: '#/components/responses/Failure'}
  /auth/login:
    post:
      operationId: logIn
      summary: Creates a session
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/LogInRequest'}
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Session'}
        default: {$ref: '#/components/responses/Failure'}
  /auth/logout:
    post:
      operationId: logOut
      summary: Revokes the caller's session
      responses:
        '204': {description: Done}
        default: {$ref: '#/components/responses/Failure'}
  /me:
    get:
      operationId: getProfile
      summary: Returns the caller's profile
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Profile'}
        default: {$ref: '#/components/responses/Failure'}
    patch:
      operationId: updateProfile
      summary: Changes the given profile fields
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/ProfileUpdate'}
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Profile'}
        default: {$ref: '#/components/responses/Failure'}
  /word-lists/text:
    post:
      operationId: parseWordListText
      summary: Reads a pasted or recognized word list; stores nothing
      x-role: teacher
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/WordListText'}
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/WordList'}
        default: {$ref: '#/components/responses/Failure'}
  /word-lists/file:
    post:
      operationId: parseWordListFile
      summary: Reads a word list from a text file or an .xlsx workbook of up to 2 MiB; stores nothing
      x-role: teacher
      tags: [raw]
      parameters:
        - {name: encoding, in: query, description: A WHATWG encoding label; detected when absent., schema: {type: string, maxLength: 40}}
        - {name: sheet, in: query, schema: {type: string, maxLength: 100}}
        - {name: roles, in: query, schema: {$ref: '#/components/schemas/ColumnRoleList'}}
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              required: [file]
              properties:
                file: {type: string, format: binary}
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/WordList'}
        default: {$ref: '#/components/responses/Failure'}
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
            schema: {$ref: '#/components/schemas/WordDraftInput'}
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: {$ref: '#/components/schemas/AssignmentDetail'}
        default: {$ref: '#/components/responses/Failure'}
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
            schema: {$ref: '#/components/schemas/AiDraftInput'}
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: {$ref: '#/components/schemas/AssignmentDetail'}
        default: {$ref: '#/components/responses/Failure'}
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
              schema: {$ref: '#/components/schemas/AssignmentSource'}
        default: {$ref: '#/components/responses/Failure'}
  /assignments/{id}/exercises/{exerciseId}:
    delete:
      operationId: dropExercise
      summary: Takes an exercise out of a draft; one generated for that draft also leaves the Library
      x-role: teacher
      parameters:
        - $ref: '#/components/parameters/Id'
        - {name: exerciseId, in: path, required: true, schema: {type: string, format: uuid}}
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/AssignmentDetail'}
        default: {$ref: '#/components/responses/Failure'}
  /assignments/{id}/exercises/{exerciseId}/regenerate:
    post:
      operationId: regenerateExercise
      summary: Replaces an exercise of an AI draft with a new one of the same type
      x-role: teacher
      parameters:
        - $ref: '#/components/parameters/Id'
        - {name: exerciseId, in: path, required: true, schema: {type: string, format: uuid}}
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/AssignmentDetail'}
        default: {$ref: '#/components/responses/Failure'}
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
            schema: {$ref: '#/components/schemas/AssignmentCopyInput'}
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: {$ref: '#/components/schemas/AssignmentCopies'}
        default: {$ref: '#/components/responses/Failure'}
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
              schema: {$ref: '#/components/schemas/SentWords'}
        default: {$ref: '#/components/responses/Failure'}
  /review-cards:
    get:
      operationId: listReviewCards
      summary: Lists the 100 cards that are due soonest, which the app keeps for offline review
      x-role: student
      parameters:
        - {name: submissionId, in: query, description: Only the mistakes of this submission., schema: {type: string, format: uuid}}
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/ReviewCardPage'}
        default: {$ref: '#/components/responses/Failure'}
  /review-cards/{id}:
    delete:
      operationId: removeReviewCard
      summary: Takes a card out of the notebook and the review until the mistake is made again
      x-role: student
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204': {description: Done}
        default: {$ref: '#/components/responses/Failure'}
  /review-cards/{id}/schedule:
    put:
      operationId: saveCardSchedule
      summary: Stores the schedule that the app computed; one with an earlier `lastReviewAt` is ignored
      x-role: student
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/CardSchedule'}
      responses:
        '204': {description: Done}
        default: {$ref: '#/components/responses/Failure'}
  /mistakes:
    get:
      operationId: listMistakes
      summary: Lists the mistakes notebook, newest first
      x-role: student
      parameters:
        - {name: kind, in: query, schema: {$ref: '#/components/schemas/CardKind'}}
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/ReviewCardPage'}
        default: {$ref: '#/components/responses/Failure'}
  /pronunciation-profile:
    get:
      operationId: getPronunciationProfile
      summary: Returns the accuracy of each sound over the last eight weeks
      x-role: student
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/PronunciationProfile'}
        default: {$ref: '#/components/responses/Failure'}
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
              schema: {$ref: '#/components/schemas/ClassPage'}
        default: {$ref: '#/components/responses/Failure'}
    post:
      operationId: createClass
      summary: Creates a class with a new join code
      x-role: teacher
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/ClassInput'}
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Class'}
        default: {$ref: '#/components/responses/Failure'}
  /classes/join:
    post:
      operationId: joinClass
      summary: Joins the class with this code; joining again changes nothing
      x-role: student
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/JoinRequest'}
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Class'}
        default: {$ref: '#/components/responses/Failure'}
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
              schema: {$ref: '#/components/schemas/Class'}
        default: {$ref: '#/components/responses/Failure'}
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
            schema: {$ref: '#/components/schemas/ClassInput'}
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Class'}
        default: {$ref: '#/components/responses/Failure'}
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
              schema: {$ref: '#/components/schemas/Class'}
        default: {$ref: '#/components/responses/Failure'}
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
              schema: {$ref: '#/components/schemas/Class'}
        default: {$ref: '#/components/responses/Failure'}
  /classes/{id}/membership:
    delete:
      operationId: leaveClass
      summary: Leaves a class; results are kept
      x-role: student
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204': {description: Done}
        default: {$ref: '#/components/responses/Failure'}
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
              schema: {$ref: '#/components/schemas/Roster'}
        default: {$ref: '#/components/responses/Failure'}
  /classes/{id}/students/{studentId}:
    delete:
      operationId: removeStudent
      summary: Removes a student from the roster
      x-role: teacher
      parameters:
        - $ref: '#/components/parameters/Id'
        - {name: studentId, in: path, required: true, schema: {type: string, format: uuid}}
      responses:
        '204': {description: Done}
        default: {$ref: '#/components/responses/Failure'}
  /exercises:
    get:
      operationId: listExercises
      summary: Searches the caller's Library, newest first
      x-role: teacher
      parameters:
        - {name: query, in: query, schema: {type: string, maxLength: 100}}
        - {name: type, in: query, schema: {$ref: '#/components/schemas/ExerciseType'}}
        - {name: skill, in: query, schema: {$ref: '#/components/schemas/Skill'}}
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/ExercisePage'}
        default: {$ref: '#/components/responses/Failure'}
    post:
      operationId: createExercise
      summary: Adds an exercise to the Library
      x-role: teacher
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/ExerciseContent'}
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Exercise'}
        default: {$ref: '#/components/responses/Failure'}
  /exercises/{id}:
    get:
      operationId: getExercise
      summary: Returns one Library exercise
      x-role: teacher
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Exercise'}
        default: {$ref: '#/components/responses/Failure'}
    put:
      operationId: updateExercise
      summary: Replaces a Library exercise; published copies stay as they are
      x-role: teacher
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/ExerciseContent'}
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Exercise'}
        default: {$ref: '#/components/responses/Failure'}
    delete:
      operationId: deleteExercise
      summary: Deletes a Library exercise and takes it out of drafts
      x-role: teacher
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204': {description: Done}
        default: {$ref: '#/components/responses/Failure'}
  /exercises/{id}/duplicate:
    post:
      operationId: duplicateExercise
      summary: Copies a Library exercise
      x-role: teacher
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Exercise'}
        default: {$ref: '#/components/responses/Failure'}
  /files/{id}:
    put:
      operationId: uploadFile
      summary: Stores a photo or a recording under an id that the app generates; a repeat changes nothing
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              required: [kind, file]
              properties:
                kind: {$ref: '#/components/schemas/FileKind'}
                file: {type: string, format: binary}
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/StoredFile'}
        default: {$ref: '#/components/responses/Failure'}
      tags: [raw]
  /media/{name}:
    get:
      operationId: getMedia
      summary: Serves a stored file, with Range support, to the holder of its signed path
      security: []
      parameters:
        - {name: name, in: path, required: true, schema: {type: string, maxLength: 100}}
        - {name: expires, in: query, required: true, schema: {type: integer, format: int64}}
        - {name: signature, in: query, required: true, schema: {type: string, maxLength: 100}}
      responses:
        '200': {description: The file}
        '206': {description: The requested range}
        default: {$ref: '#/components/responses/Failure'}
      tags: [raw]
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
              schema: {$ref: '#/components/schemas/AssignmentInsights'}
        default: {$ref: '#/components/responses/Failure'}
  /assignments/{id}/exercises/{exerciseId}/answers:
    get:
      operationId: listExerciseAnswers
      summary: Lists every student's handed-in answer to one exercise, latest first
      x-role: teacher
      parameters:
        - $ref: '#/components/parameters/Id'
        - {name: exerciseId, in: path, required: true, schema: {type: string, format: uuid}}
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/StudentAnswerPage'}
        default: {$ref: '#/components/responses/Failure'}
  /assignments/{id}/exercises/{exerciseId}/key:
    put:
      operationId: correctAnswerKey
      summary: Changes the key of a published exercise and scores its answers again
      description: >-
        Totals are recomputed. A score that the teacher gave stays.
      x-role: teacher
      parameters:
        - $ref: '#/components/parameters/Id'
        - {name: exerciseId, in: path, required: true, schema: {type: string, format: uuid}}
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/KeyCorrection'}
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/RegradeResult'}
        default: {$ref: '#/components/responses/Failure'}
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
              schema: {$ref: '#/components/schemas/ClassInsights'}
        default: {$ref: '#/components/responses/Failure'}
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
              schema: {$ref: '#/components/schemas/Gradebook'}
        default: {$ref: '#/components/responses/Failure'}
  /classes/{id}/gradebook.xlsx:
    get:
      operationId: exportGradebook
      summary: Returns the gradebook as a workbook
      x-role: teacher
      parameters:
        - $ref: '#/components/parameters/Id'
        - {name: studentLabel, in: query, description: Heading of the name column., schema: {type: string, maxLength: 40}}
        - {name: meanLabel, in: query, description: Heading of the mean column., schema: {type: string, maxLength: 40}}
      responses:
        '200':
          description: OK
          content:
            application/vnd.openxmlformats-officedocument.spreadsheetml.sheet:
              schema: {type: string, format: binary}
        default: {$ref: '#/components/responses/Failure'}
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
              schema: {$ref: '#/components/schemas/SavedCommentList'}
        default: {$ref: '#/components/responses/Failure'}
    post:
      operationId: saveComment
      summary: Saves a comment for reuse; saving the same text again changes nothing
      x-role: teacher
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/SavedCommentInput'}
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/SavedCommentList'}
        default: {$ref: '#/components/responses/Failure'}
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
              schema: {$ref: '#/components/schemas/SavedCommentList'}
        default: {$ref: '#/components/responses/Failure'}
  /ai/mark:
    post:
      operationId: markAnswer
      summary: Marks a typed composition, free answer or dialogue at once and stores nothing
      description: Counts against the daily AI quota. Submitted answers are marked in the background and do not.
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/MarkRequest'}
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/MarkResult'}
        default: {$ref: '#/components/responses/Failure'}
  /ai/dialogue/turn:
    post:
      operationId: getDialogueReply
      summary: Returns the partner's reply to the student's last turn
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/DialogueRequest'}
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/DialogueReply'}
        default: {$ref: '#/components/responses/Failure'}
  /ai/dialogue/hint:
    post:
      operationId: getDialogueHint
      summary: Suggests how the student could go on
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/DialogueRequest'}
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/DialogueHint'}
        default: {$ref: '#/components/responses/Failure'}
  /events:
    get:
      operationId: streamEvents
      tags: [raw]
      summary: Opens the WebSocket of live updates
      description: >-
        The client's first message is `{"token": SESSION_TOKEN}`. The server answers with a `ready` event, then sends a `LiveEvent` for each change and a `heartbeat` after 25 s without one. It closes with code 4401 when the session is not valid. Events are not replayed, so a client refetches after each `ready`.
      security: []
      responses:
        '101':
          description: Switching protocols
          content:
            application/json:
              schema: {$ref: '#/components/schemas/LiveEvent'}
        default: {$ref: '#/components/responses/Failure'}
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
              schema: {$ref: '#/components/schemas/Placement'}
        default: {$ref: '#/components/responses/Failure'}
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
              schema: {$ref: '#/components/schemas/PlacementAttempt'}
        default: {$ref: '#/components/responses/Failure'}
  /ai/placement/{id}/report:
    put:
      operationId: ensureAbilityReport
      summary: Returns the ability report of a placement submission, and writes it on the first call
      description: >-
        Writing the report sets the profile's level. Until the submission is marked it answers 409 `not_marked`. A provider failure stores nothing, so the call can be repeated.
      x-role: student
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/AbilityReportDetail'}
        default: {$ref: '#/components/responses/Failure'}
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
            schema: {$ref: '#/components/schemas/StartingLevel'}
      responses:
        '204': {description: Done}
        default: {$ref: '#/components/responses/Failure'}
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
              schema: {$ref: '#/components/schemas/PracticeOverview'}
        default: {$ref: '#/components/responses/Failure'}
    post:
      operationId: startPractice
      summary: Creates a practice submission with exercises at the caller's level
      x-role: student
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/PracticeRequest'}
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: {$ref: '#/components/schemas/PracticeSet'}
        default: {$ref: '#/components/responses/Failure'}
  /ai/speech:
    post:
      operationId: scoreSpeech
      summary: Scores the pronunciation of a recording; the audio is not kept
      description: >-
        A recording that cannot be scored gets 400 with a `SpeechIssue` as its code. Sending the same recording and text again returns the same result.
      tags: [raw]
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              required: [mode, file]
              properties:
                mode: {$ref: '#/components/schemas/SpeakingMode'}
                text: {type: string, maxLength: 2000, description: The text to say. Not used in `free` mode.}
                readings: {type: string, maxLength: 2000, description: 'Readings that override the annotator, as a JSON object from code point index to pinyin.'}
                file: {type: string, format: binary}
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/SpeechResult'}
        default: {$ref: '#/components/responses/Failure'}
  /ai/synthesis:
    post:
      operationId: synthesizeSpeech
      summary: Returns synthesized audio for use as `promptAudioId`; a repeated text is served from the cache
      x-role: teacher
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/SynthesisRequest'}
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/StoredFile'}
        default: {$ref: '#/components/responses/Failure'}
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
            schema: {$ref: '#/components/schemas/SubmissionStart'}
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Submission'}
        default: {$ref: '#/components/responses/Failure'}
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
              schema: {$ref: '#/components/schemas/SubmissionDetail'}
        default: {$ref: '#/components/responses/Failure'}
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
            schema: {$ref: '#/components/schemas/SubmitRequest'}
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/SubmissionDetail'}
        default: {$ref: '#/components/responses/Failure'}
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
              schema: {$ref: '#/components/schemas/SubmissionDetail'}
        default: {$ref: '#/components/responses/Failure'}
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
            schema: {$ref: '#/components/schemas/Review'}
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/SubmissionDetail'}
        default: {$ref: '#/components/responses/Failure'}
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
              schema: {$ref: '#/components/schemas/Submission'}
        default: {$ref: '#/components/responses/Failure'}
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
            schema: {$ref: '#/components/schemas/AnswerInput'}
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Answer'}
        default: {$ref: '#/components/responses/Failure'}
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
              schema: {$ref: '#/components/schemas/StudentSubmissionList'}
        default: {$ref: '#/components/responses/Failure'}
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
              schema: {$ref: '#/components/schemas/ReturnedCount'}
        default: {$ref: '#/components/responses/Failure'}
  /annotations:
    post:
      operationId: annotateDraft
      summary: Annotates the strings of an exercise that is being edited
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/AnnotationRequest'}
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/DraftAnnotations'}
        default: {$ref: '#/components/responses/Failure'}
  /dictionary/entries:
    get:
      operationId: searchDictionary
      summary: Finds up to 50 entries by characters, pinyin or English, best match first
      parameters:
        - {name: query, in: query, required: true, schema: {type: string, minLength: 1, maxLength: 100}}
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/DictionaryResults'}
        default: {$ref: '#/components/responses/Failure'}
  /dictionary/word:
    get:
      operationId: lookUpWord
      summary: Returns what the word sheet shows
      parameters:
        - $ref: '#/components/parameters/WordText'
        - $ref: '#/components/parameters/WordPinyin'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/WordDetail'}
        default: {$ref: '#/components/responses/Failure'}
  /dictionary/translation:
    get:
      operationId: translateWord
      summary: Translates a word's meanings; each word and language costs one AI request and is then cached
      parameters:
        - $ref: '#/components/parameters/WordText'
        - {name: language, in: query, required: true, schema: {$ref: '#/components/schemas/Language'}}
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/WordTranslation'}
        default: {$ref: '#/components/responses/Failure'}
  /characters/{character}/readings:
    get:
      operationId: listCharacterReadings
      summary: Lists a character's readings, commonest first
      parameters:
        - $ref: '#/components/parameters/Character'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/CharacterReadings'}
        default: {$ref: '#/components/responses/Failure'}
  /characters/{character}/strokes:
    get:
      operationId: getCharacterStrokes
      summary: Returns a character's strokes in the format of hanzi-writer-data
      parameters:
        - $ref: '#/components/parameters/Character'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/CharacterStrokes'}
        default: {$ref: '#/components/responses/Failure'}
  /saved-words:
    get:
      operationId: listSavedWords
      summary: Searches the caller's word book, newest first
      parameters:
        - {name: query, in: query, schema: {type: string, maxLength: 100}}
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/SavedWordPage'}
        default: {$ref: '#/components/responses/Failure'}
    post:
      operationId: saveWord
      summary: Adds a word to the word book; a word that is already there is returned as it is
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/SavedWordInput'}
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/SavedWord'}
        default: {$ref: '#/components/responses/Failure'}
  /saved-words/{id}:
    delete:
      operationId: removeSavedWord
      summary: Removes a word from the word book
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204': {description: Done}
        default: {$ref: '#/components/responses/Failure'}
components:
  securitySchemes:
    bearerAuth: {type: http, scheme: bearer, bearerFormat: JWT}
  parameters:
    Id: {name: id, in: path, required: true, schema: {type: string, format: uuid}}
    Cursor:
      name: cursor
      in: query
      description: The `nextCursor` of the previous page.
      schema: {type: string, maxLength: 200}
    Limit:
      name: limit
      in: query
      description: Page size; 50 when absent.
      schema: {type: integer, minimum: 1, maximum: 100}
    WordText: {name: text, in: query, required: true, schema: {type: string, minLength: 1, maxLength: 50}}
    WordPinyin:
      name: pinyin
      in: query
      description: The word's reading in context, which puts the matching entry first.
      schema: {type: string, maxLength: 400}
    Character: {name: character, in: path, required: true, schema: {type: string, minLength: 1, maxLength: 1}}
  responses:
    Failure:
      description: The request failed.
      content:
        application/json:
          schema: {$ref: '#/components/schemas/Error'}
  schemas:
    Error:
      type: object
      required: [code, message]
      properties:
        code: {type: string, description: Stable identifier that the app translates.}
        message: {type: string}
        fields: {type: array, items: {$ref: '#/components/schemas/FieldError'}}
        retryAt: {type: string, format: date-time, description: When a rate limit or quota resets.}
    FieldError:
      type: object
      required: [field, code, message]
      properties:
        field: {type: string, description: 'Dotted path, such as `pairs.2.right`.'}
        code: {type: string, description: '`required`, `too_short`, `too_long`, `out_of_range`, `duplicate` or `invalid`.'}
        message: {type: string}
    ServerInfo:
      type: object
      required: [sampleAi]
      properties:
        sampleAi: {type: boolean, description: AI replies are development samples.}
    AnnotatedWord:
      type: object
      x-go-type: chinese.AnnotatedWord
      x-go-type-import: {path: tongzhuo/server/internal/chinese}
      required: [text]
      properties:
        text: {type: string}
        pinyin:
          type: array
          description: One tone-marked entry per code point, empty where it has no reading. Absent for text that is not Chinese.
          items: {type: string}
    Annotations:
      type: object
      x-go-type: chinese.Annotations
      x-go-type-import: {path: tongzhuo/server/internal/chinese}
      description: The words of each Chinese string in the enclosing object, keyed by that string.
      additionalProperties: {type: array, items: {$ref: '#/components/schemas/AnnotatedWord'}}
    StudyDay:
      type: object
      required: [date, isActive]
      properties:
        date: {type: string, description: "`YYYY-MM-DD` in the student's time zone."}
        isActive: {type: boolean, description: Work was finished on this day.}
    SkillTrend:
      type: object
      required: [skill, scores]
      properties:
        skill: {$ref: '#/components/schemas/Skill'}
        scores:
          type: array
          description: The skill's mean score in each of its last 10 submissions, oldest first.
          items: {type: integer}
    StudyProgress:
      type: object
      required: [streakDays, longestStreakDays, finishedCount, week, trends]
      properties:
        streakDays: {type: integer, description: Consecutive active days that end today or yesterday.}
        longestStreakDays: {type: integer}
        finishedCount: {type: integer}
        week:
          type: array
          description: The seven days that end today.
          items: {$ref: '#/components/schemas/StudyDay'}
        trends: {type: array, items: {$ref: '#/components/schemas/SkillTrend'}}
    ResultPage:
      type: object
      required: [items]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/Submission'}}
        nextCursor: {type: string}
    PasswordResetRequest:
      type: object
      required: [email]
      properties:
        email: {$ref: '#/components/schemas/Email'}
    PasswordResetConfirmation:
      type: object
      required: [email, code, newPassword]
      properties:
        email: {$ref: '#/components/schemas/Email'}
        code: {type: string, minLength: 1, maxLength: 40, description: Width and spaces are ignored.}
        newPassword: {$ref: '#/components/schemas/Password'}
    PasswordChange:
      type: object
      required: [currentPassword, newPassword]
      properties:
        currentPassword: {$ref: '#/components/schemas/Password'}
        newPassword: {$ref: '#/components/schemas/Password'}
    AccountDeletion:
      type: object
      required: [password]
      properties:
        password: {$ref: '#/components/schemas/Password'}
    AssignmentStatus: {type: string, enum: [draft, published, closed]}
    AssignmentTitle: {type: string, minLength: 1, maxLength: 120}
    ExerciseIdList:
      type: array
      description: Library exercises, in order.
      maxItems: 100
      uniqueItems: true
      items: {type: string, format: uuid}
    AssignmentInput:
      type: object
      required: [classId, title, exerciseIds, dueAt]
      properties:
        classId: {type: string, format: uuid}
        title: {$ref: '#/components/schemas/AssignmentTitle'}
        exerciseIds: {$ref: '#/components/schemas/ExerciseIdList'}
        dueAt: {type: string, format: date-time}
    AssignmentUpdate:
      type: object
      properties:
        classId: {type: string, format: uuid}
        title: {$ref: '#/components/schemas/AssignmentTitle'}
        exerciseIds: {$ref: '#/components/schemas/ExerciseIdList'}
        dueAt: {type: string, format: date-time}
    Assignment:
      type: object
      required: [id, classId, className, title, dueAt, status, exerciseCount]
      properties:
        id: {type: string, format: uuid}
        classId: {type: string, format: uuid}
        className: {type: string}
        title: {type: string}
        dueAt: {type: string, format: date-time}
        status: {$ref: '#/components/schemas/AssignmentStatus'}
        exerciseCount: {type: integer}
        mainType: {$ref: '#/components/schemas/ExerciseType'}
        mainSkill: {$ref: '#/components/schemas/Skill'}
    AssignmentDetail:
      type: object
      required: [assignment, exerciseIds, exercises, answers]
      properties:
        assignment: {$ref: '#/components/schemas/Assignment'}
        exerciseIds: {$ref: '#/components/schemas/ExerciseIdList'}
        exercises: {type: array, items: {$ref: '#/components/schemas/Exercise'}}
        submission: {$ref: '#/components/schemas/Submission'}
        answers: {type: array, items: {$ref: '#/components/schemas/Answer'}}
    HomeworkItem:
      type: object
      required: [assignment]
      properties:
        assignment: {$ref: '#/components/schemas/Assignment'}
        submission: {$ref: '#/components/schemas/Submission'}
    HomeworkPage:
      type: object
      required: [items]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/HomeworkItem'}}
        nextCursor: {type: string}
    AssignmentProgress:
      type: object
      required: [assignment, studentCount, handedInCount, toReviewCount]
      properties:
        assignment: {$ref: '#/components/schemas/Assignment'}
        studentCount: {type: integer}
        handedInCount: {type: integer}
        toReviewCount: {type: integer, description: Handed in and not yet returned.}
        meanScore: {type: integer, x-go-type-skip-optional-pointer: false}
    AssignmentProgressPage:
      type: object
      required: [items]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/AssignmentProgress'}}
        nextCursor: {type: string}
    ChatMode: {type: string, enum: [chat, voice]}
    VoiceTopic: {type: string, enum: [weekend, food, travel, school, family, anything]}
    ChatRequest:
      type: object
      required: [threadId, messageId, text]
      properties:
        threadId: {type: string, format: uuid}
        messageId: {type: string, format: uuid}
        text: {type: string, minLength: 1, maxLength: 2000}
    VoiceStart:
      type: object
      required: [topic]
      properties:
        topic: {$ref: '#/components/schemas/VoiceTopic'}
    ChatThread:
      type: object
      required: [id, mode, title, createdAt, updatedAt]
      properties:
        id: {type: string, format: uuid}
        mode: {$ref: '#/components/schemas/ChatMode'}
        title: {type: string, description: The start of the first message.}
        topic: {$ref: '#/components/schemas/VoiceTopic'}
        createdAt: {type: string, format: date-time}
        updatedAt: {type: string, format: date-time}
    ChatThreadPage:
      type: object
      required: [items]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/ChatThread'}}
        nextCursor: {type: string}
    ExampleSentence:
      type: object
      required: [chinese, translation]
      properties:
        chinese: {type: string}
        translation: {type: string}
    ChatMessage:
      type: object
      x-go-type-skip-optional-pointer: false
      required: [id, threadId, role, text, examples, annotations, createdAt]
      properties:
        id: {type: string, format: uuid}
        threadId: {type: string, format: uuid}
        role: {type: string, enum: [user, ai]}
        text: {type: string}
        examples: {type: array, items: {$ref: '#/components/schemas/ExampleSentence'}}
        translation: {type: string, description: The meaning of a voice reply in the interface language.}
        isRefusal: {type: boolean}
        audioUrl: {type: string, description: 'Absent without a synthesis provider; the device voice then speaks `text`.'}
        corrections: {$ref: '#/components/schemas/SpeechResult'}
        annotations: {$ref: '#/components/schemas/Annotations'}
        createdAt: {type: string, format: date-time}
    ChatMessagePage:
      type: object
      required: [items]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/ChatMessage'}}
        nextCursor: {type: string}
    TurnEvent:
      type: object
      description: Has exactly one property. A failure ends the stream.
      properties:
        delta: {type: string, description: The next piece of the answer's text; not yet validated.}
        message: {$ref: '#/components/schemas/ChatMessage'}
        failure: {$ref: '#/components/schemas/Error'}
    TranslationRequest:
      type: object
      required: [text]
      properties:
        text: {type: string, minLength: 1, maxLength: 2000}
        fromPhoto: {type: boolean}
    Translation:
      type: object
      required: [id, sourceText, sourceLang, result, pinyin, fromPhoto, annotations, createdAt]
      properties:
        id: {type: string, format: uuid}
        sourceText: {type: string}
        sourceLang: {type: string, description: 'ISO 639 code, or `und` for text in no language.'}
        sourceLangName: {type: string, description: The name of `sourceLang` in the interface language.}
        result: {type: string, description: 'The Chinese text; for Chinese input, the input itself.'}
        pinyin: {type: string}
        meaning: {type: string, description: For Chinese input. Its meaning in the interface language.}
        fromPhoto: {type: boolean}
        annotations: {$ref: '#/components/schemas/Annotations'}
        createdAt: {type: string, format: date-time}
    TranslationPage:
      type: object
      required: [items]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/Translation'}}
        nextCursor: {type: string}
    Role: {type: string, enum: [student, teacher]}
    Language: {type: string, enum: [en, zh, es, fr, de, ru, ja, ko, vi, th, id, ar]}
    Email: {type: string, minLength: 3, maxLength: 254, description: Case and outer spaces are ignored.}
    Password: {type: string, minLength: 8, maxLength: 72, description: 8 characters to 72 bytes.}
    DisplayName: {type: string, minLength: 1, maxLength: 60}
    TimeZone: {type: string, maxLength: 64, description: 'IANA name, such as `Europe/Paris`.'}
    SignUpRequest:
      type: object
      required: [email, password, displayName, role, uiLanguage]
      properties:
        email: {$ref: '#/components/schemas/Email'}
        password: {$ref: '#/components/schemas/Password'}
        displayName: {$ref: '#/components/schemas/DisplayName'}
        role: {$ref: '#/components/schemas/Role'}
        uiLanguage: {$ref: '#/components/schemas/Language'}
        timeZone: {$ref: '#/components/schemas/TimeZone'}
    LogInRequest:
      type: object
      required: [email, password]
      properties:
        email: {$ref: '#/components/schemas/Email'}
        password: {$ref: '#/components/schemas/Password'}
    ProfileUpdate:
      type: object
      properties:
        displayName: {$ref: '#/components/schemas/DisplayName'}
        uiLanguage: {$ref: '#/components/schemas/Language'}
        timeZone: {$ref: '#/components/schemas/TimeZone'}
    Profile:
      type: object
      required: [id, email, role, displayName, uiLanguage, timeZone, createdAt]
      properties:
        id: {type: string, format: uuid}
        email: {type: string}
        role: {$ref: '#/components/schemas/Role'}
        displayName: {type: string}
        uiLanguage: {$ref: '#/components/schemas/Language'}
        timeZone: {$ref: '#/components/schemas/TimeZone'}
        level: {type: integer, minimum: 1, maximum: 6, x-go-type-skip-optional-pointer: false}
        createdAt: {type: string, format: date-time}
    Session:
      type: object
      required: [token, profile]
      properties:
        token: {type: string}
        profile: {$ref: '#/components/schemas/Profile'}
    ColumnRole: {type: string, enum: [word, pinyin, meaning, ignored]}
    ColumnRoleList:
      type: array
      description: The role of each column; inferred when absent.
      maxItems: 20
      items: {$ref: '#/components/schemas/ColumnRole'}
    WordListText:
      type: object
      required: [text]
      properties:
        text: {type: string}
        roles: {$ref: '#/components/schemas/ColumnRoleList'}
    ListedWord:
      type: object
      required: [text, pinyin, meaning]
      properties:
        text: {type: string, minLength: 1, maxLength: 16}
        pinyin: {type: string, maxLength: 120, description: 'Numbered or tone-marked; from the dictionary when empty.'}
        meaning: {type: string, maxLength: 200, description: From the dictionary when empty.}
    WordListProblem:
      type: object
      required: [rowNumber, cause, excerpt]
      properties:
        rowNumber: {type: integer}
        cause:
          type: string
          description: The word is kept for `pinyin_mismatch` and `meaning_too_long` only.
          enum: [no_chinese, not_a_word, duplicate, no_meaning, pinyin_mismatch, meaning_too_long]
        excerpt: {type: string}
    WordListColumn:
      type: object
      required: [role, samples]
      properties:
        role: {$ref: '#/components/schemas/ColumnRole'}
        samples: {type: array, items: {type: string}}
    WordList:
      type: object
      required: [words, problems, columns]
      properties:
        title: {type: string}
        words: {type: array, items: {$ref: '#/components/schemas/ListedWord'}}
        problems: {type: array, items: {$ref: '#/components/schemas/WordListProblem'}}
        columns: {type: array, items: {$ref: '#/components/schemas/WordListColumn'}}
        encoding: {type: string, description: The encoding that decoded a text file.}
        sheets: {type: array, description: The sheets of a workbook that hold Chinese., items: {type: string}}
        sheet: {type: string}
    WordDraftInput:
      type: object
      required: [title, dueAt, words]
      properties:
        title: {$ref: '#/components/schemas/AssignmentTitle'}
        dueAt: {type: string, format: date-time}
        words: {type: array, minItems: 1, maxItems: 200, items: {$ref: '#/components/schemas/ListedWord'}}
    AiDraftInput:
      type: object
      required: [title, dueAt, material, level, types]
      properties:
        title: {$ref: '#/components/schemas/AssignmentTitle'}
        dueAt: {type: string, format: date-time}
        material: {type: string, minLength: 1, maxLength: 2000, description: A topic or a lesson text.}
        level: {type: integer, minimum: 1, maximum: 6}
        types:
          type: array
          description: One entry per exercise, in order.
          minItems: 1
          maxItems: 12
          items: {$ref: '#/components/schemas/ExerciseType'}
    AssignmentSource:
      type: object
      required: [kind, generatedExerciseIds, words]
      properties:
        kind: {type: string, enum: [manual, words, ai]}
        generatedExerciseIds:
          type: array
          description: The exercises of a draft that were generated for it.
          items: {type: string, format: uuid}
        words: {type: array, description: The words that `sendAssignmentWords` sends., items: {type: string}}
    AssignmentCopyInput:
      type: object
      required: [classIds, dueAt, publish]
      properties:
        classIds: {type: array, minItems: 1, maxItems: 20, uniqueItems: true, items: {type: string, format: uuid}}
        dueAt: {type: string, format: date-time}
        publish: {type: boolean, description: Publish the copies instead of leaving them as drafts.}
    AssignmentCopies:
      type: object
      required: [items]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/Assignment'}}
    SentWords:
      type: object
      required: [wordCount, studentCount]
      properties:
        wordCount: {type: integer}
        studentCount: {type: integer}
    CardKind: {type: string, enum: [exercise, sentence, syllable, word]}
    CardSchedule:
      type: object
      description: The FSRS memory state of a card.
      x-go-type-skip-optional-pointer: false
      required: [dueAt, lastReviewAt, stability, difficulty, scheduledDays, reviewCount, lapseCount]
      properties:
        dueAt: {type: string, format: date-time}
        lastReviewAt: {type: string, format: date-time}
        stability: {type: number, format: double, minimum: 0, maximum: 36500}
        difficulty: {type: number, format: double, minimum: 1, maximum: 10}
        scheduledDays: {type: integer, minimum: 0, maximum: 40000}
        reviewCount: {type: integer, minimum: 1, maximum: 1000000}
        lapseCount: {type: integer, minimum: 0, maximum: 1000000}
    ReviewCard:
      type: object
      required: [kind, exercise, mistake, dueAt, createdAt]
      properties:
        kind: {$ref: '#/components/schemas/CardKind'}
        exercise: {$ref: '#/components/schemas/Exercise'}
        mistake: {$ref: '#/components/schemas/AnswerResponse'}
        dueAt: {type: string, format: date-time}
        schedule: {$ref: '#/components/schemas/CardSchedule'}
        createdAt: {type: string, format: date-time}
      description: A card is an objective exercise and has its `id`. `mistake` is the learner's wrong response, where there was one.
    ReviewCardPage:
      type: object
      required: [items]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/ReviewCard'}}
        nextCursor: {type: string}
    SoundAccuracy:
      type: object
      required: [sound, syllableCount, accuracy, weeklyAccuracy]
      properties:
        sound: {$ref: '#/components/schemas/PracticeSound'}
        syllableCount: {type: integer}
        accuracy: {type: integer, description: Percentage of the syllables in which the sound was right.}
        weeklyAccuracy: {type: array, description: 'One entry per week with recordings, oldest first.', items: {type: integer}}
    SoundConfusion:
      type: object
      required: [expected, heard, syllableCount]
      properties:
        expected: {$ref: '#/components/schemas/PracticeSound'}
        heard: {$ref: '#/components/schemas/PracticeSound'}
        syllableCount: {type: integer}
    PronunciationProfile:
      type: object
      required: [sounds, confusions]
      properties:
        sounds: {type: array, description: Lowest accuracy first., items: {$ref: '#/components/schemas/SoundAccuracy'}}
        confusions: {type: array, description: The five commonest., items: {$ref: '#/components/schemas/SoundConfusion'}}
    ClassInput:
      type: object
      required: [name]
      properties:
        name: {type: string, minLength: 1, maxLength: 80}
    JoinRequest:
      type: object
      required: [code]
      properties:
        code: {type: string, minLength: 1, maxLength: 40, description: 'Case, width, spaces and hyphens are ignored.'}
    Class:
      type: object
      required: [id, name, isClosed, studentCount, createdAt]
      properties:
        id: {type: string, format: uuid}
        teacherId: {type: string, format: uuid, description: Absent once the teacher has deleted the account.}
        teacherName: {type: string}
        name: {type: string}
        joinCode: {type: string, description: Sent to the teacher only.}
        isClosed: {type: boolean}
        studentCount: {type: integer}
        createdAt: {type: string, format: date-time}
    ClassPage:
      type: object
      required: [items]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/Class'}}
        nextCursor: {type: string}
    RosterStudent:
      type: object
      required: [id, displayName, joinedAt]
      properties:
        id: {type: string, format: uuid}
        displayName: {type: string}
        level: {type: integer}
        joinedAt: {type: string, format: date-time}
    Roster:
      type: object
      required: [items]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/RosterStudent'}}
    ExerciseType: {type: string, enum: [truefalse, choice, match, order, free, composition, dialogue, speaking]}
    Skill: {type: string, enum: [listen, speak, read, write]}
    SpeakingMode: {type: string, enum: [char, word, sentence, passage, free]}
    WordOrder:
      type: array
      minItems: 2
      maxItems: 20
      items: {type: string, minLength: 1, maxLength: 20}
    AnswerKey:
      type: object
      x-go-type-skip-optional-pointer: false
      properties:
        value: {type: boolean, description: For `truefalse`., x-go-type-skip-optional-pointer: false}
        optionIndex: {type: integer, minimum: 0, description: For `choice`., x-go-type-skip-optional-pointer: false}
        orders:
          type: array
          description: For `order`. The first entry gives the chips; each further one is another accepted order of them.
          maxItems: 10
          items: {$ref: '#/components/schemas/WordOrder'}
    Pair:
      type: object
      required: [left, right]
      properties:
        left: {type: string, maxLength: 100, description: 'Tile text; with a picture, its description, which may be empty.'}
        leftImageId: {type: string, format: uuid, description: An uploaded photo.}
        leftImageUrl: {type: string, description: Signed path of `leftImageId`. Set by the server.}
        leftPicture: {type: string, maxLength: 60, pattern: '^[a-z0-9-]+$', description: Name of a picture bundled with the app.}
        right: {type: string, minLength: 1, maxLength: 100}
    DialogueSetup:
      type: object
      x-go-type-skip-optional-pointer: false
      required: [studentRole, partnerRole, goal, openingLine]
      properties:
        studentRole: {type: string, minLength: 1, maxLength: 100}
        partnerRole: {type: string, minLength: 1, maxLength: 100}
        goal: {type: string, minLength: 1, maxLength: 300}
        openingLine: {type: string, minLength: 1, maxLength: 200, description: The partner's first turn.}
        picture: {type: string, maxLength: 60, pattern: '^[a-z0-9-]+$', description: Name of a picture bundled with the app.}
    ReadingOverride:
      type: object
      description: The teacher's reading of one character in one of the exercise's strings.
      required: [text, index, pinyin]
      properties:
        text: {type: string, minLength: 1, maxLength: 2000}
        index: {type: integer, minimum: 0, description: Code point index in `text`.}
        pinyin: {type: string, minLength: 1, maxLength: 10, description: 'One syllable, numbered or tone-marked.'}
    ExerciseContent:
      type: object
      description: Fields that do not belong to `type` are dropped.
      required: [type, skill, prompt]
      properties:
        type: {$ref: '#/components/schemas/ExerciseType'}
        skill: {$ref: '#/components/schemas/Skill'}
        prompt:
          type: string
          maxLength: 1000
          description: The instruction or question. When it is empty the app shows `promptKey`, or else the type's default instruction.
        promptKey: {type: string, maxLength: 60, pattern: '^[A-Za-z0-9]+$', description: Names a built-in instruction that the app translates.}
        referenceText: {type: string, maxLength: 2000, description: 'Text shown in the panel; for `speaking`, the text to say.'}
        audioText: {type: string, maxLength: 1000, description: 'Text to listen to, hidden until Check. The device voice speaks it when there is no `promptAudioUrl`.'}
        promptAudioId: {type: string, format: uuid, description: A recording or synthesized audio.}
        promptAudioUrl: {type: string, description: Signed path of `promptAudioId`. Set by the server.}
        options:
          type: array
          description: The 2 to 6 options of a `choice`. For an `order` whose key is withheld, its chips.
          maxItems: 20
          items: {type: string, minLength: 1, maxLength: 200}
        answer: {$ref: '#/components/schemas/AnswerKey'}
        pairs:
          type: array
          description: The 2 to 8 pairs of a `match`. When the key is withheld, the `right` values are rearranged.
          maxItems: 8
          items: {$ref: '#/components/schemas/Pair'}
        speakingMode: {$ref: '#/components/schemas/SpeakingMode'}
        scenario: {type: string, maxLength: 500}
        dialogue: {$ref: '#/components/schemas/DialogueSetup'}
        explanation: {type: string, maxLength: 1000, description: Shown after Check and in the result.}
        level: {type: integer, minimum: 1, maximum: 6, description: The level that AI marking expects in place of the student's own.}
        hidePinyin: {type: boolean}
        disableLookup: {type: boolean}
        readings: {type: array, maxItems: 100, items: {$ref: '#/components/schemas/ReadingOverride'}}
    Exercise:
      x-go-type: PresentedExercise
      allOf:
        - $ref: '#/components/schemas/ExerciseContent'
        - type: object
          required: [id, maxScore, annotations]
          properties:
            id: {type: string, format: uuid}
            ownerId: {type: string, format: uuid}
            maxScore: {type: integer}
            isKeyWithheld: {type: boolean, description: 'The app cannot score this exercise, as in placement.'}
            annotations: {$ref: '#/components/schemas/Annotations'}
    ExercisePage:
      type: object
      required: [items]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/Exercise'}}
        nextCursor: {type: string}
    CorrectionCategory:
      type: string
      description: The main error of a sentence. `correct` means that the suggestion equals the original.
      enum: [correct, word_order, measure_word, word_choice, particle, grammar, character, punctuation, not_chinese]
    SentenceFeedback:
      type: object
      description: Only a spoken dialogue turn has `speech`.
      required: [original, suggestion, reason, category]
      properties:
        original: {type: string, description: The learner's own text. It never passes through the model.}
        suggestion: {type: string}
        reason: {type: string, description: In the learner's interface language. May be empty for a correct sentence.}
        category: {$ref: '#/components/schemas/CorrectionCategory'}
        speech: {$ref: '#/components/schemas/SpeechResult'}
    AnswerFeedback:
      type: object
      x-go-type-skip-optional-pointer: false
      description: What marking found in an open answer.
      required: [overall]
      properties:
        overall: {type: integer, minimum: 0, maximum: 100}
        headline: {type: string}
        comment: {type: string}
        sentences:
          type: array
          description: One entry per sentence of a composition or free answer, or per student turn of a dialogue.
          items: {$ref: '#/components/schemas/SentenceFeedback'}
        modelAnswer: {type: string, description: For `free`. A good answer at the learner's level.}
        isGoalReached: {type: boolean, description: For `dialogue`., x-go-type-skip-optional-pointer: false}
        speech: {$ref: '#/components/schemas/SpeechResult'}
        speechIssue: {$ref: '#/components/schemas/SpeechIssue'}
    FileKind: {type: string, enum: [image, audio]}
    StoredFile:
      type: object
      required: [id, kind, url]
      properties:
        id: {type: string, format: uuid}
        kind: {$ref: '#/components/schemas/FileKind'}
        url: {type: string, description: 'Signed path, relative to the API address, valid for at least a day.'}
        durationMs: {type: integer}
    WrongAnswer:
      type: object
      x-go-type-skip-optional-pointer: false
      required: [response, studentCount]
      properties:
        response: {$ref: '#/components/schemas/AnswerResponse'}
        studentCount: {type: integer}
    ItemInsight:
      type: object
      required: [exercise, answerCount]
      properties:
        exercise: {$ref: '#/components/schemas/Exercise'}
        answerCount: {type: integer}
        meanScore: {type: integer, x-go-type-skip-optional-pointer: false}
        commonestWrongAnswer: {$ref: '#/components/schemas/WrongAnswer'}
    AssignmentInsights:
      type: object
      required: [items]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/ItemInsight'}}
    StudentAnswer:
      type: object
      required: [studentName, answer]
      properties:
        studentName: {type: string}
        answer: {$ref: '#/components/schemas/Answer'}
    StudentAnswerPage:
      type: object
      required: [items]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/StudentAnswer'}}
        nextCursor: {type: string}
    KeyCorrection:
      type: object
      required: [response]
      properties:
        response: {$ref: '#/components/schemas/AnswerResponse'}
        keepsAcceptedOrders: {type: boolean, description: For `order`. Accepts `response` as well as the current orders.}
    RegradeResult:
      type: object
      required: [changedCount]
      properties:
        changedCount: {type: integer, description: Answers whose score changed.}
    FindingKind: {type: string, enum: [word, category, tone, initial, final]}
    ClassFinding:
      type: object
      required: [kind, expected, studentCount, words]
      properties:
        kind: {$ref: '#/components/schemas/FindingKind'}
        expected: {type: string, description: 'The word, the `CorrectionCategory`, or the tone number, initial or final.'}
        heard: {type: string, description: For a sound. What the students said instead.}
        pinyin: {type: string, description: For a word.}
        studentCount: {type: integer}
        words: {type: array, description: The words in which it happened., items: {type: string}}
    ClassInsights:
      type: object
      required: [assignmentCount, studentCount, missedWords, errorCategories, confusions]
      properties:
        assignmentCount: {type: integer, description: 'The latest assignments with handed-in work that were read, 5 at most.'}
        studentCount: {type: integer, description: Students who handed one of them in.}
        missedWords: {type: array, items: {$ref: '#/components/schemas/ClassFinding'}}
        errorCategories: {type: array, items: {$ref: '#/components/schemas/ClassFinding'}}
        confusions: {type: array, items: {$ref: '#/components/schemas/ClassFinding'}}
    GradebookColumn:
      type: object
      required: [id, title, dueAt]
      properties:
        id: {type: string, format: uuid}
        title: {type: string}
        dueAt: {type: string, format: date-time}
    GradebookRow:
      type: object
      required: [studentId, studentName, scores]
      properties:
        studentId: {type: string, format: uuid}
        studentName: {type: string}
        scores:
          type: array
          description: One entry per assignment; null without a score. The teacher's score overrides the total.
          items: {type: integer, nullable: true}
        meanScore: {type: integer, description: Mean of the scores that are not null., x-go-type-skip-optional-pointer: false}
    Gradebook:
      type: object
      required: [assignments, students]
      properties:
        assignments: {type: array, description: Earliest due date first., items: {$ref: '#/components/schemas/GradebookColumn'}}
        students: {type: array, items: {$ref: '#/components/schemas/GradebookRow'}}
    SavedCommentInput:
      type: object
      required: [text]
      properties:
        text: {type: string, minLength: 1, maxLength: 2000}
    SavedComment:
      type: object
      required: [id, text]
      properties:
        id: {type: string, format: uuid}
        text: {type: string}
    SavedCommentList:
      type: object
      required: [items]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/SavedComment'}}
    MarkRequest:
      type: object
      required: [exercise, response]
      properties:
        exercise: {$ref: '#/components/schemas/ExerciseContent'}
        response: {$ref: '#/components/schemas/AnswerResponse'}
    MarkResult:
      type: object
      required: [feedback, annotations]
      properties:
        feedback: {$ref: '#/components/schemas/AnswerFeedback'}
        annotations: {$ref: '#/components/schemas/Annotations'}
    DialogueRequest:
      type: object
      required: [scenario, dialogue, turns]
      properties:
        scenario: {type: string, maxLength: 500}
        dialogue: {$ref: '#/components/schemas/DialogueSetup'}
        turns:
          type: array
          description: The conversation so far. It starts with the opening line, and the roles alternate.
          minItems: 1
          maxItems: 20
          items: {$ref: '#/components/schemas/DialogueTurn'}
    DialogueReply:
      type: object
      required: [text, isFinished, annotations]
      properties:
        text: {type: string}
        isFinished: {type: boolean, description: The partner has closed the conversation.}
        annotations: {$ref: '#/components/schemas/Annotations'}
    DialogueHint:
      type: object
      required: [advice, phrase, annotations]
      properties:
        advice: {type: string, description: 'What to say next, in the interface language.'}
        phrase: {type: string, description: A Chinese opening for the student to complete.}
        annotations: {$ref: '#/components/schemas/Annotations'}
    LiveEvent:
      type: object
      required: [type]
      properties:
        type:
          type: string
          enum: [ready, heartbeat, answer_scored, marking, marked, failed, returned, reopened, published, handed_in]
        submissionId: {type: string, format: uuid}
        assignmentId: {type: string, format: uuid}
        classId: {type: string, format: uuid}
    StartingLevel:
      type: object
      required: [level]
      properties:
        level: {type: integer, minimum: 1, maximum: 6}
    PlacementAttempt:
      type: object
      x-go-type-skip-optional-pointer: false
      required: [submissionId, state, answeredCount, itemCount]
      properties:
        submissionId: {type: string, format: uuid}
        state: {$ref: '#/components/schemas/SubmissionState'}
        answeredCount: {type: integer}
        itemCount: {type: integer}
    Placement:
      type: object
      properties:
        openAttempt: {$ref: '#/components/schemas/PlacementAttempt'}
        report: {$ref: '#/components/schemas/AbilityReport'}
        retakeAt: {type: string, format: date-time, description: Present while a retake is blocked.}
    AbilityReport:
      type: object
      x-go-type-skip-optional-pointer: false
      required: [id, studentId, submissionId, level, meanScore, listen, read, write, strengths, weaknesses, createdAt]
      properties:
        id: {type: string, format: uuid}
        studentId: {type: string, format: uuid}
        submissionId: {type: string, format: uuid}
        level: {type: integer, minimum: 1, maximum: 6}
        meanScore: {type: integer}
        listen: {type: integer}
        speak: {type: integer, description: Absent when the microphone was denied., x-go-type-skip-optional-pointer: false}
        read: {type: integer}
        write: {type: integer}
        strengths: {type: array, items: {type: string}}
        weaknesses: {type: array, items: {type: string}}
        createdAt: {type: string, format: date-time}
    AbilityReportDetail:
      type: object
      required: [report]
      properties:
        report: {$ref: '#/components/schemas/AbilityReport'}
        previousReport: {$ref: '#/components/schemas/AbilityReport'}
    PracticeMode: {type: string, enum: [speaking, vocabulary, dialogue, writing, tones]}
    PracticeScenario:
      type: string
      enum: [introductions, restaurant, shopping, directions, taxi, train, hotel, doctor, weekend, classroom, apartment, interview]
    PracticeSound:
      type: object
      required: [kind, value]
      properties:
        kind: {type: string, enum: [tone, initial, final]}
        value: {type: string, pattern: '^([1-5]|[a-zü]{1,4})$', description: 'A tone number, or an initial or final as in a speech result.'}
    PracticeRequest:
      type: object
      required: [mode, title]
      properties:
        mode: {$ref: '#/components/schemas/PracticeMode'}
        title: {type: string, minLength: 1, maxLength: 100, description: Names the set in the history.}
        speakingMode: {$ref: '#/components/schemas/SpeakingMode'}
        scenario: {$ref: '#/components/schemas/PracticeScenario'}
        text:
          type: string
          maxLength: 400
          description: >-
            For `speaking`, the learner's own text in place of `speakingMode`; each sentence or line becomes an exercise. For `dialogue`, the learner's own situation in place of `scenario`.
        sounds:
          type: array
          description: For `speaking` and `tones`, the sounds to drill in place of the learner's weak sounds.
          maxItems: 4
          items: {$ref: '#/components/schemas/PracticeSound'}
    PracticeSet:
      type: object
      x-go-type-skip-optional-pointer: false
      required: [submissionId, title, answeredCount, itemCount]
      properties:
        submissionId: {type: string, format: uuid}
        title: {type: string}
        answeredCount: {type: integer}
        itemCount: {type: integer}
    PracticeOverview:
      type: object
      required: [weakSounds]
      properties:
        weakSounds: {type: array, description: Weakest first., items: {$ref: '#/components/schemas/PracticeSound'}}
        unfinishedSet: {$ref: '#/components/schemas/PracticeSet'}
    SynthesisRequest:
      type: object
      required: [text]
      properties:
        text: {type: string, minLength: 1, maxLength: 400}
    SpeechIssue:
      type: string
      description: Why a recording could not be scored.
      enum: [no_speech, too_noisy, audio_clipped, text_mismatch, not_chinese]
    PauseKind:
      type: string
      description: What is wrong with the gap after a syllable.
      enum: [break_in_word, hesitation, run_on]
    ProblemThreshold:
      type: integer
      description: A syllable's score below this marks a problem.
      enum: [60]
    SyllableResult:
      type: object
      description: Scores run from 0 to 100; see `ProblemThreshold`.
      required:
        - index
        - hanzi
        - pinyin
        - toneScore
        - initialScore
        - finalScore
        - pauseIssue
        - skipped
        - startMs
        - endMs
        - tone
        - initial
        - final
        - heardTone
        - heardInitial
        - heardFinal
        - pitchContour
        - targetContour
      properties:
        index: {type: integer, description: Code point index in the result's `text`.}
        hanzi: {type: string}
        pinyin: {type: string}
        toneScore: {type: integer}
        initialScore: {type: integer}
        finalScore: {type: integer}
        pauseIssue: {type: boolean}
        pauseKind: {$ref: '#/components/schemas/PauseKind'}
        skipped: {type: boolean}
        startMs: {type: integer}
        endMs: {type: integer}
        tone: {type: integer, description: The expected tone after sandhi; 5 is neutral.}
        initial: {type: string, description: Empty when the syllable has none.}
        final: {type: string}
        heardTone: {type: integer}
        heardInitial: {type: string}
        heardFinal: {type: string}
        pitchContour:
          type: array
          description: Evenly spaced points from 1 (low) to 5 (high). Empty when the syllable is unvoiced.
          items: {type: number, format: double}
        targetContour: {type: array, items: {type: number, format: double}}
    SpeechResult:
      type: object
      x-go-type-skip-optional-pointer: false
      required: [text, overall, fluency, completeness, speechRate, syllables]
      properties:
        text: {type: string, description: The text to say or the transcript of free speech.}
        overall: {type: integer}
        fluency: {type: integer}
        completeness: {type: integer, description: Percentage of the syllables that were spoken.}
        speechRate: {type: number, format: double, description: Syllables per second.}
        syllables: {type: array, items: {$ref: '#/components/schemas/SyllableResult'}}
    SubmissionKind: {type: string, enum: [homework, practice, placement]}
    SubmissionState: {type: string, enum: [in_progress, submitted, marking, marked, returned, failed]}
    AnswerState: {type: string, enum: [pending, scored, error]}
    SubmissionStart:
      type: object
      required: [id, assignmentId]
      properties:
        id: {type: string, format: uuid}
        assignmentId: {type: string, format: uuid}
    SubmitRequest:
      type: object
      properties:
        finishedAt: {type: string, format: date-time, description: When the device says the work was finished.}
    Review:
      type: object
      properties:
        teacherScore:
          type: integer
          description: Overrides `totalScore`. Required when the submission has no `totalScore`.
          minimum: 0
          maximum: 100
          x-go-type-skip-optional-pointer: false
        teacherComment: {type: string, maxLength: 2000}
        teacherAudioId: {type: string, format: uuid, description: A recorded comment.}
    Submission:
      type: object
      x-go-type-skip-optional-pointer: false
      required: [id, kind, title, studentId, state, attemptNumber, answeredCount, isLate, startedAt]
      properties:
        id: {type: string, format: uuid}
        kind: {$ref: '#/components/schemas/SubmissionKind'}
        title: {type: string, description: The assignment's title or the practice set's.}
        assignmentId: {type: string, format: uuid}
        studentId: {type: string, format: uuid}
        state: {$ref: '#/components/schemas/SubmissionState'}
        attemptNumber: {type: integer, description: Starts at 1 and grows when the teacher reopens the assignment.}
        answeredCount: {type: integer}
        isLate: {type: boolean}
        startedAt: {type: string, format: date-time}
        submittedAt: {type: string, format: date-time}
        finishedAt: {type: string, format: date-time}
        totalScore: {type: integer, x-go-type-skip-optional-pointer: false}
        teacherScore: {type: integer, x-go-type-skip-optional-pointer: false}
        teacherComment: {type: string}
        teacherAudioId: {type: string, format: uuid}
        teacherAudioUrl: {type: string}
    SubmissionDetail:
      type: object
      required: [submission, studentName, exercises, answers]
      properties:
        submission: {$ref: '#/components/schemas/Submission'}
        studentName: {type: string}
        exercises: {type: array, items: {$ref: '#/components/schemas/Exercise'}}
        answers: {type: array, items: {$ref: '#/components/schemas/Answer'}}
    StudentSubmission:
      type: object
      required: [studentId, studentName]
      properties:
        studentId: {type: string, format: uuid}
        studentName: {type: string}
        submission: {$ref: '#/components/schemas/Submission'}
    StudentSubmissionList:
      type: object
      required: [items]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/StudentSubmission'}}
    ReturnedCount:
      type: object
      required: [returnedCount]
      properties:
        returnedCount: {type: integer}
    DialogueTurn:
      type: object
      required: [role, text]
      properties:
        role: {type: string, enum: [user, ai]}
        text: {type: string, minLength: 1, maxLength: 500}
        audioFileId: {type: string, format: uuid}
        audioUrl: {type: string, description: Signed path of `audioFileId`. Set by the server.}
    AnswerResponse:
      type: object
      properties:
        value: {type: boolean, description: For `truefalse`., x-go-type-skip-optional-pointer: false}
        optionIndex: {type: integer, minimum: 0, description: For `choice`., x-go-type-skip-optional-pointer: false}
        matches:
          type: array
          description: For `match`. Entry i is the `right` text chosen for pair i, or empty.
          maxItems: 8
          items: {type: string, maxLength: 100}
        words: {type: array, description: For `order`., maxItems: 20, items: {type: string, maxLength: 20}}
        text: {type: string, maxLength: 2000, description: For `free` (up to 1000) and `composition` (50 to 2000).}
        turns: {type: array, description: For `dialogue`., maxItems: 21, items: {$ref: '#/components/schemas/DialogueTurn'}}
        skipped:
          type: string
          description: Why there is no answer. A skipped exercise scores 0.
          enum: [unanswered, unknown, no_microphone]
    AnswerInput:
      type: object
      required: [submissionId, exerciseId, response]
      properties:
        submissionId: {type: string, format: uuid}
        exerciseId: {type: string, format: uuid}
        response: {$ref: '#/components/schemas/AnswerResponse'}
        audioFileId: {type: string, format: uuid, description: The recording of a `speaking` or `free` answer.}
    Answer:
      type: object
      required: [id, submissionId, exerciseId, response, state, annotations]
      properties:
        id: {type: string, format: uuid}
        submissionId: {type: string, format: uuid}
        exerciseId: {type: string, format: uuid}
        response: {$ref: '#/components/schemas/AnswerResponse'}
        audioFileId: {type: string, format: uuid}
        audioUrl: {type: string}
        autoScore: {type: integer, description: Absent until scored and while a placement is in progress., x-go-type-skip-optional-pointer: false}
        feedback: {$ref: '#/components/schemas/AnswerFeedback'}
        state: {$ref: '#/components/schemas/AnswerState'}
        annotations: {$ref: '#/components/schemas/Annotations'}
    AnnotationRequest:
      type: object
      required: [texts]
      properties:
        texts: {type: array, maxItems: 40, items: {type: string, maxLength: 2000}}
        chips:
          type: array
          description: The words of a sentence, each of which is read as it is in that sentence.
          maxItems: 100
          items: {type: string, maxLength: 100}
        readings:
          type: array
          maxItems: 100
          items: {$ref: '#/components/schemas/ReadingOverride'}
    DraftAnnotations:
      type: object
      required: [annotations]
      properties:
        annotations: {$ref: '#/components/schemas/Annotations'}
    MeasureWord:
      type: object
      required: [text, pinyin]
      properties:
        text: {type: string}
        pinyin: {type: string}
    DictionaryEntry:
      type: object
      required: [key, simplified, traditional, pinyin, meanings, measureWords]
      properties:
        key: {type: string, description: Identifies the entry in a `WordTranslation`.}
        simplified: {type: string}
        traditional: {type: string}
        pinyin: {type: string}
        meanings: {type: array, items: {type: string}}
        measureWords: {type: array, items: {$ref: '#/components/schemas/MeasureWord'}}
    DictionaryResults:
      type: object
      required: [items]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/DictionaryEntry'}}
    WordDetail:
      type: object
      required: [text, pinyin, syllables, entries, isPhrase]
      properties:
        text: {type: string}
        pinyin: {type: string}
        syllables: {type: array, description: Tone-marked pinyin of each Chinese character., items: {type: string}}
        entries: {type: array, items: {$ref: '#/components/schemas/DictionaryEntry'}}
        isPhrase: {type: boolean, description: 'The dictionary lacks `text`, so `entries` holds its parts.'}
        savedWord: {$ref: '#/components/schemas/SavedWord'}
    WordTranslation:
      type: object
      required: [meanings]
      properties:
        meanings:
          type: object
          description: Keyed by `DictionaryEntry.key`.
          additionalProperties: {type: array, items: {type: string}}
    CharacterReading:
      type: object
      required: [pinyin, meaning]
      properties:
        pinyin: {type: string}
        meaning: {type: string}
    CharacterReadings:
      type: object
      required: [items]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/CharacterReading'}}
    CharacterStrokes:
      type: object
      required: [strokes, medians, radStrokes]
      properties:
        strokes: {type: array, description: The SVG outline of each stroke., items: {type: string}}
        medians:
          type: array
          description: The points along the middle of each stroke.
          items: {type: array, items: {type: array, items: {type: number}}}
        radStrokes: {type: array, description: Indexes of the radical's strokes., items: {type: integer}}
    SavedWordInput:
      type: object
      required: [text]
      properties:
        text: {type: string, minLength: 1, maxLength: 50}
        pinyin: {type: string, maxLength: 400, description: The commonest reading when absent.}
        meaning: {type: string, maxLength: 500, description: From the dictionary when absent.}
    SavedWord:
      type: object
      x-go-type-skip-optional-pointer: false
      required: [id, text, pinyin, meaning, createdAt]
      properties:
        id: {type: string, format: uuid}
        text: {type: string}
        pinyin: {type: string}
        meaning: {type: string}
        createdAt: {type: string, format: date-time}
    SavedWordPage:
      type: object
      required: [items, totalCount]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/SavedWord'}}
        totalCount: {type: integer, description: The number of words that match `query`.}
        nextCursor: {type: string}
