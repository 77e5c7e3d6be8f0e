package posetrack_test

import (
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"mongkon/server/internal/analysis/posetrack"
	"mongkon/server/test/testclip"
)

func TestReadFileReturnsTheWrittenTrack(t *testing.T) {
	expected := posetrack.Track{Width: 720, Height: 1280, Frames: []posetrack.Frame{{TimeMs: 33}}}
	expected.Frames[0].Landmarks[posetrack.LeftWrist] = posetrack.Landmark{X: 0.1234, Y: 1.5, Visibility: 0.75}
	path := filepath.Join(t.TempDir(), "track.json")
	require.NoError(t, posetrack.WriteFile(path, expected))

	actual, err := posetrack.ReadFile(path)

	require.NoError(t, err)
	assert.Equal(t, expected, actual)
}

func TestReadFileNamesTheInvalidValue(t *testing.T) {
	for expectedMessage, encoded := range map[string]string{
		"width=0 height=0":   `{}`,
		"frames[1].timeMs=5": `{"width": 1, "height": 1, "frames": [{"timeMs": 9}, {"timeMs": 5}]}`,
		"length=2":           `{"width": 1, "height": 1, "frames": [{"landmarks": [[0, 0]]}]}`,
	} {
		_, err := posetrack.ReadFile(testclip.WriteFile(t, "track.json", []byte(encoded)))

		assert.ErrorContains(t, err, expectedMessage)
	}
}
