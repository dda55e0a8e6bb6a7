// Package ratelimit counts attempts in Redis, so that a limit holds across instances.
package ratelimit

import (
	"context"
	"crypto/sha256"
	"fmt"
	"log/slog"
	"time"

	"github.com/go-redis/redis_rate/v10"
	"github.com/redis/go-redis/v9"

	"tongzhuo/server/internal/apperror"
)

// Rule allows Count attempts at once, and Count more in each Period.
type Rule struct {
	Name   string
	Count  int
	Period time.Duration
}

// Limiter applies rules. While Redis is unreachable it allows every attempt, so that a class can
// still sign in and hand in work.
type Limiter struct {
	limiter *redis_rate.Limiter
	prefix  string
	logger  *slog.Logger
}

// New returns a Limiter whose keys start with prefix.
func New(client *redis.Client, prefix string, logger *slog.Logger) *Limiter {
	return &Limiter{limiter: redis_rate.NewLimiter(client), prefix: prefix, logger: logger}
}

// CountAttempt records one attempt by subject and returns a rate_limited error past the rule's limit.
func (l *Limiter) CountAttempt(ctx context.Context, rule Rule, subject string) error {
	limit := redis_rate.Limit{Rate: rule.Count, Burst: rule.Count, Period: rule.Period}
	result, err := l.limiter.Allow(ctx, l.buildKey(rule, subject), limit)
	if err != nil {
		l.logger.WarnContext(ctx, "rate limit not checked", "rule", rule.Name, "error", err)
		return nil
	}
	if result.Allowed > 0 {
		return nil
	}
	return &apperror.Error{
		Kind:    apperror.KindRateLimited,
		Code:    "rate_limited",
		Message: fmt.Sprintf("more than %d %s attempts in %s", rule.Count, rule.Name, rule.Period),
		RetryAt: time.Now().Add(result.RetryAfter),
	}
}

// ResetAttempts forgets the attempts of subject.
func (l *Limiter) ResetAttempts(ctx context.Context, rule Rule, subject string) {
	if err := l.limiter.Reset(ctx, l.buildKey(rule, subject)); err != nil {
		l.logger.WarnContext(ctx, "rate limit not reset", "rule", rule.Name, "error", err)
	}
}

// buildKey hashes subject, which may be an e-mail or IP address.
func (l *Limiter) buildKey(rule Rule, subject string) string {
	return fmt.Sprintf("%s:%s:%x", l.prefix, rule.Name, sha256.Sum256([]byte(subject)))
}
