package motion

import (
	"math"
	"slices"
)

// Lifts are in L.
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

// Shin angles in degrees. The first two overlap, so that a bent teep and a dangling knee fail their own lessons.
const (
	minKickShinAngle       = 10
	maxBentLegShinAngle    = 32
	committedKickShinAngle = 45
	// raisedLegLiftFraction of the peak lift selects the frames in which the shin is read.
	raisedLegLiftFraction = 0.7
)

// Values of measureTeepEvidence. From the first to the last, a kick may be a teep or a round kick.
const minTeepEvidence, evenTeepEvidence, maxRoundKickEvidence = -0.6, 0.5, 1.7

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

// measureShinAngle returns how far forward the shin swings while the leg is up.
func (e event) measureShinAngle() float64 {
	return e.movementFrames().max(func(f *frame) float64 {
		side := f.raisedSide()
		if f.legLift(side) < raisedLegLiftFraction*e.peakValue || f.legOffset(knee, side).X < 0 {
			return -straightAngle
		}
		// A raised knee tilts a folded shin forward too, so the angle counts only as far as the knee is open.
		return min(f.shinAngle(side), f.kneeAngle(side)-straightAngle/2)
	})
}

// measureTeepEvidence sums four signs, each from -1 at a round kick's usual value to 1 at a teep's. In a teep the
// knee falls as the leg pushes, the support foot stays, the hips pass it, and the thigh never points at the lens.
func (e event) measureTeepEvidence() float64 {
	weighSign := func(value, roundKickValue, teepValue float64) float64 {
		return selectMiddle(-1, 2*(value-roundKickValue)/(teepValue-roundKickValue)-1, 1)
	}
	load, peak := e.frames.slice(e.startMs, e.peakMs), e.peakFrames()
	readKnee := e.bindActing(readKneeHeight)
	readThigh := func(f *frame) float64 { return max(f.distance(hip, knee, e.actingSide), minUnitPixels) }

	kneeFall := load.max(readKnee) - peak.median(readKnee)
	pivot := peak.median(buildFootPivot(e, e.actingSide.opposite()))
	hipOffset := peak.median(e.bindOpposite(readHipForwardOffset))
	shortestThighFraction := load.min(readThigh) / peak.median(readThigh)
	return weighSign(kneeFall, -0.02, 0.1) + weighSign(pivot, 0.3, 0.05) + weighSign(hipOffset, -0.09, 0.15) +
		weighSign(shortestThighFraction, 0.6, 0.9)
}

func (e event) fitTeep() fit {
	return min(e.fitKick(), fitBetween(e.measureTeepEvidence(), minTeepEvidence, evenTeepEvidence))
}

func (e event) fitRoundKick() fit {
	return min(e.fitKick(), fitBetween(e.measureTeepEvidence(), evenTeepEvidence, maxRoundKickEvidence).invert())
}

func (e event) fitKick() fit {
	return fitBetween(e.measureShinAngle(), minKickShinAngle, maxBentLegShinAngle)
}

func (e event) fitKnee() fit {
	return e.fitKick().invert()
}

func (e event) fitCheck() fit {
	startsBehind := e.frames.slice(e.startMs-switchMs, e.plateauStartMs).min(e.bindActing((*frame).ankleGap)) <= -minStanceGap
	_, hasSwitch := e.findSwitch()
	return min(e.fitKnee(), requireAll(!hasSwitch || !startsBehind, !e.hasJump()))
}

// movePeakToJoint returns e with its peak where the raised leg's joint is furthest forward and up.
func (e event) movePeakToJoint(j joint) event {
	peak := e.movementFrames().findMax(func(f *frame) float64 {
		offset := f.legOffset(j, f.raisedSide())
		return offset.X + offset.Y
	})
	e.peakMs, e.actingSide = peak.timeMs, peak.raisedSide()
	return e
}

func (e event) locateKickPeak() event {
	return e.movePeakToJoint(ankle)
}

func (e event) locateKneePeak() event {
	return e.movePeakToJoint(knee)
}
