// Package aiquota enforces each account's daily quota of the AI requests that a user waits for.
package aiquota

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"time"

	"gorm.io/gorm"

	"tongzhuo/server/internal/ai"
	"tongzhuo/server/internal/apperror"
	"tongzhuo/server/internal/model"
)

// quotaPeriod ends at midnight UTC; a period in the account's time zone could be restarted by changing it.
const quotaPeriod = 24 * time.Hour

// Config sets the number of requests per account and day.
type Config struct {
	StudentLimit int `env:"AI_DAILY_QUOTA_STUDENT" envDefault:"300"`
	TeacherLimit int `env:"AI_DAILY_QUOTA_TEACHER" envDefault:"600"`
}

// Quota counts requests in PostgreSQL, so the count holds across instances and survives Redis.
type Quota struct {
	db     *gorm.DB
	config Config
	now    func() time.Time
	logger *slog.Logger
}

// New returns a Quota that reads the time from now.
func New(db *gorm.DB, config Config, now func() time.Time, logger *slog.Logger) *Quota {
	return &Quota{db: db, config: config, now: now, logger: logger}
}

// Run counts one request of user and calls request. Past the quota it returns ai_quota_exceeded with
// the reset time. A request that never reached the provider, such as a silent recording, or that the
// provider did not answer, is not counted. request must call the provider with the context it is given.
func Run[T any](ctx context.Context, quota *Quota, user *model.User, request func(context.Context) (T, error)) (T, error) {
	var zero T
	resetsAt := quota.now().Truncate(quotaPeriod).Add(quotaPeriod).UTC()
	if err := quota.countRequest(ctx, user, resetsAt); err != nil {
		return zero, err
	}
	requestCtx, usage := ai.TrackUsage(ctx)
	result, err := request(requestCtx)
	if !usage.HasRequest() || errors.Is(err, ai.ErrUnavailable) {
		quota.refundRequest(ctx, user, resetsAt)
	}
	return result, err
}

func (q *Quota) countRequest(ctx context.Context, user *model.User, resetsAt time.Time) error {
	limit := q.config.StudentLimit
	if user.IsTeacher() {
		limit = q.config.TeacherLimit
	}
	result := q.db.WithContext(ctx).Exec(`
		INSERT INTO ai_quotas AS quota (user_id, request_count, resets_at)
		SELECT @user, 1, @resetsAt WHERE @limit > 0
		ON CONFLICT (user_id) DO UPDATE
		SET request_count = CASE WHEN quota.resets_at < excluded.resets_at THEN 1 ELSE quota.request_count + 1 END,
		    resets_at = GREATEST(quota.resets_at, excluded.resets_at)
		WHERE quota.resets_at < excluded.resets_at OR quota.request_count < @limit`,
		map[string]any{"user": user.ID, "resetsAt": resetsAt, "limit": limit})
	if result.Error != nil {
		return fmt.Errorf("count AI request: %w", result.Error)
	}
	if result.RowsAffected == 0 {
		return &apperror.Error{
			Kind:    apperror.KindRateLimited,
			Code:    "ai_quota_exceeded",
			Message: fmt.Sprintf("the daily quota of %d AI requests is used up until %s", limit, resetsAt.Format(time.RFC3339)),
			RetryAt: resetsAt,
		}
	}
	return nil
}

func (q *Quota) refundRequest(ctx context.Context, user *model.User, resetsAt time.Time) {
	err := q.db.WithContext(ctx).
		Exec(`UPDATE ai_quotas SET request_count = request_count - 1 WHERE user_id = ? AND resets_at = ?`, user.ID, resetsAt).Error
	if err != nil {
		q.logger.WarnContext(ctx, "refund AI request", "error", err)
	}
}
