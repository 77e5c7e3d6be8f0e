package trackedit

import (
	"math"
	"slices"

	"gonum.org/v1/gonum/spatial/r2"

	"mongkon/server/internal/analysis/posetrack"
)

// Joints are the indexes of left landmarks. Adding a side, 0 for left and 1 for right, gives the landmark.
const (
	shoulder = posetrack.LeftShoulder
	elbow    = posetrack.LeftElbow
	wrist    = posetrack.LeftWrist
	hip      = posetrack.LeftHip
	knee     = posetrack.LeftKnee
	ankle    = posetrack.LeftAnkle
	heel     = posetrack.LeftHeel
	toe      = posetrack.LeftToe
)

var forward, upward = r2.Vec{X: 1}, r2.Vec{Y: 1}

// body reads and writes the landmarks of one frame in pixels, with +x towards the target and +y up. It shares no
// metric with the motion package, so that an edit cannot repeat a mistake of the measurement.
type body struct {
	frame *posetrack.Frame
	// scale converts fractions of the image to pixels.
	scale                  r2.Vec
	torsoLength, legLength float64
	// armSide is the side of the landmark that the criterion measures.
	armSide int
}

func newBody(track posetrack.Track, isFacingLeft bool, landmarkIndex int) body {
	b := body{scale: r2.Vec{X: float64(track.Width), Y: -float64(track.Height)}, armSide: (landmarkIndex + 1) % 2}
	if isFacingLeft {
		b.scale.X = -b.scale.X
	}
	var torsoLengths, legLengths []float64
	for index := range track.Frames {
		b.frame = &track.Frames[index]
		side := b.supportSide()
		torsoLengths = append(torsoLengths, r2.Norm(r2.Sub(b.midpoint(shoulder), b.midpoint(hip))))
		legLengths = append(legLengths, r2.Norm(b.offset(hip+side, knee+side))+r2.Norm(b.offset(knee+side, ankle+side)))
	}
	slices.Sort(torsoLengths)
	slices.Sort(legLengths)
	b.torsoLength, b.legLength = torsoLengths[len(torsoLengths)/2], legLengths[len(legLengths)/2]
	return b
}

func (b body) withFrame(frame *posetrack.Frame) body {
	b.frame = frame
	return b
}

func (b body) point(index int) r2.Vec {
	return r2.Vec{X: b.frame.Landmarks[index].X * b.scale.X, Y: b.frame.Landmarks[index].Y * b.scale.Y}
}

func (b body) midpoint(joint int) r2.Vec {
	return r2.Scale(0.5, r2.Add(b.point(joint), b.point(joint+1)))
}

func (b body) offset(fromIndex, toIndex int) r2.Vec {
	return r2.Sub(b.point(toIndex), b.point(fromIndex))
}

// supportSide is decided in each frame, because the model swaps the legs' labels during a kick.
func (b body) supportSide() int {
	if b.point(ankle).Y+b.point(knee).Y < b.point(ankle+1).Y+b.point(knee+1).Y {
		return 0
	}
	return 1
}

func (b body) raisedSide() int {
	return 1 - b.supportSide()
}

func (b body) translate(offset r2.Vec, indexes ...int) {
	for _, index := range indexes {
		b.frame.Landmarks[index].X += offset.X / b.scale.X
		b.frame.Landmarks[index].Y += offset.Y / b.scale.Y
	}
}

// rotate turns the landmarks anticlockwise around centre.
func (b body) rotate(centre r2.Vec, degrees float64, indexes ...int) {
	for _, index := range indexes {
		b.translate(r2.Sub(r2.Rotate(b.point(index), degrees*math.Pi/180, centre), b.point(index)), index)
	}
}

// swingLimb turns the limb below a shoulder or hip until the landmark at endIndex has moved by pixels along
// direction, or is as far that way as it can go.
func (b body) swingLimb(rootIndex, endIndex int, direction r2.Vec, pixels float64) {
	limb := b.offset(rootIndex, endIndex)
	measureAngle := func(extent float64) float64 { return math.Acos(min(max(extent/r2.Norm(limb), -1), 1)) * 180 / math.Pi }
	extent := r2.Dot(limb, direction)
	degrees := (measureAngle(extent+pixels) - measureAngle(extent)) * math.Copysign(1, r2.Cross(direction, limb))
	b.rotate(b.point(rootIndex), degrees, listLandmarksBelow(rootIndex)...)
}

// measureJointAngle returns the anticlockwise degrees from the upper bone to the lower one, at an elbow or a knee.
func (b body) measureJointAngle(vertexIndex int) float64 {
	upperBone, lowerBone := b.offset(vertexIndex, vertexIndex-2), b.offset(vertexIndex, vertexIndex+2)
	return math.Atan2(r2.Cross(upperBone, lowerBone), r2.Dot(upperBone, lowerBone)) * 180 / math.Pi
}

// listLandmarksBelow returns the rest of the limb that hangs from a joint.
func listLandmarksBelow(jointIndex int) []int {
	endIndex := posetrack.LandmarkCount
	if jointIndex < hip {
		endIndex = hip
	}
	var indexes []int
	for index := jointIndex + 2; index < endIndex; index += 2 {
		indexes = append(indexes, index)
	}
	return indexes
}

// listLandmarksBefore returns the indexes below endIndex. The head and arms come before the hips and legs.
func listLandmarksBefore(endIndex int) []int {
	indexes := make([]int, endIndex)
	for index := range indexes {
		indexes[index] = index
	}
	return indexes
}
