package test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestJSONIsCompressedAndVideoIsNot(t *testing.T) {
	t.Parallel()
	user := startServerWithoutWorker(t).registerUser()
	lesson := getJab(user)

	for url, expectedEncoding := range map[string]string{"/lessons": "gzip", lesson.Reference.PoseTrackURL: "gzip", lesson.VideoURL: ""} {
		request := user.newRequest(http.MethodGet, url, nil)
		request.Header.Set("Accept-Encoding", "gzip")

		assert.Equal(t, expectedEncoding, user.sendRequest(request).header.Get("Content-Encoding"), url)
	}
}
