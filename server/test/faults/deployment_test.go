// Package faults_test breaks a deployment under load. Each test starts its own PostgreSQL, Redis
// and server processes.
package faults_test

import (
	"context"
	"encoding/json"
	"os"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/crypto/bcrypt"
	"golang.org/x/sync/errgroup"
	"gorm.io/gorm"

	"tongzhuo/server/internal/database"
	"tongzhuo/server/internal/marking"
	"tongzhuo/server/test/fakeprovider"
	"tongzhuo/server/test/school"
	"tongzhuo/server/test/serverprocess"
)

const (
	studentCount = 12
	// testTimeout ends only a test that has failed.
	testTimeout = 3 * time.Minute
)

func TestMain(m *testing.M) {
	serverprocess.RunIfChild()
	os.Exit(m.Run())
}

type deployment struct {
	t           *testing.T
	postgres    *postgresServer
	redis       *redisServer
	provider    *fakeprovider.Provider
	db          *gorm.DB
	environment map[string]string
	tokens      []string

	mutex        sync.Mutex
	servers      []*serverprocess.Process
	requestCount int
}

// prepareDeployment starts everything but the server. The database is empty.
func prepareDeployment(t *testing.T) *deployment {
	t.Parallel()
	d := &deployment{t: t, postgres: startPostgres(t), redis: startRedis(t), provider: fakeprovider.Start(t)}
	d.provider.SetReplyFunc(marking.PromptComposition, acceptEverySentence)
	d.environment = map[string]string{
		"DATABASE_URL": d.postgres.url, "REDIS_URL": d.redis.url, "SECRET_KEY": uuid.NewString(), "FILE_DIRECTORY": t.TempDir(),
		"AI_CHAT_BASE_URL": d.provider.Config().Chat.BaseURL, "AI_CHAT_MODEL": "fake",
		"MARKING_RETRY_DELAY": "1ms", "MARKING_RECOVERY_INTERVAL": "250ms",
	}
	var err error
	d.db, err = database.Open(d.postgres.url, 2, time.Now)
	require.NoError(t, err)
	pool, err := d.db.DB()
	require.NoError(t, err)
	// A kept connection would not survive a restart of PostgreSQL.
	pool.SetMaxIdleConns(0)
	return d
}

// start starts instanceCount servers at once, which migrate the database, and then adds a school.
func (d *deployment) start(instanceCount int) *deployment {
	d.servers = make([]*serverprocess.Process, instanceCount)
	d.t.Cleanup(d.stopServers)
	var starting errgroup.Group
	for index := range instanceCount {
		starting.Go(func() error { return d.startServer(index) })
	}
	require.NoError(d.t, starting.Wait())
	require.NoError(d.t, school.Populate(d.t.Context(), d.db, school.Size{StudentCount: studentCount, PasswordCost: bcrypt.MinCost}))
	var err error
	d.tokens, err = school.CreateTokens(d.t.Context(), d.db, d.environment["SECRET_KEY"])
	require.NoError(d.t, err)
	return d
}

func (d *deployment) startServer(index int) error {
	server, err := serverprocess.Start(d.environment)
	if err == nil {
		d.mutex.Lock()
		defer d.mutex.Unlock()
		d.servers[index] = server
	}
	return err
}

// stopServers expects exit status 0, which a data race in the server would also change.
func (d *deployment) stopServers() {
	for _, server := range d.servers {
		if server != nil && (!assert.NoError(d.t, server.Stop()) || d.t.Failed()) {
			d.t.Log(server.ReadProblems())
		}
	}
}

// getNextURL balances the requests over the servers in turn.
func (d *deployment) getNextURL() string {
	d.mutex.Lock()
	defer d.mutex.Unlock()
	d.requestCount++
	return d.servers[d.requestCount%len(d.servers)].URL
}

// runDeadline has every student do the homework, and calls injectFault when three quarters of the
// answers are saved. It requires a result for each student and no lost answer.
func (d *deployment) runDeadline(injectFault func() error) {
	ctx, cancel := context.WithTimeout(d.t.Context(), testTimeout)
	defer cancel()
	var answerCount atomic.Int64
	deadline := &school.Deadline{
		Tokens: d.tokens, GetURL: d.getNextURL, ArrivalPeriod: time.Second, AnswerInterval: 10 * time.Millisecond, ShouldRetry: injectFault != nil,
		AfterAnswer: func() {
			if injectFault != nil && answerCount.Add(1) == studentCount*school.ExerciseCount*3/4 {
				assert.NoError(d.t, injectFault())
			}
		},
	}

	outcome := deadline.Run(ctx)

	require.Empty(d.t, outcome.Failures)
	require.Len(d.t, outcome.AnswerIDs, studentCount*school.ExerciseCount)
	lostCount, err := outcome.CountLostAnswers(d.db)
	require.NoError(d.t, err)
	require.Zero(d.t, lostCount)
}

// expireLeases stands in for the 30 s after which the answers of a lost worker are taken over.
func (d *deployment) expireLeases() error {
	return d.db.Exec("UPDATE marking_leases SET expires_at = now()").Error
}

func (d *deployment) assertSubmissionStates(expectedState string) {
	var states []string
	require.NoError(d.t, d.db.Table("submissions").Distinct().Pluck("state", &states).Error)
	assert.Equal(d.t, []string{expectedState}, states)
}

func (d *deployment) sendRequest(request school.Request) error {
	client := school.NewClient(d.tokens[0], d.getNextURL, &school.Latencies{})
	defer client.Close()
	return client.Send(d.t.Context(), request, nil)
}

func acceptEverySentence(request fakeprovider.Request) any {
	var input struct{ Sentences []map[string]any }
	_ = json.Unmarshal(request.Input, &input) // A malformed input yields a reply that the server refuses.
	for _, sentence := range input.Sentences {
		sentence["category"] = "correct"
	}
	return map[string]any{"sentences": input.Sentences, "overall": 84, "headline": "Clear", "comment": "Keep going."}
}
