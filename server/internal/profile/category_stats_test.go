package profile

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"mongkon/server/internal/analysis/scoring"
)

func (f fixture) getCategoryStats(category scoring.Category) CategoryStats {
	stats, err := GetCategoryStats(f.db, f.userID, category)
	require.NoError(f.t, err)
	return stats
}

func TestUnscoredCategoryListsOnlyItsLessons(t *testing.T) {
	f := newFixture(t)
	f.recordScores("jab", 80)

	expected := CategoryStats{Criteria: []CriterionAverage{}, LessonIDs: []string{"cross", "elbow", "head_kick"}}
	assert.Equal(t, expected, f.getCategoryStats(rotation))
}

func TestCategoryCriteriaAreRankedLowestFirst(t *testing.T) {
	f := newFixture(t)
	f.recordScores("cross", 70)
	f.recordScores("elbow", 90)

	expected := []CriterionAverage{
		{"cross.rotation_2", "Title of rotation", rotation, "cross", "Title of cross", 70},
		{"elbow.rotation_1", "Title of rotation", rotation, "elbow", "Title of elbow", 90},
	}
	assert.Equal(t, expected, f.getCategoryStats(rotation).Criteria)
}

func TestBestClipHasHighestScoreInCategory(t *testing.T) {
	f := newFixture(t)
	_, bestID := f.recordVerdict(verdictInput{lessonID: "jab", score: 50, scores: scoresByCategory{guard: 95}})
	f.recordScores("jab", 90)

	expected := &CategoryClip{SubmissionID: bestID, Score: 95, Comment: "jab.guard_1 scored 95"}
	assert.Equal(t, expected, f.getCategoryStats(guard).BestClip)
}

func TestLatestClipIsLatestThatMeasuredCategory(t *testing.T) {
	f := newFixture(t)
	f.recordScores("jab", 90)
	_, expectedID := f.recordVerdict(verdictInput{lessonID: "jab", score: 70})
	f.recordVerdict(verdictInput{lessonID: "jab", score: 80, estimatedCategory: guard})

	assert.Equal(t, expectedID, f.getCategoryStats(guard).LatestClip.SubmissionID)
}

func TestClipWithTwoCriteriaHasMeanScoreAndLowerComment(t *testing.T) {
	f := newFixture(t)
	record := f.createRecord(verdictInput{lessonID: "teep", score: 90})
	secondExtension := &record.Result.CriterionResults[3]
	secondExtension.Score, secondExtension.Comment = 61, "Your leg stayed bent."
	_, err := f.commitRecord(record)
	require.NoError(t, err)

	expected := &CategoryClip{SubmissionID: record.SubmissionID, Score: 76, Comment: "Your leg stayed bent."}
	assert.Equal(t, expected, f.getCategoryStats(extension).LatestClip)
}
