package test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"mongkon/server/api"
	"mongkon/server/internal/jobs"
)

func getJab(user *testClient) api.LessonDetail {
	return getJSON[api.LessonDetail](user, "/lessons/jab")
}

func TestSubmissionMovesThroughEveryStage(t *testing.T) {
	t.Parallel()
	server := startServerWithoutWorker(t)
	user := server.registerUser()
	release := server.analyser.blockAnalyses(t)
	clip := generateClip(t, 8)

	created := user.createSubmission("jab", clip)
	assert.Equal(t, api.SubmissionStatusUploading, created.Status)

	user.sendChunk(*created.UploadURL, 0, clip).requireStatus(http.StatusNoContent)
	assert.Equal(t, api.SubmissionStatusQueued, user.getSubmission(created.ID).Status)

	server.startWorker(server.analyser)
	server.analyser.waitForCalls(t, 1)
	assert.Equal(t, api.SubmissionStatusAnalysing, user.getSubmission(created.ID).Status)

	release()
	assert.Equal(t, api.SubmissionStatusDone, user.waitForOutcome(created.ID).Status)
}

func TestResultHasVerdictScoreAndRowForEachCriterion(t *testing.T) {
	t.Parallel()
	user := startServer(t).registerUser()

	result := user.submitAttempt("jab").Result

	assert.Equal(t, api.VerdictPass, result.Verdict)
	assert.Equal(t, defaultScore, result.OverallScore)
	criteria := getJab(user).Criteria
	require.Len(t, result.CriterionResults, len(criteria))
	for index, criterion := range criteria {
		assert.Equal(t, criterion.ID, result.CriterionResults[index].CriterionID)
	}
}

func TestOneCriterionBelowThresholdFailsAnOverallScoreOf85(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	server.executeSQL("UPDATE criteria SET weight = 1, pass_threshold = 60")
	server.analyser.setBehaviour(fakeBehaviour{score: 95, criterionScores: map[string]int{"jab.guard": 45}})

	result := server.registerUser().submitAttempt("jab").Result

	assert.Equal(t, 85, result.OverallScore)
	assert.Equal(t, api.VerdictFail, result.Verdict)
}

func TestFirstPassAddsFullXPAndMarksLessonPassed(t *testing.T) {
	t.Parallel()
	user := startServer(t).registerUser()
	require.Equal(t, 100, getJab(user).BaseXp)

	result := user.submitAttempt("jab").Result

	assert.Equal(t, 80, result.XpAwarded)
	assert.Equal(t, 80, user.getProfile().TotalXp)
	assert.Equal(t, api.LessonStatusPassed, getJab(user).Status)
}

func TestNoPoseEarnsNoXPAndIsNoAttempt(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	server.analyser.setBehaviour(fakeBehaviour{hasNoPose: true})
	user := server.registerUser()

	actual := user.submitAttempt("jab")

	requireFailure(t, actual, api.SubmissionErrorCodeNoPose)
	assert.Equal(t, new("no_person"), actual.ErrorDetail)
	assert.Zero(t, user.getProfile().TotalXp)
	assert.Zero(t, getJab(user).Progress.Attempts)
}

func TestJobDeliveredTwiceAwardsXPOnce(t *testing.T) {
	t.Parallel()
	server := startServerWithoutWorker(t)
	stopWorker := server.startWorker(server.analyser)
	release := server.analyser.blockAnalyses(t)
	user := server.registerUser()
	id := user.uploadJab()
	// Another retry count bypasses the queue's own deduplication.
	queue := jobs.NewQueue(server.platform.Redis, server.settings.redis.Namespace, server.platform.Logger)
	require.NoError(t, queue.EnqueueAnalysis(t.Context(), id, 1))
	server.analyser.waitForCalls(t, 2)

	release()
	stopWorker()

	assert.Equal(t, 80, user.getProfile().TotalXp)
	assert.Equal(t, 1, getJab(user).Progress.Attempts)
	assert.NotContains(t, server.readLog(), "task failed")
}

func TestOneOfTwoConcurrentFirstPassesIsARepeat(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	release := server.analyser.blockAnalyses(t)
	user := server.registerUser()
	firstID, secondID := user.uploadJab(), user.uploadJab()
	server.analyser.waitForCalls(t, 2)

	release()

	awards := []int{user.waitForOutcome(firstID).Result.XpAwarded, user.waitForOutcome(secondID).Result.XpAwarded}
	assert.ElementsMatch(t, []int{80, 20}, awards)
	assert.Equal(t, 100, user.getProfile().TotalXp)
}

func TestContentEditLeavesStoredResultUnchanged(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	user := server.registerUser()
	expected := user.submitAttempt("jab")

	server.executeSQL("UPDATE criteria SET title = 'Edited', pass_threshold = 99")

	assert.Equal(t, expected.Result, user.getSubmission(expected.ID).Result)
}

func TestPoseTrackIsServedAfterAnalysis(t *testing.T) {
	t.Parallel()
	user := startServer(t).registerUser()
	id := user.submitAttempt("jab").ID

	track := getJSON[api.PoseTrack](user, buildSubmissionPath(id)+"/pose-track")

	assert.Equal(t, 128, track.Width)
	require.Len(t, track.Frames, 1)
	assert.Len(t, track.Frames[0].Landmarks, 33)
}

func TestPoseTrackIsNotFoundBeforeAnalysis(t *testing.T) {
	t.Parallel()
	user := startServerWithoutWorker(t).registerUser()

	response := user.sendJSON(http.MethodGet, buildSubmissionPath(user.uploadJab())+"/pose-track", nil)

	response.requireError(http.StatusNotFound, api.ErrorCodeNotFound)
}
