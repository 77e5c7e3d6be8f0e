// Package ratelimit counts requests in Redis, so that a limit holds across API processes.
package ratelimit

import (
	"context"
	"crypto/sha256"
	"fmt"
	"time"

	"github.com/go-redis/redis_rate/v10"
	"github.com/redis/go-redis/v9"

	"mongkon/server/internal/apperror"
)

// Rule allows a burst of Count requests per subject, and Count more in every Period.
type Rule struct {
	Name   string
	Count  int
	Period time.Duration
}

// The rules. A whole gym shares one address, so the strict ones apply to an account.
var (
	AuthenticationsPerAddress = Rule{Name: "authentication", Count: 600, Period: 10 * time.Minute}
	FailedLoginsPerEmail      = Rule{Name: "login", Count: 10, Period: 10 * time.Minute}
	PasswordResetsPerEmail    = Rule{Name: "password_reset", Count: 5, Period: time.Hour}
	SubmissionsPerUser        = Rule{Name: "submission", Count: 240, Period: time.Hour}
)

// Limiter applies rules.
type Limiter struct {
	limiter   *redis_rate.Limiter
	namespace string
}

// NewLimiter returns a limiter whose keys contain namespace.
func NewLimiter(client *redis.Client, namespace string) *Limiter {
	return &Limiter{limiter: redis_rate.NewLimiter(client), namespace: namespace}
}

// CountRequest returns apperror.ErrRateLimited when subject has exceeded rule.
func (l *Limiter) CountRequest(ctx context.Context, rule Rule, subject string) error {
	limit := redis_rate.Limit{Rate: rule.Count, Burst: rule.Count, Period: rule.Period}
	result, err := l.limiter.Allow(ctx, l.buildKey(rule, subject), limit)
	if err != nil {
		return fmt.Errorf("%w: count request: %w", apperror.ErrUnavailable, err)
	}
	if result.Allowed == 0 {
		return fmt.Errorf("%w: rule=%s retryAfter=%s", apperror.ErrRateLimited, rule.Name, result.RetryAfter.Round(time.Second))
	}
	return nil
}

// ResetCount discards the requests that subject has made under rule.
func (l *Limiter) ResetCount(ctx context.Context, rule Rule, subject string) error {
	if err := l.limiter.Reset(ctx, l.buildKey(rule, subject)); err != nil {
		return fmt.Errorf("%w: reset request count: %w", apperror.ErrUnavailable, err)
	}
	return nil
}

// buildKey hashes subject, which can be an e-mail or network address.
func (l *Limiter) buildKey(rule Rule, subject string) string {
	return fmt.Sprintf("%s:%s:%x", l.namespace, rule.Name, sha256.Sum256([]byte(subject)))
}
