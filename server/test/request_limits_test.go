package test

import (
	"fmt"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"mongkon/server/api"
)

// countAllowedRequests calls send until it is rate limited.
func countAllowedRequests(t *testing.T, send func(requestIndex int) testResponse) int {
	t.Helper()
	for requestIndex := 0; ; requestIndex++ {
		require.Less(t, requestIndex, 2000, "no request was rate limited")
		if response := send(requestIndex); response.status == http.StatusTooManyRequests {
			response.requireError(http.StatusTooManyRequests, api.ErrorCodeRateLimited)
			return requestIndex
		}
	}
}

// sendEmptyLogin counts towards the limit of its address without costing a password hash.
func (s *testServer) sendEmptyLogin(forwardedFor string) testResponse {
	client := s.newAnonymousClient()
	request := client.newRequest(http.MethodPost, "/auth/login", nil)
	request.Header.Set("X-Forwarded-For", forwardedFor)
	return client.sendRequest(request)
}

func TestFailedLoginsAreLimitedPerEmail(t *testing.T) {
	t.Parallel()
	server := startServerWithoutWorker(t)
	user, otherUser := server.registerUser(), server.registerUser()

	allowedCount := countAllowedRequests(t, func(int) testResponse { return server.sendLogin(user.email, "wrong password") })

	assert.Equal(t, 10, allowedCount)
	server.sendLogin(otherUser.email, testPassword).requireStatus(http.StatusOK)
}

func TestSuccessfulLoginsAreNotLimitedPerEmail(t *testing.T) {
	t.Parallel()
	server := startServerWithoutWorker(t)
	user := server.registerUser()

	for range 11 {
		server.sendLogin(user.email, testPassword).requireStatus(http.StatusOK)
	}
}

func TestResetRequestsAreLimitedPerEmail(t *testing.T) {
	t.Parallel()
	server := startServerWithoutWorker(t)

	allowedCount := countAllowedRequests(t, func(int) testResponse { return server.sendResetRequest("a@example.com") })

	assert.Equal(t, 5, allowedCount)
	server.sendResetRequest("b@example.com").requireStatus(http.StatusNoContent)
}

func TestAddressLimitIgnoresHeaderOfUntrustedProxy(t *testing.T) {
	t.Parallel()
	server := startServerWithoutWorker(t)

	allowedCount := countAllowedRequests(t, func(index int) testResponse { return server.sendEmptyLogin(fmt.Sprintf("2001:db8::%x", index)) })

	assert.GreaterOrEqual(t, allowedCount, 600)
}

func TestAddressLimitSeparatesClientsOfTrustedProxy(t *testing.T) {
	t.Parallel()
	server := startServerWithoutWorker(t, func(settings *serverSettings) { settings.api.TrustedProxies = []string{"127.0.0.1"} })

	countAllowedRequests(t, func(int) testResponse { return server.sendEmptyLogin("192.0.2.1") })

	server.sendEmptyLogin("192.0.2.2").requireStatus(http.StatusBadRequest)
}

func TestSubmissionsAreLimitedPerUser(t *testing.T) {
	t.Parallel()
	server := startServerWithoutWorker(t)
	user := server.registerUser()
	request := buildSubmissionRequest("jab", getDefaultClip(t))

	allowedCount := countAllowedRequests(t, func(int) testResponse { return user.sendSubmission(request) })

	assert.GreaterOrEqual(t, allowedCount, 240)
	server.registerUser().uploadJab()
}

func TestOversizedJSONBodyIsRefused(t *testing.T) {
	t.Parallel()

	response := startServerWithoutWorker(t).sendLogin("a@example.com", strings.Repeat("a", 17<<10))

	response.requireError(http.StatusBadRequest, api.ErrorCodeInvalidRequest)
	assert.Contains(t, string(response.body), "too large")
}
