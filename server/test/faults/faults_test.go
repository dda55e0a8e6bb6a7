package faults_test

import (
	"errors"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tongzhuo/server/internal/marking"
	"tongzhuo/server/test/fakeprovider"
	"tongzhuo/server/test/school"
)

func TestKilledServerLosesNoWork(t *testing.T) {
	d := prepareDeployment(t).start(1)

	d.runDeadline(func() error {
		d.servers[0].Kill()
		return errors.Join(d.expireLeases(), d.startServer(0))
	})

	d.assertSubmissionStates("marked")
}

func TestCrashedPostgreSQLLosesNoWork(t *testing.T) {
	d := prepareDeployment(t).start(1)

	d.runDeadline(func() error { return errors.Join(d.postgres.crash(), d.postgres.start(), d.expireLeases()) })

	d.assertSubmissionStates("marked")
}

func TestEmptiedRedisLosesNoWork(t *testing.T) {
	d := prepareDeployment(t).start(1)

	d.runDeadline(d.redis.restartEmpty)

	d.assertSubmissionStates("marked")
}

func TestStalledProviderFailsMarkingAndLosesNoAnswer(t *testing.T) {
	d := prepareDeployment(t)
	d.environment["AI_TIMEOUT"] = "200ms"
	d.provider.Fail(3*studentCount, fakeprovider.Stalled)

	d.start(1).runDeadline(nil)

	d.assertSubmissionStates("failed")
}

func TestTwoInstancesMigrateOnceAndMarkEachAnswerOnce(t *testing.T) {
	d := prepareDeployment(t).start(2)

	d.runDeadline(nil)

	d.assertSubmissionStates("marked")
	assert.Len(t, d.provider.RequestsFor(marking.PromptComposition), studentCount)
	var repeatedVersions []int
	require.NoError(t, d.db.Table("goose_db_version").Group("version_id").Having("count(*) > 1").Pluck("version_id", &repeatedVersions).Error)
	assert.Empty(t, repeatedVersions)
}

func TestServerIsAliveButUnavailableWithoutPostgreSQL(t *testing.T) {
	d := prepareDeployment(t).start(1)
	get := func(path string) error { return d.sendRequest(school.Request{Method: "GET", Path: path}) }
	require.NoError(t, get("/ready"))

	require.NoError(t, d.postgres.crash())

	assert.NoError(t, get("/health"))
	assert.ErrorContains(t, get("/assignments"), `"code":"unavailable"`)
	assert.ErrorContains(t, get("/ready"), `"code":"unavailable"`)
	require.NoError(t, d.postgres.start())
	assert.Eventually(t, func() bool { return get("/ready") == nil }, testTimeout, 10*time.Millisecond)
}
