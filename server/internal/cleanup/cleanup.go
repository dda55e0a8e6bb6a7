// Package cleanup deletes expired sessions and reset codes, and the classes and uploads that nothing refers to.
package cleanup

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"time"

	"gorm.io/gorm"

	"tongzhuo/server/internal/classroom"
	"tongzhuo/server/internal/storage"
)

const (
	// firstRunDelay keeps the table scans away from the reconnections that follow a start.
	firstRunDelay = 10 * time.Minute
	runInterval   = 24 * time.Hour
)

// Cleaner may run on several instances at once.
type Cleaner struct {
	DB     *gorm.DB
	Files  *storage.Store
	Logger *slog.Logger
	Now    func() time.Time
}

// Run cleans up once a day until ctx ends. A failed run is logged, and the next one repeats its work.
func (c *Cleaner) Run(ctx context.Context) error {
	for delay := firstRunDelay; ; delay = runInterval {
		select {
		case <-ctx.Done():
			return nil
		case <-time.After(delay):
		}
		if err := c.RunOnce(ctx); err != nil && ctx.Err() == nil {
			c.Logger.ErrorContext(ctx, "clean up", "error", err)
		}
	}
}

// RunOnce runs every step, also after one has failed.
func (c *Cleaner) RunOnce(ctx context.Context) error {
	return errors.Join(
		c.deleteExpiredRows(ctx, "sessions"),
		c.deleteExpiredRows(ctx, "password_resets"),
		// Two last students who leave together each see the other as a member.
		classroom.DeleteAbandoned(c.DB.WithContext(ctx)),
		c.deleteOrphanedFiles(ctx),
		c.Files.RemovePartialFiles(c.Now().Add(-runInterval)))
}

func (c *Cleaner) deleteExpiredRows(ctx context.Context, table string) error {
	if err := c.DB.WithContext(ctx).Table(table).Where("expires_at < ?", c.Now()).Delete(nil).Error; err != nil {
		return fmt.Errorf("delete expired %s: %w", table, err)
	}
	return nil
}
