package test

import (
	"context"
	"sync/atomic"
	"testing"

	"mongkon/server/internal/analysis"
	"mongkon/server/internal/analysis/motion"
	"mongkon/server/internal/analysis/posetrack"
	"mongkon/server/internal/analysis/scoring"
)

// defaultScore passes every lesson.
const defaultScore = 80

// fakeAnalyser implements submission.Analyser with the behaviour that a test sets.
type fakeAnalyser struct {
	behaviour atomic.Pointer[fakeBehaviour]
	callCount atomic.Int64
}

// fakeBehaviour gives an error, no_pose or fixed scores.
type fakeBehaviour struct {
	err       error
	hasNoPose bool
	// score applies to each criterion that criterionScores omits.
	score           int
	criterionScores map[string]int
	// released makes the analysis slow: it waits until the channel is closed.
	released <-chan struct{}
}

func newFakeAnalyser() *fakeAnalyser {
	analyser := &fakeAnalyser{}
	analyser.setBehaviour(fakeBehaviour{score: defaultScore})
	return analyser
}

func (a *fakeAnalyser) setBehaviour(behaviour fakeBehaviour) {
	a.behaviour.Store(&behaviour)
}

// blockAnalyses makes every analysis wait until release is called or the test ends, and then pass.
func (a *fakeAnalyser) blockAnalyses(t testing.TB) (release func()) {
	ctx, release := context.WithCancel(t.Context())
	a.setBehaviour(fakeBehaviour{score: defaultScore, released: ctx.Done()})
	return release
}

func (a *fakeAnalyser) waitForCalls(t testing.TB, expectedCount int64) {
	t.Helper()
	waitUntil(t, "the analyser is called", func() bool { return a.callCount.Load() >= expectedCount })
}

func (a *fakeAnalyser) AnalyseClip(ctx context.Context, request analysis.Request) (analysis.Outcome, error) {
	behaviour := a.behaviour.Load()
	a.callCount.Add(1)
	if behaviour.released != nil {
		select {
		case <-behaviour.released:
		case <-ctx.Done():
			return analysis.Outcome{}, ctx.Err()
		}
	}

	outcome := analysis.Outcome{
		ModelVersion: "fake",
		Track:        posetrack.Track{Width: request.ClipInfo.Width, Height: request.ClipInfo.Height, Frames: []posetrack.Frame{{TimeMs: 40}}},
	}
	if behaviour.hasNoPose {
		outcome.Rejection = &motion.Rejection{Code: motion.CodeNoPose, Detail: motion.DetailNoPerson}
	} else {
		outcome.Result = new(behaviour.buildResult(request.Rubric.Criteria))
	}
	return outcome, behaviour.err
}

func (b *fakeBehaviour) buildResult(criteria []scoring.Criterion) scoring.Result {
	var criterionResults []scoring.CriterionResult
	for _, criterion := range criteria {
		score, isListed := b.criterionScores[criterion.ID]
		if !isListed {
			score = b.score
		}
		criterionResults = append(criterionResults, scoring.CriterionResult{
			Score:          score,
			Comment:        criterion.Description,
			EvidenceTimeMs: new(1000),
			Evidence: &scoring.Evidence{
				LandmarkIndex: posetrack.LeftWrist,
				TargetLabel:   criterion.Title,
				TargetPolygon: [][2]float64{{0.4125, 0.2125}, {0.6125, 0.2125}, {0.6125, 0.3125}, {0.4125, 0.3125}},
			},
		})
	}
	result := scoring.BuildResult(criteria, criterionResults)
	result.Repetitions = []scoring.Repetition{
		{StartMs: 500, PeakMs: 1000, EndMs: 1500, Score: result.OverallScore, Passed: result.Verdict == scoring.VerdictPass},
	}
	return result
}
