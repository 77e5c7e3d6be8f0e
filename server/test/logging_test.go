package test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"mongkon/server/api"
)

func TestLogHoldsNoSecret(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	user := server.registerUser()
	user.subscribeToEvents()
	clipURL := *user.waitForPlaybackCopy(user.uploadJab()).ClipURL
	user.downloadMedia(clipURL).requireStatus(http.StatusOK)
	server.sendResetConfirmation(user.email, server.requestResetCode(user.email)).requireStatus(http.StatusOK)
	server.stopAPI()

	log := server.readLog()

	require.Contains(t, log, "clip.mp4")
	_, signature, _ := strings.Cut(clipURL, "signature=")
	for _, secret := range []string{user.token, user.email, signature, testPassword, newPassword} {
		assert.NotContains(t, log, secret)
	}
}

func TestInternalErrorIsLoggedUnderRequestIDAndHiddenFromClient(t *testing.T) {
	t.Parallel()
	server := startServerWithoutWorker(t)
	server.executeSQL("DROP TABLE analysis_results")

	response := server.registerUser().sendJSON(http.MethodGet, "/submissions", nil)

	response.requireError(http.StatusInternalServerError, api.ErrorCodeInternal)
	assert.NotContains(t, string(response.body), "analysis_results")
	server.stopAPI()
	assert.Regexp(t, "level=ERROR.*analysis_results.*requestId="+response.header.Get("X-Request-Id")+"\n", server.readLog())
}
