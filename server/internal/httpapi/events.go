package httpapi

import (
	"context"
	"errors"
	"fmt"
	"net/http"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/gorilla/websocket"

	"mongkon/server/api"
	"mongkon/server/internal/apperror"
	"mongkon/server/internal/events"
)

const (
	closeCodeUnauthenticated = 4401
	// messageTimeout bounds the wait for the token, and each write.
	messageTimeout = 10 * time.Second
	pingInterval   = 30 * time.Second
)

// Any origin may connect, because the token travels in a message and never in a cookie.
var upgrader = websocket.Upgrader{CheckOrigin: func(*http.Request) bool { return true }}

// streamEvents implements GET /events.
func (s *Server) streamEvents(c *gin.Context) {
	connection, err := upgrader.Upgrade(c.Writer, c.Request, nil)
	if err != nil {
		return // Upgrade has written the error response.
	}
	defer connection.Close()

	closeCode := websocket.CloseGoingAway
	if err := s.forwardEvents(c.Request.Context(), connection); errors.Is(err, apperror.ErrUnauthenticated) {
		closeCode = closeCodeUnauthenticated
	}
	_ = connection.WriteControl(websocket.CloseMessage, websocket.FormatCloseMessage(closeCode, ""), time.Now().Add(messageTimeout))
}

// forwardEvents returns when the client disconnects, its token becomes invalid or the server stops.
func (s *Server) forwardEvents(ctx context.Context, connection *websocket.Conn) error {
	token, err := readToken(connection)
	if err != nil {
		return err
	}
	principal, err := s.Accounts.AuthenticateToken(ctx, token)
	if err != nil {
		return err
	}
	userEvents, unsubscribe := s.Events.Subscribe(principal.UserID)
	defer unsubscribe()
	disconnections := make(chan error, 1)
	go func() { disconnections <- readUntilDisconnected(connection) }()
	pings := time.Tick(pingInterval)

	err = writeEvent(connection, api.ServerEvent{Type: api.ServerEventTypeReady})
	for err == nil {
		select {
		case event := <-userEvents:
			// The token may have been revoked since the connection opened.
			if _, err = s.Accounts.AuthenticateToken(ctx, token); err == nil {
				err = writeEvent(connection, convertEvent(event))
			}
		case <-pings:
			err = connection.WriteControl(websocket.PingMessage, nil, time.Now().Add(messageTimeout))
		case err = <-disconnections:
		case <-ctx.Done():
			err = ctx.Err()
		}
	}
	return err
}

func readToken(connection *websocket.Conn) (string, error) {
	connection.SetReadLimit(maxJSONBodyBytes)
	if err := connection.SetReadDeadline(time.Now().Add(messageTimeout)); err != nil {
		return "", err
	}
	var authentication api.EventsAuthentication
	if err := connection.ReadJSON(&authentication); err != nil {
		return "", fmt.Errorf("read first message: %w", err)
	}
	return authentication.Token, nil
}

// readUntilDisconnected processes control frames. A client that misses two pings is disconnected.
func readUntilDisconnected(connection *websocket.Conn) error {
	extendDeadline := func(string) error { return connection.SetReadDeadline(time.Now().Add(2*pingInterval + messageTimeout)) }
	connection.SetPongHandler(extendDeadline)
	err := extendDeadline("")
	for err == nil {
		_, _, err = connection.NextReader()
	}
	return err
}

func writeEvent(connection *websocket.Conn, event api.ServerEvent) error {
	if err := connection.SetWriteDeadline(time.Now().Add(messageTimeout)); err != nil {
		return err
	}
	return connection.WriteJSON(event)
}

func convertEvent(event events.Event) api.ServerEvent {
	if event.IsDeleted {
		return api.ServerEvent{Type: api.ServerEventTypeSubmissionDeleted, SubmissionID: &event.SubmissionID}
	}
	status := api.SubmissionStatus(event.Status)
	return api.ServerEvent{Type: api.ServerEventTypeSubmissionChanged, SubmissionID: &event.SubmissionID, Status: &status}
}
