package catalog

import (
	"fmt"

	"mongkon/server/internal/analysis/posetrack"
	"mongkon/server/internal/analysis/scoring"
)

// scoreReferenceTrack scores the pose track at path, which must pass rubric. The result has no media keys.
func scoreReferenceTrack(path string, rubric scoring.Rubric) (ReferenceClip, error) {
	track, err := posetrack.ReadFile(path)
	if err != nil {
		return ReferenceClip{}, err
	}
	result, err := scoring.ScoreTrack(track, rubric, nil)
	if err != nil {
		return ReferenceClip{}, joinFileErrors(path, err)
	}

	criterionScores := map[string]int{}
	for _, criterionResult := range result.CriterionResults {
		if !criterionResult.IsEstimated {
			criterionScores[criterionResult.CriterionID] = criterionResult.Score
		}
	}
	if result.Verdict != scoring.VerdictPass {
		return ReferenceClip{}, fmt.Errorf("%s: expected a pass of its own lesson, overallScore=%d %s=%d",
			path, result.OverallScore, result.TipCriterionID, criterionScores[result.TipCriterionID])
	}
	return ReferenceClip{
		PeakMs:          result.Repetitions[0].PeakMs,
		Facing:          result.Facing,
		OverallScore:    result.OverallScore,
		CriterionScores: criterionScores,
	}, nil
}
