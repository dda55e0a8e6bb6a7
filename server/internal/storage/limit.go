package storage

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tongzhuo/server/internal/apperror"
)

const limitPeriod = 24 * time.Hour

// Limits bounds what one account may store in any 24 hours. The defaults hold the largest
// assignment, 100 recordings of 120 s, twice over.
type Limits struct {
	MegabyteCount int64 `env:"UPLOAD_DAILY_MEGABYTES" envDefault:"1000"`
	FileCount     int64 `env:"UPLOAD_DAILY_FILES" envDefault:"3000"`
}

// requireWithinLimits runs after a file's row is inserted. It counts in PostgreSQL, so the limits
// hold while Redis is unreachable. The refusal is rate_limited, on which the app keeps queued work.
func (s *Store) requireWithinLimits(tx *gorm.DB, ownerID uuid.UUID) error {
	var usage struct {
		FileCount, ByteCount int64
		OldestCreatedAt      time.Time
	}
	err := tx.Raw(`SELECT count(*) AS file_count, sum(size_bytes) AS byte_count, min(created_at) AS oldest_created_at
		FROM files WHERE owner_id = ? AND created_at > ?`, ownerID, s.now().Add(-limitPeriod)).Find(&usage).Error
	if err != nil {
		return err
	}
	if usage.FileCount <= s.limits.FileCount && usage.ByteCount <= s.limits.MegabyteCount*1e6 {
		return nil
	}
	return &apperror.Error{
		Kind:    apperror.KindRateLimited,
		Code:    "rate_limited",
		Message: fmt.Sprintf("an account may store %d files and %d MB in 24 hours", s.limits.FileCount, s.limits.MegabyteCount),
		RetryAt: usage.OldestCreatedAt.Add(limitPeriod),
	}
}
