package scoring_test

import (
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"mongkon/server/internal/analysis/motion"
	"mongkon/server/internal/analysis/posetrack"
	"mongkon/server/internal/analysis/scoring"
	"mongkon/server/internal/analysis/trackedit"
	"mongkon/server/test/testtrack"
)

// Indexes of the jab's criteria.
const guardIndex, retractionIndex = 2, 4

func readJab(t testing.TB) posetrack.Track {
	return testtrack.ReadReference(t, "jab")
}

func readJabWithDroppedGuard(t *testing.T) posetrack.Track {
	return injectFault(t, "jab", guardIndex, 0.8)
}

func hideGuardHand(track posetrack.Track) posetrack.Track {
	return testtrack.EditFrames(track, func(frame *posetrack.Frame) { frame.Landmarks[posetrack.RightWrist].Visibility = 0.3 })
}

func cutAtPeak(t *testing.T, track posetrack.Track) posetrack.Track {
	return trackedit.Cut(track, 0, testtrack.Score(t, track, "jab").Repetitions[0].PeakMs+50)
}

func TestFaultInOneOfThreeRepetitionsFailsThatRepetitionAlone(t *testing.T) {
	result := testtrack.Score(t, testtrack.Concatenate(readJab(t), readJabWithDroppedGuard(t), readJab(t)), "jab")

	assert.Equal(t, scoring.VerdictPass, result.Verdict)
	require.Len(t, result.Repetitions, 3)
	for index, expected := range []bool{true, false, true} {
		assert.Equal(t, expected, result.Repetitions[index].Passed, "index=%d", index)
	}
}

func TestFaultInTwoOfThreeRepetitionsFailsTheClip(t *testing.T) {
	result := testtrack.Score(t, testtrack.Concatenate(readJab(t), readJabWithDroppedGuard(t), readJabWithDroppedGuard(t)), "jab")

	assert.Equal(t, scoring.VerdictFail, result.Verdict)
	assert.Equal(t, "Your rear hand dropped to chest height on 2 of 3 jabs.", result.CriterionResults[guardIndex].Comment)
}

func TestHiddenHandIsEstimatedHoweverLowItReads(t *testing.T) {
	result := testtrack.Score(t, hideGuardHand(readJabWithDroppedGuard(t)), "jab")

	guard := result.CriterionResults[guardIndex]
	assert.Equal(t, scoring.VerdictPass, result.Verdict)
	assert.True(t, guard.IsEstimated)
	assert.Nil(t, guard.Evidence)
	assert.Contains(t, guard.Comment, "Film with your rear side nearest the phone")
}

func TestCriterionIsScoredOnTheRepetitionsThatShowIt(t *testing.T) {
	hidden := hideGuardHand(readJab(t))

	guard := testtrack.Score(t, testtrack.Concatenate(hidden, readJabWithDroppedGuard(t), hidden), "jab").CriterionResults[guardIndex]

	assert.False(t, guard.Passed)
	assert.Equal(t, 1, guard.Evidence.RepetitionIndex)
}

func TestReturnIsEstimatedWhenTheClipEndsAtThePeak(t *testing.T) {
	result := testtrack.Score(t, cutAtPeak(t, readJab(t)), "jab")

	assert.True(t, result.CriterionResults[retractionIndex].IsEstimated)
}

func TestTwoEstimatedCriteriaGiveLowConfidence(t *testing.T) {
	_, err := scoring.ScoreTrack(hideGuardHand(cutAtPeak(t, readJab(t))), testtrack.ReadRubric(t, "jab"), nil)

	assert.Equal(t, &motion.Rejection{Code: motion.CodeNoPose, Detail: motion.DetailLowConfidence}, err)
}

func TestCommentReportsAClearChangeSinceThePreviousAttempt(t *testing.T) {
	guard := testtrack.Score(t, readJab(t), "jab").CriterionResults[guardIndex]
	for change, expectedSuffix := range map[int]string{34: " Up 34 on last time.", -6: " Down 6 on last time.", 5: ""} {
		result, err := scoring.ScoreTrack(readJab(t), testtrack.ReadRubric(t, "jab"), map[string]int{"jab.guard": guard.Score - change})

		require.NoError(t, err)
		assert.Equal(t, guard.Comment+expectedSuffix, result.CriterionResults[guardIndex].Comment)
	}
}

func TestTipCorrectsTheSideOfTheRangeThatWasMissed(t *testing.T) {
	const stanceIndex = 0
	for stanceWidth, expected := range map[float64]string{0.05: "Lengthen your stance.", 1.1: "Shorten your stance."} {
		assert.Contains(t, testtrack.Score(t, injectFault(t, "jab", stanceIndex, stanceWidth), "jab").Tip, expected)
	}
}

func TestEvidenceDrawsTheGuardTargetAboveADroppedHand(t *testing.T) {
	track := readJabWithDroppedGuard(t)

	guard := testtrack.Score(t, track, "jab").CriterionResults[guardIndex]

	require.Equal(t, posetrack.RightWrist, guard.Evidence.LandmarkIndex)
	require.Len(t, guard.Evidence.TargetPolygon, 4)
	wrist := trackedit.Cut(track, *guard.EvidenceTimeMs, *guard.EvidenceTimeMs).Frames[0].Landmarks[posetrack.RightWrist]
	for _, corner := range guard.Evidence.TargetPolygon {
		assert.InDelta(t, wrist.X, corner[0], 0.1)
		assert.Less(t, corner[1], wrist.Y)
	}
}

func TestEvidenceNamesTheLandmarkAsTheTrackLabelsIt(t *testing.T) {
	peakMs := testtrack.Score(t, readJab(t), "jab").Repetitions[0].PeakMs
	track := testtrack.EditFrames(readJab(t), func(frame *posetrack.Frame) {
		if frame.TimeMs > peakMs-80 && frame.TimeMs < peakMs+80 {
			testtrack.SwapSides(frame, posetrack.LeftShoulder)
		}
	})

	assert.Equal(t, posetrack.LeftWrist, testtrack.Score(t, track, "jab").CriterionResults[guardIndex].Evidence.LandmarkIndex)
}

func TestEvidenceOfADurationHasAnEmptyPolygon(t *testing.T) {
	assert.Equal(t, [][2]float64{}, testtrack.Score(t, readJab(t), "jab").CriterionResults[retractionIndex].Evidence.TargetPolygon)
}

func BenchmarkScoreTrack(b *testing.B) {
	track, rubric := testtrack.Concatenate(slices.Repeat([]posetrack.Track{readJab(b)}, 7)...), testtrack.ReadRubric(b, "jab")
	for b.Loop() {
		_, err := scoring.ScoreTrack(track, rubric, nil)
		require.NoError(b, err)
	}
}
