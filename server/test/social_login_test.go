package test

import (
	"crypto/rand"
	"crypto/rsa"
	"maps"
	"net/http"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/oauth2-proxy/mockoidc"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"mongkon/server/api"
	"mongkon/server/internal/config"
)

// socialServer is a testServer that trusts one mock provider.
type socialServer struct {
	*testServer
	provider *mockoidc.MockOIDC
}

func startSocialServer(t *testing.T) socialServer {
	provider, err := mockoidc.Run()
	require.NoError(t, err)
	t.Cleanup(func() { assert.NoError(t, provider.Shutdown()) })
	server := startServerWithoutWorker(t, func(settings *serverSettings) {
		clientIDs := map[string]string{"ios": "ios-client", "android": "android-client"}
		settings.api.IdentityProviders = []config.IdentityProvider{{ID: "mock", Name: "Mock", Issuer: provider.Issuer(), ClientIDs: clientIDs}}
	})
	return socialServer{testServer: server, provider: provider}
}

// sendIdentityToken signs valid claims, changed by overrides, with keypair.
func (s socialServer) sendIdentityToken(keypair *mockoidc.Keypair, overrides jwt.MapClaims) testResponse {
	claims := jwt.MapClaims{
		"iss": s.provider.Issuer(), "sub": "subject", "aud": "ios-client", "exp": time.Now().Add(time.Hour).Unix(),
		"nonce": "nonce", "email": "social@example.com", "email_verified": true, "given_name": "Nok",
	}
	maps.Copy(claims, overrides)
	token, err := keypair.SignJWT(claims)
	require.NoError(s.t, err)
	return s.newAnonymousClient().sendJSON(http.MethodPost, "/auth/social", api.SocialLoginRequest{ProviderID: "mock", IDToken: token, Nonce: "nonce"})
}

func (s socialServer) loginWithClaims(overrides jwt.MapClaims) *testClient {
	s.t.Helper()
	return s.newSessionClient(decodeJSON[api.Session](s.sendIdentityToken(s.provider.Keypair, overrides), http.StatusOK))
}

func TestProviderListHoldsConfiguredProviders(t *testing.T) {
	t.Parallel()
	server := startSocialServer(t)

	providers := getJSON[api.IdentityProviderList](server.newAnonymousClient(), "/auth/providers").Items

	require.Len(t, providers, 1)
	assert.Equal(t, server.provider.Issuer(), providers[0].Issuer)
	assert.Equal(t, "ios-client", providers[0].ClientIds["ios"])
}

func TestFirstSocialLoginCreatesProfileFromClaims(t *testing.T) {
	t.Parallel()

	actual := startSocialServer(t).loginWithClaims(nil).getProfile()

	assert.Equal(t, new("social@example.com"), actual.Email)
	assert.Equal(t, "Nok", actual.DisplayName)
}

func TestSocialIdentityIsItsSubjectOnAnyPlatform(t *testing.T) {
	t.Parallel()
	server := startSocialServer(t)

	userID := server.loginWithClaims(nil).userID

	assert.Equal(t, userID, server.loginWithClaims(jwt.MapClaims{"aud": "android-client", "email": "changed@example.com"}).userID)
	assert.NotEqual(t, userID, server.loginWithClaims(jwt.MapClaims{"sub": "another subject"}).userID)
}

func TestSocialIdentityIsNotMergedIntoPasswordAccount(t *testing.T) {
	t.Parallel()
	server := startSocialServer(t)
	passwordUser := server.registerUser()

	socialUser := server.loginWithClaims(jwt.MapClaims{"email": passwordUser.email})

	assert.NotEqual(t, passwordUser.userID, socialUser.userID)
	assert.Equal(t, passwordUser.userID, server.loginUser(passwordUser.email).userID)
}

func TestSocialLoginDropsUnverifiedEmail(t *testing.T) {
	t.Parallel()

	assert.Nil(t, startSocialServer(t).loginWithClaims(jwt.MapClaims{"email_verified": false}).getProfile().Email)
}

func TestSocialLoginRefusesInvalidClaims(t *testing.T) {
	t.Parallel()
	server := startSocialServer(t)
	for _, overrides := range []jwt.MapClaims{
		{"iss": "https://other.example.com"},
		{"aud": "another-app"},
		{"exp": time.Now().Add(-time.Hour).Unix()},
		{"nonce": "another nonce"},
	} {
		assert.Equal(t, http.StatusUnauthorized, server.sendIdentityToken(server.provider.Keypair, overrides).status, overrides)
	}
}

func TestSocialLoginRefusesAnotherSigningKey(t *testing.T) {
	t.Parallel()
	key, err := rsa.GenerateKey(rand.Reader, 2048)
	require.NoError(t, err)
	keypair, err := mockoidc.NewKeypair(key)
	require.NoError(t, err)

	startSocialServer(t).sendIdentityToken(keypair, nil).requireError(http.StatusUnauthorized, api.ErrorCodeWrongCredentials)
}

func TestSocialLoginRecoversFromProviderOutage(t *testing.T) {
	t.Parallel()
	server := startSocialServer(t)
	server.provider.QueueError(&mockoidc.ServerError{Code: http.StatusInternalServerError})

	server.sendIdentityToken(server.provider.Keypair, nil).requireError(http.StatusServiceUnavailable, api.ErrorCodeUnavailable)
	server.sendIdentityToken(server.provider.Keypair, nil).requireStatus(http.StatusOK)
}
