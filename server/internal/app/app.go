// Package app wires the server together for the production binary, the dev entry and the tests.
package app

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net/http"
	"slices"
	"time"
	_ "time/tzdata" // Students' time zones must resolve on a system without a zone database.

	"github.com/redis/go-redis/v9"
	"gorm.io/gorm"

	"tongzhuo/server/internal/ai"
	"tongzhuo/server/internal/aiquota"
	"tongzhuo/server/internal/api"
	"tongzhuo/server/internal/config"
	"tongzhuo/server/internal/database"
	"tongzhuo/server/internal/events"
	"tongzhuo/server/internal/mail"
)

// Options holds the configuration and the parts that the dev entry and the tests hand in.
type Options struct {
	Config config.Config
	Logger *slog.Logger
	Now    func() time.Time
	// PasswordCost is bcrypt's cost; 0 means its default.
	PasswordCost int
	// IsSampleAI tells the app to label AI replies as samples.
	IsSampleAI bool
	// MailSender delivers mail when SMTP_HOST is not set.
	MailSender mail.Sender
}

// App is a wired server.
type App struct {
	DB       *gorm.DB
	Redis    *redis.Client
	Events   *events.Bus
	AI       *ai.Client
	AIQuota  *aiquota.Quota
	Services *api.Server
	Handler  http.Handler

	// workers run in the background until their context ends.
	workers []func(ctx context.Context) error
	closers []func() error
}

// New connects to PostgreSQL and Redis, applies the migrations and builds every service.
func New(ctx context.Context, options Options) (*App, error) {
	app := &App{}
	if err := app.build(ctx, options); err != nil {
		return nil, errors.Join(err, app.Close())
	}
	return app, nil
}

func (a *App) build(ctx context.Context, options Options) error {
	var err error
	if a.AI, err = ai.NewClient(options.Config.AI); err != nil {
		return err
	}
	if err := a.connectDatabase(ctx, options); err != nil {
		return err
	}
	if err := a.connectRedis(ctx, options); err != nil {
		return err
	}
	if err := a.buildServices(options); err != nil {
		return err
	}
	a.Handler, err = api.NewRouter(a.Services, api.RouterOptions{
		TrustedProxies: options.Config.TrustedProxies, CORSOrigins: options.Config.CORSOrigins,
	})
	return err
}

func (a *App) connectDatabase(ctx context.Context, options Options) error {
	db, err := database.Open(options.Config.DatabaseURL, options.Config.DatabasePoolSize, options.Now)
	if err != nil {
		return fmt.Errorf("connect to PostgreSQL at DATABASE_URL: %w", err)
	}
	pool, err := db.DB()
	if err != nil {
		return err
	}
	a.DB, a.closers = db, append(a.closers, pool.Close)
	return database.Migrate(ctx, pool)
}

func (a *App) connectRedis(ctx context.Context, options Options) error {
	redisOptions, err := redis.ParseURL(options.Config.RedisURL)
	if err != nil {
		// The parser's error repeats the URL, which can hold a password.
		return errors.New("REDIS_URL must have the form redis://[user:password@]host:port[/database]")
	}
	a.Redis = redis.NewClient(redisOptions)
	a.closers = append(a.closers, a.Redis.Close)
	if a.Events, err = events.Open(ctx, a.Redis, options.Config.RedisPrefix, options.Logger); err != nil {
		return fmt.Errorf("connect to Redis at REDIS_URL: %w", err)
	}
	a.closers = append(a.closers, a.Events.Close)
	return nil
}

// Close releases the connections. Call it after Serve or RunWorkers has returned.
func (a *App) Close() error {
	var failures []error
	for _, closeResource := range slices.Backward(a.closers) {
		failures = append(failures, closeResource())
	}
	return errors.Join(failures...)
}
