// Package migrations embeds the versioned SQL that goose applies at start.
package migrations

import "embed"

// Files holds every migration.
//
//go:embed *.sql
var Files embed.FS
