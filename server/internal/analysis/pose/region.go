package pose

import (
	"math"

	"gonum.org/v1/gonum/spatial/r2"

	"mongkon/server/internal/analysis/video"
)

// regionScale is a region's side in body radii: the circle around the body, with the 25% margin of the training data.
const regionScale = 2.5

// region is the square of a frame that a model sees.
type region struct {
	centre r2.Vec
	// down runs from the square's top edge to its bottom edge.
	down r2.Vec
	// isMirrored reverses the square's horizontal axis.
	isMirrored bool
}

// newBodyRegion returns the region around hipCentre that has scalePoint, a point above the head, straight up.
func newBodyRegion(hipCentre, scalePoint r2.Vec) region {
	return region{centre: hipCentre, down: r2.Scale(regionScale, r2.Sub(hipCentre, scalePoint))}
}

// newSearchRegion returns a square of the frame's height. The detector misses a whole body in a letterboxed landscape
// frame, so successive values of searchIndex cover the centre, the left and the right, each also mirrored.
func newSearchRegion(frame video.Frame, searchIndex int) region {
	frameWidth := float64(frame.Width) / float64(frame.Height)
	margin := max(0, frameWidth-1) / 2
	offsets := []float64{0, -margin, margin}
	return region{
		centre:     r2.Vec{X: frameWidth/2 + offsets[searchIndex%len(offsets)], Y: 0.5},
		down:       r2.Vec{Y: 1},
		isMirrored: searchIndex%2 == 1,
	}
}

func (area region) calculateSide() float64 {
	return r2.Norm(area.down)
}

// projectPoint converts fractions of the region, from its top left corner, to a point of the frame.
func (area region) projectPoint(x, y float64) r2.Vec {
	if area.isMirrored {
		x = 1 - x
	}
	right := r2.Vec{X: area.down.Y, Y: -area.down.X}
	return r2.Add(area.centre, r2.Add(r2.Scale(x-0.5, right), r2.Scale(y-0.5, area.down)))
}

func measureDistance(a, b r2.Vec) float64 {
	return r2.Norm(r2.Sub(a, b))
}

func applySigmoid(logit float32) float64 {
	return 1 / (1 + math.Exp(-float64(logit)))
}
