package pose

import (
	"math"

	"gonum.org/v1/gonum/spatial/r2"
)

const (
	heatmapSize          = 64
	centroidRadius       = 3
	minHeatmapConfidence = 0.3
	// distancePenalty is subtracted from a cell's logit, times its squared distance from the regressed point in
	// fractions of the region. Of two similar peaks, such as the wrists of two people, it picks the nearer.
	distancePenalty = 8
)

// heatmap holds one landmark's logits over the region, row by row.
type heatmap []float32

// refinePoint returns the centroid of the heatmap's peak and the peak's probability, or the regressed point when the
// peak is weak. Points are in fractions of the region. The whole heatmap is searched: when the regression loses a fast
// limb, the heatmap usually still has it.
func (h heatmap) refinePoint(regressed r2.Vec) (point r2.Vec, confidence float64) {
	peakColumn, peakRow := h.findPeak(regressed)
	confidence = applySigmoid(h[peakRow*heatmapSize+peakColumn])
	if confidence < minHeatmapConfidence {
		return regressed, confidence
	}
	var weightedSum r2.Vec
	var weightSum float64
	for row := max(0, peakRow-centroidRadius); row <= min(heatmapSize-1, peakRow+centroidRadius); row++ {
		for column := max(0, peakColumn-centroidRadius); column <= min(heatmapSize-1, peakColumn+centroidRadius); column++ {
			weight := applySigmoid(h[row*heatmapSize+column])
			weightedSum = r2.Add(weightedSum, r2.Scale(weight, r2.Vec{X: float64(column), Y: float64(row)}))
			weightSum += weight
		}
	}
	return r2.Scale(1/(weightSum*heatmapSize), weightedSum), confidence
}

func (h heatmap) findPeak(regressed r2.Vec) (peakColumn, peakRow int) {
	peakScore := math.Inf(-1)
	for index, logit := range h[:heatmapSize*heatmapSize] {
		if float64(logit) <= peakScore {
			continue
		}
		column, row := index%heatmapSize, index/heatmapSize
		cell := r2.Vec{X: float64(column) / heatmapSize, Y: float64(row) / heatmapSize}
		if score := float64(logit) - distancePenalty*r2.Norm2(r2.Sub(cell, regressed)); score > peakScore {
			peakScore, peakColumn, peakRow = score, column, row
		}
	}
	return peakColumn, peakRow
}
