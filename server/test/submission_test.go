package test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"mongkon/server/api"
)

func TestCreationRefusesInvalidRequest(t *testing.T) {
	t.Parallel()
	server := startServerWithoutWorker(t)
	user := server.registerUser()
	for _, testCase := range []struct {
		change         func(*api.SubmissionRequest)
		expectedStatus int
		expectedCode   api.ErrorCode
	}{
		{func(r *api.SubmissionRequest) { r.DurationSec = 1.94 }, http.StatusUnprocessableEntity, api.ErrorCodeClipTooShort},
		{func(r *api.SubmissionRequest) { r.DurationSec = 15.51 }, http.StatusUnprocessableEntity, api.ErrorCodeClipTooLong},
		{func(r *api.SubmissionRequest) { r.SizeBytes = 100<<20 + 1 }, http.StatusUnprocessableEntity, api.ErrorCodeClipTooLarge},
		{func(r *api.SubmissionRequest) { r.SizeBytes = 0 }, http.StatusBadRequest, api.ErrorCodeInvalidRequest},
		{func(r *api.SubmissionRequest) { r.Source = "stream" }, http.StatusBadRequest, api.ErrorCodeInvalidRequest},
		{func(r *api.SubmissionRequest) { r.ID = uuid.Nil }, http.StatusBadRequest, api.ErrorCodeInvalidRequest},
		{func(r *api.SubmissionRequest) { r.LessonID = "jab\x00" }, http.StatusBadRequest, api.ErrorCodeInvalidRequest},
		{func(r *api.SubmissionRequest) { r.LessonID = "unknown" }, http.StatusNotFound, api.ErrorCodeNotFound},
		{func(r *api.SubmissionRequest) { r.LessonID = "flying_knee" }, http.StatusForbidden, api.ErrorCodeLessonLocked},
	} {
		request := buildSubmissionRequest("jab", getDefaultClip(t))
		testCase.change(&request)
		user.sendSubmission(request).requireError(testCase.expectedStatus, testCase.expectedCode)
	}
	assert.Zero(t, server.countRows("submissions"))
}

func TestCreationAcceptsClipsAtTheLimits(t *testing.T) {
	t.Parallel()
	user := startServerWithoutWorker(t).registerUser()
	for _, durationSec := range []float64{1.95, 15.04, 15.5} {
		request := buildSubmissionRequest("jab", nil)
		request.DurationSec, request.SizeBytes = durationSec, 100<<20
		user.sendSubmission(request).requireStatus(http.StatusCreated)
	}
}

func TestRecordingThatOvershoots15SecondsGetsVerdict(t *testing.T) {
	t.Parallel()
	user := startServer(t).registerUser()

	actual := user.waitForOutcome(user.uploadClip("jab", generateClip(t, 15.04)))

	assert.Equal(t, api.SubmissionStatusDone, actual.Status)
	assert.InDelta(t, 15.04, actual.DurationSec, 0.001)
}

func TestRepeatedCreationKeepsUploadedBytes(t *testing.T) {
	t.Parallel()
	user := startServerWithoutWorker(t).registerUser()
	expected := user.uploadFirstHalf()

	actual := decodeJSON[api.Submission](user.repeatCreation(expected.ID), http.StatusCreated)

	assert.Equal(t, expected, actual)
	user.uploadSecondHalf(actual)
}

func TestRepeatedCreationReturnsExistingResult(t *testing.T) {
	t.Parallel()
	user := startServer(t).registerUser()
	expected := user.submitAttempt("jab")

	actual := decodeJSON[api.Submission](user.repeatCreation(expected.ID), http.StatusCreated)

	assert.Equal(t, expected.Result, actual.Result)
	assert.Nil(t, actual.UploadURL)
}

func TestRepeatedCreationAfterDeleteIsRefused(t *testing.T) {
	t.Parallel()
	server := startServerWithoutWorker(t)
	user := server.registerUser()
	id := user.uploadJab()
	user.deleteSubmission(id)

	user.repeatCreation(id).requireError(http.StatusGone, api.ErrorCodeSubmissionDeleted)

	assert.Zero(t, server.countRows("submissions"))
}

func TestQueuedSubmissionCanBeNeitherCancelledNorRetried(t *testing.T) {
	t.Parallel()
	user := startServerWithoutWorker(t).registerUser()
	id := user.uploadJab()

	for _, action := range []string{"/cancel", "/retry"} {
		user.sendJSON(http.MethodPost, buildSubmissionPath(id)+action, nil).requireError(http.StatusConflict, api.ErrorCodeInvalidState)
	}
}

func TestRepeatedCancelSucceeds(t *testing.T) {
	t.Parallel()
	user := startServerWithoutWorker(t).registerUser()
	id := user.uploadFirstHalf().ID
	user.sendCancel(id).requireStatus(http.StatusOK)

	user.sendCancel(id).requireStatus(http.StatusOK)
}

func TestDeletingOneOfThreeSubmissionsKeepsXP(t *testing.T) {
	t.Parallel()
	user := startServer(t).registerUser()
	first, second, third := user.submitAttempt("jab"), user.submitAttempt("jab"), user.submitAttempt("jab")
	require.Equal(t, 120, user.getProfile().TotalXp)

	user.deleteSubmission(first.ID)

	assert.Equal(t, []uuid.UUID{third.ID, second.ID}, user.listSubmissionIDs(""))
	assert.Equal(t, 120, user.getProfile().TotalXp)
	assert.Equal(t, 3, getJab(user).Progress.Attempts)
}

func TestDeleteRemovesResultAndEveryFile(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	user := server.registerUser()
	done := user.waitForPlaybackCopy(user.uploadJab())

	user.deleteSubmission(done.ID)
	user.deleteSubmission(user.uploadFirstHalf().ID)

	assert.Zero(t, server.countRows("analysis_results"))
	assert.Empty(t, user.listStoredFiles())
	assert.Empty(t, server.listUploadFiles())
	user.downloadMedia(*done.ClipURL).requireStatus(http.StatusNotFound)
}

func TestDeleteDuringAnalysisLeavesNoFileAndNoXP(t *testing.T) {
	t.Parallel()
	server := startServerWithoutWorker(t)
	stopWorker := server.startWorker(server.analyser)
	release := server.analyser.blockAnalyses(t)
	user := server.registerUser()
	id := user.uploadJab()
	server.analyser.waitForCalls(t, 1)

	user.deleteSubmission(id)
	release()
	stopWorker()

	assert.Empty(t, user.listStoredFiles())
	assert.Zero(t, user.getProfile().TotalXp)
}

func (c *testClient) repeatCreation(id uuid.UUID) testResponse {
	request := buildSubmissionRequest("jab", getDefaultClip(c.t))
	request.ID = id
	return c.sendSubmission(request)
}
