// Package mail sends plain-text e-mail.
package mail

import (
	"context"
	"errors"
	"fmt"

	gomail "github.com/wneessen/go-mail"

	"mongkon/server/internal/config"
)

// Message is an e-mail to one recipient.
type Message struct {
	To      string `json:"to"`
	Subject string `json:"subject"`
	Body    string `json:"body"`
}

// SMTPSender sends messages through an SMTP server.
type SMTPSender struct {
	client *gomail.Client
	from   string
}

// NewSMTPSender returns a sender that connects for each message.
func NewSMTPSender(settings config.SMTP) (*SMTPSender, error) {
	securityOptions := map[string]gomail.Option{
		"starttls": gomail.WithTLSPolicy(gomail.TLSMandatory),
		"tls":      gomail.WithSSL(),
		"none":     gomail.WithTLSPolicy(gomail.NoTLS),
	}
	options := []gomail.Option{gomail.WithPort(settings.Port), securityOptions[settings.Security]}
	if settings.Username != "" {
		options = append(options,
			gomail.WithSMTPAuth(gomail.SMTPAuthAutoDiscover),
			gomail.WithUsername(settings.Username),
			gomail.WithPassword(settings.Password),
		)
	}
	client, err := gomail.NewClient(settings.Host, options...)
	if err != nil {
		return nil, fmt.Errorf("configure SMTP host=%q: %w", settings.Host, err)
	}
	return &SMTPSender{client: client, from: settings.From}, nil
}

// SendMessage delivers message to the SMTP server.
func (s *SMTPSender) SendMessage(ctx context.Context, message Message) error {
	email := gomail.NewMsg()
	if err := errors.Join(email.FromFormat("Mongkon", s.from), email.To(message.To)); err != nil {
		return fmt.Errorf("address message: %w", err)
	}
	email.Subject(message.Subject)
	email.SetBodyString(gomail.TypeTextPlain, message.Body)
	if err := s.client.DialAndSendWithContext(ctx, email); err != nil {
		return fmt.Errorf("send message: %w", err)
	}
	return nil
}
