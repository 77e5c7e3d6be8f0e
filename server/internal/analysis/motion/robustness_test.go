package motion_test

import (
	"math"
	"math/rand/v2"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"gonum.org/v1/gonum/spatial/r2"

	"mongkon/server/internal/analysis/posetrack"
	"mongkon/server/internal/analysis/scoring"
	"mongkon/server/internal/analysis/trackedit"
	"mongkon/server/test/testtrack"
)

func convertToSouthpaw(track posetrack.Track) posetrack.Track {
	track = testtrack.EditFrames(track, func(frame *posetrack.Frame) { testtrack.SwapSides(frame, posetrack.LeftEar) })
	return testtrack.EditLandmarks(track, func(landmark *posetrack.Landmark, _ int) { landmark.X = 1 - landmark.X })
}

func addJitter(track posetrack.Track, deviationPixels float64) posetrack.Track {
	random := rand.New(rand.NewPCG(1, 2))
	return testtrack.EditLandmarks(track, func(landmark *posetrack.Landmark, _ int) {
		landmark.X += random.NormFloat64() * deviationPixels / float64(track.Width)
		landmark.Y += random.NormFloat64() * deviationPixels / float64(track.Height)
	})
}

func tiltPhone(track posetrack.Track, degrees float64) posetrack.Track {
	width, height := float64(track.Width), float64(track.Height)
	return testtrack.EditLandmarks(track, func(landmark *posetrack.Landmark, _ int) {
		point := r2.Rotate(r2.Vec{X: landmark.X * width, Y: landmark.Y * height}, degrees*math.Pi/180, r2.Vec{X: width / 2, Y: height / 2})
		landmark.X, landmark.Y = point.X/width, point.Y/height
	})
}

func foreshorten(track posetrack.Track) posetrack.Track {
	return testtrack.EditLandmarks(track, func(landmark *posetrack.Landmark, _ int) { landmark.X *= math.Cos(math.Pi / 4) })
}

func shakePhone(track posetrack.Track) posetrack.Track {
	return testtrack.EditLandmarks(track, func(landmark *posetrack.Landmark, timeMs int) {
		landmark.X += 0.015 * math.Sin(float64(timeMs)/300)
		landmark.Y += 0.01 * math.Sin(float64(timeMs)/170)
	})
}

func dropFrames(track posetrack.Track, isDropped func(timeMs int) bool) posetrack.Track {
	track.Frames = slices.DeleteFunc(slices.Clone(track.Frames), func(frame posetrack.Frame) bool { return isDropped(frame.TimeMs) })
	return track
}

// readReference returns a lesson's reference track and its one repetition.
func readReference(t *testing.T, lessonID string) (posetrack.Track, scoring.Repetition) {
	t.Helper()
	track := testtrack.ReadReference(t, lessonID)
	return track, testtrack.Score(t, track, lessonID).Repetitions[0]
}

func assertPass(t *testing.T, track posetrack.Track, lessonID string, expectedRepetitionCount int) {
	t.Helper()
	result := testtrack.Score(t, track, lessonID)
	assert.Equal(t, scoring.VerdictPass, result.Verdict, "lowest criterion=%s", result.TipCriterionID)
	assert.Len(t, result.Repetitions, expectedRepetitionCount)
}

func TestReferencePassesHoweverItIsFilmed(t *testing.T) {
	conditions := map[string]func(posetrack.Track) posetrack.Track{
		"tilted left":                 func(track posetrack.Track) posetrack.Track { return tiltPhone(track, -5) },
		"tilted right":                func(track posetrack.Track) posetrack.Track { return tiltPhone(track, 5) },
		"foreshortened by a 45° turn": foreshorten,
		"hand-held":                   shakePhone,
		"with jitter":                 func(track posetrack.Track) posetrack.Track { return addJitter(track, 3) },
		"at an uneven rate": func(track posetrack.Track) posetrack.Track {
			return dropFrames(track, func(timeMs int) bool { return timeMs%100 == 0 })
		},
	}
	for _, lessonID := range testtrack.ListLessonIDs(t) {
		track := testtrack.ReadReference(t, lessonID)
		for name, applyCondition := range conditions {
			t.Run(lessonID+" "+name, func(t *testing.T) { assertPass(t, applyCondition(track), lessonID, 1) })
		}
	}
}

func TestSouthpawFacingTheOtherWayGetsTheSameScore(t *testing.T) {
	for _, lessonID := range testtrack.ListLessonIDs(t) {
		track := testtrack.ReadReference(t, lessonID)
		expected, actual := testtrack.Score(t, track, lessonID), testtrack.Score(t, convertToSouthpaw(track), lessonID)

		assert.Equal(t, expected.OverallScore, actual.OverallScore, "lesson=%s", lessonID)
		assert.NotEqual(t, expected.Facing, actual.Facing, "lesson=%s", lessonID)
	}
}

func TestSlowRepetitionIsFound(t *testing.T) {
	for _, lessonID := range testtrack.ListLessonIDs(t) {
		t.Run(lessonID, func(t *testing.T) {
			track := testtrack.EditFrames(testtrack.ReadReference(t, lessonID), func(frame *posetrack.Frame) { frame.TimeMs = frame.TimeMs * 5 / 2 })

			assert.Len(t, testtrack.Score(t, track, lessonID).Repetitions, 1)
		})
	}
}

func TestContinuousRepetitionsAreEachFound(t *testing.T) {
	for _, lessonID := range []string{"jab", "cross", "jab_cross", "horizontal_elbow", "lead_teep", "lead_check"} {
		t.Run(lessonID, func(t *testing.T) {
			track, repetition := readReference(t, lessonID)
			movement := trackedit.Cut(track, repetition.StartMs-100, repetition.EndMs+100)

			assertPass(t, testtrack.Concatenate(movement, movement, movement, movement), lessonID, 4)
		})
	}
}

func TestRepetitionWithAlmostNoSetupPasses(t *testing.T) {
	for _, lessonID := range []string{"jab", "cross", "horizontal_elbow", "lead_teep", "rear_body_kick", "straight_knee"} {
		t.Run(lessonID, func(t *testing.T) {
			track, repetition := readReference(t, lessonID)

			assertPass(t, trackedit.Cut(track, repetition.StartMs-100, math.MaxInt), lessonID, 1)
		})
	}
}

func TestSparseFramesBetweenRepetitionsKeepTheVerdict(t *testing.T) {
	track, repetition := readReference(t, "rear_body_kick")
	sparse := dropFrames(track, func(timeMs int) bool {
		return timeMs%300 != 0 && (timeMs < repetition.StartMs || timeMs > repetition.EndMs)
	})

	assertPass(t, testtrack.Concatenate(sparse, sparse), "rear_body_kick", 2)
}

func TestRepetitionsOnBothSidesOfALongGapAreFound(t *testing.T) {
	track := testtrack.ReadReference(t, "jab")
	lastTimeMs := track.Frames[len(track.Frames)-1].TimeMs

	assertPass(t, trackedit.Stretch(testtrack.Concatenate(track, track), lastTimeMs, lastTimeMs+1, 3000), "jab", 2)
}

func TestLegsSwappedFor3FramesAtThePeakGiveOneRepetitionAndTheSameVerdict(t *testing.T) {
	for _, lessonID := range []string{"lead_teep", "rear_body_kick", "low_kick", "straight_knee"} {
		for name, firstIndex := range map[string]int{"from the hips": posetrack.LeftHip, "from the knees": posetrack.LeftKnee} {
			t.Run(lessonID+" "+name, func(t *testing.T) {
				track, repetition := readReference(t, lessonID)

				assertPass(t, testtrack.EditFrames(track, func(frame *posetrack.Frame) {
					if frame.TimeMs > repetition.PeakMs-50 && frame.TimeMs < repetition.PeakMs+50 {
						testtrack.SwapSides(frame, firstIndex)
					}
				}), lessonID, 1)
			})
		}
	}
}

func TestFullExtensionInOneFrameSurvivesFiltering(t *testing.T) {
	const extensionIndex = 1
	track, repetition := readReference(t, "jab")
	track = testtrack.EditFrames(track, func(frame *posetrack.Frame) {
		shoulder, elbow, wrist := frame.Landmarks[posetrack.LeftShoulder], &frame.Landmarks[posetrack.LeftElbow], frame.Landmarks[posetrack.LeftWrist]
		if frame.TimeMs == repetition.PeakMs {
			elbow.X, elbow.Y = (shoulder.X+wrist.X)/2, (shoulder.Y+wrist.Y)/2
		} else {
			elbow.Y = max(elbow.Y, shoulder.Y+0.025)
		}
	})

	assert.Equal(t, 100, testtrack.Score(t, track, "jab").CriterionResults[extensionIndex].Score)
}

func TestFramingIsJudgedDuringTheRepetitionOnly(t *testing.T) {
	track := testtrack.ReadReference(t, "jab")
	walkToPhone := testtrack.EditLandmarks(buildWalk(t), func(landmark *posetrack.Landmark, timeMs int) {
		zoom := 1 + float64(timeMs)/1000
		landmark.X, landmark.Y = 0.5+(landmark.X-0.5)*zoom, 0.5+(landmark.Y-0.5)*zoom
	})

	assertPass(t, testtrack.Concatenate(track, walkToPhone), "jab", 1)
}
