package analysis_test

import (
	"math"
	"os"
	"path/filepath"
	"runtime"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"mongkon/server/internal/analysis"
	"mongkon/server/internal/analysis/motion"
	"mongkon/server/internal/analysis/posetrack"
	"mongkon/server/internal/analysis/scoring"
	"mongkon/server/test/testclip"
)

const (
	// stillFilter holds the first frame for 3 s.
	stillFilter = "trim=end_frame=1,tpad=stop_mode=clone:stop_duration=3"
	// secondPersonFilter centres the fighter in a landscape frame, and ends in an overlay of a still, mirrored copy of
	// her. Append the overlay's x position.
	secondPersonFilter = "scale=360:640,split[first][second];[first]pad=1136:640:388:0:0x202028[room];" +
		"[second]trim=end_frame=1,crop=260:640:20,hflip[other];[room][other]overlay=x="
)

func TestTheReferenceJabPassesWithOneRepetition(t *testing.T) {
	result := analyseReference(t).Result

	assert.Equal(t, scoring.VerdictPass, result.Verdict)
	assert.Len(t, result.Repetitions, 1)
}

func TestTheOutcomeDoesNotDependOnTheCoreCount(t *testing.T) {
	expected := analyseReference(t)
	defer runtime.GOMAXPROCS(runtime.GOMAXPROCS(1))

	assert.Equal(t, expected, analyseClip(t, "jab", jabPath))
}

func TestAMirroredClipGivesAMirroredTrack(t *testing.T) {
	original := analyseReference(t).Track

	mirrored := analyseClip(t, "jab", testclip.ApplyFilter(t, jabPath, "hflip")).Track

	require.Equal(t, len(original.Frames), len(mirrored.Frames))
	var distances []float64
	for index, frame := range original.Frames {
		expected, actual := frame.Landmarks[posetrack.LeftWrist], mirrored.Frames[index].Landmarks[posetrack.RightWrist]
		distances = append(distances, math.Hypot(1-actual.X-expected.X, actual.Y-expected.Y))
	}
	slices.Sort(distances)
	assert.Less(t, distances[len(distances)/2], 0.005)
}

func TestTheStrikerIsTrackedThroughoutBesideASecondPerson(t *testing.T) {
	reference := analyseReference(t).Track
	for name, position := range map[string]string{"pad holder": "730", "passer-by": "'-200+160*t'"} {
		t.Run(name, func(t *testing.T) {
			outcome := analyseClip(t, "jab", testclip.ApplyFilter(t, jabPath, secondPersonFilter+position))

			assertReferenceVerdict(t, outcome)
			assert.Equal(t, len(reference.Frames), len(outcome.Track.Frames))
			for _, frame := range outcome.Track.Frames {
				require.InDelta(t, 0.5, frame.Landmarks[posetrack.LeftHip].X, 0.1, "timeMs=%d", frame.TimeMs)
			}
		})
	}
}

func TestTheStrikerIsFoundAgainAfterAPasserByCoversThem(t *testing.T) {
	path := testclip.ApplyFilter(t, jabPath, "tpad=start_mode=clone:start_duration=2,"+secondPersonFilter+"'500*t'")

	assertReferenceVerdict(t, analyseClip(t, "jab", path))
}

func TestTheRepetitionIsFoundWhenTheFaceIsCoveredAtFirst(t *testing.T) {
	path := testclip.ApplyFilter(t, jabPath,
		"tpad=start_mode=clone:start_duration=1,drawbox=height=0.45*ih:color=red:thickness=fill:enable='lt(t,1)'")

	assertReferenceVerdict(t, analyseClip(t, "jab", path))
}

func TestBadFramingGivesNoPose(t *testing.T) {
	for name, testCase := range map[string]struct{ filter, expectedDetail string }{
		"cropped at the knees": {"crop=iw:0.66*ih:0:0", motion.DetailPartialBody},
		"empty room":           {"crop=180:180:0:0", motion.DetailNoPerson},
	} {
		t.Run(name, func(t *testing.T) {
			outcome := analyseClip(t, "jab", testclip.ApplyFilter(t, jabPath, testCase.filter))

			assert.Equal(t, &motion.Rejection{Code: motion.CodeNoPose, Detail: testCase.expectedDetail}, outcome.Rejection)
		})
	}
}

func TestAPhotoOfAFighterGetsNoVerdictOnAnyLesson(t *testing.T) {
	lessonEntries, err := os.ReadDir(filepath.Join(testclip.GetContentDirectory(), "lessons"))
	require.NoError(t, err)
	for name, filter := range map[string]string{
		"still photo":      stillFilter,
		"hand-held poster": stillFilter + ",crop=680:1240:'20+15*sin(3*t)':'20+15*sin(5*t)',noise=alls=8:allf=t",
	} {
		t.Run(name, func(t *testing.T) {
			tracks, err := analyser.TrackPeople(t.Context(), testclip.ApplyFilter(t, jabPath, filter), nil)
			require.NoError(t, err)
			require.NotEmpty(t, tracks[0].Frames)

			for _, entry := range lessonEntries {
				outcome, err := analysis.ScoreTracks(tracks, readRubric(t, entry.Name()), nil)
				require.NoError(t, err)
				assert.NotNil(t, outcome.Rejection, "lesson=%s", entry.Name())
			}
		})
	}
}
