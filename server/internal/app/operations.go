package app

import (
	"context"
	"fmt"
	"net"

	"tongzhuo/server/internal/api"
	"tongzhuo/server/internal/cleanup"
	"tongzhuo/server/internal/metrics"
)

// addOperations adds readiness, metrics and the clean-up. It needs the Files of services.
func (a *App) addOperations(services *api.Server, options Options) error {
	pool, err := a.DB.DB()
	if err != nil {
		return err
	}
	services.PingDatabase = pool.PingContext
	services.Metrics = metrics.New(a.DB, pool, a.Redis)

	cleaner := &cleanup.Cleaner{DB: a.DB, Files: services.Files, Logger: options.Logger, Now: options.Now}
	a.workers = append(a.workers, cleaner.Run)
	if address := options.Config.MetricsAddress; address != "" {
		a.workers = append(a.workers, func(ctx context.Context) error {
			listener, err := net.Listen("tcp", address)
			if err != nil {
				return fmt.Errorf("listen on METRICS_ADDRESS: %w", err)
			}
			return serveHTTP(ctx, listener, services.Metrics.NewHandler())
		})
	}
	return nil
}
