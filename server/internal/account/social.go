package account

import (
	"context"
	"errors"
	"fmt"
	"maps"
	"net/http"
	"slices"
	"sync/atomic"
	"time"

	"github.com/coreos/go-oidc/v3/oidc"
	"github.com/google/uuid"
	"gorm.io/gorm"

	"mongkon/server/internal/apperror"
	"mongkon/server/internal/config"
)

const providerRequestTimeout = 10 * time.Second

// IdentityProvider verifies the identity tokens of one OpenID Connect provider.
type IdentityProvider struct {
	config.IdentityProvider
	// verifier is discovered on first use, so that a provider's outage cannot stop the server from starting.
	verifier atomic.Pointer[oidc.IDTokenVerifier]
}

type identityClaims struct {
	Subject         string `json:"sub"`
	Email           string `json:"email"`
	IsEmailVerified bool   `json:"email_verified"`
	GivenName       string `json:"given_name"`
}

// LoginWithIdentityToken signs in the account of a social identity, and creates it on first use. An identity is its
// issuer and subject: it is never matched to another account by email.
func (s *Service) LoginWithIdentityToken(ctx context.Context, providerID, idToken, nonce string) (Grant, error) {
	index := slices.IndexFunc(s.IdentityProviders, func(provider *IdentityProvider) bool { return provider.ID == providerID })
	if index < 0 {
		return Grant{}, fmt.Errorf("%w: providerId=%q is not configured", apperror.ErrInvalidInput, providerID)
	}
	provider := s.IdentityProviders[index]
	claims, err := provider.verifyToken(ctx, idToken, nonce)
	if err != nil {
		return Grant{}, err
	}

	newUser := user{ID: uuid.New(), AuthSubject: provider.Issuer + "|" + claims.Subject}
	if claims.IsEmailVerified && claims.Email != "" {
		newUser.Email = new(normalizeEmail(claims.Email))
	}
	if err := s.createUser(ctx, newUser, claims.GivenName); err != nil && !errors.Is(err, gorm.ErrDuplicatedKey) {
		return Grant{}, err
	}
	var owner user
	if err := s.DB.WithContext(ctx).Take(&owner, "auth_subject = ? AND locked_at IS NULL", newUser.AuthSubject).Error; err != nil {
		return Grant{}, fmt.Errorf("find user by identity: %w", err)
	}
	return s.startSession(ctx, owner)
}

// verifyToken checks the signature, issuer, expiry, audience and nonce of rawToken.
func (p *IdentityProvider) verifyToken(ctx context.Context, rawToken, nonce string) (identityClaims, error) {
	verifier, err := p.getVerifier(ctx)
	if err != nil {
		return identityClaims{}, err
	}
	token, err := verifier.Verify(ctx, rawToken)
	if err != nil {
		return identityClaims{}, fmt.Errorf("%w: idToken: %w", apperror.ErrWrongCredentials, err)
	}
	clientIDs := slices.Collect(maps.Values(p.ClientIDs))
	if !slices.ContainsFunc(token.Audience, func(audience string) bool { return slices.Contains(clientIDs, audience) }) {
		return identityClaims{}, fmt.Errorf("%w: idToken has audience=%q", apperror.ErrWrongCredentials, token.Audience)
	}
	if token.Nonce != nonce {
		return identityClaims{}, fmt.Errorf("%w: idToken has another nonce", apperror.ErrWrongCredentials)
	}
	var claims identityClaims
	if err := token.Claims(&claims); err != nil {
		return identityClaims{}, fmt.Errorf("%w: idToken: %w", apperror.ErrWrongCredentials, err)
	}
	return claims, nil
}

func (p *IdentityProvider) getVerifier(ctx context.Context) (*oidc.IDTokenVerifier, error) {
	if verifier := p.verifier.Load(); verifier != nil {
		return verifier, nil
	}
	provider, err := oidc.NewProvider(oidc.ClientContext(ctx, &http.Client{Timeout: providerRequestTimeout}), p.Issuer)
	if err != nil {
		return nil, fmt.Errorf("%w: discover issuer=%q: %w", apperror.ErrUnavailable, p.Issuer, err)
	}
	// go-oidc accepts one client id, and a provider has one per platform. verifyToken checks the audience.
	verifier := provider.Verifier(&oidc.Config{SkipClientIDCheck: true})
	p.verifier.Store(verifier)
	return verifier, nil
}
