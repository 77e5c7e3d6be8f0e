package motion

import (
	"cmp"

	"gonum.org/v1/gonum/spatial/r2"

	"mongkon/server/internal/analysis/posetrack"
)

const (
	// maxGapMs is the longest gap between frames that is interpolated. A longer one could hide a whole strike.
	maxGapMs = 500
	// interpolationStepMs is the spacing of interpolated frames, so that sparse parts weigh as much as dense ones.
	interpolationStepMs = 33
	// scaleWindowMs is long enough to outlast a kick and short enough to follow a walk towards the phone.
	scaleWindowMs = 3000
	// scaleStepMs is how often T and L are measured again.
	scaleStepMs = 200
	// minUnitPixels keeps T and L positive when the landmarks coincide.
	minUnitPixels = 1
)

// sequence is an unbroken part of a track, seen with the target on one side of the image.
type sequence struct {
	frames                  window
	imageWidth, imageHeight float64
	// direction is 1 with the target on the right of the image and -1 with it on the left.
	direction float64
}

// buildSequences returns each unbroken part of track twice, once for each direction: people turn round within a
// clip, so the direction belongs to a repetition.
func buildSequences(track posetrack.Track) []*sequence {
	var sequences []*sequence
	firstIndex := 0
	for index, trackFrame := range track.Frames {
		if index+1 == len(track.Frames) || track.Frames[index+1].TimeMs-trackFrame.TimeMs > maxGapMs {
			part := posetrack.Track{Width: track.Width, Height: track.Height, Frames: track.Frames[firstIndex : index+1]}
			s := newSequence(part)
			sequences = append(sequences, s, s.mirror())
			firstIndex = index + 1
		}
	}
	return sequences
}

func newSequence(track posetrack.Track) *sequence {
	return &sequence{
		frames:      interpolateGaps(filterFrames(convertFrames(track))),
		imageWidth:  float64(track.Width),
		imageHeight: float64(track.Height),
		direction:   1,
	}
}

func (s *sequence) mirror() *sequence {
	mirrored := &sequence{imageWidth: s.imageWidth, imageHeight: s.imageHeight, direction: -s.direction}
	for _, f := range s.frames {
		mirroredFrame := mirrorFrame(*f)
		mirroredFrame.unfiltered = mirrorFrame(*f.unfiltered)
		mirrored.frames = append(mirrored.frames, mirroredFrame)
	}
	return mirrored
}

func mirrorFrame(f frame) *frame {
	for index := range f.points {
		f.points[index].X *= -1
	}
	return &f
}

// convertFrames returns the frames of track in pixels, with their units and repaired labels.
func convertFrames(track posetrack.Track) window {
	frames := make(window, len(track.Frames))
	for frameIndex, trackFrame := range track.Frames {
		f := &frame{timeMs: trackFrame.TimeMs}
		for index, landmark := range trackFrame.Landmarks {
			f.points[index] = r2.Vec{X: landmark.X * float64(track.Width), Y: -landmark.Y * float64(track.Height)}
			f.visibilities[index] = landmark.Visibility
		}
		frames[frameIndex] = f
	}
	assignUnits(frames)
	repairSwaps(frames)
	return frames
}

// convertToImage returns point in fractions of the image, as in the track.
func (s *sequence) convertToImage(point r2.Vec) r2.Vec {
	return r2.Vec{X: point.X * s.direction / s.imageWidth, Y: -point.Y / s.imageHeight}
}

func assignUnits(frames window) {
	var measured *frame
	for _, f := range frames {
		if measured == nil || f.timeMs-measured.timeMs >= scaleStepMs {
			neighbours := frames.sliceAround(f.timeMs, scaleWindowMs/2)
			measured = f
			measured.torsoLength = max(neighbours.median((*frame).measureTorso), minUnitPixels)
			measured.legLength = max(neighbours.median((*frame).measureLongerLeg), minUnitPixels)
		}
		f.torsoLength, f.legLength = measured.torsoLength, measured.legLength
	}
}

func interpolateGaps(frames window) window {
	filled := window{frames[0]}
	for index, next := range frames[1:] {
		previous := frames[index]
		stepCount := (next.timeMs - previous.timeMs) / interpolationStepMs
		for step := 1; step < stepCount; step++ {
			fraction := float64(step) / float64(stepCount)
			f := interpolateFrame(previous, next, fraction)
			f.unfiltered = interpolateFrame(previous.unfiltered, next.unfiltered, fraction)
			filled = append(filled, f)
		}
		filled = append(filled, next)
	}
	return filled
}

func interpolateFrame(previous, next *frame, fraction float64) *frame {
	f := *previous
	f.timeMs += int(fraction * float64(next.timeMs-previous.timeMs))
	for index, point := range previous.points {
		f.points[index] = r2.Add(point, r2.Scale(fraction, r2.Sub(next.points[index], point)))
		f.visibilities[index] = min(previous.visibilities[index], next.visibilities[index])
	}
	return &f
}

// filterFrames removes one-frame outliers with a 3-frame median of each coordinate.
func filterFrames(frames window) window {
	filtered := make(window, len(frames))
	for frameIndex, current := range frames {
		previous, next := frames[max(frameIndex-1, 0)], frames[min(frameIndex+1, len(frames)-1)]
		f := *current
		f.unfiltered = current
		for index, point := range current.points {
			f.points[index] = r2.Vec{
				X: selectMiddle(previous.points[index].X, point.X, next.points[index].X),
				Y: selectMiddle(previous.points[index].Y, point.Y, next.points[index].Y),
			}
		}
		filtered[frameIndex] = &f
	}
	return filtered
}

func selectMiddle[Value cmp.Ordered](a, b, c Value) Value {
	return max(min(a, b), min(max(a, b), c))
}
