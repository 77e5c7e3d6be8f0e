package main

import (
	"context"
	"errors"
	"fmt"
	"os"
	"strings"

	"github.com/jackc/pgx/v5"
	"github.com/redis/go-redis/v9"

	"mongkon/server/internal/app"
	"mongkon/server/internal/config"
)

// prepareServices checks ffmpeg, PostgreSQL and Redis, and creates the database when it is missing.
func prepareServices(ctx context.Context, settings devSettings, shouldReset bool) error {
	if err := app.CheckVideoPrograms(); err != nil {
		return err
	}
	if err := prepareDatabase(ctx, settings.Database.URL, shouldReset); err != nil {
		// pgx reports each address that it tried on its own line.
		cause := strings.Join(strings.Fields(err.Error()), " ")
		return fmt.Errorf("start PostgreSQL and create a role with CREATEDB (see the README), or set DATABASE_URL: %s", cause)
	}
	if err := prepareRedis(ctx, settings.Redis, shouldReset); err != nil {
		return fmt.Errorf("start Redis or set REDIS_URL: %w", err)
	}
	if !shouldReset {
		return nil
	}
	return errors.Join(
		os.RemoveAll(settings.getStorageDirectory()),
		os.RemoveAll(settings.getMailDirectory()),
		os.RemoveAll(settings.API.UploadDirectory),
	)
}

func prepareDatabase(ctx context.Context, databaseURL string, shouldReset bool) error {
	connectionConfig, err := pgx.ParseConfig(databaseURL)
	if err != nil {
		return err
	}
	name := connectionConfig.Database
	connectionConfig.Database = "postgres"
	connection, err := pgx.ConnectConfig(ctx, connectionConfig)
	if err != nil {
		return err
	}
	defer connection.Close(ctx)

	identifier := pgx.Identifier{name}.Sanitize()
	if shouldReset {
		if _, err := connection.Exec(ctx, "DROP DATABASE IF EXISTS "+identifier); err != nil {
			return err
		}
	}
	var exists bool
	err = connection.QueryRow(ctx, "SELECT EXISTS (SELECT FROM pg_database WHERE datname = $1)", name).Scan(&exists)
	if err != nil || exists {
		return err
	}
	_, err = connection.Exec(ctx, "CREATE DATABASE "+identifier)
	return err
}

func prepareRedis(ctx context.Context, settings config.Redis, shouldReset bool) error {
	options, err := redis.ParseURL(settings.URL)
	if err != nil {
		return err
	}
	client := redis.NewClient(options)
	defer client.Close()
	if !shouldReset {
		return client.Ping(ctx).Err()
	}
	// The pattern matches "asynq:{<namespace>:…" and "rate:<namespace>:…".
	keys, err := client.Keys(ctx, "*[:{]"+settings.Namespace+":*").Result()
	if err != nil || len(keys) == 0 {
		return err
	}
	return client.Del(ctx, keys...).Err()
}
