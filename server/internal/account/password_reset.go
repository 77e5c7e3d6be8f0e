package account

import (
	"context"
	"crypto/hmac"
	"crypto/rand"
	"crypto/sha256"
	"errors"
	"fmt"
	"math/big"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"mongkon/server/internal/apperror"
	"mongkon/server/internal/ratelimit"
)

const (
	resetCodeLifetime = 15 * time.Minute
	maxResetAttempts  = 5
)

// passwordReset is a user's only valid reset code.
type passwordReset struct {
	UserID       uuid.UUID `gorm:"primaryKey"`
	CodeHash     []byte
	AttemptCount int
	ExpiresAt    time.Time
}

// RequestPasswordReset queues SendResetCode. It does not read the user, so neither its result nor its duration
// reveals whether email is registered.
func (s *Service) RequestPasswordReset(ctx context.Context, email string) error {
	email, err := parseEmail(email)
	if err != nil {
		return err
	}
	if err := s.Limiter.CountRequest(ctx, ratelimit.PasswordResetsPerEmail, email); err != nil {
		return err
	}
	return s.Queue.EnqueuePasswordReset(ctx, email)
}

// SendResetCode replaces the reset code of a password account and mails it. It ignores an unknown email.
func (s *Service) SendResetCode(ctx context.Context, email string) error {
	db := s.DB.WithContext(ctx)
	owner, err := findPasswordUser(db, email)
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return nil
	}
	if err != nil {
		return err
	}
	number, err := rand.Int(rand.Reader, big.NewInt(1_000_000))
	if err != nil {
		return fmt.Errorf("generate reset code: %w", err)
	}
	code := fmt.Sprintf("%06d", number)
	reset := passwordReset{UserID: owner.ID, CodeHash: s.hashResetCode(owner.ID, code), ExpiresAt: time.Now().Add(resetCodeLifetime)}
	if err := db.Clauses(clause.OnConflict{UpdateAll: true}).Create(&reset).Error; err != nil {
		return fmt.Errorf("save reset code: %w", err)
	}
	return s.Mailer.SendMessage(ctx, buildResetMessage(email, code))
}

// ConfirmPasswordReset consumes a reset code, sets the password, revokes every session and starts a new one.
func (s *Service) ConfirmPasswordReset(ctx context.Context, email, code, password string) (Grant, error) {
	passwordHash, err := hashPassword(password)
	if err != nil {
		return Grant{}, err
	}
	var owner user
	var isCodeValid bool
	err = s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
		owner, err = findPasswordUser(tx.Clauses(clause.Locking{Strength: clause.LockingStrengthUpdate}), normalizeEmail(email))
		if err != nil {
			return err
		}
		// A wrong code commits, so that its attempt counts.
		if isCodeValid, err = s.tryResetCode(tx, owner.ID, code); err != nil || !isCodeValid {
			return err
		}
		owner.PasswordHash = &passwordHash
		if err := tx.Save(&owner).Error; err != nil {
			return err
		}
		return revokeAccess(tx, owner.ID)
	})
	if err != nil && !errors.Is(err, gorm.ErrRecordNotFound) {
		return Grant{}, fmt.Errorf("reset password: %w", err)
	}
	if !isCodeValid {
		return Grant{}, apperror.ErrInvalidResetCode
	}
	return s.startSession(ctx, owner)
}

// tryResetCode counts one attempt and reports whether code is the user's valid code.
func (s *Service) tryResetCode(tx *gorm.DB, userID uuid.UUID, code string) (bool, error) {
	var reset passwordReset
	err := tx.Model(&reset).Clauses(clause.Returning{}).
		Where("user_id = ? AND attempt_count < ? AND expires_at > now()", userID, maxResetAttempts).
		Update("attempt_count", gorm.Expr("attempt_count + 1")).Error
	return hmac.Equal(reset.CodeHash, s.hashResetCode(userID, strings.TrimSpace(code))), err
}

func (s *Service) hashResetCode(userID uuid.UUID, code string) []byte {
	hash := hmac.New(sha256.New, s.ResetCodeKey)
	hash.Write(userID[:])
	hash.Write([]byte(code))
	return hash.Sum(nil)
}
