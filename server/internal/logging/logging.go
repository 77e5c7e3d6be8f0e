// Package logging builds the structured logger.
package logging

import (
	"context"
	"fmt"
	"log/slog"
)

type requestIDKey struct{}

// NewLogger returns a logger that adds the request id of a record's context to the record.
func NewLogger(handler slog.Handler) *slog.Logger {
	return slog.New(requestIDHandler{handler})
}

// WithRequestID returns a context that carries requestID.
func WithRequestID(ctx context.Context, requestID string) context.Context {
	return context.WithValue(ctx, requestIDKey{}, requestID)
}

type requestIDHandler struct {
	slog.Handler
}

func (h requestIDHandler) Handle(ctx context.Context, record slog.Record) error {
	if requestID, isSet := ctx.Value(requestIDKey{}).(string); isSet {
		record.AddAttrs(slog.String("requestId", requestID))
	}
	return h.Handler.Handle(ctx, record)
}

func (h requestIDHandler) WithAttrs(attrs []slog.Attr) slog.Handler {
	return requestIDHandler{h.Handler.WithAttrs(attrs)}
}

func (h requestIDHandler) WithGroup(name string) slog.Handler {
	return requestIDHandler{h.Handler.WithGroup(name)}
}

// RedisLogger adapts Logger for redis.SetLogger.
type RedisLogger struct {
	Logger *slog.Logger
}

// Printf logs at the debug level, because go-redis also returns each failure to its caller.
func (l RedisLogger) Printf(ctx context.Context, format string, args ...any) {
	l.Logger.DebugContext(ctx, fmt.Sprintf(format, args...))
}
