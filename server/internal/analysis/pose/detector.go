package pose

import (
	"cmp"
	"slices"

	"gonum.org/v1/gonum/spatial/r2"

	"mongkon/server/internal/analysis/video"
)

var detectorSpecification = networkSpecification{
	fileName:    "pose_solution_packed_assets.data",
	inputSize:   detectorInputSize,
	blackValue:  -1,
	outputNames: []string{"Identity", "Identity_1"}, // offsets, score logits
}

const (
	detectorInputSize = 224
	minDetectionScore = 0.5
)

// Layout of one anchor's offsets, which are in input pixels.
const (
	faceCentreOffset = 0
	faceWidthOffset  = 2
	hipCentreOffset  = 4
	scalePointOffset = 6
	valuesPerAnchor  = 12
)

var anchors = buildAnchors()

// buildAnchors returns the cell centres of the detector's three grids, in fractions of its input.
func buildAnchors() []r2.Vec {
	var centres []r2.Vec
	for _, grid := range []struct{ size, anchorsPerCell int }{{28, 2}, {14, 2}, {7, 6}} {
		for cell := range grid.size * grid.size {
			column, row := float64(cell%grid.size), float64(cell/grid.size)
			centre := r2.Scale(1/float64(grid.size), r2.Vec{X: column + 0.5, Y: row + 0.5})
			centres = append(centres, slices.Repeat([]r2.Vec{centre}, grid.anchorsPerCell)...)
		}
	}
	return centres
}

// detection is a face, and the region where the detector expects its body.
type detection struct {
	score      float64
	faceCentre r2.Vec
	faceWidth  float64
	bodyArea   region
}

// detectPeople returns one detection for each person in the given region of frame, the most certain first.
func (e *Estimator) detectPeople(frame video.Frame, area region) ([]detection, error) {
	outputs, err := e.detector.runInference(frame, area)
	if err != nil {
		return nil, err
	}
	var detections []detection
	for index, anchor := range anchors {
		score := applySigmoid(outputs[1][index])
		if score < minDetectionScore {
			continue
		}
		offsets := outputs[0][index*valuesPerAnchor:]
		readPoint := func(offset int) r2.Vec {
			return area.projectPoint(
				anchor.X+float64(offsets[offset])/detectorInputSize, anchor.Y+float64(offsets[offset+1])/detectorInputSize)
		}
		detections = append(detections, detection{
			score:      score,
			faceCentre: readPoint(faceCentreOffset),
			faceWidth:  float64(offsets[faceWidthOffset]) / detectorInputSize * area.calculateSide(),
			bodyArea:   newBodyRegion(readPoint(hipCentreOffset), readPoint(scalePointOffset)),
		})
	}
	return suppressDuplicates(detections), nil
}

// suppressDuplicates keeps the detection with the highest score for each face.
func suppressDuplicates(detections []detection) []detection {
	slices.SortStableFunc(detections, func(a, b detection) int { return cmp.Compare(b.score, a.score) })
	var distinct []detection
	for _, candidate := range detections {
		isDuplicate := slices.ContainsFunc(distinct, func(other detection) bool {
			return measureDistance(candidate.faceCentre, other.faceCentre) < other.faceWidth/2
		})
		if !isDuplicate {
			distinct = append(distinct, candidate)
		}
	}
	return distinct
}
