package main

import (
	"context"
	"errors"

	"mongkon/server/internal/app"
	"mongkon/server/internal/apperror"
)

const (
	newUserEmail     = "new@example.com"
	trainedUserEmail = "fighter@example.com"
	testPassword     = "mongkon-dev"
)

// createTestLogins registers each test login that does not exist.
func createTestLogins(ctx context.Context, api *app.API) error {
	for _, email := range []string{newUserEmail, trainedUserEmail} {
		if _, err := api.Accounts.Register(ctx, email, testPassword, ""); err != nil && !errors.Is(err, apperror.ErrEmailTaken) {
			return err
		}
	}
	return nil
}
