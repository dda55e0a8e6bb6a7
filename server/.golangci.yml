version: '2'
linters:
  enable: [bodyclose, errorlint, misspell, nilnesserr, revive, rowserrcheck, unconvert, unparam]
  settings:
    errcheck:
      exclude-functions:
        # Closing something that was only read loses nothing.
        - (io.Closer).Close
        - (io.ReadCloser).Close
        - (mime/multipart.File).Close
        - (*github.com/jackc/pgx/v5.Conn).Close
    misspell:
      ignore-rules: [practise]
formatters:
  enable: [gofmt, goimports]
  settings:
    goimports:
      local-prefixes: [tongzhuo/server]
issues:
  max-issues-per-linter: 0
  max-same-issues: 0
