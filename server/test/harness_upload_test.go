package test

import (
	"bytes"
	"errors"
	"io"
	"net/http"
	"os"
	"path/filepath"
	"strconv"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"mongkon/server/api"
)

func splitDefaultClip(t testing.TB) (firstHalf, secondHalf []byte) {
	clip := getDefaultClip(t)
	return clip[:len(clip)/2], clip[len(clip)/2:]
}

// uploadFirstHalf returns a submission that waits for the second half of the default clip.
func (c *testClient) uploadFirstHalf() api.Submission {
	c.t.Helper()
	created := c.createSubmission("jab", getDefaultClip(c.t))
	firstHalf, _ := splitDefaultClip(c.t)
	c.sendChunk(*created.UploadURL, 0, firstHalf).requireStatus(http.StatusNoContent)
	return created
}

func (c *testClient) getUploadOffset(uploadURL string) int {
	c.t.Helper()
	response := c.sendRequest(c.newRequest(http.MethodHead, uploadURL, nil))
	response.requireStatus(http.StatusOK)
	offset, err := strconv.Atoi(response.header.Get("Upload-Offset"))
	require.NoError(c.t, err)
	return offset
}

// uploadSecondHalf checks that the server asks for the remaining bytes only, and sends them.
func (c *testClient) uploadSecondHalf(submission api.Submission) {
	c.t.Helper()
	firstHalf, secondHalf := splitDefaultClip(c.t)
	require.Equal(c.t, len(firstHalf), c.getUploadOffset(*submission.UploadURL))
	c.sendChunk(*submission.UploadURL, len(firstHalf), secondHalf).requireStatus(http.StatusNoContent)
}

func (c *testClient) assertDefaultClipQueued(submission api.Submission) {
	c.t.Helper()
	assert.Equal(c.t, api.SubmissionStatusQueued, c.getSubmission(submission.ID).Status)
	original, err := os.ReadFile(filepath.Join(storageDirectory, "users", c.userID.String(), submission.ID.String(), "original"))
	require.NoError(c.t, err)
	assert.True(c.t, bytes.Equal(getDefaultClip(c.t), original), "the stored original differs from the clip")
}

// openPatch is a PATCH of the whole default clip that has delivered its first half.
type openPatch struct {
	submission api.Submission
	body       *io.PipeWriter
	status     <-chan int
}

func (s *testServer) startPatch(user *testClient) openPatch {
	clip := getDefaultClip(s.t)
	submission := user.createSubmission("jab", clip)
	reader, writer := io.Pipe()
	s.t.Cleanup(func() { _ = writer.Close() })
	request := user.newPatchRequest(*submission.UploadURL, 0, reader)
	request.ContentLength = int64(len(clip))
	status := make(chan int, 1)
	go func() {
		if response, err := http.DefaultClient.Do(request); err == nil {
			_ = response.Body.Close()
			status <- response.StatusCode
		}
	}()

	firstHalf, _ := splitDefaultClip(s.t)
	_, err := writer.Write(firstHalf)
	require.NoError(s.t, err)
	waitUntil(s.t, "the first half is on disk", func() bool {
		info, err := os.Stat(filepath.Join(s.settings.api.UploadDirectory, submission.ID.String()))
		return err == nil && info.Size() == int64(len(firstHalf))
	})
	return openPatch{submission: submission, body: writer, status: status}
}

func (p openPatch) sendSecondHalf(t testing.TB) (status int) {
	_, secondHalf := splitDefaultClip(t)
	_, err := p.body.Write(secondHalf)
	require.NoError(t, errors.Join(err, p.body.Close()))
	return receiveValue(t, p.status)
}
