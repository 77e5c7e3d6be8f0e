package test

import (
	"bytes"
	"net/http"
	"os/exec"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func probeMetadata(t *testing.T, clip []byte) string {
	command := exec.Command("ffprobe", "-v", "error", "-show_format", "-show_streams", "-")
	command.Stdin = bytes.NewReader(clip)
	output, err := command.Output()
	require.NoError(t, err)
	return string(output)
}

func TestEveryVideoURLServesByteRangesWithoutToken(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	user, anonymous := server.registerUser(), server.newAnonymousClient()
	lesson := getJab(user)

	for _, url := range []string{*user.waitForPlaybackCopy(user.uploadJab()).ClipURL, lesson.VideoURL, lesson.Reference.ClipURL} {
		request := anonymous.newRequest(http.MethodGet, url, nil)
		request.Header.Set("Range", "bytes=0-1")
		response := anonymous.sendRequest(request)

		response.requireStatus(http.StatusPartialContent)
		assert.Len(t, response.body, 2)
		assert.Equal(t, "video/mp4", response.header.Get("Content-Type"))
	}
}

func TestOnlyLessonMediaMayEnterSharedCaches(t *testing.T) {
	t.Parallel()
	user := startServer(t).registerUser()

	poster := user.downloadMedia(getJab(user).PosterURL)
	thumbnail := user.downloadMedia(*user.waitForPlaybackCopy(user.uploadJab()).ThumbnailURL)

	assert.Equal(t, "public, max-age=31536000, immutable", poster.header.Get("Cache-Control"))
	assert.Equal(t, "private, max-age=3600", thumbnail.header.Get("Cache-Control"))
}

func TestAlteredMediaURLIsRefused(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	owner, otherUser := server.registerUser(), server.registerUser()
	signedURL := *owner.waitForPlaybackCopy(owner.uploadJab()).ClipURL
	unsignedURL, _, _ := strings.Cut(signedURL, "?")

	for _, url := range []string{
		unsignedURL,
		strings.Replace(signedURL, "expires=", "expires=9", 1),
		strings.Replace(signedURL, "signature=", "signature=A", 1),
		strings.Replace(signedURL, "clip.mp4", "pose-track.json", 1),
		strings.Replace(unsignedURL, "/media/", "/media/content/../", 1),
		getJab(owner).VideoURL + ".attrs",
		"/media/content/",
	} {
		assert.Equal(t, http.StatusUnauthorized, otherUser.downloadMedia(url).status, url)
	}
}

func TestPlaybackCopyReplacesOriginal(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	for _, behaviour := range []fakeBehaviour{{score: defaultScore}, {hasNoPose: true}} {
		server.analyser.setBehaviour(behaviour)
		user := server.registerUser()

		user.waitForPlaybackCopy(user.uploadJab())

		waitUntil(t, "the original is deleted", func() bool { return !slices.Contains(user.listStoredFiles(), "original") })
		assert.Equal(t, []string{"clip.mp4", "pose-track.json", "thumbnail.jpg"}, user.listStoredFiles())
	}
}

func TestPlaybackCopyHasNoAudioOrLocation(t *testing.T) {
	t.Parallel()
	user := startServer(t).registerUser()

	playbackCopy := user.downloadMedia(*user.waitForPlaybackCopy(user.uploadJab()).ClipURL).body

	originalMetadata, copyMetadata := probeMetadata(t, getDefaultClip(t)), probeMetadata(t, playbackCopy)
	for _, field := range []string{"codec_type=audio", "TAG:location"} {
		require.Contains(t, originalMetadata, field)
		assert.NotContains(t, copyMetadata, field)
	}
}
