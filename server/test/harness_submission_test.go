package test

import (
	"bytes"
	"fmt"
	"io"
	"net/http"
	"os"
	"os/exec"
	"path/filepath"
	"strconv"
	"sync"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"mongkon/server/api"
)

var clipsByDuration sync.Map

// generateClip returns a small MP4 without a person. Like a phone's, it has audio and a location.
func generateClip(t testing.TB, durationSec float64) []byte {
	t.Helper()
	if clip, isCached := clipsByDuration.Load(durationSec); isCached {
		return clip.([]byte)
	}
	path := filepath.Join(t.TempDir(), "clip.mp4")
	output, err := exec.Command("ffmpeg", "-f", "lavfi", "-i", "testsrc=size=128x96:rate=25", "-f", "lavfi", "-i", "sine=sample_rate=8000",
		"-t", fmt.Sprint(durationSec), "-preset", "ultrafast", "-pix_fmt", "yuv420p", "-metadata", "location=+13.7563+100.5018/", path).CombinedOutput()
	require.NoError(t, err, "%s", output)
	clip, err := os.ReadFile(path)
	require.NoError(t, err)
	clipsByDuration.Store(durationSec, clip)
	return clip
}

func getDefaultClip(t testing.TB) []byte {
	return generateClip(t, 2)
}

func buildSubmissionRequest(lessonID string, clip []byte) api.SubmissionRequest {
	return api.SubmissionRequest{ID: uuid.New(), LessonID: lessonID, Source: api.SubmissionSourceRecord, DurationSec: 2, SizeBytes: int64(len(clip))}
}

func buildSubmissionPath(id uuid.UUID) string {
	return "/submissions/" + id.String()
}

func (c *testClient) sendSubmission(request api.SubmissionRequest) testResponse {
	c.t.Helper()
	return c.sendJSON(http.MethodPost, "/submissions", request)
}

// createSubmission returns a submission that waits for the bytes of clip.
func (c *testClient) createSubmission(lessonID string, clip []byte) api.Submission {
	c.t.Helper()
	return decodeJSON[api.Submission](c.sendSubmission(buildSubmissionRequest(lessonID, clip)), http.StatusCreated)
}

func (c *testClient) newPatchRequest(uploadURL string, offset int, body io.Reader) *http.Request {
	request := c.newRequest(http.MethodPatch, uploadURL, body)
	request.Header.Set("Tus-Resumable", "1.0.0")
	request.Header.Set("Content-Type", "application/offset+octet-stream")
	request.Header.Set("Upload-Offset", strconv.Itoa(offset))
	return request
}

func (c *testClient) sendChunk(uploadURL string, offset int, chunk []byte) testResponse {
	c.t.Helper()
	return c.sendRequest(c.newPatchRequest(uploadURL, offset, bytes.NewReader(chunk)))
}

// uploadClip creates a submission and sends all of clip.
func (c *testClient) uploadClip(lessonID string, clip []byte) uuid.UUID {
	c.t.Helper()
	created := c.createSubmission(lessonID, clip)
	c.sendChunk(*created.UploadURL, 0, clip).requireStatus(http.StatusNoContent)
	return created.ID
}

func (c *testClient) uploadJab() uuid.UUID {
	c.t.Helper()
	return c.uploadClip("jab", getDefaultClip(c.t))
}

// submitAttempt uploads the default clip and returns its submission once it is done or failed.
func (c *testClient) submitAttempt(lessonID string) api.Submission {
	c.t.Helper()
	return c.waitForOutcome(c.uploadClip(lessonID, getDefaultClip(c.t)))
}

func (c *testClient) getSubmission(id uuid.UUID) api.Submission {
	c.t.Helper()
	return getJSON[api.Submission](c, buildSubmissionPath(id))
}

func (c *testClient) deleteSubmission(id uuid.UUID) {
	c.t.Helper()
	c.sendJSON(http.MethodDelete, buildSubmissionPath(id), nil).requireStatus(http.StatusNoContent)
}

func (c *testClient) sendCancel(id uuid.UUID) testResponse {
	c.t.Helper()
	return c.sendJSON(http.MethodPost, buildSubmissionPath(id)+"/cancel", nil)
}

func (c *testClient) retrySubmission(id uuid.UUID) api.Submission {
	c.t.Helper()
	return decodeJSON[api.Submission](c.sendJSON(http.MethodPost, buildSubmissionPath(id)+"/retry", nil), http.StatusOK)
}

func (c *testClient) waitForOutcome(id uuid.UUID) (current api.Submission) {
	c.t.Helper()
	waitUntil(c.t, "the submission is done or failed", func() bool {
		current = c.getSubmission(id)
		return current.Status == api.SubmissionStatusDone || current.Status == api.SubmissionStatusFailed
	})
	return current
}

func (c *testClient) waitForPlaybackCopy(id uuid.UUID) (current api.Submission) {
	c.t.Helper()
	waitUntil(c.t, "the playback copy exists", func() bool {
		current = c.getSubmission(id)
		return current.ClipURL != nil
	})
	return current
}

// listStoredFiles returns the base names of the user's objects.
func (c *testClient) listStoredFiles() (names []string) {
	paths, err := filepath.Glob(filepath.Join(storageDirectory, "users", c.userID.String(), "*", "*"))
	require.NoError(c.t, err)
	for _, path := range paths {
		if filepath.Ext(path) != ".attrs" {
			names = append(names, filepath.Base(path))
		}
	}
	return names
}

func requireFailure(t testing.TB, actual api.Submission, expectedCode api.SubmissionErrorCode) {
	t.Helper()
	require.Equal(t, api.SubmissionStatusFailed, actual.Status)
	require.Equal(t, expectedCode, *actual.ErrorCode)
	require.Nil(t, actual.Result)
}
