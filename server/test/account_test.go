package test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"mongkon/server/api"
)

func (c *testClient) requireSignedOut() {
	c.t.Helper()
	c.sendJSON(http.MethodGet, "/profile", nil).requireError(http.StatusUnauthorized, api.ErrorCodeUnauthenticated)
}

// loginUser starts another session for a registered user.
func (s *testServer) loginUser(email string) *testClient {
	s.t.Helper()
	return s.newSessionClient(decodeJSON[api.Session](s.sendLogin(email, testPassword), http.StatusOK))
}

// resignToken returns the claims of token with another expiry, signed with key.
func resignToken(t *testing.T, token string, expiresAt time.Time, key []byte) string {
	claims := jwt.MapClaims{}
	_, _, err := jwt.NewParser().ParseUnverified(token, claims)
	require.NoError(t, err)
	claims["exp"] = expiresAt.Unix()
	resigned, err := jwt.NewWithClaims(jwt.SigningMethodHS256, claims).SignedString(key)
	require.NoError(t, err)
	return resigned
}

func TestRegistrationCreatesProfileWithoutStyle(t *testing.T) {
	t.Parallel()
	server := startServerWithoutWorker(t)
	request := api.RegisterRequest{Email: " Nok@Example.com ", Password: testPassword, DisplayName: new("Nok")}

	session := decodeJSON[api.Session](server.newAnonymousClient().sendJSON(http.MethodPost, "/auth/register", request), http.StatusCreated)

	actual := server.newSessionClient(session).getProfile()
	assert.Equal(t, new("nok@example.com"), actual.Email)
	assert.Equal(t, "Nok", actual.DisplayName)
	assert.Nil(t, actual.StyleID)
}

func TestRegistrationRefusesTakenEmailInAnyCase(t *testing.T) {
	t.Parallel()
	server := startServerWithoutWorker(t)
	user := server.registerUser()

	server.sendRegistration(strings.ToUpper(user.email), testPassword).requireError(http.StatusConflict, api.ErrorCodeEmailTaken)
}

func TestRegistrationValidatesCredentials(t *testing.T) {
	t.Parallel()
	server := startServerWithoutWorker(t)
	for _, testCase := range []struct {
		email, password string
		expectedStatus  int
	}{
		{"no-at-sign", testPassword, http.StatusBadRequest},
		{"Name <a@example.com>", testPassword, http.StatusBadRequest},
		{"a@example.com\r\nBcc: b@example.com", testPassword, http.StatusBadRequest},
		{"7-characters@example.com", strings.Repeat("ม", 7), http.StatusBadRequest},
		{"8-characters@example.com", "12345678", http.StatusCreated},
		{"72-bytes@example.com", strings.Repeat("ม", 24), http.StatusCreated},
		{"73-bytes@example.com", strings.Repeat("ม", 24) + "a", http.StatusBadRequest},
	} {
		assert.Equal(t, testCase.expectedStatus, server.sendRegistration(testCase.email, testCase.password).status, testCase.email)
	}
}

func TestLoginIgnoresEmailCaseAndPadding(t *testing.T) {
	t.Parallel()
	server := startServerWithoutWorker(t)
	user := server.registerUser()

	assert.Equal(t, user.userID, server.loginUser(" "+strings.ToUpper(user.email)+" ").getProfile().ID)
}

func TestLoginGivesOneAnswerForWrongPasswordAndUnknownEmail(t *testing.T) {
	t.Parallel()
	server := startServerWithoutWorker(t)

	wrongPassword := server.sendLogin(server.registerUser().email, "wrong password")
	unknownEmail := server.sendLogin("unknown@example.com", testPassword)

	wrongPassword.requireError(http.StatusUnauthorized, api.ErrorCodeWrongCredentials)
	assert.Equal(t, wrongPassword.body, unknownEmail.body)
}

func TestLoginRefusesPasswordThatOnlyMatchesInFirst72Bytes(t *testing.T) {
	t.Parallel()
	server := startServerWithoutWorker(t)
	password := strings.Repeat("a", 72)
	server.sendRegistration("a@example.com", password).requireStatus(http.StatusCreated)

	server.sendLogin("a@example.com", password+"b").requireError(http.StatusUnauthorized, api.ErrorCodeWrongCredentials)
}

func TestLogoutRevokesEveryTokenOfItsSession(t *testing.T) {
	t.Parallel()
	server := startServerWithoutWorker(t)
	user := server.registerUser()
	refreshed := server.newSessionClient(decodeJSON[api.Session](user.sendJSON(http.MethodPost, "/auth/refresh", nil), http.StatusOK))

	refreshed.sendJSON(http.MethodPost, "/auth/logout", nil).requireStatus(http.StatusNoContent)

	user.requireSignedOut()
	refreshed.requireSignedOut()
}

func TestLogoutKeepsOtherSessions(t *testing.T) {
	t.Parallel()
	server := startServerWithoutWorker(t)
	phone := server.registerUser()
	tablet := server.loginUser(phone.email)

	phone.sendJSON(http.MethodPost, "/auth/logout", nil).requireStatus(http.StatusNoContent)

	assert.Equal(t, phone.userID, tablet.getProfile().ID)
}

func TestMaintenanceDeletesOnlySessionsThatWereNotRefreshed(t *testing.T) {
	t.Parallel()
	server := startServerWithoutWorker(t)
	activeUser, inactiveUser := server.registerUser(), server.registerUser()
	server.executeSQL("UPDATE sessions SET expires_at = expires_at - interval '40 days'")
	activeUser.sendJSON(http.MethodPost, "/auth/refresh", nil).requireStatus(http.StatusOK)
	server.executeSQL("UPDATE sessions SET expires_at = expires_at - interval '40 days'")

	server.runMaintenance()

	assert.Equal(t, activeUser.userID, activeUser.getProfile().ID)
	inactiveUser.requireSignedOut()
}

func TestExpiredTokenIsRefused(t *testing.T) {
	t.Parallel()
	server := startServerWithoutWorker(t)
	user := server.registerUser()

	user.token = resignToken(t, user.token, time.Now().Add(-time.Minute), server.api.Accounts.TokenKey)

	user.requireSignedOut()
}

func TestTokenSignedWithAnotherKeyIsRefused(t *testing.T) {
	t.Parallel()
	user := startServerWithoutWorker(t).registerUser()

	user.token = resignToken(t, user.token, time.Now().Add(time.Hour), []byte(strings.Repeat("k", 32)))

	user.requireSignedOut()
}
