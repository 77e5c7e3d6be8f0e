package pose

import (
	"cmp"
	"slices"

	"gonum.org/v1/gonum/spatial/r2"

	"mongkon/server/internal/analysis/posetrack"
)

const (
	// minForegroundRatio is the height, relative to the main person's, below which someone is in the background.
	minForegroundRatio = 0.6
	// Two tracklets can be one person when their median positions are within maxLinkDistance body heights
	// and the ratio of their heights is at least minLinkHeightRatio.
	maxLinkDistance    = 1.0
	minLinkHeightRatio = 0.7
)

// sample is a body in a frame that the tracker follows people through.
type sample struct {
	body
	// facing is the moving average of measureFacing.
	facing float64
	// intermediates holds the bodies in the frames between the previous sample and this one.
	intermediates []body
}

// tracklet is a run of samples of one person, in time order.
type tracklet struct {
	samples []sample
}

func (t *tracklet) getLastSample() sample {
	return t.samples[len(t.samples)-1]
}

func (t *tracklet) findSampleIndex(timeMs int) (index int, isFound bool) {
	return slices.BinarySearchFunc(t.samples, timeMs, func(s sample, timeMs int) int { return s.timeMs - timeMs })
}

func (t *tracklet) calculateMedian(measure func(region) float64) float64 {
	values := make([]float64, len(t.samples))
	for index := range t.samples {
		values[index] = measure(t.samples[index].area)
	}
	slices.Sort(values)
	return values[len(values)/2]
}

func (t *tracklet) calculateMedianPosition() r2.Vec {
	return r2.Vec{
		X: t.calculateMedian(func(area region) float64 { return area.centre.X }),
		Y: t.calculateMedian(func(area region) float64 { return area.centre.Y }),
	}
}

func (t *tracklet) calculateMedianHeight() float64 {
	return t.calculateMedian(measureBodyHeight)
}

// calculateProminence grows with the person's area in the picture and their time in it.
func (t *tracklet) calculateProminence() float64 {
	height := t.calculateMedianHeight()
	return height * height * float64(len(t.samples))
}

// measureBodyHeight is capped at the frame's height, so that someone close to the lens cannot dwarf the trainee.
func measureBodyHeight(area region) float64 {
	return min(1, 2*area.calculateSide()/regionScale)
}

func (t *tracklet) buildTrack(width, height int) posetrack.Track {
	track := posetrack.Track{Width: width, Height: height, Frames: []posetrack.Frame{}}
	aspectRatio := float64(width) / float64(height)
	for _, s := range t.samples {
		for _, estimate := range slices.Concat(s.intermediates, []body{s.body}) {
			frame := posetrack.Frame{TimeMs: estimate.timeMs}
			for index, point := range estimate.points {
				frame.Landmarks[index] = posetrack.Landmark{X: point.X / aspectRatio, Y: point.Y, Visibility: estimate.visibilities[index]}
			}
			track.Frames = append(track.Frames, frame)
		}
	}
	return track
}

// linkTracklets joins the tracklets of each person into one, the most prominent person first. A trainee stays near one
// spot, so each person takes the nearest tracklets that do not overlap their own in time.
func linkTracklets(tracklets []*tracklet) []*tracklet {
	var people []*tracklet
	for remaining := slices.Clone(tracklets); len(remaining) > 0; {
		sortByProminence(remaining)
		var person *tracklet
		person, remaining = linkNearestTracklets(remaining[0], remaining[1:])
		people = append(people, person)
	}
	sortByProminence(people)
	return people
}

func linkNearestTracklets(seed *tracklet, candidates []*tracklet) (person *tracklet, unlinked []*tracklet) {
	position, height := seed.calculateMedianPosition(), seed.calculateMedianHeight()
	measureOffset := func(t *tracklet) float64 { return measureDistance(t.calculateMedianPosition(), position) }
	slices.SortStableFunc(candidates, func(a, b *tracklet) int { return cmp.Compare(measureOffset(a), measureOffset(b)) })

	person = &tracklet{samples: slices.Clone(seed.samples)}
	for _, candidate := range candidates {
		candidateHeight := candidate.calculateMedianHeight()
		hasSimilarHeight := min(height, candidateHeight) >= minLinkHeightRatio*max(height, candidateHeight)
		if hasSimilarHeight && measureOffset(candidate) <= maxLinkDistance*height && !haveCommonFrame(person, candidate) {
			person.samples = append(person.samples, candidate.samples...)
			slices.SortFunc(person.samples, func(a, b sample) int { return a.timeMs - b.timeMs })
		} else {
			unlinked = append(unlinked, candidate)
		}
	}
	return person, unlinked
}

func haveCommonFrame(a, b *tracklet) bool {
	return slices.ContainsFunc(b.samples, func(s sample) bool {
		_, isFound := a.findSampleIndex(s.timeMs)
		return isFound
	})
}

func sortByProminence(tracklets []*tracklet) {
	slices.SortStableFunc(tracklets, func(a, b *tracklet) int {
		return cmp.Compare(b.calculateProminence(), a.calculateProminence())
	})
}

// selectForeground drops the people who are much smaller than the first.
func selectForeground(people []*tracklet) []*tracklet {
	return slices.DeleteFunc(people, func(person *tracklet) bool {
		return person.calculateMedianHeight() < minForegroundRatio*people[0].calculateMedianHeight()
	})
}
