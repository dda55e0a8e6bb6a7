package aiquota_test

import (
	"cmp"
	"context"
	"net/http"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tongzhuo/server/internal/ai"
	"tongzhuo/server/internal/aiquota"
	"tongzhuo/server/internal/apperror"
	"tongzhuo/server/internal/contract"
	"tongzhuo/server/internal/model"
	"tongzhuo/server/internal/speech"
	"tongzhuo/server/test/recordings"
	"tongzhuo/server/test/testapp"
)

func startApp(t *testing.T, studentLimit string) *testapp.App {
	t.Parallel()
	app := testapp.StartWith(t, testapp.Options{Environment: map[string]string{"AI_DAILY_QUOTA_STUDENT": studentLimit}})
	app.Provider.SetTranscript(recordings.TeaText)
	// Noon, so that no test runs across a reset.
	app.AdvanceClock(time.Until(time.Now().Truncate(24 * time.Hour).Add(36 * time.Hour)))
	return app
}

func runRequest(t *testing.T, app *testapp.App, client *testapp.Client, outcome error) error {
	user := &model.User{ID: client.ID, Role: client.Role}
	_, err := aiquota.Run(t.Context(), app.AIQuota, user, func(ctx context.Context) (string, error) {
		transcript, err := app.AI.Transcribe(ctx, recordings.Tea)
		return transcript, cmp.Or(outcome, err)
	})
	return err
}

func TestRequestPastTheQuotaSaysWhenItResets(t *testing.T) {
	app := startApp(t, "1")
	student := app.CreateStudent()
	require.NoError(t, runRequest(t, app, student, nil))

	var refusal *apperror.Error
	require.ErrorAs(t, runRequest(t, app, student, nil), &refusal)

	assert.Equal(t, "ai_quota_exceeded", refusal.Code)
	assert.WithinDuration(t, app.Now().Add(12*time.Hour), refusal.RetryAt, time.Minute)
}

func TestQuotaResetsAtMidnight(t *testing.T) {
	app := startApp(t, "1")
	student := app.CreateStudent()
	require.NoError(t, runRequest(t, app, student, nil))

	app.AdvanceClock(13 * time.Hour)

	assert.NoError(t, runRequest(t, app, student, nil))
	assert.Error(t, runRequest(t, app, student, nil))
}

func TestQuotaIsPerAccount(t *testing.T) {
	app := startApp(t, "1")
	require.NoError(t, runRequest(t, app, app.CreateStudent(), nil))

	assert.NoError(t, runRequest(t, app, app.CreateStudent(), nil))
}

func TestTeachersHaveTheirOwnLimit(t *testing.T) {
	app := startApp(t, "0")

	assert.Error(t, runRequest(t, app, app.CreateStudent(), nil))
	assert.NoError(t, runRequest(t, app, app.CreateTeacher(), nil))
}

func TestProviderOutageUsesNoQuota(t *testing.T) {
	app := startApp(t, "1")
	student := app.CreateStudent()

	require.ErrorIs(t, runRequest(t, app, student, ai.ErrUnavailable), ai.ErrUnavailable)

	assert.NoError(t, runRequest(t, app, student, nil))
}

func TestUnusableRecordingUsesNoQuota(t *testing.T) {
	app := startApp(t, "1")
	student := app.CreateStudent()
	thread := testapp.Call[contract.ChatThread](student, "POST", "/voice-threads", contract.VoiceStart{Topic: contract.VoiceTopicFood})
	silence := speech.EncodeWAV(speech.Audio{Samples: make([]float32, 32000)})
	fieldsByPath := map[string]map[string]string{
		"/ai/speech": {"mode": "free"},
		"/ai/voice":  {"threadId": thread.ID.String(), "messageId": uuid.NewString()},
	}

	for path, fields := range fieldsByPath {
		student.Send("POST", path, testapp.Form{Fields: fields, File: silence}).RequireError(http.StatusBadRequest, "no_speech")
		student.Send("POST", path, testapp.Form{Fields: fields, File: testapp.BuildWAV(time.Second / 2)}).RequireError(http.StatusBadRequest, "recording_too_short")
	}

	assert.NoError(t, runRequest(t, app, student, nil))
}

func TestRepeatedRecordingUsesQuotaOnce(t *testing.T) {
	app := startApp(t, "2")
	student := app.CreateStudent()

	for range 2 {
		student.Send("POST", "/ai/speech", testapp.Form{Fields: map[string]string{"mode": "free"}, File: recordings.Tea}).RequireSuccess()
	}

	assert.NoError(t, runRequest(t, app, student, nil))
	assert.ErrorContains(t, runRequest(t, app, student, nil), "ai_quota_exceeded")
}

func TestConcurrentRequestsStayWithinTheQuota(t *testing.T) {
	app := startApp(t, "5")
	student := app.CreateStudent()
	var allowedCount atomic.Int32
	var requests sync.WaitGroup

	for range 20 {
		requests.Go(func() {
			if runRequest(t, app, student, nil) == nil {
				allowedCount.Add(1)
			}
		})
	}

	requests.Wait()
	assert.EqualValues(t, 5, allowedCount.Load())
}
