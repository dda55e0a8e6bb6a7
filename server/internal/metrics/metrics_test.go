package metrics_test

import (
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/stretchr/testify/assert"

	"tongzhuo/server/internal/contract"
	"tongzhuo/server/test/testapp"
)

func scrapeMetrics(app *testapp.App) string {
	recorder := httptest.NewRecorder()
	app.Services.Metrics.NewHandler().ServeHTTP(recorder, httptest.NewRequest("GET", "/metrics", nil))
	return recorder.Body.String()
}

func TestRequestsAreCountedByRoutePattern(t *testing.T) {
	app := testapp.Start(t)

	app.Handler.ServeHTTP(httptest.NewRecorder(), httptest.NewRequest("GET", "/classes/some-id", nil))

	assert.Contains(t, scrapeMetrics(app), `tongzhuo_request_duration_seconds_count{method="GET",route="/classes/:id",status="401"} 1`)
}

func TestUnmatchedRequestCreatesNoLabelValue(t *testing.T) {
	app := testapp.Start(t)

	app.Handler.ServeHTTP(httptest.NewRecorder(), httptest.NewRequest("INVENTED", "/INVENTED", nil))

	assert.NotContains(t, scrapeMetrics(app), "INVENTED")
}

func TestBacklogCountsOnlyHandedInAnswers(t *testing.T) {
	app := testapp.Start(t)
	response := contract.AnswerResponse{Text: testapp.CompositionText}
	app.CreateHomework(testapp.BuildComposition()).HandIn(response)
	started := app.CreateHomework(testapp.BuildComposition())
	started.Student.SendAnswer(started.Student.StartSubmission(started.Assignment.ID).ID, started.ExerciseIds[0], response).RequireSuccess()

	assert.Contains(t, scrapeMetrics(app), "\ntongzhuo_marking_backlog_answers 1\n")
}

func TestPublicListenerServesNoMetrics(t *testing.T) {
	testapp.Start(t).NewAnonymous().Send("GET", "/metrics", nil).RequireError(http.StatusNotFound, "not_found")
}
