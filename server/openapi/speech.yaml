paths:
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
                mode: { $ref: '#/components/schemas/SpeakingMode' }
                text: { type: string, maxLength: 2000, description: The text to say. Not used in `free` mode. }
                readings: { type: string, maxLength: 2000, description: 'Readings that override the annotator, as a JSON object from code point index to pinyin.' }
                file: { type: string, format: binary }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SpeechResult' }
        default: { $ref: '#/components/responses/Failure' }
  /ai/synthesis:
    post:
      operationId: synthesizeSpeech
      summary: Returns synthesized audio for use as `promptAudioId`; a repeated text is served from the cache
      x-role: teacher
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SynthesisRequest' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/StoredFile' }
        default: { $ref: '#/components/responses/Failure' }
components:
  schemas:
    SynthesisRequest:
      type: object
      required: [text]
      properties:
        text: { type: string, minLength: 1, maxLength: 400 }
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
        index: { type: integer, description: Code point index in the result's `text`. }
        hanzi: { type: string }
        pinyin: { type: string }
        toneScore: { type: integer }
        initialScore: { type: integer }
        finalScore: { type: integer }
        pauseIssue: { type: boolean }
        pauseKind: { $ref: '#/components/schemas/PauseKind' }
        skipped: { type: boolean }
        startMs: { type: integer }
        endMs: { type: integer }
        tone: { type: integer, description: The expected tone after sandhi; 5 is neutral. }
        initial: { type: string, description: Empty when the syllable has none. }
        final: { type: string }
        heardTone: { type: integer }
        heardInitial: { type: string }
        heardFinal: { type: string }
        pitchContour:
          type: array
          description: Evenly spaced points from 1 (low) to 5 (high). Empty when the syllable is unvoiced.
          items: { type: number, format: double }
        targetContour: { type: array, items: { type: number, format: double } }
    SpeechResult:
      type: object
      x-go-type-skip-optional-pointer: false
      required: [text, overall, fluency, completeness, speechRate, syllables]
      properties:
        text: { type: string, description: The text to say or the transcript of free speech. }
        overall: { type: integer }
        fluency: { type: integer }
        completeness: { type: integer, description: Percentage of the syllables that were spoken. }
        speechRate: { type: number, format: double, description: Syllables per second. }
        syllables: { type: array, items: { $ref: '#/components/schemas/SyllableResult' } }
