paths:
  /exercises:
    get:
      operationId: listExercises
      summary: Searches the caller's Library, newest first
      x-role: teacher
      parameters:
        - { name: query, in: query, schema: { type: string, maxLength: 100 } }
        - { name: type, in: query, schema: { $ref: '#/components/schemas/ExerciseType' } }
        - { name: skill, in: query, schema: { $ref: '#/components/schemas/Skill' } }
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ExercisePage' }
        default: { $ref: '#/components/responses/Failure' }
    post:
      operationId: createExercise
      summary: Adds an exercise to the Library
      x-role: teacher
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ExerciseContent' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Exercise' }
        default: { $ref: '#/components/responses/Failure' }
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
              schema: { $ref: '#/components/schemas/Exercise' }
        default: { $ref: '#/components/responses/Failure' }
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
            schema: { $ref: '#/components/schemas/ExerciseContent' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Exercise' }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: deleteExercise
      summary: Deletes a Library exercise and takes it out of drafts
      x-role: teacher
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204': { description: Done }
        default: { $ref: '#/components/responses/Failure' }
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
              schema: { $ref: '#/components/schemas/Exercise' }
        default: { $ref: '#/components/responses/Failure' }
components:
  schemas:
    ExerciseType: { type: string, enum: [truefalse, choice, match, order, free, composition, dialogue, speaking] }
    Skill: { type: string, enum: [listen, speak, read, write] }
    SpeakingMode: { type: string, enum: [char, word, sentence, passage, free] }
    WordOrder:
      type: array
      minItems: 2
      maxItems: 20
      items: { type: string, minLength: 1, maxLength: 20 }
    AnswerKey:
      type: object
      x-go-type-skip-optional-pointer: false
      properties:
        value: { type: boolean, description: For `truefalse`., x-go-type-skip-optional-pointer: false }
        optionIndex: { type: integer, minimum: 0, description: For `choice`., x-go-type-skip-optional-pointer: false }
        orders:
          type: array
          description: For `order`. The first entry gives the chips; each further one is another accepted order of them.
          maxItems: 10
          items: { $ref: '#/components/schemas/WordOrder' }
    Pair:
      type: object
      required: [left, right]
      properties:
        left: { type: string, maxLength: 100, description: 'Tile text; with a picture, its description, which may be empty.' }
        leftImageId: { type: string, format: uuid, description: An uploaded photo. }
        leftImageUrl: { type: string, description: Signed path of `leftImageId`. Set by the server. }
        leftPicture: { type: string, maxLength: 60, pattern: '^[a-z0-9-]+$', description: Name of a picture bundled with the app. }
        right: { type: string, minLength: 1, maxLength: 100 }
    DialogueSetup:
      type: object
      x-go-type-skip-optional-pointer: false
      required: [studentRole, partnerRole, goal, openingLine]
      properties:
        studentRole: { type: string, minLength: 1, maxLength: 100 }
        partnerRole: { type: string, minLength: 1, maxLength: 100 }
        goal: { type: string, minLength: 1, maxLength: 300 }
        openingLine: { type: string, minLength: 1, maxLength: 200, description: The partner's first turn. }
        picture: { type: string, maxLength: 60, pattern: '^[a-z0-9-]+$', description: Name of a picture bundled with the app. }
    ReadingOverride:
      type: object
      description: The teacher's reading of one character in one of the exercise's strings.
      required: [text, index, pinyin]
      properties:
        text: { type: string, minLength: 1, maxLength: 2000 }
        index: { type: integer, minimum: 0, description: Code point index in `text`. }
        pinyin: { type: string, minLength: 1, maxLength: 10, description: 'One syllable, numbered or tone-marked.' }
    ExerciseContent:
      type: object
      description: Fields that do not belong to `type` are dropped.
      required: [type, skill, prompt]
      properties:
        type: { $ref: '#/components/schemas/ExerciseType' }
        skill: { $ref: '#/components/schemas/Skill' }
        prompt:
          type: string
          maxLength: 1000
          description: The instruction or question. When it is empty the app shows `promptKey`, or else the type's default instruction.
        promptKey: { type: string, maxLength: 60, pattern: '^[A-Za-z0-9]+$', description: Names a built-in instruction that the app translates. }
        referenceText: { type: string, maxLength: 2000, description: 'Text shown in the panel; for `speaking`, the text to say.' }
        audioText: { type: string, maxLength: 1000, description: 'Text to listen to, hidden until Check. The device voice speaks it when there is no `promptAudioUrl`.' }
        promptAudioId: { type: string, format: uuid, description: A recording or synthesized audio. }
        promptAudioUrl: { type: string, description: Signed path of `promptAudioId`. Set by the server. }
        options:
          type: array
          description: The 2 to 6 options of a `choice`. For an `order` whose key is withheld, its chips.
          maxItems: 20
          items: { type: string, minLength: 1, maxLength: 200 }
        answer: { $ref: '#/components/schemas/AnswerKey' }
        pairs:
          type: array
          description: The 2 to 8 pairs of a `match`. When the key is withheld, the `right` values are rearranged.
          maxItems: 8
          items: { $ref: '#/components/schemas/Pair' }
        speakingMode: { $ref: '#/components/schemas/SpeakingMode' }
        scenario: { type: string, maxLength: 500 }
        dialogue: { $ref: '#/components/schemas/DialogueSetup' }
        explanation: { type: string, maxLength: 1000, description: Shown after Check and in the result. }
        level: { type: integer, minimum: 1, maximum: 6, description: The level that AI marking expects in place of the student's own. }
        hidePinyin: { type: boolean }
        disableLookup: { type: boolean }
        readings: { type: array, maxItems: 100, items: { $ref: '#/components/schemas/ReadingOverride' } }
    Exercise:
      x-go-type: PresentedExercise
      allOf:
        - $ref: '#/components/schemas/ExerciseContent'
        - type: object
          required: [id, maxScore, annotations]
          properties:
            id: { type: string, format: uuid }
            ownerId: { type: string, format: uuid }
            maxScore: { type: integer }
            isKeyWithheld: { type: boolean, description: 'The app cannot score this exercise, as in placement.' }
            annotations: { $ref: '#/components/schemas/Annotations' }
    ExercisePage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Exercise' } }
        nextCursor: { type: string }
