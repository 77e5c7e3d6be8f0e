package main

import (
	"context"
	"math/rand/v2"

	"mongkon/server/internal/analysis"
	"mongkon/server/internal/analysis/posetrack"
	"mongkon/server/internal/analysis/scoring"
)

// historyAnalyser scores a stored track with the real scoring code.
//
// A rendered clip always measures the same, so its scores could not improve. For an earlier attempt the analyser
// therefore moves each ideal value further from the good value. That lowers only the scores above 80, and leaves
// every fault, comment and evidence frame true of the clip.
type historyAnalyser struct {
	track           posetrack.Track
	elapsedFraction float64
	random          *rand.Rand
}

func (a historyAnalyser) AnalyseClip(_ context.Context, request analysis.Request) (analysis.Outcome, error) {
	rubric := scoring.Rubric{Technique: request.Rubric.Technique}
	for _, criterion := range request.Rubric.Criteria {
		// The share of the points above 80 that the criterion keeps: 0.05 to 0.3 at first, 0.75 to 1 today.
		keptShare := 0.05 + 0.7*a.elapsedFraction + 0.25*a.random.Float64()
		criterion.Range = scoring.Range{
			Low:  moveIdealValue(criterion.Range.Low, keptShare),
			High: moveIdealValue(criterion.Range.High, keptShare),
		}
		rubric.Criteria = append(rubric.Criteria, criterion)
	}
	return analysis.ScoreTracks([]posetrack.Track{a.track}, rubric, request.PreviousScores)
}

func moveIdealValue(limit *scoring.Limit, keptShare float64) *scoring.Limit {
	if limit == nil {
		return nil
	}
	return &scoring.Limit{Faulty: limit.Faulty, Good: limit.Good, Ideal: limit.Good + (limit.Ideal-limit.Good)/keptShare}
}
