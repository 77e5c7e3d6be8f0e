package mail_test

import (
	"io"
	"net"
	"testing"

	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"mongkon/server/internal/config"
	"mongkon/server/internal/mail"
)

var testMessage = mail.Message{To: "trainee@example.com", Subject: "Your code", Body: "123456"}

// recordingSession is an SMTP session that records the source of each message.
type recordingSession chan string

func (recordingSession) Reset()                               {}
func (recordingSession) Logout() error                        { return nil }
func (recordingSession) Mail(string, *smtp.MailOptions) error { return nil }
func (recordingSession) Rcpt(string, *smtp.RcptOptions) error { return nil }

func (session recordingSession) Data(reader io.Reader) error {
	source, err := io.ReadAll(reader)
	session <- string(source)
	return err
}

// startPlainTextServer returns a sender for a local SMTP server without TLS.
func startPlainTextServer(t *testing.T, security string) (*mail.SMTPSender, recordingSession) {
	session := make(recordingSession, 1)
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	server := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) { return session, nil }))
	go func() { _ = server.Serve(listener) }()
	t.Cleanup(func() { _ = server.Close() })

	port := listener.Addr().(*net.TCPAddr).Port
	sender, err := mail.NewSMTPSender(config.SMTP{Host: "127.0.0.1", Port: port, Security: security, From: "coach@example.com"})
	require.NoError(t, err)
	return sender, session
}

func TestSendMessageDeliversHeadersAndBody(t *testing.T) {
	sender, received := startPlainTextServer(t, "none")

	require.NoError(t, sender.SendMessage(t.Context(), testMessage))

	actual := <-received
	for _, expected := range []string{`From: "Mongkon" <coach@example.com>`, "To: <trainee@example.com>", "Subject: Your code", "\r\n\r\n123456"} {
		assert.Contains(t, actual, expected)
	}
}

func TestStartTLSRefusesServerWithoutTLS(t *testing.T) {
	sender, received := startPlainTextServer(t, "starttls")

	assert.ErrorContains(t, sender.SendMessage(t.Context(), testMessage), "STARTTLS")
	assert.Empty(t, received)
}
