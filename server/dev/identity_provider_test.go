package main

import (
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/coreos/go-oidc/v3/oidc"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/oauth2"
)

func TestMockProviderCompletesPKCEFlowWithoutClientSecret(t *testing.T) {
	mux := http.NewServeMux()
	server := httptest.NewServer(mux)
	defer server.Close()
	mock, err := newMockIdentityProvider(server.Listener.Addr().String())
	require.NoError(t, err)
	mock.registerRoutes(mux)
	provider, err := oidc.NewProvider(t.Context(), mock.getSettings().Issuer)
	require.NoError(t, err)
	client := oauth2.Config{
		ClientID:    mock.getSettings().ClientIDs["web"],
		Endpoint:    provider.Endpoint(),
		RedirectURL: server.URL + "/sign-in",
		Scopes:      []string{"openid", "email", "profile"},
	}
	verifier := oauth2.GenerateVerifier()

	redirect, err := http.Get(client.AuthCodeURL("state", oauth2.S256ChallengeOption(verifier), oidc.Nonce("nonce")))
	require.NoError(t, err)
	defer redirect.Body.Close()
	token, err := client.Exchange(t.Context(), redirect.Request.URL.Query().Get("code"), oauth2.VerifierOption(verifier))
	require.NoError(t, err)

	idToken, err := provider.Verifier(&oidc.Config{ClientID: client.ClientID}).Verify(t.Context(), token.Extra("id_token").(string))
	require.NoError(t, err)
	assert.Equal(t, "nonce", idToken.Nonce)
}
