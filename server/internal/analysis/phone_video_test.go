package analysis_test

import (
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"

	"mongkon/server/internal/analysis"
	"mongkon/server/internal/analysis/clipvariant"
	"mongkon/server/internal/analysis/posetrack"
	"mongkon/server/internal/analysis/video"
	"mongkon/server/test/testclip"
)

func TestEveryVariantOfAClipGetsItsVerdict(t *testing.T) {
	for _, variant := range clipvariant.ListVariants(0) {
		t.Run(variant.Name, func(t *testing.T) {
			assertReferenceVerdict(t, analyseClip(t, "jab", testclip.RenderVariant(t, jabPath, variant.Name)))
		})
	}
}

// findHalfExtensionTimeMs returns when the jab is half way out. Unlike its peak, which is held, that is one instant.
func findHalfExtensionTimeMs(track posetrack.Track) int {
	var positions []float64
	for _, frame := range track.Frames {
		positions = append(positions, frame.Landmarks[posetrack.LeftWrist].X)
	}
	midpoint := (positions[0] + slices.Max(positions)) / 2
	return track.Frames[slices.IndexFunc(positions, func(x float64) bool { return x >= midpoint })].TimeMs
}

func TestTimingsFollowTimestamps(t *testing.T) {
	expectedTimeMs := findHalfExtensionTimeMs(analyseReference(t).Track)
	for name, filter := range map[string]string{
		"24 fps":       "fps=24",
		"29.97 fps":    "fps=30000/1001",
		"240 fps":      "fps=240",
		"variable fps": "select='gte(t,0.5)+not(mod(n,3))'",
	} {
		t.Run(name, func(t *testing.T) {
			outcome := analyseClip(t, "jab", testclip.ApplyFilter(t, jabPath, "scale=270:480,"+filter))

			assertReferenceVerdict(t, outcome)
			assert.InDelta(t, expectedTimeMs, findHalfExtensionTimeMs(outcome.Track), 45)
		})
	}
}

func TestA10BitHLGClipIsAnalysed(t *testing.T) {
	path := testclip.ConvertToHDR(t, testclip.ApplyFilter(t, jabPath, "scale=360:640"), "arib-std-b67")

	assertReferenceVerdict(t, analyseClip(t, "jab", path))
}

func TestAClipWithUndecodableAudioIsAnalysed(t *testing.T) {
	assertReferenceVerdict(t, analyseClip(t, "jab", testclip.AddUndecodableAudio(t, jabPath)))
}

func TestATextFileIsUnsupported(t *testing.T) {
	path := testclip.WriteFile(t, "text.mp4", []byte("This is not a video."))

	_, err := analyser.AnalyseClip(t.Context(), analysis.Request{ClipPath: path, Rubric: readRubric(t, "jab")})

	assert.ErrorIs(t, err, video.ErrUnsupported)
}
