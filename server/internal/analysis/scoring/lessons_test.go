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

var families = map[motion.ActionKind]string{
	motion.KindStraightPunch: "punch", motion.KindHook: "punch", motion.KindUppercut: "punch",
	motion.KindElbow: "elbow", motion.KindDownwardElbow: "elbow",
	motion.KindTeep: "teep", motion.KindRoundKick: "round kick", motion.KindKnee: "knee",
	motion.KindCheck: "defence", motion.KindStance: "defence", motion.KindLongGuard: "defence", motion.KindLeanBack: "defence",
}

func shareFamily(first, second motion.Technique) bool {
	return slices.ContainsFunc(first.Actions, func(action motion.Action) bool {
		return slices.ContainsFunc(second.Actions, func(other motion.Action) bool { return families[action.Kind] == families[other.Kind] })
	})
}

// injectFault returns the lesson's reference track with the criterion's measurement edited to faultyValue.
func injectFault(t *testing.T, lessonID string, criterionIndex int, faultyValue float64) posetrack.Track {
	t.Helper()
	track, rubric := testtrack.ReadReference(t, lessonID), testtrack.ReadRubric(t, lessonID)
	edited, isInjected := trackedit.InjectFault(track, rubric.Technique, rubric.Criteria[criterionIndex].Measurement, faultyValue)
	require.True(t, isInjected, "the reference does not show the criterion")
	return edited
}

func TestEachFaultFailsItsCriterion(t *testing.T) {
	for _, lessonID := range testtrack.ListLessonIDs(t) {
		for index, criterion := range testtrack.ReadRubric(t, lessonID).Criteria {
			for side, fault := range map[string]struct {
				limit   *scoring.Limit
				wording *scoring.FaultWording
			}{"low": {criterion.Range.Low, criterion.Wording.Low}, "high": {criterion.Range.High, criterion.Wording.High}} {
				if fault.limit == nil {
					continue
				}
				t.Run(criterion.ID+" too "+side, func(t *testing.T) {
					track := injectFault(t, lessonID, index, trackedit.SelectFaultyValue(*fault.limit))

					row := testtrack.Score(t, track, lessonID).CriterionResults[index]

					require.False(t, row.Passed, "score=%d", row.Score)
					assert.Contains(t, []string{fault.wording.Clear + ".", fault.wording.Severe + "."}, row.Comment)
				})
			}
		}
	}
}

func TestReferenceGetsNoVerdictOnALessonOfAnotherFamily(t *testing.T) {
	rubrics := map[string]scoring.Rubric{}
	for _, lessonID := range testtrack.ListLessonIDs(t) {
		rubrics[lessonID] = testtrack.ReadRubric(t, lessonID)
	}
	for referenceID, referenceRubric := range rubrics {
		track := testtrack.ReadReference(t, referenceID)
		for lessonID, rubric := range rubrics {
			if !shareFamily(referenceRubric.Technique, rubric.Technique) {
				_, err := scoring.ScoreTrack(track, rubric, nil)

				assert.ErrorContains(t, err, motion.CodeTechniqueNotDetected, "reference=%s lesson=%s", referenceID, lessonID)
			}
		}
	}
}
