package: api
output: api.gen.go
generate:
  gin-server: true
  strict-server: true
additional-imports:
  - package: tongzhuo/server/internal/contract
    alias: .
compatibility:
  always-prefix-enum-values: true
output-options:
  name-normalizer: ToCamelCaseWithInitialisms
  prefer-skip-optional-pointer: true
  prefer-skip-optional-pointer-with-omitzero: true
  # Uploads, media, streams and the WebSocket are plain Gin handlers.
  exclude-tags: [raw]
