// Package httpapi serves the API of api/openapi.yaml. That document decides which routes need a token and validates
// each request, so a handler only calls the domain and converts its result.
package httpapi

import (
	"context"
	"fmt"
	"log/slog"
	"net/http"
	"time"

	"github.com/google/uuid"
	tus "github.com/tus/tusd/v2/pkg/handler"
	"gorm.io/gorm"

	"mongkon/server/api"
	"mongkon/server/internal/account"
	"mongkon/server/internal/apperror"
	"mongkon/server/internal/events"
	"mongkon/server/internal/ratelimit"
	"mongkon/server/internal/storage"
	"mongkon/server/internal/submission"
)

// Subscriber delivers the events of one user.
type Subscriber interface {
	Subscribe(userID uuid.UUID) (events <-chan events.Event, unsubscribe func())
}

// Limiter applies rate limits.
type Limiter interface {
	CountRequest(ctx context.Context, rule ratelimit.Rule, subject string) error
}

// ObjectOpener reads stored objects.
type ObjectOpener interface {
	Open(ctx context.Context, key string) (storage.Object, error)
}

// Server implements the generated server interface.
type Server struct {
	DB          *gorm.DB
	Accounts    *account.Service
	Submissions *submission.Service
	Storage     ObjectOpener
	Uploads     *tus.StoreComposer
	Events      Subscriber
	Limiter     Limiter
	Logger      *slog.Logger

	// CheckHealth reports whether PostgreSQL and Redis answer.
	CheckHealth func(ctx context.Context) error
	// GetBaseURL returns the start of the absolute URLs in the response to a request, without a trailing slash.
	GetBaseURL func(request *http.Request) string

	MediaSigningKey   []byte
	UploadIdleTimeout time.Duration
	TrustedProxies    []string
}

// GetHealth implements GET /healthz.
func (s *Server) GetHealth(ctx context.Context, _ api.GetHealthRequestObject) (api.GetHealthResponseObject, error) {
	if err := s.CheckHealth(ctx); err != nil {
		return nil, fmt.Errorf("%w: %w", apperror.ErrUnavailable, err)
	}
	return api.GetHealth200JSONResponse{Status: "ok"}, nil
}
