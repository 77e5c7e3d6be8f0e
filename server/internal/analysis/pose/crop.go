package pose

import (
	"gonum.org/v1/gonum/spatial/r2"

	"mongkon/server/internal/analysis/video"
)

// cropRegion resamples area into three planes (red, green, blue) of size × size values from blackValue to 1.
// Whatever lies outside the frame is black. Only the sampled pixels are converted to RGB, not the whole frame.
func cropRegion(frame video.Frame, area region, size int, blackValue float32) []float32 {
	planeSize := size * size
	planes := make([]float32, 3*planeSize)
	valueScale := (1 - blackValue) / 255

	projectToPixels := func(column, row int) r2.Vec {
		point := area.projectPoint((float64(column)+0.5)/float64(size), (float64(row)+0.5)/float64(size))
		return r2.Sub(r2.Scale(float64(frame.Height), point), r2.Vec{X: 0.5, Y: 0.5})
	}
	columnStep := r2.Sub(projectToPixels(1, 0), projectToPixels(0, 0))
	maxX, maxY := float64(frame.Width-1), float64(frame.Height-1)

	for row := range size {
		point := projectToPixels(0, row)
		for index := row * size; index < (row+1)*size; index++ {
			var red, green, blue int
			if point.X >= 0 && point.X < maxX && point.Y >= 0 && point.Y < maxY {
				red, green, blue = samplePixel(&frame, point)
			}
			planes[index] = blackValue + valueScale*float32(red)
			planes[planeSize+index] = blackValue + valueScale*float32(green)
			planes[2*planeSize+index] = blackValue + valueScale*float32(blue)
			point = r2.Add(point, columnStep)
		}
	}
	return planes
}

// samplePixel returns the colour at point, from 0 to 255, with bilinear luma and the nearest chroma.
// It applies the BT.709 matrix to every clip: the other matrices only shift hues slightly.
func samplePixel(frame *video.Frame, point r2.Vec) (red, green, blue int) {
	left, top := int(point.X), int(point.Y)
	weightX, weightY := point.X-float64(left), point.Y-float64(top)
	upperIndex, lowerIndex := top*frame.Width+left, (top+1)*frame.Width+left
	upperLuma := (1-weightX)*float64(frame.Y[upperIndex]) + weightX*float64(frame.Y[upperIndex+1])
	lowerLuma := (1-weightX)*float64(frame.Y[lowerIndex]) + weightX*float64(frame.Y[lowerIndex+1])
	luma := 1.164 * ((1-weightY)*upperLuma + weightY*lowerLuma - 16)

	chromaIndex := (top/2)*(frame.Width/2) + left/2
	cb, cr := float64(frame.Cb[chromaIndex])-128, float64(frame.Cr[chromaIndex])-128
	return clampChannel(luma + 1.793*cr), clampChannel(luma - 0.213*cb - 0.533*cr), clampChannel(luma + 2.112*cb)
}

func clampChannel(value float64) int {
	return min(max(int(value+0.5), 0), 255)
}
