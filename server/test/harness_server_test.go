package test

import (
	"context"
	"io"
	"log/slog"
	"net"
	"net/http"
	"os"
	"path/filepath"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"mongkon/server/internal/app"
	"mongkon/server/internal/config"
	"mongkon/server/internal/logging"
	"mongkon/server/internal/storage"
	"mongkon/server/internal/submission"
	"mongkon/server/test/testdb"
	"mongkon/server/test/testredis"
)

// waitTimeout only ends a failing test, so it allows for a loaded machine.
const waitTimeout = time.Minute

// serverSemaphore bounds the PostgreSQL connections on a machine with many cores.
var serverSemaphore = make(chan struct{}, 8)

type serverSettings struct {
	database config.Database
	redis    config.Redis
	api      config.API
	worker   config.Worker
}

// testServer is an API with its own database, Redis namespace and upload directory. It stops when its test ends.
type testServer struct {
	t        testing.TB
	settings serverSettings
	baseURL  string
	db       *gorm.DB
	platform *app.Platform
	api      *app.API
	analyser *fakeAnalyser
	mailer   fakeMailer
	storage  *faultyStore
	logPath  string
	// stopAPI returns when the graceful shutdown has finished.
	stopAPI func()
}

// startServer starts an API and a worker with the fake analyser.
func startServer(t testing.TB, options ...func(*serverSettings)) *testServer {
	server := startServerWithoutWorker(t, options...)
	server.startWorker(server.analyser)
	return server
}

// startServerWithoutWorker starts an API whose submissions stay queued. Maintenance runs only in runMaintenance.
func startServerWithoutWorker(t testing.TB, options ...func(*serverSettings)) *testServer {
	serverSemaphore <- struct{}{}
	t.Cleanup(func() { <-serverSemaphore })
	testDatabase, err := publishedDatabase.Clone()
	require.NoError(t, err)
	t.Cleanup(func() { assert.NoError(t, testDatabase.Drop()) })

	settings := serverSettings{
		database: config.Database{URL: testDatabase.URL(), PoolSize: testdb.PoolSize},
		redis:    testredis.CreateNamespace(t),
		api:      config.API{SecretKey: "test-secret", UploadDirectory: t.TempDir(), UploadIdleTimeout: waitTimeout, MaintenanceInterval: time.Hour},
		worker:   config.Worker{Concurrency: 2, AnalysisTimeout: waitTimeout},
	}
	for _, applyOption := range options {
		applyOption(&settings)
	}
	server := &testServer{t: t, settings: settings, analyser: newFakeAnalyser(), mailer: newFakeMailer()}
	server.openPlatform()
	server.startAPI()
	return server
}

func (s *testServer) openPlatform() {
	bucket, err := storage.OpenDirectory(storageDirectory)
	require.NoError(s.t, err)
	s.storage = &faultyStore{Store: bucket}
	s.logPath = filepath.Join(s.t.TempDir(), "server.log")
	logFile, err := os.Create(s.logPath)
	require.NoError(s.t, err)
	logger := logging.NewLogger(slog.NewTextHandler(logFile, &slog.HandlerOptions{Level: slog.LevelDebug}))

	s.platform, err = app.OpenPlatform(s.settings.database, s.settings.redis, s.storage, logger)
	require.NoError(s.t, err)
	s.db = s.platform.DB
	s.t.Cleanup(func() {
		if s.t.Failed() {
			s.t.Log(s.readLog())
		}
		for _, resource := range []io.Closer{s.platform, bucket, logFile} {
			assert.NoError(s.t, resource.Close())
		}
	})
}

func (s *testServer) startAPI() {
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(s.t, err)
	s.baseURL = "http://" + listener.Addr().String()
	s.api, err = app.NewAPI(s.platform, s.settings.api, s.mailer, func(*http.Request) string { return s.baseURL })
	require.NoError(s.t, err)
	s.stopAPI = s.runInBackground(func(ctx context.Context) error { return s.api.Serve(ctx, listener) })
}

// startWorker returns a function that stops the worker gracefully.
func (s *testServer) startWorker(analyser submission.Analyser) (stop func()) {
	return s.runInBackground(func(ctx context.Context) error { return app.RunWorker(ctx, s.platform, s.settings.worker, analyser) })
}

func (s *testServer) runInBackground(run func(context.Context) error) (stop func()) {
	ctx, cancel := context.WithCancel(s.t.Context())
	var running sync.WaitGroup
	running.Go(func() { assert.NoError(s.t, run(ctx)) })
	stop = func() {
		cancel()
		running.Wait()
	}
	s.t.Cleanup(stop)
	return stop
}

func (s *testServer) runMaintenance() {
	s.t.Helper()
	require.NoError(s.t, s.api.RunMaintenance(s.t.Context()))
}

func (s *testServer) executeSQL(statement string, values ...any) {
	s.t.Helper()
	require.NoError(s.t, s.db.Exec(statement, values...).Error)
}

func (s *testServer) countRows(table string) int {
	s.t.Helper()
	var rowCount int64
	require.NoError(s.t, s.db.Table(table).Count(&rowCount).Error)
	return int(rowCount)
}

func (s *testServer) readLog() string {
	content, err := os.ReadFile(s.logPath)
	require.NoError(s.t, err)
	return string(content)
}

func (s *testServer) listUploadFiles() []string {
	paths, err := filepath.Glob(filepath.Join(s.settings.api.UploadDirectory, "*"))
	require.NoError(s.t, err)
	return paths
}

// waitUntil polls condition on the test's goroutine, so condition may use require.
func waitUntil(t testing.TB, description string, condition func() bool) {
	t.Helper()
	for deadline := time.Now().Add(waitTimeout); !condition(); time.Sleep(20 * time.Millisecond) {
		require.True(t, time.Now().Before(deadline), "timed out waiting until %s", description)
	}
}

func receiveValue[Value any](t testing.TB, channel <-chan Value) (value Value) {
	t.Helper()
	select {
	case value = <-channel:
	case <-time.After(waitTimeout):
		require.FailNow(t, "timed out waiting for a value")
	}
	return value
}
