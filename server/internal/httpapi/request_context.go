package httpapi

import (
	"context"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"mongkon/server/api"
	"mongkon/server/internal/account"
)

// Keys of the values that middleware stores in the Gin context.
const (
	principalKey = "principal"
	baseURLKey   = "baseURL"
)

// getPrincipal panics on a route that api/openapi.yaml declares public.
func getPrincipal(ctx context.Context) account.Principal {
	return ctx.Value(principalKey).(account.Principal)
}

func getUserID(ctx context.Context) uuid.UUID {
	return getPrincipal(ctx).UserID
}

func (s *Server) storeBaseURL(c *gin.Context) {
	c.Set(baseURLKey, s.GetBaseURL(c.Request))
}

func buildAbsoluteURL(ctx context.Context, path string) string {
	return ctx.Value(baseURLKey).(string) + path
}

// copyContext gives a handler a context that stays valid after the response. Gin reuses the original for another
// request, while database/sql may still be reading it.
func copyContext(next api.StrictHandlerFunc, _ string) api.StrictHandlerFunc {
	return func(c *gin.Context, request any) (any, error) { return next(c.Copy(), request) }
}
