package motion

import (
	"math"
	"slices"

	"gonum.org/v1/gonum/spatial/r2"
)

const (
	// minHandVisibility applies to an arm that is not striking. Behind the torso, the model invents one and gives it
	// a visibility of up to about 0.6.
	minHandVisibility = 0.65
	// minLimbVisibility applies to the other joints. A far leg or an outstretched far arm reads low but is in place.
	minLimbVisibility = 0.15
	// visibilityRadiusMs is how far from its phase a joint's visibility is judged.
	visibilityRadiusMs = 200

	// minLegRiseMs is less than any leg takes to rise. In a shorter rise, the model missed the load.
	minLegRiseMs    = 50
	followThroughMs = 250
	// The landing phase lies between these times after the limb is back.
	landingStartMs, landingEndMs = 100, 500
	// maxResetMs is the time after the peak that a trainee has to get back to the stance.
	maxResetMs = 2000
	// A reset that the clip cuts to less than minResetMs counts only if the feet are already within
	// maxReturnedError (L) of the stance.
	minResetMs       = 600
	maxReturnedError = 0.3
)

// Reading is the value of a Measurement in one repetition.
type Reading struct {
	Value float64
	// TimeMs is the time of the frame that shows the value, and LandmarkIndex the joint to look at in it.
	TimeMs        int
	LandmarkIndex int
	// ActionStartMs and ActionEndMs bound the measured action, which in a combination is part of the repetition.
	ActionStartMs, ActionEndMs int

	sample sample
	target targetShape
}

// Measure returns the reading of a valid measurement. isVisible is false when the clip does not show it.
func (repetition Repetition) Measure(measurement Measurement) (reading Reading, isVisible bool) {
	e := repetition.actions[measurement.ActionIndex]
	definition := metricDefinitions[measurement.Metric]
	if definition.measureInterval != nil {
		return e.measureDuration(definition)
	}

	frames, isShown := e.selectPhaseFrames(measurement.Phase)
	side := e.selectLimb(measurement.Limb, frames)
	if measurement.Phase == PhasePeak {
		frames = e.selectVisiblePeakFrames(definition.joint, side)
	} else {
		frames = e.selectVisibleFrames(frames, definition.joint, side)
	}
	if !isShown || len(frames) == 0 {
		return Reading{}, false
	}

	read := definition.buildSignal(e, side)
	f := selectFrame(frames, read, measurement)
	return Reading{
		Value:         read(f),
		TimeMs:        f.timeMs,
		LandmarkIndex: f.trackIndex(definition.joint, side),
		ActionStartMs: e.startMs,
		ActionEndMs:   e.endMs,
		sample:        sample{event: e, frame: f, side: side, position: f.point(definition.joint, side), value: read(f)},
		target:        definition.target,
	}, true
}

// BuildTargetPolygon returns the region in which the joint would read from minValue to maxValue, as [x, y] fractions
// of the image with 4 decimals. It is empty for a duration.
func (reading Reading) BuildTargetPolygon(minValue, maxValue float64) [][2]float64 {
	var points []r2.Vec
	if reading.target != nil {
		points = reading.target(reading.sample, minValue, maxValue)
	}
	polygon := make([][2]float64, len(points))
	for index, point := range points {
		imagePoint := reading.sample.event.convertToImage(point)
		polygon[index] = [2]float64{math.Round(imagePoint.X*1e4) / 1e4, math.Round(imagePoint.Y*1e4) / 1e4}
	}
	return polygon
}

// measureDuration points at the acting hand or foot, halfway through the interval.
func (e event) measureDuration(definition metricDefinition) (Reading, bool) {
	startMs, endMs, isKnown := definition.measureInterval(e)
	actingJoint := map[bodyPart]joint{noPart: shoulder, torso: shoulder, arm: wrist, leg: ankle}[e.part]
	f := e.preferPlausible(e.frames.slice((startMs+endMs)/2, endMs))[0]
	return Reading{
		Value:         float64(endMs - startMs),
		TimeMs:        f.timeMs,
		LandmarkIndex: f.trackIndex(actingJoint, e.actingSide),
		ActionStartMs: e.startMs,
		ActionEndMs:   e.endMs,
	}, isKnown
}

// selectPhaseFrames returns the frames of a phase. isShown is false when the track does not show it.
func (e event) selectPhaseFrames(phase Phase) (frames window, isShown bool) {
	switch phase {
	case PhaseSetup:
		return e.setup, true
	case PhaseLoad:
		return e.frames.slice(e.startMs-punchStepMs, e.peakMs), e.part != leg || e.plateauStartMs-e.startMs >= minLegRiseMs
	case PhaseFollowThrough:
		return e.frames.slice(e.peakMs, e.peakMs+followThroughMs), true
	case PhaseHold:
		return e.plateauFrames(), true
	case PhaseLanding:
		frames = e.frames.slice(min(e.endMs+landingStartMs, e.nextStartMs), min(e.endMs+landingEndMs, e.nextStartMs))
		return frames, e.frames.endMs() >= e.endMs+landingStartMs
	case PhaseReset:
		frames = e.frames.slice(e.endMs, min(max(e.peakMs+maxResetMs, e.endMs+minResetMs), e.nextStartMs))
		return frames, e.frames.endMs() >= e.endMs+minResetMs || e.hasReturned && e.endsInStance()
	default:
		return e.peakFrames(), true
	}
}

func (e event) endsInStance() bool {
	return buildStanceReturnError(e, e.actingSide)(e.frames.last()) <= maxReturnedError
}

func (e event) selectLimb(limb Limb, frames window) bodySide {
	switch limb {
	case LimbGuard, LimbSupport:
		return e.actingSide.opposite()
	case LimbNear:
		return e.selectNearSide()
	case LimbHigher:
		return selectSide(frames, (*frame).wristDrop).opposite()
	default:
		return e.actingSide
	}
}

// selectVisibleFrames returns those of frames that show the joint, the plausible ones if any. It may return none.
func (e event) selectVisibleFrames(frames window, j joint, side bodySide) []*frame {
	readVisibility := func(f *frame) float64 { return f.visibility(j, side) }
	minVisibility := minLimbVisibility
	if isStriking := e.part == arm && side == e.actingSide; (j == wrist || j == elbow) && !isStriking {
		minVisibility = minHandVisibility
		// A far hand is invented for some frames before its visibility falls, so it must be visible for longer.
		surroundings := e.frames.slice(frames.startMs(), frames.endMs()+visibilityRadiusMs)
		if side != e.selectNearSide() && surroundings.quantile(0.25, readVisibility) < minVisibility {
			return nil
		}
	}
	// In an oblique view, a foot that pivots can end up pointing further forward in the image than it started.
	if j == toe && e.allFrames().median((*frame).headYaw) > maxHeadYaw {
		return nil
	}
	return e.preferPlausible(frames.filter(func(f *frame) bool {
		return readVisibility(f) >= minVisibility && e.isInImage(f.point(j, side))
	}))
}

// preferPlausible returns the plausible ones of frames, or all of them when there is none.
func (e event) preferPlausible(frames []*frame) []*frame {
	if plausibleFrames := slices.DeleteFunc(slices.Clone(frames), e.isImplausible); len(plausibleFrames) > 0 {
		return plausibleFrames
	}
	return frames
}

// selectVisiblePeakFrames returns the frames nearest to the peak that show the joint. It may return none.
func (e event) selectVisiblePeakFrames(j joint, side bodySide) []*frame {
	// The acting limb is only at its peak on the plateau. The rest of the body changes more slowly.
	candidates := e.movementFrames()
	if side == e.actingSide && j != shoulder {
		candidates = e.frames.slice(min(e.plateauStartMs, e.peakMs), max(e.plateauEndMs, e.peakMs))
	}
	frames := e.selectVisibleFrames(candidates.sliceAround(e.peakMs, visibilityRadiusMs), j, side)
	readDistance := signal(func(f *frame) float64 { return math.Abs(float64(f.timeMs - e.peakMs)) })
	slices.SortStableFunc(frames, readDistance.compareFrames)
	return frames[:min(len(frames), len(e.peakFrames()))]
}

func (e event) selectNearSide() bodySide {
	return selectSide(e.allFrames(), (*frame).armVisibility)
}

func selectFrame(frames window, read signal, measurement Measurement) *frame {
	isStraightening := measurement.Metric == MetricElbowAngle || measurement.Metric == MetricKneeAngle
	switch measurement.Statistic {
	case StatisticMax:
		if isStraightening {
			// A fast strike is at full length for one frame, which the median filter removes.
			for _, f := range frames {
				frames = append(frames, f.unfiltered)
			}
		}
		return frames.findMax(read)
	case StatisticMin:
		return frames.findMin(read)
	default:
		return frames.findMedian(read)
	}
}
