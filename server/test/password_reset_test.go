package test

import (
	"net/http"
	"regexp"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"mongkon/server/api"
)

const newPassword = "a different password"

var resetCodePattern = regexp.MustCompile(`\b\d{6}\b`)

func (s *testServer) sendResetRequest(email string) testResponse {
	return s.newAnonymousClient().sendJSON(http.MethodPost, "/auth/password-reset", api.PasswordResetRequest{Email: email})
}

func (s *testServer) requestResetCode(email string) string {
	s.t.Helper()
	s.sendResetRequest(email).requireStatus(http.StatusNoContent)
	message := receiveValue(s.t, s.mailer)
	require.Equal(s.t, email, message.To)
	require.Regexp(s.t, resetCodePattern, message.Body)
	return resetCodePattern.FindString(message.Body)
}

func (s *testServer) sendResetConfirmation(email, code string) testResponse {
	confirmation := api.PasswordResetConfirmation{Email: email, Code: code, Password: newPassword}
	return s.newAnonymousClient().sendJSON(http.MethodPost, "/auth/password-reset/confirm", confirmation)
}

func (s *testServer) requireInvalidResetCode(email, code string) {
	s.t.Helper()
	s.sendResetConfirmation(email, code).requireError(http.StatusBadRequest, api.ErrorCodeInvalidResetCode)
}

func startPasswordReset(t *testing.T) (server *testServer, user *testClient, code string) {
	server = startServerWithoutWorker(t)
	user = server.registerUser()
	return server, user, server.requestResetCode(user.email)
}

func TestPasswordResetReplacesPassword(t *testing.T) {
	t.Parallel()
	server, user, code := startPasswordReset(t)

	server.sendResetConfirmation(user.email, code).requireStatus(http.StatusOK)

	server.sendLogin(user.email, newPassword).requireStatus(http.StatusOK)
	server.sendLogin(user.email, testPassword).requireStatus(http.StatusUnauthorized)
}

func TestPasswordResetReplacesEverySession(t *testing.T) {
	t.Parallel()
	server, user, code := startPasswordReset(t)

	session := decodeJSON[api.Session](server.sendResetConfirmation(user.email, code), http.StatusOK)

	user.requireSignedOut()
	assert.Equal(t, user.userID, server.newSessionClient(session).getProfile().ID)
}

func TestResetCodeWorksOnce(t *testing.T) {
	t.Parallel()
	server, user, code := startPasswordReset(t)

	server.sendResetConfirmation(user.email, code).requireStatus(http.StatusOK)

	server.requireInvalidResetCode(user.email, code)
}

func TestResetCodeExpiresAfter15Minutes(t *testing.T) {
	t.Parallel()
	server, user, code := startPasswordReset(t)

	server.executeSQL("UPDATE password_resets SET expires_at = expires_at - interval '15 minutes'")

	server.requireInvalidResetCode(user.email, code)
}

func TestResetCodeAllowsFiveAttempts(t *testing.T) {
	t.Parallel()
	server := startServerWithoutWorker(t)
	email := server.registerUser().email
	for wrongAttemptCount, expectedStatus := range map[int]int{4: http.StatusOK, 5: http.StatusBadRequest} {
		code := server.requestResetCode(email)
		for range wrongAttemptCount {
			server.requireInvalidResetCode(email, "wrong")
		}
		server.sendResetConfirmation(email, code).requireStatus(expectedStatus)
	}
}

func TestResetCodeIsValidForOneUser(t *testing.T) {
	t.Parallel()
	server, _, code := startPasswordReset(t)

	server.requireInvalidResetCode(server.registerUser().email, code)
	server.requireInvalidResetCode("unknown@example.com", code)
}

func TestResetRequestForUnknownEmailSucceedsWithoutMail(t *testing.T) {
	t.Parallel()
	server := startServerWithoutWorker(t)

	server.sendResetRequest("unknown@example.com").requireStatus(http.StatusNoContent)

	// The later request's mail shows that the queue has reached the first one.
	server.requestResetCode(server.registerUser().email)
	server.stopAPI()
	assert.Empty(t, server.mailer)
}
