package motion

import (
	"cmp"

	"mongkon/server/internal/analysis/posetrack"
)

// Repetition is one performance of a technique.
type Repetition struct {
	// actions holds one event for each of Technique.Actions.
	actions []event
}

// DetectRepetitions returns the repetitions of technique that are filmed well enough to judge, in time order.
// When there is none, the error is a *Rejection.
func DetectRepetitions(track posetrack.Track, technique Technique) ([]Repetition, error) {
	if len(track.Frames) == 0 {
		return nil, &Rejection{Code: CodeNoPose, Detail: DetailNoPerson}
	}
	sequences := buildSequences(track)
	events := detectEvents(sequences)

	var repetitions []Repetition
	var faults []string
	for _, repetition := range matchTechnique(events, technique) {
		if fault := repetition.findFramingFault(); fault != "" {
			faults = append(faults, fault)
		} else {
			repetitions = append(repetitions, repetition)
		}
	}
	if len(repetitions) > 0 {
		return repetitions, nil
	}
	if fault := cmp.Or(selectMostFrequent(faults), findClipFault(sequences, events)); fault != "" {
		return nil, &Rejection{Code: CodeNoPose, Detail: fault}
	}
	return nil, &Rejection{Code: CodeTechniqueNotDetected, Detail: describeEvents(events)}
}

// StartMs returns the time at which the first action starts.
func (repetition Repetition) StartMs() int {
	first := repetition.actions[0]
	return min(first.startMs, first.triggerMs)
}

// PeakMs returns the time of the last action's peak.
func (repetition Repetition) PeakMs() int {
	return repetition.lastAction().peakMs
}

// EndMs returns the time at which the last action has returned.
func (repetition Repetition) EndMs() int {
	return repetition.lastAction().endMs
}

// IsFacingLeft reports whether the target is on the left of the image.
func (repetition Repetition) IsFacingLeft() bool {
	return repetition.lastAction().direction < 0
}

func (repetition Repetition) lastAction() event {
	return repetition.actions[len(repetition.actions)-1]
}

func (repetition Repetition) findFramingFault() string {
	return cmp.Or(repetition.actions[0].findFramingFault(), repetition.lastAction().findFramingFault())
}
