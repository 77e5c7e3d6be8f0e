// Command dev runs the API and a worker with the real analyser in one process. It replaces the hosted services with
// a storage directory, a file mailer and a mock OpenID Connect provider, and creates the test logins.
package main

import (
	"context"
	"flag"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"os"
	"os/signal"
	"syscall"

	"github.com/redis/go-redis/v9"
	"github.com/rs/cors"
	"golang.org/x/sync/errgroup"

	"mongkon/server/internal/analysis"
	"mongkon/server/internal/app"
	"mongkon/server/internal/catalog"
	"mongkon/server/internal/database"
	"mongkon/server/internal/logging"
	"mongkon/server/internal/storage"
)

func main() {
	shouldReset := flag.Bool("reset", false, "delete the database, the Redis keys and the stored files first")
	flag.Parse()

	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := runServer(ctx, *shouldReset)
	stop()
	if err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func runServer(ctx context.Context, shouldReset bool) error {
	settings, err := loadSettings()
	if err != nil {
		return err
	}
	logger := logging.NewLogger(slog.NewTextHandler(os.Stderr, &slog.HandlerOptions{Level: settings.LogLevel}))
	redis.SetLogger(logging.RedisLogger{Logger: logger})

	// Binding first stops a second instance before it resets the data of a running one.
	listener, err := net.Listen("tcp", net.JoinHostPort(settings.Listener.Host, settings.Listener.Port))
	if err != nil {
		return fmt.Errorf("stop the other server or set PORT: %w", err)
	}
	defer listener.Close()
	if err := prepareServices(ctx, settings, shouldReset); err != nil {
		return err
	}
	store, err := storage.OpenDirectory(settings.getStorageDirectory())
	if err != nil {
		return err
	}
	defer store.Close()
	platform, err := app.OpenPlatform(settings.Database, settings.Redis, store, logger)
	if err != nil {
		return err
	}
	defer platform.Close()

	if err := migrateAndPublish(ctx, platform, settings.ContentDirectory); err != nil {
		return err
	}
	api, err := newAPI(platform, settings)
	if err != nil {
		return err
	}
	if err := createTestLogins(ctx, api); err != nil {
		return err
	}
	if err := seedHistory(ctx, platform, settings.ContentDirectory); err != nil {
		return err
	}
	fmt.Printf("API:         http://localhost:%s\nMail:        %s\nTest logins: %s (new) and %s (trained), password %s\n",
		settings.Listener.Port, settings.getMailDirectory(), newUserEmail, trainedUserEmail, testPassword)

	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error { return api.Serve(ctx, listener) })
	group.Go(func() error { return runWorker(ctx, platform, settings) })
	return group.Wait()
}

func migrateAndPublish(ctx context.Context, platform *app.Platform, contentDirectory string) error {
	if err := database.Migrate(ctx, platform.DB); err != nil {
		return err
	}
	content, err := catalog.ReadContent(contentDirectory)
	if err != nil {
		return err
	}
	return catalog.PublishContent(ctx, platform.DB, platform.Storage, content)
}

func newAPI(platform *app.Platform, settings devSettings) (*app.API, error) {
	identityProvider, err := newMockIdentityProvider("localhost:" + settings.Listener.Port)
	if err != nil {
		return nil, err
	}
	settings.API.IdentityProviders = append(settings.API.IdentityProviders, identityProvider.getSettings())
	// A phone and the browser preview reach the server under different host names.
	getBaseURL := func(request *http.Request) string { return "http://" + request.Host }
	api, err := app.NewAPI(platform, settings.API, fileMailer{directory: settings.getMailDirectory()}, getBaseURL)
	if err != nil {
		return nil, err
	}

	mux := http.NewServeMux()
	mux.Handle("/", api.Handler)
	identityProvider.registerRoutes(mux)
	api.Handler = cors.New(cors.Options{
		AllowedMethods: []string{http.MethodGet, http.MethodHead, http.MethodPost, http.MethodPut, http.MethodPatch, http.MethodDelete},
		AllowedHeaders: []string{"*"},
		ExposedHeaders: []string{"Tus-Resumable", "Upload-Offset", "Upload-Length", "X-Request-Id"},
		MaxAge:         600,
	}).Handler(mux)
	return api, nil
}

func runWorker(ctx context.Context, platform *app.Platform, settings devSettings) error {
	options, err := analysis.FindDevelopmentOptions()
	if err != nil {
		return err
	}
	analyser, err := analysis.NewAnalyser(options)
	if err != nil {
		return err
	}
	return app.RunWorker(ctx, platform, settings.Worker, analyser)
}
