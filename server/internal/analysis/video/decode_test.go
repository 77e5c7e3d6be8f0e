package video_test

import (
	"bytes"
	"context"
	"errors"
	"testing"

	"github.com/stretchr/testify/assert"

	"mongkon/server/internal/analysis/video"
	"mongkon/server/test/testclip"
)

// variableRateFilter keeps five frames of a 30 fps clip, at uneven intervals.
const variableRateFilter = "select='eq(n,0)+eq(n,1)+eq(n,4)+eq(n,5)+eq(n,11)'"

func TestDecodeFramesFollowsTimestamps(t *testing.T) {
	for rate, expectedTimesMs := range map[string][]int{
		"24":         {0, 42, 83, 125, 167},
		"30000/1001": {0, 33, 67, 100, 133, 167},
		"60":         {0, 33, 67, 100, 133, 167},
		"240":        {0, 29, 58, 88, 117, 146, 175},
	} {
		t.Run(rate+" fps", func(t *testing.T) {
			_, actualTimesMs := decodeClip(t, generateClip(t, "duration=0.2:rate="+rate))

			assert.Equal(t, expectedTimesMs, actualTimesMs)
		})
	}
}

func TestDecodeFramesFollowsAVariableFrameRate(t *testing.T) {
	_, timesMs := decodeClip(t, testclip.ApplyFilter(t, generateClip(t, "duration=1"), variableRateFilter))

	assert.Equal(t, []int{0, 33, 133, 167, 367}, timesMs)
}

func TestDecodeFramesStartsAtTimeZero(t *testing.T) {
	_, timesMs := decodeClip(t, testclip.ApplyFilter(t, generateClip(t, "duration=0.1"), "setpts=PTS+2/TB"))

	assert.Equal(t, []int{0, 33, 67}, timesMs)
}

func TestDecodeFramesAppliesTheDisplayRotation(t *testing.T) {
	uprightPath := generateStillClip(t)
	for _, name := range []string{"rotated_90", "rotated_180", "rotated_270"} {
		t.Run(name, func(t *testing.T) {
			assert.Less(t, measurePictureDifference(t, uprightPath, testclip.RenderVariant(t, uprightPath, name)), 2.0)
		})
	}
}

func TestDecodeFramesRefusesAClipWithoutADecodableFrame(t *testing.T) {
	intactPath := generateClip(t, "duration=0.2")
	corruptPath := testclip.EditBytes(t, intactPath, func(data []byte) []byte {
		clear(data[bytes.Index(data, []byte("mdat"))+4 : bytes.LastIndex(data, []byte("moov"))-4])
		return data
	})

	err := video.DecodeFrames(t.Context(), corruptPath, probeClip(t, intactPath), func(video.Frame) error { return nil })

	assert.ErrorIs(t, err, video.ErrUnsupported)
}

func TestDecodeFramesStopsAtTheHandlersError(t *testing.T) {
	path := generateClip(t, "duration=2")
	expectedErr := errors.New("handler failed")
	frameCount := 0

	err := video.DecodeFrames(t.Context(), path, probeClip(t, path), func(video.Frame) error {
		frameCount++
		return expectedErr
	})

	assert.Equal(t, expectedErr, err)
	assert.Equal(t, 1, frameCount)
}

func TestDecodeFramesReportsCancellationAsTransient(t *testing.T) {
	path := generateClip(t, "duration=2")
	ctx, cancel := context.WithCancel(t.Context())
	defer cancel()

	err := video.DecodeFrames(ctx, path, probeClip(t, path), func(video.Frame) error {
		cancel()
		return nil
	})

	assert.ErrorIs(t, err, context.Canceled)
	assert.NotErrorIs(t, err, video.ErrUnsupported)
}
