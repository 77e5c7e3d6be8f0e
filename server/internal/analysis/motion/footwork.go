package motion

import "math"

const (
	// minStanceGap, in L, is the shortest stance that shows which foot leads.
	minStanceGap = 0.15
	// maxShoulderConflict, in T, is how far the lead shoulder may read behind the other. More means swapped labels,
	// unless the view is minObliqueHeadYaw degrees or more off side-on.
	maxShoulderConflict = 0.15
	minObliqueHeadYaw   = 35
	// maxSwitchedGap, in L, is the most that the lead foot is still ahead after a switch.
	maxSwitchedGap = 0.1
	// maxSwitchMs is the longest time from a switch to its strike. It is long so that a pause fails on timing.
	maxSwitchMs = 2500
	// switchMs is the time that a switch takes.
	switchMs = 200
	// minStepLength, in L, and maxStepMs describe the step before a strike.
	minStepLength = 0.1
	maxStepMs     = 1200
	// jumpMs is the time from the stance to the top of a jump.
	jumpMs = 900
	// minJumpLift, in L, is more than rising onto the toes.
	minJumpLift = 0.13
	// minJumpHipRise, in T, leaves out a frame in which the model lays the support leg along the raised one.
	minJumpHipRise = 0.1
)

// identifySide returns whether the acting limb is the lead or the rear one, or SideAny when the signs conflict.
func (e event) identifySide() Side {
	side := classifyGap(e.setup.median(e.bindActing((*frame).ankleGap)))
	shoulderGap := e.setup.median(e.bindActing((*frame).shoulderGap))
	hasConflict := side == SideLead && shoulderGap < -maxShoulderConflict || side == SideRear && shoulderGap > maxShoulderConflict
	if hasConflict && e.allFrames().median((*frame).headYaw) < minObliqueHeadYaw {
		side = SideAny
	}
	if e.part != leg {
		return side
	}

	// The model can swap the legs for a whole kick, so the foot that stayed on the floor has a say.
	switch plantedSide := e.identifySideFromSupport(); {
	case side == SideAny:
		return plantedSide
	case plantedSide == SideAny || plantedSide == side:
		return side
	default:
		return SideAny
	}
}

// identifySideFromSupport uses no label. It returns SideAny when the support foot moved since the setup.
func (e event) identifySideFromSupport() Side {
	supportX := e.locateSupportAnkle()
	readProximity := func(f *frame, side bodySide) float64 { return -math.Abs(f.point(ankle, side).X-supportX) / f.legLength }
	supportSide := selectSide(e.setup, readProximity)
	if e.setup.median(limbSignal(readProximity).bindSide(supportSide)) < -maxPlantedDrift {
		return SideAny
	}
	return classifyGap(e.setup.median(limbSignal((*frame).ankleGap).bindSide(supportSide.opposite())))
}

func classifyGap(ankleGap float64) Side {
	switch {
	case ankleGap >= minStanceGap:
		return SideLead
	case ankleGap <= -minStanceGap:
		return SideRear
	default:
		return SideAny
	}
}

// applyEntry returns e with the setup that precedes the entry, and whether the entry occurs.
func (e event) applyEntry(entry Entry) (event, bool) {
	switch entry {
	case EntrySwitch:
		switchStartMs, hasSwitch := e.findSwitch()
		if hasSwitch {
			e.triggerMs = switchStartMs
			e.setup = e.frames.slice(max(switchStartMs-switchMs-setupMs, e.previousEndMs), switchStartMs-switchMs)
		}
		return e, hasSwitch
	case EntryStep:
		return e, e.hasStep()
	case EntryJump:
		// The other knee may rise first, so the setup can lie before the previous event.
		e.setup = e.frames.slice(e.peakMs-jumpMs-setupMs, e.peakMs-jumpMs)
		return e, e.hasJump()
	default:
		return e, true
	}
}

// findSwitch returns the last time at which the acting foot led, when it then went back before it lifted.
func (e event) findSwitch() (startMs int, isFound bool) {
	readGap := e.bindActing((*frame).ankleGap)
	earliestMs := max(e.peakMs-maxSwitchMs, e.previousEndMs)
	loaded := e.frames.slice(max(e.startMs-stepMs, earliestMs), e.plateauStartMs).findMin(readGap)
	stance := e.frames.slice(earliestMs, loaded.timeMs).findLast(func(f *frame) bool {
		return readGap(f) >= minStanceGap && e.frames.slice(f.timeMs-setupMs, f.timeMs).median(readGap) >= minStanceGap
	})
	if stance == nil || readGap(loaded) > maxSwitchedGap {
		return 0, false
	}
	// The gap also closes when the lead foot only draws back to lift. In a switch, the rear foot comes forward.
	readRearAnkle := func(f *frame) float64 { return f.point(ankle, e.actingSide.opposite()).X }
	rearStartX := e.frames.slice(stance.timeMs-setupMs, stance.timeMs).median(readRearAnkle)
	return stance.timeMs, (e.locateSupportAnkle()-rearStartX)/stance.legLength >= minStepLength
}

func (e event) hasStep() bool {
	readFrontAnkle := func(f *frame) float64 { return max(f.point(ankle, left).X, f.point(ankle, right).X) }
	startX := e.frames.slice(max(e.startMs-maxStepMs, e.previousEndMs), e.startMs).min(readFrontAnkle)
	return (e.locateSupportAnkle()-startX)/e.setup[0].legLength >= minStepLength
}

func (e event) hasJump() bool {
	readLowerAnkle := func(f *frame) float64 { return min(f.point(ankle, left).Y, f.point(ankle, right).Y) }
	readHigherAnkle := func(f *frame) float64 { return max(f.point(ankle, left).Y, f.point(ankle, right).Y) }
	// The far foot stands higher in the image, so the lower ankle has to clear that one's floor.
	footLift := (e.movementFrames().max(readLowerAnkle) - e.setup.median(readHigherAnkle)) / e.setup[0].legLength
	return footLift >= minJumpLift && e.movementFrames().max(readHipDisplacement(upward)(e, e.actingSide)) >= minJumpHipRise
}
