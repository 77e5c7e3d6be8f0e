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

	minPersonProbability = 0.5
	// minBodyConfidence rejects a skeleton that the model fits to part of a person, or to furniture, and calls a person.
	minBodyConfidence = 0.48
	// fullVisibilityConfidence is the heatmap confidence below which it caps a landmark's visibility. The model's own
	// visibility stays high for a limb that it has lost, for example against a window.
	fullVisibilityConfidence = 0.7
)

// mirroredLandmarkIndexes gives, for each landmark, the same landmark on the other side of the body.
var mirroredLandmarkIndexes = [posetrack.LandmarkCount]int{
	0, 4, 5, 6, 1, 2, 3, 8, 7, 10, 9, 12, 11, 14, 13, 16, 15, 18, 17, 20, 19, 22, 21, 24, 23, 26, 25, 28, 27, 30, 29, 32, 31,
}

// estimateBody runs the landmark model on the given region of frame. isFound is false when it holds no person.
func (e *Estimator) estimateBody(frame video.Frame, area region) (estimate body, isFound bool, err error) {
	outputs, err := e.landmarker.runInference(frame, area)
	if err != nil {
		return body{}, false, err
	}
	values, personProbability, heatmaps := outputs[0], outputs[1][0], outputs[2]
	if personProbability < minPersonProbability {
		return body{}, false, nil
	}
	readPoint := func(index int) (point r2.Vec, confidence float64) {
		regressed := r2.Vec{X: float64(values[index*valuesPerLandmark]), Y: float64(values[index*valuesPerLandmark+1])}
		logits := heatmap(heatmaps[index*heatmapSize*heatmapSize:])
		point, confidence = logits.refinePoint(r2.Scale(1.0/landmarkInputSize, regressed))
		return area.projectPoint(point.X, point.Y), confidence
	}

	hipCentre, _ := readPoint(hipCentreIndex)
	scalePoint, _ := readPoint(scalePointIndex)
	estimate = body{timeMs: frame.TimeMs, area: newBodyRegion(hipCentre, scalePoint)}
	for index := range posetrack.LandmarkCount {
		outputIndex := index
		if area.isMirrored {
			outputIndex = mirroredLandmarkIndexes[index]
		}
		point, confidence := readPoint(outputIndex)
		visibility := applySigmoid(values[outputIndex*valuesPerLandmark+visibilityOffset])
		estimate.points[index] = point
		estimate.visibilities[index] = min(visibility, confidence/fullVisibilityConfidence)
		estimate.confidence += confidence / posetrack.LandmarkCount
	}
	return estimate, estimate.confidence >= minBodyConfidence, nil
}
