package aiquota_test

import (
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tongzhuo/server/internal/ai"
	"tongzhuo/server/internal/aiquota"
	"tongzhuo/server/internal/apperror"
	"tongzhuo/server/internal/model"
	"tongzhuo/server/test/testapp"
)

func startApp(t *testing.T, studentLimit string) *testapp.App {
	t.Parallel()
	app := testapp.StartWith(t, testapp.Options{Environment: map[string]string{"AI_DAILY_QUOTA_STUDENT": studentLimit}})
	// Noon, so that no test runs across a reset.
	app.AdvanceClock(time.Until(time.Now().Truncate(24 * time.Hour).Add(36 * time.Hour)))
	return app
}

func runRequest(t *testing.T, app *testapp.App, client *testapp.Client, outcome error) error {
	user := &model.User{ID: client.ID, Role: client.Role}
	_, err := aiquota.Run(t.Context(), app.AIQuota, user, func() (string, error) { return "", outcome })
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
