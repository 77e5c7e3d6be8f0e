package main

import (
	"fmt"
	"net/http"
	"sync"

	"github.com/oauth2-proxy/mockoidc"

	"mongkon/server/internal/config"
)

// socialUser is signed in without a prompt.
var socialUser = &mockoidc.MockUser{Subject: "social-user", Email: "social@example.com", EmailVerified: true}

// mockIdentityProvider serves mockoidc under /oidc on the API's own port.
type mockIdentityProvider struct {
	mock *mockoidc.MockOIDC
	// sessionMutex guards mockoidc's session store, which is a plain map.
	sessionMutex sync.Mutex
}

func newMockIdentityProvider(address string) (*mockIdentityProvider, error) {
	mock, err := mockoidc.NewServer(nil)
	if err != nil {
		return nil, fmt.Errorf("create mock identity provider: %w", err)
	}
	mock.ClientID = "mongkon-dev"
	// mockoidc derives its issuer from this address.
	mock.Server = &http.Server{Addr: address}
	return &mockIdentityProvider{mock: mock}, nil
}

func (p *mockIdentityProvider) getSettings() config.IdentityProvider {
	// The issuer is on localhost, which only the browser preview can reach.
	return config.IdentityProvider{ID: "mock", Name: "Test Provider", Issuer: p.mock.Issuer(), ClientIDs: map[string]string{"web": p.mock.ClientID}}
}

func (p *mockIdentityProvider) registerRoutes(mux *http.ServeMux) {
	mux.HandleFunc(mockoidc.DiscoveryEndpoint, p.mock.Discovery)
	mux.HandleFunc(mockoidc.JWKSEndpoint, p.mock.JWKS)
	mux.HandleFunc(mockoidc.AuthorizationEndpoint, p.authorizeUser)
	mux.HandleFunc(mockoidc.TokenEndpoint, p.exchangeCode)
}

func (p *mockIdentityProvider) authorizeUser(writer http.ResponseWriter, request *http.Request) {
	p.sessionMutex.Lock()
	defer p.sessionMutex.Unlock()
	p.mock.QueueUser(socialUser)
	p.mock.Authorize(writer, request)
}

// exchangeCode adds the client secret that mockoidc demands. The app is a public client: it proves itself with PKCE.
func (p *mockIdentityProvider) exchangeCode(writer http.ResponseWriter, request *http.Request) {
	if err := request.ParseForm(); err != nil {
		http.Error(writer, err.Error(), http.StatusBadRequest)
		return
	}
	request.Form.Set("client_secret", p.mock.ClientSecret)
	p.sessionMutex.Lock()
	defer p.sessionMutex.Unlock()
	p.mock.Token(writer, request)
}
