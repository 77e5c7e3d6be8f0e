package app

import (
	"context"
	"crypto/hmac"
	"crypto/sha256"
	"errors"
	"log/slog"
	"net"
	"net/http"
	"time"

	"golang.org/x/sync/errgroup"

	"mongkon/server/internal/account"
	"mongkon/server/internal/config"
	"mongkon/server/internal/httpapi"
	"mongkon/server/internal/ratelimit"
	"mongkon/server/internal/submission"
	"mongkon/server/internal/upload"
)

const (
	// readTimeout bounds the reading of a request. The upload and WebSocket handlers set their own deadlines.
	readTimeout     = 30 * time.Second
	idleTimeout     = 2 * time.Minute
	shutdownTimeout = 25 * time.Second
)

// API is an API process. Besides HTTP it runs the account tasks and the maintenance job, which need the upload
// directory and must not wait behind analyses.
type API struct {
	// Handler may be wrapped before Serve is called.
	Handler     http.Handler
	Accounts    *account.Service
	Submissions *submission.Service

	platform            *Platform
	maintenanceInterval time.Duration
}

// NewAPI composes an API process. getBaseURL returns the start of the URLs in a response.
func NewAPI(platform *Platform, settings config.API, mailer account.Mailer, getBaseURL func(*http.Request) string) (*API, error) {
	uploads, err := upload.OpenStore(settings.UploadDirectory)
	if err != nil {
		return nil, err
	}
	limiter := ratelimit.NewLimiter(platform.Redis, platform.namespace)
	submissions := &submission.Service{Dependencies: platform.buildSubmissionDependencies(), Uploads: uploads}
	accounts := &account.Service{
		DB:           platform.DB,
		Queue:        platform.queue,
		Mailer:       mailer,
		Limiter:      limiter,
		Submissions:  submissions,
		Logger:       platform.Logger,
		TokenKey:     deriveKey(settings.SecretKey, "session token"),
		ResetCodeKey: deriveKey(settings.SecretKey, "reset code"),
	}
	for _, provider := range settings.IdentityProviders {
		accounts.IdentityProviders = append(accounts.IdentityProviders, &account.IdentityProvider{IdentityProvider: provider})
	}
	handler, err := httpapi.NewHandler(&httpapi.Server{
		DB:                platform.DB,
		Accounts:          accounts,
		Submissions:       submissions,
		Storage:           platform.Storage,
		Uploads:           uploads.NewComposer(),
		Events:            platform.bus,
		Limiter:           limiter,
		Logger:            platform.Logger,
		CheckHealth:       platform.checkHealth,
		GetBaseURL:        getBaseURL,
		MediaSigningKey:   deriveKey(settings.SecretKey, "media URL"),
		UploadIdleTimeout: settings.UploadIdleTimeout,
		TrustedProxies:    settings.TrustedProxies,
	})
	if err != nil {
		return nil, err
	}
	return &API{
		Handler:             handler,
		Accounts:            accounts,
		Submissions:         submissions,
		platform:            platform,
		maintenanceInterval: settings.MaintenanceInterval,
	}, nil
}

// Serve runs until ctx ends, and then waits for the running requests and tasks.
func (a *API) Serve(ctx context.Context, listener net.Listener) error {
	group, ctx := errgroup.WithContext(ctx)
	a.platform.bus.Start(ctx)
	group.Go(func() error { a.repeatMaintenance(ctx); return nil })
	group.Go(func() error { return a.platform.queue.ConsumeAccountTasks(ctx, a.Accounts, a.Accounts.Mailer) })
	group.Go(func() error { return a.serveHTTP(ctx, listener) })
	return group.Wait()
}

// RunMaintenance runs the periodic job once.
func (a *API) RunMaintenance(ctx context.Context) error {
	return errors.Join(a.Submissions.RunMaintenance(ctx), a.Accounts.RunMaintenance(ctx))
}

// repeatMaintenance uses a timer and not asynq's scheduler, because it repairs what Redis lost.
func (a *API) repeatMaintenance(ctx context.Context) {
	for {
		select {
		case <-ctx.Done():
			return
		case <-time.After(a.maintenanceInterval):
			if err := a.RunMaintenance(ctx); err != nil && ctx.Err() == nil {
				a.platform.Logger.ErrorContext(ctx, "maintenance failed", "error", err)
			}
		}
	}
}

func (a *API) serveHTTP(ctx context.Context, listener net.Listener) error {
	// Requests outlive ctx. Cancelling them last also closes the WebSockets, which Shutdown ignores.
	requestContext, cancelRequests := context.WithCancel(context.WithoutCancel(ctx))
	defer cancelRequests()
	server := &http.Server{
		Handler:     a.Handler,
		ReadTimeout: readTimeout,
		IdleTimeout: idleTimeout,
		BaseContext: func(net.Listener) context.Context { return requestContext },
		ErrorLog:    slog.NewLogLogger(a.platform.Logger.Handler(), slog.LevelWarn),
	}
	serveErrors := make(chan error, 1)
	go func() { serveErrors <- server.Serve(listener) }()
	select {
	case err := <-serveErrors:
		return err
	case <-ctx.Done():
	}

	shutdownContext, cancelShutdown := context.WithTimeout(requestContext, shutdownTimeout)
	defer cancelShutdown()
	if err := server.Shutdown(shutdownContext); err != nil {
		a.platform.Logger.WarnContext(ctx, "closing unfinished requests", "error", err)
	}
	return server.Close()
}

// deriveKey gives each use of the secret its own key.
func deriveKey(secretKey, purpose string) []byte {
	hash := hmac.New(sha256.New, []byte(secretKey))
	hash.Write([]byte(purpose))
	return hash.Sum(nil)
}
