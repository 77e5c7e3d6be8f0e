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

// cropRegion samples area bilinearly into three planes (red, green, blue) of size × size values from blackValue to 1.
// Whatever lies outside the frame is black.
func cropRegion(frame video.Frame, area region, size int, blackValue float32) []float32 {
	planes := make([]float32, 3*size*size)
	cellSize := 1 / float64(size)
	projectToPixels := func(x, y float64) r2.Vec { return r2.Scale(float64(frame.Height), area.projectPoint(x, y)) }
	columnStep := r2.Sub(projectToPixels(cellSize, 0), projectToPixels(0, 0))
	maxX, maxY := float64(frame.Width-1), float64(frame.Height-1)
	valueScale := (1 - blackValue) / 255
	rowStride := 3 * frame.Width

	for row := range size {
		// Pixel centres lie at half-integer coordinates.
		rowStart := r2.Sub(projectToPixels(cellSize/2, (float64(row)+0.5)*cellSize), r2.Vec{X: 0.5, Y: 0.5})
		for column := range size {
			index := row*size + column
			x, y := rowStart.X+float64(column)*columnStep.X, rowStart.Y+float64(column)*columnStep.Y
			if isInside := x >= 0 && x < maxX && y >= 0 && y < maxY; !isInside {
				planes[index], planes[size*size+index], planes[2*size*size+index] = blackValue, blackValue, blackValue
				continue
			}
			left, top := int(x), int(y)
			weightX, weightY := float32(x-float64(left)), float32(y-float64(top))
			upper := frame.Pixels[top*rowStride+3*left:][:6]
			lower := frame.Pixels[(top+1)*rowStride+3*left:][:6]
			for channel := range 3 {
				upperValue := float32(upper[channel])*(1-weightX) + float32(upper[channel+3])*weightX
				lowerValue := float32(lower[channel])*(1-weightX) + float32(lower[channel+3])*weightX
				planes[channel*size*size+index] = blackValue + valueScale*(upperValue*(1-weightY)+lowerValue*weightY)
			}
		}
	}
	return planes
}

func measureDistance(a, b r2.Vec) float64 {
	return r2.Norm(r2.Sub(a, b))
}

func applySigmoid(logit float32) float64 {
	return 1 / (1 + math.Exp(-float64(logit)))
}
