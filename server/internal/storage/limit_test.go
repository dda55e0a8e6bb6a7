package storage_test

import (
	"net/http"
	"os"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tongzhuo/server/internal/contract"
	"tongzhuo/server/test/testapp"
)

// wav is 640 kB, so the second one passes a limit of 1 MB.
var wav = testapp.BuildWAV(20 * time.Second)

// reachLimit returns a student who has stored one recording under a limit that allows no second.
func reachLimit(t *testing.T, variable string) (*testapp.App, *testapp.Client, contract.StoredFile) {
	app := testapp.StartWith(t, testapp.Options{Environment: map[string]string{variable: "1"}})
	student := app.CreateStudent()
	return app, student, student.UploadFile(contract.FileKindAudio, wav)
}

func TestUploadPastADailyLimitIsRefusedAndNotStored(t *testing.T) {
	for _, variable := range []string{"UPLOAD_DAILY_MEGABYTES", "UPLOAD_DAILY_FILES"} {
		app, student, _ := reachLimit(t, variable)

		failure := sendFile(student, uuid.New(), "audio", wav).RequireError(http.StatusTooManyRequests, "rate_limited")

		assert.WithinDuration(t, app.Now().Add(24*time.Hour), failure.RetryAt, time.Hour, variable)
		entries, err := os.ReadDir(app.Config.FileDirectory)
		require.NoError(t, err)
		assert.Len(t, entries, 1, variable)
	}
}

func TestRepeatedUploadIsAcceptedAtTheLimit(t *testing.T) {
	_, student, stored := reachLimit(t, "UPLOAD_DAILY_MEGABYTES")

	sendFile(student, stored.ID, "audio", wav).RequireSuccess()
}

func TestUploadLimitIsPerAccount(t *testing.T) {
	app, _, _ := reachLimit(t, "UPLOAD_DAILY_MEGABYTES")

	sendFile(app.CreateStudent(), uuid.New(), "audio", wav).RequireSuccess()
}

func TestUploadLimitEndsAfterADay(t *testing.T) {
	app, student, _ := reachLimit(t, "UPLOAD_DAILY_MEGABYTES")

	app.AdvanceClock(24 * time.Hour)

	sendFile(student, uuid.New(), "audio", wav).RequireSuccess()
}
