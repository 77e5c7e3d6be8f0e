package motion

import (
	"cmp"
	"slices"
)

// bodyPart is what moves in an event. A movement of one part also moves the parts before it in this order.
type bodyPart int

const (
	noPart bodyPart = iota
	torso
	arm
	leg
)

const (
	// setupMs is the length of the setup phase.
	setupMs = 300
	// peakRadiusMs selects the peak frame and one frame on each side, at 24 fps or more.
	peakRadiusMs = 45
)

// event is one movement or held position, before it is compared with a lesson's technique.
type event struct {
	pulse
	*sequence
	part bodyPart
	// actingSide is that of the moving limb. Without one, it is the lead side.
	actingSide bodySide
	// isTentative marks a movement so small or slow that it counts only in a clip with no committed strike.
	isTentative bool
	// setup holds the stance before the movement, and before any step or switch.
	setup window
	// previousEndMs and nextStartMs bound the time in which the limb does nothing else.
	previousEndMs, nextStartMs int
	// triggerMs is the time of the switch, or of the previous action's peak in a combination.
	triggerMs int
}

// linkEvents sets the bounds and the setup of events in time order. The setup ends leadInMs before the movement, or
// is centred between two events that leave less time.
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
		e.triggerMs = e.startMs
	}
	return events
}

// linkEventsByCommitment links the committed events apart from the others, so that no feint cuts a setup short.
func linkEventsByCommitment(events []event, leadInMs int) []event {
	tentative, committed := partitionEvents(events, func(e event) bool { return e.isTentative })
	return slices.Concat(linkEvents(committed, leadInMs), linkEvents(tentative, leadInMs))
}

// removeOverlapping removes the events whose peak is within marginMs of a committed event of others.
func removeOverlapping(events, others []event, marginMs int) []event {
	return slices.DeleteFunc(events, func(e event) bool { return isDuringCommitted(others, e.peakMs, marginMs) })
}

func isDuringCommitted(events []event, timeMs, marginMs int) bool {
	return slices.ContainsFunc(events, func(e event) bool {
		return !e.isTentative && timeMs >= e.startMs-marginMs && timeMs <= e.endMs+marginMs
	})
}

// removeDuplicates keeps the stronger of any two events, in time order, that peak less than intervalMs apart.
func removeDuplicates(events []event, intervalMs int, measureStrength func(event) float64) []event {
	var kept []event
	for _, e := range events {
		switch lastIndex := len(kept) - 1; {
		case lastIndex < 0 || e.peakMs-kept[lastIndex].peakMs >= intervalMs:
			kept = append(kept, e)
		case measureStrength(e) > measureStrength(kept[lastIndex]):
			kept[lastIndex] = e
		}
	}
	return kept
}

func partitionEvents(events []event, matches func(event) bool) (matching, others []event) {
	for _, e := range events {
		if matches(e) {
			matching = append(matching, e)
		} else {
			others = append(others, e)
		}
	}
	return matching, others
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

// bindOpposite returns read on the guard arm or the support leg.
func (e event) bindOpposite(read limbSignal) signal {
	return read.bindSide(e.actingSide.opposite())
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

func (e event) plateauMs() int {
	return e.plateauEndMs - e.plateauStartMs
}

// approachFrames returns the frames from the setup to the peak.
func (e event) approachFrames() window {
	return e.frames.slice(e.setup.startMs(), e.peakMs)
}

// allFrames returns the frames from the setup to the end of the movement.
func (e event) allFrames() window {
	return e.frames.slice(e.setup.startMs(), e.endMs)
}
