package marking_test

import (
	"net"
	"os/exec"
	"strconv"
	"testing"

	"github.com/google/uuid"
	"github.com/hibiken/asynq"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tongzhuo/server/internal/contract"
	"tongzhuo/server/test/fakeprovider"
	"tongzhuo/server/test/testapp"
)

// startPrivateRedis returns the URL of a Redis that the test may empty.
func startPrivateRedis(t *testing.T) string {
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	address := listener.Addr().(*net.TCPAddr)
	require.NoError(t, listener.Close())

	server := exec.CommandContext(t.Context(), "redis-server",
		"--bind", "127.0.0.1", "--port", strconv.Itoa(address.Port), "--save", "", "--dir", t.TempDir())
	// The cleanup below stops it, after the app has closed its connections.
	server.Cancel = nil
	require.NoError(t, server.Start())
	t.Cleanup(func() {
		_ = server.Process.Kill()
		_ = server.Wait()
	})
	waitUntil(t, "redis-server listens", func() bool {
		connection, err := net.Dial("tcp", address.String())
		return err == nil && connection.Close() == nil
	})
	return "redis://" + address.String()
}

func countProcessedTasks(app *testapp.App) int {
	queue, err := asynq.NewInspectorFromRedisClient(app.Redis).GetQueueInfo(app.Config.RedisPrefix + ":marking")
	if err != nil {
		return 0
	}
	return queue.ProcessedTotal
}

// simulateCrash leaves the rows of a worker that died during an attempt, once its lease has expired.
func simulateCrash(t *testing.T, app *testapp.App, answerID uuid.UUID, attempt int) {
	require.NoError(t, app.DB.Exec("UPDATE answers SET attempt_count = ? WHERE id = ?", attempt, answerID).Error)
	require.NoError(t, app.DB.Exec("INSERT INTO marking_leases VALUES (?, ?, now())", answerID, uuid.New()).Error)
}

func TestTaskDeliveredTwiceMakesOneProviderRequest(t *testing.T) {
	t.Parallel()
	app := startApp(t, nil)
	releaseReplies := holdCompositionReplies(t, app)
	homework, handedIn := handInComposition(app)

	// Recovery queues the answer a second time as the workers start.
	app.StartWorkers()
	waitUntil(t, "the duplicate task has run", func() bool { return countProcessedTasks(app) == 1 })
	releaseReplies()

	waitForState(t, homework.Student, handedIn.Submission.ID, contract.SubmissionStateMarked)
	assert.Equal(t, 1, countCompositionRequests(app))
}

func TestAnswerOfStoppedWorkerKeepsItsThreeAttempts(t *testing.T) {
	t.Parallel()
	app := startApp(t, nil)
	app.Provider.Fail(1, fakeprovider.Stalled)
	app.Provider.Fail(2, fakeprovider.Overloaded)
	stopWorkers := app.StartWorkers()
	homework, handedIn := handInComposition(app)
	waitForCompositionRequests(t, app, 1)

	stopWorkers()
	app.StartWorkers()

	waitForState(t, homework.Student, handedIn.Submission.ID, contract.SubmissionStateMarked)
	assert.Equal(t, 4, countCompositionRequests(app))
}

func TestAnswerOfCrashedWorkerIsMarked(t *testing.T) {
	t.Parallel()
	app := startApp(t, nil)
	homework, handedIn := handInComposition(app)
	simulateCrash(t, app, handedIn.Answers[0].ID, 1)

	app.StartWorkers()

	waitForState(t, homework.Student, handedIn.Submission.ID, contract.SubmissionStateMarked)
}

func TestCrashOnLastAttemptFailsTheSubmission(t *testing.T) {
	t.Parallel()
	app := startApp(t, nil)
	homework, handedIn := handInComposition(app)
	simulateCrash(t, app, handedIn.Answers[0].ID, 3)

	app.StartWorkers()

	waitForState(t, homework.Student, handedIn.Submission.ID, contract.SubmissionStateFailed)
	assert.Zero(t, countCompositionRequests(app))
}

func TestEmptiedRedisLosesNeitherRunningNorQueuedAnswers(t *testing.T) {
	t.Parallel()
	app := startApp(t, map[string]string{
		"REDIS_URL": startPrivateRedis(t), "MARKING_CONCURRENCY": "1", "MARKING_RECOVERY_INTERVAL": "100ms",
	})
	releaseReplies := holdCompositionReplies(t, app)
	app.StartWorkers()
	homework := app.CreateHomework(testapp.BuildComposition(), testapp.BuildComposition())
	id := homework.HandIn(compositionResponse, compositionResponse).Submission.ID
	waitForCompositionRequests(t, app, 1)

	require.NoError(t, app.Redis.FlushAll(t.Context()).Err())
	releaseReplies()

	waitForState(t, homework.Student, id, contract.SubmissionStateMarked)
	assert.Equal(t, 2, countCompositionRequests(app))
}

func TestRecoveryLeavesAnswersThatAreNotHandedIn(t *testing.T) {
	t.Parallel()
	app := startApp(t, nil)
	unfinished := app.CreateHomework(testapp.BuildComposition())
	attempt := unfinished.Student.StartSubmission(unfinished.Assignment.ID)
	unfinished.Student.SendAnswer(attempt.ID, unfinished.ExerciseIds[0], compositionResponse).RequireSuccess()
	handInComposition(app)

	app.StartWorkers()

	waitUntil(t, "the submitted answer's tasks have run", func() bool { return countProcessedTasks(app) >= 1 })
	waitForCompositionRequests(t, app, 1)
	assert.Equal(t, contract.AnswerStatePending, unfinished.Student.GetSubmission(attempt.ID).Answers[0].State)
	assert.Equal(t, 1, countCompositionRequests(app))
}
