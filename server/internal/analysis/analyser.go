// Package analysis turns a clip into a verdict: video decodes it, pose tracks the people in it, and scoring judges
// the repetitions that motion finds in a track.
package analysis

import (
	"context"
	"errors"
	"fmt"

	"mongkon/server/internal/analysis/motion"
	"mongkon/server/internal/analysis/pose"
	"mongkon/server/internal/analysis/posetrack"
	"mongkon/server/internal/analysis/scoring"
	"mongkon/server/internal/analysis/video"
)

// Request names a clip and the rubric that judges it.
type Request struct {
	ClipPath string
	// ClipInfo is the result of video.ProbeClip for ClipPath. When it is nil, the analyser probes the clip.
	ClipInfo *video.Info
	Rubric   scoring.Rubric
	// PreviousScores holds the trainee's last score for each criterion id. It may be nil.
	PreviousScores map[string]int
}

// Outcome is an analysed clip. Exactly one of Result and Rejection is set.
type Outcome struct {
	Result    *scoring.Result
	Rejection *motion.Rejection
	// Track is the trainee's track. It has no frames when the clip shows nobody.
	Track        posetrack.Track
	ModelVersion string
}

// Analyser analyses clips with the real models. It is safe for concurrent use.
type Analyser struct {
	estimator *pose.Estimator
}

// NewAnalyser loads the models. A process needs one Analyser.
func NewAnalyser(options Options) (*Analyser, error) {
	estimator, err := pose.NewEstimator(options.ModelDirectory, options.RuntimeLibraryPath)
	if err != nil {
		return nil, err
	}
	return &Analyser{estimator: estimator}, nil
}

// Close releases the models. No analysis may be running.
func (a *Analyser) Close() error {
	return a.estimator.Close()
}

// AnalyseClip tracks and scores a clip of any duration. An error wraps video.ErrUnsupported, or is transient.
func (a *Analyser) AnalyseClip(ctx context.Context, request Request) (Outcome, error) {
	tracks, err := a.TrackPeople(ctx, request.ClipPath, request.ClipInfo)
	if err != nil {
		return Outcome{}, err
	}
	return ScoreTracks(tracks, request.Rubric, request.PreviousScores)
}

// TrackPeople returns at least one track, the most prominent person's first. A nil info probes the clip.
func (a *Analyser) TrackPeople(ctx context.Context, clipPath string, info *video.Info) ([]posetrack.Track, error) {
	if info == nil {
		probed, err := video.ProbeClip(ctx, clipPath)
		if err != nil {
			return nil, err
		}
		info = &probed
	}
	return a.estimator.TrackPeople(ctx, clipPath, *info)
}

// ScoreTracks returns the outcome of the trainee: the person whose repetitions of the rubric's technique have the
// highest total score. When nobody gets a verdict, it returns the rejection of the first track.
func ScoreTracks(tracks []posetrack.Track, rubric scoring.Rubric, previousScores map[string]int) (Outcome, error) {
	var trainee Outcome
	for index, track := range tracks {
		outcome := Outcome{Track: track, ModelVersion: pose.ModelVersion}
		result, err := scoring.ScoreTrack(track, rubric, previousScores)
		if err == nil {
			outcome.Result = &result
		} else if !errors.As(err, &outcome.Rejection) {
			return Outcome{}, fmt.Errorf("score track: %w", err)
		}
		if index == 0 || sumRepetitionScores(outcome) > sumRepetitionScores(trainee) {
			trainee = outcome
		}
	}
	return trainee, nil
}

// sumRepetitionScores returns -1 for a rejection, which ranks it below every verdict.
func sumRepetitionScores(outcome Outcome) int {
	if outcome.Result == nil {
		return -1
	}
	total := 0
	for _, repetition := range outcome.Result.Repetitions {
		total += repetition.Score
	}
	return total
}
