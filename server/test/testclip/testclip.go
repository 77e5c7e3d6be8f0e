// Package testclip locates the project's rendered clips and makes variants of them with ffmpeg.
package testclip

import (
	"os/exec"
	"path/filepath"
	"runtime"
	"slices"
	"testing"

	"github.com/stretchr/testify/require"

	"mongkon/server/internal/analysis/clipvariant"
	"mongkon/server/internal/analysis/video"
)

// GetContentDirectory returns the absolute path of server/content.
func GetContentDirectory() string {
	_, sourcePath, _, _ := runtime.Caller(0)
	return filepath.Join(filepath.Dir(sourcePath), "..", "..", "content")
}

// GetReferencePath returns the lesson's clip of one clean repetition.
func GetReferencePath(lessonID string) string {
	return filepath.Join(GetContentDirectory(), "lessons", lessonID, "reference.mp4")
}

// RunFFmpeg runs ffmpeg with arguments and returns the path of its output, a temporary file named fileName.
func RunFFmpeg(t testing.TB, fileName string, arguments ...string) string {
	t.Helper()
	outputPath := filepath.Join(t.TempDir(), fileName)
	arguments = slices.Concat([]string{"-loglevel", "error", "-nostdin"}, arguments, []string{outputPath})
	output, err := exec.CommandContext(t.Context(), "ffmpeg", arguments...).CombinedOutput()
	require.NoError(t, err, "ffmpeg %v: %s", arguments, output)
	return outputPath
}

// ApplyFilter returns an H.264 copy of inputPath after the filter graph, with the timestamps that the graph gives it.
func ApplyFilter(t testing.TB, inputPath, filterGraph string) string {
	t.Helper()
	return RunFFmpeg(t, "filtered.mp4", "-i", inputPath, "-filter_complex", filterGraph,
		"-fps_mode", "passthrough", "-enc_time_base", "1/90000",
		"-c:v", "libx264", "-preset", "ultrafast", "-crf", "18", "-threads", "1", "-pix_fmt", "yuv420p")
}

// ConvertToHDR returns a 10-bit BT.2020 HEVC copy of inputPath. transfer is arib-std-b67 (HLG) or smpte2084 (PQ).
func ConvertToHDR(t testing.TB, inputPath, transfer string) string {
	t.Helper()
	return RunFFmpeg(t, "hdr.mov", "-i", inputPath,
		"-vf", "zscale=tin=bt709:pin=bt709:min=bt709:npl=203:p=bt2020:m=bt2020nc:t="+transfer+",format=yuv420p10le",
		"-c:v", "libx265", "-preset", "ultrafast", "-crf", "18", "-x265-params", "log-level=error", "-tag:v", "hvc1",
		"-color_primaries", "bt2020", "-colorspace", "bt2020nc", "-color_trc", transfer)
}

// RenderVariant returns the clipvariant of inputPath that has the given name.
func RenderVariant(t testing.TB, inputPath, name string) string {
	t.Helper()
	info, err := video.ProbeClip(t.Context(), inputPath)
	require.NoError(t, err)
	variants := clipvariant.ListVariants(info.Duration)
	index := slices.IndexFunc(variants, func(variant clipvariant.Variant) bool { return variant.Name == name })
	outputPath := filepath.Join(t.TempDir(), name+".mp4")
	require.NoError(t, variants[index].RenderClip(t.Context(), inputPath, outputPath))
	return outputPath
}
