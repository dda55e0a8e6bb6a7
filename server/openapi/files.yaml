paths:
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
                kind: { $ref: '#/components/schemas/FileKind' }
                file: { type: string, format: binary }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/StoredFile' }
        default: { $ref: '#/components/responses/Failure' }
      tags: [raw]
  /media/{name}:
    get:
      operationId: getMedia
      summary: Serves a stored file, with Range support, to the holder of its signed path
      security: []
      parameters:
        - { name: name, in: path, required: true, schema: { type: string, maxLength: 100 } }
        - { name: expires, in: query, required: true, schema: { type: integer, format: int64 } }
        - { name: signature, in: query, required: true, schema: { type: string, maxLength: 100 } }
      responses:
        '200': { description: The file }
        '206': { description: The requested range }
        default: { $ref: '#/components/responses/Failure' }
      tags: [raw]
components:
  schemas:
    FileKind: { type: string, enum: [image, audio] }
    StoredFile:
      type: object
      required: [id, kind, url]
      properties:
        id: { type: string, format: uuid }
        kind: { $ref: '#/components/schemas/FileKind' }
        url: { type: string, description: 'Signed path, relative to the API address, valid for at least a day.' }
        durationMs: { type: integer }
