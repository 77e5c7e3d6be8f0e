package motion

import "slices"

const (
	// maxCombinationMs is the longest time between the peaks of a combination. It is long so that a pause fails on timing.
	maxCombinationMs = 2500
	// maxStrikesPerAction allows for a clip that alternates sides, and for a few misread strikes.
	maxStrikesPerAction = 3
	// maxCombinationLength is the most strikes of any limb for each repetition.
	maxCombinationLength = 5
	// minRepetitionIntervalMs is shorter than the time between the peaks of a double jab.
	minRepetitionIntervalMs = 250
	// maxPauseMs is the longest time in a stance that is taken for a pause between strikes.
	maxPauseMs = 2500
)

// fit is how well an event agrees with an action.
type fit int

const (
	mismatch fit = iota
	ambiguous
	match
)

func (f fit) invert() fit {
	return match - f
}

// kindDefinition says how an ActionKind is recognised. No rule may exclude a fault that a criterion scores.
type kindDefinition struct {
	part       bodyPart
	locatePeak func(event) event
	fitShape   func(event) fit
}

var kindDefinitions = map[ActionKind]kindDefinition{
	KindStraightPunch: {arm, event.locatePunchPeak, event.fitPunch},
	KindHook:          {arm, event.locatePunchPeak, event.fitPunch},
	KindUppercut:      {arm, keepPeak, event.fitUppercut},
	KindElbow:         {arm, keepPeak, event.fitElbow},
	KindDownwardElbow: {arm, event.locateHighestElbow, event.fitElbow},
	KindLongGuard:     {arm, event.locatePunchPeak, event.fitLongGuard},
	KindTeep:          {leg, event.locateKickPeak, event.fitTeep},
	KindRoundKick:     {leg, event.locateKickPeak, event.fitRoundKick},
	KindKnee:          {leg, event.locateKneePeak, event.fitKnee},
	KindCheck:         {leg, event.locateKneePeak, event.fitCheck},
	KindLeanBack:      {torso, keepPeak, event.fitLeanBack},
	KindStance:        {noPart, keepPeak, event.fitStance},
}

func keepPeak(e event) event {
	return e
}

func requireAll(conditions ...bool) fit {
	if slices.Contains(conditions, false) {
		return mismatch
	}
	return match
}

// fitBetween is ambiguous from minAmbiguous up to minMatch.
func fitBetween(value, minAmbiguous, minMatch float64) fit {
	if value >= minAmbiguous && value < minMatch {
		return ambiguous
	}
	return requireAll(value >= minMatch)
}

// findActions returns the events that are the action, with the action's peak and setup.
func findActions(events []event, action Action) []event {
	definition := kindDefinitions[action.Kind]
	var candidates []event
	for _, e := range events {
		if e.part == definition.part {
			if candidate, hasEntry := definition.locatePeak(e).applyEntry(action.Entry); hasEntry {
				candidates = append(candidates, candidate)
			}
		}
	}
	candidates = selectByVote(candidates, definition.fitShape)
	// A switch already shows that the leg led.
	if action.Side != SideAny && action.Entry != EntrySwitch {
		candidates = selectBySide(candidates, action.Side)
	}
	if definition.part == arm {
		candidates = removeSlowReaches(candidates)
	}
	return removeDuplicates(candidates, minRepetitionIntervalMs, func(e event) float64 { return e.peakValue })
}

// selectBySide keeps the events of the lead or the rear limb. Each arm votes alone, because a combination uses both.
// The legs vote together, because the model can swap their labels for a whole kick.
func selectBySide(events []event, expectedSide Side) []event {
	fitSide := func(e event) fit {
		if side := e.identifySide(); side != SideAny {
			return requireAll(side == expectedSide)
		}
		return ambiguous
	}
	leftArmEvents, otherEvents := partitionEvents(events, func(e event) bool { return e.part == arm && e.actingSide == left })
	selected := slices.Concat(selectByVote(leftArmEvents, fitSide), selectByVote(otherEvents, fitSide))
	sortEvents(selected)
	return selected
}

// selectByVote keeps the events that match. People repeat one technique in a clip, so it also keeps the ambiguous
// ones, unless mismatches outnumber matches.
func selectByVote(events []event, fitEvent func(event) fit) []event {
	counts := map[fit]int{}
	for _, e := range events {
		counts[fitEvent(e)]++
	}
	minFit := ambiguous
	if counts[mismatch] > counts[match] {
		minFit = match
	}
	return slices.DeleteFunc(events, func(e event) bool { return fitEvent(e) < minFit })
}

// matchTechnique returns the repetitions of technique among events, before their framing is checked.
func matchTechnique(events []event, technique Technique) []Repetition {
	lastAction := technique.Actions[len(technique.Actions)-1]
	var repetitions []Repetition
	for _, e := range findActions(removeIncidental(events), lastAction) {
		repetitions = append(repetitions, Repetition{actions: []event{e}})
	}
	if len(technique.Actions) > 1 {
		// An opening action that is cut short is tentative, and must fail its criterion.
		repetitions = prependOpeners(repetitions, findActions(events, technique.Actions[0]))
	}
	if isOutnumbered(repetitions, events) {
		return nil
	}
	return repetitions
}

// prependOpeners gives each repetition the opener before it, a committed one if any, and drops those without one.
func prependOpeners(repetitions []Repetition, openers []event) []Repetition {
	var combinations []Repetition
	previousPeakMs := -1
	for _, repetition := range repetitions {
		closer := repetition.actions[0]
		var opener *event
		for _, e := range openers {
			isInTime := e.peakMs > max(previousPeakMs, closer.peakMs-maxCombinationMs) && e.plateauStartMs < closer.plateauStartMs
			isOtherLimb := e.part == leg || e.actingSide != closer.actingSide
			if isInTime && isOtherLimb && e.sequence == closer.sequence && (opener == nil || opener.isTentative || !e.isTentative) {
				opener = &e
			}
		}
		if opener != nil {
			closer.triggerMs, closer.setup = opener.arrivalMs, opener.setup
			combinations = append(combinations, Repetition{actions: []event{*opener, closer}})
			previousPeakMs = closer.peakMs
		}
	}
	return combinations
}

// isOutnumbered reports whether the repetitions are strays in a clip of another technique: one misread strike among
// many, an arm that swings between kicks, or the pause before a strike.
func isOutnumbered(repetitions []Repetition, events []event) bool {
	if len(repetitions) == 0 {
		return false
	}
	part := repetitions[0].lastAction().part
	var smallerPartCount, samePartCount, largerPartCount int
	for _, e := range events {
		switch {
		case !e.isCommittedStrike() || e.findSizeFault(e.movementFrames()) != "":
		case e.part == part:
			samePartCount++
		case e.part > part:
			largerPartCount++
		default:
			smallerPartCount++
		}
	}
	if part == noPart && largerPartCount > 0 {
		repetitions = slices.DeleteFunc(slices.Clone(repetitions), func(hold Repetition) bool {
			return hold.lastAction().plateauMs() <= maxPauseMs
		})
	}
	return largerPartCount >= len(repetitions) ||
		smallerPartCount+samePartCount > maxCombinationLength*len(repetitions) ||
		samePartCount > maxStrikesPerAction*len(repetitions)*len(repetitions[0].actions)
}

// describeEvents returns the Rejection.Detail of a clip without a repetition: its most frequent strike, when known.
func describeEvents(events []event) string {
	if !slices.ContainsFunc(events, func(e event) bool { return e.part != noPart }) {
		return DetailNoMovement
	}
	var names []string
	for _, e := range events {
		if side, family := e.identifySide(), e.identifyFamily(); e.isCommittedStrike() && side != SideAny && family != "" {
			names = append(names, string(side)+"_"+family)
		}
	}
	return selectMostFrequent(names)
}

func (e event) identifyFamily() string {
	switch {
	case e.part == leg && e.fitKnee() != mismatch:
		return "knee"
	case e.part == leg && e.locateKickPeak().fitTeep() == match:
		return "teep"
	case e.part == leg:
		return "round_kick"
	case e.part == arm && e.fitElbow() == match:
		return "elbow"
	case e.part == arm && (e.locatePunchPeak().fitPunch() == match || e.fitUppercut() == match):
		return "punch"
	default:
		return ""
	}
}

// selectMostFrequent returns the value that first reaches the highest count, or "" without values.
func selectMostFrequent(values []string) string {
	counts := map[string]int{}
	mostFrequent, highestCount := "", 0
	for _, value := range values {
		counts[value]++
		if counts[value] > highestCount {
			mostFrequent, highestCount = value, counts[value]
		}
	}
	return mostFrequent
}
