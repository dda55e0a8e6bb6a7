// Package testapp starts the whole server for one test, on its own database, and calls it as the app does.
package testapp

import (
	"bytes"
	"context"
	"log/slog"
	"maps"
	"net/http/httptest"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/crypto/bcrypt"

	"tongzhuo/server/internal/app"
	"tongzhuo/server/internal/config"
	"tongzhuo/server/test/fakemail"
	"tongzhuo/server/test/fakeprovider"
	"tongzhuo/server/test/testdb"
)

// App is a running server with its stand-ins.
type App struct {
	*app.App
	URL      string
	Config   config.Config
	Provider *fakeprovider.Provider
	Mailbox  fakemail.Mailbox

	t           testing.TB
	server      *httptest.Server
	clockOffset atomic.Int64
	logs        logBuffer
}

// Options changes how Start builds the server.
type Options struct {
	// Environment overrides configuration variables.
	Environment map[string]string
	// HasWorkers starts the background workers. Without them, open answers stay pending.
	HasWorkers bool
}

// Start runs a server without background workers until the test ends.
func Start(t testing.TB) *App {
	t.Helper()
	return StartWith(t, Options{})
}

// StartWith runs a server until the test ends.
func StartWith(t testing.TB, options Options) *App {
	t.Helper()
	environment := map[string]string{
		"REDIS_URL":      testdb.GetRedisURL(),
		"REDIS_PREFIX":   "test-" + uuid.NewString(),
		"SECRET_KEY":     uuid.NewString(),
		"FILE_DIRECTORY": t.TempDir(),
		// Parallel tests share PostgreSQL's default limit of 100 connections.
		"DATABASE_POOL_SIZE": "4",
	}
	maps.Copy(environment, options.Environment)
	if environment["DATABASE_URL"] == "" {
		environment["DATABASE_URL"] = testdb.Create(t)
	}
	settings, err := config.Parse(environment)
	require.NoError(t, err)

	started := &App{t: t, Provider: fakeprovider.Start(t)}
	providerConfig := started.Provider.Config()
	providerConfig.Timeout = settings.AI.Timeout
	settings.AI = providerConfig
	started.Config = settings
	started.App, err = app.New(t.Context(), app.Options{
		Config: settings, Logger: slog.New(slog.NewTextHandler(&started.logs, nil)), Now: started.Now, PasswordCost: bcrypt.MinCost,
		MailSender: &started.Mailbox,
	})
	require.NoError(t, err)
	started.server = httptest.NewServer(started.Handler)
	started.URL = started.server.URL
	t.Cleanup(started.stop)
	if options.HasWorkers {
		started.StartWorkers()
	}
	return started
}

// StartSibling runs a second instance on the same database, Redis keys and secret.
func (a *App) StartSibling() *App {
	a.t.Helper()
	return StartWith(a.t, Options{Environment: map[string]string{
		"DATABASE_URL": a.Config.DatabaseURL, "REDIS_PREFIX": a.Config.RedisPrefix, "SECRET_KEY": a.Config.SecretKey,
	}})
}

// StartWorkers runs the background workers until the test ends or the returned function is called.
func (a *App) StartWorkers() (stopWorkers func()) {
	ctx, cancel := context.WithCancel(context.Background())
	var running sync.WaitGroup
	running.Go(func() { assert.NoError(a.t, a.RunWorkers(ctx)) })
	stopWorkers = func() {
		cancel()
		running.Wait()
	}
	a.t.Cleanup(stopWorkers)
	return stopWorkers
}

// Now is the server's clock.
func (a *App) Now() time.Time { return time.Now().Add(time.Duration(a.clockOffset.Load())) }

// AdvanceClock moves the server's clock forward.
func (a *App) AdvanceClock(duration time.Duration) { a.clockOffset.Add(int64(duration)) }

// ReadLogs returns what the server has logged.
func (a *App) ReadLogs() string { return a.logs.String() }

func (a *App) stop() {
	a.server.Close()
	ctx := context.Background()
	for key := range a.Redis.Scan(ctx, 0, "*"+a.Config.RedisPrefix+"*", 1000).Iterator().Vals(ctx) {
		a.Redis.Del(ctx, key)
	}
	assert.NoError(a.t, a.Close())
	if a.t.Failed() {
		a.t.Log(a.ReadLogs())
	}
}

type logBuffer struct {
	mutex  sync.Mutex
	buffer bytes.Buffer
}

func (b *logBuffer) Write(line []byte) (int, error) {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	return b.buffer.Write(line)
}

func (b *logBuffer) String() string {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	return b.buffer.String()
}
