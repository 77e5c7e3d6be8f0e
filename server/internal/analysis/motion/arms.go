package motion

import (
	"math"
	"slices"
)

// Lengths are in T.
const (
	// minElbowTravel is above the sway of a guard.
	minElbowTravel = 0.3
	// minElbowAdvance is further out than an elbow in a guard, and committedElbowAdvance is near shoulder height.
	minElbowAdvance       = 0.05
	committedElbowAdvance = 0.53
	// minRestClearance is how far a strike goes beyond the arm's usual position. An arm that comes back to the guard
	// after the other one's strike travels as far, but stops there.
	minRestClearance = 0.2
	restRadiusMs     = 2000
	// committedSpeed, in T per second, is twice that of a hand that steadies a bag.
	committedSpeed  = 5.0
	speedIntervalMs = 100
	// minPunchReach is beyond a wrist in a guard, and minPunchFold is beyond a folded arm.
	minPunchReach = 0.7
	minPunchFold  = 0.5
	// minPunchWristLead and maxElbowWristLead bound how far the wrist is ahead of its elbow.
	minPunchWristLead = 0.12
	maxElbowWristLead = 0.1
	// maxPunchHeight bounds the wrist's distance above or below the shoulders. A wave is higher, an arm swing lower.
	maxPunchHeight = 0.7
	// minUppercutRise is how far the wrist climbs, and minUppercutForearm how far it ends above its elbow.
	minUppercutRise    = 0.2
	minUppercutForearm = 0.2
	// minReachDifference is how far a punch outreaches the other hand.
	minReachDifference = 0.25
	// minPunchRotation is the shoulder turn that shows a punch when the model lays the hidden arm along it.
	minPunchRotation = 0.45
)

const (
	// maxLoadedElbowAngle, in degrees, is more bent than a hanging arm.
	maxLoadedElbowAngle = 135
	// minStandingHipHeight, in L, is lower than any stance and higher than a squat.
	minStandingHipHeight = 0.68
	// minLongGuardMs and maxPunchHoldMs overlap, so that a punch that is left out fails on its return.
	minLongGuardMs = 600
	maxPunchHoldMs = 2500
	// An arm that goes out at under minThrownSpeed (T per second) and stays for over maxPlacedHoldMs is no strike.
	minThrownSpeed  = 3.2
	maxPlacedHoldMs = 900
	// minPunchElbowAngle, in degrees, is more open than an arm in a guard.
	minPunchElbowAngle = 75
)

func (s *sequence) detectArmEvents() []event {
	var events []event
	for _, side := range bodySides {
		var sideEvents []event
		for _, p := range findPulses(s.frames, limbSignal((*frame).elbowAdvance).bindSide(side), minElbowTravel) {
			if e := (event{pulse: p, sequence: s, part: arm, actingSide: side}); e.leavesGuard() {
				sideEvents = append(sideEvents, e)
			}
		}
		events = append(events, linkEvents(sideEvents, 0)...)
	}
	events = slices.DeleteFunc(events, func(e event) bool { return !e.isOneArmStrike() })
	for index := range events {
		e := &events[index]
		isFastPunch := e.measureSpeed() >= committedSpeed && (e.locatePunchPeak().isPunch() || e.isUppercut())
		e.isTentative = e.peakValue < committedElbowAdvance && !isFastPunch
	}
	// Raising the guard is a tentative movement that does not come back.
	return slices.DeleteFunc(events, func(e event) bool { return e.isTentative && (e.isHeld() || !e.hasReturned) })
}

func (e event) isHeld() bool {
	return e.plateauMs() > maxPunchHoldMs || e.plateauMs() > maxPlacedHoldMs && e.measureSpeed() < minThrownSpeed
}

func (e event) leavesGuard() bool {
	rest := slices.Concat(e.frames.slice(e.startMs-restRadiusMs, e.startMs), e.frames.slice(e.endMs, e.endMs+restRadiusMs))
	restAdvance := rest.median(e.bindActing((*frame).elbowAdvance))
	return e.peakValue >= max(minElbowAdvance, restAdvance+minRestClearance)
}

// isOneArmStrike is false for a squat, for both arms going out together, and for a straight arm swung up and down.
func (e event) isOneArmStrike() bool {
	peak := e.peakFrames()
	readDifference := func(f *frame) float64 {
		return max(
			f.elbowAdvance(e.actingSide)-f.elbowAdvance(e.actingSide.opposite()),
			f.wristReach(e.actingSide)-f.wristReach(e.actingSide.opposite()),
		)
	}
	isOneArm := peak.median(readDifference) >= minReachDifference ||
		peak.median(buildShoulderRotation(e, e.actingSide)) >= minPunchRotation && peak.median(readDifference) > 0

	surroundings := e.frames.slice(e.setup.startMs(), e.endMs+setupMs)
	isLoaded := surroundings.min(e.bindActing((*frame).elbowAngle)) <= maxLoadedElbowAngle ||
		e.setup.median(e.bindActing((*frame).armVisibility)) < minHandVisibility

	return isOneArm && isLoaded && peak.median((*frame).hipHeight) >= minStandingHipHeight
}

// measureSpeed returns the fastest advance of the elbow, in T per second.
func (e event) measureSpeed() float64 {
	readAdvance := e.bindActing((*frame).elbowAdvance)
	return e.frames.slice(e.startMs, e.peakMs).max(func(f *frame) float64 {
		earlier := e.frames.slice(f.timeMs-speedIntervalMs, f.timeMs)[0]
		return (readAdvance(f) - readAdvance(earlier)) * 1000 / float64(max(f.timeMs-earlier.timeMs, 1))
	})
}

// isPunch needs the peak of a punch.
func (e event) isPunch() bool {
	peak, side := e.peakFrames().findMax(e.bindActing((*frame).wristReach)), e.actingSide
	return peak.wristReach(side) >= minPunchReach && readArmFold(peak, side) >= minPunchFold &&
		peak.forearm(side).X >= minPunchWristLead && peak.elbowAngle(side) >= minPunchElbowAngle &&
		math.Abs(peak.armOffset(wrist, side).Y) <= maxPunchHeight
}

func (e event) isUppercut() bool {
	readWristHeight := func(f *frame) float64 { return f.armOffset(wrist, e.actingSide).Y }
	rise := e.peakFrames().max(readWristHeight) - e.approachFrames().min(readWristHeight)
	wristLead, forearmHeight := e.measureForearm()
	return rise >= minUppercutRise && forearmHeight >= minUppercutForearm && wristLead >= -forearmHeight/2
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
	return requireAll(wristLead <= maxElbowWristLead, !e.isUppercut(), !e.isHeld())
}

func (e event) fitLongGuard() fit {
	return requireAll(e.isPunch(), e.plateauMs() >= minLongGuardMs)
}

// locatePunchPeak returns e with the timings of the wrist, which comes back to the guard before the elbow settles.
func (e event) locatePunchPeak() event {
	readReach := e.bindActing((*frame).wristReach)
	e.pulse = measurePulse(e.frames.slice(e.setup.startMs(), e.nextStartMs), readReach, e.movementFrames().findMax(readReach))
	return e
}

func (e event) locateHighestElbow() event {
	e.peakMs = e.movementFrames().findMax(e.bindActing(readElbowHeight)).timeMs
	return e
}
