package pose

import (
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"gonum.org/v1/gonum/spatial/r2"
)

// buildHeatmap returns a heatmap that is empty except for the given columns of its middle row.
func buildHeatmap(logitByColumn map[int]float32) heatmap {
	logits := slices.Repeat(heatmap{-30}, heatmapSize*heatmapSize)
	for column, logit := range logitByColumn {
		logits[heatmapSize/2*heatmapSize+column] = logit
	}
	return logits
}

func TestRefinePoint(t *testing.T) {
	regressed := r2.Vec{X: 0.6, Y: 0.5}
	for name, testCase := range map[string]struct {
		logitByColumn map[int]float32
		expectedX     float64
	}{
		"moves to a distant peak":               {map[int]float32{16: 1}, 0.25},
		"takes the centroid of adjacent cells":  {map[int]float32{31: 1, 33: 1}, 0.5},
		"picks the nearer of two similar peaks": {map[int]float32{16: 1.2, 48: 1}, 0.75},
		"ignores a weak peak":                   {map[int]float32{16: -2}, 0.6},
	} {
		t.Run(name, func(t *testing.T) {
			point, _ := buildHeatmap(testCase.logitByColumn).refinePoint(regressed)

			assert.InDelta(t, testCase.expectedX, point.X, tolerance)
			assert.InDelta(t, 0.5, point.Y, tolerance)
		})
	}
}
