package video_test

import (
	"context"
	"io/fs"
	"os"
	"path/filepath"
	"syscall"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"mongkon/server/internal/analysis/video"
	"mongkon/server/test/testclip"
)

func TestProbeClipMeasuresARecordingThatOvershoots15Seconds(t *testing.T) {
	expected := video.Info{Duration: 15040 * time.Millisecond, Width: 160, Height: 90}

	assert.Equal(t, expected, probeClip(t, generateClip(t, "rate=25:duration=15.04")))
}

func TestProbeClipReturnsTheUprightSize(t *testing.T) {
	info := probeClip(t, testclip.RenderVariant(t, generateClip(t, "duration=0.1"), "rotated_90"))

	assert.Equal(t, []int{160, 90}, []int{info.Width, info.Height})
}

func TestProbeClipReturnsTheSizeInSquarePixels(t *testing.T) {
	info := probeClip(t, generateClip(t, "duration=0.1:sar=3/2"))

	assert.Equal(t, []int{240, 90}, []int{info.Width, info.Height})
}

func TestProbeClipIgnoresAFalseHeaderDuration(t *testing.T) {
	path := testclip.SetHeaderDuration(t, generateClip(t, "duration=20"), 5)

	assert.InDelta(t, 20, probeClip(t, path).Duration.Seconds(), 0.05)
}

func TestProbeClipMeasuresAWebMWithoutAHeaderDuration(t *testing.T) {
	path := testclip.RunFFmpeg(t, "live.webm", "-i", generateClip(t, "duration=2"), "-c:v", "libvpx", "-live", "1")

	assert.InDelta(t, 2, probeClip(t, path).Duration.Seconds(), 0.05)
}

func TestProbeClipExcludesFramesThatAnEditListHides(t *testing.T) {
	path := testclip.RunFFmpeg(t, "trimmed.mp4", "-ss", "3", "-i", generateClip(t, "duration=5"), "-c", "copy")

	assert.InDelta(t, 2, probeClip(t, path).Duration.Seconds(), 0.05)
}

func TestProbeClipRefusesUnsupportedFiles(t *testing.T) {
	clipPath := generateClip(t, "duration=0.1")
	generateFrame := func(size string) string {
		return testclip.RunFFmpeg(t, "frame.mp4", "-f", "lavfi", "-i", "color=size="+size, "-frames:v", "1", "-preset", "ultrafast")
	}
	for name, path := range map[string]string{
		"text":                 testclip.WriteFile(t, "text.mp4", []byte("This is not a video.")),
		"empty":                testclip.WriteFile(t, "empty.mp4", nil),
		"truncated":            testclip.EditBytes(t, clipPath, func(data []byte) []byte { return data[:len(data)/2] }),
		"audio only":           testclip.RunFFmpeg(t, "audio.mp4", "-f", "lavfi", "-i", "anullsrc=duration=1"),
		"other container":      testclip.RunFFmpeg(t, "avi.mp4", "-i", clipPath, "-c", "copy", "-f", "avi"),
		"other codec":          testclip.RunFFmpeg(t, "png.mov", "-i", clipPath, "-c:v", "png"),
		"over the pixel limit": generateFrame("5120x2880"),
		"extreme aspect ratio": generateFrame("4096x16"),
	} {
		t.Run(name, func(t *testing.T) {
			_, err := video.ProbeClip(t.Context(), path)

			assert.ErrorIs(t, err, video.ErrUnsupported)
		})
	}
}

func TestAPlaylistOpensNoOtherFile(t *testing.T) {
	targetPath := testclip.RunFFmpeg(t, "target.ts", "-i", generateClip(t, "duration=1"), "-c", "copy")
	for fileName, playlist := range map[string]string{
		"concat.mp4": "ffconcat version 1.0\nfile target.ts\n",
		"hls.m3u8":   "#EXTM3U\n#EXT-X-TARGETDURATION:1\n#EXTINF:1,\ntarget.ts\n#EXT-X-ENDLIST\n",
	} {
		t.Run(fileName, func(t *testing.T) {
			path := filepath.Join(filepath.Dir(targetPath), fileName)
			require.NoError(t, os.WriteFile(path, []byte(playlist), 0o600))
			testclip.RunFFmpeg(t, "unrestricted.mp4", "-i", path, "-c", "copy") // the playlist itself is valid

			_, probeErr := video.ProbeClip(t.Context(), path)
			decodeErr := video.DecodeFrames(t.Context(), path, video.Info{Width: 160, Height: 90}, func(video.Frame) error { return nil })

			assert.ErrorIs(t, probeErr, video.ErrUnsupported)
			assert.ErrorIs(t, decodeErr, video.ErrUnsupported)
		})
	}
}

func TestProbeClipReportsAMissingFileAsTransient(t *testing.T) {
	_, err := video.ProbeClip(t.Context(), filepath.Join(t.TempDir(), "missing.mp4"))

	assert.ErrorIs(t, err, fs.ErrNotExist)
	assert.NotErrorIs(t, err, video.ErrUnsupported)
}

func TestProbeClipKillsAStalledProcessAtTheDeadline(t *testing.T) {
	// Opening a FIFO that has no writer blocks forever.
	path := filepath.Join(t.TempDir(), "stalled.mp4")
	require.NoError(t, syscall.Mkfifo(path, 0o600))
	ctx, cancel := context.WithTimeout(t.Context(), 300*time.Millisecond)
	defer cancel()

	_, err := video.ProbeClip(ctx, path)

	assert.ErrorIs(t, err, context.DeadlineExceeded)
	assert.NotErrorIs(t, err, video.ErrUnsupported)
}
