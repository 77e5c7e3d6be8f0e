package motion

import (
	"cmp"
	"slices"
)

// bodyPart is what moves in an event.
type bodyPart int

const (
	arm bodyPart = iota
	leg
	torso
	wholeBody
)

const (
	// minLegLift, in L, is above a walking step or the marching rhythm of the stance.
	minLegLift = 0.2
	// minElbowTravel, in T, is above the sway of a guard.
	minElbowTravel = 0.3
	// minElbowAdvance, in T, is further out than an elbow in a guard.
	minElbowAdvance = 0.1
	// minHeadRetreat, in T, is above the sway of a stance.
	minHeadRetreat = 0.2
	// armSwingMarginMs is how long before and after a leg event the arms still move for it.
	armSwingMarginMs = 300
	// simultaneousMs is the interval within which the peaks of both arms are one movement.
	simultaneousMs = 100
	// setupMs is the length of the setup phase.
	setupMs = 300
	// entryMs is the time that a step before a leg lift takes.
	entryMs = 400
	// peakRadiusMs selects the peak frame and one frame on each side, at 24 fps or more.
	peakRadiusMs = 45
)

// event is one movement of a sequence, before it is compared with a lesson's technique.
type event struct {
	pulse
	*sequence
	part bodyPart
	// actingSide is the moving limb. Without one, it is the lead side.
	actingSide bodySide
	// setup holds the stance before the movement, and before any step or switch.
	setup window
	// previousEndMs and nextStartMs bound the time in which no other event of this part occurs.
	previousEndMs, nextStartMs int
	// triggerMs is the time of the switch, or of the previous action's peak in a combination.
	triggerMs int
}

// legLift returns how far a leg is raised above the other, in L. Both legs are in the same image, so a squat, a jump
// or a moving phone reads 0. The knee must rise too, which leaves out a heel flicked up behind.
func (f *frame) legLift(side bodySide) float64 {
	ankleLift := f.point(ankle, side).Y - f.point(ankle, side.opposite()).Y
	kneeLift := f.point(knee, side).Y - f.point(knee, side.opposite()).Y
	return min(max(ankleLift, min(kneeLift, 2*ankleLift)), 2*kneeLift) / f.legLength
}

// raisedLegLift is the legLift of the raised leg, whichever label it has.
func (f *frame) raisedLegLift() float64 {
	return max(f.legLift(left), f.legLift(right), 0)
}

// elbowAdvance returns how far an elbow is forward and up from the mid-shoulder, in T. Every punch and elbow strike
// raises it: it is about -0.2 in a guard and 0.7 at full reach.
func (f *frame) elbowAdvance(side bodySide) float64 {
	offset := f.armOffset(elbow, side)
	return offset.X + offset.Y
}

// headRetreat returns how far the nose is behind the mid-hip, in T.
func (f *frame) headRetreat() float64 {
	return (f.midpoint(hip).X - f.nose().X) / f.torsoLength
}

// detectEvents returns the events of s in time order. Legs come first, because the arms and torso move in every kick.
func (s *sequence) detectEvents() []event {
	legEvents := s.detectLegEvents()
	armEvents := removeOverlapping(s.detectArmEvents(), legEvents, armSwingMarginMs)
	torsoEvents := removeOverlapping(s.detectTorsoEvents(), legEvents, armSwingMarginMs)
	events := slices.Concat(legEvents, armEvents, torsoEvents)
	events = append(events, s.detectHolds(events)...)
	sortEvents(events)
	return events
}

func (s *sequence) detectLegEvents() []event {
	var events []event
	for _, p := range findPulses(s.frames, (*frame).raisedLegLift, minLegLift) {
		plateau := s.frames.slice(p.plateauStartMs, p.plateauEndMs)
		events = append(events, event{pulse: p, sequence: s, part: leg, actingSide: selectSide(plateau, (*frame).legLift)})
	}
	return linkEvents(events, entryMs)
}

func (s *sequence) detectArmEvents() []event {
	var events []event
	for _, side := range bodySides {
		for _, p := range findPulses(s.frames, limbSignal((*frame).elbowAdvance).bindSide(side), minElbowTravel) {
			plateau := s.frames.sliceAround(p.peakMs, peakRadiusMs)
			if p.peakValue >= minElbowAdvance && selectSide(plateau, (*frame).elbowAdvance) == side {
				events = append(events, event{pulse: p, sequence: s, part: arm, actingSide: side})
			}
		}
	}
	sortEvents(events)
	return linkEvents(events, 0)
}

func (s *sequence) detectTorsoEvents() []event {
	var events []event
	for _, p := range findPulses(s.frames, (*frame).headRetreat, minHeadRetreat) {
		// Straightening up from a forward lean also moves the head back, but leaves it ahead of the hips.
		if p.peakValue > -minHeadRetreat/2 {
			leadSide := selectSide(s.frames.slice(p.startMs, p.endMs), (*frame).ankleGap)
			events = append(events, event{pulse: p, sequence: s, part: torso, actingSide: leadSide})
		}
	}
	return linkEvents(events, 0)
}

// linkEvents sets the bounds and the setup of events in time order. The setup ends leadInMs before the movement.
func linkEvents(events []event, leadInMs int) []event {
	for index := range events {
		e := &events[index]
		e.previousEndMs, e.nextStartMs = e.frames.startMs(), e.frames.endMs()
		if index > 0 {
			e.previousEndMs = min(events[index-1].endMs, e.startMs)
		}
		if index+1 < len(events) {
			e.nextStartMs = max(events[index+1].startMs, e.endMs)
		}
		setupEndMs := selectMiddle(e.startMs-leadInMs, (e.previousEndMs+e.startMs+setupMs)/2, e.startMs)
		e.setup = e.frames.slice(max(setupEndMs-setupMs, e.previousEndMs), setupEndMs)
	}
	return events
}

// removeOverlapping removes the events whose peak is within marginMs of one of others.
func removeOverlapping(events, others []event, marginMs int) []event {
	return slices.DeleteFunc(events, func(e event) bool {
		return slices.ContainsFunc(others, func(other event) bool {
			return e.peakMs >= other.startMs-marginMs && e.peakMs <= other.endMs+marginMs
		})
	})
}

func sortEvents(events []event) {
	slices.SortStableFunc(events, func(first, second event) int { return cmp.Compare(first.peakMs, second.peakMs) })
}

// selectSide returns the side on which read is larger in most of frames.
func selectSide(frames window, read limbSignal) bodySide {
	if frames.median(func(f *frame) float64 { return read(f, left) - read(f, right) }) >= 0 {
		return left
	}
	return right
}

// bindActing returns read on the acting side.
func (e event) bindActing(read limbSignal) signal {
	return read.bindSide(e.actingSide)
}

func (e event) movementFrames() window {
	return e.frames.slice(e.startMs, e.endMs)
}

func (e event) peakFrames() window {
	return e.frames.sliceAround(e.peakMs, peakRadiusMs)
}

func (e event) plateauFrames() window {
	return e.frames.slice(e.plateauStartMs, e.plateauEndMs)
}

// approachFrames returns the frames from the setup to the peak.
func (e event) approachFrames() window {
	return e.frames.slice(e.setup.startMs(), e.peakMs)
}
