package video_test

import (
	"math"
	"slices"
	"testing"

	"github.com/stretchr/testify/require"

	"mongkon/server/internal/analysis/video"
	"mongkon/server/test/testclip"
)

// generateClip returns an H.264 test pattern. options are those of ffmpeg's testsrc2, such as "rate=60:duration=1".
func generateClip(t *testing.T, options string) string {
	t.Helper()
	return testclip.RunFFmpeg(t, "pattern.mp4", "-f", "lavfi", "-i", "testsrc2=size=160x90:rate=30:"+options, "-c:v", "libx264")
}

// generateStillClip returns three frames of the jab lesson: a dark studio and natural colours.
func generateStillClip(t *testing.T) string {
	t.Helper()
	return testclip.ApplyFilter(t, testclip.GetReferencePath("jab"), "trim=end_frame=3,scale=180:320")
}

func probeClip(t *testing.T, path string) video.Info {
	t.Helper()
	info, err := video.ProbeClip(t.Context(), path)
	require.NoError(t, err)
	return info
}

func decodeClip(t *testing.T, path string) (firstFrame video.Frame, timesMs []int) {
	t.Helper()
	require.NoError(t, video.DecodeFrames(t.Context(), path, probeClip(t, path), func(frame video.Frame) error {
		if timesMs == nil {
			firstFrame = frame
		}
		timesMs = append(timesMs, frame.TimeMs)
		return nil
	}))
	return firstFrame, timesMs
}

// measurePictureDifference returns the mean absolute difference, from 0 to 255, between the first frames of two clips.
func measurePictureDifference(t *testing.T, expectedPath, actualPath string) float64 {
	t.Helper()
	expected, _ := decodeClip(t, expectedPath)
	actual, _ := decodeClip(t, actualPath)
	require.Equal(t, expected.Width, actual.Width)
	expectedValues, actualValues := slices.Concat(expected.Y, expected.Cb, expected.Cr), slices.Concat(actual.Y, actual.Cb, actual.Cr)
	differenceSum := 0.0
	for index, value := range expectedValues {
		differenceSum += math.Abs(float64(value) - float64(actualValues[index]))
	}
	return differenceSum / float64(len(expectedValues))
}
