package config_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"mongkon/server/internal/config"
)

func buildValidVariables() map[string]string {
	return map[string]string{
		"SECRET_KEY":        strings.Repeat("s", 32),
		"UPLOAD_DIRECTORY":  "uploads",
		"OIDC_0_ID":         "google",
		"OIDC_0_NAME":       "Google",
		"OIDC_0_ISSUER":     "https://accounts.google.com",
		"OIDC_0_CLIENT_IDS": "ios:ios-client,android:android-client",
	}
}

func TestParseReadsIdentityProviders(t *testing.T) {
	settings, err := config.Parse[config.API](buildValidVariables())

	require.NoError(t, err)
	clientIDs := map[string]string{"ios": "ios-client", "android": "android-client"}
	expected := []config.IdentityProvider{{ID: "google", Name: "Google", Issuer: "https://accounts.google.com", ClientIDs: clientIDs}}
	assert.Equal(t, expected, settings.IdentityProviders)
}

func TestParseNamesInvalidVariable(t *testing.T) {
	for _, testCase := range []struct{ name, value, expected string }{
		{"SECRET_KEY", "", `"SECRET_KEY" should not be empty`},
		{"TRUSTED_PROXIES", "10.0.0.0/8,proxy", "TRUSTED_PROXIES[1] must satisfy ip|cidr"},
		{"MAINTENANCE_INTERVAL", "0s", "MAINTENANCE_INTERVAL must satisfy gt=0"},
		{"OIDC_0_NAME", "", `"OIDC_0_NAME" should not be empty`},
		{"OIDC_0_ISSUER", "http://accounts.example.com", "ISSUER must satisfy https_url"},
		{"OIDC_0_CLIENT_IDS", "desktop:client", "CLIENT_IDS[desktop] must satisfy oneof=ios android web"},
	} {
		variables := buildValidVariables()
		variables[testCase.name] = testCase.value

		_, err := config.Parse[config.API](variables)

		assert.ErrorContains(t, err, testCase.expected)
	}
}

func TestParseRefusesShortSecretWithoutPrintingIt(t *testing.T) {
	variables := buildValidVariables()
	variables["SECRET_KEY"] = "short"

	_, err := config.Parse[config.API](variables)

	assert.EqualError(t, err, "env: SECRET_KEY must satisfy min=32")
}
