package motion

import (
	"math"
	"slices"
)

// Lengths are in T.
const (
	// minArmTravel is above the sway of a guard.
	minArmTravel = 0.25
	// minArmAdvance is further out than an elbow in a guard, and committedElbowAdvance is near shoulder height.
	minArmAdvance         = -0.05
	committedElbowAdvance = 0.31
	// minRestClearance is how far a strike goes beyond the arm's usual position. An arm that comes back to the guard
	// after the other one's strike travels as far, but stops there.
	minRestClearance = 0.18
	restRadiusMs     = 2000
	// committedSpeed, in T per second, is twice that of a hand that steadies a bag.
	committedSpeed  = 6
	speedIntervalMs = 100
	// guardReach is that of a wrist in a tight guard. A hand further back has returned no more than that.
	guardReach = 0.3
	// minPunchReach is beyond a wrist in a guard, and minExtendedReach is beyond a bent arm.
	minExtendedReach = 0.75
	minPunchReach    = 0.52
	// minPunchWristLead and maxElbowWristLead bound how far the wrist is ahead of its elbow.
	minPunchWristLead = 0.05
	maxElbowWristLead = 0.1
	// minPunchHeight and maxStrikeHeight bound the wrist's height over the shoulders. A wave is higher, a swing lower.
	minPunchHeight, maxStrikeHeight = -0.6, 0.8
	// minUppercutRise is how far the wrist climbs, and minUppercutForearm how far it ends above its elbow.
	minUppercutRise    = 0.15
	minUppercutForearm = 0.2
	// minUppercutHeight is how far above the shoulders the wrist ends.
	minUppercutHeight = 0.02
	// minArmDifference is how much a striking arm's shape differs from the other arm's.
	minArmDifference = 0.22
	// minPunchRotation is the shoulder turn that shows a punch when the model lays the hidden arm along it.
	minPunchRotation = 0.45
)

const (
	// maxLoadedElbowAngle, in degrees, is more bent than a hanging arm.
	maxLoadedElbowAngle = 135
	// minStandingHipHeight, in L, is lower than any stance and higher than a squat.
	minStandingHipHeight = 0.68
	// punchStepMs is how long before the arm moves a step into a punch starts.
	punchStepMs = 200
	// minSpeedFraction of the median speed is slower than any strike of one set.
	minSpeedFraction = 0.42
	// maxArmDropoutMs is the longest time for which the model loses an outstretched arm.
	maxArmDropoutMs = 100
	// simultaneousMs is the interval within which the peaks of both arms are one movement.
	simultaneousMs = 150
	// minLongGuardMs and maxPunchHoldMs overlap, so that a punch that is left out fails on its return.
	minLongGuardMs = 600
	maxPunchHoldMs = 2500
	// An arm that goes out at under minThrownSpeed (T per second) and stays for over maxPlacedHoldMs is no strike.
	minThrownSpeed  = 5.5
	maxPlacedHoldMs = 900
	// minPunchElbowAngle, in degrees, is more open than an arm in a guard.
	minPunchElbowAngle = 70
)

func (s *sequence) detectArmEvents() []event {
	events := slices.Concat(s.detectEventsOfArm(left), s.detectEventsOfArm(right))
	sortEvents(events)
	// When the model lays the hidden arm along the striking one, the real one is more visible and has its
	// shoulder forward.
	return removeDuplicates(events, simultaneousMs, func(e event) float64 {
		peak := e.peakFrames()
		return e.peakValue + peak.median(e.bindActing((*frame).shoulderGap))/2 + peak.median(e.bindActing((*frame).armVisibility))
	})
}

func (s *sequence) detectEventsOfArm(side bodySide) []event {
	var events []event
	readAdvance := s.frames.bridgeDips(limbSignal((*frame).armAdvance).bindSide(side), maxArmDropoutMs)
	for _, p := range findPulses(s.frames, readAdvance, minArmTravel) {
		if e := (event{pulse: p, sequence: s, part: arm, actingSide: side}); e.leavesGuard() {
			events = append(events, e)
		}
	}
	events = slices.DeleteFunc(linkEvents(events, punchStepMs), func(e event) bool { return !e.isOneArmStrike() })
	for index, e := range events {
		events[index].isTentative = !e.isCommittedArmStrike()
	}
	return linkEventsByCommitment(slices.DeleteFunc(events, event.isGuardRaise), punchStepMs)
}

func (e event) isCommittedArmStrike() bool {
	isElbowUp := e.plateauFrames().max(e.bindActing((*frame).elbowAdvance)) >= committedElbowAdvance
	isFastPunch := e.measureSpeed() >= committedSpeed && e.locatePunchPeak().isPunch()
	isTurnedUppercut := e.measureSpeed() >= committedSpeed/2 && e.hasShoulderTurn() && e.isUppercut()
	return isElbowUp || isFastPunch || isTurnedUppercut
}

// isGuardRaise reports whether a bent arm goes up and stays there.
func (e event) isGuardRaise() bool {
	return e.measureReach() < minExtendedReach && (e.isHeld() || e.isTentative && !e.hasReturned)
}

// removeSlowReaches removes the events that are far slower than the clip's strikes, such as a hand on the bag.
func removeSlowReaches(events []event) []event {
	speeds := make([]float64, len(events))
	for index, e := range events {
		speeds[index] = e.measureSpeed()
	}
	slices.Sort(speeds)
	return slices.DeleteFunc(events, func(e event) bool { return e.measureSpeed() < minSpeedFraction*speeds[len(speeds)/2] })
}

func (e event) isHeld() bool {
	return e.plateauMs() > maxPunchHoldMs || e.plateauMs() > maxPlacedHoldMs && e.measureSpeed() < minThrownSpeed
}

func (e event) leavesGuard() bool {
	rest := slices.Concat(e.frames.slice(e.startMs-restRadiusMs, e.startMs), e.frames.slice(e.endMs, e.endMs+restRadiusMs))
	restAdvance := rest.median(e.bindActing((*frame).armAdvance))
	return e.peakValue >= max(minArmAdvance, restAdvance+minRestClearance)
}

// isOneArmStrike is false for a squat, a wave, both arms moving together, and a straight arm swung up and down.
func (e event) isOneArmStrike() bool {
	surroundings := e.frames.slice(e.setup.startMs(), e.endMs+setupMs)
	isLoaded := surroundings.min(e.bindActing((*frame).elbowAngle)) <= maxLoadedElbowAngle ||
		e.setup.median(e.bindActing((*frame).armVisibility)) < minHandVisibility
	isOverhead := e.movementFrames().max(e.bindActing((*frame).wristHeight)) > maxStrikeHeight
	return isLoaded && !isOverhead && !e.movesBothArms() && e.peakFrames().median((*frame).hipHeight) >= minStandingHipHeight
}

// movesBothArms reports whether the other arm has the same shape, pointing either way. The model often lays a hidden
// arm along the striking one, so that counts only without a shoulder turn, and when the arm is visible or slow.
func (e event) movesBothArms() bool {
	readElbowRaise := func(f *frame, side bodySide) float64 {
		return math.Abs(f.armOffset(elbow, side).X) + f.armOffset(elbow, side).Y
	}
	plateau := e.plateauFrames()
	difference := plateau.median(func(f *frame) float64 {
		return max(
			e.bindActing(readElbowRaise)(f)-e.bindOpposite(readElbowRaise)(f),
			e.bindActing(readArmFold)(f)-e.bindOpposite(readArmFold)(f),
		)
	})
	return difference < minArmDifference && !e.hasShoulderTurn() &&
		(plateau.median(e.bindOpposite((*frame).armVisibility)) >= minHandVisibility || e.measureSpeed() < committedSpeed)
}

func (e event) hasShoulderTurn() bool {
	return e.plateauFrames().median(buildShoulderRotation(e, e.actingSide)) >= minPunchRotation
}

// measureSpeed returns the fastest rise of armAdvance, in T per second.
func (e event) measureSpeed() float64 {
	readAdvance := e.bindActing((*frame).armAdvance)
	return e.frames.slice(e.startMs, e.peakMs).max(func(f *frame) float64 {
		earlier := e.frames.slice(f.timeMs-speedIntervalMs, f.timeMs)[0]
		return (readAdvance(f) - readAdvance(earlier)) * 1000 / float64(max(f.timeMs-earlier.timeMs, 1))
	})
}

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
	return requireAll(wristLead <= maxElbowWristLead, !e.isUppercut(), !e.isHeld())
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
