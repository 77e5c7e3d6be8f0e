package motion

import "slices"

const (
	// armSwingMarginMs is how long before and after a leg event the arms and torso still move for it.
	armSwingMarginMs = 400
	// reachFacingWeight lets the direction of a strike decide the facing when the face points at the lens.
	reachFacingWeight = 0.05
)

// detectEvents returns the events of a clip that point at the target, in time order.
func detectEvents(sequences []*sequence) []event {
	var events []event
	for _, s := range sequences {
		legEvents := s.detectLegEvents()
		armEvents := removeOverlapping(s.detectArmEvents(), legEvents, armSwingMarginMs)
		torsoEvents := removeOverlapping(s.detectTorsoEvents(), legEvents, armSwingMarginMs)
		events = slices.Concat(events, legEvents, armEvents, torsoEvents, s.detectHolds(armEvents))
	}
	events = slices.DeleteFunc(events, func(e event) bool { return !e.isFacingTarget() })
	for index, e := range events {
		// The model invents strikes on a body that is half out of the image, as when someone walks up to the phone.
		events[index].isTentative = e.isTentative || e.allFrames().fraction(e.isCropped) > maxCroppedFraction/2
	}
	sortEvents(events)
	return events
}

// removeIncidental removes the steps, feints and hands on the bag from a clip that has committed strikes.
func removeIncidental(events []event) []event {
	if !slices.ContainsFunc(events, event.isCommittedStrike) {
		return events
	}
	return slices.DeleteFunc(slices.Clone(events), func(e event) bool { return e.isTentative })
}

func (e event) isCommittedStrike() bool {
	return e.part >= arm && !e.isTentative
}

func (e event) isFacingTarget() bool {
	return e.allFrames().median((*frame).faceDirection)+reachFacingWeight*e.measureReach() > 0
}

// measureReach returns how far forward the acting limb gets, in T for an arm and in L for a leg. Both are about 1 for
// a straight limb seen side-on.
func (e event) measureReach() float64 {
	switch e.part {
	case arm:
		return e.plateauFrames().max(func(f *frame) float64 {
			return max(f.armOffset(wrist, e.actingSide).X, f.armOffset(elbow, e.actingSide).X)
		})
	case leg:
		return e.plateauFrames().max(func(f *frame) float64 {
			return max(f.legOffset(ankle, f.raisedSide()).X, f.legOffset(knee, f.raisedSide()).X)
		})
	default:
		return 0
	}
}
