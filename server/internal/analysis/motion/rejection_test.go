package motion_test

import (
	"encoding/json"
	"math"
	"math/rand/v2"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"mongkon/server/internal/analysis/motion"
	"mongkon/server/internal/analysis/posetrack"
	"mongkon/server/internal/analysis/scoring"
	"mongkon/server/internal/analysis/trackedit"
	"mongkon/server/test/testtrack"
)

// boneLength is about that of an arm bone of the reference fighters, as a fraction of the image height.
const boneLength = 0.085

// buildStill returns 4 seconds of the first frame of the reference jab, which faces right.
func buildStill(t *testing.T) posetrack.Track {
	return trackedit.Pause(trackedit.Cut(testtrack.ReadReference(t, "jab"), 0, 0), 0, 4000)
}

// poseLimb points the two bones below rootIndex at angles in degrees: 0 hangs down and 90 points forward.
func poseLimb(frame *posetrack.Frame, rootIndex int, length, upperDegrees, lowerDegrees float64) {
	const heightToWidthRatio = 16.0 / 9
	for boneIndex, degrees := range []float64{upperDegrees, lowerDegrees} {
		start, end := frame.Landmarks[rootIndex+2*boneIndex], &frame.Landmarks[rootIndex+2*boneIndex+2]
		sine, cosine := math.Sincos(degrees * math.Pi / 180)
		end.X, end.Y = start.X+length*sine*heightToWidthRatio, start.Y+length*cosine
	}
}

// animate edits the still with a phase that goes from 0 to 1 and back every 1.2 seconds.
func animate(t *testing.T, edit func(frame *posetrack.Frame, phase float64)) posetrack.Track {
	return testtrack.EditFrames(buildStill(t), func(frame *posetrack.Frame) {
		edit(frame, (1-math.Cos(2*math.Pi*float64(frame.TimeMs)/1200))/2)
	})
}

func buildWalk(t *testing.T) posetrack.Track {
	return animate(t, func(frame *posetrack.Frame, phase float64) {
		for side, swing := range []float64{50*phase - 25, 25 - 50*phase} {
			poseLimb(frame, posetrack.LeftHip+side, 1.5*boneLength, swing, swing-20)
			poseLimb(frame, posetrack.LeftShoulder+side, boneLength, -swing, 20-swing)
		}
	})
}

func buildSquats(t *testing.T) posetrack.Track {
	return animate(t, func(frame *posetrack.Frame, phase float64) {
		for side := range 2 {
			poseLimb(frame, posetrack.LeftHip+side, 1.5*boneLength, 85*phase, -30*phase)
			poseLimb(frame, posetrack.LeftShoulder+side, boneLength, 90*phase, 30+60*phase)
		}
	})
}

// buildHalfSquats keeps the hands up in front of the chest, much like a guard.
func buildHalfSquats(t *testing.T) posetrack.Track {
	return animate(t, func(frame *posetrack.Frame, phase float64) {
		for side := range 2 {
			poseLimb(frame, posetrack.LeftHip+side, 1.5*boneLength, 65*phase, -25*phase)
		}
	})
}

func buildArmSwing(t *testing.T, upperDegrees, lowerDegrees float64) posetrack.Track {
	return animate(t, func(frame *posetrack.Frame, phase float64) {
		poseLimb(frame, posetrack.LeftShoulder, boneLength, upperDegrees*phase, lowerDegrees*phase)
		poseLimb(frame, posetrack.RightShoulder, boneLength, 0, 0)
	})
}

func assertRejection(t *testing.T, track posetrack.Track, lessonID, expectedCode, expectedDetail string) {
	t.Helper()
	_, err := motion.DetectRepetitions(track, testtrack.ReadRubric(t, lessonID).Technique)
	assert.Equal(t, &motion.Rejection{Code: expectedCode, Detail: expectedDetail}, err, "lesson=%s", lessonID)
}

func TestEverydayMovementIsNoRepetitionOfAnyLesson(t *testing.T) {
	tracks := map[string]posetrack.Track{
		"a photograph":         buildStill(t),
		"standing with jitter": addJitter(buildStill(t), 6),
		"walking":              buildWalk(t),
		"squats":               buildSquats(t),
		"half squats":          buildHalfSquats(t),
		"waving":               buildArmSwing(t, 140, 190),
		"pointing":             buildArmSwing(t, 90, 90),
	}
	for _, lessonID := range testtrack.ListLessonIDs(t) {
		technique := testtrack.ReadRubric(t, lessonID).Technique
		for name, track := range tracks {
			_, err := motion.DetectRepetitions(track, technique)

			assert.ErrorContains(t, err, motion.CodeTechniqueNotDetected, "movement=%q lesson=%s", name, lessonID)
		}
	}
}

func TestStandingStillIsNoMovement(t *testing.T) {
	assertRejection(t, addJitter(buildStill(t), 3), "jab", motion.CodeTechniqueNotDetected, motion.DetailNoMovement)
}

func TestRejectionNamesTheStrikeThatWasSeen(t *testing.T) {
	for referenceID, expected := range map[string]string{
		"cross": "rear_punch", "upward_elbow": "lead_elbow", "lead_teep": "lead_teep",
		"rear_body_kick": "rear_round_kick", "straight_knee": "rear_knee",
	} {
		assertRejection(t, testtrack.ReadReference(t, referenceID), "jab", motion.CodeTechniqueNotDetected, expected)
	}
}

func TestHalfOfACombinationIsNoRepetition(t *testing.T) {
	assertRejection(t, testtrack.ReadReference(t, "cross"), "jab_cross", motion.CodeTechniqueNotDetected, "rear_punch")
}

func TestStrikeWithoutItsEntryIsNoRepetition(t *testing.T) {
	for _, lessonID := range []string{"step_in_knee", "switch_knee", "flying_knee"} {
		assertRejection(t, testtrack.ReadReference(t, "straight_knee"), lessonID, motion.CodeTechniqueNotDetected, "rear_knee")
	}
}

func TestTrackWithoutFramesIsNoPerson(t *testing.T) {
	assertRejection(t, posetrack.Track{Width: 720, Height: 1280}, "jab", motion.CodeNoPose, motion.DetailNoPerson)
}

func TestVisibleFeetOutsideTheImageArePartialBody(t *testing.T) {
	track := testtrack.ReadReference(t, "jab")
	kneeY := track.Frames[0].Landmarks[posetrack.LeftKnee].Y
	track = testtrack.EditLandmarks(track, func(landmark *posetrack.Landmark, _ int) { landmark.Y += 1 - kneeY })

	assertRejection(t, track, "jab", motion.CodeNoPose, motion.DetailPartialBody)
}

func TestTinyFigureIsTooFar(t *testing.T) {
	track := testtrack.EditLandmarks(testtrack.ReadReference(t, "jab"), func(landmark *posetrack.Landmark, _ int) {
		landmark.X, landmark.Y = 0.4+landmark.X/6, 0.4+landmark.Y/6
	})

	assertRejection(t, track, "jab", motion.CodeNoPose, motion.DetailTooFar)
}

func TestHeadOnViewIsNotSideOn(t *testing.T) {
	for _, lessonID := range []string{"jab", "lead_teep", "straight_knee", "stance_and_guard"} {
		// Depth shrinks to a tenth, and the two sides of the body move apart.
		track := testtrack.EditFrames(testtrack.ReadReference(t, lessonID), func(frame *posetrack.Frame) {
			for index := range frame.Landmarks {
				frame.Landmarks[index].X = 0.45 + frame.Landmarks[index].X/10
			}
			for index := posetrack.LeftEar; index < posetrack.LandmarkCount; index += 2 {
				halfWidth := 0.09
				if index < posetrack.LeftShoulder {
					halfWidth = 0.04
				}
				frame.Landmarks[index].X += halfWidth
				frame.Landmarks[index+1].X -= halfWidth
			}
		})

		assertRejection(t, track, lessonID, motion.CodeNoPose, motion.DetailNotSideOn)
	}
}

func TestLimbThatJumpsBetweenFramesIsLowConfidence(t *testing.T) {
	kneeOffset := 0.06
	track := testtrack.EditFrames(testtrack.ReadReference(t, "lead_teep"), func(frame *posetrack.Frame) {
		kneeOffset = -kneeOffset
		frame.Landmarks[posetrack.LeftKnee].Y += kneeOffset
	})

	assertRejection(t, track, "lead_teep", motion.CodeNoPose, motion.DetailLowConfidence)
}

func TestKickingLegThatTheModelGuessesIsLowConfidence(t *testing.T) {
	track := testtrack.EditFrames(testtrack.ReadReference(t, "lead_teep"), func(frame *posetrack.Frame) {
		frame.Landmarks[posetrack.LeftKnee].Visibility, frame.Landmarks[posetrack.LeftAnkle].Visibility = 0.4, 0.4
	})

	assertRejection(t, track, "lead_teep", motion.CodeNoPose, motion.DetailLowConfidence)
}

func TestAnyTrackGivesARejectionOrAResultThatEncodes(t *testing.T) {
	var tracks []posetrack.Track
	var rubrics []scoring.Rubric
	for _, lessonID := range testtrack.ListLessonIDs(t) {
		tracks, rubrics = append(tracks, testtrack.ReadReference(t, lessonID)), append(rubrics, testtrack.ReadRubric(t, lessonID))
	}
	rapid.Check(t, func(t *rapid.T) {
		lessonIndex := rapid.IntRange(0, len(tracks)-1).Draw(t, "lessonIndex")
		random := rand.New(rand.NewPCG(rapid.Uint64().Draw(t, "seed"), 0))
		corruptFraction := rapid.Float64Range(0, 1).Draw(t, "corruptFraction")
		track := trackedit.Cut(tracks[lessonIndex], rapid.IntRange(0, 1500).Draw(t, "startMs"), 4000-rapid.IntRange(0, 3000).Draw(t, "trimMs"))
		track = addJitter(track, rapid.Float64Range(0, 60).Draw(t, "jitterPixels"))
		track = dropFrames(track, func(int) bool { return random.Float64() < corruptFraction })
		track = testtrack.EditFrames(track, func(frame *posetrack.Frame) {
			if random.Float64() < corruptFraction {
				clear(frame.Landmarks[random.IntN(posetrack.LandmarkCount):])
			}
		})

		result, err := scoring.ScoreTrack(track, rubrics[lessonIndex], nil)

		if err != nil {
			require.IsType(t, &motion.Rejection{}, err)
		}
		_, err = json.Marshal(result)
		require.NoError(t, err)
	})
}
