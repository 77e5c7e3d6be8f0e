// Package clipvariant makes the copies of a clip that must not change its verdict. The tests apply them to the
// project's clips, and the evaluation command to real footage.
package clipvariant

import (
	"bytes"
	"context"
	"encoding/binary"
	"fmt"
	"math"
	"os"
	"os/exec"
	"strconv"
	"time"
)

const (
	// cameraRateFactor and messengerRateFactor are x264 CRF values: nearly lossless, and as a chat app compresses.
	cameraRateFactor    = 18
	messengerRateFactor = 28

	renderTimeout = 5 * time.Minute
	// matrixOffset is the offset of the display matrix from the type of a version 0 tkhd box.
	matrixOffset = 44
)

// Variant is one way to record or export the same performance.
type Variant struct {
	Name       string
	filter     string
	rateFactor int
	// rotationDegrees is the clockwise display rotation that undoes filter.
	rotationDegrees float64
}

// ListVariants returns every variant for a clip of the given duration.
func ListVariants(clipDuration time.Duration) []Variant {
	return []Variant{
		{"mirrored", "hflip", cameraRateFactor, 0},
		{"rotated_90", "transpose=cclock", cameraRateFactor, 90},
		{"rotated_180", "hflip,vflip", cameraRateFactor, 180},
		{"rotated_270", "transpose=clock", cameraRateFactor, 270},
		{"re-encoded", "null", messengerRateFactor, 0},
		{"480p", buildResolutionFilter(480), cameraRateFactor, 0},
		{"1080p", buildResolutionFilter(1080), cameraRateFactor, 0},
		{"24_fps", "fps=24", cameraRateFactor, 0},
		{"60_fps", "fps=60", cameraRateFactor, 0},
		{"entering_and_leaving", buildEntryAndExitFilter(clipDuration), cameraRateFactor, 0},
	}
}

func buildResolutionFilter(shortSide int) string {
	return fmt.Sprintf("scale=%d:%[1]d:force_original_aspect_ratio=increase:force_divisible_by=2,setsar=1", shortSide)
}

// buildEntryAndExitFilter adds 2 s at each end, in which the first frame slides into an empty picture and the last one
// slides out. It stands in for walking: the body crosses the frame's edge, but the legs do not move.
func buildEntryAndExitFilter(clipDuration time.Duration) string {
	return "tpad=start_duration=2:stop_duration=2:start_mode=clone:stop_mode=clone,pad=3*iw:ih:iw," +
		fmt.Sprintf("crop=iw/3:ih:'ow*(1+clip((2-t)/1.5,0,1)-clip((t-2-%f)/1.5,0,1))'", clipDuration.Seconds())
}

// RenderClip writes the variant of the clip at inputPath to outputPath, as H.264 in MP4.
func (v Variant) RenderClip(ctx context.Context, inputPath, outputPath string) error {
	ctx, cancel := context.WithTimeout(ctx, renderTimeout)
	defer cancel()
	output, err := exec.CommandContext(ctx, "ffmpeg", "-loglevel", "error", "-nostdin",
		"-i", "file:"+inputPath, "-an", "-map_metadata", "-1", "-vf", v.filter+",format=yuv420p",
		"-c:v", "libx264", "-preset", "ultrafast", "-crf", strconv.Itoa(v.rateFactor),
		"-threads", "1", // x264's output depends on its thread count
		"-f", "mp4", "-y", "file:"+outputPath,
	).CombinedOutput()
	if err != nil {
		return fmt.Errorf("render variant: name=%s path=%s: %w: stderr=%q", v.Name, inputPath, err, output)
	}
	return setDisplayRotation(outputPath, v.rotationDegrees)
}

// setDisplayRotation writes the track's display matrix as a phone does. No ffmpeg option does so in all of 5.1 to 8.
func setDisplayRotation(path string, degrees float64) error {
	data, err := os.ReadFile(path)
	if err != nil {
		return fmt.Errorf("set display rotation: %w", err)
	}
	matrix := data[bytes.LastIndex(data, []byte("tkhd"))+matrixOffset:]
	sine, cosine := math.Sincos(degrees * math.Pi / 180)
	for index, value := range []float64{cosine, sine, 0, -sine, cosine} {
		binary.BigEndian.PutUint32(matrix[4*index:], uint32(int32(math.Round(value*(1<<16))))) // 16.16 fixed point
	}
	return os.WriteFile(path, data, 0o600)
}
