// Package testredis gives each test its own Redis keys, or its own Redis server.
package testredis

import (
	"bufio"
	"cmp"
	"context"
	"crypto/rand"
	"net"
	"os"
	"os/exec"
	"strconv"
	"strings"
	"testing"

	"github.com/redis/go-redis/v9"
	"github.com/stretchr/testify/require"

	"mongkon/server/internal/config"
)

// CreateNamespace returns a namespace on the server of REDIS_URL. Its keys are deleted when the test ends.
func CreateNamespace(t testing.TB) config.Redis {
	settings := config.Redis{URL: cmp.Or(os.Getenv("REDIS_URL"), "redis://localhost:6379"), Namespace: "mongkon_test_" + rand.Text()}
	options, err := redis.ParseURL(settings.URL)
	require.NoError(t, err)
	t.Cleanup(func() {
		const queueSetKey = "asynq:queues"
		ctx := context.Background()
		client := redis.NewClient(options)
		defer client.Close()
		for _, key := range client.Keys(ctx, "*"+settings.Namespace+"*").Val() {
			require.NoError(t, client.Del(ctx, key).Err())
		}
		for _, queue := range client.SMembers(ctx, queueSetKey).Val() {
			if strings.HasPrefix(queue, settings.Namespace) {
				require.NoError(t, client.SRem(ctx, queueSetKey, queue).Err())
			}
		}
	})
	return settings
}

// Server is a redis-server process without persistence, so it restarts empty.
type Server struct {
	URL     string
	t       testing.TB
	port    string
	process *exec.Cmd
}

// StartServer starts a server on a free loopback port. It stops when the test ends.
func StartServer(t testing.TB) *Server {
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	require.NoError(t, listener.Close())
	server := &Server{URL: "redis://" + listener.Addr().String(), t: t, port: strconv.Itoa(listener.Addr().(*net.TCPAddr).Port)}
	server.Start()
	t.Cleanup(server.Stop)
	return server
}

// Start returns when the server accepts connections.
func (s *Server) Start() {
	s.process = exec.Command("redis-server", "--bind", "127.0.0.1", "--port", s.port, "--save", "", "--dir", s.t.TempDir())
	output, err := s.process.StdoutPipe()
	require.NoError(s.t, err)
	require.NoError(s.t, s.process.Start())
	for lines := bufio.NewScanner(output); lines.Scan(); {
		if strings.Contains(lines.Text(), "Ready to accept connections") {
			return
		}
	}
	require.FailNow(s.t, "redis-server exited during start-up", "port=%s", s.port)
}

// Stop kills the server.
func (s *Server) Stop() {
	_ = s.process.Process.Kill()
	_ = s.process.Wait()
}
