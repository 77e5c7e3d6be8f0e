package motion

const (
	// minHeadRetreat, in T, is above the sway of a stance.
	minHeadRetreat = 0.2
	// maxLeanBackAngle, in degrees, leaves out a body that only straightens up from a forward lean.
	maxLeanBackAngle = 0
	// maxStanceLeanAngle, in degrees, is further forward than a stance from which to lean back.
	maxStanceLeanAngle = 20

	// Limits of a standing body, in L.
	minStandingHipHeight = 0.68
	maxHipTravel         = 0.22

	// minHoldMs is the shortest held stance.
	minHoldMs = 1200
	// maxRaisedWristDrop, in T, takes in a guard that has sagged to the stomach.
	maxRaisedWristDrop = 1.05
	// maxHoldGapSpread, in L, is more than a rocking rhythm changes the stance and less than walking does.
	maxHoldGapSpread = 0.35
	// A live person raises the guard by minGuardRaise (T) or rocks by minSway (L). A photograph does neither.
	minGuardRaise = 0.3
	minSway       = 0.12
	// jitterRadiusMs is the radius of the median that removes landmark jitter before those are measured.
	jitterRadiusMs = 150
	// guardRaiseMs is how long before and after a hold the guard may go up or come down.
	guardRaiseMs = 1000
)

func (s *sequence) detectTorsoEvents() []event {
	var events []event
	for _, p := range findPulses(s.frames, (*frame).headRetreat, minHeadRetreat) {
		e := event{pulse: p, sequence: s, part: torso}
		e.actingSide = selectSide(e.movementFrames(), (*frame).ankleGap)
		if e.peakFrames().median((*frame).torsoLean) <= maxLeanBackAngle {
			events = append(events, e)
		}
	}
	return linkEvents(events, 0)
}

func (e event) fitLeanBack() fit {
	return requireAll(
		e.setup.fraction((*frame).isInStance) >= 0.5,
		e.setup.median((*frame).torsoLean) <= maxStanceLeanAngle,
	)
}

// isSquat reports whether the hips are low at the peak, or sink and rise further than in any strike or stance.
func (e event) isSquat() bool {
	frames := e.movementFrames()
	return e.peakFrames().median(readHipHeight) < minStandingHipHeight ||
		frames.quantile(0.9, readHipHeight)-frames.quantile(0.1, readHipHeight) > maxHipTravel
}

// readHipHeight returns how far the mid-hip is above the lower ankle, in L.
func readHipHeight(f *frame) float64 {
	return -min(f.legOffset(ankle, left).Y, f.legOffset(ankle, right).Y)
}

// isInStance reports whether the person stands on both feet with the near arm bent and raised, however badly.
func (f *frame) isInStance() bool {
	nearSide := selectSide(window{f}, (*frame).armVisibility)
	return f.wristDrop(nearSide) <= maxRaisedWristDrop && f.elbowAngle(nearSide) <= maxLoadedElbowAngle &&
		f.raisedLegLift() <= maxStepLift
}

// detectHolds returns an event for each time that the stance is held. It bridges dropouts of the model.
func (s *sequence) detectHolds(armEvents []event) []event {
	var runs []window
	for _, f := range s.frames {
		switch lastIndex := len(runs) - 1; {
		case !f.isInStance() || isDuringCommitted(armEvents, f.timeMs, 0):
		case lastIndex >= 0 && f.timeMs-runs[lastIndex].endMs() <= maxDropoutMs:
			runs[lastIndex] = append(runs[lastIndex], f)
		default:
			runs = append(runs, window{f})
		}
	}

	var events []event
	for _, run := range runs {
		if startMs, endMs := run.startMs(), run.endMs(); endMs-startMs >= minHoldMs {
			p := pulse{startMs: startMs, plateauStartMs: startMs, peakMs: run[len(run)/2].timeMs, plateauEndMs: endMs, endMs: endMs}
			events = append(events, event{pulse: p, sequence: s, part: noPart, actingSide: selectSide(run, (*frame).ankleGap)})
		}
	}
	return linkEvents(events, 0)
}

func (e event) fitStance() fit {
	hold, readGap := e.plateauFrames(), e.bindActing((*frame).ankleGap)
	isOnTheSpot := hold.quantile(0.75, readGap)-hold.quantile(0.25, readGap) <= maxHoldGapSpread

	nearSide := selectSide(hold, (*frame).armVisibility)
	surroundings := e.frames.slice(e.startMs-guardRaiseMs, e.endMs+guardRaiseMs)
	isLive := measureSpan(surroundings, limbSignal((*frame).wristDrop).bindSide(nearSide)) >= minGuardRaise ||
		measureSpan(surroundings, limbSignal(readHipForwardOffset).bindSide(nearSide)) >= minSway

	return requireAll(isOnTheSpot, isLive, !e.isSquat())
}

// measureSpan returns the difference between the highest and lowest values of read, without jitter.
func measureSpan(frames window, read signal) float64 {
	readSmoothed := func(f *frame) float64 { return frames.sliceAround(f.timeMs, jitterRadiusMs).median(read) }
	return frames.max(readSmoothed) - frames.min(readSmoothed)
}
