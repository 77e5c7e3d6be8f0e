package pose

import (
	"gonum.org/v1/gonum/spatial/r2"

	"mongkon/server/internal/analysis/posetrack"
	"mongkon/server/internal/analysis/video"
)

var landmarkSpecification = networkSpecification{
	fileName:    "pose_landmark_full.tflite",
	inputSize:   landmarkInputSize,
	blackValue:  0,
	outputNames: []string{"Identity", "Identity_1", "Identity_3"}, // landmarks, person probability, heatmap logits
}

const (
	landmarkInputSize = 256
	// valuesPerLandmark counts x, y and z in input pixels, then the visibility and presence logits.
	valuesPerLandmark = 5
	visibilityOffset  = 3

	// The model's two auxiliary landmarks define the region for a later frame.
	hipCentreIndex  = 33
	scalePointIndex = 34

	heatmapSize          = 64
	heatmapWindowRadius  = 3
	minHeatmapConfidence = 0.5

	minPersonProbability = 0.5
)

// estimate is the landmark model's answer for one region of one frame.
type estimate struct {
	posetrack.Frame
	personProbability float64
	// body is the region that fits the landmarks.
	body region
}

func (e estimate) hasPerson() bool {
	return e.personProbability >= minPersonProbability
}

func (e *Estimator) estimateLandmarks(frame video.Frame, area region) (estimate, error) {
	outputs, err := e.landmarker.runInference(frame, area)
	if err != nil {
		return estimate{}, err
	}
	values, heatmaps := outputs[0], outputs[2]
	readPoint := func(index int) r2.Vec {
		x, y := values[index*valuesPerLandmark], values[index*valuesPerLandmark+1]
		heatmap := heatmaps[index*heatmapSize*heatmapSize:]
		return area.projectPoint(refinePoint(float64(x)/landmarkInputSize, float64(y)/landmarkInputSize, heatmap))
	}

	result := estimate{
		Frame:             posetrack.Frame{TimeMs: frame.TimeMs},
		personProbability: float64(outputs[1][0]),
		body:              newBodyRegion(readPoint(hipCentreIndex), readPoint(scalePointIndex)),
	}
	for index := range result.Landmarks {
		point := readPoint(index)
		result.Landmarks[index] = posetrack.Landmark{
			X:          point.X / float64(frame.Width),
			Y:          point.Y / float64(frame.Height),
			Visibility: applySigmoid(values[index*valuesPerLandmark+visibilityOffset]),
		}
	}
	return result, nil
}

// refinePoint moves (x, y), in fractions of the region, to the centroid of the heatmap window around it.
// It leaves the point where it is when no cell of the window reaches minHeatmapConfidence.
func refinePoint(x, y float64, heatmap []float32) (refinedX, refinedY float64) {
	if x < 0 || x >= 1 || y < 0 || y >= 1 {
		return x, y
	}
	centreColumn, centreRow := int(x*heatmapSize), int(y*heatmapSize)
	firstColumn, lastColumn := max(0, centreColumn-heatmapWindowRadius), min(heatmapSize-1, centreColumn+heatmapWindowRadius)
	firstRow, lastRow := max(0, centreRow-heatmapWindowRadius), min(heatmapSize-1, centreRow+heatmapWindowRadius)

	var columnSum, rowSum, weightSum, maxWeight float64
	for row := firstRow; row <= lastRow; row++ {
		for column := firstColumn; column <= lastColumn; column++ {
			weight := applySigmoid(heatmap[row*heatmapSize+column])
			columnSum += weight * float64(column)
			rowSum += weight * float64(row)
			weightSum += weight
			maxWeight = max(maxWeight, weight)
		}
	}
	if maxWeight < minHeatmapConfidence {
		return x, y
	}
	return columnSum / weightSum / heatmapSize, rowSum / weightSum / heatmapSize
}
