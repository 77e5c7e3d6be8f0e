package account

import (
	"fmt"

	"mongkon/server/internal/mail"
)

const resetBody = `Your Mongkon password reset code is:

%s

Enter it in the app within %.0f minutes. It works once.

If you did not ask for it, ignore this e-mail. Your password has not changed.
`

const removalBody = `Your Mongkon account has been deleted, together with your clips, results and fighter profile.

Thank you for training with us. You are welcome back at any time.
`

func buildResetMessage(email, code string) mail.Message {
	return mail.Message{
		To:      email,
		Subject: "Your Mongkon password reset code",
		Body:    fmt.Sprintf(resetBody, code, resetCodeLifetime.Minutes()),
	}
}

func buildRemovalMessage(email string) mail.Message {
	return mail.Message{To: email, Subject: "Your Mongkon account has been deleted", Body: removalBody}
}
