package test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"mongkon/server/api"
)

// dialEvents opens the WebSocket and sends the client's token.
func (c *testClient) dialEvents() *websocket.Conn {
	connection, response, err := websocket.DefaultDialer.Dial(strings.Replace(c.baseURL, "http", "ws", 1)+"/events", nil)
	require.NoError(c.t, err)
	require.NoError(c.t, response.Body.Close())
	c.t.Cleanup(func() { _ = connection.Close() })
	require.NoError(c.t, connection.SetReadDeadline(time.Now().Add(waitTimeout)))
	require.NoError(c.t, connection.WriteJSON(api.EventsAuthentication{Token: c.token}))
	return connection
}

func (c *testClient) subscribeToEvents() *websocket.Conn {
	connection := c.dialEvents()
	require.Equal(c.t, api.ServerEventTypeReady, readEvent(c.t, connection).Type)
	return connection
}

func readEvent(t testing.TB, connection *websocket.Conn) (event api.ServerEvent) {
	t.Helper()
	require.NoError(t, connection.ReadJSON(&event))
	return event
}

func assertClosed(t *testing.T, connection *websocket.Conn, expectedCode int) {
	t.Helper()
	_, _, err := connection.ReadMessage()
	assert.True(t, websocket.IsCloseError(err, expectedCode), "error: %v", err)
}

func TestEventsReportEachStatusAndThePlaybackCopy(t *testing.T) {
	t.Parallel()
	server := startServerWithoutWorker(t)
	user := server.registerUser()
	connection := user.subscribeToEvents()

	id := user.uploadJab()
	server.startWorker(server.analyser)

	for _, status := range []api.SubmissionStatus{"queued", "analysing", "done", "done"} {
		assert.Equal(t, api.ServerEvent{Type: api.ServerEventTypeSubmissionChanged, SubmissionID: &id, Status: &status}, readEvent(t, connection))
	}
	assert.NotNil(t, user.getSubmission(id).ClipURL)
}

func TestEventsReachOnlyTheOwner(t *testing.T) {
	t.Parallel()
	server := startServerWithoutWorker(t)
	user := server.registerUser()
	connection := user.subscribeToEvents()

	server.registerUser().uploadJab()
	ownID := user.uploadJab()

	assert.Equal(t, &ownID, readEvent(t, connection).SubmissionID)
}

func TestDeletionReachesEveryDeviceOfTheOwner(t *testing.T) {
	t.Parallel()
	user := startServerWithoutWorker(t).registerUser()
	id := user.uploadFirstHalf().ID
	phone, tablet := user.subscribeToEvents(), user.subscribeToEvents()

	user.deleteSubmission(id)

	expected := api.ServerEvent{Type: api.ServerEventTypeSubmissionDeleted, SubmissionID: &id}
	assert.Equal(t, expected, readEvent(t, phone))
	assert.Equal(t, expected, readEvent(t, tablet))
}

func TestEventsCloseWithoutValidToken(t *testing.T) {
	t.Parallel()

	assertClosed(t, startServerWithoutWorker(t).newAnonymousClient().dialEvents(), 4401)
}

func TestEventsStopAfterLogout(t *testing.T) {
	t.Parallel()
	server := startServerWithoutWorker(t)
	phone := server.registerUser()
	connection := phone.subscribeToEvents()
	phone.sendJSON(http.MethodPost, "/auth/logout", nil).requireStatus(http.StatusNoContent)

	server.loginUser(phone.email).uploadJab()

	assertClosed(t, connection, 4401)
}

func TestShutdownClosesEventConnections(t *testing.T) {
	t.Parallel()
	server := startServerWithoutWorker(t)
	connection := server.registerUser().subscribeToEvents()

	server.stopAPI()

	assertClosed(t, connection, websocket.CloseGoingAway)
}
