package motion

import (
	"math"

	"gonum.org/v1/gonum/spatial/r2"

	"mongkon/server/internal/analysis/posetrack"
)

// joint is the landmark index of a left joint. The right one has the next index.
type joint int

const (
	ear      joint = posetrack.LeftEar
	shoulder joint = posetrack.LeftShoulder
	elbow    joint = posetrack.LeftElbow
	wrist    joint = posetrack.LeftWrist
	hip      joint = posetrack.LeftHip
	knee     joint = posetrack.LeftKnee
	ankle    joint = posetrack.LeftAnkle
	heel     joint = posetrack.LeftHeel
	toe      joint = posetrack.LeftToe
)

// bodySide is the model's left or right label. Roles such as lead and support come from geometry, never from it.
type bodySide int

const (
	left bodySide = iota
	right
)

var bodySides = []bodySide{left, right}

func (side bodySide) opposite() bodySide {
	return 1 - side
}

func (j joint) landmarkIndex(side bodySide) int {
	return int(j) + int(side)
}

// frame holds landmarks in pixels, with +x towards the target and +y up.
type frame struct {
	timeMs       int
	points       [posetrack.LandmarkCount]r2.Vec
	visibilities [posetrack.LandmarkCount]float64
	// isSwapped marks the joints whose sides repairSwaps exchanged.
	isSwapped [posetrack.LandmarkCount]bool
	// torsoLength and legLength are medians over scaleWindowMs. They are the units T and L.
	torsoLength, legLength float64
	// unfiltered is this frame before the median filter, which would cut a one-frame peak.
	unfiltered *frame
}

// signal reads one value from a frame.
type signal func(*frame) float64

// limbSignal reads one value from an arm or leg of a frame.
type limbSignal func(*frame, bodySide) float64

func (read limbSignal) bindSide(side bodySide) signal {
	return func(f *frame) float64 { return read(f, side) }
}

func (f *frame) point(j joint, side bodySide) r2.Vec {
	return f.points[j.landmarkIndex(side)]
}

// trackIndex returns the index that a joint has in the pose track, which the replay draws unrepaired.
func (f *frame) trackIndex(j joint, side bodySide) int {
	if f.isSwapped[j] {
		return j.landmarkIndex(side.opposite())
	}
	return j.landmarkIndex(side)
}

func (f *frame) midpoint(j joint) r2.Vec {
	return r2.Scale(0.5, r2.Add(f.point(j, left), f.point(j, right)))
}

func (f *frame) nose() r2.Vec {
	return f.points[posetrack.Nose]
}

// distance returns the pixels between two joints of one side.
func (f *frame) distance(from, to joint, side bodySide) float64 {
	return r2.Norm(r2.Sub(f.point(to, side), f.point(from, side)))
}

// measureTorso returns the pixels from the mid-hip to the mid-shoulder in this frame alone.
func (f *frame) measureTorso() float64 {
	return r2.Norm(r2.Sub(f.midpoint(shoulder), f.midpoint(hip)))
}

// measureLeg returns the pixels of a thigh and shank in this frame alone.
func (f *frame) measureLeg(side bodySide) float64 {
	return f.distance(hip, knee, side) + f.distance(knee, ankle, side)
}

// measureLongerLeg measures the less foreshortened leg.
func (f *frame) measureLongerLeg() float64 {
	return max(f.measureLeg(left), f.measureLeg(right))
}

// forwardGap returns the pixels by which a joint is ahead of the same joint of the other side.
func (f *frame) forwardGap(j joint, side bodySide) float64 {
	return f.point(j, side).X - f.point(j, side.opposite()).X
}

// armOffset returns how far a joint is ahead of its own shoulder and above the mid-shoulder, in T.
func (f *frame) armOffset(j joint, side bodySide) r2.Vec {
	origin := r2.Vec{X: f.point(shoulder, side).X, Y: f.midpoint(shoulder).Y}
	return r2.Scale(1/f.torsoLength, r2.Sub(f.point(j, side), origin))
}

// legOffset returns the position of a joint relative to the mid-hip, in L.
func (f *frame) legOffset(j joint, side bodySide) r2.Vec {
	return r2.Scale(1/f.legLength, r2.Sub(f.point(j, side), f.midpoint(hip)))
}

// jointAngle returns the angle at vertex in degrees. 180 is straight.
func (f *frame) jointAngle(from, vertex, to joint, side bodySide) float64 {
	origin := f.point(vertex, side)
	first, second := r2.Sub(f.point(from, side), origin), r2.Sub(f.point(to, side), origin)
	return convertToDegrees(math.Abs(math.Atan2(r2.Cross(first, second), r2.Dot(first, second))))
}

func (f *frame) elbowAngle(side bodySide) float64 {
	return f.jointAngle(shoulder, elbow, wrist, side)
}

func (f *frame) kneeAngle(side bodySide) float64 {
	return f.jointAngle(hip, knee, ankle, side)
}

// torsoLean returns the degrees from vertical. Forward is positive.
func (f *frame) torsoLean() float64 {
	torso := r2.Sub(f.midpoint(shoulder), f.midpoint(hip))
	return convertToDegrees(math.Atan2(torso.X, torso.Y))
}

// shinAngle returns the degrees from hanging straight down. An ankle ahead of its knee is positive.
func (f *frame) shinAngle(side bodySide) float64 {
	shin := r2.Sub(f.point(ankle, side), f.point(knee, side))
	return convertToDegrees(math.Atan2(shin.X, -shin.Y))
}

// ankleGap returns how far an ankle is ahead of the other, in L.
func (f *frame) ankleGap(side bodySide) float64 {
	return f.forwardGap(ankle, side) / f.legLength
}

// shoulderGap returns how far a shoulder is ahead of the other, in T.
func (f *frame) shoulderGap(side bodySide) float64 {
	return f.forwardGap(shoulder, side) / f.torsoLength
}

// hipGap returns how far a hip is ahead of the other, in T.
func (f *frame) hipGap(side bodySide) float64 {
	return f.forwardGap(hip, side) / f.torsoLength
}

// footDirection returns how far the toes are ahead of their heel, in L.
func (f *frame) footDirection(side bodySide) float64 {
	return (f.point(toe, side).X - f.point(heel, side).X) / f.legLength
}

// wristDrop returns how far a wrist is below the nose, in T.
func (f *frame) wristDrop(side bodySide) float64 {
	return (f.nose().Y - f.point(wrist, side).Y) / f.torsoLength
}

// wristReach returns how far a wrist is ahead of its shoulder, in T.
func (f *frame) wristReach(side bodySide) float64 {
	return f.armOffset(wrist, side).X
}

// wristHeight returns how far a wrist is above the shoulders, in T.
func (f *frame) wristHeight(side bodySide) float64 {
	return f.armOffset(wrist, side).Y
}

func convertToDegrees(radians float64) float64 {
	return radians * 180 / math.Pi
}

// legLift returns how far a leg is raised above the other, in L. Both legs are in the same image, so a squat, a jump
// or a moving phone reads 0. The knee must rise too, which leaves out a heel flicked up behind.
func (f *frame) legLift(side bodySide) float64 {
	ankleLift := f.point(ankle, side).Y - f.point(ankle, side.opposite()).Y
	kneeLift := f.point(knee, side).Y - f.point(knee, side.opposite()).Y
	return min(max(ankleLift, min(kneeLift, 2*ankleLift)), 2*kneeLift) / f.legLength
}

// raisedLegLift is the legLift of the raised leg, whichever label it has.
func (f *frame) raisedLegLift() float64 {
	return max(f.legLift(left), f.legLift(right), 0)
}

// elbowAdvance returns how far an elbow is forward and up from its shoulder, in T. It is
// about -0.2 in a guard and 0.5 at full reach.
func (f *frame) elbowAdvance(side bodySide) float64 {
	offset := f.armOffset(elbow, side)
	return offset.X + offset.Y
}

// armAdvance adds the wrist's reach beyond a guard, because a punch at chest height hardly moves the elbow.
func (f *frame) armAdvance(side bodySide) float64 {
	return f.elbowAdvance(side) + max(f.wristReach(side)-minPunchReach, 0)
}

// headRetreat returns how far the nose is behind the mid-hip, in T.
func (f *frame) headRetreat() float64 {
	return (f.midpoint(hip).X - f.nose().X) / f.torsoLength
}

// raisedSide returns the label of the raised leg in this frame.
func (f *frame) raisedSide() bodySide {
	if f.legLift(left) >= f.legLift(right) {
		return left
	}
	return right
}

// faceDirection returns how far the nose is ahead of the ears, in T.
func (f *frame) faceDirection() float64 {
	return (f.nose().X - f.midpoint(ear).X) / f.torsoLength
}

// forearm returns the position of a wrist relative to its elbow, in T.
func (f *frame) forearm(side bodySide) r2.Vec {
	return r2.Sub(f.armOffset(wrist, side), f.armOffset(elbow, side))
}

func (f *frame) visibility(j joint, side bodySide) float64 {
	return f.visibilities[j.landmarkIndex(side)]
}

// armVisibility is higher for the arm that is nearer to the lens.
func (f *frame) armVisibility(side bodySide) float64 {
	return (f.visibility(elbow, side) + f.visibility(wrist, side)) / 2
}
