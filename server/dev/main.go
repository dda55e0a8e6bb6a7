// Command dev runs the server for development. It needs no configuration: it creates and seeds
// its database, and hands in sample AI replies unless a provider is configured.
package main

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"maps"
	"net"
	"net/http"
	"os"
	"os/signal"
	"strings"
	"syscall"
	"time"

	"github.com/caarlos0/env/v11"

	"tongzhuo/server/dev/consolemail"
	"tongzhuo/server/dev/sampleprovider"
	"tongzhuo/server/dev/scratchdb"
	"tongzhuo/server/dev/seed"
	"tongzhuo/server/internal/app"
	"tongzhuo/server/internal/config"
)

const providerPath = "/dev/provider"

var defaultEnvironment = map[string]string{
	"DATABASE_URL":   "postgres://localhost:5432/tongzhuo_dev",
	"REDIS_URL":      "redis://localhost:6379",
	"SECRET_KEY":     "development-secret-that-protects-nothing",
	"FILE_DIRECTORY": ".data/files",
	"CORS_ORIGINS":   "*",
}

func main() {
	if err := runDevServer(); err != nil {
		fmt.Fprintln(os.Stderr, strings.Join(strings.Fields(err.Error()), " "))
		os.Exit(1)
	}
}

func runDevServer() (err error) {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()
	options, err := prepareOptions(ctx)
	if err != nil {
		return err
	}
	mailSender := &consolemail.Sender{}
	options.MailSender = mailSender
	application, err := app.New(ctx, options)
	if err != nil {
		return err
	}
	defer func() { err = errors.Join(err, application.Close()) }()
	if err := seed.PopulateIfEmpty(ctx, options); err != nil {
		return fmt.Errorf("seed the database: %w", err)
	}

	mux := http.NewServeMux()
	mux.Handle(providerPath+"/", http.StripPrefix(providerPath, sampleprovider.New()))
	mux.Handle(consolemail.Route, mailSender)
	mux.Handle("/", application.Handler)
	application.Handler = mux
	// Every interface, so that a phone on the same network reaches it.
	listener, err := net.Listen("tcp", fmt.Sprintf(":%d", options.Config.Port))
	if err != nil {
		return fmt.Errorf("listen on PORT: %w", err)
	}
	fmt.Printf("Tongzhuo API on http://localhost:%d\n%s", options.Config.Port, seed.DescribeLogins())
	return application.Serve(ctx, listener)
}

// prepareOptions reads the environment and creates the database that it names.
// RESET_DATABASE=true starts again from an empty one.
func prepareOptions(ctx context.Context) (app.Options, error) {
	environment := maps.Clone(defaultEnvironment)
	maps.Copy(environment, env.ToMap(os.Environ()))
	databaseName, err := scratchdb.Ensure(ctx, environment["DATABASE_URL"], environment["RESET_DATABASE"] == "true")
	if err != nil {
		return app.Options{}, err
	}
	if environment["REDIS_PREFIX"] == "" {
		environment["REDIS_PREFIX"] = databaseName
	}
	settings, err := config.Parse(environment)
	if err != nil {
		return app.Options{}, err
	}
	options := app.Options{
		Config:     settings,
		Logger:     slog.New(slog.NewTextHandler(os.Stderr, &slog.HandlerOptions{Level: slog.LevelWarn})),
		Now:        time.Now,
		IsSampleAI: !settings.AI.Chat.IsConfigured(),
	}
	if options.IsSampleAI {
		options.Config.AI = sampleprovider.BuildConfig(fmt.Sprintf("http://127.0.0.1:%d%s", settings.Port, providerPath))
	}
	return options, nil
}
