package analysis_test

import (
	"path/filepath"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"mongkon/server/internal/analysis/scoring"
	"mongkon/server/test/testclip"
	"mongkon/server/test/testtrack"
)

const testClipDirectory = "../../testdata/clips"

func listCriterionIDs(result *scoring.Result, matches func(scoring.CriterionResult) bool) []string {
	var criterionIDs []string
	for _, row := range result.CriterionResults {
		if matches(row) {
			criterionIDs = append(criterionIDs, row.CriterionID)
		}
	}
	return criterionIDs
}

func isFailed(row scoring.CriterionResult) bool { return !row.Passed }

func isEstimated(row scoring.CriterionResult) bool { return row.IsEstimated }

func TestEveryReferenceClipPassesItsLesson(t *testing.T) {
	for _, lessonID := range testtrack.ListLessonIDs(t) {
		t.Run(lessonID, func(t *testing.T) {
			outcome := analyseClip(t, lessonID, testclip.GetReferencePath(lessonID))

			require.Nil(t, outcome.Rejection)
			assert.Equal(t, scoring.VerdictPass, outcome.Result.Verdict, "failed=%v", listCriterionIDs(outcome.Result, isFailed))
			assert.Len(t, outcome.Result.Repetitions, 1)
		})
	}
}

// A faulty clip is named after the id of its criterion, as in jab.guard.mp4.
func TestEveryFaultyClipFailsOnItsCriterionAlone(t *testing.T) {
	clipPaths, err := filepath.Glob(filepath.Join(testClipDirectory, "*.*.mp4"))
	require.NoError(t, err)
	require.NotEmpty(t, clipPaths)
	for _, clipPath := range clipPaths {
		criterionID := strings.TrimSuffix(filepath.Base(clipPath), ".mp4")
		lessonID, _, _ := strings.Cut(criterionID, ".")
		t.Run(criterionID, func(t *testing.T) {
			outcome := analyseClip(t, lessonID, clipPath)

			require.Nil(t, outcome.Rejection)
			assert.Equal(t, []string{criterionID}, listCriterionIDs(outcome.Result, isFailed))
		})
	}
}

func TestAGuardHiddenByTheTorsoIsEstimatedAndPasses(t *testing.T) {
	outcome := analyseClip(t, "rear_body_kick", filepath.Join(testClipDirectory, "rear_body_kick_hidden_guard.mp4"))

	require.Nil(t, outcome.Rejection)
	assert.Equal(t, []string{"rear_body_kick.guard"}, listCriterionIDs(outcome.Result, isEstimated))
	assert.Equal(t, scoring.VerdictPass, outcome.Result.Verdict)
}
