paths:
  /annotations:
    post:
      operationId: annotateDraft
      summary: Annotates the strings of an exercise that is being edited
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/AnnotationRequest' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/DraftAnnotations' }
        default: { $ref: '#/components/responses/Failure' }
  /dictionary/entries:
    get:
      operationId: searchDictionary
      summary: Finds up to 50 entries by characters, pinyin or English, best match first
      parameters:
        - { name: query, in: query, required: true, schema: { type: string, minLength: 1, maxLength: 100 } }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/DictionaryResults' }
        default: { $ref: '#/components/responses/Failure' }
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
              schema: { $ref: '#/components/schemas/WordDetail' }
        default: { $ref: '#/components/responses/Failure' }
  /dictionary/translation:
    get:
      operationId: translateWord
      summary: Translates a word's meanings; each word and language costs one AI request and is then cached
      parameters:
        - $ref: '#/components/parameters/WordText'
        - { name: language, in: query, required: true, schema: { $ref: '#/components/schemas/Language' } }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/WordTranslation' }
        default: { $ref: '#/components/responses/Failure' }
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
              schema: { $ref: '#/components/schemas/CharacterReadings' }
        default: { $ref: '#/components/responses/Failure' }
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
              schema: { $ref: '#/components/schemas/CharacterStrokes' }
        default: { $ref: '#/components/responses/Failure' }
  /saved-words:
    get:
      operationId: listSavedWords
      summary: Searches the caller's word book, newest first
      parameters:
        - { name: query, in: query, schema: { type: string, maxLength: 100 } }
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SavedWordPage' }
        default: { $ref: '#/components/responses/Failure' }
    post:
      operationId: saveWord
      summary: Adds a word to the word book; a word that is already there is returned as it is
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SavedWordInput' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SavedWord' }
        default: { $ref: '#/components/responses/Failure' }
  /saved-words/{id}:
    delete:
      operationId: removeSavedWord
      summary: Removes a word from the word book
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204': { description: Done }
        default: { $ref: '#/components/responses/Failure' }
components:
  parameters:
    WordText: { name: text, in: query, required: true, schema: { type: string, minLength: 1, maxLength: 50 } }
    WordPinyin:
      name: pinyin
      in: query
      description: The word's reading in context, which puts the matching entry first.
      schema: { type: string, maxLength: 400 }
    Character: { name: character, in: path, required: true, schema: { type: string, minLength: 1, maxLength: 1 } }
  schemas:
    AnnotationRequest:
      type: object
      required: [texts]
      properties:
        texts: { type: array, maxItems: 40, items: { type: string, maxLength: 2000 } }
        chips:
          type: array
          description: The words of a sentence, each of which is read as it is in that sentence.
          maxItems: 100
          items: { type: string, maxLength: 100 }
        readings:
          type: array
          maxItems: 100
          items: { $ref: '#/components/schemas/ReadingOverride' }
    DraftAnnotations:
      type: object
      required: [annotations]
      properties:
        annotations: { $ref: '#/components/schemas/Annotations' }
    MeasureWord:
      type: object
      required: [text, pinyin]
      properties:
        text: { type: string }
        pinyin: { type: string }
    DictionaryEntry:
      type: object
      required: [key, simplified, traditional, pinyin, meanings, measureWords]
      properties:
        key: { type: string, description: Identifies the entry in a `WordTranslation`. }
        simplified: { type: string }
        traditional: { type: string }
        pinyin: { type: string }
        meanings: { type: array, items: { type: string } }
        measureWords: { type: array, items: { $ref: '#/components/schemas/MeasureWord' } }
    DictionaryResults:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/DictionaryEntry' } }
    WordDetail:
      type: object
      required: [text, pinyin, syllables, entries, isPhrase]
      properties:
        text: { type: string }
        pinyin: { type: string }
        syllables: { type: array, description: Tone-marked pinyin of each Chinese character., items: { type: string } }
        entries: { type: array, items: { $ref: '#/components/schemas/DictionaryEntry' } }
        isPhrase: { type: boolean, description: 'The dictionary lacks `text`, so `entries` holds its parts.' }
        savedWord: { $ref: '#/components/schemas/SavedWord' }
    WordTranslation:
      type: object
      required: [meanings]
      properties:
        meanings:
          type: object
          description: Keyed by `DictionaryEntry.key`.
          additionalProperties: { type: array, items: { type: string } }
    CharacterReading:
      type: object
      required: [pinyin, meaning]
      properties:
        pinyin: { type: string }
        meaning: { type: string }
    CharacterReadings:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/CharacterReading' } }
    CharacterStrokes:
      type: object
      required: [strokes, medians, radStrokes]
      properties:
        strokes: { type: array, description: The SVG outline of each stroke., items: { type: string } }
        medians:
          type: array
          description: The points along the middle of each stroke.
          items: { type: array, items: { type: array, items: { type: number } } }
        radStrokes: { type: array, description: Indexes of the radical's strokes., items: { type: integer } }
    SavedWordInput:
      type: object
      required: [text]
      properties:
        text: { type: string, minLength: 1, maxLength: 50 }
        pinyin: { type: string, maxLength: 400, description: The commonest reading when absent. }
        meaning: { type: string, maxLength: 500, description: From the dictionary when absent. }
    SavedWord:
      type: object
      x-go-type-skip-optional-pointer: false
      required: [id, text, pinyin, meaning, createdAt]
      properties:
        id: { type: string, format: uuid }
        text: { type: string }
        pinyin: { type: string }
        meaning: { type: string }
        createdAt: { type: string, format: date-time }
    SavedWordPage:
      type: object
      required: [items, totalCount]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/SavedWord' } }
        totalCount: { type: integer, description: The number of words that match `query`. }
        nextCursor: { type: string }
