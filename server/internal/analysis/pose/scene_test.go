package pose

import (
	"math"
	"testing"

	"github.com/stretchr/testify/require"
	"gonum.org/v1/gonum/spatial/r2"

	"mongkon/server/internal/analysis/posetrack"
	"mongkon/server/internal/analysis/video"
)

const frameIntervalMs = 33

// figure is the state of a scripted person in one frame.
type figure struct {
	x, height, wristOffset  float64
	isAbsent, hasHiddenFace bool
}

func (f figure) buildBody(timeMs int) body {
	hipCentre := r2.Vec{X: f.x, Y: 0.5}
	scalePoint := r2.Vec{X: f.x, Y: 0.5 - f.height/2}
	built := body{timeMs: timeMs, area: newBodyRegion(hipCentre, scalePoint)}
	for index := range built.points {
		built.points[index], built.visibilities[index] = hipCentre, 1
		if index < posetrack.LeftHip {
			built.points[index].Y -= 0.3 * f.height
		}
	}
	built.points[posetrack.LeftWrist].X += f.wristOffset
	return built
}

// scene is a fake bodyFinder that returns the people of a frame index, front to back. Like the landmark model,
// it fits the person nearest to the region's centre, unless someone in front covers them.
type scene func(frameIndex int) []figure

func (s scene) listUncoveredFigures(frame video.Frame) []figure {
	var uncovered []figure
	for _, person := range s(frame.TimeMs / frameIntervalMs) {
		isCovered := len(uncovered) > 0 && math.Abs(person.x-uncovered[0].x) < 0.12
		if !person.isAbsent && !isCovered {
			uncovered = append(uncovered, person)
		}
	}
	return uncovered
}

func (s scene) detectPeople(frame video.Frame, _ region) ([]detection, error) {
	var detections []detection
	for _, person := range s.listUncoveredFigures(frame) {
		if built := person.buildBody(frame.TimeMs); !person.hasHiddenFace {
			detections = append(detections, detection{faceCentre: built.points[posetrack.Nose], faceWidth: 0.1, bodyArea: built.area})
		}
	}
	return detections, nil
}

func (s scene) estimateBody(frame video.Frame, area region) (estimate body, isFound bool, err error) {
	nearestOffset := area.calculateSide() / 4
	for _, person := range s.listUncoveredFigures(frame) {
		if offset := math.Abs(person.x - area.centre.X); offset < nearestOffset {
			estimate, isFound, nearestOffset = person.buildBody(frame.TimeMs), true, offset
		}
	}
	return estimate, isFound, nil
}

func trackScene(t *testing.T, frameCount int, finder scene) []posetrack.Track {
	t.Helper()
	frames := make(chan video.Frame, frameCount)
	for frameIndex := range frameCount {
		frames <- video.Frame{TimeMs: frameIndex * frameIntervalMs, Width: 100, Height: 100}
	}
	close(frames)
	tracklets, err := trackFrames(finder, frames)
	require.NoError(t, err)
	return buildTracks(tracklets, video.Info{Width: 100, Height: 100})
}

func listHorizontalPositions(track posetrack.Track, landmarkIndex int) []float64 {
	var positions []float64
	for _, frame := range track.Frames {
		positions = append(positions, frame.Landmarks[landmarkIndex].X)
	}
	return positions
}
