package app

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"os"
	"os/signal"
	"runtime/debug"
	"syscall"
	"time"

	"github.com/caarlos0/env/v11"

	"tongzhuo/server/internal/config"
)

// defaultGCPercent halves the headroom that Go keeps above the live heap, most of which is the
// dictionary and idle connections.
const defaultGCPercent = 50

// RunProcess runs the production server, configured by the environment, until SIGINT or SIGTERM.
// It returns the exit status.
func RunProcess() int {
	if os.Getenv("GOGC") == "" {
		debug.SetGCPercent(defaultGCPercent)
	}
	logger := slog.New(slog.NewJSONHandler(os.Stderr, nil))
	if err := runServer(logger); err != nil {
		logger.Error("server stopped", "error", err)
		return 1
	}
	return 0
}

func runServer(logger *slog.Logger) (err error) {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()
	settings, err := config.Parse(env.ToMap(os.Environ()))
	if err != nil {
		return err
	}
	application, err := New(ctx, Options{Config: settings, Logger: logger, Now: time.Now})
	if err != nil {
		return err
	}
	defer func() { err = errors.Join(err, application.Close()) }()
	listener, err := net.Listen("tcp", net.JoinHostPort(settings.ListenHost, fmt.Sprint(settings.Port)))
	if err != nil {
		return fmt.Errorf("listen on LISTEN_HOST and PORT: %w", err)
	}
	logger.Info("listening", "address", listener.Addr().String())
	return application.Serve(ctx, listener)
}
