package main

import (
	"context"
	"fmt"
	"net/url"
	"os"
	"path/filepath"
	"time"

	"mongkon/server/internal/mail"
)

// fileMailer writes each message to <time>-<recipient>.txt in directory.
type fileMailer struct {
	directory string
}

func (m fileMailer) SendMessage(_ context.Context, message mail.Message) error {
	if err := os.MkdirAll(m.directory, 0o700); err != nil {
		return err
	}
	fileName := fmt.Sprintf("%s-%s.txt", time.Now().UTC().Format("20060102T150405.000000"), url.PathEscape(message.To))
	path := filepath.Join(m.directory, fileName)
	content := fmt.Sprintf("To: %s\nSubject: %s\n\n%s", message.To, message.Subject, message.Body)
	fmt.Printf("Mail %q: %s\n", message.Subject, path)
	return os.WriteFile(path, []byte(content), 0o600)
}
