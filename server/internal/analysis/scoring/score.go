package scoring

import (
	"mongkon/server/internal/analysis/motion"
	"mongkon/server/internal/analysis/posetrack"
)

// ScoreTrack finds the repetitions of rubric.Technique in track and scores them. previousScores holds the previous
// attempt's scores by criterion id. The error is a *motion.Rejection.
func ScoreTrack(track posetrack.Track, rubric Rubric, previousScores map[string]int) (Result, error) {
	if len(track.Frames) == 0 {
		return Result{}, &motion.Rejection{Code: motion.CodeNoPose, Detail: motion.DetailNoPerson}
	}
	return Result{}, &motion.Rejection{Code: motion.CodeTechniqueNotDetected}
}
