// Package account holds users, their credentials and their sessions.
package account

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"mongkon/server/internal/mail"
	"mongkon/server/internal/profile"
	"mongkon/server/internal/ratelimit"
)

// Queue schedules the work that a request does not wait for.
type Queue interface {
	// EnqueuePasswordReset schedules Service.SendResetCode.
	EnqueuePasswordReset(ctx context.Context, email string) error
	// EnqueueAccountRemoval schedules Service.RemoveAccount.
	EnqueueAccountRemoval(ctx context.Context, userID uuid.UUID) error
	EnqueueMail(ctx context.Context, message mail.Message) error
}

// Mailer sends an e-mail.
type Mailer interface {
	SendMessage(ctx context.Context, message mail.Message) error
}

// Limiter applies rate limits.
type Limiter interface {
	CountRequest(ctx context.Context, rule ratelimit.Rule, subject string) error
	ResetCount(ctx context.Context, rule ratelimit.Rule, subject string) error
}

// SubmissionDeleter removes the submissions and files of a user.
type SubmissionDeleter interface {
	DeleteUserSubmissions(ctx context.Context, userID uuid.UUID) error
}

// Service implements the account operations.
type Service struct {
	DB                *gorm.DB
	Queue             Queue
	Mailer            Mailer
	Limiter           Limiter
	Submissions       SubmissionDeleter
	IdentityProviders []*IdentityProvider
	Logger            *slog.Logger
	// TokenKey signs session tokens, and ResetCodeKey hashes password reset codes.
	TokenKey, ResetCodeKey []byte
}

// user has a PasswordHash or a social identity, never both. LockedAt is set from the request for deletion.
type user struct {
	ID           uuid.UUID
	AuthSubject  string
	Email        *string
	PasswordHash *string
	CreatedAt    time.Time
	LockedAt     *time.Time
}

// Identity is how a user signs in. Email is nil for a social identity without a verified address.
type Identity struct {
	AuthSubject string
	Email       *string
}

// GetIdentity returns the identity of a user.
func (s *Service) GetIdentity(ctx context.Context, userID uuid.UUID) (Identity, error) {
	var identity Identity
	if err := s.DB.WithContext(ctx).Model(&user{}).Take(&identity, "id = ?", userID).Error; err != nil {
		return Identity{}, fmt.Errorf("read user id=%s: %w", userID, err)
	}
	return identity, nil
}

func (s *Service) createUser(ctx context.Context, newUser user, displayName string) error {
	return s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := tx.Create(&newUser).Error; err != nil {
			return fmt.Errorf("insert user: %w", err)
		}
		return profile.CreateProfile(tx, newUser.ID, displayName)
	})
}

// RunMaintenance deletes expired sessions and reset codes, and queues the account removals that Redis lost.
func (s *Service) RunMaintenance(ctx context.Context) error {
	db := s.DB.WithContext(ctx)
	return errors.Join(
		db.Delete(&session{}, "expires_at < now()").Error,
		db.Delete(&passwordReset{}, "expires_at < now()").Error,
		s.enqueuePendingRemovals(ctx),
	)
}
