// Package trackedit edits faults into pose tracks. The evaluation command and the tests use it to show that a fault
// fails its criterion, since no public footage labels faults.
package trackedit

import (
	"math"
	"slices"
	"sort"

	"mongkon/server/internal/analysis/motion"
	"mongkon/server/internal/analysis/posetrack"
	"mongkon/server/internal/analysis/scoring"
)

const (
	// blendMs is the time over which a held fault fades in and out.
	blendMs = 150
	// marginMs is how long a held fault lasts on each side of the measured frame, at least.
	marginMs = 400
	// An elbow that does not cut down takes hoverMs longer over the first cutStartMs of its descent.
	cutStartMs, hoverMs = 100, 1300
)

// SelectFaultyValue returns the value that scores 40: a clear fault, and milder than limit.Faulty.
func SelectFaultyValue(limit scoring.Limit) float64 {
	return limit.Good + 0.8*(limit.Faulty-limit.Good)
}

// InjectFault returns a copy of track in which measurement reads about faultyValue. isInjected is false unless track
// holds exactly one repetition of technique, and that repetition shows the measurement.
func InjectFault(
	track posetrack.Track, technique motion.Technique, measurement motion.Measurement, faultyValue float64,
) (edited posetrack.Track, isInjected bool) {
	track = motion.RepairTrack(track)
	repetitions, _ := motion.DetectRepetitions(track, technique)
	if len(repetitions) != 1 {
		return track, false
	}
	repetition := repetitions[0]
	reading, isVisible := repetition.Measure(measurement)
	if !isVisible {
		return track, false
	}
	switch measurement.Metric {
	case motion.MetricRetractionTime:
		// Half of the delay is a pause in the middle of the return, and half slows the whole return.
		halfDelayMs, returnStartMs := int(faultyValue-reading.Value)/2, repetition.EndMs()-int(reading.Value)
		return Stretch(Pause(track, reading.TimeMs, halfDelayMs), returnStartMs, repetition.EndMs()+halfDelayMs, halfDelayMs), true
	case motion.MetricPeakInterval:
		return Pause(track, reading.TimeMs, int(faultyValue-reading.Value)), true
	case motion.MetricElbowDescent:
		return Stretch(track, repetition.PeakMs(), repetition.PeakMs()+cutStartMs, hoverMs), true
	default:
		return selectEdit(measurement).apply(track, repetition, reading, faultyValue), true
	}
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
	if e.mode == scaleDisplacement {
		restValue = e.read(b.withFrame(&track.Frames[0]))
	}
	holdStartMs, holdEndMs := e.selectHoldInterval(repetition, reading)

	track.Frames = slices.Clone(track.Frames)
	for index := range track.Frames {
		b := b.withFrame(&track.Frames[index])
		switch timeMs := b.frame.TimeMs; e.mode {
		case scaleMovement, scaleDisplacement:
			if isLastAction := reading.ActionEndMs == repetition.EndMs(); isLastAction || timeMs <= reading.ActionEndMs {
				e.increase(b, (faultyValue-reading.Value)*(e.read(b)-restValue)/(peakValue-restValue))
			}
		case holdBeforeRepetition, holdAtPeak, holdDuringRepetition:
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

func (e edit) selectHoldInterval(repetition motion.Repetition, reading motion.Reading) (startMs, endMs int) {
	switch e.mode {
	case holdBeforeRepetition:
		return reading.ActionStartMs - blendMs, reading.ActionStartMs - blendMs/2
	case holdAtPeak:
		return repetition.PeakMs() - blendMs/2, repetition.PeakMs() + blendMs/2
	default:
		return reading.ActionStartMs + blendMs/2, max(repetition.EndMs()-blendMs, reading.TimeMs+marginMs)
	}
}

func findFrameIndex(track posetrack.Track, timeMs int) int {
	return sort.Search(len(track.Frames)-1, func(index int) bool { return track.Frames[index].TimeMs >= timeMs })
}
