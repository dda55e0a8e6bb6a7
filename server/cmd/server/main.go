// Command server runs the Tongzhuo API and its background workers. It applies pending migrations
// at start and reads its settings from the environment.
package main

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"os"
	"os/signal"
	"syscall"
	"time"

	"github.com/caarlos0/env/v11"

	"tongzhuo/server/internal/app"
	"tongzhuo/server/internal/config"
)

func main() {
	logger := slog.New(slog.NewJSONHandler(os.Stderr, nil))
	if err := runServer(logger); err != nil {
		logger.Error("server stopped", "error", err)
		os.Exit(1)
	}
}

func runServer(logger *slog.Logger) (err error) {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()
	settings, err := config.Parse(env.ToMap(os.Environ()))
	if err != nil {
		return err
	}
	application, err := app.New(ctx, app.Options{Config: settings, Logger: logger, Now: time.Now})
	if err != nil {
		return err
	}
	defer func() { err = errors.Join(err, application.Close()) }()
	listener, err := net.Listen("tcp", fmt.Sprintf(":%d", settings.Port))
	if err != nil {
		return fmt.Errorf("listen on PORT: %w", err)
	}
	logger.Info("listening", "address", listener.Addr().String())
	return application.Serve(ctx, listener)
}
