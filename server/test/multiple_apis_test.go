package test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
)

// connectToSecondAPI starts an API that shares only PostgreSQL, Redis and the directories with s, and returns the
// user's client for it.
func (s *testServer) connectToSecondAPI(user *testClient) *testClient {
	second := &testServer{t: s.t, settings: s.settings, mailer: s.mailer}
	second.openPlatform()
	second.startAPI()
	return &testClient{t: s.t, baseURL: second.baseURL, token: user.token, userID: user.userID}
}

func TestUploadResumesOnAnotherAPI(t *testing.T) {
	t.Parallel()
	server := startServerWithoutWorker(t)
	user := server.registerUser()
	secondClient := server.connectToSecondAPI(user)
	submission := server.startPatch(user).submission

	submission.UploadURL = new(strings.TrimPrefix(*submission.UploadURL, server.baseURL))
	secondClient.uploadSecondHalf(submission)

	secondClient.assertDefaultClipQueued(submission)
}

func TestEventsReachConnectionOnAnotherAPI(t *testing.T) {
	t.Parallel()
	server := startServerWithoutWorker(t)
	user := server.registerUser()
	connection := server.connectToSecondAPI(user).subscribeToEvents()

	id := user.uploadJab()

	assert.Equal(t, &id, readEvent(t, connection).SubmissionID)
}
