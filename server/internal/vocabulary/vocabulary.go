// Package vocabulary serves the dictionary, stroke order and each user's word book.
package vocabulary

import (
	"time"

	"golang.org/x/sync/singleflight"
	"gorm.io/gorm"

	"tongzhuo/server/internal/ai"
	"tongzhuo/server/internal/ratelimit"
)

// Service holds the operations that need the database or the AI provider.
type Service struct {
	db       *gorm.DB
	provider *ai.Client
	limiter  *ratelimit.Limiter
	now      func() time.Time
	// translations makes a class that taps one word together cost one AI request.
	translations singleflight.Group
}

// NewService returns a Service that reads the time from now.
func NewService(db *gorm.DB, provider *ai.Client, limiter *ratelimit.Limiter, now func() time.Time) *Service {
	return &Service{db: db, provider: provider, limiter: limiter, now: now}
}
