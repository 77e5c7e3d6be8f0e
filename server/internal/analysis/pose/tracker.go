package pose

import (
	"errors"
	"slices"

	"golang.org/x/sync/errgroup"

	"mongkon/server/internal/analysis/video"
)

const (
	// sampleStride is the number of frames from one sample to the next.
	sampleStride = 3
	// historyLength is the number of recent frames through which a newly detected person is followed backwards.
	historyLength = 10*sampleStride + 1
	// maxParallelEstimateCount bounds the memory of the estimates that run beside the tracker.
	maxParallelEstimateCount = 2
	// facingSmoothing is the weight of the newest sample in sample.facing. A head that turns in a kick does not flip it.
	facingSmoothing = 0.15
)

// bodyFinder is the pair of models that the tracker runs.
type bodyFinder interface {
	detectPeople(frame video.Frame, area region) ([]detection, error)
	estimateBody(frame video.Frame, area region) (estimate body, isFound bool, err error)
}

// tracker follows people from sample to sample. Only that chain is sequential: the frames between two samples depend on
// nothing but those samples, so they are estimated in parallel and the result does not depend on scheduling.
type tracker struct {
	finder bodyFinder
	// history holds the recent frames. The last one is the current frame.
	history []video.Frame
	// tracklets holds every tracklet so far, and active those that reach the current sample.
	tracklets, active []*tracklet
	searchCount       int
	nextSearchTimeMs  int
	parallelEstimates errgroup.Group
}

func trackFrames(finder bodyFinder, frames <-chan video.Frame) ([]*tracklet, error) {
	t := tracker{finder: finder}
	t.parallelEstimates.SetLimit(maxParallelEstimateCount)
	err := errors.Join(t.consumeFrames(frames), t.parallelEstimates.Wait())
	return t.tracklets, err
}

func (t *tracker) consumeFrames(frames <-chan video.Frame) error {
	frameIndex := -1
	for frame := range frames {
		frameIndex++
		if len(t.history) == historyLength {
			t.history = slices.Delete(t.history, 0, 1)
		}
		t.history = append(t.history, frame)
		if frameIndex%sampleStride != 0 {
			continue
		}
		if err := t.extendTracklets(frame); err != nil {
			return err
		}
		if err := t.searchForPeople(frame); err != nil {
			return err
		}
	}
	if hasTrailingFrames := frameIndex%sampleStride > 0; hasTrailingFrames {
		return t.extendTracklets(t.history[len(t.history)-1])
	}
	return nil
}

// extendTracklets follows each active tracklet into frame, and ends those that lose their person.
func (t *tracker) extendTracklets(frame video.Frame) error {
	nextSamples := map[*tracklet]sample{}
	for _, current := range t.active {
		next, isFound, err := t.followPerson(current.getLastSample(), frame)
		if err != nil {
			return err
		}
		if isFound {
			nextSamples[current] = next
		}
	}
	t.active = slices.DeleteFunc(t.active, func(current *tracklet) bool {
		next, isFound := nextSamples[current]
		if !isFound || hasNearerClaimant(current, nextSamples) {
			delete(nextSamples, current)
			t.nextSearchTimeMs = frame.TimeMs
			return true
		}
		t.appendSample(current, next)
		return false
	})
	return nil
}

// hasNearerClaimant settles two tracklets that converge on one body, as when someone walks behind the trainee:
// the body belongs to the tracklet whose median position is nearer.
func hasNearerClaimant(current *tracklet, nextSamples map[*tracklet]sample) bool {
	next := nextSamples[current]
	measureOffset := func(t *tracklet) float64 { return measureDistance(t.calculateMedianPosition(), next.area.centre) }
	for other, otherNext := range nextSamples {
		if other != current && isSamePerson(next.body, otherNext.body) && measureOffset(other) <= measureOffset(current) {
			return true
		}
	}
	return false
}

// followPerson finds the person of neighbour in frame, which may be earlier or later.
// The model is not symmetric, so it is always shown a person who faces right; a mirrored clip then gives a mirrored track.
func (t *tracker) followPerson(neighbour sample, frame video.Frame) (next sample, isFound bool, err error) {
	next.body, isFound, err = t.finder.estimateBody(frame, neighbour.area)
	next.facing = (1-facingSmoothing)*neighbour.facing + facingSmoothing*next.measureFacing()
	next.area.isMirrored = next.facing < 0
	return next, isFound, err
}

// appendSample adds next, and the frames before it, to target. Those frames are interpolated while the person moves
// slowly. They are estimated during fast movement and for one sample after it, because a strike that peaks between two
// samples leaves the limb at the same point in both.
func (t *tracker) appendSample(target *tracklet, next sample) {
	sampleCount := len(target.samples)
	previous := target.getLastSample().body
	isFast := isMovingFast(previous, next.body) || sampleCount > 1 && isMovingFast(target.samples[sampleCount-2].body, previous)

	frames := slices.DeleteFunc(slices.Clone(t.history), func(frame video.Frame) bool {
		return frame.TimeMs <= previous.timeMs || frame.TimeMs >= next.timeMs
	})
	next.intermediates = make([]body, len(frames))
	for index, frame := range frames {
		next.intermediates[index] = interpolateBody(previous, next.body, frame.TimeMs)
		if isFast {
			t.scheduleEstimate(frame, &next.intermediates[index])
		}
	}
	target.samples = append(target.samples, next)
}

// scheduleEstimate replaces interpolated with the model's estimate for frame, by the time parallelEstimates is done.
func (t *tracker) scheduleEstimate(frame video.Frame, interpolated *body) {
	t.parallelEstimates.Go(func() error {
		estimate, isFound, err := t.finder.estimateBody(frame, interpolated.area)
		if isFound && isSamePerson(estimate, *interpolated) {
			*interpolated = estimate
		}
		return err
	})
}
