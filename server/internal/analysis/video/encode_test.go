package video_test

import (
	"bytes"
	"fmt"
	"image/color"
	"image/jpeg"
	"os"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"mongkon/server/internal/analysis/video"
	"mongkon/server/test/testclip"
)

func encodePlaybackCopy(t *testing.T, inputPath string) string {
	t.Helper()
	outputPath := filepath.Join(t.TempDir(), "playback")
	require.NoError(t, video.EncodePlaybackCopy(t.Context(), inputPath, outputPath))
	return outputPath
}

func extractThumbnail(t *testing.T, inputPath string, timeMs int) string {
	t.Helper()
	outputPath := filepath.Join(t.TempDir(), "thumbnail.jpg")
	require.NoError(t, video.ExtractThumbnail(t.Context(), inputPath, outputPath, timeMs))
	return outputPath
}

func readFile(t *testing.T, path string) []byte {
	t.Helper()
	data, err := os.ReadFile(path)
	require.NoError(t, err)
	return data
}

func TestPlaybackCopyIsAtMost720p(t *testing.T) {
	for size, expectedSize := range map[string][]int{
		"1920x1080": {1280, 720},
		"1080x1920": {720, 1280},
		"1080x2520": {548, 1280},
		"640x360":   {640, 360},
	} {
		t.Run(size, func(t *testing.T) {
			info := probeClip(t, encodePlaybackCopy(t, generateClip(t, "duration=0.05:size="+size)))

			assert.Equal(t, expectedSize, []int{info.Width, info.Height})
		})
	}
}

func TestPlaybackCopyIsUprightWithoutADisplayRotation(t *testing.T) {
	uprightPath := generateStillClip(t)

	copyPath := encodePlaybackCopy(t, testclip.RenderVariant(t, uprightPath, "rotated_90"))

	storedPixelsPath := testclip.RunFFmpeg(t, "stored.h264", "-i", copyPath, "-c", "copy")
	assert.Less(t, measurePictureDifference(t, uprightPath, testclip.ApplyFilter(t, storedPixelsPath, "null")), 3.0)
	assert.Less(t, measurePictureDifference(t, uprightPath, copyPath), 3.0)
}

func TestPlaybackCopyHasNoAudioLocationOrOtherMetadata(t *testing.T) {
	originalPath := testclip.RunFFmpeg(t, "original.mov",
		"-i", generateClip(t, "duration=0.2"), "-f", "lavfi", "-i", "sine=duration=0.2", "-c:v", "copy",
		"-metadata", "com.apple.quicktime.location.ISO6709=+13.7563+100.5018/", "-metadata", "title=Living room",
		"-metadata:s:v", "handler_name=Phone camera", "-movflags", "use_metadata_tags")

	original, playbackCopy := readFile(t, originalPath), readFile(t, encodePlaybackCopy(t, originalPath))

	for _, privateText := range []string{"+13.7563", "Living room", "Phone camera", "SoundHandler"} {
		require.True(t, bytes.Contains(original, []byte(privateText)), privateText)
		assert.False(t, bytes.Contains(playbackCopy, []byte(privateText)), privateText)
	}
}

func TestPlaybackCopyStartsWithItsH264Index(t *testing.T) {
	playbackCopy := readFile(t, encodePlaybackCopy(t, generateClip(t, "duration=0.2")))

	header, _, _ := bytes.Cut(playbackCopy, []byte("mdat"))
	assert.Contains(t, string(header), "moov")
	assert.Contains(t, string(header), "avcC")
}

func TestPlaybackCopyHasAKeyframeEveryTenFrames(t *testing.T) {
	copyPath := encodePlaybackCopy(t, generateClip(t, "duration=1"))

	keyframesPath := testclip.RunFFmpeg(t, "keyframes.mp4", "-skip_frame", "nokey", "-i", copyPath, "-fps_mode", "passthrough")
	_, timesMs := decodeClip(t, keyframesPath)
	assert.Equal(t, []int{0, 333, 667}, timesMs)
}

func TestPlaybackCopyHasTheTimestampsOfTheAnalysedFrames(t *testing.T) {
	originalPath := testclip.ApplyFilter(t, generateClip(t, "duration=1"), variableRateFilter+",setpts=PTS+2/TB")

	_, expectedTimesMs := decodeClip(t, originalPath)
	_, actualTimesMs := decodeClip(t, encodePlaybackCopy(t, originalPath))

	assert.Equal(t, expectedTimesMs, actualTimesMs)
}

func TestPlaybackCopyAndThumbnailAreToneMapped(t *testing.T) {
	sdrPath := generateStillClip(t)
	for _, transfer := range []string{"arib-std-b67", "smpte2084"} {
		t.Run(transfer, func(t *testing.T) {
			hdrPath := testclip.ConvertToHDR(t, sdrPath, transfer)
			unmappedDifference := measurePictureDifference(t, sdrPath, hdrPath)

			copyPath := encodePlaybackCopy(t, hdrPath)
			thumbnailClipPath := testclip.ApplyFilter(t, extractThumbnail(t, hdrPath, 0), "null")

			assert.False(t, probeClip(t, copyPath).IsHDR)
			assert.Less(t, measurePictureDifference(t, sdrPath, copyPath), unmappedDifference/2)
			assert.Less(t, measurePictureDifference(t, sdrPath, thumbnailClipPath), unmappedDifference/2)
		})
	}
}

func TestThumbnailSelectsAFrame(t *testing.T) {
	for name, testCase := range map[string]struct{ timeMs, expectedFrameIndex int }{
		"at the given time":                  {667, 20},
		"the first for a time after the end": {5000, 0},
	} {
		t.Run(name, func(t *testing.T) {
			whiteFrameFilter := fmt.Sprintf("drawbox=color=white:thickness=fill:enable='eq(n,%d)'", testCase.expectedFrameIndex)
			path := testclip.ApplyFilter(t, generateClip(t, "duration=1"), whiteFrameFilter)

			thumbnail, err := jpeg.Decode(bytes.NewReader(readFile(t, extractThumbnail(t, path, testCase.timeMs))))

			require.NoError(t, err)
			assert.Equal(t, color.Gray{Y: 255}, color.GrayModel.Convert(thumbnail.At(80, 45)))
		})
	}
}
