// Package apperror declares the errors that a client can cause or act on. Domain code wraps one with the
// offending parameter, as in fmt.Errorf("%w: lesson id=%q", apperror.ErrNotFound, id), and httpapi maps it to a
// status and returns its text. Any other error is internal, and its text is only logged.
package apperror

import "errors"

// The domain errors.
var (
	ErrInvalidInput      = errors.New("invalid input")
	ErrUnauthenticated   = errors.New("missing, expired or revoked token")
	ErrWrongCredentials  = errors.New("wrong credentials")
	ErrEmailTaken        = errors.New("email is already registered")
	ErrInvalidResetCode  = errors.New("wrong or expired reset code")
	ErrNotFound          = errors.New("not found")
	ErrLessonLocked      = errors.New("lesson is locked")
	ErrInvalidState      = errors.New("invalid state")
	ErrSubmissionDeleted = errors.New("submission was deleted")
	ErrClipTooShort      = errors.New("clip is too short")
	ErrClipTooLong       = errors.New("clip is too long")
	ErrClipTooLarge      = errors.New("clip is too large")
	ErrRateLimited       = errors.New("rate limit exceeded")
	ErrUnavailable       = errors.New("a dependency is unavailable")
)
