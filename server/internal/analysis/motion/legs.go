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
	// maxDropoutMs is the longest time for which the model loses a raised leg and puts it on the floor.
	maxDropoutMs = 250
	// maxPlantedDrift, in L, is how far a support ankle moves as the foot pivots.
	maxPlantedDrift = 0.2
	// stepMs is the time that a step before a leg lift takes.
	stepMs = 400
)

// Shin angles in degrees. They overlap, so that a bent teep and a dangling knee fail their own lessons.
const (
	minKickShinAngle      = 20
	typicalKickShinAngle  = 50
	maxBentLegShinAngle   = 55
	raisedLegLiftFraction = 0.7
)

// Signs of a teep. A round kick swings the thigh past the lens, on a pivoting foot, and its knee rises to the end.
const (
	minTeepKneeFall      = 0.05 // L
	maxTeepPivot         = 0.15 // L
	minTeepHipOffset     = 0.1  // L
	minTeepThighFraction = 0.8  // of its length at the peak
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
		e.isTentative = e.peakValue <= maxStepLift && e.measureShinAngle() < typicalKickShinAngle
	}
	events = slices.DeleteFunc(events, event.isStep)

	committed := slices.DeleteFunc(slices.Clone(events), func(e event) bool { return e.isTentative })
	tentative := slices.DeleteFunc(events, func(e event) bool { return !e.isTentative })
	return slices.Concat(linkEvents(committed, stepMs), linkEvents(tentative, stepMs))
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

// countTeepSigns returns 0 to 4. The peak of e must be that of a kick.
func (e event) countTeepSigns() int {
	load, peak := e.frames.slice(e.startMs, e.peakMs), e.peakFrames()
	readKnee := e.bindActing(readKneeHeight)
	readThigh := func(f *frame) float64 { return f.distance(hip, knee, e.actingSide) }
	return countTrue(
		load.max(readKnee)-peak.median(readKnee) >= minTeepKneeFall,
		peak.median(buildFootPivot(e, e.actingSide.opposite())) < maxTeepPivot,
		peak.median(e.bindOpposite(readHipForwardOffset)) >= minTeepHipOffset,
		load.min(readThigh) >= minTeepThighFraction*peak.median(readThigh),
	)
}

func (e event) isKick() bool {
	return e.measureShinAngle() >= minKickShinAngle
}

func (e event) isBentLeg() bool {
	return e.measureShinAngle() <= maxBentLegShinAngle
}

func (e event) fitTeep() fit {
	if !e.isKick() {
		return mismatch
	}
	return []fit{mismatch, ambiguous, match, match, match}[e.countTeepSigns()]
}

func (e event) fitRoundKick() fit {
	if !e.isKick() {
		return mismatch
	}
	return []fit{match, match, ambiguous, mismatch, mismatch}[e.countTeepSigns()]
}

func (e event) fitKnee() fit {
	return requireAll(e.isBentLeg())
}

func (e event) fitCheck() fit {
	startsBehind := e.frames.slice(e.startMs-switchMs, e.plateauStartMs).min(e.bindActing((*frame).ankleGap)) <= -minStanceGap
	_, hasSwitch := e.findSwitch()
	return requireAll(e.isBentLeg(), !hasSwitch || !startsBehind, !e.hasJump())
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

func countTrue(conditions ...bool) int {
	return len(slices.DeleteFunc(conditions, func(condition bool) bool { return !condition }))
}
