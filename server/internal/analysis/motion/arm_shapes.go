package motion

// Lengths in T.
const (
	// guardReach is that of a wrist in a tight guard. A hand further back has returned no more than that.
	guardReach = 0.3
	// minPunchReach is beyond a wrist in a loose guard.
	minPunchReach = 0.52
	// minPunchWristLead and maxElbowWristLead bound how far the wrist is ahead of its elbow.
	minPunchWristLead, maxElbowWristLead = 0.05, 0.1
	// minPunchHeight, from the shoulders, takes in a punch to the body and leaves out an arm swing.
	minPunchHeight = -0.6
	// In an uppercut the wrist climbs by minUppercutRise, and ends minUppercutForearm above its elbow and
	// minUppercutHeight above the shoulders.
	minUppercutRise, minUppercutForearm, minUppercutHeight = 0.15, 0.2, 0.02
)

const (
	// minPunchElbowAngle, in degrees, is more open than an arm in a guard.
	minPunchElbowAngle = 70
	// minStraightElbowAngle, in degrees, is more open than the arm of a poor elbow strike.
	minStraightElbowAngle = 150
	// minLongGuardMs is longer than a jab stays out.
	minLongGuardMs = 600
)

// isPunch needs the peak of a punch.
func (e event) isPunch() bool {
	peak, side := e.peakFrames().findMax(e.bindActing((*frame).wristReach)), e.actingSide
	return peak.wristReach(side) >= minPunchReach &&
		peak.forearm(side).X >= minPunchWristLead && peak.elbowAngle(side) >= minPunchElbowAngle &&
		peak.wristHeight(side) >= minPunchHeight
}

func (e event) isUppercut() bool {
	readWristHeight := e.bindActing((*frame).wristHeight)
	rise := e.peakFrames().max(readWristHeight) - e.approachFrames().min(readWristHeight)
	wristLead, forearmHeight := e.measureForearm()
	return rise >= minUppercutRise && e.peakFrames().max(readWristHeight) >= minUppercutHeight &&
		forearmHeight >= minUppercutForearm && wristLead >= -forearmHeight/2
}

// measureForearm returns how far the wrist is ahead of its elbow, and above it, at the peak.
func (e event) measureForearm() (wristLead, forearmHeight float64) {
	return e.peakFrames().median(func(f *frame) float64 { return f.forearm(e.actingSide).X }),
		e.peakFrames().median(func(f *frame) float64 { return f.forearm(e.actingSide).Y })
}

func (e event) fitPunch() fit {
	return requireAll(e.isPunch(), !e.isHeld())
}

func (e event) fitUppercut() fit {
	return requireAll(e.isUppercut(), !e.isHeld())
}

func (e event) fitElbow() fit {
	wristLead, _ := e.measureForearm()
	// A hook that swings through also ends with the elbow in front, but its arm was out on the way.
	outstretched := e.frames.slice(e.startMs, e.peakMs).findFirst(func(f *frame) bool {
		return f.wristReach(e.actingSide) >= minPunchReach && f.elbowAngle(e.actingSide) >= minStraightElbowAngle
	})
	return requireAll(wristLead <= maxElbowWristLead, outstretched == nil, !e.isUppercut(), !e.isHeld())
}

func (e event) fitLongGuard() fit {
	return requireAll(e.isPunch(), e.plateauMs() >= minLongGuardMs)
}

// locatePunchPeak returns e with the timings of the wrist, which comes back to the guard before the elbow settles.
func (e event) locatePunchPeak() event {
	readReach := func(f *frame) float64 { return max(f.wristReach(e.actingSide), guardReach) }
	peak := e.movementFrames().findMax(readReach)
	e.pulse = measurePulse(e.frames.slice(e.setup.startMs(), e.nextStartMs), e.frames.bridgeDips(readReach, maxArmDropoutMs), peak)
	return e
}

func (e event) locateHighestElbow() event {
	e.peakMs = e.movementFrames().findMax(e.bindActing(readElbowHeight)).timeMs
	return e
}
