package account

import (
	"context"
	"errors"
	"fmt"
	"net/mail"
	"strings"

	"github.com/google/uuid"
	"golang.org/x/crypto/bcrypt"
	"gorm.io/gorm"

	"mongkon/server/internal/apperror"
	"mongkon/server/internal/ratelimit"
)

// maxPasswordBytes is bcrypt's limit. The minimum length is declared in api/openapi.yaml.
const maxPasswordBytes = 72

// Register creates a password account with its profile and signs it in.
func (s *Service) Register(ctx context.Context, email, password, displayName string) (Grant, error) {
	email, err := parseEmail(email)
	if err != nil {
		return Grant{}, err
	}
	passwordHash, err := hashPassword(password)
	if err != nil {
		return Grant{}, err
	}
	id := uuid.New()
	newUser := user{ID: id, AuthSubject: "password|" + id.String(), Email: &email, PasswordHash: &passwordHash}
	err = s.createUser(ctx, newUser, displayName)
	if errors.Is(err, gorm.ErrDuplicatedKey) {
		return Grant{}, apperror.ErrEmailTaken
	}
	if err != nil {
		return Grant{}, err
	}
	return s.startSession(ctx, newUser)
}

// Login signs in a password account. An unknown email and a wrong password give the same error.
func (s *Service) Login(ctx context.Context, email, password string) (Grant, error) {
	email = normalizeEmail(email)
	if err := s.Limiter.CountRequest(ctx, ratelimit.FailedLoginsPerEmail, email); err != nil {
		return Grant{}, err
	}
	owner, err := findPasswordUser(s.DB.WithContext(ctx), email)
	if errors.Is(err, gorm.ErrRecordNotFound) {
		// Hashing takes as long as the comparison for a known email.
		_, _ = hashPassword(password)
		return Grant{}, apperror.ErrWrongCredentials
	}
	if err != nil {
		return Grant{}, err
	}
	if len(password) > maxPasswordBytes || bcrypt.CompareHashAndPassword([]byte(*owner.PasswordHash), []byte(password)) != nil {
		return Grant{}, apperror.ErrWrongCredentials
	}
	if err := s.Limiter.ResetCount(ctx, ratelimit.FailedLoginsPerEmail, email); err != nil {
		return Grant{}, err
	}
	return s.startSession(ctx, owner)
}

func findPasswordUser(db *gorm.DB, email string) (user, error) {
	var owner user
	if err := db.Take(&owner, "email = ? AND password_hash IS NOT NULL AND locked_at IS NULL", email).Error; err != nil {
		return user{}, fmt.Errorf("find user by email: %w", err)
	}
	return owner, nil
}

func hashPassword(password string) (string, error) {
	if len(password) > maxPasswordBytes {
		return "", fmt.Errorf("%w: password exceeds %d bytes", apperror.ErrInvalidInput, maxPasswordBytes)
	}
	hash, err := bcrypt.GenerateFromPassword([]byte(password), bcrypt.DefaultCost)
	return string(hash), err
}

// parseEmail normalizes email and checks that it is one address without a display name.
func parseEmail(email string) (string, error) {
	email = normalizeEmail(email)
	if address, err := mail.ParseAddress(email); err != nil || address.Address != email {
		return "", fmt.Errorf("%w: email is not an address", apperror.ErrInvalidInput)
	}
	return email, nil
}

func normalizeEmail(email string) string {
	return strings.ToLower(strings.TrimSpace(email))
}
