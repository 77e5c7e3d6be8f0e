package scoring

import (
	"fmt"
	"testing"

	"github.com/stretchr/testify/assert"
)

// estimated stands for the score of a criterion that no repetition showed.
const estimated = -1

func buildCriteria(count int) []Criterion {
	criteria := make([]Criterion, count)
	for index := range criteria {
		criteria[index] = Criterion{
			ID:            fmt.Sprintf("lesson.criterion_%d", index),
			Title:         fmt.Sprintf("Title %d", index),
			Category:      CategoryGuard,
			Weight:        1,
			PassThreshold: 60,
			Wording:       Wording{Low: &FaultWording{Tip: fmt.Sprintf("Correct fault %d.", index)}},
		}
	}
	return criteria
}

func buildRows(scores ...int) []CriterionResult {
	rows := make([]CriterionResult, len(scores))
	for index, score := range scores {
		rows[index] = CriterionResult{Score: score, IsEstimated: score == estimated}
	}
	return rows
}

func buildResultOfScores(scores ...int) Result {
	return BuildResult(buildCriteria(len(scores)), buildRows(scores...))
}

func TestOneCriterionBelowItsThresholdFailsAnOverallScoreOf85(t *testing.T) {
	result := buildResultOfScores(95, 95, 95, 55)

	assert.Equal(t, 85, result.OverallScore)
	assert.Equal(t, VerdictFail, result.Verdict)
}

func TestScoresEqualToBothLimitsPass(t *testing.T) {
	assert.Equal(t, VerdictPass, buildResultOfScores(60, 80).Verdict)
}

func TestOverallScoreUnder70FailsAndTheSummarySaysWhy(t *testing.T) {
	result := buildResultOfScores(69, 69, 69, 69)

	assert.Equal(t, VerdictFail, result.Verdict)
	assert.Equal(t, "Every criterion passed, but a Pass needs an overall score of 70", result.Summary)
}

func TestOverallScoreIsTheWeightedMean(t *testing.T) {
	criteria := buildCriteria(2)
	criteria[0].Weight = 1.5

	assert.Equal(t, 80, BuildResult(criteria, buildRows(100, 50)).OverallScore)
}

func TestPassRuleUsesTheOverallScoreRoundedHalfUp(t *testing.T) {
	result := buildResultOfScores(69, 70)

	assert.Equal(t, 70, result.OverallScore)
	assert.Equal(t, VerdictPass, result.Verdict)
}

func TestEstimatedCriterionTakesTheMeanOfTheOthers(t *testing.T) {
	assert.Equal(t, 85, buildResultOfScores(80, 90, estimated).CriterionResults[2].Score)
}

func TestEstimatedCriterionScoresAtLeastItsThreshold(t *testing.T) {
	row := buildResultOfScores(20, 40, estimated).CriterionResults[2]

	assert.Equal(t, 60, row.Score)
	assert.True(t, row.Passed)
}

func TestSummaryCountsTheVisibleCriteria(t *testing.T) {
	for expected, scores := range map[string][]int{
		"All 4 criteria passed":                 {90, 90, 90, 90},
		"All 3 visible criteria passed":         {90, 90, 90, estimated},
		"One fix away: 2 of 3 passed":           {90, 90, 40, estimated},
		"2 of 4 passed: take one fix at a time": {90, 90, 40, 40},
	} {
		assert.Equal(t, expected, buildResultOfScores(scores...).Summary)
	}
}

func TestTipCorrectsTheCriterionFurthestBelowItsThreshold(t *testing.T) {
	criteria := buildCriteria(2)
	criteria[1].PassThreshold = 90

	result := BuildResult(criteria, buildRows(50, 70))

	assert.Equal(t, "lesson.criterion_1", result.TipCriterionID)
	assert.Equal(t, "Correct fault 1.", result.Tip)
}

func TestTipCorrectsTheLowestCriterionWhenNoneIsBelowItsThreshold(t *testing.T) {
	criteria := buildCriteria(2)
	criteria[0].PassThreshold = 90

	assert.Equal(t, "Correct fault 1.", BuildResult(criteria, buildRows(91, 75)).Tip)
}

func TestTipLeavesOutAnEstimatedCriterion(t *testing.T) {
	assert.Equal(t, "lesson.criterion_1", buildResultOfScores(estimated, 75, 75).TipCriterionID)
}

func TestTipForAGoodScoreNamesNoFault(t *testing.T) {
	assert.Equal(t, "Nothing to fix. To sharpen it: correct fault 1.", buildResultOfScores(95, 85).Tip)
}

func TestResultCopiesTitleCategoryAndThreshold(t *testing.T) {
	expected := CriterionResult{
		CriterionID: "lesson.criterion_0", Title: "Title 0", Category: CategoryGuard, Score: 75, PassThreshold: 60, Passed: true,
	}

	assert.Equal(t, expected, buildResultOfScores(75).CriterionResults[0])
}
