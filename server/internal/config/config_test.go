package config_test

import (
	"maps"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"tongzhuo/server/internal/config"
)

func TestParseNamesTheInvalidVariable(t *testing.T) {
	valid := map[string]string{
		"DATABASE_URL": "postgres://localhost/tongzhuo", "REDIS_URL": "redis://localhost",
		"SECRET_KEY": strings.Repeat("k", 32), "FILE_DIRECTORY": "files",
	}
	for _, test := range []struct{ variable, value string }{
		{"SECRET_KEY", ""}, {"SECRET_KEY", strings.Repeat("k", 31)}, {"DATABASE_URL", ""}, {"DATABASE_POOL_SIZE", "1"},
		{"UPLOAD_DAILY_MEGABYTES", "0"}, {"UPLOAD_DAILY_FILES", "-1"},
	} {
		environment := maps.Clone(valid)
		environment[test.variable] = test.value

		_, err := config.Parse(environment)

		assert.ErrorContains(t, err, test.variable)
	}
}
