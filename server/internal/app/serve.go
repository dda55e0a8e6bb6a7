package app

import (
	"context"
	"errors"
	"net"
	"net/http"
	"time"

	"golang.org/x/sync/errgroup"

	"tongzhuo/server/internal/chinese"
)

const (
	readHeaderTimeout = 10 * time.Second
	// readTimeout lets a 12 MiB recording arrive over a slow connection.
	readTimeout = 3 * time.Minute
	// writeTimeout covers an upload followed by a model's reply.
	writeTimeout    = 6 * time.Minute
	idleTimeout     = 2 * time.Minute
	shutdownTimeout = 20 * time.Second
)

// Serve runs the workers and serves a.Handler on listener. When ctx ends, it lets the requests
// in progress finish and returns.
func (a *App) Serve(ctx context.Context, listener net.Listener) error {
	chinese.Preload()
	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error { return a.RunWorkers(ctx) })
	group.Go(func() error { return serveHTTP(ctx, listener, a.Handler) })
	return group.Wait()
}

func serveHTTP(ctx context.Context, listener net.Listener, handler http.Handler) error {
	server := &http.Server{
		Handler:           handler,
		ReadHeaderTimeout: readHeaderTimeout,
		ReadTimeout:       readTimeout,
		WriteTimeout:      writeTimeout,
		IdleTimeout:       idleTimeout,
	}
	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error {
		if err := server.Serve(listener); !errors.Is(err, http.ErrServerClosed) {
			return err
		}
		return nil
	})
	group.Go(func() error {
		<-ctx.Done()
		shutdownCtx, cancel := context.WithTimeout(context.WithoutCancel(ctx), shutdownTimeout)
		defer cancel()
		return server.Shutdown(shutdownCtx)
	})
	return group.Wait()
}

// RunWorkers runs the background work until ctx ends.
func (a *App) RunWorkers(ctx context.Context) error {
	group, ctx := errgroup.WithContext(ctx)
	for _, runWorker := range a.workers {
		group.Go(func() error { return runWorker(ctx) })
	}
	return group.Wait()
}
