package test

import (
	"errors"
	"net/http"
	"testing"
	"time"

	"github.com/hibiken/asynq"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"mongkon/server/api"
	"mongkon/server/test/testredis"
)

var errTransient = errors.New("transient failure")

// startServerWithOwnRedis starts an API, without a worker, on a Redis server that the test may stop.
func startServerWithOwnRedis(t *testing.T) (*testServer, *testredis.Server) {
	redisServer := testredis.StartServer(t)
	return startServerWithoutWorker(t, func(settings *serverSettings) { settings.redis.URL = redisServer.URL }), redisServer
}

// restartRedis returns when the API has reconnected to the empty server.
func (s *testServer) restartRedis(redisServer *testredis.Server) {
	redisServer.Stop()
	redisServer.Start()
	waitUntil(s.t, "the API is healthy", func() bool { return s.sendHealthCheck().status == http.StatusOK })
}

func (s *testServer) sendHealthCheck() testResponse {
	return s.newAnonymousClient().sendJSON(http.MethodGet, "/healthz", nil)
}

func (s *testServer) ageSubmissions(age time.Duration) {
	s.executeSQL("UPDATE submissions SET updated_at = ?", time.Now().Add(-age))
}

func TestHealthCheckFailsWhileRedisIsDown(t *testing.T) {
	t.Parallel()
	server, redisServer := startServerWithOwnRedis(t)
	server.sendHealthCheck().requireStatus(http.StatusOK)

	redisServer.Stop()

	server.sendHealthCheck().requireError(http.StatusServiceUnavailable, api.ErrorCodeUnavailable)
}

func TestPeriodicJobQueuesUploadThatFinishedWhileRedisWasDown(t *testing.T) {
	t.Parallel()
	redisServer := testredis.StartServer(t)
	server := startServer(t, func(settings *serverSettings) {
		settings.redis.URL = redisServer.URL
		settings.api.MaintenanceInterval = 200 * time.Millisecond
	})
	user := server.registerUser()
	submission := user.uploadFirstHalf()
	redisServer.Stop()
	user.uploadSecondHalf(submission)

	redisServer.Start()

	assert.Equal(t, api.SubmissionStatusDone, user.waitForOutcome(submission.ID).Status)
}

func TestMaintenanceQueuesUploadThatFinishedWhileStorageWasDown(t *testing.T) {
	t.Parallel()
	server := startServerWithoutWorker(t)
	user := server.registerUser()
	submission := user.uploadFirstHalf()
	server.storage.isReadOnly.Store(true)
	user.uploadSecondHalf(submission)
	server.storage.isReadOnly.Store(false)

	server.runMaintenance()

	user.assertDefaultClipQueued(submission)
}

func TestMaintenanceDoesNotRepeatRunningAnalysis(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	release := server.analyser.blockAnalyses(t)
	user := server.registerUser()
	id := user.uploadJab()
	server.analyser.waitForCalls(t, 1)

	server.runMaintenance()

	queueInfo, err := server.newInspector().GetQueueInfo(server.getAnalysisQueueName())
	require.NoError(t, err)
	assert.Equal(t, 1, queueInfo.Size)
	release()
	assert.Equal(t, api.SubmissionStatusDone, user.waitForOutcome(id).Status)
}

func TestAnalysisLostWithItsWorkerAndRedisEndsInOneAward(t *testing.T) {
	t.Parallel()
	server, redisServer := startServerWithOwnRedis(t)
	server.settings.worker.Concurrency = 1
	stalledAnalyser := newFakeAnalyser()
	release := stalledAnalyser.blockAnalyses(t)
	stopStalledWorker := server.startWorker(stalledAnalyser)
	user := server.registerUser()
	id := user.uploadJab()
	stalledAnalyser.waitForCalls(t, 1)
	server.restartRedis(redisServer)

	server.startWorker(server.analyser)
	server.runMaintenance()

	assert.Equal(t, api.SubmissionStatusDone, user.waitForOutcome(id).Status)
	release()
	stopStalledWorker()
	assert.Equal(t, 80, user.getProfile().TotalXp)
}

func TestClipThatCrashedThreeWorkersFailsWithoutAnotherAttempt(t *testing.T) {
	t.Parallel()
	server := startServerWithoutWorker(t)
	user := server.registerUser()
	id := user.uploadJab()
	server.executeSQL("UPDATE submissions SET status = 'analysing', analysis_attempt_count = 3")

	server.startWorker(server.analyser)

	requireFailure(t, user.waitForOutcome(id), api.SubmissionErrorCodeAnalysisFailed)
	assert.Zero(t, server.analyser.callCount.Load())
}

func TestStalledAnalysisEndsInAnalysisFailed(t *testing.T) {
	t.Parallel()
	server := startServer(t, func(settings *serverSettings) { settings.worker.AnalysisTimeout = 300 * time.Millisecond })
	server.analyser.blockAnalyses(t)

	requireFailure(t, server.registerUser().submitAttempt("jab"), api.SubmissionErrorCodeAnalysisFailed)
}

func TestTransientErrorGetsThreeAttempts(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	server.analyser.setBehaviour(fakeBehaviour{err: errTransient})

	requireFailure(t, server.registerUser().submitAttempt("jab"), api.SubmissionErrorCodeAnalysisFailed)

	assert.EqualValues(t, 3, server.analyser.callCount.Load())
}

func TestRetryRunsAfterTaskWasArchived(t *testing.T) {
	t.Parallel()
	server := startServerWithoutWorker(t)
	user := server.registerUser()
	id := user.uploadJab()
	archivedCount, err := server.newInspector().ArchiveAllPendingTasks(server.getAnalysisQueueName())
	require.NoError(t, err)
	require.Equal(t, 1, archivedCount)
	server.executeSQL("UPDATE submissions SET status = 'failed', error_code = 'analysis_failed', analysis_attempt_count = 3")
	server.startWorker(server.analyser)

	retried := user.retrySubmission(id)

	assert.Equal(t, api.SubmissionStatusQueued, retried.Status)
	assert.Equal(t, api.SubmissionStatusDone, user.waitForOutcome(id).Status)
}

func TestMaintenanceKeepsRecentPartialUpload(t *testing.T) {
	t.Parallel()
	server := startServerWithoutWorker(t)
	user := server.registerUser()
	submission := user.uploadFirstHalf()
	server.ageSubmissions(23 * time.Hour)

	server.runMaintenance()

	user.uploadSecondHalf(submission)
	user.assertDefaultClipQueued(submission)
}

func TestMaintenanceFailsAbandonedUpload(t *testing.T) {
	t.Parallel()
	server := startServerWithoutWorker(t)
	user := server.registerUser()
	id := user.uploadFirstHalf().ID
	server.ageSubmissions(25 * time.Hour)

	server.runMaintenance()

	requireFailure(t, user.getSubmission(id), api.SubmissionErrorCodeUploadFailed)
	assert.Empty(t, server.listUploadFiles())
}

func TestRetryUploadsAgainAfterOriginalExpired(t *testing.T) {
	t.Parallel()
	server := startServerWithoutWorker(t)
	user := server.registerUser()
	id := user.uploadJab()
	server.executeSQL("UPDATE submissions SET status = 'failed', error_code = 'analysis_failed'")
	server.ageSubmissions(8 * 24 * time.Hour)
	server.runMaintenance()
	require.Empty(t, user.listStoredFiles())

	retried := user.retrySubmission(id)

	require.Equal(t, api.SubmissionStatusUploading, retried.Status)
	user.sendChunk(*retried.UploadURL, 0, getDefaultClip(t)).requireStatus(http.StatusNoContent)
	user.assertDefaultClipQueued(retried)
}

func TestMaintenanceCreatesPlaybackCopyWhoseTaskRedisLost(t *testing.T) {
	t.Parallel()
	server, redisServer := startServerWithOwnRedis(t)
	require.NoError(t, server.newInspector().PauseQueue(server.settings.redis.Namespace+":playback"))
	stopWorker := server.startWorker(server.analyser)
	user := server.registerUser()
	id := user.submitAttempt("jab").ID
	stopWorker()
	server.restartRedis(redisServer)
	server.startWorker(server.analyser)
	require.Nil(t, user.getSubmission(id).ClipURL)

	server.runMaintenance()

	user.downloadMedia(*user.waitForPlaybackCopy(id).ClipURL).requireStatus(http.StatusOK)
}

func TestMaintenanceDeletesFilesThatDeleteCouldNot(t *testing.T) {
	t.Parallel()
	server := startServerWithoutWorker(t)
	user := server.registerUser()
	id := user.uploadJab()
	server.storage.isReadOnly.Store(true)
	user.deleteSubmission(id)
	server.storage.isReadOnly.Store(false)
	require.NotEmpty(t, user.listStoredFiles())

	server.runMaintenance()

	assert.Empty(t, user.listStoredFiles())
}

func (s *testServer) newInspector() *asynq.Inspector {
	return asynq.NewInspectorFromRedisClient(s.platform.Redis)
}

func (s *testServer) getAnalysisQueueName() string {
	return s.settings.redis.Namespace + ":analysis"
}
