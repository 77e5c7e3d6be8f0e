package scoring

import (
	"cmp"
	"slices"

	"mongkon/server/internal/analysis/motion"
	"mongkon/server/internal/analysis/posetrack"
)

// maxEstimatedCount is how many criteria may be hidden in a clip that still gets a verdict.
const maxEstimatedCount = 1

// observation is the score of one criterion in one repetition that shows it.
type observation struct {
	repetitionIndex int
	reading         motion.Reading
	score           int
	isTooHigh       bool
}

// ScoreTrack finds the repetitions of rubric.Technique in track and scores them. previousScores holds the previous
// attempt's scores by criterion id. The error is a *motion.Rejection.
func ScoreTrack(track posetrack.Track, rubric Rubric, previousScores map[string]int) (Result, error) {
	repetitions, err := motion.DetectRepetitions(track, rubric.Technique)
	if err != nil {
		return Result{}, err
	}
	// A repetition that shows no criterion has no score of its own.
	repetitions = slices.DeleteFunc(repetitions, func(repetition motion.Repetition) bool {
		return countEstimated(scoreCriteria(rubric, []motion.Repetition{repetition}, nil)) == len(rubric.Criteria)
	})
	criterionResults := scoreCriteria(rubric, repetitions, previousScores)
	if len(repetitions) == 0 || countEstimated(criterionResults) > maxEstimatedCount {
		return Result{}, &motion.Rejection{Code: motion.CodeNoPose, Detail: motion.DetailLowConfidence}
	}

	result := BuildResult(rubric.Criteria, criterionResults)
	if repetitions[0].IsFacingLeft() {
		result.Facing = FacingLeft
	}
	for _, repetition := range repetitions {
		ownResult := BuildResult(rubric.Criteria, scoreCriteria(rubric, []motion.Repetition{repetition}, nil))
		result.Repetitions = append(result.Repetitions, Repetition{
			StartMs: repetition.StartMs(),
			PeakMs:  repetition.PeakMs(),
			EndMs:   repetition.EndMs(),
			Score:   ownResult.OverallScore,
			Passed:  ownResult.Verdict == VerdictPass,
		})
	}
	return result, nil
}

func scoreCriteria(rubric Rubric, repetitions []motion.Repetition, previousScores map[string]int) []CriterionResult {
	criterionResults := make([]CriterionResult, len(rubric.Criteria))
	for index, criterion := range rubric.Criteria {
		observations := observeCriterion(criterion, repetitions)
		if len(observations) == 0 {
			criterionResults[index] = CriterionResult{IsEstimated: true, Comment: criterion.Wording.NotVisible}
			continue
		}
		score, typical := summariseObservations(criterion, observations)
		comment := buildComment(criterion, rubric.Technique, typical, observations, len(repetitions))
		if previousScore, hasPrevious := previousScores[criterion.ID]; hasPrevious {
			comment += describeChange(score - previousScore)
		}
		criterionResults[index] = CriterionResult{
			Score:          score,
			Comment:        comment,
			EvidenceTimeMs: &typical.reading.TimeMs,
			Evidence: &Evidence{
				RepetitionIndex: typical.repetitionIndex,
				LandmarkIndex:   typical.reading.LandmarkIndex,
				TargetLabel:     criterion.Wording.Target,
				TargetPolygon:   typical.reading.BuildTargetPolygon(criterion.Range.calculateTargetBounds()),
			},
			isTooHigh: typical.isTooHigh,
		}
	}
	return criterionResults
}

// observeCriterion returns the observations of criterion, lowest score first.
func observeCriterion(criterion Criterion, repetitions []motion.Repetition) []observation {
	var observations []observation
	for index, repetition := range repetitions {
		if reading, isVisible := repetition.Measure(criterion.Measurement); isVisible {
			score, isTooHigh := criterion.Range.scoreValue(reading.Value)
			observations = append(observations, observation{index, reading, roundHalfUp(score), isTooHigh})
		}
	}
	slices.SortStableFunc(observations, func(first, second observation) int { return cmp.Compare(first.score, second.score) })
	return observations
}

// summariseObservations returns the median score, and the observation that the comment and the evidence describe.
// Of two middle observations that is the lower, unless the median is good: then the comment must not name a fault.
func summariseObservations(criterion Criterion, observations []observation) (score int, typical observation) {
	lower, upper := observations[(len(observations)-1)/2], observations[len(observations)/2]
	score = roundHalfUp(float64(lower.score+upper.score) / 2)
	if classifyScore(criterion, score) == severityNone {
		return score, upper
	}
	return score, lower
}

func countEstimated(criterionResults []CriterionResult) int {
	estimatedCount := 0
	for _, row := range criterionResults {
		if row.IsEstimated {
			estimatedCount++
		}
	}
	return estimatedCount
}
