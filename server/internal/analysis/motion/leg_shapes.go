package motion

// Shin angles in degrees. The first two overlap, so that a bent teep and a dangling knee fail their own lessons.
const (
	minKickShinAngle       = 10
	maxBentLegShinAngle    = 32
	committedKickShinAngle = 45
	// raisedLegRange, in L below the peak lift, selects the frames in which the shin is read.
	raisedLegRange = 0.3
)

// Values of measureTeepEvidence. From the first to the last, a kick may be a teep or a round kick.
const minTeepEvidence, evenTeepEvidence, maxRoundKickEvidence = -0.6, 0.5, 1.7

// measureShinAngle returns how far forward the shin swings while the leg is up.
func (e event) measureShinAngle() float64 {
	return e.movementFrames().max(func(f *frame) float64 {
		side := f.raisedSide()
		// Any leg straightens as it lands.
		isLanding := f.timeMs > e.peakMs && f.legLift(side) < min(maxStepLift, plateauLevel*e.peakValue)
		if isLanding || f.legLift(side) < max(e.peakValue-raisedLegRange, minLegLift) || f.legOffset(knee, side).X < 0 {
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
