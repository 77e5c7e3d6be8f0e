package motion

import (
	"math"
	"slices"
)

// Lengths in L.
const (
	// minLegLift is above the marching rhythm of the stance.
	minLegLift = 0.2
	// maxStepLift is the highest that a step into a punch reads, from a high camera.
	maxStepLift = 0.55
	// minStepHipOffset is how far the hips are from the support ankle in a step. In a block or strike they are over it.
	minStepHipOffset = 0.3
	// A leg that swings back to the stance lifts its heel again, with its knee under the hips.
	maxReturnSwingLift, maxReturnSwingReach = 0.8, 0.12
	// minLegEventMs is less than any leg takes to go up and come down.
	minLegEventMs = 220
	// maxDropoutMs is the longest time for which the model loses a raised leg and puts it on the floor.
	maxDropoutMs = 250
	// maxPlantedDrift, in L, is how far a support ankle moves as the foot pivots.
	maxPlantedDrift = 0.2
	// stepMs is the time that a step before a leg lift takes.
	stepMs = 400
)

func (s *sequence) detectLegEvents() []event {
	var events []event
	for _, p := range findPulses(s.frames, (*frame).raisedLegLift, minLegLift) {
		e := event{pulse: p, sequence: s, part: leg}
		if lastIndex := len(events) - 1; lastIndex >= 0 && e.isContinuationOf(events[lastIndex]) {
			events[lastIndex].pulse = mergePulses(events[lastIndex].pulse, p)
		} else {
			events = append(events, e)
		}
	}
	for index := range events {
		e := &events[index]
		e.actingSide = selectSide(e.peakFrames(), (*frame).legLift)
		e.isTentative = e.peakValue <= maxStepLift && e.measureShinAngle() < committedKickShinAngle ||
			e.peakValue <= maxReturnSwingLift && e.measureReach() < maxReturnSwingReach
	}
	events = slices.DeleteFunc(events, func(e event) bool { return e.isStep() || e.endMs-e.startMs < minLegEventMs })
	return linkEventsByCommitment(events, stepMs)
}

// isContinuationOf reports whether e follows previous at once, on the same support foot.
func (e event) isContinuationOf(previous event) bool {
	drift := math.Abs(e.locateSupportAnkle()-previous.locateSupportAnkle()) / e.peakFrames()[0].legLength
	return e.startMs-previous.endMs <= maxDropoutMs && e.plateauStartMs-previous.plateauEndMs <= 2*maxDropoutMs &&
		drift <= maxPlantedDrift
}

// locateSupportAnkle returns the x of the support ankle at the peak, in pixels.
func (e event) locateSupportAnkle() float64 {
	return e.peakFrames().median(func(f *frame) float64 { return f.point(ankle, f.raisedSide().opposite()).X })
}

func (e event) isStep() bool {
	return e.isTentative && math.Abs(e.peakFrames().median(e.bindOpposite(readHipForwardOffset))) >= minStepHipOffset
}
