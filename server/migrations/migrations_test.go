package migrations_test

import (
	"testing"
	"time"

	"github.com/pressly/goose/v3"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tongzhuo/server/internal/contract"
	"tongzhuo/server/internal/database"
	"tongzhuo/server/migrations"
	"tongzhuo/server/test/testapp"
)

// migrateFrom returns the database to version, with its rows, and applies the later migrations again.
func migrateFrom(t *testing.T, app *testapp.App, version int64) {
	pool, err := app.DB.DB()
	require.NoError(t, err)
	provider, err := goose.NewProvider(goose.DialectPostgres, pool, migrations.Files)
	require.NoError(t, err)
	_, err = provider.DownTo(t.Context(), version)
	require.NoError(t, err)
	require.NoError(t, database.Migrate(t.Context(), pool))
}

func TestFileStoredWithoutASizeStaysUsable(t *testing.T) {
	app := testapp.Start(t)
	teacher := app.CreateTeacher()
	wav := testapp.BuildWAV(time.Second)
	content := testapp.BuildChoice()
	content.Skill, content.PromptAudioID = contract.SkillListen, teacher.UploadFile(contract.FileKindAudio, wav).ID

	migrateFrom(t, app, 90)

	assert.Equal(t, wav, teacher.Send("GET", teacher.CreateExercise(content).PromptAudioURL, nil).RequireSuccess().Body)
}
