package main

import (
	"fmt"
	"path/filepath"
	"slices"

	"mongkon/server/internal/analysis/motion"
	"mongkon/server/internal/analysis/posetrack"
	"mongkon/server/internal/analysis/scoring"
	"mongkon/server/internal/analysis/trackedit"
	"mongkon/server/internal/catalog"
)

// A single repetition is cut from its track with this much time before and after it.
const excerptLeadInMs, excerptLeadOutMs = 500, 700

// fault is a fault of the table, with the criteria that it should fail.
type fault struct {
	name    string
	metrics []motion.Metric
	// isTooHigh selects the limit of the criterion's range.
	isTooHigh bool
}

var faults = [...]fault{
	{"dropped guard", []motion.Metric{motion.MetricWristDrop}, true},
	{"short reach", []motion.Metric{motion.MetricElbowAngle, motion.MetricKneeAngle}, false},
	{"no rotation", []motion.Metric{motion.MetricShoulderRotation, motion.MetricHipRotation}, false},
	{"heavy lean", []motion.Metric{motion.MetricTorsoLeanAngle}, true},
	{"slow return", []motion.Metric{motion.MetricRetractionTime}, true},
	{"feet together", []motion.Metric{motion.MetricStanceWidth}, false},
}

func (r *report) addSample(s sample, lessons []catalog.Lesson) {
	name := filepath.Base(s.path)
	for _, lesson := range lessons {
		if lesson.Category != catalog.CategoryDefence && !slices.Contains(s.technique.categories, string(lesson.Category)) {
			result, _ := scoring.ScoreTrack(s.track, lesson.BuildRubric(), nil)
			r.otherFamilyRefusals.add(result.Verdict != scoring.VerdictPass, "%s passes %s", name, lesson.ID)
		}
	}
	if len(s.technique.lessonIDs) == 0 {
		return
	}

	rubric, result, err := scoreOwnLesson(s, lessons)
	if !s.isSideOn {
		r.obliqueNotFailed.add(result.Verdict != scoring.VerdictFail, "%s fails on %s", name, result.TipCriterionID)
		return
	}
	r.verdicts.add(err == nil, "%s: %v", name, err)
	r.addRepetitionCounts(name, s.repetitionIntervals, result.Repetitions)
	for _, repetition := range result.Repetitions {
		repetitionName := fmt.Sprintf("%s at %d ms", name, repetition.PeakMs)
		r.passedRepetitions.add(repetition.Passed, "%s", repetitionName)
		r.repetitionScores = append(r.repetitionScores, float64(repetition.Score))
		excerpt := trackedit.Cut(s.track, repetition.StartMs-excerptLeadInMs, repetition.EndMs+excerptLeadOutMs)
		r.addExcerpt(repetitionName, excerpt, rubric)
	}
}

// scoreOwnLesson scores s on the lesson of its technique that finds the most repetitions.
func scoreOwnLesson(s sample, lessons []catalog.Lesson) (bestRubric scoring.Rubric, bestResult scoring.Result, bestErr error) {
	for _, lesson := range lessons {
		if slices.Contains(s.technique.lessonIDs, lesson.ID) {
			result, err := scoring.ScoreTrack(s.track, lesson.BuildRubric(), nil)
			if bestRubric.Criteria == nil || len(result.Repetitions) > len(bestResult.Repetitions) {
				bestRubric, bestResult, bestErr = lesson.BuildRubric(), result, err
			}
		}
	}
	return bestRubric, bestResult, bestErr
}

// addRepetitionCounts matches each labelled interval with the first repetition that peaks within it.
func (r *report) addRepetitionCounts(name string, intervals [][2]int, repetitions []scoring.Repetition) {
	if len(intervals) == 0 {
		return
	}
	var matchedIndexes []int
	for _, interval := range intervals {
		index := slices.IndexFunc(repetitions, func(repetition scoring.Repetition) bool {
			return repetition.PeakMs >= interval[0] && repetition.PeakMs <= interval[1]
		})
		r.foundRepetitions.add(index >= 0, "%s from %d to %d ms", name, interval[0], interval[1])
		matchedIndexes = append(matchedIndexes, index)
	}
	for index, repetition := range repetitions {
		r.realRepetitions.add(slices.Contains(matchedIndexes, index), "%s at %d ms", name, repetition.PeakMs)
	}
}

// addExcerpt scores a track of one repetition, then edits each fault into it where its criterion passed.
func (r *report) addExcerpt(name string, excerpt posetrack.Track, rubric scoring.Rubric) {
	result, err := scoring.ScoreTrack(excerpt, rubric, nil)
	r.excerptVerdicts.add(err == nil, "%s: %v", name, err)
	if err != nil {
		return
	}
	for faultIndex, f := range faults {
		for index, criterion := range rubric.Criteria {
			limit, before := f.selectLimit(criterion), result.CriterionResults[index]
			if limit == nil || !before.Passed || before.IsEstimated {
				continue
			}
			edited, isInjected := trackedit.InjectFault(excerpt, rubric.Technique, criterion.Measurement, trackedit.SelectFaultyValue(*limit))
			if !isInjected {
				continue
			}
			after, err := scoring.ScoreTrack(edited, rubric, nil)
			r.caughtFaults[faultIndex].add(err == nil && !after.CriterionResults[index].Passed, "%s, %s: %v", name, criterion.ID, err)
		}
	}
}

// selectLimit returns the limit of criterion that the fault breaks, or nil.
func (f fault) selectLimit(criterion scoring.Criterion) *scoring.Limit {
	switch {
	case !slices.Contains(f.metrics, criterion.Measurement.Metric) || criterion.Measurement.Limb == motion.LimbSupport:
		return nil
	case f.isTooHigh:
		return criterion.Range.High
	default:
		return criterion.Range.Low
	}
}
