package cleanup_test

import (
	"log/slog"
	"os"
	"path/filepath"
	"slices"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tongzhuo/server/internal/cleanup"
	"tongzhuo/server/internal/contract"
	"tongzhuo/server/internal/storage"
	"tongzhuo/server/test/testapp"
)

const day = 24 * time.Hour

func runCleanupAfter(t *testing.T, app *testapp.App, delay time.Duration) {
	app.AdvanceClock(delay)
	cleaner := cleanup.Cleaner{DB: app.DB, Files: app.Services.Files, Logger: slog.New(slog.DiscardHandler), Now: app.Now}
	require.NoError(t, cleaner.RunOnce(t.Context()))
}

func runCleanupPastGracePeriod(t *testing.T, app *testapp.App) {
	runCleanupAfter(t, app, 0)
	runCleanupAfter(t, app, cleanup.GracePeriod+day)
}

func uploadRecording(client *testapp.Client) uuid.UUID {
	return client.UploadFile(contract.FileKindAudio, testapp.BuildWAV(time.Second)).ID
}

func getRecordingPath(app *testapp.App, id uuid.UUID) string {
	return filepath.Join(app.Config.FileDirectory, storage.BuildFileName(id, contract.FileKindAudio))
}

func countRows(t *testing.T, app *testapp.App, table string) int64 {
	var rowCount int64
	require.NoError(t, app.DB.Table(table).Count(&rowCount).Error)
	return rowCount
}

func buildListeningChoice(audioID uuid.UUID) contract.ExerciseContent {
	content := testapp.BuildChoice()
	content.Skill, content.PromptAudioID = contract.SkillListen, audioID
	return content
}

func TestOnlyExpiredSessionsAreDeleted(t *testing.T) {
	app := testapp.Start(t)
	app.CreateStudent()
	app.AdvanceClock(100 * day)
	recent := app.CreateStudent()

	runCleanupAfter(t, app, 100*day)

	assert.EqualValues(t, 1, countRows(t, app, "sessions"))
	recent.Send("GET", "/me", nil).RequireSuccess()
}

func TestOnlyExpiredResetCodesAreDeleted(t *testing.T) {
	app := testapp.Start(t)
	for _, expiry := range []time.Time{app.Now().Add(-time.Minute), app.Now().Add(time.Hour)} {
		require.NoError(t, app.DB.Exec("INSERT INTO password_resets VALUES (?, '', 0, ?)", app.CreateStudent().ID, expiry).Error)
	}

	runCleanupAfter(t, app, 0)

	assert.EqualValues(t, 1, countRows(t, app, "password_resets"))
}

func TestOnlyAbandonedClassesAreDeleted(t *testing.T) {
	app := testapp.Start(t)
	teacher := app.CreateTeacher()
	abandoned, empty := teacher.CreateClass(), teacher.CreateClass()
	require.NoError(t, app.DB.Exec("UPDATE classes SET teacher_id = NULL WHERE id = ?", abandoned.ID).Error)

	runCleanupAfter(t, app, 0)

	var remainingIDs []uuid.UUID
	require.NoError(t, app.DB.Table("classes").Pluck("id", &remainingIDs).Error)
	assert.Equal(t, []uuid.UUID{empty.ID}, remainingIDs)
}

func TestOrphanedUploadIsDeleted(t *testing.T) {
	app := testapp.Start(t)
	id := uploadRecording(app.CreateStudent())

	runCleanupPastGracePeriod(t, app)

	assert.NoFileExists(t, getRecordingPath(app, id))
	assert.Zero(t, countRows(t, app, "files"))
}

func TestGracePeriodStartsWhenTheLastReferenceGoes(t *testing.T) {
	app := testapp.Start(t)
	teacher := app.CreateTeacher()
	id := uploadRecording(teacher)
	runCleanupAfter(t, app, 0)
	exercise := teacher.CreateExercise(buildListeningChoice(id))
	teacher.Send("DELETE", "/exercises/"+exercise.ID.String(), nil).RequireSuccess()

	runCleanupAfter(t, app, cleanup.GracePeriod+day)
	runCleanupAfter(t, app, cleanup.GracePeriod-day)

	assert.FileExists(t, getRecordingPath(app, id))
}

func TestPromptOfPublishedExerciseIsKept(t *testing.T) {
	app := testapp.Start(t)
	teacher := app.CreateTeacher()
	id := uploadRecording(teacher)
	teacher.Publish(teacher.CreateClass(), buildListeningChoice(id))
	require.NoError(t, app.DB.Exec("DELETE FROM exercises WHERE owner_id IS NOT NULL").Error)

	runCleanupPastGracePeriod(t, app)

	assert.FileExists(t, getRecordingPath(app, id))
}

func TestFilesOfAnAnswerAreKept(t *testing.T) {
	app := testapp.Start(t)
	homework := app.CreateHomework(testapp.BuildChoice())
	homework.HandIn(testapp.ChooseOption(0))
	ids := []uuid.UUID{uploadRecording(homework.Student), uploadRecording(homework.Student), uploadRecording(homework.Student)}
	require.NoError(t, app.DB.Exec(`UPDATE answers SET audio_file_id = ?, response = ?`, ids[0],
		`{"turns": [{"audioFileId": "`+ids[1].String()+`"}, {"audioFileId": "`+ids[2].String()+`"}]}`).Error)

	runCleanupPastGracePeriod(t, app)

	for _, id := range ids {
		assert.FileExists(t, getRecordingPath(app, id))
	}
}

func TestPartialFileOfACrashIsDeleted(t *testing.T) {
	app := testapp.Start(t)
	partialPath := filepath.Join(app.Config.FileDirectory, "."+uuid.NewString()+".wav1234")
	otherPath := filepath.Join(app.Config.FileDirectory, ".keep")
	for _, path := range []string{partialPath, otherPath} {
		require.NoError(t, os.WriteFile(path, nil, 0o600))
	}

	runCleanupAfter(t, app, 2*day)

	assert.NoFileExists(t, partialPath)
	assert.FileExists(t, otherPath)
}

// A new JSON column or foreign key to files belongs in cleanup.ReferenceColumns or in the list here.
func TestEveryColumnThatCouldNameAFileIsClassified(t *testing.T) {
	columnsWithoutFiles := []string{
		"ability_reports.strengths", "ability_reports.weaknesses", "answers.feedback", "answers.findings",
		"assignment_sources.exercise_ids", "assignment_sources.words", "chat_messages.corrections", "chat_messages.examples",
		"entry_translations.meanings", "pitch_profiles.profile", "placement_attempts.item_ids", "review_cards.schedule",
		"speech_assessments.result",
	}
	var columns []string

	require.NoError(t, testapp.Start(t).DB.Raw(`
		SELECT table_name || '.' || column_name FROM information_schema.columns WHERE table_schema = 'public' AND data_type = 'jsonb'
		UNION ALL SELECT conrelid::regclass || '.' || attname FROM pg_constraint
			JOIN pg_attribute ON attrelid = conrelid AND attnum = conkey[1] WHERE confrelid = 'files'::regclass`).Find(&columns).Error)

	assert.ElementsMatch(t, slices.Concat(cleanup.ReferenceColumns, columnsWithoutFiles), columns)
}
