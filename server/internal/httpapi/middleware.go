package httpapi

import (
	"errors"
	"log/slog"
	"net/http"
	"strings"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/gin-gonic/gin"
	"github.com/google/uuid"
	ginmiddleware "github.com/oapi-codegen/gin-middleware"

	"mongkon/server/internal/logging"
	"mongkon/server/internal/ratelimit"
)

const (
	requestIDHeader  = "X-Request-Id"
	maxJSONBodyBytes = 16 << 10
)

func assignRequestID(c *gin.Context) {
	requestID := uuid.NewString()
	c.Header(requestIDHeader, requestID)
	c.Request = c.Request.WithContext(logging.WithRequestID(c.Request.Context(), requestID))
}

// logRequest omits the query, the headers and the body, which hold signatures, tokens and passwords.
func (s *Server) logRequest(c *gin.Context) {
	startTime := time.Now()
	c.Next()

	level := slog.LevelInfo
	attributes := []any{
		"method", c.Request.Method,
		"path", c.Request.URL.Path,
		"status", c.Writer.Status(),
		"durationMs", time.Since(startTime).Milliseconds(),
	}
	if err := c.Errors.Last(); err != nil {
		level, attributes = slog.LevelError, append(attributes, "error", err.Error())
	}
	s.Logger.Log(c.Request.Context(), level, "request", attributes...)
}

func setDefaultHeaders(c *gin.Context) {
	c.Header("Cache-Control", "no-store")
	c.Header("X-Content-Type-Options", "nosniff")
}

// authorizeRequest requires a bearer token unless the route's operation declares `security: []`. A public operation
// with a body takes credentials, so it is rate limited by client address.
func (s *Server) authorizeRequest(document *openapi3.T) gin.HandlerFunc {
	toGinPath := strings.NewReplacer("{", ":", "}", "")
	publicOperations := map[string]*openapi3.Operation{}
	for path, item := range document.Paths.Map() {
		for method, operation := range item.Operations() {
			if operation.Security != nil && len(*operation.Security) == 0 {
				publicOperations[method+" "+toGinPath.Replace(path)] = operation
			}
		}
	}
	return func(c *gin.Context) {
		operation, isPublic := publicOperations[c.Request.Method+" "+c.FullPath()]
		if !isPublic {
			s.authenticateBearerToken(c)
		} else if operation.RequestBody != nil {
			s.limitAuthenticationRate(c)
		}
	}
}

func (s *Server) authenticateBearerToken(c *gin.Context) {
	token := strings.TrimPrefix(c.GetHeader("Authorization"), "Bearer ")
	principal, err := s.Accounts.AuthenticateToken(c.Request.Context(), token)
	if err != nil {
		abortWithError(c, err)
		return
	}
	c.Set(principalKey, principal)
}

func (s *Server) limitAuthenticationRate(c *gin.Context) {
	if err := s.Limiter.CountRequest(c.Request.Context(), ratelimit.AuthenticationsPerAddress, c.ClientIP()); err != nil {
		abortWithError(c, err)
	}
}

func limitBodySize(c *gin.Context) {
	c.Request.Body = http.MaxBytesReader(c.Writer, c.Request.Body, maxJSONBodyBytes)
}

func validateRequest(document *openapi3.T) gin.HandlerFunc {
	return ginmiddleware.OapiRequestValidatorWithOptions(document, &ginmiddleware.Options{
		// authorizeRequest has already checked the token.
		Options:      openapi3filter.Options{AuthenticationFunc: openapi3filter.NoopAuthenticationFunc},
		ErrorHandler: func(c *gin.Context, message string, _ int) { abortWithInvalidInput(c, errors.New(message)) },
	})
}
