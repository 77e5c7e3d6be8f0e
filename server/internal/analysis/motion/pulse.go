package motion

import "cmp"

// Levels of a pulse, as fractions of its height above its base.
const (
	// restLevel bounds the pulse: the limb has left its position, or is 80% of the way back.
	restLevel = 0.2
	// separationLevel is how far the signal must fall before another pulse can start.
	separationLevel = 0.5
	// plateauLevel bounds the time that the limb stays out.
	plateauLevel = 0.85
	// arrivalLevel marks the impact. On a limb that stays out, the highest frame can be much later.
	arrivalLevel = 0.9
)

const (
	// maxRiseMs bounds the search for the base before a pulse. It allows for a slow beginner's strike.
	maxRiseMs = 1200
	// maxFallMs bounds the search for the base after a pulse.
	maxFallMs = 1800
)

// restQuantile is below the median, because the frames of a slow return are among those below separationLevel.
const restQuantile = 0.15

// pulse is one rise and fall of a signal.
type pulse struct {
	startMs, plateauStartMs, arrivalMs, peakMs, plateauEndMs, endMs int
	// height is the rise from the base, and peakValue the signal at peakMs.
	height, peakValue float64
	// hasReturned is false when the frames end, or the next pulse starts, before the signal is back at rest.
	hasReturned bool
}

// findPulses returns the pulses of read that rise by minHeight or more.
func findPulses(frames window, read signal, minHeight float64) []pulse {
	peaks := findPeaks(frames, read, minHeight)
	var pulses []pulse
	for index, peak := range peaks {
		startMs, endMs := frames.startMs(), frames.endMs()
		if index > 0 {
			startMs = frames.slice(peaks[index-1].timeMs, peak.timeMs).findMin(read).timeMs
		}
		if index+1 < len(peaks) {
			endMs = frames.slice(peak.timeMs, peaks[index+1].timeMs).findMin(read).timeMs
		}
		if p := measurePulse(frames.slice(startMs, endMs), read, peak); p.height >= minHeight {
			pulses = append(pulses, p)
		}
	}
	return pulses
}

// findPeaks returns the highest frame of each rise, with hysteresis so that jitter does not split one in two.
func findPeaks(frames window, read signal, minHeight float64) []*frame {
	var peaks []*frame
	var peak *frame
	base := read(frames[0])
	for _, f := range frames {
		value := read(f)
		switch {
		case peak == nil && value < base+minHeight:
			base = min(base, value)
		case peak == nil || value > read(peak):
			peak = f
		case read(peak)-value > max(minHeight/2, min(minHeight*2, (read(peak)-base)*separationLevel)):
			peaks = append(peaks, peak)
			peak, base = nil, value
		}
	}
	if peak != nil {
		peaks = append(peaks, peak)
	}
	return peaks
}

// measurePulse returns the pulse around peak. frames holds no other pulse.
func measurePulse(frames window, read signal, peak *frame) pulse {
	p := pulse{peakMs: peak.timeMs, peakValue: read(peak)}
	before, after := frames.slice(frames.startMs(), p.peakMs), frames.slice(p.peakMs, frames.endMs())
	isBelow := func(base, level float64) func(*frame) bool {
		return func(f *frame) bool { return read(f) < base+level*(p.peakValue-base) }
	}

	lowestValue := before.min(read)
	isWithdrawn, isOffPlateau := isBelow(lowestValue, separationLevel), isBelow(lowestValue, plateauLevel)
	rise := before.slice(cmp.Or(before.findLast(isOffPlateau), peak).timeMs-maxRiseMs, p.peakMs)
	fall := after.slice(p.peakMs, cmp.Or(after.findFirst(isWithdrawn), after.last()).timeMs+maxFallMs)
	p.height = p.peakValue - rise.min(read)

	// The base is where the limb rests, before or after the pulse. Its lowest point can be a wind-up.
	base := rise.min(read)
	isAtRest := isBelow(base, separationLevel)
	if restBefore := rise.filter(isAtRest); len(restBefore) > 0 {
		base = window(restBefore).median(read)
	}
	if restAfter := fall.filter(isAtRest); len(restAfter) > 0 {
		base = max(base, window(restAfter).quantile(restQuantile, read))
	}
	end := fall.findFirst(isBelow(base, restLevel))
	p.hasReturned = end != nil
	p.startMs = cmp.Or(rise.findLast(isBelow(base, restLevel)), peak).timeMs
	p.endMs = cmp.Or(end, fall.last()).timeMs

	movement := frames.slice(p.startMs, p.endMs)
	isOnPlateau := func(f *frame) bool { return !isBelow(base, plateauLevel)(f) }
	p.plateauStartMs = cmp.Or(movement.findFirst(isOnPlateau), peak).timeMs
	p.arrivalMs = cmp.Or(movement.findFirst(func(f *frame) bool { return !isBelow(base, arrivalLevel)(f) }), peak).timeMs
	p.plateauEndMs = cmp.Or(movement.findLast(isOnPlateau), peak).timeMs
	return p
}

// mergePulses returns one pulse that spans two consecutive ones.
func mergePulses(first, second pulse) pulse {
	merged := first
	if second.peakValue > first.peakValue {
		merged = second
	}
	if min(first.peakValue, second.peakValue) >= plateauLevel*merged.peakValue {
		merged.plateauStartMs, merged.plateauEndMs = first.plateauStartMs, second.plateauEndMs
	}
	merged.startMs, merged.endMs, merged.hasReturned = first.startMs, second.endMs, second.hasReturned
	return merged
}
