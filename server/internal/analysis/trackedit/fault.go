// Package trackedit edits faults into pose tracks. The evaluation command and the tests use it to show that a fault
// fails its criterion, since no public footage labels faults.
package trackedit

import (
	"math"
	"slices"
	"sort"

	"mongkon/server/internal/analysis/motion"
	"mongkon/server/internal/analysis/posetrack"
)

const (
	// blendMs is the time over which a held fault fades in and out.
	blendMs = 150
	// marginMs is how long a held fault lasts on each side of the measured frame, at least.
	marginMs = 400
)

// InjectFault returns a copy of track in which the repetition reads about faultyValue for measurement. Some edits
// reach beyond the repetition, so track must hold no other. isInjected is false when the joint is not visible.
func InjectFault(
	track posetrack.Track, repetition motion.Repetition, measurement motion.Measurement, faultyValue float64,
) (edited posetrack.Track, isInjected bool) {
	reading, isVisible := repetition.Measure(measurement)
	if !isVisible {
		return track, false
	}
	switch measurement.Metric {
	case motion.MetricRetractionTime:
		return Stretch(track, repetition.PeakMs(), repetition.EndMs(), int(faultyValue-reading.Value)), true
	case motion.MetricPeakInterval:
		return Pause(track, reading.TimeMs, int(faultyValue-reading.Value)), true
	case motion.MetricElbowDescent:
		return Pause(track, repetition.PeakMs(), marginMs), true
	}

	selectedEdit := edits[measurement.Metric]
	if measurement.Metric == motion.MetricKneeAngle && measurement.Limb == motion.LimbSupport {
		selectedEdit = supportKneeEdit
	}
	return selectedEdit.apply(track, repetition, reading, faultyValue), true
}

func (e edit) apply(track posetrack.Track, repetition motion.Repetition, reading motion.Reading, faultyValue float64) posetrack.Track {
	b := newBody(track, repetition.IsFacingLeft(), reading.LandmarkIndex)
	peakValue := e.read(b.withFrame(&track.Frames[findFrameIndex(track, reading.TimeMs)]))
	restValue := peakValue
	for _, frame := range Cut(track, repetition.StartMs()-marginMs, reading.TimeMs).Frames {
		if value := e.read(b.withFrame(&frame)); math.Abs(value-peakValue) > math.Abs(restValue-peakValue) {
			restValue = value
		}
	}
	holdStartMs, holdEndMs := repetition.StartMs()+blendMs/2, max(repetition.EndMs()-blendMs, reading.TimeMs+marginMs)

	track.Frames = slices.Clone(track.Frames)
	for index := range track.Frames {
		b := b.withFrame(&track.Frames[index])
		switch timeMs := b.frame.TimeMs; e.mode {
		case scaleMovement:
			e.increase(b, (faultyValue-reading.Value)*(e.read(b)-restValue)/(peakValue-restValue))
		case holdDuringRepetition:
			msOutside := max(holdStartMs-timeMs, timeMs-holdEndMs, 0)
			e.increase(b, (faultyValue-e.read(b))*max(1-float64(msOutside)/blendMs, 0))
		case holdAroundRepetition:
			e.increase(b, faultyValue-e.read(b))
		case shiftAfterRepetition:
			if timeMs >= repetition.EndMs() {
				b.frame.Landmarks = track.Frames[0].Landmarks
				e.increase(b, faultyValue)
			}
		}
	}
	return track
}

func findFrameIndex(track posetrack.Track, timeMs int) int {
	return sort.Search(len(track.Frames)-1, func(index int) bool { return track.Frames[index].TimeMs >= timeMs })
}
