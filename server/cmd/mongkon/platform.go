package main

import (
	"context"
	"log/slog"
	"os"

	"github.com/redis/go-redis/v9"

	"mongkon/server/internal/app"
	"mongkon/server/internal/config"
	"mongkon/server/internal/logging"
	"mongkon/server/internal/storage"
)

// platformSettings are common to serve and worker.
type platformSettings struct {
	Database config.Database
	Redis    config.Redis
	Storage  config.Storage
	LogLevel slog.Level `env:"LOG_LEVEL" envDefault:"info"`
}

// withPlatform calls run with open connections and closes them afterwards.
func withPlatform(ctx context.Context, settings platformSettings, run func(*app.Platform) error) error {
	store, err := storage.OpenURL(ctx, settings.Storage.URL)
	if err != nil {
		return err
	}
	defer store.Close()
	logger := logging.NewLogger(slog.NewJSONHandler(os.Stderr, &slog.HandlerOptions{Level: settings.LogLevel}))
	redis.SetLogger(logging.RedisLogger{Logger: logger})
	platform, err := app.OpenPlatform(settings.Database, settings.Redis, store, logger)
	if err != nil {
		return err
	}
	defer platform.Close()
	return run(platform)
}
