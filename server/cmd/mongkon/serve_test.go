package main

import (
	"bufio"
	"bytes"
	"context"
	"encoding/json"
	"net/http"
	"os"
	"os/exec"
	"strings"
	"syscall"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"mongkon/server/api"
	"mongkon/server/test/testdb"
	"mongkon/server/test/testredis"
)

// runMainVariable makes the test binary behave as mongkon.
const runMainVariable = "MONGKON_TEST_RUN_MAIN"

func TestMain(m *testing.M) {
	if os.Getenv(runMainVariable) != "" {
		main()
		return
	}
	m.Run()
}

// buildEnvironment returns the variables of a deployment with an empty database.
func buildEnvironment(t *testing.T) []string {
	emptyDatabase, err := testdb.Database("template0").Clone()
	require.NoError(t, err)
	t.Cleanup(func() { assert.NoError(t, emptyDatabase.Drop()) })
	redisSettings := testredis.CreateNamespace(t)
	return []string{
		"DATABASE_URL=" + emptyDatabase.URL(),
		"REDIS_URL=" + redisSettings.URL,
		"REDIS_NAMESPACE=" + redisSettings.Namespace,
		"STORAGE_URL=file://" + t.TempDir(),
		"UPLOAD_DIRECTORY=" + t.TempDir(),
		"SECRET_KEY=" + strings.Repeat("s", 32),
		"PUBLIC_URL=https://api.example.com/",
		"LISTEN_HOST=127.0.0.1",
		"PORT=0",
		"SMTP_HOST=smtp.invalid",
		"SMTP_FROM=coach@example.com",
	}
}

func newProcess(t *testing.T, environment []string, arguments ...string) *exec.Cmd {
	ctx, cancel := context.WithTimeout(t.Context(), 2*time.Minute)
	t.Cleanup(cancel)
	process := exec.CommandContext(ctx, os.Args[0], arguments...)
	process.Env = append(append(os.Environ(), runMainVariable+"=1"), environment...)
	return process
}

func runProcess(t *testing.T, environment []string, arguments ...string) {
	output, err := newProcess(t, environment, arguments...).CombinedOutput()
	require.NoError(t, err, "%s", output)
}

// startServeProcess reads the address from the first line of the JSON log.
func startServeProcess(t *testing.T, environment []string) (process *exec.Cmd, baseURL string) {
	process = newProcess(t, environment, "serve")
	log, err := process.StderrPipe()
	require.NoError(t, err)
	require.NoError(t, process.Start())
	t.Cleanup(func() { _ = process.Wait() })
	line, err := bufio.NewReader(log).ReadBytes('\n')
	require.NoError(t, err)
	var record struct{ Address string }
	require.NoError(t, json.Unmarshal(line, &record), "%s", line)
	return process, "http://" + record.Address
}

func sendRequest[Response any](t *testing.T, method, url, token, body string) (decoded Response) {
	request, err := http.NewRequest(method, url, bytes.NewBufferString(body))
	require.NoError(t, err)
	request.Header = http.Header{"Content-Type": {"application/json"}, "Authorization": {"Bearer " + token}}
	response, err := http.DefaultClient.Do(request)
	require.NoError(t, err)
	defer response.Body.Close()
	require.Less(t, response.StatusCode, http.StatusBadRequest)
	require.NoError(t, json.NewDecoder(response.Body).Decode(&decoded))
	return decoded
}

func TestNewDeploymentServesURLsUnderPublicURL(t *testing.T) {
	environment := buildEnvironment(t)
	runProcess(t, environment, "migrate")
	runProcess(t, environment, "publish", "--content", "../../content")
	_, baseURL := startServeProcess(t, environment)

	session := sendRequest[api.Session](t, http.MethodPost, baseURL+"/auth/register", "", `{"email": "a@example.com", "password": "12345678"}`)
	styles := sendRequest[api.FighterStyleList](t, http.MethodGet, baseURL+"/styles", session.Token, "")

	assert.Regexp(t, `^https://api\.example\.com/media/content/`, styles.Items[0].ImageURL)
}

func TestServeExitsCleanlyOnSIGTERM(t *testing.T) {
	process, _ := startServeProcess(t, buildEnvironment(t))

	require.NoError(t, process.Process.Signal(syscall.SIGTERM))

	assert.NoError(t, process.Wait())
}

func TestServeHasNoDefaultSecret(t *testing.T) {
	output, err := newProcess(t, append(buildEnvironment(t), "SECRET_KEY="), "serve").CombinedOutput()

	require.Error(t, err)
	assert.Contains(t, string(output), "SECRET_KEY")
}
