package storage_test

import (
	"bytes"
	"crypto/rand"
	"errors"
	"io"
	"net/http/httptest"
	"net/url"
	"os"
	"strings"
	"testing"
	"testing/iotest"

	"github.com/johannesboyne/gofakes3"
	"github.com/johannesboyne/gofakes3/backend/s3mem"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"mongkon/server/internal/apperror"
	"mongkon/server/internal/storage"
)

// startS3Server returns the URL of a bucket on a local server, and keeps the AWS SDK from looking anywhere else.
func startS3Server(t *testing.T) url.URL {
	backend := s3mem.New()
	require.NoError(t, backend.CreateBucket("clips"))
	server := httptest.NewServer(gofakes3.New(backend).Server())
	t.Cleanup(server.Close)
	for name, value := range map[string]string{
		"AWS_ACCESS_KEY_ID": "test", "AWS_SECRET_ACCESS_KEY": "test", "AWS_EC2_METADATA_DISABLED": "true",
		"AWS_PROFILE": "", "AWS_CONFIG_FILE": os.DevNull, "AWS_SHARED_CREDENTIALS_FILE": os.DevNull,
	} {
		t.Setenv(name, value)
	}
	query := url.Values{"endpoint": {server.URL}, "region": {"local"}, "use_path_style": {"true"}}
	return url.URL{Scheme: "s3", Host: "clips", RawQuery: query.Encode()}
}

func runOnEachBackend(t *testing.T, runTest func(t *testing.T, store storage.Store)) {
	for _, storageURL := range []url.URL{{Scheme: "file", Path: t.TempDir()}, startS3Server(t)} {
		t.Run(storageURL.Scheme, func(t *testing.T) {
			bucket, err := storage.OpenURL(t.Context(), storageURL)
			require.NoError(t, err)
			defer bucket.Close()
			runTest(t, bucket)
		})
	}
}

func assertExistence(t *testing.T, store storage.Store, key string, expected bool) {
	t.Helper()
	actual, err := store.Exists(t.Context(), key)
	require.NoError(t, err)
	assert.Equal(t, expected, actual, key)
}

func TestLargeObjectIsReadFromAnOffset(t *testing.T) {
	content := make([]byte, 20<<20)
	_, _ = rand.Read(content)
	runOnEachBackend(t, func(t *testing.T, store storage.Store) {
		require.NoError(t, store.Put(t.Context(), "a/clip.mp4", "video/mp4", bytes.NewReader(content)))

		object, err := store.Open(t.Context(), "a/clip.mp4")
		require.NoError(t, err)
		defer object.Close()
		_, err = object.Seek(1000, io.SeekStart)
		require.NoError(t, err)
		actual, err := io.ReadAll(object)

		require.NoError(t, err)
		assert.True(t, bytes.Equal(content[1000:], actual), "the content differs")
		assert.Equal(t, "video/mp4", object.ContentType())
	})
}

func TestFailedPutLeavesNoObject(t *testing.T) {
	runOnEachBackend(t, func(t *testing.T, store storage.Store) {
		content := io.MultiReader(strings.NewReader("start"), iotest.ErrReader(errors.New("read failure")))

		require.Error(t, store.Put(t.Context(), "a/clip.mp4", "video/mp4", content))

		assertExistence(t, store, "a/clip.mp4", false)
	})
}

func TestOpenReportsMissingObject(t *testing.T) {
	runOnEachBackend(t, func(t *testing.T, store storage.Store) {
		_, err := store.Open(t.Context(), "missing")

		assert.ErrorIs(t, err, apperror.ErrNotFound)
	})
}

func TestDeleteIsIdempotent(t *testing.T) {
	runOnEachBackend(t, func(t *testing.T, store storage.Store) {
		require.NoError(t, store.Put(t.Context(), "a/clip.mp4", "video/mp4", strings.NewReader("clip")))

		require.NoError(t, store.Delete(t.Context(), "a/clip.mp4"))
		require.NoError(t, store.Delete(t.Context(), "a/clip.mp4"))

		assertExistence(t, store, "a/clip.mp4", false)
	})
}

func TestDeletePrefixKeepsOtherObjects(t *testing.T) {
	expectedExistence := map[string]bool{"users/1/a/clip.mp4": false, "users/1/b/clip.mp4": false, "users/10/a/clip.mp4": true}
	runOnEachBackend(t, func(t *testing.T, store storage.Store) {
		for key := range expectedExistence {
			require.NoError(t, store.Put(t.Context(), key, "video/mp4", strings.NewReader("clip")))
		}

		require.NoError(t, store.DeletePrefix(t.Context(), "users/1/"))

		for key, expected := range expectedExistence {
			assertExistence(t, store, key, expected)
		}
	})
}

func TestOpenURLRefusesRelativeDirectory(t *testing.T) {
	_, err := storage.OpenURL(t.Context(), url.URL{Scheme: "file", Host: "data", Path: t.TempDir()})

	assert.ErrorContains(t, err, "expected file:///")
}
