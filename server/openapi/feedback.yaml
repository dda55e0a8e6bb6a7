components:
  schemas:
    CorrectionCategory:
      type: string
      description: The main error of a sentence. `correct` means that the suggestion equals the original.
      enum: [correct, word_order, measure_word, word_choice, particle, grammar, character, punctuation, not_chinese]
    SentenceFeedback:
      type: object
      description: Only a spoken dialogue turn has `speech`.
      required: [original, suggestion, reason, category]
      properties:
        original: { type: string, description: The learner's own text. It never passes through the model. }
        suggestion: { type: string }
        reason: { type: string, description: In the learner's interface language. May be empty for a correct sentence. }
        category: { $ref: '#/components/schemas/CorrectionCategory' }
        speech: { $ref: '#/components/schemas/SpeechResult' }
    AnswerFeedback:
      type: object
      x-go-type-skip-optional-pointer: false
      description: What marking found in an open answer.
      required: [overall]
      properties:
        overall: { type: integer, minimum: 0, maximum: 100 }
        headline: { type: string }
        comment: { type: string }
        sentences:
          type: array
          description: One entry per sentence of a composition or free answer, or per student turn of a dialogue.
          items: { $ref: '#/components/schemas/SentenceFeedback' }
        modelAnswer: { type: string, description: For `free`. A good answer at the learner's level. }
        isGoalReached: { type: boolean, description: For `dialogue`., x-go-type-skip-optional-pointer: false }
        speech: { $ref: '#/components/schemas/SpeechResult' }
        speechIssue: { $ref: '#/components/schemas/SpeechIssue' }
