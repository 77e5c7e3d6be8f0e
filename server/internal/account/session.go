package account

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"mongkon/server/internal/apperror"
)

// sessionLifetime runs from the sign-in or the latest refresh.
const sessionLifetime = 60 * 24 * time.Hour

// Grant is a bearer token and its user.
type Grant struct {
	UserID uuid.UUID
	Token  string
}

// Principal identifies the sender of an authenticated request.
type Principal struct {
	UserID    uuid.UUID
	SessionID uuid.UUID
}

// session is one sign-in. Deleting the row revokes its tokens.
type session struct {
	ID        uuid.UUID
	UserID    uuid.UUID
	ExpiresAt time.Time
}

type tokenClaims struct {
	jwt.RegisteredClaims
	SessionID uuid.UUID `json:"sid"`
}

// AuthenticateToken returns apperror.ErrUnauthenticated for a token that is malformed, expired or revoked.
func (s *Service) AuthenticateToken(ctx context.Context, token string) (Principal, error) {
	var claims tokenClaims
	_, err := jwt.ParseWithClaims(token, &claims, func(*jwt.Token) (any, error) { return s.TokenKey, nil },
		jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Name}), jwt.WithExpirationRequired())
	if err != nil {
		return Principal{}, apperror.ErrUnauthenticated
	}
	var current session
	err = s.DB.WithContext(ctx).Take(&current, "id = ?", claims.SessionID).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return Principal{}, apperror.ErrUnauthenticated
	}
	if err != nil {
		return Principal{}, fmt.Errorf("read session: %w", err)
	}
	return Principal{UserID: current.UserID, SessionID: current.ID}, nil
}

// RefreshSession extends a session and returns a token with the new expiry.
func (s *Service) RefreshSession(ctx context.Context, principal Principal) (Grant, error) {
	current := session{ID: principal.SessionID, UserID: principal.UserID, ExpiresAt: time.Now().Add(sessionLifetime)}
	if err := s.DB.WithContext(ctx).Select("expires_at").Updates(&current).Error; err != nil {
		return Grant{}, fmt.Errorf("extend session: %w", err)
	}
	return s.signToken(current)
}

// EndSession revokes every token of a session.
func (s *Service) EndSession(ctx context.Context, principal Principal) error {
	return s.DB.WithContext(ctx).Delete(&session{}, "user_id = ? AND id = ?", principal.UserID, principal.SessionID).Error
}

// startSession signs in a user whose credentials were just verified. It fails when the account was locked or its
// password was reset in the meantime, because that revocation would miss the new session.
func (s *Service) startSession(ctx context.Context, verified user) (Grant, error) {
	started := session{ID: uuid.New(), UserID: verified.ID, ExpiresAt: time.Now().Add(sessionLifetime)}
	err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		err := tx.Clauses(clause.Locking{Strength: clause.LockingStrengthShare}).
			Where("locked_at IS NULL AND password_hash IS NOT DISTINCT FROM ?", verified.PasswordHash).
			Take(&user{}, "id = ?", verified.ID).Error
		if err != nil {
			return err
		}
		return tx.Create(&started).Error
	})
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return Grant{}, apperror.ErrWrongCredentials
	}
	if err != nil {
		return Grant{}, fmt.Errorf("start session: %w", err)
	}
	return s.signToken(started)
}

func (s *Service) signToken(current session) (Grant, error) {
	claims := tokenClaims{
		RegisteredClaims: jwt.RegisteredClaims{
			Subject:   current.UserID.String(),
			IssuedAt:  jwt.NewNumericDate(time.Now()),
			ExpiresAt: jwt.NewNumericDate(current.ExpiresAt),
		},
		SessionID: current.ID,
	}
	token, err := jwt.NewWithClaims(jwt.SigningMethodHS256, claims).SignedString(s.TokenKey)
	if err != nil {
		return Grant{}, fmt.Errorf("sign token: %w", err)
	}
	return Grant{UserID: current.UserID, Token: token}, nil
}

// revokeAccess deletes every session and the reset code of a user.
func revokeAccess(tx *gorm.DB, userID uuid.UUID) error {
	if err := tx.Delete(&session{}, "user_id = ?", userID).Error; err != nil {
		return err
	}
	return tx.Delete(&passwordReset{}, "user_id = ?", userID).Error
}
