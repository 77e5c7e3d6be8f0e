// Package testdb gives each test its own PostgreSQL database, on the server of DATABASE_URL or the local socket.
package testdb

import (
	"cmp"
	"context"
	"crypto/rand"
	"crypto/sha256"
	"errors"
	"fmt"
	"io/fs"
	"net/url"
	"os"
	"strings"
	"sync"
	"testing"

	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"mongkon/server/internal/database"
	"mongkon/server/migrations"
)

// PoolSize keeps parallel tests under PostgreSQL's default limit of 100 connections.
const PoolSize = 4

// Database is the name of a test database.
type Database string

// Open returns a connection to an empty, migrated database that is dropped when the test ends.
func Open(t testing.TB) *gorm.DB {
	t.Helper()
	created, err := Create()
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, created.Drop()) })
	db, err := database.Open(created.URL(), PoolSize)
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, database.Close(db)) })
	return db
}

// Create returns an empty, migrated database. The caller drops it.
func Create() (Database, error) {
	template, err := getMigratedTemplate()
	if err != nil {
		return "", err
	}
	return template.Clone()
}

// Clone copies the database, which must have no open connection. The caller drops the copy.
func (d Database) Clone() (Database, error) {
	clone := Database("mongkon_test_" + strings.ToLower(rand.Text()))
	return clone, executeStatement(fmt.Sprintf("CREATE DATABASE %s TEMPLATE %s", clone, d))
}

// Drop deletes the database.
func (d Database) Drop() error {
	return executeStatement(fmt.Sprintf("DROP DATABASE %s", d))
}

// URL returns the address of the database.
func (d Database) URL() string {
	serverURL, err := url.Parse(cmp.Or(os.Getenv("DATABASE_URL"), "postgres:///"))
	if err != nil {
		panic("DATABASE_URL is not a URL")
	}
	serverURL.Path = "/" + string(d)
	return serverURL.String()
}

var getAdminConnection = sync.OnceValues(func() (*gorm.DB, error) {
	return database.Open(Database("postgres").URL(), PoolSize)
})

func executeStatement(statement string) error {
	admin, err := getAdminConnection()
	if err != nil {
		return err
	}
	return admin.Exec(statement).Error
}

// getMigratedTemplate returns a database named after the hash of the migrations, so that every test process and
// every later run with the same schema shares it.
var getMigratedTemplate = sync.OnceValues(func() (Database, error) {
	hash, err := hashMigrations()
	if err != nil {
		return "", err
	}
	admin, err := getAdminConnection()
	if err != nil {
		return "", err
	}
	template := Database("mongkon_template_" + hash)
	return template, admin.Transaction(func(tx *gorm.DB) error {
		if err := tx.Exec("SELECT pg_advisory_xact_lock(hashtext(?))", template).Error; err != nil {
			return err
		}
		var matchCount int64
		if err := tx.Table("pg_database").Where("datname = ?", template).Count(&matchCount).Error; err != nil {
			return err
		}
		if matchCount > 0 {
			return nil
		}
		return createMigratedTemplate(template)
	})
})

// createMigratedTemplate names the database last, so that a failed migration leaves no template.
func createMigratedTemplate(template Database) error {
	candidate, err := Database("template0").Clone()
	if err != nil {
		return err
	}
	db, err := database.Open(candidate.URL(), PoolSize)
	if err != nil {
		return err
	}
	if err := errors.Join(database.Migrate(context.Background(), db), database.Close(db)); err != nil {
		return errors.Join(err, candidate.Drop())
	}
	return executeStatement(fmt.Sprintf("ALTER DATABASE %s RENAME TO %s", candidate, template))
}

func hashMigrations() (string, error) {
	names, err := fs.Glob(migrations.Files, "*.sql")
	if err != nil {
		return "", err
	}
	hash := sha256.New()
	for _, name := range names {
		content, err := migrations.Files.ReadFile(name)
		if err != nil {
			return "", err
		}
		hash.Write(content)
	}
	return fmt.Sprintf("%.8x", hash.Sum(nil)), nil
}
