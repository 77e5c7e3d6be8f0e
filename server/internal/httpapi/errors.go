package httpapi

import (
	"context"
	"errors"
	"fmt"
	"net/http"
	"runtime/debug"

	"github.com/gin-gonic/gin"

	"mongkon/server/api"
	"mongkon/server/internal/apperror"
	"mongkon/server/internal/database"
)

// statusClientClosedRequest keeps a request that its client abandoned out of the 5xx logs.
const statusClientClosedRequest = 499

var errorResponses = []struct {
	err    error
	status int
	code   api.ErrorCode
}{
	{apperror.ErrInvalidInput, http.StatusBadRequest, api.ErrorCodeInvalidRequest},
	{apperror.ErrInvalidResetCode, http.StatusBadRequest, api.ErrorCodeInvalidResetCode},
	{apperror.ErrUnauthenticated, http.StatusUnauthorized, api.ErrorCodeUnauthenticated},
	{apperror.ErrWrongCredentials, http.StatusUnauthorized, api.ErrorCodeWrongCredentials},
	{apperror.ErrLessonLocked, http.StatusForbidden, api.ErrorCodeLessonLocked},
	{apperror.ErrNotFound, http.StatusNotFound, api.ErrorCodeNotFound},
	{apperror.ErrEmailTaken, http.StatusConflict, api.ErrorCodeEmailTaken},
	{apperror.ErrInvalidState, http.StatusConflict, api.ErrorCodeInvalidState},
	{apperror.ErrSubmissionDeleted, http.StatusGone, api.ErrorCodeSubmissionDeleted},
	{apperror.ErrClipTooShort, http.StatusUnprocessableEntity, api.ErrorCodeClipTooShort},
	{apperror.ErrClipTooLong, http.StatusUnprocessableEntity, api.ErrorCodeClipTooLong},
	{apperror.ErrClipTooLarge, http.StatusUnprocessableEntity, api.ErrorCodeClipTooLarge},
	{apperror.ErrRateLimited, http.StatusTooManyRequests, api.ErrorCodeRateLimited},
	{apperror.ErrUnavailable, http.StatusServiceUnavailable, api.ErrorCodeUnavailable},
}

// abortWithError ends the request with the response for err. The cause of a 5xx goes to the log, not to the client.
func abortWithError(c *gin.Context, err error) {
	if errors.Is(err, context.Canceled) {
		c.AbortWithStatus(statusClientClosedRequest)
		return
	}
	if database.IsInvalidText(err) {
		err = fmt.Errorf("%w: text contains a NUL character or invalid UTF-8", apperror.ErrInvalidInput)
	}
	status, body := http.StatusInternalServerError, api.Error{Code: api.ErrorCodeInternal, Message: err.Error()}
	for _, response := range errorResponses {
		if errors.Is(err, response.err) {
			status, body.Code = response.status, response.code
			break
		}
	}
	if status >= http.StatusInternalServerError {
		_ = c.Error(err)
		body.Message = http.StatusText(status)
	}
	c.AbortWithStatusJSON(status, body)
}

func abortWithInvalidInput(c *gin.Context, err error) {
	abortWithError(c, fmt.Errorf("%w: %w", apperror.ErrInvalidInput, err))
}

func abortWithPanic(c *gin.Context, recovered any) {
	abortWithError(c, fmt.Errorf("panic: %v\n%s", recovered, debug.Stack()))
}
