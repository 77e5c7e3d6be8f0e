package test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func (s *testServer) countRowsByTable() map[string]int {
	tables, err := s.db.Migrator().GetTables()
	require.NoError(s.t, err)
	rowCounts := map[string]int{}
	for _, table := range tables {
		rowCounts[table] = s.countRows(table)
	}
	return rowCounts
}

// registerUserWithData creates a user with a result, a deleted submission, a partial upload and a reset code.
func (s *testServer) registerUserWithData() *testClient {
	user := s.registerUser()
	user.waitForPlaybackCopy(user.uploadJab())
	user.deleteSubmission(user.uploadFirstHalf().ID)
	user.uploadFirstHalf()
	s.requestResetCode(user.email)
	return user
}

func (c *testClient) deleteAccount() {
	c.t.Helper()
	c.sendJSON(http.MethodDelete, "/account", nil).requireStatus(http.StatusNoContent)
}

// assertAccountRemoved waits for the confirming e-mail, which ends the removal.
func (s *testServer) assertAccountRemoved(user *testClient, expectedRowCounts map[string]int) {
	s.t.Helper()
	message := receiveValue(s.t, s.mailer)
	assert.Equal(s.t, user.email, message.To)
	assert.Contains(s.t, message.Subject, "deleted")
	waitUntil(s.t, "the removal commits", func() bool { return s.countRows("users") == expectedRowCounts["users"] })
	assert.Equal(s.t, expectedRowCounts, s.countRowsByTable())
	assert.Empty(s.t, user.listStoredFiles())
	assert.Empty(s.t, s.listUploadFiles())
}

func TestAccountDeletionRemovesEveryRowAndFileOfOneUser(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	otherUser := server.registerUser()
	otherSubmission := otherUser.waitForPlaybackCopy(otherUser.uploadJab())
	expectedRowCounts := server.countRowsByTable()
	user := server.registerUserWithData()

	user.deleteAccount()

	server.assertAccountRemoved(user, expectedRowCounts)
	otherUser.downloadMedia(*otherSubmission.ClipURL).requireStatus(http.StatusOK)
}

func TestMaintenanceRemovesAccountWhoseTaskRedisLost(t *testing.T) {
	t.Parallel()
	server, redisServer := startServerWithOwnRedis(t)
	server.startWorker(server.analyser)
	expectedRowCounts := server.countRowsByTable()
	user := server.registerUserWithData()
	redisServer.Stop()
	user.deleteAccount()
	server.restartRedis(redisServer)

	server.runMaintenance()

	server.assertAccountRemoved(user, expectedRowCounts)
}

func TestAccountDeletionLocksAccountBeforeRemoval(t *testing.T) {
	t.Parallel()
	server := startServerWithoutWorker(t)
	server.storage.isReadOnly.Store(true)
	phone := server.registerUser()
	tablet := server.loginUser(phone.email)

	phone.deleteAccount()

	tablet.requireSignedOut()
	server.sendLogin(phone.email, testPassword).requireStatus(http.StatusUnauthorized)
	assert.Equal(t, 1, server.countRows("users"))
}

func TestAccountDeletionFreesEmailBeforeRemoval(t *testing.T) {
	t.Parallel()
	server := startServerWithoutWorker(t)
	server.storage.isReadOnly.Store(true)
	user := server.registerUser()

	user.deleteAccount()

	server.sendRegistration(user.email, testPassword).requireStatus(http.StatusCreated)
	assert.Equal(t, 2, server.countRows("users"))
}
