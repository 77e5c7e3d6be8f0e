package motion

import (
	"math"
	"slices"
)

// Lengths in T.
const (
	// minArmTravel is above the sway of a guard.
	minArmTravel = 0.25
	// minArmAdvance is further out than an arm in a guard.
	minArmAdvance = -0.05
	// committedElbowAdvance is that of an elbow near shoulder height.
	committedElbowAdvance = 0.31
	// minRestClearance is how far a strike goes beyond the arm's usual position. An arm that comes back to the guard
	// after the other one's strike travels as far, but stops there.
	minRestClearance = 0.18
	// minExtendedReach is beyond the wrist of a bent arm.
	minExtendedReach = 0.66
	// maxStrikeHeight is how far above the shoulders a wrist gets in a strike. A wave is higher.
	maxStrikeHeight = 0.8
	// minArmDifference is how much a striking arm's shape differs from the other arm's.
	minArmDifference = 0.22
	// minPunchRotation is a shoulder turn that only a strike has.
	minPunchRotation = 0.45
)

// Speeds in T per second.
const (
	// committedSpeed is well above that of a hand that steadies a bag.
	committedSpeed = 6.0
	// minThrownSpeed is above that of an arm that is placed in a guard.
	minThrownSpeed = 5.5
	// minSpeedFraction of a clip's median speed is slower than any of its strikes.
	minSpeedFraction = 0.42
)

const (
	// speedIntervalMs spans three frames, so that jitter does not read as speed.
	speedIntervalMs = 100
	// restRadiusMs is the time on each side of an event that shows the arm's usual position.
	restRadiusMs = 2000
	// punchStepMs is how long before the arm moves a step or a wind-up starts.
	punchStepMs = 200
	// maxArmDropoutMs is the longest time for which the model loses an outstretched arm.
	maxArmDropoutMs = 100
	// simultaneousMs is the interval within which the peaks of both arms are one movement.
	simultaneousMs = 150
	// A placed arm that stays out longer than maxPlacedHoldMs is no strike. A thrown one has maxThrownHoldMs, so that
	// a punch that is left out fails on its return.
	maxPlacedHoldMs, maxThrownHoldMs = 900, 3000
	// maxBentHoldMs is longer than an elbow strike is left out.
	maxBentHoldMs = 1800
	// maxLoadedElbowAngle, in degrees, is more bent than a hanging arm.
	maxLoadedElbowAngle = 135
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
	return e.measureReach() < minExtendedReach &&
		(e.isHeld() || e.plateauMs() > maxBentHoldMs || e.isTentative && !e.hasReturned)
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
	return e.plateauMs() > maxThrownHoldMs || e.plateauMs() > maxPlacedHoldMs && e.measureSpeed() < minThrownSpeed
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
	// A lunging punch lowers the hips too, but is faster than the arms of a squat.
	isSquat := e.isSquat() && e.measureSpeed() < committedSpeed
	return isLoaded && !isOverhead && !isSquat && !e.movesBothArms()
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
