components:
  schemas:
    AnswerFeedback:
      type: object
      x-go-type-skip-optional-pointer: false
      description: What marking found in an open answer.
      properties:
        comment: { type: string }
