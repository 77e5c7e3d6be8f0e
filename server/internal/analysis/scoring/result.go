package scoring

import (
	"cmp"
	"fmt"
	"math"
	"slices"
)

// Verdict is the outcome of the pass rule.
type Verdict string

// The verdicts.
const (
	VerdictPass Verdict = "pass"
	VerdictFail Verdict = "fail"
)

// Facing is the direction of the target in the frame.
type Facing string

// The directions.
const (
	FacingLeft  Facing = "left"
	FacingRight Facing = "right"
)

// minOverallScore is the lowest overall score of a pass.
const minOverallScore = 70

// Result is the verdict on one clip.
type Result struct {
	Verdict          Verdict           `json:"verdict"`
	OverallScore     int               `json:"overallScore"`
	CriterionResults []CriterionResult `json:"criterionResults"`
	Repetitions      []Repetition      `json:"repetitions"`
	Facing           Facing            `json:"facing"`
	Summary          string            `json:"summary"`
	Tip              string            `json:"tip"`
	TipCriterionID   string            `json:"tipCriterionId"`
}

// CriterionResult is the score of one criterion. It copies the title, category and threshold, so that later content
// edits never change it.
type CriterionResult struct {
	CriterionID    string    `json:"criterionId"`
	Title          string    `json:"title"`
	Category       Category  `json:"category"`
	Score          int       `json:"score"`
	PassThreshold  int       `json:"passThreshold"`
	Passed         bool      `json:"passed"`
	IsEstimated    bool      `json:"isEstimated"`
	Comment        string    `json:"comment"`
	EvidenceTimeMs *int      `json:"evidenceTimeMs"`
	Evidence       *Evidence `json:"evidence"`

	// isTooHigh is true when the value was nearer to the high limit of its range. It selects the tip.
	isTooHigh bool
}

// Evidence is what the replay draws on the frame at CriterionResult.EvidenceTimeMs.
type Evidence struct {
	RepetitionIndex int    `json:"repetitionIndex"`
	LandmarkIndex   int    `json:"landmarkIndex"`
	TargetLabel     string `json:"targetLabel"`
	// TargetPolygon is the region where the landmark belongs, in fractions of the frame. It is empty for a duration.
	TargetPolygon [][2]float64 `json:"targetPolygon"`
}

// Repetition is one repetition with the pass rule applied to it alone.
type Repetition struct {
	StartMs int  `json:"startMs"`
	PeakMs  int  `json:"peakMs"`
	EndMs   int  `json:"endMs"`
	Score   int  `json:"score"`
	Passed  bool `json:"passed"`
}

// BuildResult applies the overall score, the pass rule, the summary and the tip. criterionResults[i] belongs to
// criteria[i] and needs only Score, Comment and IsEstimated; at least one is not estimated. The result has no
// repetitions and faces right.
func BuildResult(criteria []Criterion, criterionResults []CriterionResult) Result {
	criterionResults = completeCriterionResults(criteria, criterionResults)
	result := Result{
		Verdict:          VerdictFail,
		OverallScore:     calculateMeanScore(criteria, criterionResults, func(CriterionResult) bool { return true }),
		CriterionResults: criterionResults,
		Repetitions:      []Repetition{},
		Facing:           FacingRight,
	}
	hasFailedCriterion := slices.ContainsFunc(criterionResults, func(row CriterionResult) bool { return !row.Passed })
	if !hasFailedCriterion && result.OverallScore >= minOverallScore {
		result.Verdict = VerdictPass
	}
	result.Summary = buildSummary(result)

	tipIndex := selectTipIndex(criterionResults)
	result.Tip = buildTip(criteria[tipIndex], criterionResults[tipIndex])
	result.TipCriterionID = criteria[tipIndex].ID
	return result
}

// completeCriterionResults copies each criterion's fields and gives an estimated one its neutral score.
func completeCriterionResults(criteria []Criterion, criterionResults []CriterionResult) []CriterionResult {
	measuredMean := calculateMeanScore(criteria, criterionResults, func(row CriterionResult) bool { return !row.IsEstimated })
	completed := slices.Clone(criterionResults)
	for index, criterion := range criteria {
		row := &completed[index]
		row.CriterionID = criterion.ID
		row.Title = criterion.Title
		row.Category = criterion.Category
		row.PassThreshold = criterion.PassThreshold
		if row.IsEstimated {
			row.Score = max(measuredMean, criterion.PassThreshold)
		}
		row.Passed = row.Score >= criterion.PassThreshold
	}
	return completed
}

// calculateMeanScore returns the weighted mean of the included scores, rounded half up.
func calculateMeanScore(criteria []Criterion, criterionResults []CriterionResult, isIncluded func(CriterionResult) bool) int {
	var scoreSum, weightSum float64
	for index, row := range criterionResults {
		if isIncluded(row) {
			scoreSum += criteria[index].Weight * float64(row.Score)
			weightSum += criteria[index].Weight
		}
	}
	return roundHalfUp(scoreSum / weightSum)
}

func roundHalfUp(value float64) int {
	// The tolerance keeps an exact half from rounding down after floating-point division.
	const tolerance = 1e-9
	return int(math.Floor(value + 0.5 + tolerance))
}

func buildSummary(result Result) string {
	var measuredCount, passedCount int
	for _, row := range result.CriterionResults {
		if !row.IsEstimated {
			measuredCount++
			if row.Passed {
				passedCount++
			}
		}
	}
	switch {
	case result.Verdict == VerdictPass && measuredCount < len(result.CriterionResults):
		return fmt.Sprintf("All %d visible criteria passed", measuredCount)
	case result.Verdict == VerdictPass:
		return fmt.Sprintf("All %d criteria passed", measuredCount)
	case passedCount == measuredCount:
		return fmt.Sprintf("Every criterion passed, but a Pass needs an overall score of %d", minOverallScore)
	case passedCount == measuredCount-1:
		return fmt.Sprintf("One fix away: %d of %d passed", passedCount, measuredCount)
	default:
		return fmt.Sprintf("%d of %d passed: take one fix at a time", passedCount, measuredCount)
	}
}

// selectTipIndex returns the measured criterion furthest below its threshold, or the lowest when none is below.
func selectTipIndex(criterionResults []CriterionResult) int {
	var measuredIndexes []int
	for index, row := range criterionResults {
		if !row.IsEstimated {
			measuredIndexes = append(measuredIndexes, index)
		}
	}
	return slices.MinFunc(measuredIndexes, func(firstIndex, secondIndex int) int {
		first, second := criterionResults[firstIndex], criterionResults[secondIndex]
		return cmp.Or(
			cmp.Compare(min(first.Score-first.PassThreshold, 0), min(second.Score-second.PassThreshold, 0)),
			cmp.Compare(first.Score, second.Score),
		)
	})
}
