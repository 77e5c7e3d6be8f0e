// Package app composes the API and the worker. cmd/mongkon, the development server and the API tests all start
// them here, and differ only in the storage, mailer and analyser that they pass in.
package app

import (
	"context"
	"errors"
	"fmt"
	"log/slog"

	"github.com/redis/go-redis/v9"
	"gorm.io/gorm"

	"mongkon/server/internal/config"
	"mongkon/server/internal/database"
	"mongkon/server/internal/events"
	"mongkon/server/internal/jobs"
	"mongkon/server/internal/storage"
	"mongkon/server/internal/submission"
)

// Platform holds the connections of one process.
type Platform struct {
	DB      *gorm.DB
	Redis   *redis.Client
	Storage storage.Store
	Logger  *slog.Logger

	namespace string
	queue     *jobs.Queue
	bus       *events.Bus
}

// OpenPlatform connects to PostgreSQL. Redis is dialled on first use, so a process can start while it is down.
func OpenPlatform(databaseSettings config.Database, redisSettings config.Redis, store storage.Store, logger *slog.Logger) (*Platform, error) {
	redisOptions, err := redis.ParseURL(redisSettings.URL)
	if err != nil {
		return nil, fmt.Errorf("parse REDIS_URL: %w", err)
	}
	db, err := database.Open(databaseSettings.URL, databaseSettings.PoolSize)
	if err != nil {
		return nil, err
	}
	redisClient := redis.NewClient(redisOptions)
	return &Platform{
		DB:        db,
		Redis:     redisClient,
		Storage:   store,
		Logger:    logger,
		namespace: redisSettings.Namespace,
		queue:     jobs.NewQueue(redisClient, redisSettings.Namespace, logger),
		bus:       events.NewBus(redisClient, redisSettings.Namespace, logger),
	}, nil
}

// Close closes the connections to PostgreSQL and Redis.
func (p *Platform) Close() error {
	return errors.Join(p.Redis.Close(), database.Close(p.DB))
}

func (p *Platform) checkHealth(ctx context.Context) error {
	return errors.Join(p.DB.WithContext(ctx).Exec("SELECT 1").Error, p.Redis.Ping(ctx).Err())
}

func (p *Platform) buildSubmissionDependencies() submission.Dependencies {
	return submission.Dependencies{DB: p.DB, Storage: p.Storage, Queue: p.queue, Events: p.bus, Logger: p.Logger}
}
