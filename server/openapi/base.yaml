openapi: 3.0.3
info:
  title: Tongzhuo API
  version: 1.0.0
  description: >-
    An operation with `x-role` answers 403 to the other role. Another user's resource is 404.
    String lengths count code points.
security:
  - bearerAuth: []
paths:
  /health:
    get:
      operationId: getHealth
      summary: Answers while the process runs
      security: []
      responses:
        '204': { description: Done }
        default: { $ref: '#/components/responses/Failure' }
  /ready:
    get:
      operationId: getReadiness
      summary: Answers 204 while the database is reachable, and 503 otherwise
      security: []
      responses:
        '204': { description: Done }
        default: { $ref: '#/components/responses/Failure' }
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
              schema: { $ref: '#/components/schemas/ServerInfo' }
        default: { $ref: '#/components/responses/Failure' }
components:
  securitySchemes:
    bearerAuth: { type: http, scheme: bearer, bearerFormat: JWT }
  parameters:
    Id: { name: id, in: path, required: true, schema: { type: string, format: uuid } }
    Cursor:
      name: cursor
      in: query
      description: The `nextCursor` of the previous page.
      schema: { type: string, maxLength: 200 }
    Limit:
      name: limit
      in: query
      description: Page size; 50 when absent.
      schema: { type: integer, minimum: 1, maximum: 100 }
  responses:
    Failure:
      description: The request failed.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Error' }
  schemas:
    Error:
      type: object
      required: [code, message]
      properties:
        code: { type: string, description: Stable identifier that the app translates. }
        message: { type: string }
        fields: { type: array, items: { $ref: '#/components/schemas/FieldError' } }
        retryAt: { type: string, format: date-time, description: When a rate limit or quota resets. }
    FieldError:
      type: object
      required: [field, code, message]
      properties:
        field: { type: string, description: 'Dotted path, such as `pairs.2.right`.' }
        code: { type: string, description: '`required`, `too_short`, `too_long`, `out_of_range`, `duplicate` or `invalid`.' }
        message: { type: string }
    ServerInfo:
      type: object
      required: [sampleAi]
      properties:
        sampleAi: { type: boolean, description: AI replies are development samples. }
    AnnotatedWord:
      type: object
      x-go-type: chinese.AnnotatedWord
      x-go-type-import: { path: tongzhuo/server/internal/chinese }
      required: [text]
      properties:
        text: { type: string }
        pinyin:
          type: array
          description: One tone-marked entry per code point, empty where it has no reading. Absent for text that is not Chinese.
          items: { type: string }
    Annotations:
      type: object
      x-go-type: chinese.Annotations
      x-go-type-import: { path: tongzhuo/server/internal/chinese }
      description: The words of each Chinese string in the enclosing object, keyed by that string.
      additionalProperties: { type: array, items: { $ref: '#/components/schemas/AnnotatedWord' } }
