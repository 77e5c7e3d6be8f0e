package test

import (
	"bytes"
	"errors"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"mongkon/server/api"
)

func TestUploadCutHalfWayResumesWithRemainingBytes(t *testing.T) {
	t.Parallel()
	server := startServerWithoutWorker(t)
	user := server.registerUser()
	patch := server.startPatch(user)

	patch.body.CloseWithError(errors.New("connection lost"))

	user.uploadSecondHalf(patch.submission)
	user.assertDefaultClipQueued(patch.submission)
}

func TestStalledPatchTimesOutAndUploadResumes(t *testing.T) {
	t.Parallel()
	server := startServerWithoutWorker(t, func(settings *serverSettings) { settings.api.UploadIdleTimeout = 2 * time.Second })
	user := server.registerUser()
	patch := server.startPatch(user)

	assert.Equal(t, http.StatusInternalServerError, receiveValue(t, patch.status))

	assert.Contains(t, server.readLog(), "ERR_READ_TIMEOUT")
	user.uploadSecondHalf(patch.submission)
	user.assertDefaultClipQueued(patch.submission)
}

func TestUploadResumesWhileStalledPatchIsStillOpen(t *testing.T) {
	t.Parallel()
	server := startServerWithoutWorker(t)
	user := server.registerUser()
	patch := server.startPatch(user)

	user.uploadSecondHalf(patch.submission)

	user.assertDefaultClipQueued(patch.submission)
}

func TestShutdownWaitsForRunningUpload(t *testing.T) {
	t.Parallel()
	server := startServerWithoutWorker(t)
	patch := server.startPatch(server.registerUser())

	go server.stopAPI()
	waitUntil(t, "the listener closes", func() bool {
		response, err := http.Get(server.baseURL + "/healthz")
		return err != nil || response.Body.Close() != nil
	})

	assert.Equal(t, http.StatusNoContent, patch.sendSecondHalf(t))
}

func TestPutWithoutTusHeadersUploadsFromOffsetZero(t *testing.T) {
	t.Parallel()
	user := startServerWithoutWorker(t).registerUser()
	created := user.createSubmission("jab", getDefaultClip(t))

	user.sendRequest(user.newRequest(http.MethodPut, *created.UploadURL, bytes.NewReader(getDefaultClip(t)))).requireStatus(http.StatusNoContent)

	user.assertDefaultClipQueued(created)
}

func TestCompletedUploadReportsItsFullOffset(t *testing.T) {
	t.Parallel()
	server := startServerWithoutWorker(t)
	user := server.registerUser()
	submission := user.uploadFirstHalf()
	user.uploadSecondHalf(submission)
	require.Empty(t, server.listUploadFiles())

	assert.Equal(t, len(getDefaultClip(t)), user.getUploadOffset(*submission.UploadURL))
}

func TestChunkAtWrongOffsetIsRefused(t *testing.T) {
	t.Parallel()
	user := startServerWithoutWorker(t).registerUser()

	user.sendChunk(*user.uploadFirstHalf().UploadURL, 0, []byte("repeated")).requireStatus(http.StatusConflict)
}

func TestBytesBeyondDeclaredSizeAreRefused(t *testing.T) {
	t.Parallel()
	user := startServerWithoutWorker(t).registerUser()
	created := user.createSubmission("jab", make([]byte, 10))

	user.sendChunk(*created.UploadURL, 0, make([]byte, 11)).requireStatus(http.StatusRequestEntityTooLarge)

	assert.Zero(t, user.getUploadOffset(*created.UploadURL))
}

func TestCancelDiscardsUpload(t *testing.T) {
	t.Parallel()
	server := startServerWithoutWorker(t)
	user := server.registerUser()
	submission := user.uploadFirstHalf()

	cancelled := decodeJSON[api.Submission](user.sendCancel(submission.ID), http.StatusOK)

	assert.Equal(t, api.SubmissionStatusCancelled, cancelled.Status)
	assert.Empty(t, server.listUploadFiles())
	user.sendChunk(*submission.UploadURL, 0, []byte("late")).requireError(http.StatusConflict, api.ErrorCodeInvalidState)
}

func TestPatchThatFinishesAfterCancelQueuesNothing(t *testing.T) {
	t.Parallel()
	server := startServerWithoutWorker(t)
	user := server.registerUser()
	patch := server.startPatch(user)
	user.sendCancel(patch.submission.ID).requireStatus(http.StatusOK)

	patch.sendSecondHalf(t)

	assert.Equal(t, api.SubmissionStatusCancelled, user.getSubmission(patch.submission.ID).Status)
	assert.Empty(t, user.listStoredFiles())
}
