// Package test exercises the composed server through HTTP, with real PostgreSQL, Redis and ffmpeg.
package test

import (
	"context"
	"errors"
	"log"
	"os"
	"testing"

	redislogging "github.com/redis/go-redis/v9/logging"

	"mongkon/server/internal/catalog"
	"mongkon/server/internal/database"
	"mongkon/server/internal/storage"
	"mongkon/server/test/testdb"
)

// The content is published once. Each test clones publishedDatabase, and all share storageDirectory, where user ids
// keep their objects apart.
var (
	publishedContent  catalog.Content
	publishedDatabase testdb.Database
	storageDirectory  string
)

func TestMain(m *testing.M) {
	redislogging.Disable()
	if err := runTests(m); err != nil {
		log.Fatal(err)
	}
}

func runTests(m *testing.M) (err error) {
	if storageDirectory, err = os.MkdirTemp("", "mongkon-test-"); err != nil {
		return err
	}
	defer os.RemoveAll(storageDirectory)
	if publishedDatabase, err = testdb.Create(); err != nil {
		return err
	}
	defer func() { err = errors.Join(err, publishedDatabase.Drop()) }()
	if err := publishContent(); err != nil {
		return err
	}
	m.Run()
	return nil
}

func publishContent() (err error) {
	if publishedContent, err = catalog.ReadContent("../content"); err != nil {
		return err
	}
	store, err := storage.OpenDirectory(storageDirectory)
	if err != nil {
		return err
	}
	defer store.Close()
	db, err := database.Open(publishedDatabase.URL(), testdb.PoolSize)
	if err != nil {
		return err
	}
	defer database.Close(db)
	return catalog.PublishContent(context.Background(), db, store, publishedContent)
}
