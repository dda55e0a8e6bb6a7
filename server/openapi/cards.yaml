paths:
  /review-cards:
    get:
      operationId: listReviewCards
      summary: Lists the 100 cards that are due soonest, which the app keeps for offline review
      x-role: student
      parameters:
        - { name: submissionId, in: query, description: Only the mistakes of this submission., schema: { type: string, format: uuid } }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ReviewCardPage' }
        default: { $ref: '#/components/responses/Failure' }
  /review-cards/{id}:
    delete:
      operationId: removeReviewCard
      summary: Takes a card out of the notebook and the review until the mistake is made again
      x-role: student
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204': { description: Done }
        default: { $ref: '#/components/responses/Failure' }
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
            schema: { $ref: '#/components/schemas/CardSchedule' }
      responses:
        '204': { description: Done }
        default: { $ref: '#/components/responses/Failure' }
  /mistakes:
    get:
      operationId: listMistakes
      summary: Lists the mistakes notebook, newest first
      x-role: student
      parameters:
        - { name: kind, in: query, schema: { $ref: '#/components/schemas/CardKind' } }
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ReviewCardPage' }
        default: { $ref: '#/components/responses/Failure' }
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
              schema: { $ref: '#/components/schemas/PronunciationProfile' }
        default: { $ref: '#/components/responses/Failure' }
components:
  schemas:
    CardKind: { type: string, enum: [exercise, sentence, syllable, word] }
    CardSchedule:
      type: object
      description: The FSRS memory state of a card.
      x-go-type-skip-optional-pointer: false
      required: [dueAt, lastReviewAt, stability, difficulty, scheduledDays, reviewCount, lapseCount]
      properties:
        dueAt: { type: string, format: date-time }
        lastReviewAt: { type: string, format: date-time }
        stability: { type: number, format: double, minimum: 0, maximum: 36500 }
        difficulty: { type: number, format: double, minimum: 1, maximum: 10 }
        scheduledDays: { type: integer, minimum: 0, maximum: 40000 }
        reviewCount: { type: integer, minimum: 1, maximum: 1000000 }
        lapseCount: { type: integer, minimum: 0, maximum: 1000000 }
    ReviewCard:
      type: object
      required: [kind, exercise, mistake, dueAt, createdAt]
      properties:
        kind: { $ref: '#/components/schemas/CardKind' }
        exercise: { $ref: '#/components/schemas/Exercise' }
        mistake: { $ref: '#/components/schemas/AnswerResponse' }
        dueAt: { type: string, format: date-time }
        schedule: { $ref: '#/components/schemas/CardSchedule' }
        createdAt: { type: string, format: date-time }
      description: A card is an objective exercise and has its `id`. `mistake` is the learner's wrong response, where there was one.
    ReviewCardPage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/ReviewCard' } }
        nextCursor: { type: string }
    SoundAccuracy:
      type: object
      required: [sound, syllableCount, accuracy, weeklyAccuracy]
      properties:
        sound: { $ref: '#/components/schemas/PracticeSound' }
        syllableCount: { type: integer }
        accuracy: { type: integer, description: Percentage of the syllables in which the sound was right. }
        weeklyAccuracy: { type: array, description: 'One entry per week with recordings, oldest first.', items: { type: integer } }
    SoundConfusion:
      type: object
      required: [expected, heard, syllableCount]
      properties:
        expected: { $ref: '#/components/schemas/PracticeSound' }
        heard: { $ref: '#/components/schemas/PracticeSound' }
        syllableCount: { type: integer }
    PronunciationProfile:
      type: object
      required: [sounds, confusions]
      properties:
        sounds: { type: array, description: Lowest accuracy first., items: { $ref: '#/components/schemas/SoundAccuracy' } }
        confusions: { type: array, description: The five commonest., items: { $ref: '#/components/schemas/SoundConfusion' } }
