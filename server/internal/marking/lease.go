package marking

import (
	"context"
	"fmt"
	"sync"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

const (
	// leaseDuration is the longest that the answer of a crashed worker stays held.
	leaseDuration      = 30 * time.Second
	leaseRenewInterval = 10 * time.Second
)

// lease is one worker's exclusive hold on an answer.
type lease struct {
	// release stops the renewal and frees the answer. It may be called more than once.
	release func()
}

// selectHandedInPending selects the pending answers of submissions that have been handed in.
func selectHandedInPending(db *gorm.DB) *gorm.DB {
	return db.Table("answers").
		Joins("JOIN submissions ON submissions.id = answers.submission_id").
		Where("answers.state = 'pending' AND submissions.submitted_at IS NOT NULL")
}

// listUnleasedAnswers returns up to limit answers that wait for a worker, oldest first.
func listUnleasedAnswers(db *gorm.DB, limit int) ([]uuid.UUID, error) {
	var answerIDs []uuid.UUID
	err := selectHandedInPending(db).
		Where("NOT EXISTS (SELECT FROM marking_leases WHERE answer_id = answers.id AND expires_at > now())").
		Order("submissions.submitted_at").Limit(limit).Pluck("answers.id", &answerIDs).Error
	return answerIDs, err
}

// acquireLease returns nil when the answer needs no marking or another worker holds it.
func acquireLease(ctx context.Context, db *gorm.DB, answerID uuid.UUID) (*lease, error) {
	leaseID := uuid.New()
	expiry := gorm.Expr("now() + make_interval(secs => ?)", leaseDuration.Seconds())
	result := db.WithContext(ctx).Exec(`
		INSERT INTO marking_leases (answer_id, lease_id, expires_at) ?
		ON CONFLICT (answer_id) DO UPDATE SET lease_id = excluded.lease_id, expires_at = excluded.expires_at
		WHERE marking_leases.expires_at <= now()`,
		selectHandedInPending(db).Select("answers.id, ?::uuid, ?", leaseID, expiry).Where("answers.id = ?", answerID))
	if result.Error != nil {
		return nil, fmt.Errorf("acquire lease: %w", result.Error)
	}
	if result.RowsAffected == 0 {
		return nil, nil
	}

	// A renewal or release that fails only lets the lease expire, and an answer is stored at most once.
	db = db.WithContext(context.WithoutCancel(ctx))
	released := make(chan struct{})
	go func() {
		for {
			select {
			case <-released:
				return
			case <-time.After(leaseRenewInterval):
				db.Exec("UPDATE marking_leases SET expires_at = ? WHERE answer_id = ? AND lease_id = ?", expiry, answerID, leaseID)
			}
		}
	}()
	return &lease{release: sync.OnceFunc(func() {
		close(released)
		db.Exec("DELETE FROM marking_leases WHERE answer_id = ? AND lease_id = ?", answerID, leaseID)
	})}, nil
}
