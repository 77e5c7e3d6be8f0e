package pose

import (
	"math"
	"slices"

	"gonum.org/v1/gonum/spatial/r2"

	"mongkon/server/internal/analysis/posetrack"
)

const (
	// minFastSpeed is the joint speed, in torso lengths per second, from which no frame is interpolated.
	minFastSpeed = 2.5
	// minVisibility excludes the joints that the model invents, which jitter.
	minVisibility = 0.5
	// Two torsos are one person up to these offsets between their centres, in torso lengths. The vertical one is larger
	// because the model can also fit a shorter skeleton to a person, with its head on their chest.
	maxSamePersonOffsetX = 0.45
	maxSamePersonOffsetY = 1.0
)

var movingJoints = []int{
	posetrack.Nose,
	posetrack.LeftElbow, posetrack.RightElbow, posetrack.LeftWrist, posetrack.RightWrist,
	posetrack.LeftKnee, posetrack.RightKnee, posetrack.LeftAnkle, posetrack.RightAnkle,
}

// body is one person in one frame.
type body struct {
	timeMs       int
	points       [posetrack.LandmarkCount]r2.Vec
	visibilities [posetrack.LandmarkCount]float64
	// confidence is the mean of the landmarks' heatmap peaks.
	confidence float64
	// area is the region in which to look for this person in a neighbouring frame.
	area region
}

func (b *body) findMidpoint(leftIndex, rightIndex int) r2.Vec {
	return r2.Scale(0.5, r2.Add(b.points[leftIndex], b.points[rightIndex]))
}

func (b *body) findTorso() (midShoulder, midHip r2.Vec) {
	return b.findMidpoint(posetrack.LeftShoulder, posetrack.RightShoulder), b.findMidpoint(posetrack.LeftHip, posetrack.RightHip)
}

func (b *body) measureTorsoLength() float64 {
	return measureDistance(b.findTorso())
}

// measureFacing is positive when the person faces right and negative when they face left.
func (b *body) measureFacing() float64 {
	return b.points[posetrack.Nose].X - b.findMidpoint(posetrack.LeftEar, posetrack.RightEar).X
}

// isSamePerson reports whether two estimates of one frame describe the same torso.
func isSamePerson(a, b body) bool {
	shoulderA, hipA := a.findTorso()
	shoulderB, hipB := b.findTorso()
	offset := r2.Scale(0.5, r2.Sub(r2.Add(shoulderA, hipA), r2.Add(shoulderB, hipB)))
	torsoLength := max(a.measureTorsoLength(), b.measureTorsoLength())
	return math.Abs(offset.X) < maxSamePersonOffsetX*torsoLength && math.Abs(offset.Y) < maxSamePersonOffsetY*torsoLength
}

// isMovingFast reports whether a visible joint reaches minFastSpeed between two estimates of one person.
func isMovingFast(earlier, later body) bool {
	minDistance := minFastSpeed * earlier.measureTorsoLength() * float64(later.timeMs-earlier.timeMs) / 1000
	return slices.ContainsFunc(movingJoints, func(joint int) bool {
		isVisible := max(earlier.visibilities[joint], later.visibilities[joint]) >= minVisibility
		return isVisible && measureDistance(earlier.points[joint], later.points[joint]) >= minDistance
	})
}

// interpolateBody returns the linear interpolation at timeMs, with the region of the estimate that is nearer in time.
func interpolateBody(earlier, later body, timeMs int) body {
	fraction := float64(timeMs-earlier.timeMs) / float64(later.timeMs-earlier.timeMs)
	interpolated := body{timeMs: timeMs, area: earlier.area}
	if fraction > 0.5 {
		interpolated.area = later.area
	}
	for index := range posetrack.LandmarkCount {
		interpolated.points[index] = r2.Add(r2.Scale(1-fraction, earlier.points[index]), r2.Scale(fraction, later.points[index]))
		interpolated.visibilities[index] = (1-fraction)*earlier.visibilities[index] + fraction*later.visibilities[index]
	}
	return interpolated
}
