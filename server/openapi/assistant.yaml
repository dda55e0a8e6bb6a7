paths:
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
            schema: { $ref: '#/components/schemas/ChatRequest' }
      responses:
        '200':
          description: One JSON object per line.
          content:
            application/x-ndjson:
              schema: { $ref: '#/components/schemas/TurnEvent' }
        default: { $ref: '#/components/responses/Failure' }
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
                threadId: { type: string, format: uuid }
                messageId: { type: string, format: uuid }
                file: { type: string, format: binary }
      responses:
        '200':
          description: One JSON object per line.
          content:
            application/x-ndjson:
              schema: { $ref: '#/components/schemas/TurnEvent' }
        default: { $ref: '#/components/responses/Failure' }
  /voice-threads:
    post:
      operationId: startVoiceThread
      summary: Starts a voice conversation with the topic's opening line
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/VoiceStart' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ChatThread' }
        default: { $ref: '#/components/responses/Failure' }
  /chat-threads:
    get:
      operationId: listChatThreads
      summary: Lists the caller's threads, most recently used first
      parameters:
        - { name: mode, in: query, required: true, schema: { $ref: '#/components/schemas/ChatMode' } }
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ChatThreadPage' }
        default: { $ref: '#/components/responses/Failure' }
  /chat-threads/{id}:
    delete:
      operationId: deleteChatThread
      summary: Deletes a thread with its messages and recordings
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204': { description: Done }
        default: { $ref: '#/components/responses/Failure' }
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
              schema: { $ref: '#/components/schemas/ChatMessagePage' }
        default: { $ref: '#/components/responses/Failure' }
  /ai/translate:
    post:
      operationId: translateText
      summary: Translates text into Chinese, or explains Chinese text, and adds it to the history
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/TranslationRequest' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Translation' }
        default: { $ref: '#/components/responses/Failure' }
  /translations:
    get:
      operationId: listTranslations
      summary: Searches the caller's translations, newest first
      parameters:
        - { name: query, in: query, schema: { type: string, maxLength: 100 } }
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/TranslationPage' }
        default: { $ref: '#/components/responses/Failure' }
  /translations/{id}:
    delete:
      operationId: deleteTranslation
      summary: Deletes a translation
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204': { description: Done }
        default: { $ref: '#/components/responses/Failure' }
components:
  schemas:
    ChatMode: { type: string, enum: [chat, voice] }
    VoiceTopic: { type: string, enum: [weekend, food, travel, school, family, anything] }
    ChatRequest:
      type: object
      required: [threadId, messageId, text]
      properties:
        threadId: { type: string, format: uuid }
        messageId: { type: string, format: uuid }
        text: { type: string, minLength: 1, maxLength: 2000 }
    VoiceStart:
      type: object
      required: [topic]
      properties:
        topic: { $ref: '#/components/schemas/VoiceTopic' }
    ChatThread:
      type: object
      required: [id, mode, title, createdAt, updatedAt]
      properties:
        id: { type: string, format: uuid }
        mode: { $ref: '#/components/schemas/ChatMode' }
        title: { type: string, description: The start of the first message. }
        topic: { $ref: '#/components/schemas/VoiceTopic' }
        createdAt: { type: string, format: date-time }
        updatedAt: { type: string, format: date-time }
    ChatThreadPage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/ChatThread' } }
        nextCursor: { type: string }
    ExampleSentence:
      type: object
      required: [chinese, translation]
      properties:
        chinese: { type: string }
        translation: { type: string }
    ChatMessage:
      type: object
      x-go-type-skip-optional-pointer: false
      required: [id, threadId, role, text, examples, annotations, createdAt]
      properties:
        id: { type: string, format: uuid }
        threadId: { type: string, format: uuid }
        role: { type: string, enum: [user, ai] }
        text: { type: string }
        examples: { type: array, items: { $ref: '#/components/schemas/ExampleSentence' } }
        translation: { type: string, description: The meaning of a voice reply in the interface language. }
        isRefusal: { type: boolean }
        audioUrl: { type: string, description: 'Absent without a synthesis provider; the device voice then speaks `text`.' }
        corrections: { $ref: '#/components/schemas/SpeechResult' }
        annotations: { $ref: '#/components/schemas/Annotations' }
        createdAt: { type: string, format: date-time }
    ChatMessagePage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/ChatMessage' } }
        nextCursor: { type: string }
    TurnEvent:
      type: object
      description: Has exactly one property. A failure ends the stream.
      properties:
        delta: { type: string, description: The next piece of the answer's text; not yet validated. }
        message: { $ref: '#/components/schemas/ChatMessage' }
        failure: { $ref: '#/components/schemas/Error' }
    TranslationRequest:
      type: object
      required: [text]
      properties:
        text: { type: string, minLength: 1, maxLength: 2000 }
        fromPhoto: { type: boolean }
    Translation:
      type: object
      required: [id, sourceText, sourceLang, result, pinyin, fromPhoto, annotations, createdAt]
      properties:
        id: { type: string, format: uuid }
        sourceText: { type: string }
        sourceLang: { type: string, description: 'ISO 639 code, or `und` for text in no language.' }
        sourceLangName: { type: string, description: The name of `sourceLang` in the interface language. }
        result: { type: string, description: 'The Chinese text; for Chinese input, the input itself.' }
        pinyin: { type: string }
        meaning: { type: string, description: For Chinese input. Its meaning in the interface language. }
        fromPhoto: { type: boolean }
        annotations: { $ref: '#/components/schemas/Annotations' }
        createdAt: { type: string, format: date-time }
    TranslationPage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Translation' } }
        nextCursor: { type: string }
