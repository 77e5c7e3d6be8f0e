package pose

import (
	"slices"

	"mongkon/server/internal/analysis/posetrack"
	"mongkon/server/internal/analysis/video"
)

const (
	// searchIntervalMs is the time between detector runs while somebody is tracked. Otherwise it runs on every sample.
	searchIntervalMs = 500
	maxActiveCount   = 3
)

// searchForPeople starts a tracklet for each untracked person whom the detector finds in frame.
func (t *tracker) searchForPeople(frame video.Frame) error {
	if len(t.active) > 0 && frame.TimeMs < t.nextSearchTimeMs {
		return nil
	}
	detections, err := t.finder.detectPeople(frame, newSearchRegion(frame, t.searchCount))
	if err != nil {
		return err
	}
	t.searchCount++
	t.nextSearchTimeMs = frame.TimeMs + searchIntervalMs

	for _, candidate := range detections {
		if len(t.active) == maxActiveCount || t.isFaceTracked(candidate) || t.isInBackground(candidate.bodyArea) {
			continue
		}
		if err := t.addDetection(candidate, frame); err != nil {
			return err
		}
	}
	return nil
}

func (t *tracker) addDetection(candidate detection, frame video.Frame) error {
	seed, isFound, err := t.confirmDetection(candidate, frame)
	if !isFound || t.isInBackground(seed.area) {
		return err
	}
	owner, sampleIndex := t.findOwner(seed)
	if owner == nil {
		return t.startTracklet(seed)
	}
	// A wrong fit sustains itself through its region, so a better fit to the same person replaces it.
	if tracked := &owner.samples[sampleIndex]; seed.confidence > tracked.confidence {
		tracked.body = seed.body
	}
	return nil
}

func (t *tracker) isFaceTracked(candidate detection) bool {
	return slices.ContainsFunc(t.active, func(current *tracklet) bool {
		return measureDistance(current.getLastSample().points[posetrack.Nose], candidate.faceCentre) < candidate.faceWidth/2
	})
}

func (t *tracker) isInBackground(area region) bool {
	return slices.ContainsFunc(t.active, func(current *tracklet) bool {
		return measureBodyHeight(area) < minForegroundRatio*measureBodyHeight(current.getLastSample().area)
	})
}

// confirmDetection runs the landmark model twice: the first run corrects the detector's region and gives the facing.
func (t *tracker) confirmDetection(candidate detection, frame video.Frame) (seed sample, isFound bool, err error) {
	seed, isFound, err = t.followPerson(sample{body: body{area: candidate.bodyArea}}, frame)
	if !isFound {
		return sample{}, false, err
	}
	return t.followPerson(seed, frame)
}

// findOwner returns the tracklet, and the index in it, that already holds the body of s. owner is nil when none does.
func (t *tracker) findOwner(s sample) (owner *tracklet, sampleIndex int) {
	for _, candidate := range t.tracklets {
		index, isFound := candidate.findSampleIndex(s.timeMs)
		if isFound && isSamePerson(candidate.samples[index].body, s.body) {
			return candidate, index
		}
	}
	return nil, 0
}

// startTracklet adds an active tracklet that ends at seed. It starts as early as the history allows, so the frames
// in which the detector missed the person, or did not run, are not lost.
func (t *tracker) startTracklet(seed sample) error {
	samples, err := t.followBackwards(seed)
	if err != nil {
		return err
	}
	started := &tracklet{samples: []sample{samples[0]}}
	for _, next := range samples[1:] {
		t.appendSample(started, next)
	}
	if owner, index := t.findOwner(samples[0]); owner != nil {
		// Two people part here, and owner may have left with the wrong one. linkTracklets decides who continues it.
		started.samples = started.samples[1:]
		t.splitTracklet(owner, index+1)
	}
	t.tracklets = append(t.tracklets, started)
	t.active = append(t.active, started)
	return nil
}

// followBackwards returns, in time order, the samples of the history that lead to seed.
// It stops at the first body that another tracklet holds, and includes it.
func (t *tracker) followBackwards(seed sample) ([]sample, error) {
	samples := []sample{seed}
	for index := len(t.history) - 1 - sampleStride; index >= 0; index -= sampleStride {
		earlier, isFound, err := t.followPerson(samples[0], t.history[index])
		if !isFound {
			return samples, err
		}
		samples = slices.Insert(samples, 0, earlier)
		if owner, _ := t.findOwner(earlier); owner != nil {
			break
		}
	}
	return samples, nil
}

// splitTracklet moves the samples before sampleIndex to an ended tracklet of their own.
func (t *tracker) splitTracklet(target *tracklet, sampleIndex int) {
	if sampleIndex < len(target.samples) {
		t.tracklets = append(t.tracklets, &tracklet{samples: slices.Clone(target.samples[:sampleIndex])})
		target.samples = target.samples[sampleIndex:]
	}
}
